class CryptoError(Exception):
    """A ciphertext or signature was rejected."""


class DecryptionError(CryptoError):
    """The ciphertext is malformed, or does not authenticate under the given key and context."""


class SignatureError(CryptoError):
    """The signature does not verify under the given signing key and context."""
