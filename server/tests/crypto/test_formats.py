from io import BytesIO

import pytest
from cryptography.exceptions import InvalidSignature, InvalidTag

from letterlock.crypto.envelopes import seal_envelope
from letterlock.crypto.errors import DecryptionError
from letterlock.crypto.files import CHUNK_SIZE_BYTES, decrypt_file, encrypt_file
from letterlock.crypto.keys import validate_public_key, validate_signing_public_key
from letterlock.crypto.records import TAG_SIZE_BYTES, build_context, open_record, seal_record
from tests.device import Identity, encrypt_bytes

KEY = bytes(range(32))
CONTEXT = build_context("draft", "first")
ENCRYPTED_CHUNK_BYTES = CHUNK_SIZE_BYTES + TAG_SIZE_BYTES


def flip_byte(data, index):
    changed = bytearray(data)
    changed[index] ^= 1
    return bytes(changed)


@pytest.mark.parametrize("index", [0, 1, 13, -1], ids=["version", "nonce", "ciphertext", "tag"])
def test_record_with_a_changed_byte_is_rejected(index):
    record = seal_record(KEY, CONTEXT, b"content")

    with pytest.raises(DecryptionError):
        open_record(KEY, CONTEXT, flip_byte(record, index))


@pytest.mark.parametrize("context", [build_context("draft", "second"), build_context("vault-item", "first")])
def test_record_under_another_context_is_rejected(context):
    record = seal_record(KEY, CONTEXT, b"content")

    with pytest.raises(DecryptionError):
        open_record(KEY, context, record)


def test_record_shorter_than_its_header_is_rejected():
    with pytest.raises(DecryptionError):
        open_record(KEY, CONTEXT, b"\x01abc")


def test_record_from_another_signer_is_rejected():
    record = Identity().seal_signed_record(KEY, CONTEXT, b"content")

    with pytest.raises(InvalidSignature):
        Identity().open_own_signed_record(KEY, CONTEXT, record)


def test_envelope_opens_for_its_reader():
    reader = Identity()

    envelope = seal_envelope([reader.public_key], "inbound-mail", b"content")

    assert (
        reader.open_envelope("inbound-mail", envelope.envelope_id, envelope.enc_body, *envelope.enc_session_keys)
        == b"content"
    )


def test_envelope_does_not_open_for_another_reader():
    envelope = seal_envelope([Identity().public_key], "inbound-mail", b"content")

    with pytest.raises(InvalidTag):
        Identity().open_envelope("inbound-mail", envelope.envelope_id, envelope.enc_body, *envelope.enc_session_keys)


@pytest.mark.parametrize("size_bytes", [0, 1, CHUNK_SIZE_BYTES, CHUNK_SIZE_BYTES + 1])
def test_file_survives_a_round_trip(size_bytes):
    assert decrypt_file(KEY, encrypt_bytes(KEY, bytes(size_bytes))) == bytes(size_bytes)


@pytest.mark.parametrize("size_bytes", [2, 4])
def test_plaintext_of_another_size_than_declared_is_rejected(size_bytes):
    with pytest.raises(ValueError, match="size_bytes"):
        list(encrypt_file(KEY, BytesIO(b"abc"), size_bytes))


def test_file_with_a_changed_byte_is_rejected():
    with pytest.raises(DecryptionError):
        decrypt_file(KEY, flip_byte(encrypt_bytes(KEY, b"content"), 3))


@pytest.mark.parametrize("chunk_count", [0, 1])
def test_file_truncated_at_a_chunk_boundary_is_rejected(chunk_count):
    ciphertext = encrypt_bytes(KEY, bytes(2 * CHUNK_SIZE_BYTES))

    with pytest.raises(DecryptionError):
        decrypt_file(KEY, ciphertext[: 1 + chunk_count * ENCRYPTED_CHUNK_BYTES])


def test_file_with_reordered_chunks_is_rejected():
    ciphertext = encrypt_bytes(KEY, bytes(3 * CHUNK_SIZE_BYTES))
    offsets = range(1, len(ciphertext), ENCRYPTED_CHUNK_BYTES)
    first, second, third = (ciphertext[offset : offset + ENCRYPTED_CHUNK_BYTES] for offset in offsets)

    with pytest.raises(DecryptionError):
        decrypt_file(KEY, ciphertext[:1] + second + first + third)


def test_derived_public_keys_are_valid():
    identity = Identity()

    assert validate_public_key(identity.public_key) == identity.public_key
    assert validate_signing_public_key(identity.signing_public_key) == identity.signing_public_key


@pytest.mark.parametrize("validate_key", [validate_public_key, validate_signing_public_key])
@pytest.mark.parametrize("key", [bytes(32), b"\x01" + bytes(31), bytes(31)], ids=["zero", "low order", "short"])
def test_unusable_public_key_is_rejected(validate_key, key):
    with pytest.raises(ValueError, match="is not a valid"):
        validate_key(key)
