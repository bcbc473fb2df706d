import { createEnvelopeCipher } from './envelopes';
import { createFileCipher } from './files';
import { KEY_BYTES } from './format';
import { createKeyDerivation } from './keys';
import { createRecordCipher } from './records';

export { CURRENT_KDF_VERSION } from './keys';

const SALT_BYTES = 16;

/**
 * Implements the formats of docs/protocol.md on the primitives of the `crypto` service.
 * Secret keys and record plaintexts are Uint8Array; public keys, salts, verifiers and ciphertexts are base64.
 */
export function createCipher(crypto) {
    const recordCipher = createRecordCipher(crypto);
    return {
        createId: crypto.createUuid,
        createKey: () => crypto.getRandomBytes(KEY_BYTES),
        createSalt: () => crypto.encodeBase64(crypto.getRandomBytes(SALT_BYTES)),
        encodeBase64: crypto.encodeBase64,
        decodeBase64: crypto.decodeBase64,
        encodeUtf8: crypto.encodeUtf8,
        decodeUtf8: crypto.decodeUtf8,
        ...createKeyDerivation(crypto),
        ...recordCipher,
        ...createEnvelopeCipher(crypto, recordCipher),
        ...createFileCipher(crypto),
    };
}
