"""Invite links. A group has at most one active invite, which all of its admins share."""

import base64
import hashlib
import re
from uuid import UUID

from sqlalchemy import exists, select

from letterlock.chat.conversation_entities import build_profile_entity, record_conversation_changes
from letterlock.chat.conversation_schemas import (
    INVITE_TOKEN_LENGTH,
    INVITE_TOKEN_PATTERN,
    MAX_MEMBER_COUNT,
    CreateInviteRequest,
    InvitePreview,
    JoinGroupRequest,
)
from letterlock.chat.errors import GroupClosedError, GroupFullError, InviteRevokedError, RemovedFromGroupError
from letterlock.chat.group_members import insert_member
from letterlock.chat.groups import require_profile_version
from letterlock.chat.membership import find_active_member, list_active_members, lock_conversation, lock_group_as_admin
from letterlock.chat.models import Conversation, GroupProfile, Invite, JoinPolicy, Member, MemberRole, MemberState
from letterlock.database import db, transaction
from letterlock.errors import NotFoundError


def create_invite(account_id: UUID, conversation_id: UUID, request: CreateInviteRequest) -> None:
    with transaction():
        lock_group_as_admin(account_id, conversation_id)
        require_profile_version(conversation_id, request.profile_version)
        if db.session.scalar(select(exists().where(Invite.conversation_id == conversation_id, ~Invite.revoked))):
            return
        db.session.add(
            Invite(
                token=request.token,
                conversation_id=conversation_id,
                created_by=account_id,
                enc_group_key=request.enc_group_key,
                enc_link=request.enc_link,
            )
        )
        _record_changes_for_admins(conversation_id)


def revoke_invite(account_id: UUID, token: str) -> None:
    with transaction():
        invite = _get_invite(token)
        lock_group_as_admin(account_id, invite.conversation_id)
        invite.revoked = True
        _record_changes_for_admins(invite.conversation_id)


def preview_invite(account_id: UUID, token: str) -> InvitePreview:
    invite = _get_invite(token)
    _require_admissible(account_id, db.session.get_one(Conversation, invite.conversation_id), invite)
    return InvitePreview(
        conversation_id=invite.conversation_id,
        member_count=len(list_active_members(invite.conversation_id)),
        is_member=find_active_member(invite.conversation_id, account_id) is not None,
        profile=build_profile_entity(db.session.get_one(GroupProfile, invite.conversation_id), invite.enc_group_key),
    )


def join_group(account_id: UUID, token: str, request: JoinGroupRequest) -> None:
    # The database, its backups and proxy logs hold `token`, so it must not admit anyone by itself.
    if derive_invite_token(request.verifier) != token:
        raise NotFoundError("verifier does not belong to token.")
    with transaction():
        invite = _get_invite(token)
        conversation = lock_conversation(invite.conversation_id)
        # The invite may have been revoked while this transaction waited for the lock.
        db.session.refresh(invite)
        if find_active_member(conversation.id, account_id):
            return
        _require_admissible(account_id, conversation, invite)
        insert_member(conversation.id, account_id, request.enc_group_key)
        record_conversation_changes(list_active_members(conversation.id))


def derive_invite_token(verifier: bytes) -> str:
    return base64.urlsafe_b64encode(hashlib.sha256(verifier).digest()).decode()[:INVITE_TOKEN_LENGTH]


def validate_token(token: str) -> None:
    if not re.fullmatch(INVITE_TOKEN_PATTERN, token):
        raise NotFoundError(f"token must be {INVITE_TOKEN_LENGTH} URL-safe characters.")


def _get_invite(token: str) -> Invite:
    validate_token(token)
    invite = db.session.get(Invite, token)
    if invite is None:
        raise NotFoundError
    return invite


def _require_admissible(account_id: UUID, conversation: Conversation, invite: Invite) -> None:
    member = db.session.get(Member, (conversation.id, account_id))
    if member and member.state is MemberState.REMOVED:
        raise RemovedFromGroupError
    if invite.revoked:
        raise InviteRevokedError
    if member and member.state is MemberState.ACTIVE:
        return
    if conversation.join_policy is not JoinPolicy.LINK:
        raise GroupClosedError
    if len(list_active_members(conversation.id)) >= MAX_MEMBER_COUNT:
        raise GroupFullError


def _record_changes_for_admins(conversation_id: UUID) -> None:
    record_conversation_changes(
        [member for member in list_active_members(conversation_id) if member.role is MemberRole.ADMIN]
    )
