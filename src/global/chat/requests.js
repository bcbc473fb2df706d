import { postRequestAcceptance } from '~/global/api/conversations';
import { blockAddress } from '~/global/contacts/blocking';
import { saveContact } from '~/global/contacts/contacts';
import { getConversation, startDirectChat } from '~/global/conversations/conversations';
import { CONVERSATION_TOPIC } from '~/global/conversations/topics';
import { leaveGroup } from '~/global/groups/groups';

import { deleteChat } from './deletion';
import { getConversationQueue } from './outboxQueue';
import { repeatReadReceipts } from './receipts';
import { getLastPosition } from './timeline';

function enqueueAcceptance(session, conversationId) {
    return session.outbox.enqueue({
        type: 'conversation.accept',
        queue: getConversationQueue(conversationId),
        payload: { conversationId },
        entityIds: [conversationId],
    });
}

/** The sender of a direct request becomes a contact. The reads that the server withheld until now are repeated. */
export async function acceptChatRequest(session, conversationId) {
    const { peer } = await getConversation(session, conversationId);
    await enqueueAcceptance(session, conversationId);
    if (peer && !peer.isContact) {
        await saveContact(session, { address: peer.address });
    }
    await repeatReadReceipts(session, conversationId);
}

/** Deletes the chat. A group is left first, because that step alone needs a connection and can fail. */
export async function declineChatRequest(session, conversationId, { blocksRequester = false } = {}) {
    const { type, state, requester } = await getConversation(session, conversationId);
    if (type === 'group' && state === 'active') {
        await leaveGroup(session, conversationId);
    }
    if (blocksRequester) {
        await blockAddress(session, requester.address);
    }
    await deleteChat(session, conversationId);
}

/**
 * Like `startDirectChat`, and also accepts a request from `address` that the user has deleted. A request that has messages
 * stays pending, because accepting it reports the user's reads.
 */
export async function openDirectChat(session, address) {
    const conversationId = await startDirectChat(session, address);
    const { isRequest, clearedPosition } = await getConversation(session, conversationId);
    if (isRequest && (await getLastPosition(session, conversationId)) <= clearedPosition) {
        await enqueueAcceptance(session, conversationId);
    }
    return conversationId;
}

async function clearRequestFlag(transaction, conversationId) {
    await transaction.query('UPDATE conversations SET isRequest = 0 WHERE id = ?', [conversationId]);
    transaction.notify(CONVERSATION_TOPIC);
}

export const requestOutboxHandlers = {
    'conversation.accept': {
        apply: (session, transaction, { payload }) => clearRequestFlag(transaction, payload.conversationId),
        send: (session, { payload }) => postRequestAcceptance(session.api, payload.conversationId),
    },
};
