"""Conversation locks and role checks. To an account that was never a member, a conversation does not exist."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from letterlock.chat.errors import AdminRequiredError, NotAMemberError
from letterlock.chat.models import Conversation, Member, MemberRole, MemberState
from letterlock.database import db
from letterlock.errors import NotFoundError

IS_ACTIVE_MEMBER = Member.state == MemberState.ACTIVE


def lock_conversation(conversation_id: UUID) -> Conversation:
    conversation = db.session.get(Conversation, conversation_id, with_for_update={"key_share": True}, populate_existing=True)
    if conversation is None:
        raise NotFoundError
    return conversation


def lock_membership(account_id: UUID, conversation_id: UUID) -> tuple[Conversation, Member]:
    """Lock the conversation and return it with the account's current or former membership."""
    conversation = lock_conversation(conversation_id)
    member = db.session.get(Member, (conversation_id, account_id))
    if member is None:
        raise NotFoundError
    return conversation, member


def require_active(member: Member) -> None:
    if member.state is not MemberState.ACTIVE:
        raise NotAMemberError


def lock_group_as_admin(account_id: UUID, conversation_id: UUID) -> Conversation:
    """A direct conversation has no admin, so it never passes."""
    conversation, member = lock_membership(account_id, conversation_id)
    require_active(member)
    if member.role is not MemberRole.ADMIN:
        raise AdminRequiredError
    return conversation


def find_active_member(conversation_id: UUID, account_id: UUID) -> Member | None:
    member = db.session.get(Member, (conversation_id, account_id))
    return member if member and member.state is MemberState.ACTIVE else None


def list_active_members(conversation_id: UUID) -> Sequence[Member]:
    """Return the current members, earliest-joined first."""
    statement = select(Member).where(Member.conversation_id == conversation_id, IS_ACTIVE_MEMBER)
    return db.session.scalars(statement.order_by(Member.joined_at, Member.account_id)).all()
