import { buildMatchExpression } from '~/global/database/fullTextSearch';
import { buildExcerpt } from '~/global/highlights';

import { buildListRow } from './mailList';
import { collapseWhitespace } from './preview';
import { addSecurity } from './security';

const FILTER_CONDITIONS = {
    all: 'TRUE',
    unread: 'isRead = 0',
    starred: 'isStarred = 1',
    attachments: 'hasAttachments = 1',
};

export const SEARCH_FILTERS = Object.keys(FILTER_CONDITIONS);

function queryMatches({ database }, { expression, filter, limit }) {
    return database.query(
        `SELECT mail.*, bodyText, mailContents.fileNames FROM mailSearch
        CROSS JOIN mail ON mail.sortKey = mailSearch.rowid JOIN mailContents USING (sortKey)
        WHERE mailSearch MATCH ? AND ${FILTER_CONDITIONS[filter]} ORDER BY mailSearch.rowid DESC LIMIT ?`,
        [expression, limit],
    );
}

function queryFiltered({ database }, { filter, limit }) {
    return database.query(`SELECT * FROM mail WHERE ${FILTER_CONDITIONS[filter]} ORDER BY sortKey DESC LIMIT ?`, [limit]);
}

function getMatchPreview({ bodyText, fileNames, preview }, searchText) {
    return collapseWhitespace(buildExcerpt(bodyText, searchText) ?? buildExcerpt(fileNames, searchText) ?? preview);
}

/** Returns the newest `limit` messages of any folder that match `searchText` and `filter`, previewed at their first match. */
export async function searchMail(session, { searchText, filter = 'all', limit }) {
    const expression = buildMatchExpression(searchText);
    if (!expression && filter === 'all') {
        return { rows: [], hasMore: false };
    }
    const rows = await (expression ? queryMatches : queryFiltered)(session, { expression, filter, limit: limit + 1 });
    const pageRows = await addSecurity(session, rows.slice(0, limit));
    return {
        rows: pageRows.map(row => buildListRow(expression ? { ...row, preview: getMatchPreview(row, searchText) } : row)),
        hasMore: rows.length > limit,
    };
}
