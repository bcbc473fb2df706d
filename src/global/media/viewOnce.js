import { postViewOnceClaim } from '~/global/api/media';
import { getMessage } from '~/global/chat/messages';
import { markMessagesRead } from '~/global/chat/receipts';
import { eraseMessageContent, findMessageRow } from '~/global/chat/storage';
import { ApiError, AppError } from '~/global/errors';
import { readFileAsDataUri } from '~/global/files/encryption';
import { throwIfCancelled } from '~/global/files/errors';

import { downloadMessageMedia } from './downloads';

function createAlreadyViewedError(messageId) {
    return new AppError('already_viewed', `Message ${messageId} has no unopened photo`);
}

/** Erases the photo and its key. Of several concurrent calls, only the first resolves. */
function consumePhoto(session, messageId) {
    return session.database.runTransaction(async transaction => {
        const row = await findMessageRow(transaction, messageId);
        if (row?.contentState !== 'readable') {
            throw createAlreadyViewedError(messageId);
        }
        await eraseMessageContent(session, transaction, row, 'consumed');
    });
}

async function claimPhoto(session, messageId) {
    if (session.connection.getStatus() === 'offline') {
        throw new ApiError({ code: 'network_unreachable', message: `Cannot claim message ${messageId} while offline` });
    }
    // With `viewedAt` set, sync leaves this device's copy in place, so a claim whose response is lost can be repeated.
    await session.database.runTransaction(transaction =>
        transaction.query('UPDATE chatMessages SET viewedAt = ? WHERE id = ?', [Date.now(), messageId]),
    );
    try {
        await postViewOnceClaim(session.api, messageId);
    } catch (error) {
        if (error.code === 'already_viewed') {
            await consumePhoto(session, messageId);
        }
        throw error;
    }
}

/**
 * Resolves to the photo's `{uri, caption}`, at most once per account. `uri` is a data URI, and the stored copy is erased
 * before this resolves, so the photo cannot be reopened even if the process is killed while it is on screen.
 * Aborting `signal` leaves the photo unopened. Once the claim is sent, only this device can still open it.
 */
export async function openViewOncePhoto(session, messageId, { signal } = {}) {
    const message = await getMessage(session, messageId);
    if (message?.contentState !== 'readable') {
        throw createAlreadyViewedError(messageId);
    }
    const { conversationId, position, files, text } = message;
    await downloadMessageMedia(session, messageId);
    const uri = await readFileAsDataUri(session, files[0]);
    await markMessagesRead(session, { conversationId, fromPosition: position, throughPosition: position });
    throwIfCancelled(signal);
    await claimPhoto(session, messageId);
    throwIfCancelled(signal);
    await consumePhoto(session, messageId);
    return { uri, caption: text };
}
