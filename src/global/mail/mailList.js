import { SHOWN_IN_THREAD } from './folders';
import { buildRowState, loadListPage, NO_LIMIT, ROW_STATE_COLUMNS } from './listPage';

// SQL condition: the list row of `mail` also represents the row `other`.
function buildListedCondition(aliasId) {
    return `other.threadId = mail.threadId AND other.folder = mail.folder ${aliasId ? 'AND other.aliasId = mail.aliasId' : ''}`;
}

async function queryThreads({ database }, { folder, aliasId, columns = 'mail.*', limit, offset = 0 }) {
    const representedRows = `mail AS other INDEXED BY mailByThread WHERE ${buildListedCondition(aliasId)}`;
    const rows = await database.query(
        `SELECT ${columns},
            (SELECT COUNT(DISTINCT envelopeId || fromAddress) FROM mail AS other WHERE ${SHOWN_IN_THREAD}) AS messageCount,
            (SELECT json_object('isRead', MIN(isRead), 'isStarred', MAX(isStarred), 'hasAttachments', MAX(hasAttachments))
                FROM ${representedRows}) AS threadFlags
        FROM mail
        WHERE folder = ? ${aliasId ? 'AND aliasId = ?' : ''}
            AND NOT EXISTS (SELECT 1 FROM ${representedRows} AND other.sortKey > mail.sortKey)
        ORDER BY sortKey DESC LIMIT ? OFFSET ?`,
        [folder, ...(aliasId ? [aliasId] : []), limit, offset],
    );
    return rows.map(row => ({ ...row, ...JSON.parse(row.threadFlags) }));
}

/** Returns a page of the threads of `folder`, newest first, each as its latest message. `aliasId` is an optional filter. */
export function listThreads(session, { folder, aliasId, ...range }) {
    return loadListPage(session, range, (limit, offset) => queryThreads(session, { folder, aliasId, limit, offset }));
}

/** Returns the result of `buildRowState` for the rows of every page of `listThreads`. */
export async function listThreadStates(session, { folder, aliasId }) {
    const rows = await queryThreads(session, { folder, aliasId, columns: ROW_STATE_COLUMNS, limit: NO_LIMIT });
    return rows.map(buildRowState);
}

/** Returns the id of every message that the list rows `rowIds` represent, under the same `aliasId` filter. */
export async function getListedMailIds({ database }, rowIds, aliasId) {
    const rows = await database.query(
        `SELECT other.id FROM mail CROSS JOIN mail AS other INDEXED BY mailByThread ON ${buildListedCondition(aliasId)}
        WHERE mail.id IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(rowIds)],
    );
    return rows.map(row => row.id);
}

/** Returns the number of unread messages, keyed by folder. `aliasId` is an optional filter. */
export async function countUnreadMail({ database }, aliasId) {
    const rows = await database.query(
        `SELECT folder, COUNT(*) AS unreadCount FROM mail WHERE isRead = 0 ${aliasId ? 'AND aliasId = ?' : ''} GROUP BY folder`,
        aliasId ? [aliasId] : [],
    );
    return Object.fromEntries(rows.map(row => [row.folder, row.unreadCount]));
}

/** Returns the distinct folders that hold `mailIds`. */
export async function getMailFolders({ database }, mailIds) {
    const rows = await database.query('SELECT folder FROM mail WHERE id IN (SELECT value FROM json_each(?))', [
        JSON.stringify(mailIds),
    ]);
    return [...new Set(rows.map(row => row.folder))];
}
