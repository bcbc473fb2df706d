import { emitDeletion, postConversationClearing } from '~/global/api/chat';
import { getConversation } from '~/global/conversations/conversations';
import { CONVERSATION_TOPIC } from '~/global/conversations/topics';
import { AppError } from '~/global/errors';
import { setRecord } from '~/global/records/records';

import { setChatPinned } from './chatList';
import { saveChatDraft } from './drafts';
import { getMessage } from './messages';
import { getConversationQueue } from './outboxQueue';
import { canDeleteForEveryone } from './permissions';
import { deleteMessageRows, eraseMessageContent, findMessageRow, isUnsent, removeMessages } from './storage';
import { getLastPosition } from './timeline';
import { CHAT_DELETION_TOPIC } from './topics';

function enqueueDeletion(session, conversationId, payload) {
    return session.outbox.enqueue({
        type: 'chat.delete',
        queue: getConversationQueue(conversationId),
        payload,
        entityIds: [payload.messageId],
    });
}

/** An attempt without an acknowledgement may have been delivered, so such a message is also deleted for everyone. */
async function discardUnsentMessage(session, conversationId, messageId) {
    const mayBeDelivered = !session.outbox.getEntry(messageId)?.error && !(await session.outbox.cancel(messageId));
    await session.outbox.discard(messageId);
    if (mayBeDelivered) {
        await enqueueDeletion(session, conversationId, { messageId, scope: 'everyone' });
    }
}

/** `scope` is `me` or `everyone`. An unsent message is discarded whatever the scope. */
export async function deleteMessage(session, messageId, scope) {
    const message = await getMessage(session, messageId);
    if (!message) {
        return;
    }
    if (isUnsent(message)) {
        await discardUnsentMessage(session, message.conversationId, messageId);
        return;
    }
    if (scope === 'everyone' && !canDeleteForEveryone(message)) {
        throw new AppError('chat_message_unchangeable', `Message ${messageId} cannot be deleted for everyone`);
    }
    await enqueueDeletion(session, message.conversationId, { messageId, scope });
}

/** `clearedPosition` covers only messages, so a record names the membership whose `entered` event is deleted. */
async function saveGroupDeletion(session, conversationId) {
    const { type, members } = await getConversation(session, conversationId);
    const membership = members.find(member => member.isSelf);
    if (type === 'group' && membership) {
        await setRecord(session, CHAT_DELETION_TOPIC, conversationId, { joinedAt: membership.joinedAt });
    }
}

/** Deletes the history on all of the account's devices. Membership is unchanged, so a new message lists the chat again. */
export async function deleteChat(session, conversationId) {
    const { outbox } = session;
    for (const { id, type, payload } of outbox.getEntries()) {
        if (type === 'chat.send' && payload.conversationId === conversationId) {
            await outbox.discard(id);
        }
    }
    await saveChatDraft(session, conversationId, '');
    await setChatPinned(session, conversationId, false);
    await saveGroupDeletion(session, conversationId);
    const lastPosition = await getLastPosition(session, conversationId);
    await outbox.enqueue({
        type: 'chat.clear',
        queue: getConversationQueue(conversationId),
        payload: { conversationId, throughPosition: lastPosition, clearedAt: Date.now() },
        entityIds: [conversationId],
    });
}

/** Deletes the messages up to `throughPosition`, and the timeline events among them that were observed by `clearedAt`. */
export async function clearHistory(session, transaction, { conversationId, throughPosition, clearedAt }) {
    await deleteMessageRows(session, transaction, 'conversationId = ? AND position <= ?', [conversationId, throughPosition]);
    await transaction.query(
        'DELETE FROM conversationEvents WHERE conversationId = ? AND afterPosition <= ? AND observedAt <= ?',
        [conversationId, throughPosition, clearedAt],
    );
    await transaction.query('UPDATE conversations SET clearedPosition = MAX(clearedPosition, ?) WHERE id = ?', [
        throughPosition,
        conversationId,
    ]);
    transaction.notify(CONVERSATION_TOPIC);
}

async function applyDeletion(session, transaction, { payload: { messageId, scope } }) {
    const row = await findMessageRow(transaction, messageId);
    if (scope === 'me') {
        await removeMessages(session, transaction, 'id = ?', [messageId]);
    } else if (row) {
        await eraseMessageContent(session, transaction, row, 'deleted');
    }
}

export const deletionOutboxHandlers = {
    'chat.delete': { apply: applyDeletion, send: (session, { payload }) => emitDeletion(session.socket, payload) },
    'chat.clear': {
        apply: (session, transaction, { payload }) => clearHistory(session, transaction, payload),
        send: (session, { payload }) => postConversationClearing(session.api, payload),
    },
};
