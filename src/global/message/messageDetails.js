import { removeAddressTag } from '~/global/addresses';
import { formatRecipient } from '~/global/compose/recipients';
import { getFileKind } from '~/global/files/fileKinds';
import { MAX_DATA_URI_BYTES } from '~/global/files/limits';

const FORWARD_SUBJECT = /^\s*fwd?:/i;
const FAILURE_NOTICE_SENDER = /^mailer-daemon@/i;
// Smaller inline images are mostly logos and signatures.
const MIN_LISTED_IMAGE_BYTES = 64 * 2 ** 10;

/**
 * Returns the `inlineImages` that the HTML body refers to, and the `files` to list below it. A large inline image is in
 * both, because phones send photos inline and only a listed file can be saved or shared.
 */
export function splitAttachments({ html, attachments = [] }) {
    function isInline({ contentId }) {
        return Boolean(contentId) && [contentId, contentId.replace('@', '%40')].some(id => html?.includes(`cid:${id}`));
    }
    const isListed = file => !isInline(file) || getFileKind(file) !== 'image' || file.sizeBytes >= MIN_LISTED_IMAGE_BYTES;
    return {
        inlineImages: attachments.filter(file => isInline(file) && file.sizeBytes <= MAX_DATA_URI_BYTES),
        files: attachments.filter(isListed),
    };
}

/** A forward's quote is its content, not history. */
export function isForward(message) {
    return FORWARD_SUBJECT.test(message.subject);
}

/** Returns the latest readable one of `messages`. A failure notice joins its thread, but nobody reads an answer to it. */
export function findReplyTarget(messages) {
    const readableMessages = messages.filter(message => message.content);
    return readableMessages.findLast(({ from }) => !FAILURE_NOTICE_SENDER.test(from.address)) ?? readableMessages.at(-1);
}

/** Tells whether Reply all reaches more people than Reply. Bcc and list mail does not name the receiving address. */
export function canReplyAll({ content, from, isOutgoing, deliveredTo }) {
    if (isOutgoing) {
        return content.cc.length > 0;
    }
    const getMailbox = address => removeAddressTag(address.toLowerCase());
    const participants = [from.address, deliveredTo].map(getMailbox);
    return [...content.to, ...content.cc].some(({ address }) => address && !participants.includes(getMailbox(address)));
}

/** Returns the `[name, value]` lines that the gateway received. End-to-end mail has none, so its signed fields are listed. */
export function listHeaders({ content, bcc }) {
    if (content.headers.length > 0) {
        return content.headers;
    }
    const formatRecipients = recipients => recipients.map(formatRecipient).join(', ');
    const formatIds = ids =>
        ids
            .filter(Boolean)
            .map(id => `<${id}>`)
            .join(' ');
    return [
        ['From', formatRecipient(content.from)],
        ['To', formatRecipients(content.to)],
        ['Cc', formatRecipients(content.cc)],
        ['Bcc', formatRecipients(bcc)],
        ['Subject', content.subject],
        ['Date', new Date(content.sentAt).toUTCString()],
        ['Message-ID', formatIds([content.messageId])],
        ['In-Reply-To', formatIds([content.inReplyTo])],
        ['References', formatIds(content.references)],
    ].filter(([, value]) => value);
}
