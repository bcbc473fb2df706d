"""Sign-in by password, and the last step that every way of signing in shares."""

from uuid import UUID

from letterlock.accounts.changes import build_account_entity
from letterlock.accounts.credentials import lock_verified_account, verify_login
from letterlock.accounts.errors import AccountDeletionPendingError, TotpRequiredError
from letterlock.accounts.models import Account, AccountSession, RevocationReason
from letterlock.accounts.schemas import LoginRequest, LoginResponse, SessionOptions
from letterlock.accounts.sessions import create_session, revoke_sessions
from letterlock.accounts.tokens import decode_session_token
from letterlock.database import transaction
from letterlock.errors import UnauthenticatedError


def log_in(login: LoginRequest) -> LoginResponse:
    account = verify_login(login.username, login.auth_verifier)
    if account.totp_enabled:
        raise TotpRequiredError
    with transaction():
        lock_verified_account(account)
        return complete_sign_in(account, login)


def complete_sign_in(account: Account, options: SessionOptions) -> LoginResponse:
    """Create the session and release the encrypted seed. Every factor has passed, and `account` is locked."""
    if account.disabled_at and not options.cancel_deletion:
        raise AccountDeletionPendingError
    account.disabled_at = None
    if options.revoked_token:
        _log_out_previous_session(account.id, options.revoked_token)
    return LoginResponse(
        token=create_session(account.id, options.device_name),
        enc_priv_key_pwd=account.enc_priv_key_pwd,
        account=build_account_entity(account),
    )


def _log_out_previous_session(account_id: UUID, revoked_token: str) -> None:
    try:
        session_id = decode_session_token(revoked_token)
    except UnauthenticatedError:
        # A token signed under an earlier SECRET_KEY must not prevent the sign-in.
        return
    revoke_sessions(RevocationReason.LOGGED_OUT, AccountSession.account_id == account_id, AccountSession.id == session_id)
