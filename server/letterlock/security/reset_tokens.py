"""Password reset tokens. A token is bound to the account's current factors, so the reset that it allows invalidates it."""

from datetime import timedelta
from uuid import UUID

import jwt

from letterlock.accounts.models import Account
from letterlock.accounts.tokens import ALGORITHM, load_token_key
from letterlock.clock import get_current_time
from letterlock.database import db, transaction
from letterlock.security.errors import ResetTokenInvalidError
from letterlock.server_keys import compute_keyed_hash

KEY_LABEL = "reset-token"
RESET_TOKEN_LIFETIME = timedelta(minutes=10)


def encode_reset_token(account: Account) -> str:
    claims = {"sub": str(account.id), "exp": get_current_time() + RESET_TOKEN_LIFETIME, "factors": _hash_factors(account)}
    return jwt.encode(claims, load_token_key(KEY_LABEL), ALGORITHM)


def verify_reset_token(reset_token: str) -> Account:
    try:
        claims = jwt.decode(reset_token, load_token_key(KEY_LABEL), [ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise ResetTokenInvalidError from error
    with transaction():
        account = db.session.get(Account, UUID(claims["sub"]))
    if account is None or claims["factors"] != _hash_factors(account):
        raise ResetTokenInvalidError
    return account


def _hash_factors(account: Account) -> str:
    factors = f"{account.auth_verifier} {account.recovery_verifier} {account.totp_enabled}"
    return compute_keyed_hash("reset-token-factors", factors).hex()
