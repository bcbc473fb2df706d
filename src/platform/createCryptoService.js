import { concat } from 'hpke';

const AES_ALGORITHM = 'aes-256-gcm';
const TAG_BYTES = 16;

// PKCS #8 encodings of a 32-byte private key, up to the key itself (RFC 8410, section 7).
const X25519_PKCS8_PREFIX = 'MC4CAQAwBQYDK2VuBCIEIA==';
const ED25519_PKCS8_PREFIX = 'MC4CAQAwBQYDK2VwBCIEIA==';

function viewAsBytes(buffer) {
    return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.byteLength);
}

/**
 * Builds the `crypto` service. Every binary argument and result is a Uint8Array.
 *
 * @param library A module with the API of node:crypto: quick-crypto on a phone, node:crypto itself in tests.
 * @param codecs Native `encodeBase64`, `decodeBase64` (of either alphabet), `encodeUtf8` and `decodeUtf8`.
 */
export function createCryptoService(library, codecs) {
    // JWK skips OpenSSL's DER decoder, which takes longer than the key agreement itself.
    function importPublicKey(curve, publicKey) {
        const x = codecs.encodeBase64(publicKey).replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
        return library.createPublicKey({ key: { kty: 'OKP', crv: curve, x }, format: 'jwk' });
    }

    function importKeyPair(pkcs8Prefix, secret) {
        const key = Uint8Array.of(...codecs.decodeBase64(pkcs8Prefix), ...secret);
        const privateKey = library.createPrivateKey({ key, format: 'der', type: 'pkcs8' });
        const { x } = library.createPublicKey(privateKey).export({ format: 'jwk' });
        return { privateKey, publicKey: codecs.decodeBase64(x) };
    }

    function importX25519PrivateKey(secret) {
        const { privateKey, publicKey } = importKeyPair(X25519_PKCS8_PREFIX, secret);
        return {
            publicKey,
            computeSecret: peerPublicKey =>
                viewAsBytes(library.diffieHellman({ privateKey, publicKey: importPublicKey('X25519', peerPublicKey) })),
        };
    }

    /** `update` returns the ciphertext of its argument, and `finish` the authentication tag. */
    function createAesGcmEncryptor({ key, nonce, associatedData }) {
        const cipher = library.createCipheriv(AES_ALGORITHM, key, nonce, { authTagLength: TAG_BYTES });
        if (associatedData?.length) {
            cipher.setAAD(associatedData);
        }
        return {
            update: plaintext => viewAsBytes(cipher.update(plaintext)),
            finish() {
                cipher.final();
                return viewAsBytes(cipher.getAuthTag());
            },
        };
    }

    /** `update` returns plaintext that is unauthenticated until `finish` returns. `finish` throws if `tag` is wrong. */
    function createAesGcmDecryptor({ key, nonce, associatedData, tag }) {
        // quick-crypto accepts a truncated tag, which would be easier to forge.
        if (tag.length !== TAG_BYTES) {
            throw new RangeError(`tag must be ${TAG_BYTES} bytes, got ${tag.length}`);
        }
        const decipher = library.createDecipheriv(AES_ALGORITHM, key, nonce, { authTagLength: TAG_BYTES });
        if (associatedData?.length) {
            decipher.setAAD(associatedData);
        }
        decipher.setAuthTag(tag);
        return { update: ciphertext => viewAsBytes(decipher.update(ciphertext)), finish: () => decipher.final() };
    }

    return {
        ...codecs,
        createUuid: () => library.randomUUID(),
        getRandomBytes: length => viewAsBytes(library.randomBytes(length)),

        createSha256() {
            const hash = library.createHash('sha256');
            return { update: bytes => hash.update(bytes), digest: () => viewAsBytes(hash.digest()) };
        },
        computeHmacSha256: (key, message) => viewAsBytes(library.createHmac('sha256', key).update(message).digest()),
        // Node returns an ArrayBuffer and quick-crypto a Buffer; the constructor accepts both.
        deriveHkdfSha256: ({ secret, info, length }) =>
            new Uint8Array(library.hkdfSync('sha256', secret, new Uint8Array(), info, length)),
        deriveScrypt({ password, salt, length, N, r, p }) {
            // scrypt needs slightly more than 128 * N * r bytes, and the default `maxmem` is 32 MiB.
            const options = { N, r, p, maxmem: 256 * N * r };
            return new Promise((resolve, reject) => {
                library.scrypt(password, salt, length, options, (error, key) =>
                    error ? reject(error) : resolve(viewAsBytes(key)),
                );
            });
        },

        createAesGcmEncryptor,
        createAesGcmDecryptor,
        encryptAesGcm({ plaintext, ...parameters }) {
            const encryptor = createAesGcmEncryptor(parameters);
            return concat(encryptor.update(plaintext), encryptor.finish());
        },
        decryptAesGcm({ ciphertext, ...parameters }) {
            const decryptor = createAesGcmDecryptor({ ...parameters, tag: ciphertext.subarray(-TAG_BYTES) });
            const plaintext = decryptor.update(ciphertext.subarray(0, -TAG_BYTES));
            decryptor.finish();
            return plaintext;
        },

        importX25519PrivateKey,
        importEd25519PrivateKey(seed) {
            const { privateKey, publicKey } = importKeyPair(ED25519_PKCS8_PREFIX, seed);
            return { publicKey, signMessage: message => viewAsBytes(library.sign(null, message, privateKey)) };
        },
        importEd25519PublicKey(publicKey) {
            const key = importPublicKey('Ed25519', publicKey);
            return { verifySignature: (message, signature) => library.verify(null, message, key, signature) };
        },
    };
}
