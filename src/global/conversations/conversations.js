import { postDirectConversation } from '~/global/api/conversations';
import { getPeople } from '~/global/contacts/people';
import { AppError } from '~/global/errors';
import { getRecords, setRecord } from '~/global/records/records';

import { describeMembers, getMembers } from './members';
import { FORMER_GROUP_NAME_TOPIC, MUTE_TOPIC } from './topics';

/**
 * @typedef {object} Conversation
 * @property {string} id
 * @property {'direct' | 'group'} type
 * @property {'active' | 'left' | 'removed'} state This account's membership.
 * @property {string | null} title Null for a group whose name is unreadable, and for an unknown deleted peer.
 * @property {import('~/global/contacts/people').Person | null} peer The other person of a direct conversation.
 * @property {number} memberCount
 * @property {boolean} isRequest Whether a stranger started it and the user has not accepted it.
 * @property {import('~/global/contacts/people').Person | null} requester In a request, the peer or the admin who added the
 *     user. Null if the server does not know that admin.
 * @property {boolean} isMuted
 * @property {boolean} canSend False after leaving or removal, and when the peer's account is deleted.
 * @property {'link' | 'admins' | null} joinPolicy
 * @property {number} createdAt
 * @property {number} clearedPosition Messages up to this position were deleted with the chat.
 */

const CONVERSATION_QUERY = `
    SELECT id, type, state, isRequest, peerAddress, addedByAddress, groupName, joinPolicy, createdAt, clearedPosition,
        (SELECT COUNT(*) FROM conversationMembers WHERE conversationId = conversations.id) AS memberCount
    FROM conversations`;

async function queryConversations(session, condition = '', parameters = []) {
    const rows = await session.database.query(`${CONVERSATION_QUERY} ${condition}`, parameters);
    const people = await getPeople(session, rows.map(row => row.peerAddress ?? row.addedByAddress).filter(Boolean));
    const peopleByAddress = new Map(people.map(person => [person.address, person]));
    const isMutedById = await getRecords(session, MUTE_TOPIC);
    const formerGroupsById = await getRecords(session, FORMER_GROUP_NAME_TOPIC);
    return rows.map(({ peerAddress, addedByAddress, groupName, ...row }) => {
        const peer = peopleByAddress.get(peerAddress) ?? null;
        const requester = peer ?? peopleByAddress.get(addedByAddress) ?? null;
        return {
            ...row,
            peer,
            title: peer?.displayName ?? groupName ?? formerGroupsById[row.id]?.groupName ?? null,
            isRequest: row.isRequest === 1,
            requester: row.isRequest === 1 ? requester : null,
            isMuted: isMutedById[row.id] === true,
            canSend: row.state === 'active' && (row.type === 'group' || row.memberCount === 2),
        };
    });
}

/** @returns {Promise<Conversation[]>} */
export function getConversations(session) {
    return queryConversations(session);
}

/** Returns the Conversation with its `members` (each also a Person) and `isAdmin`, or null. A former member gets no members. */
export async function getConversation(session, conversationId) {
    const [conversation] = await queryConversations(session, 'WHERE id = ?', [conversationId]);
    if (!conversation) {
        return null;
    }
    const memberRows = conversation.state === 'active' ? await getMembers(session, conversationId) : [];
    const members = await describeMembers(session, memberRows);
    return { ...conversation, members, isAdmin: members.some(member => member.isSelf && member.role === 'admin') };
}

/** Returns the membership and name changes that this device observed, oldest first, each with its `people`. */
export async function getConversationEvents(session, conversationId, { fromPosition = 0 } = {}) {
    const rows = await session.database.query(
        'SELECT * FROM conversationEvents WHERE conversationId = ? AND afterPosition >= ? ORDER BY afterPosition, id',
        [conversationId, fromPosition],
    );
    return Promise.all(
        rows.map(async ({ addresses, ...row }) => ({ ...row, people: await getPeople(session, JSON.parse(addresses)) })),
    );
}

async function findDirectConversationId({ database }, address) {
    const row = await database.queryOne(
        `SELECT id FROM conversationMembers JOIN conversations ON id = conversationId
        WHERE address = ? AND type = 'direct'`,
        [address],
    );
    return row?.id;
}

async function createDirectConversation(session, address) {
    await postDirectConversation(session.api, address);
    await session.sync.fetchChanges();
    // The id in the response is not trusted: it could name a conversation with someone else.
    const conversationId = await findDirectConversationId(session, address);
    if (!conversationId) {
        throw new AppError('unexpected_response', 'The server created no direct conversation with address');
    }
    return conversationId;
}

/** Resolves to the id of the direct conversation with `address`. Only a new conversation needs the network. */
export async function startDirectChat(session, address) {
    if (address === session.address) {
        throw new AppError('own_address', 'address belongs to this account');
    }
    return (await findDirectConversationId(session, address)) ?? createDirectConversation(session, address);
}

export function setConversationMuted(session, conversationId, isMuted) {
    return setRecord(session, MUTE_TOPIC, conversationId, isMuted);
}
