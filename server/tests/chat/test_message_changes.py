from uuid import UUID

from letterlock.chat.models import ChatMessage
from letterlock.database import db


def test_edit_with_the_highest_revision_wins(alice, bob, chat_id):
    message = alice.send_message(chat_id, [bob])
    alice.edit_message(message, revision_number=2)

    alice.edit_message(message, revision_number=1)

    assert bob.fetch_message(message)["editRevisionNumber"] == 2


def test_only_the_sender_can_edit(alice, bob, chat_id):
    message = alice.send_message(chat_id, [bob])

    assert bob.edit_message(message)["error"]["code"] == "forbidden"


def test_timed_message_cannot_be_edited(alice, bob, chat_id):
    message = alice.send_message(chat_id, [bob], expiresAfterSec=300)

    assert alice.edit_message(message)["error"]["code"] == "forbidden"


def test_deletion_for_everyone_leaves_a_placeholder_without_ciphertext(alice, bob, chat_id):
    message = alice.send_message(chat_id, [bob])
    alice.edit_message(message)

    alice.delete_message(message, "everyone")

    placeholder = bob.fetch_message(message)
    assert [placeholder[name] for name in ("deleted", "encBody", "encEdit", "payloads")] == [True, None, None, {}]


def test_deletion_for_everyone_is_emitted_as_it_is_synced(alice, bob, chat_id, published_events):
    message = alice.send_message(chat_id, [bob])

    alice.delete_message(message, "everyone")

    last_event = [event for event in published_events if event.account_id == bob.account.id][-1]
    assert last_event.payload["entity"] == bob.fetch_message(message)


def test_only_the_sender_can_delete_for_everyone(alice, bob, chat_id):
    message = alice.send_message(chat_id, [bob])

    assert bob.delete_message(message, "everyone")["error"]["code"] == "forbidden"


def test_deletion_for_me_keeps_the_other_copy(alice, bob, chat_id):
    message = alice.send_message(chat_id, [bob])

    bob.delete_message(message, "me")

    assert bob.fetch_message(message) is None
    assert alice.fetch_message(message)["encBody"] == message["encBody"]


def test_deleting_the_last_copy_erases_the_ciphertext(alice, bob, chat_id):
    message = alice.send_message(chat_id, [bob])
    bob.delete_message(message, "me")

    alice.delete_message(message, "me")

    assert db.session.get_one(ChatMessage, UUID(message["id"])).enc_body is None


def test_reaction_arrives_live(alice, bob, chat_id):
    message = alice.send_message(chat_id, [bob])

    bob.send_reaction(message)

    assert alice.socket.wait_for_event("reaction:add")["entity"]["authorAddress"] == bob.address


def test_account_has_one_reaction_with_its_highest_revision(alice, bob, chat_id):
    message = alice.send_message(chat_id, [bob])

    for revision_number in (1, 3, 2):
        bob.send_reaction(message, revision_number)

    assert alice.fetch_values("reaction", "revisionNumber") == [3]


def test_deletion_for_everyone_removes_the_reactions(alice, bob, chat_id):
    message = alice.send_message(chat_id, [bob])
    bob.send_reaction(message)

    alice.delete_message(message, "everyone")

    assert bob.fetch_values("reaction", "id") == []


def test_non_member_cannot_react(alice, bob, carol, chat_id):
    message = alice.send_message(chat_id, [bob])

    assert carol.send_reaction(message)["error"]["code"] == "not_found"
