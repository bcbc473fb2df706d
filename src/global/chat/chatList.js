import { getConversations } from '~/global/conversations/conversations';
import { getRecord, getRecords, setRecord } from '~/global/records/records';

import { getMessages } from './messages';
import { CHAT_DELETION_TOPIC, CHAT_PIN_TOPIC } from './topics';

/**
 * A Conversation with what its row in the chat list shows.
 *
 * @typedef {object} Chat
 * @property {import('./messages').Message | null} lastMessage
 * @property {string} draftText
 * @property {number} unreadCount
 * @property {boolean} isPinned
 * @property {number | null} activeAt Null for a chat without a message, draft or event, which is not listed.
 */

const SUMMARY_QUERY = `
    SELECT chat.id, draft.text AS draftText, draft.updatedAt AS draftUpdatedAt,
        (SELECT id FROM chatMessages WHERE conversationId = chat.id ORDER BY position DESC LIMIT 1) AS lastMessageId,
        (SELECT COUNT(*) FROM chatMessages WHERE conversationId = chat.id AND isUnread = 1) AS unreadCount,
        chat.lastPosition > chat.clearedPosition
            OR EXISTS (SELECT 1 FROM conversationEvents WHERE conversationId = chat.id AND type != 'entered') AS hasHistory,
        EXISTS (SELECT 1 FROM conversationEvents WHERE conversationId = chat.id AND type = 'entered') AS hasEnteredEvent,
        COALESCE(membership.joinedAt, chat.createdAt) AS joinedAt
    FROM conversations AS chat
    LEFT JOIN chatDrafts AS draft ON draft.conversationId = chat.id
    LEFT JOIN conversationMembers AS membership ON membership.conversationId = chat.id AND membership.address = ?`;

/** Every device creates its own `entered` event, which must not list a group that was deleted during this membership. */
function hasActivity({ hasHistory, hasEnteredEvent, joinedAt }, deletion) {
    return hasHistory || (hasEnteredEvent && deletion?.joinedAt !== joinedAt);
}

function compareChats(first, second) {
    return Number(second.isPinned) - Number(first.isPinned) || second.activeAt - first.activeAt;
}

/** @returns {Promise<Chat[]>} Every conversation: pinned first, then by latest activity. */
export async function getChats(session) {
    const conversations = await getConversations(session);
    const summaries = await session.database.query(SUMMARY_QUERY, [session.address]);
    const isPinnedById = await getRecords(session, CHAT_PIN_TOPIC);
    const deletionsById = await getRecords(session, CHAT_DELETION_TOPIC);
    const lastMessages = await getMessages(session, summaries.map(summary => summary.lastMessageId).filter(Boolean));
    const summariesById = new Map(summaries.map(summary => [summary.id, summary]));
    const lastMessagesByChatId = new Map(lastMessages.map(message => [message.conversationId, message]));
    const chats = conversations.map(conversation => {
        const summary = summariesById.get(conversation.id);
        const { draftText, draftUpdatedAt, unreadCount, joinedAt } = summary;
        const lastMessage = lastMessagesByChatId.get(conversation.id) ?? null;
        return {
            ...conversation,
            lastMessage,
            draftText: draftText ?? '',
            unreadCount,
            isPinned: isPinnedById[conversation.id] === true,
            activeAt:
                lastMessage?.sentAt ??
                draftUpdatedAt ??
                (hasActivity(summary, deletionsById[conversation.id]) ? joinedAt : null),
        };
    });
    return chats.sort(compareChats);
}

function isPendingRequest({ isRequest, state, peer }) {
    return isRequest && state === 'active' && !peer?.isBlocked;
}

/** Returns the accepted `chats` and the pending message `requests`. */
export async function listChats(session) {
    const listedChats = (await getChats(session)).filter(chat => chat.activeAt !== null);
    return { chats: listedChats.filter(chat => !chat.isRequest), requests: listedChats.filter(isPendingRequest) };
}

/** Counts the unmuted chats and pending requests that have an unread message. */
export async function countUnreadChats(session) {
    const rows = await session.database.query('SELECT DISTINCT conversationId FROM chatMessages WHERE isUnread = 1');
    const unreadIds = new Set(rows.map(row => row.conversationId));
    const conversations = await getConversations(session);
    const unreadChats = conversations.filter(({ id, isMuted }) => unreadIds.has(id) && !isMuted);
    return unreadChats.filter(chat => !chat.isRequest || isPendingRequest(chat)).length;
}

export async function countUnreadMessages({ database }, conversationId) {
    const { count } = await database.queryOne(
        'SELECT COUNT(*) AS count FROM chatMessages WHERE conversationId = ? AND isUnread = 1',
        [conversationId],
    );
    return count;
}

export async function isChatPinned(session, conversationId) {
    return (await getRecord(session, CHAT_PIN_TOPIC, conversationId)) === true;
}

export function setChatPinned(session, conversationId, isPinned) {
    return setRecord(session, CHAT_PIN_TOPIC, conversationId, isPinned);
}
