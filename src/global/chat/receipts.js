import { emitDeliveryReceipt, emitReadReceipt } from '~/global/api/chat';
import { getPreferences } from '~/global/records/preferences';

import { isChatLocked } from './lock';
import { getMessages } from './messages';
import { getConcurrentQueue } from './outboxQueue';
import { hasTombstone, markRowsRead } from './storage';
import { CHAT_TOPIC } from './topics';

const MAX_BATCH_SIZE = 500;

/** Receipts have a queue of their own, so that an upload does not delay them. */
async function enqueueReceipts(session, type, { messageIds, ...request }) {
    for (let start = 0; start < messageIds.length; start += MAX_BATCH_SIZE) {
        await session.outbox.enqueue({
            type,
            queue: getConcurrentQueue(session, request.conversationId, 'receipts'),
            payload: { ...request, messageIds: messageIds.slice(start, start + MAX_BATCH_SIZE) },
        });
    }
}

export function enqueueDeliveryReceipts(session) {
    return session.chat.receiptMutex.runExclusive(async () => {
        const batches = await session.database.query(
            `SELECT conversationId, json_group_array(id) AS messageIds FROM chatMessages
            WHERE needsDeliveryReceipt = 1 GROUP BY conversationId`,
        );
        for (const { conversationId, messageIds } of batches) {
            await enqueueReceipts(session, 'chat.delivered', { conversationId, messageIds: JSON.parse(messageIds) });
        }
    });
}

/** With read receipts off the read is still sent, as private: the server needs it for timers and the user's other devices. */
function enqueueReadReceipts(session, conversationId, condition, parameters) {
    return session.chat.receiptMutex.runExclusive(async () => {
        const rows = await session.database.query(`SELECT id FROM chatMessages WHERE conversationId = ? AND ${condition}`, [
            conversationId,
            ...parameters,
        ]);
        const isPrivate = !(await getPreferences(session)).sendReadReceipts;
        await enqueueReceipts(session, 'chat.read', { conversationId, messageIds: rows.map(row => row.id), isPrivate });
    });
}

/** Whether `message` is a placeholder whose timer will start once a key change is accepted and its content is drawn. */
export function isHiddenTimedMessage(message) {
    return message.contentState === 'untrusted' && message.isUnread && Boolean(message.expiresAfterSec);
}

async function listHiddenTimedIds(session, { conversationId, fromPosition, throughPosition }) {
    const rows = await session.database.query(
        `SELECT id FROM chatMessages
        WHERE conversationId = ? AND isUnread = 1 AND expiresAfterSec IS NOT NULL AND position BETWEEN ? AND ?`,
        [conversationId, fromPosition, throughPosition],
    );
    const messages =
        rows.length > 0
            ? await getMessages(
                  session,
                  rows.map(row => row.id),
              )
            : [];
    return messages.filter(isHiddenTimedMessage).map(message => message.id);
}

/**
 * Marks the visible range of positions as read, unless the app is in the background or the messenger is locked.
 * Earlier messages count as read too, except timed ones: a timer starts only when its message has been on screen.
 * The messages in `excludedIds` stay unread, as do timed ones that a key change hides.
 */
export async function markMessagesRead(
    session,
    { conversationId, fromPosition = 0, throughPosition = Number.MAX_SAFE_INTEGER, excludedIds = [] },
) {
    if (session.services.appState.isForeground() && !(await isChatLocked(session))) {
        const hiddenIds = await listHiddenTimedIds(session, { conversationId, fromPosition, throughPosition });
        const condition = `isUnread = 1 AND position <= ? AND (position >= ? OR expiresAfterSec IS NULL)
            AND id NOT IN (SELECT value FROM json_each(?))`;
        const parameters = [throughPosition, fromPosition, JSON.stringify([...excludedIds, ...hiddenIds])];
        await enqueueReadReceipts(session, conversationId, condition, parameters);
    }
}

/** Sends a read receipt again for every incoming message of the conversation that is read. */
export function repeatReadReceipts(session, conversationId) {
    return enqueueReadReceipts(session, conversationId, 'isUnread = 0 AND senderAddress != ?', [session.address]);
}

export async function applyReceiptChange(session, transaction, { entity }) {
    if (!entity || (await hasTombstone(transaction, entity.messageId))) {
        return;
    }
    const { messageId, accountId, state, at, viewedAt } = entity;
    const values = [messageId, accountId, state, Date.parse(at), viewedAt && Date.parse(viewedAt)];
    await transaction.query('INSERT OR REPLACE INTO chatReceipts VALUES (?, ?, ?, ?, ?)', values);
    transaction.notify(CHAT_TOPIC);
    if (accountId === session.accountId) {
        await applyOwnReadReceipt(session, transaction, messageId);
    }
}

/** Marks a message as read if one of the account's devices has read it. */
export async function applyOwnReadReceipt(session, transaction, messageId) {
    const receipt = await transaction.queryOne(
        "SELECT at FROM chatReceipts WHERE messageId = ? AND accountId = ? AND state = 'read'",
        [messageId, session.accountId],
    );
    if (receipt) {
        await markRowsRead(transaction, [messageId], receipt.at);
    }
}

function markDeliveryReported(transaction, messageIds) {
    return transaction.query(
        'UPDATE chatMessages SET needsDeliveryReceipt = 0 WHERE id IN (SELECT value FROM json_each(?))',
        [JSON.stringify(messageIds)],
    );
}

export const receiptOutboxHandlers = {
    'chat.delivered': {
        apply: (session, transaction, { payload }) => markDeliveryReported(transaction, payload.messageIds),
        send: (session, { payload }) => emitDeliveryReceipt(session.socket, payload),
    },
    'chat.read': {
        apply: (session, transaction, { payload, createdAt }) => markRowsRead(transaction, payload.messageIds, createdAt),
        send: (session, { payload }) => emitReadReceipt(session.socket, payload),
    },
};
