import pytest

from tests.chat.participant import build_message
from tests.factories import AliasFactory
from tests.support.concurrency import run_concurrently


def test_two_people_starting_at_once_get_one_conversation(alice, bob):
    first_id, second_id = run_concurrently([lambda: alice.start_chat(bob), lambda: bob.start_chat(alice)])

    assert first_id == second_id
    assert alice.fetch_roles(first_id) == {alice.id: "member", bob.id: "member"}


def test_peer_does_not_see_a_conversation_without_messages(alice, bob):
    conversation_id = alice.start_chat(bob)

    assert bob.fetch_conversation(conversation_id) is None


@pytest.mark.parametrize("audience", ["nobody", "contacts"])
def test_stranger_is_refused_unless_everyone_can_message(alice, bob, audience):
    bob.update_privacy(whoCanMessage=audience)

    response = alice.post_conversation(bob.address)

    assert (response.status_code, response.json["message"]) == (403, "This user does not accept messages from you")


@pytest.mark.parametrize(("audience", "expected_status"), [("everyone", 200), ("contacts", 200), ("nobody", 403)])
def test_contact_is_refused_only_if_nobody_can_message(alice, bob, audience, expected_status):
    bob.add_contact(alice)
    bob.update_privacy(whoCanMessage=audience)

    response = alice.post_conversation(bob.address)

    assert response.status_code == expected_status


def test_blocked_sender_gets_the_same_refusal(alice, bob):
    bob.block_sender(alice)

    response = alice.post_conversation(bob.address)

    assert response.json["code"] == "messages_not_accepted"


def test_first_message_is_checked_against_the_current_setting(alice, bob):
    conversation_id = alice.start_chat(bob)
    bob.update_privacy(whoCanMessage="nobody")

    acknowledgement = alice.socket.call("message:send", build_message(conversation_id, [alice, bob]))

    assert acknowledgement["error"]["code"] == "messages_not_accepted"


def test_existing_conversation_continues_under_a_stricter_setting(alice, bob, chat_id):
    alice.send_message(chat_id, [bob])
    bob.update_privacy(whoCanMessage="nobody")

    message = alice.send_message(chat_id, [bob])

    assert bob.fetch_message(message) is not None


def test_alias_is_an_unknown_address(alice):
    response = alice.post_conversation(AliasFactory().address)

    assert response.json["code"] == "unknown_address"


def test_own_address_is_refused(alice):
    response = alice.post_conversation(alice.address)

    assert response.json["code"] == "validation_failed"


def test_first_message_of_a_stranger_is_a_request(alice, bob):
    conversation_id = alice.start_chat(bob)

    alice.send_message(conversation_id, [bob])

    assert bob.fetch_conversation(conversation_id)["isRequest"] is True


def test_first_message_of_a_contact_is_not_a_request(alice, bob, chat_id):
    alice.send_message(chat_id, [bob])

    assert bob.fetch_conversation(chat_id)["isRequest"] is False


def test_accepting_ends_the_request(alice, bob):
    conversation_id = alice.start_chat(bob)
    alice.send_message(conversation_id, [bob])

    bob.api.post(f"/conversations/{conversation_id}/accept")

    assert bob.fetch_conversation(conversation_id)["isRequest"] is False


def test_clearing_deletes_only_the_callers_messages_up_to_the_position(alice, bob, chat_id):
    alice.send_message(chat_id, [bob])
    alice.send_message(chat_id, [bob])

    bob.api.post(f"/conversations/{chat_id}/clear", json={"throughPosition": 1})

    assert bob.fetch_values("chatMessage", "position") == [2]
    assert alice.fetch_values("chatMessage", "position") == [1, 2]


def test_clearing_does_not_cover_future_messages(alice, bob, chat_id):
    alice.send_message(chat_id, [bob])

    bob.api.post(f"/conversations/{chat_id}/clear", json={"throughPosition": 100})

    assert bob.fetch_conversation(chat_id)["clearedPosition"] == 1
