import { millisecondsInDay } from 'date-fns/constants';

import { getBackoffDelay } from '~/global/backoff';
import { listFileReferences } from '~/global/chat/content';
import { deleteMessageFiles, findMessageRow, UNSENT_POSITION } from '~/global/chat/storage';
import { CHAT_TOPIC } from '~/global/chat/topics';
import { CONVERSATION_TOPIC } from '~/global/conversations/topics';
import { isTransientError } from '~/global/errors';
import { downloadFile } from '~/global/files/download';
import { hasLocalFile } from '~/global/files/localFiles';
import { createSerialTask } from '~/global/serialTask';

export const DOWNLOAD_TOPIC = 'chatDownloads';
export const MEDIA_LIFETIME_MS = millisecondsInDay;

const EXPIRY_ERROR_CODES = ['media_expired', 'media_not_found'];
const LOCAL_ERROR_CODES = ['transfer_cancelled', 'file_storage_failed'];

const PENDING_DOWNLOAD_QUERY = `
    SELECT message.id FROM chatMessages AS message
    CROSS JOIN conversations AS conversation ON conversation.id = message.conversationId
    WHERE kind IN ('album', 'voice') AND sentAt > ? AND position < ? AND contentState = 'readable' AND isRequest = 0
        AND message.id NOT IN (SELECT messageId FROM chatDownloads)
    ORDER BY sentAt DESC`;

function isRetryable(error) {
    return isTransientError(error) || LOCAL_ERROR_CODES.includes(error.code);
}

/** Stores `result`, unless it is null. Deletes `files` if their message was erased during the download. */
function finishDownload(session, { messageId, files, result }) {
    return session.database.runTransaction(async transaction => {
        const row = await findMessageRow(transaction, messageId);
        if (row?.contentState !== 'readable') {
            transaction.afterCommit(() => deleteMessageFiles(session, files));
        } else if (result) {
            await transaction.query('INSERT OR REPLACE INTO chatDownloads VALUES (?, ?)', [messageId, result]);
            transaction.notify(DOWNLOAD_TOPIC);
        }
    });
}

function getFailureResult(error) {
    if (isRetryable(error)) {
        return null;
    }
    return EXPIRY_ERROR_CODES.includes(error.code) ? 'expired' : 'failed';
}

/** Downloads the message's files, thumbnails first, and exempts them from cache eviction. */
export async function downloadMessageMedia(session, messageId) {
    const row = await findMessageRow(session.database, messageId);
    const files = row ? JSON.parse(row.files) : [];
    const thumbnails = files.flatMap(file => file.thumbnail || []);
    try {
        for (const reference of [...thumbnails, ...files]) {
            await downloadFile(session, reference, { isKept: true, signal: session.signal });
        }
    } catch (error) {
        await finishDownload(session, { messageId, files, result: getFailureResult(error) });
        throw error;
    }
    await finishDownload(session, { messageId, files, result: 'downloaded' });
}

/**
 * Returns `{localKeys, isComplete, availableUntil}`: the storage keys that are on the device, whether they are all of the
 * message's, and when the server's copy expires (0 once the server has reported it expired).
 */
export async function getMediaStatus(session, messageId) {
    const row = await session.database.queryOne(
        'SELECT files, sentAt, result FROM chatMessages LEFT JOIN chatDownloads ON messageId = id WHERE id = ?',
        [messageId],
    );
    if (!row) {
        return null;
    }
    const storageKeys = listFileReferences(JSON.parse(row.files)).map(reference => reference.storageKey);
    const isLocalByIndex = await Promise.all(storageKeys.map(storageKey => hasLocalFile(session, storageKey)));
    return {
        localKeys: storageKeys.filter((storageKey, index) => isLocalByIndex[index]),
        isComplete: isLocalByIndex.every(Boolean),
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
                if (isRetryable(error)) {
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

export function startAutomaticDownloads({ events, media: { downloadTask } }) {
    downloadTask.scheduleOnChange([CHAT_TOPIC, CONVERSATION_TOPIC]);
    events.on('sync:completed', downloadTask.schedule);
}
