"""DKIM signing of outbound mail, and the DNS record that publishes the key."""

from base64 import b64encode

import dkim
from cryptography.hazmat.primitives import serialization

SIGNED_HEADERS = ["from", "to", "cc", "reply-to", "subject", "date", "message-id", "in-reply-to", "references"]
SIGNED_CONTENT_HEADERS = ["mime-version", "content-type", "content-transfer-encoding"]


def sign_message(message: bytes, domain: str, selector: str, private_key_pem: bytes) -> bytes:
    # Listing each name twice also signs the absence of a second field with that name.
    header_names = (SIGNED_HEADERS + SIGNED_CONTENT_HEADERS) * 2
    signature: bytes = dkim.sign(message, selector.encode(), domain.encode(), private_key_pem, include_headers=header_names)
    return signature + message


def build_dkim_record(private_key_pem: bytes) -> str:
    public_key = serialization.load_pem_private_key(private_key_pem, password=None).public_key()
    encoded_key = public_key.public_bytes(serialization.Encoding.DER, serialization.PublicFormat.SubjectPublicKeyInfo)
    return f"v=DKIM1; k=rsa; p={b64encode(encoded_key).decode()}"
