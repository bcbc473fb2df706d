import { getBackoffDelay } from '~/global/backoff';
import { UNSENT_POSITION } from '~/global/chat/storage';
import { CHAT_TOPIC } from '~/global/chat/topics';
import { CONVERSATION_TOPIC } from '~/global/conversations/topics';
import { createSerialTask } from '~/global/serialTask';

import { abortMessageDownload, downloadMessageMedia, isRetryable, MEDIA_LIFETIME_MS } from './downloads';

function listArrivedMedia({ database }) {
    return database.query(
        `SELECT message.id FROM chatMessages AS message
        CROSS JOIN conversations AS conversation ON conversation.id = message.conversationId
        WHERE kind IN ('album', 'voice') AND sentAt > ? AND position < ? AND contentState = 'readable' AND isRequest = 0
            AND message.id NOT IN (SELECT messageId FROM chatDownloads)
        ORDER BY sentAt DESC`,
        [Date.now() - MEDIA_LIFETIME_MS, UNSENT_POSITION],
    );
}

function listRequestedMedia({ database }) {
    return database.query("SELECT messageId AS id FROM chatDownloads WHERE result = 'pending'");
}

/** Creates a task that downloads the media of the messages from `listMessages(session)`, and retries with backoff. */
function createDownloadTask(session, listMessages) {
    let failureCount = 0;
    let retryTimer;

    async function downloadListedMedia() {
        clearTimeout(retryTimer);
        const attemptedIds = new Set();
        while (session.connection.getStatus() !== 'offline') {
            // Listing again after each download leaves out those that were cancelled in the meantime.
            const message = (await listMessages(session)).find(({ id }) => !attemptedIds.has(id));
            if (!message) {
                return;
            }
            attemptedIds.add(message.id);
            try {
                await downloadMessageMedia(session, message.id);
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
    const task = createSerialTask(session, downloadListedMedia);
    return task;
}

/**
 * `downloadTask` downloads the photos and voice messages of accepted chats, newest first. `retryTask` completes the downloads
 * that the user requested. They are separate so that a large file does not delay photos.
 */
export function createDownloadTasks(session) {
    return {
        downloadTask: createDownloadTask(session, listArrivedMedia),
        retryTask: createDownloadTask(session, listRequestedMedia),
    };
}

export function startAutomaticDownloads(session) {
    const { events } = session;
    const { downloadTask, retryTask } = session.media;
    downloadTask.scheduleOnChange([CHAT_TOPIC, CONVERSATION_TOPIC]);
    events.on('sync:completed', downloadTask.schedule);
    events.on('sync:completed', retryTask.schedule);
    events.on('chat:removed', ({ messageIds }) => messageIds.forEach(messageId => abortMessageDownload(session, messageId)));
}
