from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from letterlock.accounts.plans import GRACE_PERIOD
from letterlock.clock import get_current_time
from letterlock.database import Base


class SubscriptionState(StrEnum):
    ACTIVE = "active"
    GRACE = "grace"
    EXPIRED = "expired"


class Subscription(Base):
    """The account's most recently bought product, and when all of its paid time ends."""

    __tablename__ = "subscriptions"

    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True)
    product_id: Mapped[str]
    gb: Mapped[int]
    months: Mapped[int]
    expires_at: Mapped[datetime]

    @property
    def state(self) -> SubscriptionState:
        now = get_current_time()
        if now < self.expires_at:
            return SubscriptionState.ACTIVE
        return SubscriptionState.GRACE if now < self.expires_at + GRACE_PERIOD else SubscriptionState.EXPIRED


class PrepaidCode(Base):
    __tablename__ = "prepaid_codes"

    code_hash: Mapped[bytes] = mapped_column(primary_key=True)
    product_id: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Redemption(Base):
    """A used receipt. It outlives its account, so that the receipt cannot be used again."""

    __tablename__ = "redemptions"

    receipt_hash: Mapped[bytes] = mapped_column(primary_key=True)
    # Chosen by the app. It tells a repeated request from a second use of the receipt.
    purchase_id: Mapped[UUID]
    account_id: Mapped[UUID | None] = mapped_column(ForeignKey("accounts.id", ondelete="SET NULL"), index=True)
