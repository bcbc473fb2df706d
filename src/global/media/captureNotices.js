import { millisecondsInMinute } from 'date-fns/constants';

import { emitCaptureReport } from '~/global/api/media';
import { CONVERSATION_TOPIC } from '~/global/conversations/topics';

export const CAPTURE_EVENT_TYPE = 'captured';

/** Tells the sender that a screenshot was attempted while their timed or view-once message was on screen. */
export function reportCapture(session, messageId) {
    return session.outbox.enqueue({ type: 'chat.capture', queue: 'captures', payload: { messageId } });
}

/** Adds the notice to the timeline. One screenshot can report several messages, so notices within a minute share an event. */
export async function applyCaptureNotice(session, transaction, { entity }) {
    if (!entity) {
        return;
    }
    const { conversationId, accountId } = entity;
    const capturedAt = Date.parse(entity.capturedAt);
    const { addresses } = await transaction.queryOne(
        'SELECT json_group_array(address) AS addresses FROM conversationMembers WHERE conversationId = ? AND accountId = ?',
        [conversationId, accountId],
    );
    const existingEvent = await transaction.queryOne(
        'SELECT 1 FROM conversationEvents WHERE conversationId = ? AND type = ? AND addresses = ? AND ABS(observedAt - ?) < ?',
        [conversationId, CAPTURE_EVENT_TYPE, addresses, capturedAt, millisecondsInMinute],
    );
    if (!existingEvent) {
        await transaction.query(
            `INSERT INTO conversationEvents (conversationId, type, addresses, afterPosition, observedAt)
            SELECT id, ?, ?, lastPosition, ? FROM conversations WHERE id = ?`,
            [CAPTURE_EVENT_TYPE, addresses, capturedAt, conversationId],
        );
        transaction.notify(CONVERSATION_TOPIC);
    }
}

export const captureOutboxHandlers = {
    'chat.capture': { send: (session, { payload }) => emitCaptureReport(session.socket, payload) },
};
