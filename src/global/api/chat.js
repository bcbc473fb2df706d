/** @typedef {import('./schema').components['schemas']} Schemas */

export const TYPING_EVENT = 'typing:changed';

/** A change to a message that the server does not have leaves nothing to do, so `not_found` counts as success. */
async function emitMessageChange(socket, eventName, request) {
    try {
        await socket.sendRequest(eventName, request);
    } catch (error) {
        if (error.code !== 'not_found') {
            throw error;
        }
    }
}

/**
 * @param {Schemas['SendMessageRequest']} request
 * @returns {Promise<Schemas['SendMessageResult']>}
 */
export function emitMessage(socket, request) {
    return socket.sendRequest('message:send', request);
}

/** @param {Schemas['EditMessageRequest']} request */
export function emitEdit(socket, request) {
    return emitMessageChange(socket, 'message:edit', request);
}

/** @param {Schemas['DeleteMessageRequest']} request */
export function emitDeletion(socket, request) {
    return emitMessageChange(socket, 'message:delete', request);
}

/** @param {Schemas['ReactionRequest']} request */
export function emitReaction(socket, request) {
    return emitMessageChange(socket, 'reaction:add', request);
}

/** @param {Schemas['DeliveryReceiptRequest']} request */
export function emitDeliveryReceipt(socket, request) {
    return emitMessageChange(socket, 'receipt:delivered', request);
}

/** @param {Schemas['ReadReceiptRequest']} request */
export function emitReadReceipt(socket, request) {
    return emitMessageChange(socket, 'receipt:read', request);
}

/** @param {Schemas['TypingRequest']} request */
export function emitTyping(socket, request) {
    socket.emitVolatile(TYPING_EVENT, request);
}

export function postConversationClearing(api, { conversationId, throughPosition }) {
    return api.post(`/conversations/${conversationId}/clear`, { throughPosition });
}
