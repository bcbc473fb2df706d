import hashlib
import json
from base64 import b64decode
from pathlib import Path

import pytest

from letterlock.crypto.keys import derive_key
from letterlock.crypto.records import build_context, open_record
from tests.device import Identity, derive_password_keys, encrypt_bytes

VECTORS = json.loads((Path(__file__).parents[3] / "tests/fixtures/protocol-vectors.json").read_bytes())
ACCOUNT = VECTORS["account"]
ENVELOPES = {envelope["purpose"]: envelope for envelope in VECTORS["envelopes"]}
IDENTITY = Identity(b64decode(ACCOUNT["accountSeed"]))
SEED_CONTEXT = build_context("account-seed", ACCOUNT["username"])


def test_password_yields_the_verifier_and_opens_the_seed():
    verifier, wrap_key = derive_password_keys(ACCOUNT["username"], ACCOUNT["password"], b64decode(ACCOUNT["kdfSalt"]))

    assert verifier == b64decode(ACCOUNT["authVerifier"])
    assert open_record(wrap_key, SEED_CONTEXT, b64decode(ACCOUNT["encPrivKeyPwd"])) == IDENTITY.seed


def test_recovery_entropy_yields_the_verifier_and_opens_the_seed():
    entropy = b64decode(ACCOUNT["recoveryEntropy"])

    verifier, wrap_key = derive_key(entropy, "recovery-verifier"), derive_key(entropy, "recovery-key")

    assert verifier == b64decode(ACCOUNT["recoveryVerifier"])
    assert open_record(wrap_key, SEED_CONTEXT, b64decode(ACCOUNT["encPrivKeyRecovery"])) == IDENTITY.seed


def test_seed_yields_the_account_keys():
    assert IDENTITY.public_key == b64decode(ACCOUNT["publicKey"])
    assert IDENTITY.signing_public_key == b64decode(ACCOUNT["signingPublicKey"])
    assert derive_key(IDENTITY.seed, "metadata-key") == b64decode(ACCOUNT["metadataKey"])


def test_seed_yields_the_alias_keys():
    alias_identity = IDENTITY.derive_alias_identity(VECTORS["alias"]["aliasId"])

    assert alias_identity.public_key == b64decode(VECTORS["alias"]["publicKey"])
    assert alias_identity.signing_public_key == b64decode(VECTORS["alias"]["signingPublicKey"])


def test_signed_envelope_opens():
    envelope = ENVELOPES["mail"]
    context = build_context("mail", envelope["envelopeId"])
    session_key = IDENTITY.unwrap_key(context, b64decode(envelope["encSessionKey"]))

    content = IDENTITY.open_own_signed_record(session_key, context, b64decode(envelope["encBody"]))

    assert content.decode() == envelope["content"]


def test_inbound_envelope_opens():
    envelope = ENVELOPES["inbound-mail"]
    enc_body, enc_session_key = b64decode(envelope["encBody"]), b64decode(envelope["encSessionKey"])

    content = IDENTITY.open_envelope("inbound-mail", envelope["envelopeId"], enc_body, enc_session_key)

    assert content.decode() == envelope["content"]


@pytest.mark.parametrize("vector", VECTORS["files"], ids=lambda vector: vector["sizeBytes"])
def test_file_ciphertext_matches(vector):
    ciphertext = encrypt_bytes(b64decode(vector["fileKey"]), b"a" * vector["sizeBytes"])

    assert hashlib.sha256(ciphertext).digest() == b64decode(vector["ciphertextSha256"])
