from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from letterlock.database import Base


class Folder(StrEnum):
    INBOX = "inbox"
    SENT = "sent"
    DRAFTS = "drafts"
    ARCHIVE = "archive"
    SPAM = "spam"
    TRASH = "trash"


class Origin(StrEnum):
    INTERNAL_E2E = "internal_e2e"
    EXTERNAL = "external"


class SpamReason(StrEnum):
    DMARC_FAILED = "dmarc_failed"
    SPOOFED_DOMAIN = "spoofed_domain"
    BLOCKED_SENDER = "blocked_sender"


class Attachment(Base):
    __tablename__ = "attachments"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    message_id: Mapped[UUID] = mapped_column(ForeignKey("mail_messages.id", ondelete="CASCADE"), index=True)
    # Optional, because the encrypted body holds each file's name together with its key.
    enc_name: Mapped[bytes | None]
    storage_key: Mapped[UUID]
    size_bytes: Mapped[int]


class MailMessage(Base):
    """One account's copy of a message: received, sent, or a draft."""

    __tablename__ = "mail_messages"
    __table_args__ = (
        Index(None, "account_id", "folder", "received_at", "id"),
        Index(None, "purge_at", postgresql_where=text("purge_at IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"))
    # No foreign key: the app derives the alias's keys from this id, also after the alias is deleted.
    alias_id: Mapped[UUID | None]
    # The account's address that received the message. NULL for sent mail and drafts.
    delivered_to: Mapped[str | None]

    folder: Mapped[Folder]
    read: Mapped[bool]
    starred: Mapped[bool]
    spam_reason: Mapped[SpamReason | None]
    # Set while the message is in Trash or Spam.
    purge_at: Mapped[datetime | None]

    # A draft keeps its addresses and subject inside `enc_body`, and leaves these columns empty.
    from_addr: Mapped[str]
    to_addrs: Mapped[list[str]]
    cc_addrs: Mapped[list[str]]
    subject: Mapped[str]
    sent_at: Mapped[datetime]
    # For a draft, the time of the last save.
    received_at: Mapped[datetime]

    origin: Mapped[Origin]
    envelope_id: Mapped[UUID]
    enc_body: Mapped[bytes]
    # Empty for a draft, whose body is a record under the metadata key.
    enc_session_key: Mapped[bytes]
    sender_public_key: Mapped[bytes | None]
    sender_signing_public_key: Mapped[bytes | None]
    # What this row adds to the account's `used_bytes`: the body and the attachments.
    size_bytes: Mapped[int]

    # Sent mail only.
    enc_bcc: Mapped[bytes | None]
    delivery_results: Mapped[list[dict[str, str]] | None] = mapped_column(JSONB(none_as_null=True))
    # Drafts only.
    revision_id: Mapped[UUID | None]

    attachments: Mapped[list[Attachment]] = relationship(lazy="selectin", cascade="all, delete-orphan", passive_deletes=True)
