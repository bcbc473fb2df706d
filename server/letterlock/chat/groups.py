"""The operations on a group. Each is one transaction under the conversation lock."""

from uuid import UUID

from letterlock.accounts.addresses import build_address
from letterlock.accounts.models import Account
from letterlock.chat.conversation_entities import record_conversation_changes
from letterlock.chat.conversation_schemas import AddMembersRequest, CreateGroupRequest, MemberRefusal, ProfileRequest
from letterlock.chat.errors import StaleGroupError
from letterlock.chat.group_members import end_membership, insert_member, insert_members, list_absent_members, revoke_invites
from letterlock.chat.membership import find_active_member, list_active_members, lock_group_as_admin, lock_membership
from letterlock.chat.models import Conversation, ConversationType, GroupProfile, JoinPolicy, MemberRole, MemberState
from letterlock.chat.payloads import release_member_media
from letterlock.database import db, transaction
from letterlock.errors import ConflictError, NotFoundError, ValidationFailedError


def create_group(account_id: UUID, request: CreateGroupRequest) -> list[MemberRefusal]:
    with transaction():
        if existing := db.session.get(Conversation, request.id):
            if existing.created_by != account_id or find_active_member(request.id, account_id) is None:
                raise ConflictError("id belongs to another conversation.")
            return list_absent_members(request.id, request.members)
        db.session.add(
            Conversation(id=request.id, type=ConversationType.GROUP, created_by=account_id, join_policy=JoinPolicy.LINK)
        )
        db.session.flush()
        profile = ProfileRequest(profile_version=1, envelope_id=request.envelope_id, enc_name=request.enc_name)
        _store_profile(account_id, request.id, profile)
        insert_member(request.id, account_id, request.enc_group_key).role = MemberRole.ADMIN
        refusals = insert_members(request.id, account_id, request.members)
        record_conversation_changes(list_active_members(request.id))
    return refusals


def add_members(account_id: UUID, conversation_id: UUID, request: AddMembersRequest) -> list[MemberRefusal]:
    with transaction():
        lock_group_as_admin(account_id, conversation_id)
        require_profile_version(conversation_id, request.profile_version)
        refusals = insert_members(conversation_id, account_id, request.members)
        record_conversation_changes(list_active_members(conversation_id))
    return refusals


def remove_member(account_id: UUID, conversation_id: UUID, member_id: UUID, request: ProfileRequest) -> None:
    if member_id == account_id:
        raise ValidationFailedError("member_id must not be the caller's own. Leave the group instead.")
    with transaction():
        lock_group_as_admin(account_id, conversation_id)
        member = find_active_member(conversation_id, member_id)
        if member is None:
            return
        profile = require_profile_version(conversation_id, request.profile_version - 1)
        if request.envelope_id == profile.envelope_id:
            raise ValidationFailedError("A removal requires a new envelopeId and a new group key.")
        end_membership(member, MemberState.REMOVED)
        _rotate_group_key(conversation_id, request.enc_group_keys)
        _store_profile(account_id, conversation_id, request)
        record_conversation_changes([member, *list_active_members(conversation_id)])
        release_member_media(member)


def replace_profile(account_id: UUID, conversation_id: UUID, request: ProfileRequest) -> None:
    with transaction():
        lock_group_as_admin(account_id, conversation_id)
        profile = require_profile_version(conversation_id, request.profile_version - 1)
        if request.envelope_id != profile.envelope_id:
            _rotate_group_key(conversation_id, request.enc_group_keys)
        _store_profile(account_id, conversation_id, request)
        record_conversation_changes(list_active_members(conversation_id))


def promote_member(account_id: UUID, conversation_id: UUID, member_id: UUID) -> None:
    with transaction():
        lock_group_as_admin(account_id, conversation_id)
        member = find_active_member(conversation_id, member_id)
        if member is None:
            raise NotFoundError("member_id is not a member of the group.")
        member.role = MemberRole.ADMIN
        record_conversation_changes(list_active_members(conversation_id))


def set_join_policy(account_id: UUID, conversation_id: UUID, join_policy: JoinPolicy) -> None:
    with transaction():
        conversation = lock_group_as_admin(account_id, conversation_id)
        conversation.join_policy = join_policy
        record_conversation_changes(list_active_members(conversation_id))


def leave_group(account_id: UUID, conversation_id: UUID) -> None:
    with transaction():
        conversation, member = lock_membership(account_id, conversation_id)
        if conversation.type is not ConversationType.GROUP:
            raise NotFoundError("conversation_id is not a group.")
        if member.state is MemberState.ACTIVE:
            end_membership(member, MemberState.LEFT)
            record_conversation_changes([member, *list_active_members(conversation_id)])
            release_member_media(member)


def require_profile_version(conversation_id: UUID, expected_version: int) -> GroupProfile:
    profile = db.session.get_one(GroupProfile, conversation_id)
    if profile.profile_version != expected_version:
        raise StaleGroupError
    return profile


def _store_profile(author_id: UUID, conversation_id: UUID, request: ProfileRequest) -> None:
    author = db.session.get_one(Account, author_id)
    db.session.merge(
        GroupProfile(
            conversation_id=conversation_id,
            profile_version=request.profile_version,
            envelope_id=request.envelope_id,
            enc_name=request.enc_name,
            author_address=build_address(author.username),
            author_public_key=author.public_key,
            author_signing_public_key=author.signing_public_key,
        )
    )


def _rotate_group_key(conversation_id: UUID, enc_group_keys: dict[UUID, bytes]) -> None:
    for member in list_active_members(conversation_id):
        if member.account_id not in enc_group_keys:
            raise StaleGroupError
        member.enc_group_key = enc_group_keys[member.account_id]
    revoke_invites(conversation_id)
