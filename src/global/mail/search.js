import { buildMatchExpression } from '~/global/database/fullTextSearch';
import { buildExcerpt } from '~/global/highlights';

import { loadListPage } from './listPage';
import { collapseWhitespace } from './preview';

const FILTER_CONDITIONS = {
    all: 'TRUE',
    unread: 'isRead = 0',
    starred: 'isStarred = 1',
    attachments: 'hasAttachments = 1',
};

export const SEARCH_FILTERS = Object.keys(FILTER_CONDITIONS);

function getMatchPreview({ bodyText, fileNames, preview }, searchText) {
    return collapseWhitespace(buildExcerpt(bodyText, searchText) ?? buildExcerpt(fileNames, searchText) ?? preview);
}

async function queryMatches({ database }, { searchText, filter, limit, offset }) {
    const rows = await database.query(
        `SELECT mail.*, bodyText, mailContents.fileNames FROM mailSearch
        CROSS JOIN mail ON mail.sortKey = mailSearch.rowid JOIN mailContents USING (sortKey)
        WHERE mailSearch MATCH ? AND ${FILTER_CONDITIONS[filter]} ORDER BY mailSearch.rowid DESC LIMIT ? OFFSET ?`,
        [buildMatchExpression(searchText), limit, offset],
    );
    return rows.map(row => ({ ...row, preview: getMatchPreview(row, searchText) }));
}

function queryFiltered({ database }, { filter, limit, offset }) {
    if (filter === 'all') {
        return [];
    }
    const sql = `SELECT * FROM mail WHERE ${FILTER_CONDITIONS[filter]} ORDER BY sortKey DESC LIMIT ? OFFSET ?`;
    return database.query(sql, [limit, offset]);
}

/** Returns a page of the messages that match `searchText` and `filter`, newest first, previewed at their first match. */
export function searchMail(session, { searchText, filter = 'all', ...range }) {
    const queryRows = buildMatchExpression(searchText) ? queryMatches : queryFiltered;
    return loadListPage(session, range, (limit, offset) => queryRows(session, { searchText, filter, limit, offset }));
}
