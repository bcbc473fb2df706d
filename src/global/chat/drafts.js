import { CHAT_DRAFT_TOPIC } from './topics';

export async function getChatDraft({ database }, conversationId) {
    const row = await database.queryOne('SELECT text FROM chatDrafts WHERE conversationId = ?', [conversationId]);
    return row?.text ?? '';
}

/** Keeps the unsent `text` of a chat on this device. Blank text deletes the draft. */
export function saveChatDraft({ database }, conversationId, text) {
    return database.runTransaction(async transaction => {
        if (text.trim()) {
            await transaction.query('INSERT OR REPLACE INTO chatDrafts VALUES (?, ?, ?)', [
                conversationId,
                text,
                Date.now(),
            ]);
        } else {
            await transaction.query('DELETE FROM chatDrafts WHERE conversationId = ?', [conversationId]);
        }
        transaction.notify(CHAT_DRAFT_TOPIC);
    });
}
