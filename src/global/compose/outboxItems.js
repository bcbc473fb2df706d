import { SEND_MAIL } from './drafts';
import { discardMail, isPartlyDelivered } from './queuedMail';
import { applyContactNames } from './recipientNames';
import { listRecipients } from './recipients';
import { listRefusedResults } from './sendRequest';

/**
 * An outbox entry as the user sees it.
 *
 * @typedef {object} OutboxItem
 * @property {string} id
 * @property {string} kind `outgoingMail`, `chatMessage`, or the part of the entry's type before the dot.
 * @property {'queued' | 'sending' | 'failed' | 'partlyDelivered'} state
 * @property {boolean} wasAttempted
 * @property {number} createdAt
 * @property {object | null} error
 * @property {string} [conversationId] Of a chat message. Its text is left out, because the messenger can be locked.
 * @property {{subject: string, recipients: object[], refusedRecipients: object[], storageKeys: string[]}} [mail]
 */

const SEND_CHAT_MESSAGE = 'chat.send';
// Key pins and receipts, which the app queues without a user action.
const AUTOMATIC_ENTRY_TYPES = ['record.create', 'chat.delivered', 'chat.read'];

function isListedEntry({ type, error }) {
    return type === SEND_MAIL || type === SEND_CHAT_MESSAGE || error !== null;
}

function describeMail({ payload: { draft, content }, error }) {
    const recipients = listRecipients(draft);
    return {
        subject: content.subject,
        recipients,
        storageKeys: content.attachments.map(attachment => attachment.storageKey),
        refusedRecipients: listRefusedResults(error?.details.results ?? []).map(result => ({
            ...recipients.find(recipient => recipient.address === result.address),
            ...result,
        })),
    };
}

function describeEntry(entry) {
    const { id, type, wasAttempted, createdAt, error } = entry;
    const item = { id, wasAttempted, createdAt, error, state: isPartlyDelivered(entry) ? 'partlyDelivered' : entry.state };
    if (type === SEND_MAIL) {
        return { ...item, kind: 'outgoingMail', mail: describeMail(entry) };
    }
    if (type === SEND_CHAT_MESSAGE) {
        return { ...item, kind: 'chatMessage', conversationId: entry.payload.conversationId };
    }
    return { ...item, kind: type.split('.')[0] };
}

/**
 * Lists mail, chat messages and whatever has failed, newest first. The user's other changes are only counted.
 *
 * @returns {{items: OutboxItem[], pendingChangeCount: number}}
 */
export function getOutboxItems(session) {
    const entries = session.outbox.getEntries();
    // The draft saves in the queue of a mail are part of sending it.
    const mailQueues = entries.filter(entry => entry.type === SEND_MAIL).map(entry => entry.queue);
    const otherEntries = entries.filter(entry => !isListedEntry(entry) && !mailQueues.includes(entry.queue));
    return {
        items: entries.filter(isListedEntry).map(describeEntry).reverse(),
        pendingChangeCount: otherEntries.filter(entry => !AUTOMATIC_ENTRY_TYPES.includes(entry.type)).length,
    };
}

async function applyContactNamesToItem(session, item) {
    if (!item.mail) {
        return item;
    }
    const recipients = await applyContactNames(session, item.mail.recipients);
    const refusedRecipients = await applyContactNames(session, item.mail.refusedRecipients);
    return { ...item, mail: { ...item.mail, recipients, refusedRecipients } };
}

/** Returns the result of `getOutboxItems` for display, with each recipient under its contact's name if it has one. */
export async function getDisplayedOutbox(session) {
    const { items, pendingChangeCount } = getOutboxItems(session);
    return { items: await Promise.all(items.map(item => applyContactNamesToItem(session, item))), pendingChangeCount };
}

export async function retryOutboxItem(session, itemId) {
    await session.outbox.retry(itemId);
    await session.connection.refresh();
}

export function discardOutboxItem(session, { id, mail }) {
    return mail ? discardMail(session, id) : session.outbox.discard(id);
}
