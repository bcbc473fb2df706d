import os
from pathlib import Path

from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa


def generate_dkim_key() -> bytes:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048).private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )


def ensure_dkim_key(key_path: Path) -> Path:
    """Create a key at `key_path` unless there is one. The rename keeps concurrent processes from reading half a key."""
    if not key_path.exists():
        key_path.parent.mkdir(parents=True, exist_ok=True)
        partial_path = key_path.with_suffix(f".{os.getpid()}")
        partial_path.write_bytes(generate_dkim_key())
        partial_path.replace(key_path)
    return key_path
