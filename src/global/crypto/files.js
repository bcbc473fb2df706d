import { I2OSP } from 'hpke';

import { DecryptionError } from './errors';
import { FORMAT_HEADER, KEY_BYTES, NONCE_BYTES, stripFormatHeader, TAG_BYTES } from './format';

/** The plaintext under one authentication tag. The file format fixes it. */
export const FILE_CHUNK_BYTES = 2 ** 20;
/**
 * The most that one read, write or cipher call handles. Each returns a new buffer, and Hermes keeps those that are in use
 * during a minor garbage collection until the next major one, so peak memory grows with this size.
 */
export const FILE_SLICE_BYTES = 2 ** 15;

const ENCRYPTED_CHUNK_BYTES = FILE_CHUNK_BYTES + TAG_BYTES;

export function getCiphertextSize(sizeBytes) {
    const chunkCount = Math.max(1, Math.ceil(sizeBytes / FILE_CHUNK_BYTES));
    return FORMAT_HEADER.length + sizeBytes + chunkCount * TAG_BYTES;
}

function splitRange({ offset, length }, maxLength) {
    return Array.from({ length: Math.ceil(length / maxLength) }, (_, index) => ({
        offset: offset + index * maxLength,
        length: Math.min(maxLength, length - index * maxLength),
    }));
}

/** The nonce holds the chunk index and a final-chunk flag, so a reordered or truncated file fails authentication. */
function listChunks(range, chunkBytes) {
    const chunks = range.length === 0 ? [range] : splitRange(range, chunkBytes);
    return chunks.map((chunk, index) => ({
        ...chunk,
        nonce: Uint8Array.of(...I2OSP(index, NONCE_BYTES - 1), index === chunks.length - 1 ? 1 : 0),
    }));
}

/** Calls `onSlice(bytes, offset)` for each slice of `range`. `offset` is relative to the start of `range`. */
async function readSlices(readBytes, range, onSlice) {
    for (const { offset, length } of splitRange(range, FILE_SLICE_BYTES)) {
        const bytes = await readBytes(offset, length);
        if (bytes.length !== length) {
            throw new RangeError(`readBytes(${offset}, ${length}) returned ${bytes.length} bytes`);
        }
        await onSlice(bytes, offset - range.offset);
    }
}

function runDecryptionStep(chunk, step) {
    try {
        return step();
    } catch (cause) {
        throw new DecryptionError(`Cannot decrypt the file chunk at offset ${chunk.offset}`, { cause });
    }
}

/**
 * Streams a file through AES-256-GCM. The caller supplies the I/O as async `readBytes(offset, length)` and appending
 * `writeBytes(bytes)`, and cancels by throwing from either.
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

        function writeCiphertext(bytes) {
            hash.update(bytes);
            return writeBytes(bytes);
        }

        await writeCiphertext(FORMAT_HEADER);
        for (const chunk of listChunks({ offset: 0, length: sizeBytes }, FILE_CHUNK_BYTES)) {
            const encryptor = crypto.createAesGcmEncryptor({ key, nonce: chunk.nonce });
            await readSlices(readBytes, chunk, plaintext => writeCiphertext(encryptor.update(plaintext)));
            await writeCiphertext(encryptor.finish());
        }
        return { fileKey, ciphertextSha256: crypto.encodeBase64(hash.digest()) };
    }

    /** Decrypts `chunk` into `plaintextBuffer`, adds its ciphertext to `hash`, and returns the authenticated length. */
    async function decryptChunk(chunk, { fileKey, readBytes, hash, plaintextBuffer }) {
        const body = { offset: chunk.offset, length: chunk.length - TAG_BYTES };
        if (body.length < 0) {
            throw new DecryptionError(`The file chunk at offset ${chunk.offset} is shorter than its tag`);
        }
        const tag = await readBytes(body.offset + body.length, TAG_BYTES);
        const decryptor = runDecryptionStep(chunk, () =>
            crypto.createAesGcmDecryptor({ key: crypto.decodeBase64(fileKey), nonce: chunk.nonce, tag }),
        );
        await readSlices(readBytes, body, (ciphertext, offset) => {
            hash.update(ciphertext);
            plaintextBuffer.set(decryptor.update(ciphertext), offset);
        });
        hash.update(tag);
        runDecryptionStep(chunk, decryptor.finish);
        return body.length;
    }

    /**
     * Writes a chunk only after its tag is verified. The output is the sender's, and complete, only once this resolves.
     * `writeBytes` receives views of a reused buffer, so it must copy what it retains.
     */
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

        const content = { offset: header.length, length: ciphertextSizeBytes - header.length };
        const plaintextBuffer = new Uint8Array(Math.min(FILE_CHUNK_BYTES, content.length));
        for (const chunk of listChunks(content, ENCRYPTED_CHUNK_BYTES)) {
            const plaintextLength = await decryptChunk(chunk, { fileKey, readBytes, hash, plaintextBuffer });
            for (const { offset, length } of splitRange({ offset: 0, length: plaintextLength }, FILE_SLICE_BYTES)) {
                await writeBytes(plaintextBuffer.subarray(offset, offset + length));
            }
        }
        // Every recipient knows `fileKey`, so only the signed digest proves that the sender wrote these bytes.
        if (crypto.encodeBase64(hash.digest()) !== ciphertextSha256) {
            throw new DecryptionError('The file does not match ciphertextSha256');
        }
    }

    /** Resolves to the SHA-256 digest in base64. */
    async function hashFile({ sizeBytes, readBytes }) {
        const hash = crypto.createSha256();
        await readSlices(readBytes, { offset: 0, length: sizeBytes }, bytes => hash.update(bytes));
        return crypto.encodeBase64(hash.digest());
    }

    return { encryptFile, decryptFile, hashFile };
}
