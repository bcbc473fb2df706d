from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from letterlock.database import Base


class Audience(StrEnum):
    EVERYONE = "everyone"
    CONTACTS = "contacts"
    NOBODY = "nobody"


class AddressEntry(Base):
    """An address in one of an account's lists. The app derives `id` from the address under the metadata key."""

    __abstract__ = True

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    address: Mapped[str]


class Contact(AddressEntry):
    __tablename__ = "contacts"
    __table_args__ = (UniqueConstraint("owner_id", "address"),)

    public_key: Mapped[bytes | None]
    enc_details: Mapped[bytes]


class BlockedAddress(AddressEntry):
    __tablename__ = "blocked_addresses"
    __table_args__ = (UniqueConstraint("owner_id", "address"),)


class PrivacySettings(Base):
    """An account without a row has the column defaults."""

    __tablename__ = "privacy_settings"

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True)
    who_can_message: Mapped[Audience] = mapped_column(default=Audience.EVERYONE)
    who_can_add_to_groups: Mapped[Audience] = mapped_column(default=Audience.EVERYONE)
    biometric_lock: Mapped[bool] = mapped_column(default=False)
