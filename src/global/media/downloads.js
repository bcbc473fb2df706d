import { millisecondsInDay } from 'date-fns/constants';

import { getBackoffDelay } from '~/global/backoff';
import { listFileReferences } from '~/global/chat/content';
import { deleteMessageFiles, findMessageRow, isUnsent, UNSENT_POSITION } from '~/global/chat/storage';
import { CHAT_TOPIC } from '~/global/chat/topics';
import { CONVERSATION_TOPIC } from '~/global/conversations/topics';
import { isTransientError } from '~/global/errors';
import { downloadFile } from '~/global/files/download';
import { throwIfCancelled } from '~/global/files/errors';
import { hasLocalFile } from '~/global/files/localFiles';
import { createSerialTask } from '~/global/serialTask';

export const MEDIA_LIFETIME_MS = millisecondsInDay;

const EXPIRY_ERROR_CODES = ['media_expired', 'media_not_found'];

const PENDING_DOWNLOAD_QUERY = `
    SELECT message.id FROM chatMessages AS message
    CROSS JOIN conversations AS conversation ON conversation.id = message.conversationId
    WHERE kind IN ('album', 'voice') AND sentAt > ? AND position < ? AND contentState = 'readable' AND isRequest = 0
        AND message.id NOT IN (SELECT messageId FROM chatDownloads)
    ORDER BY sentAt DESC`;

export function getDownloadTopic(messageId) {
    return `chatDownload/${messageId}`;
}

function isRetryable(session, error) {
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

async function runDownload(session, messageId, signal) {
    const row = await findMessageRow(session.database, messageId);
    const files = row ? JSON.parse(row.files) : [];
    const thumbnails = files.flatMap(file => file.thumbnail || []);
    try {
        await downloadReferences(session, thumbnails, signal);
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

/** A cancelled download does not start again automatically. */
export function cancelMessageDownload(session, messageId) {
    session.media.activeDownloads.get(messageId)?.controller.abort();
}

async function filterLocalKeys(session, storageKeys) {
    const isLocalByIndex = await Promise.all(storageKeys.map(storageKey => hasLocalFile(session, storageKey)));
    return storageKeys.filter((storageKey, index) => isLocalByIndex[index]);
}

/**
 * Returns `{localKeys, isComplete, isDownloading, availableUntil}`. `localKeys` are the storage keys that are on the device,
 * and `availableUntil` is when the server's copy expires: 0 once the server has reported it expired.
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
    return {
        localKeys,
        isComplete,
        isDownloading: !isComplete && session.media.activeDownloads.has(messageId),
        availableUntil: row.result === 'expired' ? 0 : row.sentAt + MEDIA_LIFETIME_MS,
    };
}

/** Creates the task that downloads the photos and voice messages of accepted chats, newest first. */
export function createDownloadTask(session) {
    let failureCount = 0;
    let retryTimer;

    async function downloadPendingMedia() {
        clearTimeout(retryTimer);
        if (session.connection.getStatus() === 'offline') {
            return;
        }
        const rows = await session.database.query(PENDING_DOWNLOAD_QUERY, [Date.now() - MEDIA_LIFETIME_MS, UNSENT_POSITION]);
        for (const { id } of rows) {
            try {
                await downloadMessageMedia(session, id);
                failureCount = 0;
            } catch (error) {
                // Any other failure is stored as the message's result.
                if (isRetryable(session, error)) {
                    failureCount += 1;
                    retryTimer = setTimeout(task.schedule, getBackoffDelay(failureCount));
                    return;
                }
            }
        }
    }

    session.onClose(() => clearTimeout(retryTimer));
    const task = createSerialTask(session, downloadPendingMedia);
    return task;
}

export function startAutomaticDownloads(session) {
    const { events } = session;
    const { downloadTask } = session.media;
    downloadTask.scheduleOnChange([CHAT_TOPIC, CONVERSATION_TOPIC]);
    events.on('sync:completed', downloadTask.schedule);
    events.on('chat:removed', ({ messageIds }) =>
        messageIds.forEach(messageId => cancelMessageDownload(session, messageId)),
    );
}
