/** Names the outbox queue that keeps a conversation's writes in order. */
export function getConversationQueue(conversationId) {
    return `conversation/${conversationId}`;
}

/** Names a queue that runs beside the conversation's own, or that one while it holds an acceptance, which must come first. */
export function getConcurrentQueue({ outbox }, conversationId, queueName) {
    const conversationQueue = getConversationQueue(conversationId);
    const isAccepting = outbox
        .getEntries()
        .some(({ type, queue }) => type === 'conversation.accept' && queue === conversationQueue);
    return isAccepting ? conversationQueue : `${queueName}/${conversationId}`;
}
