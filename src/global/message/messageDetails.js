import { formatRecipient } from '~/global/compose/recipients';

const FORWARD_SUBJECT = /^\s*fwd?:/i;

/** Splits attachments into `inlineImages`, which the HTML body shows, and the `files` to list below it. */
export function splitAttachments({ html, attachments = [] }) {
    function isInline({ contentId }) {
        return Boolean(contentId) && [contentId, contentId.replace('@', '%40')].some(id => html?.includes(`cid:${id}`));
    }
    return { inlineImages: attachments.filter(isInline), files: attachments.filter(attachment => !isInline(attachment)) };
}

/** A forward's quote is its content, not history. */
export function isForward(message) {
    return FORWARD_SUBJECT.test(message.subject);
}

export function hasSeveralRecipients({ content }) {
    return content.to.length + content.cc.length > 1;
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
