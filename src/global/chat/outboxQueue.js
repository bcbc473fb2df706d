/** Names the outbox queue that keeps a conversation's writes in order. */
export function getConversationQueue(conversationId) {
    return `conversation/${conversationId}`;
}
