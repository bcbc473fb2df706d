"""Several sends in one transaction, as concurrent senders cause them."""

from uuid import UUID

import pytest

from letterlock.chat.message_schemas import SendMessageRequest
from letterlock.chat.sending import Submission, store_messages
from letterlock.errors import NotFoundError
from tests.chat.participant import build_message


def store_batch(*messages_with_senders):
    return store_messages(
        [
            Submission(UUID(sender.id), SendMessageRequest.model_validate(message))
            for sender, message in messages_with_senders
        ]
    )


def test_positions_count_per_conversation(alice, bob, chat_id, group_id):
    conversation_ids = [chat_id, group_id, chat_id]

    messages = store_batch(*((alice, build_message(conversation_id, [bob])) for conversation_id in conversation_ids))

    assert [message.position for message in messages] == [1, 1, 2]


def test_next_message_follows_the_last_one_of_a_batch(alice, bob, chat_id):
    store_batch((alice, build_message(chat_id, [bob])), (alice, build_message(chat_id, [bob])))

    alice.send_message(chat_id, [bob])

    assert bob.fetch_values("chatMessage", "position") == [1, 2, 3]


def test_block_applies_only_to_the_blocked_sender_of_a_batch(alice, bob, carol, group_id):
    carol.block_sender(alice)
    allowed_message = build_message(group_id, [carol])

    store_batch((alice, build_message(group_id, [carol])), (bob, allowed_message))

    assert carol.fetch_values("chatMessage", "id") == [allowed_message["id"]]


def test_non_member_fails_the_whole_batch(alice, bob, carol, chat_id):
    with pytest.raises(NotFoundError):
        store_batch((alice, build_message(chat_id, [bob])), (carol, build_message(chat_id, [bob])))

    assert bob.fetch_values("chatMessage", "id") == []


def test_statement_count_does_not_grow_with_the_batch(alice, bob, group_id, count_queries):
    batch = [(alice, build_message(group_id, [bob])) for _ in range(10)]

    with count_queries() as statements:
        store_batch(*batch)

    assert len(statements) == 4
