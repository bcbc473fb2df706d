from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from letterlock.chat.models import ConversationType, JoinPolicy, MemberRole, MemberState
from letterlock.schemas import Address, Binary, Schema, Secret, WrappedKey, limit_size
from letterlock.units import KIB

MAX_MEMBER_COUNT = 200
INVITE_TOKEN_LENGTH = 21
INVITE_TOKEN_PATTERN = f"^[A-Za-z0-9_-]{{{INVITE_TOKEN_LENGTH}}}$"

SmallRecord = Annotated[Binary, limit_size(2 * KIB)]


class MemberEntity(Schema):
    account_id: UUID
    address: str
    role: MemberRole
    joined_at: datetime
    public_key: Binary
    signing_public_key: Binary


class GroupProfileEntity(Schema):
    profile_version: int
    envelope_id: UUID
    enc_name: Binary
    enc_group_key: Binary = Field(description="Wrapped to the member's key, or in an invite a record under its secret.")
    author_address: str
    author_public_key: Binary
    author_signing_public_key: Binary


class InviteEntity(Schema):
    token: str
    enc_link: Binary


class ConversationEntity(Schema):
    """A conversation as one account sees it. A former member sees neither `members` nor `profile`."""

    id: UUID
    type: ConversationType
    created_by: UUID | None
    created_at: datetime
    state: MemberState
    is_request: bool
    added_by_address: str | None = Field(default=None, description="Who added the account, while a group is a request.")
    cleared_position: int
    join_policy: JoinPolicy | None = None
    members: list[MemberEntity] = Field(default_factory=list)
    profile: GroupProfileEntity | None = None
    invite: InviteEntity | None = Field(default=None, description="The active invite, for admins only.")


class DirectConversationRequest(Schema):
    address: Address


class ConversationReference(Schema):
    id: UUID


class ClearConversationRequest(Schema):
    through_position: int = Field(ge=0)


class NewMember(Schema):
    address: Address
    enc_group_key: WrappedKey


class CreateGroupRequest(Schema):
    id: UUID
    envelope_id: UUID
    enc_name: SmallRecord
    enc_group_key: WrappedKey
    members: list[NewMember] = Field(max_length=MAX_MEMBER_COUNT)


class AddMembersRequest(Schema):
    profile_version: int = Field(description="The current version, whose group key the request wraps.")
    members: list[NewMember] = Field(max_length=MAX_MEMBER_COUNT)


class MemberRefusal(Schema):
    address: str
    code: str = Field(description="`unknown_address`, `messages_not_accepted` or `group_full`.")


class AddMembersResponse(Schema):
    refusals: list[MemberRefusal]


class ProfileRequest(Schema):
    profile_version: int = Field(description="The current version plus one.")
    envelope_id: UUID
    enc_name: SmallRecord
    enc_group_keys: dict[UUID, WrappedKey] = Field(
        fail_fast=True,
        default_factory=dict,
        max_length=MAX_MEMBER_COUNT,
        description="With a new `envelopeId`: the new group key for every member, by account id.",
    )


class JoinPolicyRequest(Schema):
    join_policy: JoinPolicy


class CreateInviteRequest(Schema):
    token: str = Field(pattern=INVITE_TOKEN_PATTERN)
    profile_version: int
    enc_group_key: SmallRecord
    enc_link: SmallRecord


class InvitePreview(Schema):
    conversation_id: UUID
    member_count: int
    is_member: bool
    profile: GroupProfileEntity


class JoinGroupRequest(Schema):
    verifier: Secret = Field(description="Derived from the link's secret. The token is the start of its base64url SHA-256.")
    enc_group_key: WrappedKey
