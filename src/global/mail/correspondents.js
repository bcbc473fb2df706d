import { buildMatchExpression, foldText, splitSearchTerms } from '~/global/database/fullTextSearch';

const CORRESPONDENT_MESSAGE_COUNT = 100;

/** Returns the `{name, address}` of the people in recent mail who match `searchText`, most recent first. */
export async function findCorrespondents(session, searchText) {
    const expression = buildMatchExpression(searchText);
    if (!expression) {
        return [];
    }
    const rows = await session.database.query(
        `SELECT mailContents.people FROM mailSearch
        CROSS JOIN mail ON mail.sortKey = mailSearch.rowid JOIN mailContents USING (sortKey)
        WHERE mailSearch MATCH ? AND folder != 'spam' ORDER BY mailSearch.rowid DESC LIMIT ?`,
        [`people : (${expression})`, CORRESPONDENT_MESSAGE_COUNT],
    );
    const terms = splitSearchTerms(foldText(searchText));
    const correspondents = new Map();
    for (const { name, address } of rows.flatMap(row => JSON.parse(row.people))) {
        const foldedText = foldText(`${name} ${address}`);
        if (address && !correspondents.get(address)?.name && terms.every(term => foldedText.includes(term))) {
            correspondents.set(address, { name, address });
        }
    }
    return [...correspondents.values()];
}
