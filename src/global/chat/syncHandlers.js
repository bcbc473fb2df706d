import { applyConversationChange } from '~/global/conversations/syncHandler';
import { observeSenderKeys } from '~/global/trust/keyPins';

import { openMessage } from './content';
import { clearHistory } from './deletion';
import { applyReceivedEdit } from './edits';
import { applyDeferredReactions } from './reactions';
import { applyOwnReadReceipt, enqueueDeliveryReceipts } from './receipts';
import {
    advanceLastPosition,
    eraseMessageContent,
    findMessageRow,
    hasTombstone,
    insertMessage,
    isUnsent,
    markRowSent,
    markRowsRead,
    removeMessages,
    UNSENT_POSITION,
} from './storage';
import { clearTypingMember } from './typing';

function findConversationRow(transaction, conversationId) {
    return transaction.queryOne('SELECT clearedPosition FROM conversations WHERE id = ?', [conversationId]);
}

async function isDeletedLocally(transaction, { id, conversationId, position }) {
    const conversation = await findConversationRow(transaction, conversationId);
    return position <= (conversation?.clearedPosition ?? 0) || hasTombstone(transaction, id);
}

function emitMessageReceived(session, { id, conversationId, senderId }) {
    clearTypingMember(session, { conversationId, accountId: senderId });
    session.events.emit('chat:received', { id, conversationId });
    return enqueueDeliveryReceipts(session);
}

async function storeNewMessage(session, transaction, { entity, isInitialSync }) {
    const { id, position, senderPublicKey: publicKey, senderSigningPublicKey: signingPublicKey } = entity;
    // Another spelling of a pinned address would otherwise get a pin of its own.
    const senderAddress = entity.senderAddress.toLowerCase();
    const sentAt = Date.parse(entity.sentAt);
    const isOutgoing = senderAddress === session.address;
    const message = await openMessage(session, { ...entity, senderAddress });
    const isUnread = !isOutgoing && ['readable', 'unreadable'].includes(message.contentState);
    if (message.contentState === 'readable') {
        await observeSenderKeys(session, transaction, { address: senderAddress, publicKey, signingPublicKey });
    }
    await insertMessage(transaction, { ...message, isUnread, position, senderSigningKey: signingPublicKey, sentAt });
    await advanceLastPosition(transaction, entity);
    await (isUnread ? applyOwnReadReceipt(session, transaction, id) : markRowsRead(transaction, [id], sentAt));
    await applyDeferredReactions(session, transaction, id);
    if (isUnread && !isInitialSync) {
        transaction.afterCommit(() => emitMessageReceived(session, entity));
    }
}

/** The signed content of a stored message is never replaced. */
async function updateStoredMessage(session, transaction, row, entity) {
    if (isUnsent(row)) {
        await markRowSent(transaction, entity);
    }
    if (entity.deleted) {
        await eraseMessageContent(session, transaction, row, 'deleted');
    } else if (row.viewOnce && row.contentState === 'readable' && !row.viewedAt && !entity.payloads[session.accountId]) {
        // Another device claimed the photo. The claiming device has set `viewedAt`, and erases its copy itself.
        await eraseMessageContent(session, transaction, row, 'consumed');
    }
}

export async function applyMessageChange(session, transaction, change) {
    const { entityId, entity } = change;
    if (!entity) {
        await removeMessages(session, transaction, 'id = ?', [entityId]);
        return;
    }
    const row = await findMessageRow(transaction, entity.id);
    if (row) {
        await updateStoredMessage(session, transaction, row, entity);
    } else if (!(await isDeletedLocally(transaction, entity))) {
        await storeNewMessage(session, transaction, change);
    }
    if (entity.encEdit) {
        await applyReceivedEdit(session, transaction, entity);
    }
}

/** Stores a conversation, and follows a deletion of its history on another device. */
export async function applyChatChange(session, transaction, change) {
    const conversationId = change.entityId;
    const storedConversation = await findConversationRow(transaction, conversationId);
    const throughPosition = change.entity?.clearedPosition ?? 0;
    if (throughPosition > (storedConversation?.clearedPosition ?? 0)) {
        await clearHistory(session, transaction, { conversationId, throughPosition, clearedAt: Date.now() });
    }
    await applyConversationChange(session, transaction, change);
    if (!storedConversation) {
        // Its messages may have arrived first.
        const { position } = await transaction.queryOne(
            'SELECT MAX(position) AS position FROM chatMessages WHERE conversationId = ? AND position < ?',
            [conversationId, UNSENT_POSITION],
        );
        await advanceLastPosition(transaction, { conversationId, position: position ?? throughPosition });
    }
}
