"""A record is `version || nonce || AES-256-GCM ciphertext || tag`, with its context as associated data."""

import secrets
from uuid import UUID

from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives.ciphers.aead import AESGCM

from letterlock.crypto.errors import DecryptionError
from letterlock.crypto.keys import FORMAT_VERSION, LABEL_PREFIX

NONCE_SIZE_BYTES = 12
TAG_SIZE_BYTES = 16
HEADER_SIZE_BYTES = len(FORMAT_VERSION) + NONCE_SIZE_BYTES


def build_context(purpose: str, entity_id: UUID | str) -> bytes:
    """Return the string that binds a ciphertext or signature to one purpose and one entity."""
    return f"{LABEL_PREFIX}/{purpose}/{entity_id}".encode()


def seal_record(key: bytes, context: bytes, plaintext: bytes) -> bytes:
    nonce = secrets.token_bytes(NONCE_SIZE_BYTES)
    return FORMAT_VERSION + nonce + AESGCM(key).encrypt(nonce, plaintext, context)


def open_record(key: bytes, context: bytes, record: bytes) -> bytes:
    if not record.startswith(FORMAT_VERSION) or len(record) < HEADER_SIZE_BYTES + TAG_SIZE_BYTES:
        raise DecryptionError("record is truncated or has an unknown version")
    nonce = record[len(FORMAT_VERSION) : HEADER_SIZE_BYTES]
    try:
        return AESGCM(key).decrypt(nonce, record[HEADER_SIZE_BYTES:], context)
    except InvalidTag as error:
        raise DecryptionError("record does not authenticate under this key and context") from error
