import { AppError } from '~/global/errors';

import { getFileDirectories } from './directories';
import { convertFileError } from './errors';
import { MAX_CACHE_BYTES } from './limits';
import { removeDecryptedCopies } from './temporaryFiles';

export const LOCAL_FILES_TOPIC = 'localFiles';

const STORAGE_KEY_PATTERN = /^[\w-]{1,128}$/;

const sumSizes = files => files.reduce((totalBytes, file) => totalBytes + file.sizeBytes, 0);

/** A sender chooses `storageKey`, and it becomes part of a path and a URL. */
export function checkStorageKey(storageKey) {
    if (!STORAGE_KEY_PATTERN.test(storageKey)) {
        throw new AppError('file_damaged', `storageKey does not match ${STORAGE_KEY_PATTERN}`);
    }
}

/** Returns the path of the ciphertext, or null if it is not on the device. */
export async function findLocalPath(session, storageKey) {
    const { kept, cached } = getFileDirectories(session);
    const candidatePaths = STORAGE_KEY_PATTERN.test(storageKey) ? [`${kept}/${storageKey}`, `${cached}/${storageKey}`] : [];
    for (const path of candidatePaths) {
        if (await session.services.fileSystem.exists(path)) {
            return path;
        }
    }
    return null;
}

/** Runs `operation(path)` while no other operation can move or evict the file. `path` is null for a missing file. */
export function accessLocalFile(session, storageKey, operation) {
    return session.files.mutex.runExclusive(async () => operation(await findLocalPath(session, storageKey)));
}

export function hasLocalFile(session, storageKey) {
    return accessLocalFile(session, storageKey, path => path !== null);
}

async function evictLeastRecentlyUsed(session) {
    const { fileSystem } = session.services;
    const { cached } = getFileDirectories(session);
    const files = await fileSystem.listFiles(cached);
    let totalBytes = 0;
    for (const file of files.sort((first, second) => second.modifiedAt - first.modifiedAt)) {
        totalBytes += file.sizeBytes;
        if (totalBytes > MAX_CACHE_BYTES) {
            await fileSystem.remove(`${cached}/${file.name}`);
        }
    }
}

async function moveFile(session, { sourcePath, storageKey, isKept }) {
    const { fileSystem } = session.services;
    const { kept, cached } = getFileDirectories(session);
    const directory = isKept ? kept : cached;
    const targetPath = `${directory}/${storageKey}`;
    if (sourcePath === null || sourcePath === targetPath) {
        return;
    }
    await fileSystem.makeDirectory(directory);
    await fileSystem.move(sourcePath, targetPath);
    if (!isKept) {
        await fileSystem.touch(targetPath);
        await evictLeastRecentlyUsed(session);
    }
    session.notify(LOCAL_FILES_TOPIC);
}

/** Stores the ciphertext that `writeContent(path)` produces and returns its result. A partial file is never visible. */
export async function writeLocalFile(session, { storageKey, isKept }, writeContent) {
    const { fileSystem } = session.services;
    const { partial } = getFileDirectories(session);
    const sourcePath = `${partial}/${session.cipher.createId()}`;
    try {
        await fileSystem.makeDirectory(partial);
        const result = await writeContent(sourcePath);
        await session.files.mutex.runExclusive(() => moveFile(session, { sourcePath, storageKey, isKept }));
        return result;
    } catch (error) {
        await fileSystem.remove(sourcePath);
        throw convertFileError(error);
    }
}

/** Exempts the file from eviction. */
export function keepFile(session, storageKey) {
    return accessLocalFile(session, storageKey, sourcePath => moveFile(session, { sourcePath, storageKey, isKept: true }));
}

/** Makes the file evictable. Call it once the server holds a durable copy. */
export function releaseFile(session, storageKey) {
    return accessLocalFile(session, storageKey, sourcePath => moveFile(session, { sourcePath, storageKey, isKept: false }));
}

/** Removes the ciphertext and its decrypted copies from the device. */
export async function deleteLocalFile(session, storageKey) {
    await accessLocalFile(session, storageKey, path => path && session.services.fileSystem.remove(path));
    await removeDecryptedCopies(session, [storageKey]);
    session.notify(LOCAL_FILES_TOPIC);
}

export async function clearFileCache(session) {
    await session.files.mutex.runExclusive(() => session.services.fileSystem.remove(getFileDirectories(session).cached));
    session.notify(LOCAL_FILES_TOPIC);
}

export function getLocalFileUsage(session) {
    const { listFiles } = session.services.fileSystem;
    const { kept, cached } = getFileDirectories(session);
    return session.files.mutex.runExclusive(async () => ({
        keptBytes: sumSizes(await listFiles(kept)),
        cachedBytes: sumSizes(await listFiles(cached)),
    }));
}
