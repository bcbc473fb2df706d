import { getConversationEvents } from '~/global/conversations/conversations';

import { getMessages } from './messages';
import { findMessageRow, isUnsent } from './storage';
import { buildTimelineItems } from './timelineItems';

export const TIMELINE_PAGE_SIZE = 50;

export async function getLastPosition({ database }, conversationId) {
    const conversation = await database.queryOne('SELECT lastPosition FROM conversations WHERE id = ?', [conversationId]);
    return conversation?.lastPosition ?? 0;
}

/**
 * Returns where a chat opens: at `messageId`, or else at the first unread message, or else at the end. The
 * unread divider goes above `firstUnreadId`, which is null if every message is read.
 */
export async function getTimelineStart(session, { conversationId, messageId }) {
    const { database } = session;
    // With MIN, SQLite takes the other columns from the row that has the minimum.
    const firstUnread = await database.queryOne(
        'SELECT id, MIN(position) AS position FROM chatMessages WHERE conversationId = ? AND isUnread = 1',
        [conversationId],
    );
    const target = (messageId && (await findMessageRow(database, messageId))) || firstUnread;
    return {
        targetMessageId: target.id,
        anchorPosition: target.id && !isUnsent(target) ? target.position : await getLastPosition(session, conversationId),
        firstUnreadId: firstUnread.id,
    };
}

/**
 * Returns `{items, hasOlder, hasNewer, loadedNewerCount}` for at most `olderCount` messages up to `anchorPosition` and
 * `newerCount` after it. Both are index range scans, so the cost does not depend on the length of the history.
 */
export async function getTimeline(
    session,
    { conversationId, anchorPosition, olderCount = TIMELINE_PAGE_SIZE, newerCount = TIMELINE_PAGE_SIZE },
) {
    const queryRange = (rangeClause, rowCount) =>
        session.database.query(`SELECT id, position FROM chatMessages WHERE conversationId = ? AND ${rangeClause} LIMIT ?`, [
            conversationId,
            anchorPosition,
            rowCount + 1,
        ]);
    const [olderRows, newerRows] = await Promise.all([
        queryRange('position <= ? ORDER BY position DESC', olderCount),
        queryRange('position > ? ORDER BY position', newerCount),
    ]);
    const [precedingRow, followingRow] = [olderRows[olderCount], newerRows[newerCount]];
    const messageIds = [...olderRows.slice(0, olderCount).reverse(), ...newerRows.slice(0, newerCount)].map(row => row.id);
    // The preceding message decides the first item's separator and corners, which then stay as they are when a page is added.
    const [messages, events] = await Promise.all([
        getMessages(session, precedingRow ? [precedingRow.id, ...messageIds] : messageIds),
        getConversationEvents(session, conversationId, { fromPosition: precedingRow?.position }),
    ]);
    const eventsInRange = events.filter(event => !followingRow || event.afterPosition < followingRow.position);
    return {
        items: buildTimelineItems(messages, eventsInRange).filter(item => item.key !== precedingRow?.id),
        hasOlder: Boolean(precedingRow),
        hasNewer: Boolean(followingRow),
        loadedNewerCount: Math.min(newerRows.length, newerCount),
    };
}
