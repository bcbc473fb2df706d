import { millisecondsInHour } from 'date-fns/constants';

import { removeMessages } from '~/global/chat/storage';
import { CHAT_TOPIC } from '~/global/chat/topics';
import { reportBackgroundError } from '~/global/logger';
import { getRecord, setRecord } from '~/global/records/records';
import { createSerialTask } from '~/global/serialTask';

export const CHAT_TIMER_TOPIC = 'chat-timer';
export const TIMER_DURATIONS_SEC = [30, 300, 3600, 86400];

const RETRY_DELAY_MS = 5000;

/** Returns the `expiresAfterSec` of the user's next messages in the conversation, or null if the timer is off. */
export function getChatTimer(session, conversationId) {
    return getRecord(session, CHAT_TIMER_TOPIC, conversationId);
}

export function setChatTimer(session, conversationId, expiresAfterSec) {
    return setRecord(session, CHAT_TIMER_TOPIC, conversationId, expiresAfterSec);
}

async function removeExpiredMessages(session, now) {
    const { database, outbox } = session;
    const rows = await database.query('SELECT id FROM chatMessages WHERE expiresAt <= ?', [now]);
    await database.runTransaction(transaction => removeMessages(session, transaction, 'expiresAt <= ?', [now]));
    // After a lost acknowledgement, a sent message is still in the outbox with its content.
    for (const { id } of rows.filter(row => outbox.getEntry(row.id))) {
        await outbox.discard(id);
    }
}

/** Creates the task that deletes the expired messages, or else sets a timer for the next expiry. */
export function createExpiryTask(session) {
    let timer;

    async function checkExpiry() {
        clearTimeout(timer);
        const { expiresAt } = await session.database.queryOne(
            'SELECT MIN(expiresAt) AS expiresAt FROM chatMessages WHERE expiresAt IS NOT NULL',
        );
        if (expiresAt === null) {
            return;
        }
        const now = Date.now();
        if (expiresAt <= now) {
            // A successful deletion notifies CHAT_TOPIC, which runs the task again and so cancels this retry.
            timer = setTimeout(task.schedule, RETRY_DELAY_MS);
            await removeExpiredMessages(session, now);
        } else {
            // The upper bound keeps the delay in range after the clock is set back.
            timer = setTimeout(task.schedule, Math.min(expiresAt - now, millisecondsInHour));
        }
    }

    session.onClose(() => clearTimeout(timer));
    const task = createSerialTask(session, checkExpiry);
    return task;
}

/** Resolves once the messages that expired while the app was closed are deleted. */
export function startMessageExpiry(session) {
    const { expiryTask } = session.media;
    expiryTask.scheduleOnChange([CHAT_TOPIC]);
    // Timers do not run while the app is suspended.
    session.onClose(session.services.appState.subscribe(expiryTask.schedule));
    // A full disk must not prevent the session from opening. Views do not draw an expired message in the meantime.
    return expiryTask.run().catch(reportBackgroundError);
}
