"""Keys derived from `SECRET_KEY`, one per use."""

import hmac
from functools import cache

from letterlock.context import get_settings
from letterlock.crypto.keys import derive_key

_derive_cached_key = cache(derive_key)


def derive_server_key(label: str) -> bytes:
    return _derive_cached_key(get_settings().secret_key.get_secret_value().encode(), f"server/{label}")


def compute_keyed_hash(label: str, text: str) -> bytes:
    """Return HMAC-SHA-256 of `text`, which cannot be tested against guesses without `SECRET_KEY`."""
    return hmac.digest(derive_server_key(label), text.encode(), "sha256")
