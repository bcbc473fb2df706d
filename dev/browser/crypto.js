import { gcm } from '@noble/ciphers/aes.js';
import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes } from '@noble/hashes/utils.js';

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

/** The `crypto` service in JavaScript, because the service is synchronous and WebCrypto is not. */
export const crypto = {
    encodeBase64: bytes => bytes.toBase64(),
    decodeBase64: text => Uint8Array.fromBase64(text),
    encodeUtf8: text => textEncoder.encode(text),
    decodeUtf8: bytes => textDecoder.decode(bytes),
    createUuid: () => globalThis.crypto.randomUUID(),
    getRandomBytes: randomBytes,

    createSha256: () => sha256.create(),
    computeHmacSha256: (key, message) => hmac(sha256, key, message),
    deriveHkdfSha256: ({ secret, info, length }) => hkdf(sha256, secret, undefined, info, length),
    deriveScrypt: ({ password, salt, length, N, r, p }) => scryptAsync(password, salt, { N, r, p, dkLen: length }),

    encryptAesGcm: ({ key, nonce, associatedData, plaintext }) => gcm(key, nonce, associatedData).encrypt(plaintext),
    decryptAesGcm: ({ key, nonce, associatedData, ciphertext }) => gcm(key, nonce, associatedData).decrypt(ciphertext),

    importX25519PrivateKey: secret => ({
        publicKey: x25519.getPublicKey(secret),
        computeSecret: peerPublicKey => x25519.getSharedSecret(secret, peerPublicKey),
    }),
    importEd25519PrivateKey: seed => ({
        publicKey: ed25519.getPublicKey(seed),
        signMessage: message => ed25519.sign(message, seed),
    }),
    importEd25519PublicKey: publicKey => ({
        verifySignature: (message, signature) => ed25519.verify(signature, message, publicKey),
    }),
};
