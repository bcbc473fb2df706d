"""Bearer tokens. A token only names a session row, and is valid for as long as that row is not revoked."""

from uuid import UUID

import jwt

from letterlock.errors import UnauthenticatedError
from letterlock.server_keys import derive_server_key

ALGORITHM = "HS256"
KEY_LABEL = "session-token"


def encode_session_token(session_id: UUID) -> str:
    return jwt.encode({"sid": str(session_id)}, load_token_key(KEY_LABEL), ALGORITHM)


def decode_session_token(token: str) -> UUID:
    try:
        claims = jwt.decode(token, load_token_key(KEY_LABEL), [ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError from error
    return UUID(claims["sid"])


def load_token_key(label: str) -> jwt.Key:
    return jwt.Key.load(derive_server_key(label), ALGORITHM)
