"""Turns TOTP on and off, and signs in to an account that has it on."""

from uuid import UUID

import pyotp

from letterlock.accounts.addresses import build_address
from letterlock.accounts.changes import build_account_change
from letterlock.accounts.credentials import lock_verified_account, verify_login, verify_password, verify_recovery_code
from letterlock.accounts.models import Account
from letterlock.accounts.schemas import LoginResponse
from letterlock.accounts.sign_in import complete_sign_in
from letterlock.database import transaction
from letterlock.security.errors import TotpAlreadyEnabledError
from letterlock.security.schemas import PasswordProof, TotpEnableRequest, TotpLoginRequest, TotpResetRequest, TotpSetup
from letterlock.security.totp import match_totp_step, seal_totp_secret, verify_second_factor
from letterlock.sync.change_log import record_changes

ISSUER_NAME = "Letterlock"


def start_totp_setup(account_id: UUID, proof: PasswordProof) -> TotpSetup:
    account = verify_password(account_id, proof.auth_verifier)
    if account.totp_enabled:
        raise TotpAlreadyEnabledError
    secret = pyotp.random_base32()
    with transaction():
        lock_verified_account(account)
        account.totp_secret_enc = seal_totp_secret(account, secret)
    uri = pyotp.TOTP(secret).provisioning_uri(build_address(account.username), issuer_name=ISSUER_NAME)
    return TotpSetup(secret=secret, uri=uri)


def enable_totp(account_id: UUID, request: TotpEnableRequest) -> None:
    account = verify_password(account_id, request.auth_verifier)
    if account.totp_enabled:
        raise TotpAlreadyEnabledError
    with transaction():
        lock_verified_account(account)
        account.totp_last_step = match_totp_step(account, request.totp_code)
        account.totp_enabled = True
        record_changes([build_account_change(account)])


def disable_totp(account_id: UUID, proof: PasswordProof) -> None:
    account = verify_password(account_id, proof.auth_verifier)
    with transaction():
        lock_verified_account(account)
        _clear_totp(account)


def log_in_with_totp(login: TotpLoginRequest) -> LoginResponse:
    account = verify_login(login.username, login.auth_verifier)
    used_step = verify_second_factor(account, login.totp_code)
    with transaction():
        lock_verified_account(account)
        account.totp_last_step = used_step
        return complete_sign_in(account, login)


def reset_totp(login: TotpResetRequest) -> LoginResponse:
    account = verify_login(login.username, login.auth_verifier)
    verify_recovery_code(account, login.recovery_verifier)
    with transaction():
        lock_verified_account(account)
        _clear_totp(account)
        return complete_sign_in(account, login)


def _clear_totp(account: Account) -> None:
    account.totp_enabled = False
    account.totp_secret_enc = None
    account.totp_last_step = 0
    record_changes([build_account_change(account)])
