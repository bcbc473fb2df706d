"""Replaces the password or the recovery code, each together with the copy of the seed that it encrypts."""

from uuid import UUID

from letterlock.accounts.authentication import Caller
from letterlock.accounts.credentials import find_account, lock_verified_account, verify_password, verify_recovery_code
from letterlock.accounts.models import Account, AccountSession, RevocationReason
from letterlock.accounts.schemas import LoginResponse
from letterlock.accounts.sessions import revoke_sessions
from letterlock.accounts.sign_in import complete_sign_in
from letterlock.accounts.verifiers import hash_verifier
from letterlock.database import transaction
from letterlock.security.reset_tokens import encode_reset_token, verify_reset_token
from letterlock.security.schemas import (
    NewPassword,
    PasswordChangeRequest,
    PasswordResetRequest,
    RecoverRequest,
    RecoverResponse,
    RecoveryCodeChangeRequest,
)
from letterlock.security.totp import verify_second_factor


def start_recovery(request: RecoverRequest) -> RecoverResponse:
    account = verify_recovery_code(find_account(request.username), request.recovery_verifier)
    used_step = verify_second_factor(account, request.totp_code)
    with transaction():
        lock_verified_account(account)
        account.totp_last_step = used_step
    return RecoverResponse(enc_priv_key_recovery=account.enc_priv_key_recovery, reset_token=encode_reset_token(account))


def reset_password(request: PasswordResetRequest) -> LoginResponse:
    account = verify_reset_token(request.reset_token)
    verifier_hash = hash_verifier(request.new_password.auth_verifier)
    with transaction():
        lock_verified_account(account)
        _store_password(account, request.new_password, verifier_hash)
        revoke_sessions(RevocationReason.CREDENTIALS_CHANGED, AccountSession.account_id == account.id)
        return complete_sign_in(account, request)


def change_password(caller: Caller, request: PasswordChangeRequest) -> None:
    account = verify_password(caller.account_id, request.auth_verifier)
    verifier_hash = hash_verifier(request.new_password.auth_verifier)
    with transaction():
        lock_verified_account(account)
        _store_password(account, request.new_password, verifier_hash)
        revoke_sessions(
            RevocationReason.CREDENTIALS_CHANGED,
            AccountSession.account_id == account.id,
            AccountSession.id != caller.session_id,
        )


def replace_recovery_code(account_id: UUID, request: RecoveryCodeChangeRequest) -> None:
    account = verify_password(account_id, request.auth_verifier)
    verifier_hash = hash_verifier(request.recovery_verifier)
    with transaction():
        lock_verified_account(account)
        account.recovery_verifier = verifier_hash
        account.enc_priv_key_recovery = request.enc_priv_key_recovery


def _store_password(account: Account, new_password: NewPassword, verifier_hash: str) -> None:
    account.auth_verifier = verifier_hash
    account.kdf_salt = new_password.kdf_salt
    account.kdf_version = new_password.kdf_version
    account.enc_priv_key_pwd = new_password.enc_priv_key_pwd
