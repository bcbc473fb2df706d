"""Argon2id hashing of the verifiers that the app derives from the password and from the recovery code."""

import secrets

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

from letterlock.concurrency import run_in_thread

# OWASP's minimum parameters. The app has already derived the verifier with scrypt.
PASSWORD_HASHER = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)
DECOY_HASH = PASSWORD_HASHER.hash(secrets.token_bytes(32))


def hash_verifier(verifier: bytes) -> str:
    return run_in_thread(PASSWORD_HASHER.hash, verifier)


def is_verifier_correct(verifier_hash: str | None, verifier: bytes) -> bool:
    """Pass None as `verifier_hash` for an unknown account: the check then fails after the same amount of work."""
    return run_in_thread(_matches_hash, verifier_hash or DECOY_HASH, verifier)


def _matches_hash(verifier_hash: str, verifier: bytes) -> bool:
    try:
        return PASSWORD_HASHER.verify(verifier_hash, verifier)
    except VerifyMismatchError:
        return False
