import { concat } from 'hpke';

import { FILE_CHUNK_BYTES } from '~/global/crypto/files';
import { AppError } from '~/global/errors';

import { downloadFile } from './download';
import { checkFileSize, convertFileError, createCancellationError, throwIfCancelled } from './errors';
import { runWithHandle } from './handles';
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
 * `transformBytes(bytes, offset)` returns what to encrypt instead of each slice of the file, with the same length.
 * `onProgress(fraction)` is called once for each chunk.
 *
 * @returns {Promise<FileReference>}
 */
export async function encryptFile(session, temporaryFile, { signal, onProgress, transformBytes = bytes => bytes } = {}) {
    const { fileSystem } = session.services;
    const { path, fileName, contentType, sizeBytes } = temporaryFile;
    checkFileSize(temporaryFile, MAX_FILE_BYTES);
    const storageKey = session.cipher.createId();

    function writeCiphertext({ writeBytes }) {
        return runWithHandle(fileSystem.openReader(path), reader => {
            async function readBytes(offset, length) {
                throwIfCancelled(signal);
                if (offset % FILE_CHUNK_BYTES === 0) {
                    onProgress?.(offset / sizeBytes);
                }
                return transformBytes(await reader.readBytes(offset, length), offset);
            }

            return session.cipher.encryptFile({ sizeBytes, readBytes, writeBytes });
        });
    }

    const { fileKey, ciphertextSha256 } = await writeLocalFile(session, { storageKey, isKept: true }, targetPath =>
        runWithHandle(fileSystem.openWriter(targetPath), writeCiphertext),
    );
    await removeTemporaryFile(session, temporaryFile);
    return { fileName, contentType, sizeBytes, storageKey, fileKey, ciphertextSha256 };
}

/** Also marks the file as recently used. */
function openCiphertext(session, storageKey) {
    const { fileSystem } = session.services;
    return accessLocalFile(session, storageKey, async path => {
        if (path === null) {
            throw new AppError('file_missing', `The file with storageKey ${storageKey} was removed before a read`);
        }
        await fileSystem.touch(path);
        return fileSystem.openReader(path);
    });
}

/**
 * Downloads the file if necessary and calls `onChunk(bytes)` with its plaintext, which is authentic once this resolves.
 * `bytes` is overwritten after `onChunk` resolves.
 */
export async function readFileChunks(session, reference, onChunk, { signal } = {}) {
    const { storageKey, fileKey, ciphertextSha256 } = reference;

    function writeBytes(bytes) {
        throwIfCancelled(signal);
        return onChunk(bytes);
    }

    await downloadFile(session, reference, { signal });
    try {
        await runWithHandle(openCiphertext(session, storageKey), ({ sizeBytes, readBytes }) =>
            session.cipher.decryptFile({ fileKey, ciphertextSha256, ciphertextSizeBytes: sizeBytes, readBytes, writeBytes }),
        );
    } catch (error) {
        throw convertFileError(error);
    }
}

/** Returns a temporary file with the `uri` that image and video views load. The caller removes it. */
export async function decryptFile(session, reference, { signal } = {}) {
    const { storageKeysByDecryptedPath } = session.files;
    const file = await writeTemporaryFile(session, reference, async (writeBytes, path) => {
        storageKeysByDecryptedPath.set(path, reference.storageKey);
        await readFileChunks(session, reference, writeBytes, { signal });
        // The entry is gone if the message expired or the vault was locked during the decryption.
        if (!storageKeysByDecryptedPath.has(path)) {
            throw createCancellationError();
        }
    });
    return { ...file, uri: await session.services.fileSystem.getUri(file.path) };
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
        chunks.push(bytes.slice());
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
