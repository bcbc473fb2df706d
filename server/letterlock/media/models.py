from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from letterlock.database import Base


class MediaPurpose(StrEnum):
    MAIL = "mail"
    VAULT = "vault"
    CHAT = "chat"


class MediaState(StrEnum):
    UPLOADING = "uploading"
    STORED = "stored"
    DELETED = "deleted"


class MediaObject(Base):
    """The row is committed before its object is written and deleted after it, so a crash orphans no object."""

    __tablename__ = "media_objects"
    __table_args__ = (
        Index(None, "uploader_id", "created_at"),
        Index(None, "cleanup_at", postgresql_where=text("cleanup_at IS NOT NULL")),
    )

    storage_key: Mapped[UUID] = mapped_column(primary_key=True)
    # NULL for an attachment of inbound mail, and once the uploader's account is deleted.
    uploader_id: Mapped[UUID | None] = mapped_column(ForeignKey("accounts.id", ondelete="SET NULL"))
    purpose: Mapped[MediaPurpose]
    state: Mapped[MediaState]
    size_bytes: Mapped[int]
    created_at: Mapped[datetime]
    # Chat media only.
    expires_at: Mapped[datetime | None]
    # When the clean-up task next checks whether the object is expired or unreferenced.
    cleanup_at: Mapped[datetime | None]


class MediaReference(Base):
    """Lets one account read an object, and keeps the object stored, on behalf of one entity."""

    __tablename__ = "media_references"

    storage_key: Mapped[UUID] = mapped_column(ForeignKey("media_objects.storage_key"), primary_key=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True, index=True)
    # A mail row, a vault item or a chat message, according to the object's purpose.
    entity_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
