import { emitEdit } from '~/global/api/chat';
import { AppError } from '~/global/errors';

import { requireValidText } from './content';
import { getMessage } from './messages';
import { getConversationQueue } from './outboxQueue';
import { canEdit } from './permissions';
import { getNextRevisionNumber, openRevision, sealRevision } from './revisions';
import { sendMessage } from './sending';
import { findMessageRow, updateMessageText } from './storage';

const PURPOSE = 'chat-edit';

/** Replaces the text of one of the user's messages. A message that failed to send is sent anew instead. */
export async function editMessage(session, messageId, editedText) {
    const text = requireValidText(editedText);
    const message = await getMessage(session, messageId);
    if (!message || !canEdit(message)) {
        throw new AppError('chat_message_unchangeable', `Message ${messageId} cannot be edited`);
    }
    if (message.deliveryState === 'failed') {
        await sendMessage(session, { conversationId: message.conversationId, replyToId: message.replyToId, text });
        await session.outbox.discard(messageId);
    } else if (text !== message.text) {
        await enqueueEdit(session, messageId, text);
    }
}

async function enqueueEdit(session, messageId, text) {
    const row = await findMessageRow(session.database, messageId);
    const revisionNumber = getNextRevisionNumber(row.editRevisionNumber);
    const encEdit = sealRevision(session, row, { purpose: PURPOSE, fields: { revisionNumber, text } });
    await session.outbox.enqueue({
        type: 'chat.edit',
        queue: getConversationQueue(row.conversationId),
        payload: {
            request: { messageId, encEdit, revisionNumber },
            text,
            previous: { messageId, text: row.text, revisionNumber: row.editRevisionNumber },
        },
    });
}

function acceptsEdit(row, revisionNumber) {
    const isEditable = row?.contentState === 'readable' && row.kind === 'text' && !row.expiresAfterSec;
    return isEditable && revisionNumber > row.editRevisionNumber;
}

/** Applies the edit that the message `entity` carries, if the key that signed the message signed it too. */
export async function applyReceivedEdit(session, transaction, { id, encEdit, editRevisionNumber: revisionNumber }) {
    const row = await findMessageRow(transaction, id);
    if (!acceptsEdit(row, revisionNumber)) {
        return;
    }
    const edit = await openRevision(session, row, {
        purpose: PURPOSE,
        record: encEdit,
        signingPublicKey: row.senderSigningKey,
        authorAddress: row.senderAddress,
        revisionNumber,
    });
    if (typeof edit?.text === 'string') {
        await updateMessageText(transaction, edit);
    }
}

async function applyOwnEdit(session, transaction, { payload: { request, text } }) {
    if (acceptsEdit(await findMessageRow(transaction, request.messageId), request.revisionNumber)) {
        await updateMessageText(transaction, { ...request, text });
    }
}

async function revertOwnEdit(session, transaction, { payload: { request, previous } }) {
    const row = await findMessageRow(transaction, request.messageId);
    if (row?.contentState === 'readable' && row.editRevisionNumber === request.revisionNumber) {
        await updateMessageText(transaction, previous);
    }
}

export const editOutboxHandlers = {
    'chat.edit': {
        apply: applyOwnEdit,
        send: (session, { payload }) => emitEdit(session.socket, payload.request),
        revert: revertOwnEdit,
    },
};
