import { addContactNames } from './contactNames';
import { SHOWN_IN_THREAD } from './folders';
import { addSecurity } from './security';

const EXPORT_BATCH_SIZE = 20;

function buildMessage(row) {
    return {
        id: row.id,
        envelopeId: row.envelopeId,
        threadId: row.threadId,
        sortKey: row.sortKey,
        folder: row.folder,
        aliasId: row.aliasId,
        deliveredTo: row.deliveredTo,
        isOutgoing: row.deliveredTo === null,
        isRead: row.isRead === 1,
        isStarred: row.isStarred === 1,
        receivedAt: row.receivedAt,
        from: { name: row.fromName, address: row.fromAddress },
        title: row.title,
        subject: row.subject,
        preview: row.preview,
        hasAttachments: row.hasAttachments === 1,
        sizeBytes: row.sizeBytes,
        spamReason: row.spamReason,
        security: row.security,
        isSenderVerified: row.isSenderVerified,
        bcc: JSON.parse(row.bcc),
        content: row.security === 'unreadable' ? null : JSON.parse(row.content),
    };
}

async function queryMessages(session, clauses, parameters) {
    const rows = await session.database.query(
        `SELECT mail.*, bcc, content FROM mail JOIN mailContents USING (sortKey) ${clauses}`,
        parameters,
    );
    return (await addContactNames(session, await addSecurity(session, rows))).map(buildMessage);
}

export async function getMail(session, mailId) {
    const [message] = await queryMessages(session, 'WHERE id = ?', [mailId]);
    return message ?? null;
}

/** Merges the `copies` of one message into the copy `mailId`, or else a received one. */
function mergeCopies(copies, mailId) {
    const message = copies.find(copy => copy.id === mailId) ?? copies.find(copy => !copy.isOutgoing) ?? copies[0];
    const folderCopies = copies.filter(copy => copy.folder === message.folder);
    return {
        ...message,
        copyIds: folderCopies.map(copy => copy.id),
        isRead: folderCopies.every(copy => copy.isRead),
        isStarred: folderCopies.some(copy => copy.isStarred),
    };
}

/**
 * Returns the messages shown with `mailId`, oldest first. A message that is stored for several of the account's addresses
 * appears once, and its `copyIds` lists the rows that an action on it must change.
 */
export async function getThread(session, mailId) {
    const messages = await queryMessages(
        session,
        `WHERE sortKey IN (SELECT other.sortKey FROM mail JOIN mail AS other ON ${SHOWN_IN_THREAD} WHERE mail.id = ?)
        ORDER BY sortKey`,
        [mailId],
    );
    const copiesByKey = new Map();
    for (const message of messages) {
        // A sender chooses `envelopeId`, and must not be able to hide another sender's message by repeating it.
        const key = `${message.envelopeId} ${message.from.address}`;
        copiesByKey.set(key, [...(copiesByKey.get(key) ?? []), message]);
    }
    return [...copiesByKey.values()].map(copies => mergeCopies(copies, mailId));
}

/** Yields every message, oldest first, and holds only one batch in memory. */
export async function* iterateMail(session) {
    let messages = [];
    do {
        const lastSortKey = messages.at(-1)?.sortKey ?? 0;
        messages = await queryMessages(session, 'WHERE sortKey > ? ORDER BY sortKey LIMIT ?', [
            lastSortKey,
            EXPORT_BATCH_SIZE,
        ]);
        yield* messages;
    } while (messages.length === EXPORT_BATCH_SIZE);
}
