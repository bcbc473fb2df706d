"""Valid request bodies. The server cannot open ciphertext, so random bytes of the right size stand in for it."""

import base64
import secrets
from uuid import uuid4

from letterlock.schemas import WRAPPED_KEY_SIZE_BYTES
from tests.factories import AUTH_VERIFIER, RECOVERY_VERIFIER, create_public_key, create_signing_public_key, get_address


def encode_base64(value):
    return base64.b64encode(value).decode()


def create_id():
    return str(uuid4())


def create_ciphertext(size_bytes=64):
    return encode_base64(secrets.token_bytes(size_bytes))


def create_wrapped_key():
    return create_ciphertext(WRAPPED_KEY_SIZE_BYTES)


def build_public_keys():
    return {"publicKey": encode_base64(create_public_key()), "signingPublicKey": encode_base64(create_signing_public_key())}


def build_signup(**overrides):
    return {
        "username": "maya",
        "kdfSalt": create_ciphertext(16),
        "kdfVersion": 1,
        "authVerifier": encode_base64(AUTH_VERIFIER),
        "recoveryVerifier": encode_base64(RECOVERY_VERIFIER),
        "encPrivKeyPwd": create_ciphertext(61),
        "encPrivKeyRecovery": create_ciphertext(61),
        **build_public_keys(),
        **overrides,
    }


def build_login(username, auth_verifier=AUTH_VERIFIER):
    return {"username": username, "authVerifier": encode_base64(auth_verifier)}


def build_mail(sender, to_addresses, **overrides):
    """A body for `POST /mail/send` from the account `sender`, with a wrapped key for every internal recipient."""
    recipients = [*to_addresses, *overrides.get("ccAddrs", []), *overrides.get("bccAddrs", [])]
    return {
        "id": create_id(),
        "envelopeId": create_id(),
        "fromAddr": get_address(sender),
        "toAddrs": to_addresses,
        "subject": "Lunch",
        "encBody": create_ciphertext(100),
        "encSessionKey": create_wrapped_key(),
        "recipientKeys": [
            {"address": address, "encSessionKey": create_wrapped_key()}
            for address in recipients
            if address.lower().endswith("@letterlock.test")
        ],
        **overrides,
    }


def build_draft(**overrides):
    return {"revisionId": create_id(), "baseRevisionId": None, "encBody": create_ciphertext(100), **overrides}


def build_alias(**overrides):
    return {"id": create_id(), **build_public_keys(), **overrides}


def build_record(**overrides):
    return {"purpose": "preference", "encContent": create_ciphertext(), **overrides}
