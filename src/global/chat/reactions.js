import { emitReaction } from '~/global/api/chat';
import { AppError } from '~/global/errors';
import { observeSenderKeys } from '~/global/trust/keyPins';

import { getConversationQueue } from './outboxQueue';
import { canReact } from './permissions';
import { getNextRevisionNumber, openRevision, sealRevision } from './revisions';
import { findMessageRow, hasTombstone } from './storage';
import { CHAT_TOPIC } from './topics';

export const REACTION_EMOJIS = ['❤️', '👍', '😂', '😮', '😢', '🙏'];

const PURPOSE = 'chat-reaction';
const PADDED_EMOJI_BYTES = 32;

function isReactionEmoji(emoji) {
    return emoji === '' || REACTION_EMOJIS.includes(emoji);
}

async function getStoredReaction(database, { messageId, authorAddress }) {
    const row = await database.queryOne(
        'SELECT emoji, revisionNumber FROM chatReactions WHERE messageId = ? AND authorAddress = ?',
        [messageId, authorAddress],
    );
    return row ?? { emoji: '', revisionNumber: 0 };
}

async function writeReaction(transaction, { messageId, authorAddress, authorSigningKey, emoji, revisionNumber }) {
    const values = [messageId, authorAddress, authorSigningKey, emoji, revisionNumber];
    await transaction.query('INSERT OR REPLACE INTO chatReactions VALUES (?, ?, ?, ?, ?)', values);
    transaction.notify(CHAT_TOPIC);
}

async function storeNewerReaction(transaction, reaction) {
    const row = await findMessageRow(transaction, reaction.messageId);
    if (row?.sessionKey && reaction.revisionNumber > (await getStoredReaction(transaction, reaction)).revisionNumber) {
        await writeReaction(transaction, reaction);
    }
}

/** Sets the user's only reaction to a message. An empty `emoji` removes it. */
export async function setReaction(session, messageId, emoji) {
    if (!isReactionEmoji(emoji)) {
        throw new RangeError('emoji is neither empty nor one of REACTION_EMOJIS');
    }
    const row = await findMessageRow(session.database, messageId);
    if (!row || !canReact(row)) {
        throw new AppError('chat_message_unchangeable', `Message ${messageId} accepts no reaction`);
    }
    const author = { authorAddress: session.address, authorSigningKey: session.keyring.identity.signingPublicKey };
    const previous = await getStoredReaction(session.database, { messageId, ...author });
    const revisionNumber = getNextRevisionNumber(previous.revisionNumber);
    // The ciphertext's length would otherwise identify the emoji, or a removal.
    const padding = ' '.repeat(PADDED_EMOJI_BYTES - session.cipher.encodeUtf8(emoji).length);
    const encEmoji = sealRevision(session, row, { purpose: PURPOSE, fields: { revisionNumber, emoji, padding } });
    await session.outbox.enqueue({
        type: 'chat.react',
        queue: getConversationQueue(row.conversationId),
        payload: {
            request: { messageId, encEmoji, revisionNumber },
            reaction: { messageId, ...author, emoji, revisionNumber },
            previous,
        },
    });
}

async function openReaction(session, transaction, row, entity) {
    const { revisionNumber, authorSigningPublicKey: signingPublicKey } = entity;
    const authorAddress = entity.authorAddress.toLowerCase();
    const reaction = await openRevision(session, row, {
        purpose: PURPOSE,
        record: entity.encEmoji,
        signingPublicKey,
        authorAddress,
        revisionNumber,
    });
    if (reaction && isReactionEmoji(reaction.emoji)) {
        const authorKeys = { address: authorAddress, publicKey: entity.authorPublicKey, signingPublicKey };
        await observeSenderKeys(session, transaction, authorKeys);
        await storeNewerReaction(transaction, { ...reaction, authorSigningKey: signingPublicKey });
    }
}

export async function applyReactionChange(session, transaction, { entity }) {
    if (!entity || (await hasTombstone(transaction, entity.messageId))) {
        return;
    }
    const row = await findMessageRow(transaction, entity.messageId);
    if (!row) {
        const values = [entity.messageId, entity.id, JSON.stringify(entity)];
        await transaction.query('INSERT OR REPLACE INTO deferredChatReactions VALUES (?, ?, ?)', values);
    } else if (row.sessionKey) {
        await openReaction(session, transaction, row, entity);
    }
}

export async function applyDeferredReactions(session, transaction, messageId) {
    const rows = await transaction.query('DELETE FROM deferredChatReactions WHERE messageId = ? RETURNING entity', [
        messageId,
    ]);
    for (const row of rows) {
        await applyReactionChange(session, transaction, { entity: JSON.parse(row.entity) });
    }
}

async function revertOwnReaction(session, transaction, { payload: { reaction, previous } }) {
    if ((await getStoredReaction(transaction, reaction)).revisionNumber === reaction.revisionNumber) {
        await writeReaction(transaction, { ...reaction, ...previous });
    }
}

export const reactionOutboxHandlers = {
    'chat.react': {
        apply: (session, transaction, { payload }) => storeNewerReaction(transaction, payload.reaction),
        send: (session, { payload }) => emitReaction(session.socket, payload.request),
        revert: revertOwnReaction,
    },
};
