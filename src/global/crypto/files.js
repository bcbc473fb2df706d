import { I2OSP } from 'hpke';

import { DecryptionError } from './errors';
import { FORMAT_HEADER, KEY_BYTES, NONCE_BYTES, stripFormatHeader, TAG_BYTES } from './format';

export const FILE_CHUNK_BYTES = 2 ** 20;
const ENCRYPTED_CHUNK_BYTES = FILE_CHUNK_BYTES + TAG_BYTES;

function countChunks(sizeBytes, chunkBytes) {
    return Math.max(1, Math.ceil(sizeBytes / chunkBytes));
}

export function getCiphertextSize(sizeBytes) {
    return FORMAT_HEADER.length + sizeBytes + countChunks(sizeBytes, FILE_CHUNK_BYTES) * TAG_BYTES;
}

/** The nonce holds the chunk index and a final-chunk flag, so a reordered or truncated file fails authentication. */
function listChunks(sizeBytes, chunkBytes) {
    const chunkCount = countChunks(sizeBytes, chunkBytes);
    return Array.from({ length: chunkCount }, (_, index) => ({
        offset: index * chunkBytes,
        length: Math.min(chunkBytes, sizeBytes - index * chunkBytes),
        nonce: Uint8Array.of(...I2OSP(index, NONCE_BYTES - 1), index === chunkCount - 1 ? 1 : 0),
    }));
}

/**
 * Streams a file through AES-256-GCM with one chunk in memory. The caller supplies the I/O as async
 * `readBytes(offset, length)` and appending `writeBytes(bytes)`, and cancels by throwing from either.
 */
export function createFileCipher(crypto) {
    /** Pass `fileKey` only to reproduce a test vector: a key that encrypts two files repeats its nonces. */
    async function encryptFile({
        sizeBytes,
        readBytes,
        writeBytes,
        fileKey = crypto.encodeBase64(crypto.getRandomBytes(KEY_BYTES)),
    }) {
        const key = crypto.decodeBase64(fileKey);
        const hash = crypto.createSha256();
        hash.update(FORMAT_HEADER);
        await writeBytes(FORMAT_HEADER);

        for (const { offset, length, nonce } of listChunks(sizeBytes, FILE_CHUNK_BYTES)) {
            const plaintext = length > 0 ? await readBytes(offset, length) : new Uint8Array();
            if (plaintext.length !== length) {
                throw new RangeError(`readBytes(${offset}, ${length}) returned ${plaintext.length} bytes`);
            }
            const ciphertext = crypto.encryptAesGcm({ key, nonce, plaintext });
            hash.update(ciphertext);
            await writeBytes(ciphertext);
        }
        return { fileKey, ciphertextSha256: crypto.encodeBase64(hash.digest()) };
    }

    function decryptChunk({ fileKey, nonce, ciphertext, offset }) {
        try {
            return crypto.decryptAesGcm({ key: crypto.decodeBase64(fileKey), nonce, ciphertext });
        } catch (cause) {
            throw new DecryptionError(`Cannot decrypt the file chunk at offset ${offset}`, { cause });
        }
    }

    /** The output is authentic only once this resolves. The caller deletes it on rejection. */
    async function decryptFile({ fileKey, ciphertextSha256, ciphertextSizeBytes, readBytes, writeBytes }) {
        if (!(ciphertextSizeBytes >= getCiphertextSize(0))) {
            throw new DecryptionError(
                `ciphertextSizeBytes must be at least ${getCiphertextSize(0)}, got ${ciphertextSizeBytes}`,
            );
        }
        const hash = crypto.createSha256();
        const header = await readBytes(0, FORMAT_HEADER.length);
        stripFormatHeader(header);
        hash.update(header);

        for (const { offset, length, nonce } of listChunks(ciphertextSizeBytes - header.length, ENCRYPTED_CHUNK_BYTES)) {
            const ciphertext = await readBytes(header.length + offset, length);
            hash.update(ciphertext);
            await writeBytes(decryptChunk({ fileKey, nonce, ciphertext, offset }));
        }
        // Every recipient knows `fileKey`, so only the signed digest proves that the sender wrote these bytes.
        if (crypto.encodeBase64(hash.digest()) !== ciphertextSha256) {
            throw new DecryptionError('The file does not match ciphertextSha256');
        }
    }

    return { encryptFile, decryptFile };
}
