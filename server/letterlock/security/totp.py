"""TOTP secrets and codes (RFC 6238: SHA-1, 6 digits, 30-second steps)."""

import pyotp
from pyotp.exceptions import OTPVerificationError

from letterlock.accounts.errors import TotpRequiredError
from letterlock.accounts.models import Account
from letterlock.crypto.records import build_context, open_record, seal_record
from letterlock.security.errors import TotpSetupMissingError, WrongTotpCodeError
from letterlock.security.lockout import count_totp_attempt
from letterlock.server_keys import derive_server_key

SECRET_PURPOSE = "totp-secret"
STEP_TOLERANCE = 1


def seal_totp_secret(account: Account, secret: str) -> bytes:
    return seal_record(derive_server_key(SECRET_PURPOSE), build_context(SECRET_PURPOSE, account.id), secret.encode())


def match_totp_step(account: Account, totp_code: str) -> int:
    """Return the time step of `totp_code`, which must be near the current step and later than `account.totp_last_step`."""
    try:
        step = _load_totp(account).verify_and_get_timecode(totp_code, valid_window=STEP_TOLERANCE)
    except OTPVerificationError as error:
        raise WrongTotpCodeError from error
    if step <= account.totp_last_step:
        raise WrongTotpCodeError
    return step


def verify_second_factor(account: Account, totp_code: str | None) -> int:
    """Check `totp_code` if TOTP is on, and return the `totp_last_step` to store.

    Call it only after a correct first factor, so that a stranger cannot lock the account.
    """
    if not account.totp_enabled:
        return account.totp_last_step
    if totp_code is None:
        raise TotpRequiredError
    with count_totp_attempt(account.id):
        return match_totp_step(account, totp_code)


def _load_totp(account: Account) -> pyotp.TOTP:
    if account.totp_secret_enc is None:
        raise TotpSetupMissingError
    context = build_context(SECRET_PURPOSE, account.id)
    return pyotp.TOTP(open_record(derive_server_key(SECRET_PURPOSE), context, account.totp_secret_enc).decode())
