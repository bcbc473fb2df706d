import { SHOWN_IN_THREAD } from './folders';
import { addSecurity } from './security';

/** Reduces a mail row with its `security` to the flat fields that a list row shows. */
export function buildListRow(row) {
    return {
        id: row.id,
        folder: row.folder,
        aliasId: row.aliasId,
        title: row.title,
        avatarAddress: row.avatarAddress,
        subject: row.subject,
        preview: row.preview,
        time: row.receivedAt,
        isOutgoing: row.deliveredTo === null,
        isUnread: row.isRead === 0,
        isStarred: row.isStarred === 1,
        hasAttachments: row.hasAttachments === 1,
        security: row.security,
        isSenderVerified: row.isSenderVerified,
        messageCount: 1,
    };
}

// SQL condition: the list row of `mail` stands for the row `other` too.
function buildListedCondition(aliasId) {
    return `other.threadId = mail.threadId AND other.folder = mail.folder ${aliasId ? 'AND other.aliasId = mail.aliasId' : ''}`;
}

/** Returns the newest `limit` threads of `folder`, each as its latest message. `aliasId` is an optional filter. */
export async function listThreads(session, { folder, aliasId, limit }) {
    const listedTogether = `mail AS other INDEXED BY mailByThread WHERE ${buildListedCondition(aliasId)}`;
    const rows = await session.database.query(
        `SELECT mail.*,
            (SELECT COUNT(DISTINCT envelopeId) FROM mail AS other WHERE ${SHOWN_IN_THREAD}) AS messageCount,
            (SELECT json_object('isRead', MIN(isRead), 'isStarred', MAX(isStarred), 'hasAttachments', MAX(hasAttachments))
                FROM ${listedTogether}) AS threadFlags
        FROM mail
        WHERE folder = ? ${aliasId ? 'AND aliasId = ?' : ''}
            AND NOT EXISTS (SELECT 1 FROM ${listedTogether} AND other.sortKey > mail.sortKey)
        ORDER BY sortKey DESC LIMIT ?`,
        [folder, ...(aliasId ? [aliasId] : []), limit + 1],
    );
    const pageRows = await addSecurity(session, rows.slice(0, limit));
    return {
        rows: pageRows.map(row => ({
            ...buildListRow({ ...row, ...JSON.parse(row.threadFlags) }),
            messageCount: row.messageCount,
        })),
        hasMore: rows.length > limit,
    };
}

/** Returns the id of every message that the list rows `rowIds` stand for, under the same `aliasId` filter. */
export async function getListedMailIds({ database }, rowIds, aliasId) {
    const rows = await database.query(
        `SELECT other.id FROM mail CROSS JOIN mail AS other INDEXED BY mailByThread ON ${buildListedCondition(aliasId)}
        WHERE mail.id IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(rowIds)],
    );
    return rows.map(row => row.id);
}

/** Returns the number of unread messages, keyed by folder. */
export async function countUnreadMail({ database }) {
    const rows = await database.query('SELECT folder, COUNT(*) AS unreadCount FROM mail WHERE isRead = 0 GROUP BY folder');
    return Object.fromEntries(rows.map(row => [row.folder, row.unreadCount]));
}

/** Returns the distinct folders that hold `mailIds`. */
export async function getMailFolders({ database }, mailIds) {
    const rows = await database.query('SELECT folder FROM mail WHERE id IN (SELECT value FROM json_each(?))', [
        JSON.stringify(mailIds),
    ]);
    return [...new Set(rows.map(row => row.folder))];
}
