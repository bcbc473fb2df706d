import pytest


@pytest.mark.parametrize("state", ["delivered", "read"])
def test_receipt_reaches_the_sender_live(alice, bob, chat_id, state):
    message = alice.send_message(chat_id, [bob])

    bob.send_receipt(state, message)

    receipt = alice.socket.wait_for_event(f"receipt:{state}")["entity"]
    assert (receipt["messageId"], receipt["accountId"], receipt["state"]) == (message["id"], bob.id, state)


def test_late_delivery_receipt_does_not_undo_a_read(alice, bob, chat_id):
    message = alice.send_message(chat_id, [bob])
    bob.send_receipt("read", message)

    bob.send_receipt("delivered", message)

    assert alice.fetch_values("receipt", "state") == ["read"]


def test_receipt_is_not_logged_for_other_members(alice, bob, carol, group_id):
    message = alice.send_message(group_id, [bob, carol])

    bob.send_receipt("read", message)

    assert carol.api.fetch_entities("receipt") == {}


def test_private_read_is_visible_only_to_the_reader(alice, bob, chat_id):
    message = alice.send_message(chat_id, [bob])

    bob.send_receipt("read", message, isPrivate=True)

    assert alice.fetch_values("receipt", "state") == ["delivered"]
    assert bob.fetch_values("receipt", "state") == ["read"]


def test_private_read_does_not_change_the_senders_log(alice, bob, chat_id):
    message = alice.send_message(chat_id, [bob])
    bob.send_receipt("delivered", message)
    page_before_read = alice.api.get("/sync").json

    bob.send_receipt("read", message, isPrivate=True)

    assert alice.api.get("/sync").json == page_before_read


def test_request_sends_no_read_receipt(alice, bob):
    message = alice.send_message(alice.start_chat(bob), [bob])

    bob.send_receipt("read", message)

    assert alice.fetch_values("receipt", "state") == ["delivered"]


def test_receipt_for_an_own_message_is_ignored(alice, bob, chat_id):
    message = alice.send_message(chat_id, [bob])

    alice.send_receipt("read", message)

    assert alice.api.fetch_entities("receipt") == {}


def test_non_member_cannot_send_a_receipt(alice, bob, carol, chat_id):
    message = alice.send_message(chat_id, [bob])

    assert carol.send_receipt("read", message)["error"]["code"] == "not_found"
