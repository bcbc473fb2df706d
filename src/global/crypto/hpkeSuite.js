import { CipherSuite, concat, encode, I2OSP, LabeledExpand, LabeledExtract } from 'hpke';

import { KEY_BYTES, NONCE_BYTES, TAG_BYTES } from './format';

// Algorithm identifiers from RFC 9180, section 7.
const KEM_ID = 0x0020;
const KDF_ID = 0x0001;
const AEAD_ID = 0x0002;

const HASH_BYTES = 32;
const FIRST_BLOCK_COUNTER = Uint8Array.of(1);
const KEM_SUITE_ID = concat(encode('KEM'), I2OSP(KEM_ID, 2));

/** Adds the members that `hpke` requires of a key. */
export function createHpkeKey(type, value) {
    return { type, value, algorithm: { name: 'X25519' }, extractable: false };
}

/**
 * Builds the suite from the `crypto` service through the algorithm interfaces of `hpke`. Its default algorithms use
 * WebCrypto, which imports a key and changes threads for each of the eight HMACs in one unwrap.
 */
export function createHpkeSuite(crypto) {
    const kdf = {
        id: KDF_ID,
        type: 'KDF',
        name: 'HKDF-SHA256',
        Nh: HASH_BYTES,
        stages: 2,
        Extract: async (salt, secret) => crypto.computeHmacSha256(salt.length ? salt : new Uint8Array(HASH_BYTES), secret),
        async Expand(pseudorandomKey, info, length) {
            if (length > HASH_BYTES) {
                throw new RangeError(`length must be at most ${HASH_BYTES}, got ${length}`);
            }
            return crypto.computeHmacSha256(pseudorandomKey, concat(info, FIRST_BLOCK_COUNTER)).subarray(0, length);
        },
    };

    // ExtractAndExpand of RFC 9180, section 4.1.
    async function deriveSharedSecret(agreedSecret, ephemeralPublicKey, recipientPublicKey) {
        const pseudorandomKey = await LabeledExtract(kdf, KEM_SUITE_ID, new Uint8Array(), encode('eae_prk'), agreedSecret);
        const kemContext = concat(ephemeralPublicKey, recipientPublicKey);
        return LabeledExpand(kdf, KEM_SUITE_ID, pseudorandomKey, encode('shared_secret'), kemContext, KEY_BYTES);
    }

    const kem = {
        id: KEM_ID,
        type: 'KEM',
        name: 'DHKEM(X25519, HKDF-SHA256)',
        Nsecret: KEY_BYTES,
        Nenc: KEY_BYTES,
        Npk: KEY_BYTES,
        Nsk: KEY_BYTES,
        async Encap({ value: publicKey }) {
            const ephemeralKey = crypto.importX25519PrivateKey(crypto.getRandomBytes(KEY_BYTES));
            const enc = ephemeralKey.publicKey;
            return { enc, shared_secret: await deriveSharedSecret(ephemeralKey.computeSecret(publicKey), enc, publicKey) };
        },
        async Decap(enc, { value: privateKey }) {
            return deriveSharedSecret(privateKey.computeSecret(enc), enc, privateKey.publicKey);
        },
    };

    const aead = {
        id: AEAD_ID,
        type: 'AEAD',
        name: 'AES-256-GCM',
        Nk: KEY_BYTES,
        Nn: NONCE_BYTES,
        Nt: TAG_BYTES,
        Seal: async (key, nonce, associatedData, plaintext) =>
            crypto.encryptAesGcm({ key, nonce, associatedData, plaintext }),
        Open: async (key, nonce, associatedData, ciphertext) =>
            crypto.decryptAesGcm({ key, nonce, associatedData, ciphertext }),
    };

    return new CipherSuite(
        () => kem,
        () => kdf,
        () => aead,
    );
}
