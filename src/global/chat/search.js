import { getLocalPart } from '~/global/addresses';
import { buildMatchExpression } from '~/global/database/fullTextSearch';
import { foldForMatching } from '~/global/textMatching';

import { getChats } from './chatList';
import { isChatLocked } from './lock';
import { getMessages } from './messages';

export function matchesName({ title, peer }, searchText) {
    return foldForMatching([title, peer && getLocalPart(peer.address)].join(' ')).includes(foldForMatching(searchText));
}

/** A group that the user still belongs to stays findable after its history is deleted. */
export function isSearchable({ activeAt, type, canSend }) {
    return activeAt !== null || (type === 'group' && canSend);
}

async function queryMatchingIds({ database }, searchText, limit) {
    const expression = buildMatchExpression(searchText);
    if (!expression) {
        return [];
    }
    const rows = await database.query(
        `SELECT id FROM chatSearch CROSS JOIN chatMessages ON searchKey = chatSearch.rowid
        WHERE chatSearch MATCH ? ORDER BY chatSearch.rowid DESC LIMIT ?`,
        [expression, limit],
    );
    return rows.map(row => row.id);
}

/** Returns the `chats` whose name contains `searchText`, and the newest `limit` `matches` as `{message, chat}`. */
export async function searchChats(session, { searchText, limit }) {
    if (!searchText || (await isChatLocked(session))) {
        return { chats: [], matches: [], hasMore: false };
    }
    const chats = await getChats(session);
    const chatsById = new Map(chats.map(chat => [chat.id, chat]));
    const messageIds = await queryMatchingIds(session, searchText, limit + 1);
    const messages = await getMessages(session, messageIds.slice(0, limit));
    return {
        chats: chats.filter(chat => isSearchable(chat) && matchesName(chat, searchText)),
        matches: messages
            .filter(message => message.contentState === 'readable' && chatsById.has(message.conversationId))
            .map(message => ({ message, chat: chatsById.get(message.conversationId) })),
        hasMore: messageIds.length > limit,
    };
}
