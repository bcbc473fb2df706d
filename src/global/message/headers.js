import { formatRecipient, formatRecipients } from '~/global/compose/recipients';

function formatMessageIds(messageIds) {
    return messageIds
        .filter(Boolean)
        .map(messageId => `<${messageId}>`)
        .join(' ');
}

/** Returns the `[name, value]` lines that the gateway received. End-to-end mail has none, so its signed fields are listed. */
export function listHeaders({ content, bcc }) {
    if (content.headers.length > 0) {
        return content.headers;
    }
    return [
        ['From', formatRecipient(content.from)],
        ['To', formatRecipients(content.to)],
        ['Cc', formatRecipients(content.cc)],
        ['Bcc', formatRecipients(bcc)],
        ['Subject', content.subject],
        ['Date', new Date(content.sentAt).toUTCString()],
        ['Message-ID', formatMessageIds([content.messageId])],
        ['In-Reply-To', formatMessageIds([content.inReplyTo])],
        ['References', formatMessageIds(content.references)],
    ].filter(([, value]) => value);
}
