from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from letterlock.clock import get_current_time
from letterlock.database import Base


class ConversationType(StrEnum):
    DIRECT = "direct"
    GROUP = "group"


class JoinPolicy(StrEnum):
    LINK = "link"
    ADMINS = "admins"


class MemberRole(StrEnum):
    ADMIN = "admin"
    MEMBER = "member"


class MemberState(StrEnum):
    ACTIVE = "active"
    LEFT = "left"
    REMOVED = "removed"


class MessageKind(StrEnum):
    TEXT = "text"
    VOICE = "voice"
    ALBUM = "album"
    FILE = "file"


class ReceiptState(StrEnum):
    DELIVERED = "delivered"
    READ = "read"


class Conversation(Base):
    """Every write to a conversation, or to anything in it, locks this row first."""

    __tablename__ = "conversations"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    type: Mapped[ConversationType]
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("accounts.id", ondelete="SET NULL"), index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_position: Mapped[int] = mapped_column(BigInteger, default=0)
    join_policy: Mapped[JoinPolicy | None]


class GroupProfile(Base):
    """The envelope that holds a group's name. Its session key is the group key, so a new `envelope_id` is a rotation."""

    __tablename__ = "group_profiles"

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id", ondelete="CASCADE"), primary_key=True)
    profile_version: Mapped[int]
    envelope_id: Mapped[UUID]
    enc_name: Mapped[bytes]
    # Copied from the account, so that the signature can be verified after the account is deleted.
    author_address: Mapped[str]
    author_public_key: Mapped[bytes]
    author_signing_public_key: Mapped[bytes]


class Member(Base):
    """The row stays after a departure: a former member keeps their history, and a removed one cannot rejoin by link."""

    __tablename__ = "members"

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id", ondelete="CASCADE"), primary_key=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True, index=True)
    role: Mapped[MemberRole] = mapped_column(default=MemberRole.MEMBER)
    state: Mapped[MemberState] = mapped_column(default=MemberState.ACTIVE)
    joined_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # NULL for a member who created the conversation or joined by link.
    added_by: Mapped[UUID | None] = mapped_column(ForeignKey("accounts.id", ondelete="SET NULL"), index=True)
    departed_at: Mapped[datetime | None]
    is_request: Mapped[bool]
    cleared_position: Mapped[int] = mapped_column(BigInteger, default=0)
    enc_group_key: Mapped[bytes | None]


class Invite(Base):
    __tablename__ = "invites"

    token: Mapped[str] = mapped_column(primary_key=True)
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id", ondelete="CASCADE"), index=True)
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("accounts.id", ondelete="SET NULL"), index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    revoked: Mapped[bool] = mapped_column(default=False)
    # The group key under the link's secret, for joiners.
    enc_group_key: Mapped[bytes]
    # The link under the group key, for admins.
    enc_link: Mapped[bytes]


class ChatMessage(Base):
    """The row outlives its content, so that a repeated send cannot recreate a deleted message."""

    __tablename__ = "chat_messages"
    __table_args__ = (UniqueConstraint("conversation_id", "position"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id", ondelete="CASCADE"))
    position: Mapped[int] = mapped_column(BigInteger)
    sender_id: Mapped[UUID | None] = mapped_column(ForeignKey("accounts.id", ondelete="SET NULL"), index=True)
    sender_address: Mapped[str]
    sender_public_key: Mapped[bytes]
    sender_signing_public_key: Mapped[bytes]
    kind: Mapped[MessageKind]
    envelope_id: Mapped[UUID]
    enc_body: Mapped[bytes | None]
    media_keys: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    expires_after_sec: Mapped[int | None]
    view_once: Mapped[bool]
    sent_at: Mapped[datetime]
    deleted: Mapped[bool]
    enc_edit: Mapped[bytes | None]
    edit_revision_number: Mapped[int] = mapped_column(BigInteger)
    edited_at: Mapped[datetime | None]


class Payload(Base):
    """One account's copy of a message."""

    __tablename__ = "chat_payloads"
    __table_args__ = (Index(None, "expires_at", postgresql_where=text("expires_at IS NOT NULL")),)

    message_id: Mapped[UUID] = mapped_column(ForeignKey("chat_messages.id", ondelete="CASCADE"), primary_key=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True, index=True)
    # NULL if the account sees only a placeholder: a view-once photo that it sent or claimed, or a deleted message.
    enc_session_key: Mapped[bytes | None]
    expires_at: Mapped[datetime | None]
    claim_session_id: Mapped[UUID | None]


class Receipt(Base):
    __tablename__ = "chat_receipts"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    message_id: Mapped[UUID] = mapped_column(ForeignKey("chat_messages.id", ondelete="CASCADE"), index=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), index=True)
    # `state` and `at` are what the sender sees. A private read sets only `read_at`.
    state: Mapped[ReceiptState]
    at: Mapped[datetime]
    read_at: Mapped[datetime | None]
    viewed_at: Mapped[datetime | None]


class Reaction(Base):
    """Removing a reaction is a revision with an empty emoji, which the server cannot tell from any other."""

    __tablename__ = "chat_reactions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    message_id: Mapped[UUID] = mapped_column(ForeignKey("chat_messages.id", ondelete="CASCADE"), index=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), index=True)
    enc_emoji: Mapped[bytes]
    revision_number: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]


class CaptureNotice(Base):
    __tablename__ = "chat_capture_notices"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    message_id: Mapped[UUID] = mapped_column(ForeignKey("chat_messages.id", ondelete="CASCADE"), index=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), index=True)
    captured_at: Mapped[datetime]
