from letterlock.clock import get_current_time
from tests.factories import AUTH_VERIFIER, RECOVERY_VERIFIER
from tests.support.payloads import build_login, create_ciphertext, encode_base64

NEW_VERIFIER = b"n" * 32
WRONG_VERIFIER = b"w" * 32


def build_proof(auth_verifier=AUTH_VERIFIER, **fields):
    return {"authVerifier": encode_base64(auth_verifier), **fields}


def build_new_password():
    return build_proof(NEW_VERIFIER, kdfSalt=create_ciphertext(16), kdfVersion=1, encPrivKeyPwd=create_ciphertext(61))


def build_new_recovery_code():
    return {"recoveryVerifier": encode_base64(NEW_VERIFIER), "encPrivKeyRecovery": create_ciphertext(61)}


def build_recovery(username, recovery_verifier=RECOVERY_VERIFIER, **fields):
    return {"username": username, "recoveryVerifier": encode_base64(recovery_verifier), **fields}


def build_totp_login(account, authenticator, step_offset=0, auth_verifier=AUTH_VERIFIER):
    return {
        **build_login(account.username, auth_verifier),
        "totpCode": authenticator.at(get_current_time(), counter_offset=step_offset),
    }
