"""Removes a deleted account from the messenger. The other members keep their copies of its messages."""

from uuid import UUID

from sqlalchemy import delete, exists, select

from letterlock.chat.conversation_entities import record_conversation_changes
from letterlock.chat.group_members import end_membership
from letterlock.chat.membership import IS_ACTIVE_MEMBER, list_active_members
from letterlock.chat.models import ChatMessage, Conversation, Member, MemberState, Payload
from letterlock.chat.payloads import delete_payloads
from letterlock.database import db, match_any


def purge_chat_account(account_id: UUID) -> None:
    conversation_ids = db.session.scalars(
        select(Conversation.id)
        .join(Member)
        .where(Member.account_id == account_id)
        .order_by(Conversation.id)
        .with_for_update(key_share=True, of=Conversation)
    ).all()
    _leave_conversations(account_id)
    delete_payloads(Payload.account_id == account_id)

    has_payload = exists().where(Payload.message_id == ChatMessage.id)
    db.session.execute(delete(ChatMessage).where(ChatMessage.sender_id == account_id, ~has_payload))
    db.session.execute(delete(Member).where(Member.account_id == account_id))
    has_member = exists().where(Member.conversation_id == Conversation.id)
    db.session.execute(delete(Conversation).where(match_any(Conversation.id, conversation_ids), ~has_member))


def _leave_conversations(account_id: UUID) -> None:
    remaining_members: list[Member] = []
    for member in db.session.scalars(select(Member).where(Member.account_id == account_id, IS_ACTIVE_MEMBER)).all():
        end_membership(member, MemberState.LEFT)
        remaining_members += list_active_members(member.conversation_id)
    record_conversation_changes(remaining_members)
