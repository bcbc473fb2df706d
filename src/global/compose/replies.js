import { removeAddressTag } from '~/global/addresses';
import { convertHtmlToText } from '~/global/html/plainText';
import { sanitizeQuotedHtml } from '~/global/html/sanitizer';
import { getContentHtml } from '~/global/html/textToHtml';
import { splitAttachments } from '~/global/message/attachments';

import { createDraft } from './draft';
import { convertEditorHtmlToMailHtml, convertTextToEditorHtml } from './editorHtml';
import { formatRecipient, formatRecipients, normalizeRecipients } from './recipients';

const MAX_REFERENCE_COUNT = 20;
const REPLY_PREFIX = /^(re|aw|sv)\s*:/i;
const FORWARD_PREFIX = /^fwd?\s*:/i;

export function isForward({ subject }) {
    return FORWARD_PREFIX.test(subject.trimStart());
}

/** The SMTP envelope decides, because Bcc and list mail do not name the alias in a header. */
export function getMailAlias({ aliasId, isOutgoing, from, deliveredTo }) {
    return aliasId ? { id: aliasId, address: removeAddressTag(isOutgoing ? from.address : deliveredTo) } : null;
}

/** UTC keeps the device's time zone out of the mail. */
function formatQuoteTime(mail) {
    const time = new Date(Date.parse(mail.content.sentAt) || mail.receivedAt);
    return time.toUTCString().replace(/:\d\d GMT$/, ' UTC');
}

function getQuotedBody(content) {
    const html = sanitizeQuotedHtml(getContentHtml(content));
    return {
        html,
        text: content.text?.trim() || convertHtmlToText(html),
        attachments: splitAttachments({ html, attachments: content.attachments }).inlineImages,
    };
}

function buildHeadingHtml(heading) {
    return convertEditorHtmlToMailHtml(convertTextToEditorHtml(heading));
}

function buildReplyQuote(mail, translate) {
    const { html, text, attachments } = getQuotedBody(mail.content);
    const heading = translate('quote.attribution', { time: formatQuoteTime(mail), sender: formatRecipient(mail.from) });
    return {
        // Most mail clients collapse an element of the class `gmail_quote`.
        html: `<div class="letterlock_quote gmail_quote">${buildHeadingHtml(heading)}<blockquote type="cite">${html}</blockquote></div>`,
        text: [heading, ...text.split(/\r?\n/).map(line => `> ${line}`)].join('\n'),
        attachments,
    };
}

function buildForwardQuote(mail, translate) {
    const { html, text, attachments } = getQuotedBody(mail.content);
    const headerValues = {
        from: formatRecipient(mail.from),
        date: formatQuoteTime(mail),
        subject: mail.subject,
        to: formatRecipients(mail.content.to),
        cc: formatRecipients(mail.content.cc),
    };
    const headerLines = Object.entries(headerValues)
        .filter(([, value]) => value)
        .map(([name, value]) => `${translate(`fields.${name}`)}: ${value}`);
    const heading = [translate('quote.forwarded'), ...headerLines].join('\n');
    return { html: `${buildHeadingHtml(heading)}<br />${html}`, text: `${heading}\n\n${text}`, attachments };
}

/** Keeps the thread's first id and its most recent ones, as RFC 5537 describes. */
function buildReferences({ references, inReplyTo, messageId }) {
    const [firstId, ...laterIds] = [...new Set([...references, inReplyTo, messageId])].filter(Boolean);
    return firstId ? [firstId, ...laterIds.slice(1 - MAX_REFERENCE_COUNT)] : [];
}

function getReplyRecipients({ content, from, isOutgoing, deliveredTo }, { replyAll, ownAddresses }) {
    const authors = content.replyTo.length > 0 ? content.replyTo : [from];
    const to = normalizeRecipients(isOutgoing ? content.to : authors);
    if (!replyAll) {
        return { to };
    }
    const ownMailboxes = new Set([...ownAddresses, removeAddressTag(deliveredTo ?? from.address)]);
    const isOtherPerson = ({ address }) => !ownMailboxes.has(removeAddressTag(address));
    const cc = normalizeRecipients([...content.to, ...content.cc])
        .filter(isOtherPerson)
        .filter(({ address }) => !to.some(recipient => recipient.address === address));
    // A note to self has no other person to address.
    return { to: to.some(isOtherPerson) ? to.filter(isOtherPerson) : to, cc };
}

/** `translate` looks up a string of the `compose` namespace. */
export function createReplyDraft(mail, { replyAll = false, ownAddresses, translate }) {
    return createDraft({
        ...getReplyRecipients(mail, { replyAll, ownAddresses }),
        alias: getMailAlias(mail),
        subject: REPLY_PREFIX.test(mail.subject) ? mail.subject : `Re: ${mail.subject}`,
        quote: buildReplyQuote(mail, translate),
        inReplyTo: mail.content.messageId || null,
        references: buildReferences(mail.content),
    });
}

export function createForwardDraft(mail, { translate }) {
    const quote = buildForwardQuote(mail, translate);
    return createDraft({
        alias: getMailAlias(mail),
        subject: isForward(mail) ? mail.subject : `Fwd: ${mail.subject}`,
        quote,
        attachments: mail.content.attachments
            .filter(attachment => !quote.attachments.includes(attachment))
            .map(attachment => ({ ...attachment, contentId: null })),
    });
}
