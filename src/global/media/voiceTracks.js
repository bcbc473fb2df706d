import { getMessage } from '~/global/chat/messages';

import { getMediaStatus } from './downloads';

/** Returns the file reference of a voice message, with its `messageId`. */
export function getVoiceFile(message) {
    return { ...message.files[0], messageId: message.id };
}

/**
 * Returns the file that plays after the message `messageId`, or null. Only a downloaded voice message that directly follows
 * qualifies. A timed one does not: it could play off screen, where its timer would not start.
 */
export async function findNextVoiceFile(session, messageId) {
    const row = await session.database.queryOne(
        `SELECT later.id FROM chatMessages AS played
        JOIN chatMessages AS later ON later.conversationId = played.conversationId AND later.position > played.position
        WHERE played.id = ? ORDER BY later.position LIMIT 1`,
        [messageId],
    );
    const message = row && (await getMessage(session, row.id));
    if (message?.kind !== 'voice' || message.contentState !== 'readable' || message.expiresAfterSec) {
        return null;
    }
    return (await getMediaStatus(session, message.id))?.isComplete ? getVoiceFile(message) : null;
}
