class DecryptionError(Exception):
    """The ciphertext is malformed, or does not authenticate under the given key and context."""
