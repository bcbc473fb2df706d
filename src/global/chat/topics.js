export const CHAT_TOPIC = 'chat';
export const CHAT_DELETION_TOPIC = 'chat-deleted';
export const CHAT_DRAFT_TOPIC = 'chatDrafts';
export const CHAT_LOCK_TOPIC = 'chatLock';
export const CHAT_PIN_TOPIC = 'chat-pinned';

export function getTypingTopic(conversationId) {
    return `chatTyping/${conversationId}`;
}
