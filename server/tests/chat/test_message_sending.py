from functools import partial

import pytest

from letterlock.chat.message_schemas import MAX_MESSAGE_BYTES
from tests.chat.participant import build_message
from tests.factories import AccountFactory
from tests.support.concurrency import run_concurrently
from tests.support.payloads import create_ciphertext, create_id


def test_recipient_gets_the_message_live_with_only_their_own_payload(alice, bob, chat_id):
    socket = bob.socket

    message = alice.send_message(chat_id, [bob])

    assert socket.wait_for_event("message:new")["entity"]["payloads"] == {bob.id: message["payloads"][bob.id]}


def test_live_entity_equals_the_synced_entity(alice, bob, chat_id):
    message = alice.send_photo(chat_id, [bob], expiresAfterSec=300)

    assert alice.socket.wait_for_event("message:new")["entity"] == alice.fetch_message(message)


def test_repeated_send_returns_the_first_result(alice, bob, chat_id):
    message = build_message(chat_id, [alice, bob])
    first_acknowledgement = alice.socket.call("message:send", message)

    second_acknowledgement = alice.socket.call("message:send", message)

    assert second_acknowledgement == first_acknowledgement
    assert bob.fetch_values("chatMessage", "position") == [1]


def test_repeated_send_succeeds_after_removal(alice, carol, group_id, remove_carol):
    message = carol.send_message(group_id, [alice])
    remove_carol()

    acknowledgement = carol.socket.call("message:send", message)

    assert acknowledgement["result"]["position"] == 1


def test_repeated_send_does_not_restore_a_deleted_message(alice, bob, chat_id):
    message = alice.send_message(chat_id, [bob])
    alice.delete_message(message, "everyone")

    alice.socket.call("message:send", message)

    assert bob.fetch_message(message)["encBody"] is None


def test_id_of_another_senders_message_is_a_conflict(alice, bob, chat_id):
    message = alice.send_message(chat_id, [bob])

    acknowledgement = bob.socket.call("message:send", message)

    assert acknowledgement["error"]["code"] == "conflict"


def test_concurrent_senders_produce_one_order_without_gaps(alice, bob, carol, group_id):
    members = [alice, bob, carol]

    def send_messages(sender):
        for _ in range(5):
            sender.send_message(group_id, members)

    run_concurrently([partial(send_messages, member) for member in members])

    assert alice.fetch_values("chatMessage", "position") == list(range(1, 16))
    assert alice.fetch_values("chatMessage", "id") == carol.fetch_values("chatMessage", "id")


def test_payload_for_a_non_member_is_discarded(alice, bob, carol, chat_id):
    message = alice.send_message(chat_id, [bob, carol])

    assert carol.fetch_message(message) is None


def test_non_member_cannot_send(bob, carol, chat_id):
    acknowledgement = carol.socket.call("message:send", build_message(chat_id, [bob]))

    assert acknowledgement["error"]["code"] == "not_found"


def test_message_of_a_blocked_sender_is_acknowledged_but_not_delivered(alice, bob, carol, group_id):
    bob.block_sender(alice)

    message = alice.send_message(group_id, [bob, carol])

    assert bob.fetch_message(message) is None
    assert carol.fetch_message(message) is not None


@pytest.mark.parametrize(("trait", "expected_code"), [("is_full", "storage_full"), ("is_expired", "subscription_needed")])
def test_account_without_capacity_cannot_send(create_participant, bob, trait, expected_code):
    sender = create_participant(AccountFactory(**{trait: True}))

    acknowledgement = sender.socket.call("message:send", build_message(sender.start_chat(bob), [bob]))

    assert acknowledgement["error"]["code"] == expected_code


def test_expired_account_still_receives(create_participant, alice):
    recipient = create_participant(AccountFactory(is_expired=True))

    message = alice.send_message(alice.start_chat(recipient), [recipient])

    assert recipient.fetch_message(message) is not None


@pytest.mark.parametrize(
    "invalid_fields",
    [
        pytest.param({"encBody": create_ciphertext(MAX_MESSAGE_BYTES + 1)}, id="oversized body"),
        pytest.param({"expiresAfterSec": 31}, id="unsupported timer"),
        pytest.param({"viewOnce": True}, id="view-once text"),
        pytest.param({"kind": "file"}, id="file without media"),
        pytest.param({"mediaKeys": [create_id()]}, id="text with media"),
    ],
)
def test_invalid_message_is_refused(alice, bob, chat_id, invalid_fields):
    acknowledgement = alice.socket.call("message:send", build_message(chat_id, [bob], **invalid_fields))

    assert acknowledgement["error"]["code"] == "validation_failed"


def test_send_takes_five_statements_including_authentication(alice, bob, carol, group_id, count_queries):
    alice.send_message(group_id, [bob, carol])

    with count_queries() as statements:
        alice.send_message(group_id, [bob, carol])

    assert len(statements) <= 5


def test_typing_reaches_the_other_members_who_have_not_blocked_the_sender(alice, bob, carol, group_id, published_events):
    carol.block_sender(alice)

    alice.socket.call("typing:changed", {"conversationId": group_id, "isTyping": True})

    typing_events = [(str(event.account_id), event.payload) for event in published_events if event.name == "typing:changed"]
    assert typing_events == [(bob.id, {"conversationId": group_id, "isTyping": True, "accountId": alice.id})]


def test_typing_does_not_reach_the_recipient_of_a_request(alice, bob, published_events):
    conversation_id = alice.start_chat(bob)

    alice.socket.call("typing:changed", {"conversationId": conversation_id, "isTyping": True})

    assert "typing:changed" not in [event.name for event in published_events]
