from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from letterlock.clock import get_current_time
from letterlock.database import Base


class AliasState(StrEnum):
    ACTIVE = "active"
    DISABLED = "disabled"


class Alias(Base):
    __tablename__ = "aliases"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), index=True)
    address: Mapped[str] = mapped_column(unique=True)
    public_key: Mapped[bytes]
    signing_public_key: Mapped[bytes]
    enc_label: Mapped[bytes | None]
    state: Mapped[AliasState] = mapped_column(default=AliasState.ACTIVE)
    # From this time on the alias counts as disabled, whatever `state` holds.
    disables_at: Mapped[datetime | None]
    received_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
