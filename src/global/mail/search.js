import { getContacts } from '~/global/contacts/people';
import { buildMatchExpression, buildPhrase, matchesSearchText, splitSearchTerms } from '~/global/database/fullTextSearch';

import { buildRowState, loadListPage, NO_LIMIT, ROW_STATE_COLUMNS } from './listPage';
import { buildMatchExcerpts } from './preview';

const FILTER_CONDITIONS = {
    all: 'TRUE',
    unread: 'isRead = 0',
    starred: 'isStarred = 1',
    attachments: 'hasAttachments = 1',
};
const RESULT_COLUMNS = 'mail.*, bodyText, mailContents.fileNames';

export const SEARCH_FILTERS = Object.keys(FILTER_CONDITIONS);

/** The index holds no contact's name, so a `term` that matches one also matches the address of that contact. */
function buildTermExpression(term, contacts) {
    const addressPhrases = contacts
        .filter(({ name }) => matchesSearchText(name, term))
        .map(({ address }) => `people : ${buildPhrase(address)}`);
    return `(${[buildMatchExpression(term), ...addressPhrases].join(' OR ')})`;
}

async function queryResults(session, { searchText, filter = 'all', columns, limit, offset = 0 }) {
    const { database } = session;
    const contacts = await getContacts(session);
    const matchExpression = splitSearchTerms(searchText)
        .map(term => buildTermExpression(term, contacts))
        .join(' AND ');
    if (matchExpression) {
        return database.query(
            `SELECT ${columns} FROM mailSearch
            CROSS JOIN mail ON mail.sortKey = mailSearch.rowid JOIN mailContents USING (sortKey)
            WHERE mailSearch MATCH ? AND ${FILTER_CONDITIONS[filter]} ORDER BY mailSearch.rowid DESC LIMIT ? OFFSET ?`,
            [matchExpression, limit, offset],
        );
    }
    if (filter === 'all') {
        return [];
    }
    return database.query(
        `SELECT ${columns} FROM mail CROSS JOIN mailContents USING (sortKey)
        WHERE ${FILTER_CONDITIONS[filter]} ORDER BY mail.sortKey DESC LIMIT ? OFFSET ?`,
        [limit, offset],
    );
}

/** Returns a page of the messages that match `searchText` and `filter`, newest first, previewed at their first match. */
export function searchMail(session, { searchText, filter, ...range }) {
    return loadListPage(session, range, async (limit, offset) => {
        const rows = await queryResults(session, { searchText, filter, columns: RESULT_COLUMNS, limit, offset });
        return rows.map(row => ({ ...row, ...buildMatchExcerpts(row, searchText) }));
    });
}

/** Returns the result of `buildRowState` for the rows of every page of `searchMail`. */
export async function listSearchResultStates(session, { searchText, filter }) {
    const rows = await queryResults(session, { searchText, filter, columns: ROW_STATE_COLUMNS, limit: NO_LIMIT });
    return rows.map(buildRowState);
}
