import { concat } from 'hpke';

import { AppError } from '~/global/errors';

import { downloadFile } from './download';
import { checkFileSize, convertFileError, throwIfCancelled } from './errors';
import { MAX_DATA_URI_BYTES, MAX_FILE_BYTES } from './limits';
import { accessLocalFile, writeLocalFile } from './localFiles';
import { removeTemporaryFile, writeTemporaryFile } from './temporaryFiles';

/**
 * Locates and decrypts one stored file. It appears only inside encrypted content.
 *
 * @typedef {object} FileReference
 * @property {string} fileName
 * @property {string} contentType
 * @property {number} sizeBytes Of the plaintext.
 * @property {string} storageKey
 * @property {string} fileKey Base64.
 * @property {string} ciphertextSha256 Base64.
 */

/**
 * Encrypts `temporaryFile` under a new key into a kept file, then removes the plaintext.
 * `transformChunk(bytes, offset)` returns the bytes to encrypt instead of each chunk, with the same length.
 *
 * @returns {Promise<FileReference>}
 */
export async function encryptFile(session, temporaryFile, { transformChunk = bytes => bytes } = {}) {
    const { fileSystem } = session.services;
    const { path, fileName, contentType, sizeBytes } = temporaryFile;
    checkFileSize(temporaryFile, MAX_FILE_BYTES);
    const storageKey = session.cipher.createId();
    const { fileKey, ciphertextSha256 } = await writeLocalFile(session, { storageKey, isKept: true }, targetPath =>
        session.cipher.encryptFile({
            sizeBytes,
            readBytes: async (offset, byteCount) =>
                transformChunk(await fileSystem.readBytes(path, offset, byteCount), offset),
            writeBytes: bytes => fileSystem.appendBytes(targetPath, bytes),
        }),
    );
    await removeTemporaryFile(session, temporaryFile);
    return { fileName, contentType, sizeBytes, storageKey, fileKey, ciphertextSha256 };
}

/** Downloads the file if necessary and calls `onChunk(bytes)` with its plaintext, which is authentic once this resolves. */
export async function readFileChunks(session, reference, onChunk, { signal } = {}) {
    const { fileSystem } = session.services;
    const { storageKey, fileKey, ciphertextSha256 } = reference;

    // The file can move between the kept and cached directories while it is read.
    function accessCiphertext(operation) {
        throwIfCancelled(signal);
        return accessLocalFile(session, storageKey, path => {
            if (path === null) {
                throw new AppError('file_missing', `The file with storageKey ${storageKey} was removed during a read`);
            }
            return operation(path);
        });
    }

    await downloadFile(session, reference, { signal });
    try {
        await accessCiphertext(fileSystem.touch);
        await session.cipher.decryptFile({
            fileKey,
            ciphertextSha256,
            ciphertextSizeBytes: await accessCiphertext(fileSystem.getSize),
            readBytes: (offset, byteCount) => accessCiphertext(path => fileSystem.readBytes(path, offset, byteCount)),
            writeBytes: onChunk,
        });
    } catch (error) {
        throw convertFileError(error);
    }
}

/** Returns a temporary file with the `uri` that image and video views load. The caller removes it. */
export async function decryptFile(session, reference, { signal } = {}) {
    const { fileSystem } = session.services;
    const file = await writeTemporaryFile(session, reference, path =>
        readFileChunks(session, reference, bytes => fileSystem.appendBytes(path, bytes), { signal }),
    );
    session.files.storageKeysByDecryptedPath.set(file.path, reference.storageKey);
    return { ...file, uri: await fileSystem.getUri(file.path) };
}

/** Decrypts a file of at most MAX_DATA_URI_BYTES in memory. */
export async function readFileAsDataUri(session, reference) {
    checkFileSize(reference, MAX_DATA_URI_BYTES);
    const chunks = [];
    let sizeBytes = 0;
    await readFileChunks(session, reference, bytes => {
        // The sender's `reference.sizeBytes` can understate the size.
        sizeBytes += bytes.length;
        checkFileSize({ ...reference, sizeBytes }, MAX_DATA_URI_BYTES);
        chunks.push(bytes);
    });
    // The URI is embedded in HTML and CSS, so the sender's `contentType` must not contribute quotes or parentheses.
    const mediaType = /^[\w.+-]+\/[\w.+-]+/.exec(reference.contentType)?.[0] ?? '';
    return `data:${mediaType};base64,${session.cipher.encodeBase64(concat(...chunks))}`;
}

/** Returns a kept copy under a new key and `storageKey`, which shares no object with the original. */
export async function copyFile(session, reference) {
    const temporaryFile = await decryptFile(session, reference);
    try {
        return await encryptFile(session, temporaryFile);
    } finally {
        await removeTemporaryFile(session, temporaryFile);
    }
}
