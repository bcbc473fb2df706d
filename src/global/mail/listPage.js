import { addContactNames } from './contactNames';
import { addSecurity } from './security';

/** SQLite's value of LIMIT for all rows. */
export const NO_LIMIT = -1;
export const ROW_STATE_COLUMNS = 'id, folder, fromAddress, deliveredTo, isRead, isStarred';

/** Converts the `ROW_STATE_COLUMNS` of a mail row to the fields that decide which actions a list row offers. */
export function buildRowState(row) {
    return {
        id: row.id,
        folder: row.folder,
        fromAddress: row.fromAddress,
        isOutgoing: row.deliveredTo === null,
        isUnread: row.isRead === 0,
        isStarred: row.isStarred === 1,
    };
}

/** Reduces a mail row with its `security` to the flat fields that a list row shows. */
function buildListRow(row) {
    return {
        ...buildRowState(row),
        aliasId: row.aliasId,
        title: row.title,
        avatarAddress: row.avatarAddress,
        subject: row.subject,
        preview: row.preview,
        time: row.receivedAt,
        hasAttachments: row.hasAttachments === 1,
        security: row.security,
        isSenderVerified: row.isSenderVerified,
        messageCount: row.messageCount ?? 1,
    };
}

/**
 * Returns `{rows, offset, hasMore}` for at most `limit` of the mail rows that `queryRows(limit, offset)` selects. If the
 * list has become shorter than `offset`, the page starts at 0.
 */
export async function loadListPage(session, { offset = 0, limit }, queryRows) {
    const rows = await queryRows(limit + 1, offset);
    if (rows.length === 0 && offset > 0) {
        return loadListPage(session, { limit }, queryRows);
    }
    const pageRows = await addContactNames(session, await addSecurity(session, rows.slice(0, limit)));
    return { rows: pageRows.map(buildListRow), offset, hasMore: rows.length > limit };
}
