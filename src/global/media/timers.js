import { millisecondsInHour } from 'date-fns/constants';

import { removeMessages } from '~/global/chat/storage';
import { CHAT_TOPIC } from '~/global/chat/topics';
import { getRecord, setRecord } from '~/global/records/records';
import { createSerialTask } from '~/global/serialTask';

export const CHAT_TIMER_TOPIC = 'chat-timer';
export const TIMER_DURATIONS_SEC = [30, 300, 3600, 86400];

/** Returns the `expiresAfterSec` of the user's next messages in the conversation, or null if the timer is off. */
export function getChatTimer(session, conversationId) {
    return getRecord(session, CHAT_TIMER_TOPIC, conversationId);
}

export function setChatTimer(session, conversationId, expiresAfterSec) {
    return setRecord(session, CHAT_TIMER_TOPIC, conversationId, expiresAfterSec);
}

/** Creates the task that deletes the expired messages, or else sets a timer for the next expiry. */
export function createExpiryTask(session) {
    const { database } = session;
    let timer;

    async function removeExpiredMessages() {
        clearTimeout(timer);
        const { expiresAt } = await database.queryOne(
            'SELECT MIN(expiresAt) AS expiresAt FROM chatMessages WHERE expiresAt IS NOT NULL',
        );
        if (expiresAt === null) {
            return;
        }
        const now = Date.now();
        if (expiresAt <= now) {
            // The deletion notifies CHAT_TOPIC, which runs the task again.
            await database.runTransaction(transaction => removeMessages(session, transaction, 'expiresAt <= ?', [now]));
        } else {
            // The upper bound keeps the delay in range after the clock is set back.
            timer = setTimeout(task.schedule, Math.min(expiresAt - now, millisecondsInHour));
        }
    }

    session.onClose(() => clearTimeout(timer));
    const task = createSerialTask(session, removeExpiredMessages);
    return task;
}

/** Resolves once the messages that expired while the app was closed are deleted. */
export function startMessageExpiry(session) {
    const { expiryTask } = session.media;
    expiryTask.scheduleOnChange([CHAT_TOPIC]);
    // Timers do not run while the app is suspended.
    session.onClose(session.services.appState.subscribe(expiryTask.schedule));
    return expiryTask.run();
}
