from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from letterlock.database import Base


class ChangeLogEntry(Base):
    """The latest change of one entity, as one account sees it. The entry outlives a deleted entity."""

    __tablename__ = "change_log"
    __table_args__ = (Index(None, "account_id", "sequence_number"),)

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True)
    entity_type: Mapped[str] = mapped_column(primary_key=True)
    entity_id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger)
    # The entity's size as JSON, which bounds a sync page before any entity is loaded.
    size_bytes: Mapped[int]
