import { emitMessage } from '~/global/api/chat';
import { getMembers, wrapKeyForMembers } from '~/global/conversations/members';
import { uploadFile } from '~/global/files/upload';

import { isValidContent, listFileReferences, MESSAGE_PURPOSE, requireValidText } from './content';
import { getConcurrentQueue, getConversationQueue } from './outboxQueue';
import {
    deleteMessageFiles,
    deleteMessageRows,
    findMessageRow,
    hasTombstone,
    insertMessage,
    isUnsent,
    markRowSent,
    UNSENT_POSITION,
} from './storage';
import { renewUploads } from './uploadRenewal';

/** From this total size, a message's files upload in a queue of their own, and later messages can arrive before it. */
export const LARGE_UPLOAD_BYTES = 2 * 2 ** 20;

function getSendQueue(session, { conversationId, files }) {
    const isLargeUpload = files.reduce((totalBytes, file) => totalBytes + file.sizeBytes, 0) >= LARGE_UPLOAD_BYTES;
    return isLargeUpload ? getConcurrentQueue(session, conversationId, 'uploads') : getConversationQueue(conversationId);
}

/** Queues a message for the members that the conversation has now, shows it at once, and resolves to its id. */
export async function sendMessage(
    session,
    { conversationId, kind = 'text', text = '', files = [], replyToId = null, expiresAfterSec = null, viewOnce = false },
) {
    const { cipher } = session;
    const members = await getMembers(session, conversationId);
    const content = {
        messageId: cipher.createId(),
        conversationId,
        senderAddress: session.address,
        kind,
        text: requireValidText(text, { allowsEmpty: kind !== 'text' }),
        files,
        replyToId,
        expiresAfterSec,
        viewOnce,
        latestJoinedAt: Math.max(0, ...members.map(member => member.joinedAt)),
    };
    if (!isValidContent(content)) {
        throw new TypeError(`files (length ${files.length}) is not valid for kind "${kind}"`);
    }
    return session.outbox.enqueue({
        id: content.messageId,
        type: 'chat.send',
        queue: getSendQueue(session, content),
        payload: {
            conversationId,
            content,
            sessionKey: cipher.encodeBase64(cipher.createKey()),
            memberAddresses: members.map(member => member.address),
        },
    });
}

async function listReaders(session, { conversationId, content, memberAddresses }) {
    const members = await getMembers(session, conversationId);
    return members.filter(
        ({ address }) => memberAddresses.includes(address) && !(content.viewOnce && address === session.address),
    );
}

/** Encrypts the `payload` of a `chat.send` entry into the request for `message:send`. */
export async function buildSendRequest(session, payload) {
    const { cipher, keyring } = session;
    const { content } = payload;
    const purpose = MESSAGE_PURPOSE;
    const sessionKey = cipher.decodeBase64(payload.sessionKey);
    const { envelopeId, encBody } = cipher.sealEnvelope({ purpose, content, identity: keyring.identity, sessionKey });
    const readers = await listReaders(session, payload);
    return {
        id: content.messageId,
        conversationId: content.conversationId,
        kind: content.kind,
        envelopeId,
        encBody,
        payloads: await wrapKeyForMembers(session, readers, { purpose, id: envelopeId, key: sessionKey }),
        mediaKeys: listFileReferences(content.files).map(reference => reference.storageKey),
        expiresAfterSec: content.expiresAfterSec,
        viewOnce: content.viewOnce,
    };
}

async function insertUnsentMessage(session, transaction, { id, payload, createdAt, sequenceNumber }) {
    if ((await findMessageRow(transaction, id)) || (await hasTombstone(transaction, id))) {
        return;
    }
    await insertMessage(transaction, {
        content: payload.content,
        contentState: payload.content.viewOnce ? 'consumed' : 'readable',
        sessionKey: payload.sessionKey,
        isUnread: false,
        position: UNSENT_POSITION + sequenceNumber,
        senderSigningKey: session.keyring.identity.signingPublicKey,
        sentAt: createdAt,
    });
}

async function transmitMessage(session, { id, payload }, { signal }) {
    const { conversationId, content } = payload;
    const row = await findMessageRow(session.database, id);
    // After a lost acknowledgement, sync can confirm the message before the next attempt.
    if (row && isUnsent(row)) {
        for (const reference of listFileReferences(content.files)) {
            await uploadFile(session, reference, { purpose: 'chat', signal });
        }
        const { position, sentAt } = await emitMessage(session.socket, await buildSendRequest(session, payload));
        await session.database.runTransaction(transaction =>
            markRowSent(transaction, { id, conversationId, position, sentAt }),
        );
    }
    if (content.viewOnce) {
        await deleteMessageFiles(session, content.files);
    }
}

async function transmitWithRenewal(session, entry, controls) {
    try {
        await transmitMessage(session, entry, controls);
    } catch (error) {
        if (error.code !== 'media_expired') {
            throw error;
        }
        const payload = await renewUploads(session, entry.payload, controls.savePayload);
        await transmitMessage(session, { ...entry, payload }, controls);
    }
}

async function deleteUnsentMessage(session, transaction, { id, payload: { content } }) {
    await deleteMessageRows(session, transaction, 'id = ? AND position > ?', [id, UNSENT_POSITION]);
    if (content.viewOnce) {
        transaction.afterCommit(() => deleteMessageFiles(session, content.files));
    }
}

export const sendingOutboxHandlers = {
    'chat.send': { apply: insertUnsentMessage, send: transmitWithRenewal, revert: deleteUnsentMessage },
};
