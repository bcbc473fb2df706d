"""Builds each member's view of a conversation, for the change log and for sync."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import and_, select

from letterlock.accounts.addresses import build_address
from letterlock.accounts.models import Account
from letterlock.chat.addresses import get_account_address
from letterlock.chat.conversation_schemas import ConversationEntity, GroupProfileEntity, InviteEntity, MemberEntity
from letterlock.chat.membership import IS_ACTIVE_MEMBER
from letterlock.chat.models import Conversation, GroupProfile, Invite, Member, MemberRole, MemberState
from letterlock.database import db
from letterlock.sync.change_log import Change, UnloadedEntity, record_changes

CONVERSATION_ENTITY_TYPE = "conversation"
MEMBER_CHANGED_EVENT = "member:changed"
# The total size of a change's events grows with the square of the member count, so larger groups use `/sync`.
MAX_EVENT_MEMBER_COUNT = 32
ESTIMATED_MEMBER_BYTES = 300


def load_conversation_entities(account_id: UUID, conversation_ids: list[UUID]) -> dict[UUID, ConversationEntity]:
    statement = select(Member).where(Member.account_id == account_id, Member.conversation_id.in_(conversation_ids))
    return {entity.id: entity for entity in _build_entities(db.session.scalars(statement).all())}


def build_conversation_changes(viewers: Sequence[Member]) -> list[Change]:
    return [
        Change(viewer.account_id, CONVERSATION_ENTITY_TYPE, entity.id, _limit_event_size(entity), MEMBER_CHANGED_EVENT)
        for viewer, entity in zip(viewers, _build_entities(viewers), strict=True)
    ]


def record_conversation_changes(viewers: Sequence[Member]) -> None:
    """Log the current state of each viewer's conversation for that viewer's account."""
    record_changes(build_conversation_changes(viewers))


def build_profile_entity(profile: GroupProfile, enc_group_key: bytes) -> GroupProfileEntity:
    return GroupProfileEntity(
        profile_version=profile.profile_version,
        envelope_id=profile.envelope_id,
        enc_name=profile.enc_name,
        enc_group_key=enc_group_key,
        author_address=profile.author_address,
        author_public_key=profile.author_public_key,
        author_signing_public_key=profile.author_signing_public_key,
    )


def _limit_event_size(entity: ConversationEntity) -> ConversationEntity | UnloadedEntity:
    member_count = len(entity.members)
    return entity if member_count <= MAX_EVENT_MEMBER_COUNT else UnloadedEntity(member_count * ESTIMATED_MEMBER_BYTES)


def _build_entities(viewers: Sequence[Member]) -> list[ConversationEntity]:
    conversation_ids = {viewer.conversation_id for viewer in viewers}
    rows = db.session.execute(
        select(Conversation, GroupProfile, Invite)
        .outerjoin_from(Conversation, GroupProfile)
        .outerjoin(Invite, and_(Invite.conversation_id == Conversation.id, ~Invite.revoked))
        .where(Conversation.id.in_(conversation_ids))
    )
    rows_by_id = {conversation.id: (conversation, profile, invite) for conversation, profile, invite in rows}
    members_by_id = _load_member_entities(conversation_ids)
    return [
        _build_entity(viewer, members_by_id[viewer.conversation_id], *rows_by_id[viewer.conversation_id])
        for viewer in viewers
    ]


def _build_entity(
    viewer: Member,
    members: list[MemberEntity],
    conversation: Conversation,
    profile: GroupProfile | None,
    invite: Invite | None,
) -> ConversationEntity:
    entity = ConversationEntity(
        id=conversation.id,
        type=conversation.type,
        created_by=conversation.created_by,
        created_at=conversation.created_at,
        state=viewer.state,
        is_request=viewer.is_request,
        added_by_address=get_account_address(viewer.added_by) if viewer.is_request and viewer.added_by else None,
        cleared_position=viewer.cleared_position,
    )
    if viewer.state is not MemberState.ACTIVE:
        return entity
    entity.members = members
    entity.join_policy = conversation.join_policy
    if profile and viewer.enc_group_key:
        entity.profile = build_profile_entity(profile, viewer.enc_group_key)
    if invite and viewer.role is MemberRole.ADMIN:
        entity.invite = InviteEntity.model_validate(invite)
    return entity


def _load_member_entities(conversation_ids: Collection[UUID]) -> dict[UUID, list[MemberEntity]]:
    rows = db.session.execute(
        select(Member, Account.username, Account.public_key, Account.signing_public_key)
        .join_from(Member, Account, Account.id == Member.account_id)
        .where(Member.conversation_id.in_(conversation_ids), IS_ACTIVE_MEMBER)
        .order_by(Member.joined_at, Member.account_id)
    )
    members_by_conversation_id = defaultdict(list)
    for member, username, public_key, signing_public_key in rows:
        members_by_conversation_id[member.conversation_id].append(
            MemberEntity(
                account_id=member.account_id,
                address=build_address(username),
                role=member.role,
                joined_at=member.joined_at,
                public_key=public_key,
                signing_public_key=signing_public_key,
            )
        )
    return members_by_conversation_id
