"""Checks verifiers. Argon2 is slow, so a check runs outside any transaction, and `lock_verified_account` follows it."""

from uuid import UUID

from sqlalchemy import select

from letterlock.accounts.errors import (
    CredentialsChangedError,
    WrongCredentialsError,
    WrongPasswordError,
    WrongRecoveryCodeError,
)
from letterlock.accounts.locking import lock_account
from letterlock.accounts.models import Account
from letterlock.accounts.usernames import normalize_username
from letterlock.accounts.verifiers import is_verifier_correct
from letterlock.database import db, transaction


def find_account(entered_username: str) -> Account | None:
    """Uses a transaction of its own, so that no connection is held during the Argon2 check that follows."""
    with transaction():
        return db.session.scalar(select(Account).where(Account.username == normalize_username(entered_username)))


def verify_login(entered_username: str, auth_verifier: bytes) -> Account:
    """An unknown username and a wrong `auth_verifier` take the same time and raise the same error."""
    account = find_account(entered_username)
    if not is_verifier_correct(account.auth_verifier if account else None, auth_verifier) or account is None:
        raise WrongCredentialsError
    return account


def verify_recovery_code(account: Account | None, recovery_verifier: bytes) -> Account:
    """A missing `account` and a wrong `recovery_verifier` take the same time and raise the same error."""
    if not is_verifier_correct(account.recovery_verifier if account else None, recovery_verifier) or account is None:
        raise WrongRecoveryCodeError
    return account


def verify_password(account_id: UUID, auth_verifier: bytes) -> Account:
    """Confirm that a signed-in caller knows the password."""
    with transaction():
        account = db.session.get_one(Account, account_id)
    if not is_verifier_correct(account.auth_verifier, auth_verifier):
        raise WrongPasswordError
    return account


def lock_verified_account(account: Account) -> None:
    """Lock and reload `account` in the caller's transaction. Raise if a factor has changed since it was checked."""
    checked_state = _get_factor_state(account)
    if _get_factor_state(lock_account(account.id)) != checked_state:
        raise CredentialsChangedError


def _get_factor_state(account: Account) -> tuple[object, ...]:
    return (
        account.auth_verifier,
        account.recovery_verifier,
        account.totp_enabled,
        account.totp_secret_enc,
        account.totp_last_step,
    )
