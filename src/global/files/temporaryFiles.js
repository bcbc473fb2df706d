import { getFileDirectories } from './directories';
import { convertFileError, throwIfCancelled } from './errors';
import { getContentType, getSafeFileName } from './fileNames';
import { runWithHandle } from './handles';

/**
 * A plaintext file, alone in a directory of its own.
 *
 * @typedef {{path: string, fileName: string, contentType: string, sizeBytes: number}} TemporaryFile
 */

export async function removeTemporaryFile(session, { path }) {
    session.files.storageKeysByDecryptedPath.delete(path);
    await session.services.fileSystem.remove(path.slice(0, path.lastIndexOf('/')));
}

/**
 * Creates a file through `createFile(path)`, and leaves nothing behind if that rejects.
 *
 * @returns {Promise<TemporaryFile>}
 */
async function storeTemporaryFile(session, { fileName, contentType }, createFile) {
    const { fileSystem } = session.services;
    const directory = `${getFileDirectories(session).temporary}/${session.cipher.createId()}`;
    const safeFileName = getSafeFileName({ fileName, contentType });
    const path = `${directory}/${safeFileName}`;
    try {
        await fileSystem.makeDirectory(directory);
        await createFile(path);
        const sizeBytes = await fileSystem.getSize(path);
        // A closed session has already removed its temporary files, and would leave this one behind.
        throwIfCancelled(session.signal);
        return { path, fileName: safeFileName, contentType: getContentType({ fileName, contentType }), sizeBytes };
    } catch (error) {
        await removeTemporaryFile(session, { path });
        throw convertFileError(error);
    }
}

/** Creates a file from the bytes that `writeContent(writeBytes, path)` passes to `writeBytes`. */
export function writeTemporaryFile(session, description, writeContent) {
    return storeTemporaryFile(session, description, path =>
        runWithHandle(session.services.fileSystem.openWriter(path), ({ writeBytes }) => writeContent(writeBytes, path)),
    );
}

export function createTemporaryFile(session, { bytes, ...description }) {
    return writeTemporaryFile(session, description, writeBytes => writeBytes(bytes));
}

/** Takes ownership of the file that a picker, the camera or the recorder produced at `uri`. */
export function adoptTemporaryFile(session, { uri, ...description }) {
    return storeTemporaryFile(session, description, path => session.services.fileSystem.importFile(uri, path));
}

/** Removes every decrypted copy of the files in `storageKeys`, on disk and in memory. */
export async function removeDecryptedCopies(session, storageKeys) {
    storageKeys.forEach(storageKey => session.files.thumbnailReads.delete(storageKey));
    for (const [path, storageKey] of session.files.storageKeysByDecryptedPath) {
        if (storageKeys.includes(storageKey)) {
            await removeTemporaryFile(session, { path });
        }
    }
}

export async function removeTemporaryFiles(session) {
    session.files.storageKeysByDecryptedPath.clear();
    await session.services.fileSystem.remove(getFileDirectories(session).temporary);
}
