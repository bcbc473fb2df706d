"""Sign-up, KDF parameters, sign-out and key lookup."""

from uuid import UUID

from letterlock.accounts.addresses import resolve_addresses
from letterlock.accounts.changes import build_account_change, build_account_entity
from letterlock.accounts.credentials import find_account
from letterlock.accounts.errors import UsernameTakenError
from letterlock.accounts.models import Account, AccountSession, Plan, RevocationReason
from letterlock.accounts.plans import TRIAL_DURATION, TRIAL_QUOTA_BYTES
from letterlock.accounts.schemas import (
    AccountEntity,
    AddressKeys,
    PreloginResponse,
    SignupRequest,
    SignupResponse,
)
from letterlock.accounts.sessions import create_session, revoke_sessions
from letterlock.accounts.usernames import is_username_available, normalize_username
from letterlock.accounts.verifiers import hash_verifier
from letterlock.clock import get_current_time
from letterlock.database import db, transaction
from letterlock.errors import ConflictError
from letterlock.server_keys import compute_keyed_hash
from letterlock.sync.change_log import record_changes

CURRENT_KDF_VERSION = 1
SALT_SIZE_BYTES = 16


def sign_up(signup: SignupRequest) -> SignupResponse:
    account = _build_trial_account(signup)
    try:
        with transaction():
            if not is_username_available(signup.username):
                raise UsernameTakenError
            db.session.add(account)
            db.session.flush()
            token = create_session(account.id, signup.device_name)
            record_changes([build_account_change(account)])
    except ConflictError as error:
        # A concurrent sign-up can pass the availability check too; the unique index then decides.
        raise UsernameTakenError from error
    return SignupResponse(token=token, account=build_account_entity(account))


def get_kdf_parameters(entered_username: str) -> PreloginResponse:
    """An unknown username gets a stable fake salt, so the response does not reveal whether the account exists."""
    account = find_account(entered_username)
    if account:
        return PreloginResponse.model_validate(account)
    fake_salt = compute_keyed_hash("fake-kdf-salt", normalize_username(entered_username))[:SALT_SIZE_BYTES]
    return PreloginResponse(kdf_salt=fake_salt, kdf_version=CURRENT_KDF_VERSION)


def log_out(session_id: UUID) -> None:
    with transaction():
        revoke_sessions(RevocationReason.LOGGED_OUT, AccountSession.id == session_id)


def get_account(account_id: UUID) -> AccountEntity:
    return build_account_entity(db.session.get_one(Account, account_id))


def look_up_keys(addresses: list[str]) -> list[AddressKeys]:
    return [
        AddressKeys(address=address, public_key=mailbox.public_key, signing_public_key=mailbox.signing_public_key)
        for address, mailbox in resolve_addresses(addresses).items()
    ]


def _build_trial_account(signup: SignupRequest) -> Account:
    return Account(
        username=signup.username,
        auth_verifier=hash_verifier(signup.auth_verifier),
        recovery_verifier=hash_verifier(signup.recovery_verifier),
        kdf_salt=signup.kdf_salt,
        kdf_version=signup.kdf_version,
        public_key=signup.public_key,
        signing_public_key=signup.signing_public_key,
        enc_priv_key_pwd=signup.enc_priv_key_pwd,
        enc_priv_key_recovery=signup.enc_priv_key_recovery,
        plan=Plan.TRIAL,
        quota_bytes=TRIAL_QUOTA_BYTES,
        trial_ends_at=get_current_time() + TRIAL_DURATION,
    )
