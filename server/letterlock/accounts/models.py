from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from letterlock.clock import get_current_time
from letterlock.database import Base


class Plan(StrEnum):
    TRIAL = "trial"
    PAID = "paid"
    EXPIRED = "expired"


class RevocationReason(StrEnum):
    LOGGED_OUT = "logged_out"
    # The only reason that makes the device erase its data.
    REMOTE_SIGN_OUT = "remote_sign_out"
    CREDENTIALS_CHANGED = "credentials_changed"
    ACCOUNT_DISABLED = "account_disabled"
    BACKUP_RESTORED = "backup_restored"


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    username: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Set while a deletion is pending. A disabled account has no address and no session.
    disabled_at: Mapped[datetime | None]

    # Argon2id hashes of the verifiers that the app derives from the password and from the recovery code.
    auth_verifier: Mapped[str]
    recovery_verifier: Mapped[str]
    kdf_salt: Mapped[bytes]
    kdf_version: Mapped[int]
    public_key: Mapped[bytes]
    signing_public_key: Mapped[bytes]
    enc_priv_key_pwd: Mapped[bytes]
    enc_priv_key_recovery: Mapped[bytes]
    totp_secret_enc: Mapped[bytes | None]
    totp_enabled: Mapped[bool] = mapped_column(default=False)
    # The time step of the last accepted TOTP code. Only a later step is accepted, so no code works twice.
    totp_last_step: Mapped[int] = mapped_column(BigInteger, server_default="0")

    # The plan as last assigned. `plans.get_plan` applies the clock to it.
    plan: Mapped[Plan]
    trial_ends_at: Mapped[datetime]
    plan_expires_at: Mapped[datetime | None]
    quota_bytes: Mapped[int] = mapped_column(BigInteger)
    used_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    # The vault's share of `used_bytes`; the rest is mail.
    vault_bytes: Mapped[int] = mapped_column(BigInteger, default=0)

    sync_epoch: Mapped[UUID] = mapped_column(default=uuid4)
    sequence_number: Mapped[int] = mapped_column(BigInteger, default=0)


class AccountSession(Base):
    """One signed-in device. A revoked row stays, so that the device learns the reason when it next connects."""

    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), index=True)
    device_name: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_seen_at: Mapped[datetime] = mapped_column(default=get_current_time)
    revocation_reason: Mapped[RevocationReason | None]


class SessionSocket(Base):
    """An open Socket.IO connection, recorded so that any process can disconnect it when its session is revoked."""

    __tablename__ = "session_sockets"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(ForeignKey("sessions.id", ondelete="CASCADE"), index=True)


class ReservedLocalPart(Base):
    """The keyed hash of an alias or of a deleted username. It has no link to an account, and so outlives it."""

    __tablename__ = "reserved_local_parts"

    local_part_hash: Mapped[bytes] = mapped_column(primary_key=True)
    # NULL reserves the local part permanently.
    expires_at: Mapped[datetime | None]
