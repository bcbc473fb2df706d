export class CryptoError extends Error {
    name = 'CryptoError';
}

/** The input is malformed, was altered, or belongs to another key or context. */
export class DecryptionError extends CryptoError {
    name = 'DecryptionError';
}

/** The content decrypted, but `signingPublicKey` did not sign it for this context. */
export class SignatureError extends CryptoError {
    name = 'SignatureError';
}
