from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from letterlock.database import Base


class OutboundMail(Base):
    """The relay queue. PostgreSQL holds the schedule, so losing Redis loses no mail.

    The row is committed before its spool object is written and outlives it, so a crash orphans no object.
    A finished row stays for the daily cap and to attribute late bounces.
    """

    __tablename__ = "outbound_mail"
    __table_args__ = (
        Index(None, "account_id", "created_at"),
        Index(None, "next_attempt_at", postgresql_where=text("next_attempt_at IS NOT NULL")),
    )

    # Random and chosen by the server, because it is also the unguessable part of the return path.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"))
    from_addr: Mapped[str]
    is_from_alias: Mapped[bool] = mapped_column(default=False)
    subject: Mapped[str]
    message_id: Mapped[str | None]
    # Zero and empty until the send is committed.
    recipient_count: Mapped[int] = mapped_column(default=0)
    pending_recipients: Mapped[list[str]] = mapped_column(default=list)
    # Keyed hashes of the recipients that have not bounced.
    recipient_hashes: Mapped[list[str]] = mapped_column(server_default="{}")
    attempt_count: Mapped[int] = mapped_column(default=0)
    # NULL once the spool object is deleted.
    next_attempt_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class UnacknowledgedMail(Base):
    """An inbound message that is stored, but whose sender is not known to have received the 250 reply."""

    __tablename__ = "unacknowledged_mail"

    # A keyed hash of the SMTP envelope and the message.
    fingerprint: Mapped[bytes] = mapped_column(primary_key=True)
    stored_at: Mapped[datetime]
