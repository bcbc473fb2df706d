import { ctr, gcm } from '@noble/ciphers/aes.js';
import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, randomBytes } from '@noble/hashes/utils.js';

const AES_BLOCK_BYTES = 16;
// GCM uses counter 1 for the tag, and encrypts the data in CTR mode from counter 2.
const FIRST_DATA_COUNTER = 2;

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

/** noble's GCM is not incremental, so `update` uses CTR mode. Every input but the last must consist of whole blocks. */
function createGcmKeystream(key, nonce) {
    const inputs = [];
    let counter = FIRST_DATA_COUNTER;

    function update(bytes) {
        const counterBlock = concatBytes(nonce, new Uint8Array(AES_BLOCK_BYTES - nonce.length));
        new DataView(counterBlock.buffer).setUint32(nonce.length, counter);
        counter += bytes.length / AES_BLOCK_BYTES;
        inputs.push(bytes);
        return ctr(key, counterBlock).encrypt(bytes);
    }

    return { inputs, update };
}

function createAesGcmEncryptor({ key, nonce }) {
    const { inputs, update } = createGcmKeystream(key, nonce);
    const encryptInputs = () => gcm(key, nonce).encrypt(concatBytes(...inputs));
    return { update, finish: () => encryptInputs().slice(-AES_BLOCK_BYTES) };
}

function createAesGcmDecryptor({ key, nonce, tag }) {
    const { inputs, update } = createGcmKeystream(key, nonce);
    return { update, finish: () => gcm(key, nonce).decrypt(concatBytes(...inputs, tag)) };
}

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

    createAesGcmEncryptor,
    createAesGcmDecryptor,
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
