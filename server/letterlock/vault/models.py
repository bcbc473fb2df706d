from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from letterlock.database import Base


class VaultItemType(StrEnum):
    NOTE = "note"
    FILE = "file"


class VaultKey(Base):
    __tablename__ = "vault_keys"

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True)
    # A password change keeps the id. A vault created after an erasure has a new one.
    id: Mapped[UUID]
    salt: Mapped[bytes]
    kdf_version: Mapped[int]
    enc_vault_key: Mapped[bytes]


class VaultItem(Base):
    __tablename__ = "vault_items"

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    vault_key_id: Mapped[UUID]
    revision_id: Mapped[UUID]
    type: Mapped[VaultItemType]
    enc_title: Mapped[bytes]
    # A note's text, or a file's key and description.
    enc_content: Mapped[bytes]
    storage_key: Mapped[UUID | None]
    size_bytes: Mapped[int]
    updated_at: Mapped[datetime]
