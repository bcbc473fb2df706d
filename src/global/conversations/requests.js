import { postRequestAcceptance } from '~/global/api/conversations';
import { saveContact } from '~/global/contacts/contacts';

import { getConversation } from './conversations';
import { CONVERSATION_TOPIC } from './topics';

/** Names the outbox queue that keeps a conversation's writes in order. */
export function getConversationQueue(conversationId) {
    return `conversation/${conversationId}`;
}

/** Accepts a message request. The sender of a direct request becomes a contact. */
export async function acceptRequest(session, conversationId) {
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
