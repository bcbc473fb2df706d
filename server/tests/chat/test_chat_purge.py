from sqlalchemy import delete, select

from letterlock.accounts.models import Account
from letterlock.chat.models import ChatMessage, Conversation
from letterlock.chat.purge import purge_chat_account
from letterlock.database import db, transaction


def purge_participant(participant):
    account_id = participant.account.id
    with transaction():
        purge_chat_account(account_id)
        db.session.execute(delete(Account).where(Account.id == account_id))


def test_earliest_member_succeeds_a_purged_admin(alice, bob, carol, group_id):
    purge_participant(alice)

    assert carol.fetch_roles(group_id) == {bob.id: "admin", carol.id: "member"}


def test_peer_keeps_the_messages_of_a_purged_account(alice, bob, chat_id):
    message = alice.send_message(chat_id, [bob])

    purge_participant(alice)

    copy = bob.fetch_message(message)
    assert (copy["senderId"], copy["senderAddress"], copy["encBody"]) == (None, alice.address, message["encBody"])


def test_peer_of_a_purged_account_does_not_become_admin(alice, bob, chat_id):
    alice.send_message(chat_id, [bob])

    purge_participant(alice)

    assert bob.fetch_roles(chat_id) == {bob.id: "member"}


def test_message_that_nobody_else_holds_is_deleted(alice, bob, chat_id):
    bob.delete_message(alice.send_message(chat_id, [bob]), "me")

    purge_participant(alice)

    assert db.session.scalars(select(ChatMessage)).all() == []


def test_group_without_other_members_is_deleted(alice):
    group_id = alice.create_group()
    alice.create_invite(group_id)
    alice.send_photo(group_id, [])

    purge_participant(alice)

    assert db.session.scalars(select(Conversation)).all() == []
