"""Disables an account on request, and removes it once the request can no longer be cancelled."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from letterlock.accounts.addresses import reserve_local_part
from letterlock.accounts.locking import lock_account
from letterlock.accounts.models import Account, AccountSession, RevocationReason
from letterlock.accounts.sessions import revoke_sessions
from letterlock.accounts.usernames import normalize_username
from letterlock.clock import get_current_time
from letterlock.database import db, transaction
from letterlock.errors import ValidationFailedError
from letterlock.feature import get_features

# Leaves four of the promised 24 hours for the purge and the object clean-up to be retried.
PURGE_DELAY = timedelta(hours=20)
USERNAME_RESERVATION_PERIOD = timedelta(days=90)


def request_deletion(account_id: UUID, entered_username: str, revocation_reason: RevocationReason) -> datetime:
    """Disable the account, revoke its sessions, and return the time of the purge."""
    with transaction():
        account = lock_account(account_id)
        if normalize_username(entered_username) != account.username:
            raise ValidationFailedError("username is not the username of this account.")
        account.disabled_at = account.disabled_at or get_current_time()
        revoke_sessions(revocation_reason, AccountSession.account_id == account_id)
    return account.disabled_at + PURGE_DELAY


def list_due_account_ids() -> Sequence[UUID]:
    with transaction():
        return db.session.scalars(select(Account.id).where(_is_purge_due())).all()


def purge_account(account_id: UUID) -> None:
    with transaction():
        # Features lock conversations before accounts, so the account row is locked last, by its DELETE.
        for feature in get_features():
            if feature.purge_account:
                feature.purge_account(account_id)
        # `scalar_one` raises, which rolls everything back, if a sign-in has cancelled the request in the meantime.
        username = db.session.execute(
            delete(Account).where(Account.id == account_id, _is_purge_due()).returning(Account.username)
        ).scalar_one()
        reserve_local_part(username, get_current_time() + USERNAME_RESERVATION_PERIOD)


def _is_purge_due() -> ColumnElement[bool]:
    return Account.disabled_at <= get_current_time() - PURGE_DELAY
