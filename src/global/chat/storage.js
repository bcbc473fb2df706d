import { buildIndexText } from '~/global/database/fullTextSearch';
import { insertRow } from '~/global/database/insertRow';
import { deleteLocalFile } from '~/global/files/localFiles';
import { reportBackgroundError } from '~/global/logger';

import { listFileReferences } from './content';
import { CHAT_TOPIC } from './topics';

/** Until the server assigns a position, a message has one above this value, so it sorts after all sent messages. */
export const UNSENT_POSITION = 2 ** 40;

export function isUnsent({ position }) {
    return position > UNSENT_POSITION;
}

export function findMessageRow(database, messageId) {
    return database.queryOne('SELECT * FROM chatMessages WHERE id = ?', [messageId]);
}

export async function hasTombstone(transaction, messageId) {
    return (await transaction.queryOne('SELECT 1 FROM chatTombstones WHERE messageId = ?', [messageId])) !== null;
}

function indexText(transaction, messageId, text) {
    return transaction.query(
        'INSERT OR REPLACE INTO chatSearch (rowid, text) VALUES ((SELECT searchKey FROM chatMessages WHERE id = ?), ?)',
        [messageId, buildIndexText(text)],
    );
}

/** Timed and view-once messages never enter the search index. */
export async function insertMessage(transaction, { content, contentState, sessionKey, isUnread, ...columns }) {
    const isReadable = contentState === 'readable';
    await insertRow(transaction, 'chatMessages', {
        id: content.messageId,
        conversationId: content.conversationId,
        position: columns.position,
        senderAddress: content.senderAddress,
        senderSigningKey: columns.senderSigningKey,
        sentAt: columns.sentAt,
        latestJoinedAt: content.latestJoinedAt ?? columns.sentAt,
        kind: content.kind,
        contentState,
        text: isReadable ? content.text : '',
        files: JSON.stringify(isReadable ? content.files : []),
        replyToId: isReadable ? content.replyToId : null,
        sessionKey: isReadable ? sessionKey : null,
        expiresAfterSec: content.expiresAfterSec,
        viewOnce: Number(content.viewOnce),
        isUnread: Number(isUnread),
        needsDeliveryReceipt: Number(isUnread),
    });
    if (isReadable && !content.expiresAfterSec && !content.viewOnce) {
        const fileName = content.kind === 'file' ? content.files[0].fileName : null;
        await indexText(transaction, content.messageId, [content.text, fileName].join(' '));
    }
    transaction.notify(CHAT_TOPIC);
}

export async function updateMessageText(transaction, { messageId, text, revisionNumber }) {
    await transaction.query('UPDATE chatMessages SET text = ?, editRevisionNumber = ? WHERE id = ?', [
        text,
        revisionNumber,
        messageId,
    ]);
    await indexText(transaction, messageId, text);
    transaction.notify(CHAT_TOPIC);
}

/** Marks the messages as read, and starts each self-destruct timer that is not running yet at `readAt`. */
export async function markRowsRead(transaction, messageIds, readAt) {
    await transaction.query(
        `UPDATE chatMessages SET isUnread = 0, needsDeliveryReceipt = 0, expiresAt = COALESCE(expiresAt, ? + expiresAfterSec * 1000)
        WHERE id IN (SELECT value FROM json_each(?))`,
        [Math.min(readAt, Date.now()), JSON.stringify(messageIds)],
    );
    transaction.notify(CHAT_TOPIC);
}

export function advanceLastPosition(transaction, { conversationId, position }) {
    return transaction.query('UPDATE conversations SET lastPosition = MAX(lastPosition, ?) WHERE id = ?', [
        position,
        conversationId,
    ]);
}

/** Stores the position that the server gave an unsent message. Sending counts as the sender's read. */
export async function markRowSent(transaction, { id, conversationId, position, sentAt }) {
    await transaction.query('UPDATE chatMessages SET position = ?, sentAt = ? WHERE id = ? AND position > ?', [
        position,
        Date.parse(sentAt),
        id,
        UNSENT_POSITION,
    ]);
    await markRowsRead(transaction, [id], Date.now());
    await advanceLastPosition(transaction, { conversationId, position });
}

/** Keeps a file that a stored message references: a sender could otherwise delete another's file by naming its key. */
export async function deleteMessageFiles(session, files) {
    if (files.length === 0) {
        return;
    }
    const unreferencedFiles = await session.database.query(
        `SELECT value AS storageKey FROM json_each(?)
        EXCEPT SELECT value FROM chatMessages, json_tree(files) WHERE files != '[]' AND key = 'storageKey'`,
        [JSON.stringify(listFileReferences(files).map(reference => reference.storageKey))],
    );
    for (const { storageKey } of unreferencedFiles) {
        await deleteLocalFile(session, storageKey).catch(reportBackgroundError);
    }
}

function isDisappearing({ expiresAfterSec, viewOnce }) {
    return Boolean(expiresAfterSec || viewOnce);
}

async function releaseContent(session, transaction, rows) {
    if (rows.length === 0) {
        return;
    }
    const listFiles = isIncluded => rows.filter(isIncluded).flatMap(row => JSON.parse(row.files));
    // Deleting these after the commit would leave them behind if the process is killed in between.
    await deleteMessageFiles(session, listFiles(isDisappearing));
    const otherFiles = listFiles(row => !isDisappearing(row));
    transaction.notify(CHAT_TOPIC);
    transaction.afterCommit(() => session.events.emit('chat:removed', { messageIds: rows.map(row => row.id) }));
    transaction.afterCommit(() => deleteMessageFiles(session, otherFiles));
}

/** Erases the text, files, key and reactions of `row`, and keeps it as a placeholder: `deleted` or `consumed`. */
export async function eraseMessageContent(session, transaction, row, contentState) {
    await transaction.query(
        `UPDATE chatMessages SET contentState = ?, text = '', files = '[]', replyToId = NULL, sessionKey = NULL WHERE id = ?`,
        [contentState, row.id],
    );
    await transaction.query('DELETE FROM chatSearch WHERE rowid = ?', [row.searchKey]);
    await transaction.query('DELETE FROM chatReactions WHERE messageId = ?', [row.id]);
    await markRowsRead(transaction, [row.id], Date.now());
    await releaseContent(session, transaction, [row]);
}

/** Deletes the messages that match the SQL `condition`, with their files. Sync can store them again. */
export async function deleteMessageRows(session, transaction, condition, parameters) {
    const rows = await transaction.query(
        `DELETE FROM chatMessages WHERE ${condition} RETURNING id, files, expiresAfterSec, viewOnce`,
        parameters,
    );
    await releaseContent(session, transaction, rows);
}

/** Like `deleteMessageRows`, but permanent. */
export async function removeMessages(session, transaction, condition, parameters) {
    await transaction.query(
        `INSERT OR IGNORE INTO chatTombstones SELECT id FROM chatMessages WHERE ${condition}`,
        parameters,
    );
    await deleteMessageRows(session, transaction, condition, parameters);
}
