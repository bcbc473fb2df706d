import { compareDisplayNames, getPeople } from '~/global/contacts/people';
import { describeMembers } from '~/global/conversations/members';
import { getKeyPins, isPinnedSigningKey } from '~/global/trust/keyPins';

import { isUnsent, UNSENT_POSITION } from './storage';

/**
 * @typedef {import('~/global/contacts/people').Person} Person
 *
 * @typedef {object} Message
 * @property {string} id
 * @property {string} conversationId
 * @property {number} position The order within the conversation.
 * @property {Person} sender
 * @property {boolean} isOutgoing
 * @property {number} sentAt
 * @property {'text' | 'voice' | 'album' | 'file'} kind
 * @property {'readable' | 'deleted' | 'consumed' | 'unreadable' | 'untrusted'} contentState Only `readable` has text and
 *     files. `consumed` is a view-once photo that was sent or opened; `untrusted` is signed by a key that is not pinned.
 * @property {string} text
 * @property {object[]} files
 * @property {string | null} replyToId
 * @property {Message | null} quote The message `replyToId`, if this device has it.
 * @property {{emoji: string, people: Person[]}[]} reactions
 * @property {boolean} isEdited
 * @property {boolean} isUnread
 * @property {'queued' | 'sending' | 'failed' | 'sent' | 'delivered' | 'read' | null} deliveryState Null if incoming.
 * @property {{code: string, details: object} | null} sendError
 * @property {number | null} expiresAfterSec
 * @property {number | null} expiresAt Null until the timer starts on this device.
 * @property {boolean} viewOnce
 * @property {number | null} viewedAt When this device, or a recipient of an outgoing message, opened the view-once photo.
 */

const ITERATION_PAGE_SIZE = 200;
const DELIVERY_STATES_BY_RANK = ['sent', 'delivered', 'read'];
const RECEIPT_RANK = "CASE receipt.state WHEN 'read' THEN 2 WHEN 'delivered' THEN 1 ELSE 0 END";

// The recipients of `message` are the other current members whom the sender's app listed when it was written.
const RECIPIENT_SOURCE = `
    conversationMembers AS member
    LEFT JOIN chatReceipts AS receipt ON receipt.messageId = message.id AND receipt.accountId = member.accountId
    WHERE member.conversationId = message.conversationId AND member.address != message.senderAddress
        AND (member.joinedAt <= message.latestJoinedAt OR receipt.state IS NOT NULL)`;

// Once every recipient has left or is deleted, the highest stored receipt decides, so a departure never lowers the rank.
// A former member's device may have no member list at all, which does not mean that the recipients have left.
const MESSAGE_QUERY = `
    SELECT message.*, conversation.type AS conversationType, conversation.peerAddress,
        CASE WHEN message.senderAddress = ? THEN COALESCE(
            (SELECT MIN(${RECEIPT_RANK}) FROM ${RECIPIENT_SOURCE}),
            (SELECT MAX(${RECEIPT_RANK}) FROM chatReceipts AS receipt
                WHERE receipt.messageId = message.id AND conversation.state = 'active')
        ) END AS deliveryRank,
        CASE WHEN message.viewOnce THEN (
            SELECT MIN(receipt.viewedAt) FROM chatReceipts AS receipt WHERE receipt.messageId = message.id
        ) END AS recipientViewedAt
    FROM json_each(?) AS requested
    CROSS JOIN chatMessages AS message ON message.id = requested.value
    LEFT JOIN conversations AS conversation ON conversation.id = message.conversationId
    ORDER BY requested.key`;

function queryRows({ database, address }, messageIds) {
    return database.query(MESSAGE_QUERY, [address, JSON.stringify(messageIds)]);
}

function queryReactions({ database }, messageIds) {
    return database.query(
        "SELECT * FROM chatReactions WHERE messageId IN (SELECT value FROM json_each(?)) AND emoji != '' ORDER BY revisionNumber",
        [JSON.stringify(messageIds)],
    );
}

/** Returns a Map of each address to its `{person, pin}`. */
async function loadAuthors(session, addresses) {
    const uniqueAddresses = [...new Set(addresses)];
    const [people, pins] = await Promise.all([getPeople(session, uniqueAddresses), getKeyPins(session, uniqueAddresses)]);
    return new Map(people.map(person => [person.address, { person, pin: pins.get(person.address) }]));
}

/**
 * A direct chat shows no sender names, so content from a third address would pass as the peer's. `peerAddress` is null if
 * the peer was deleted before this device first synced. Such a chat is titled as a deleted account, and names nobody.
 */
function isParticipant(row, person) {
    return (
        row.conversationType !== 'direct' || row.peerAddress === null || person.isSelf || person.address === row.peerAddress
    );
}

/** Trust is decided on each read, because the pin and the conversation can arrive or change after the message. */
function getContentState(row, { person, pin }) {
    if (!isParticipant(row, person)) {
        return 'unreadable';
    }
    return row.contentState === 'readable' && !isPinnedSigningKey(pin, row.senderSigningKey)
        ? 'untrusted'
        : row.contentState;
}

function getDelivery({ outbox, connection }, row) {
    if (!isUnsent(row)) {
        return { deliveryState: DELIVERY_STATES_BY_RANK[row.deliveryRank ?? 0], sendError: null };
    }
    const sendError = outbox.getEntry(row.id)?.error ?? null;
    const pendingState = connection.getStatus() === 'connected' ? 'sending' : 'queued';
    return { deliveryState: sendError ? 'failed' : pendingState, sendError };
}

function groupReactions(row, reactionRows, authors) {
    const peopleByEmoji = new Map();
    for (const { authorAddress, authorSigningKey, emoji } of reactionRows.filter(({ messageId }) => messageId === row.id)) {
        const { person, pin } = authors.get(authorAddress);
        if (isParticipant(row, person) && isPinnedSigningKey(pin, authorSigningKey)) {
            peopleByEmoji.set(emoji, [...(peopleByEmoji.get(emoji) ?? []), person]);
        }
    }
    return [...peopleByEmoji].map(([emoji, people]) => ({ emoji, people }));
}

function buildMessage(session, row, authors) {
    const author = authors.get(row.senderAddress);
    const contentState = getContentState(row, author);
    const isReadable = contentState === 'readable';
    return {
        id: row.id,
        conversationId: row.conversationId,
        position: row.position,
        sender: author.person,
        isOutgoing: author.person.isSelf,
        sentAt: row.sentAt,
        kind: row.kind,
        contentState,
        text: isReadable ? row.text : '',
        files: isReadable ? JSON.parse(row.files) : [],
        replyToId: isReadable ? row.replyToId : null,
        quote: null,
        reactions: [],
        isEdited: isReadable && row.editRevisionNumber > 0,
        isUnread: row.isUnread === 1,
        ...(author.person.isSelf ? getDelivery(session, row) : { deliveryState: null, sendError: null }),
        expiresAfterSec: row.expiresAfterSec,
        expiresAt: row.expiresAt,
        viewOnce: row.viewOnce === 1,
        viewedAt: row.viewedAt ?? row.recipientViewedAt,
    };
}

/** @returns {Promise<Message[]>} The stored messages among `messageIds`, in the same order. */
export async function getMessages(session, messageIds) {
    const [rows, reactionRows] = await Promise.all([queryRows(session, messageIds), queryReactions(session, messageIds)]);
    const quotedRows = await queryRows(session, rows.map(row => row.replyToId).filter(Boolean));
    const authors = await loadAuthors(session, [
        ...[...rows, ...quotedRows].map(row => row.senderAddress),
        ...reactionRows.map(row => row.authorAddress),
    ]);
    return rows.map(row => {
        const message = buildMessage(session, row, authors);
        const quotedRow = quotedRows.find(
            ({ id, conversationId }) => id === message.replyToId && conversationId === row.conversationId,
        );
        return {
            ...message,
            quote: quotedRow ? buildMessage(session, quotedRow, authors) : null,
            reactions: groupReactions(row, reactionRows, authors),
        };
    });
}

export async function getMessage(session, messageId) {
    const [message] = await getMessages(session, [messageId]);
    return message ?? null;
}

/** Yields every sent Message of a conversation, oldest first. */
export async function* iterateMessages(session, conversationId) {
    let rows = [];
    do {
        rows = await session.database.query(
            'SELECT id, position FROM chatMessages WHERE conversationId = ? AND position > ? AND position < ? ORDER BY position LIMIT ?',
            [conversationId, rows.at(-1)?.position ?? 0, UNSENT_POSITION, ITERATION_PAGE_SIZE],
        );
        const messageIds = rows.map(row => row.id);
        yield* await getMessages(session, messageIds);
    } while (rows.length === ITERATION_PAGE_SIZE);
}

/** Returns the recipients of an outgoing message by name, each a Person with `deliveryState` and its time, `at`. */
export async function getMessageRecipients(session, messageId) {
    const recipients = await session.database.query(
        `SELECT member.address, COALESCE(receipt.state, 'sent') AS deliveryState, receipt.at
        FROM chatMessages AS message JOIN ${RECIPIENT_SOURCE} AND message.id = ? AND message.senderAddress = ? AND position < ?`,
        [messageId, session.address, UNSENT_POSITION],
    );
    return (await describeMembers(session, recipients)).sort(compareDisplayNames);
}
