import { postRequestAcceptance } from '~/global/api/conversations';
import { blockAddress } from '~/global/contacts/blocking';
import { saveContact } from '~/global/contacts/contacts';
import { getConversation } from '~/global/conversations/conversations';
import { CONVERSATION_TOPIC } from '~/global/conversations/topics';
import { leaveGroup } from '~/global/groups/groups';

import { deleteChat } from './deletion';
import { getConversationQueue } from './outboxQueue';
import { repeatReadReceipts } from './receipts';

/** The sender of a direct request becomes a contact. The reads that the server withheld until now are repeated. */
export async function acceptChatRequest(session, conversationId) {
    const { peer } = await getConversation(session, conversationId);
    await session.outbox.enqueue({
        type: 'conversation.accept',
        queue: getConversationQueue(conversationId),
        payload: { conversationId },
        entityIds: [conversationId],
    });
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
