import { millisecondsInDay } from 'date-fns/constants';

import { listFileReferences } from '~/global/chat/content';
import { deleteMessageFiles, findMessageRow, isUnsent } from '~/global/chat/storage';
import { isTransientError } from '~/global/errors';
import { downloadFile } from '~/global/files/download';
import { throwIfCancelled } from '~/global/files/errors';
import { hasLocalFile } from '~/global/files/localFiles';

export const MEDIA_LIFETIME_MS = millisecondsInDay;

const EXPIRY_ERROR_CODES = ['media_expired', 'media_not_found'];

export function getDownloadTopic(messageId) {
    return `chatDownload/${messageId}`;
}

export function isRetryable(session, error) {
    return isTransientError(error) || error.code === 'file_storage_failed' || session.signal.aborted;
}

/** Stores `result`, unless it is null. Deletes `files` if their message was erased during the download. */
function finishDownload(session, { messageId, files, result }) {
    return session.database.runTransaction(async transaction => {
        const row = await findMessageRow(transaction, messageId);
        if (row?.contentState !== 'readable') {
            transaction.afterCommit(() => deleteMessageFiles(session, files));
        } else if (result) {
            await transaction.query('INSERT OR REPLACE INTO chatDownloads VALUES (?, ?)', [messageId, result]);
        }
    });
}

function getFailureResult(session, error) {
    if (isRetryable(session, error)) {
        return null;
    }
    return EXPIRY_ERROR_CODES.includes(error.code) ? 'expired' : 'stopped';
}

async function downloadReferences(session, references, signal) {
    for (const reference of references) {
        throwIfCancelled(session.signal);
        await downloadFile(session, reference, { isKept: true, signal });
    }
}

/** Thumbnails are small, so round trips dominate their time. Every request has ended when this rejects. */
async function downloadThumbnails(session, files, signal) {
    const thumbnails = files.flatMap(file => file.thumbnail || []);
    const downloads = thumbnails.map(thumbnail => downloadReferences(session, [thumbnail], signal));
    await Promise.allSettled(downloads);
    await Promise.all(downloads);
}

async function runDownload(session, messageId, signal) {
    const row = await findMessageRow(session.database, messageId);
    const files = row ? JSON.parse(row.files) : [];
    try {
        await downloadThumbnails(session, files, signal);
        session.notify(getDownloadTopic(messageId));
        await downloadReferences(session, files, signal);
    } catch (error) {
        await finishDownload(session, { messageId, files, result: getFailureResult(session, error) });
        throw error;
    }
    await finishDownload(session, { messageId, files, result: 'downloaded' });
}

/** Downloads the message's files, thumbnails first, and exempts them from cache eviction. Concurrent calls share one run. */
export function downloadMessageMedia(session, messageId) {
    const { activeDownloads } = session.media;
    if (!activeDownloads.has(messageId)) {
        const controller = new AbortController();
        const completion = runDownload(session, messageId, controller.signal).finally(() => {
            activeDownloads.delete(messageId);
            session.notify(getDownloadTopic(messageId));
        });
        activeDownloads.set(messageId, { controller, completion });
        session.notify(getDownloadTopic(messageId));
    }
    return activeDownloads.get(messageId).completion;
}

/** Downloads at the user's request. The `pending` result makes `retryTask` repeat it, also after a restart. */
export async function requestMessageMedia(session, messageId) {
    await session.database.runTransaction(transaction =>
        transaction.query("INSERT OR REPLACE INTO chatDownloads SELECT id, 'pending' FROM chatMessages WHERE id = ?", [
            messageId,
        ]),
    );
    await downloadMessageMedia(session, messageId).finally(session.media.retryTask.schedule);
}

export function abortMessageDownload(session, messageId) {
    session.media.activeDownloads.get(messageId)?.controller.abort();
}

/** Cancels a running or queued download. It does not start again automatically. */
export async function cancelMessageDownload(session, messageId) {
    abortMessageDownload(session, messageId);
    await session.database.runTransaction(async transaction => {
        await transaction.query("UPDATE chatDownloads SET result = 'stopped' WHERE messageId = ? AND result = 'pending'", [
            messageId,
        ]);
        transaction.notify(getDownloadTopic(messageId));
    });
}

async function filterLocalKeys(session, storageKeys) {
    const isLocalByIndex = await Promise.all(storageKeys.map(storageKey => hasLocalFile(session, storageKey)));
    return storageKeys.filter((storageKey, index) => isLocalByIndex[index]);
}

/**
 * Returns `{localKeys, isComplete, isDownloading, isQueued, availableUntil}`. `localKeys` are the storage keys that are on
 * the device, and `availableUntil` is when the server's copy expires: 0 once the server has reported it expired.
 */
export async function getMediaStatus(session, messageId) {
    const row = await session.database.queryOne(
        'SELECT files, sentAt, position, result FROM chatMessages LEFT JOIN chatDownloads ON messageId = id WHERE id = ?',
        [messageId],
    );
    if (!row) {
        return null;
    }
    const storageKeys = listFileReferences(JSON.parse(row.files)).map(reference => reference.storageKey);
    const isKnownLocal = row.result === 'downloaded' || isUnsent(row);
    const localKeys = isKnownLocal ? storageKeys : await filterLocalKeys(session, storageKeys);
    const isComplete = localKeys.length === storageKeys.length;
    const isActive = session.media.activeDownloads.has(messageId);
    return {
        localKeys,
        isComplete,
        isDownloading: !isComplete && isActive,
        isQueued: !isComplete && !isActive && row.result === 'pending',
        availableUntil: row.result === 'expired' ? 0 : row.sentAt + MEDIA_LIFETIME_MS,
    };
}
