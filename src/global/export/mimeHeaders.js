import { getSafeFileName } from '~/global/files/fileNames';

// Printable ASCII words separated by single spaces, short enough for one line of at most 998 characters.
const PLAIN_VALUE = /^(?=.{0,900}$)([!-~]+( [!-~]+)*)?$/;
// Eleven code points are at most 44 bytes, which keeps an encoded word within its limit of 75 characters.
const ENCODED_WORD_TEXT = /[^]{1,11}/gu;
const MAX_DISPLAY_NAME_LENGTH = 150;
const HEADER_NAME = /^[!-9;-~]+$/;
const REBUILT_HEADER_NAME =
    /^(from|to|cc|bcc|reply-to|subject|date|message-id|in-reply-to|references|mime-version|content-.*|(x-)?status|x-letterlock-.*)$/i;
// RFC 2046 forbids base64 for the composite types.
const DISCRETE_MEDIA_TYPE = /^(?!message\/|multipart\/)[\w.+-]+\/[\w.+-]+/i;

function encodeWord(cipher, text) {
    return `=?utf-8?B?${cipher.encodeBase64(cipher.encodeUtf8(text))}?=`;
}

function isPlainValue(text) {
    return PLAIN_VALUE.test(text) && !text.includes('=?');
}

function encodeText(cipher, text) {
    if (isPlainValue(text)) {
        return text;
    }
    const words = text.match(ENCODED_WORD_TEXT).map(part => encodeWord(cipher, part));
    return words.join('\n ');
}

function encloseInBrackets(identifier) {
    return `<${identifier.replace(/[\s<>\p{Cc}]/gu, '')}>`;
}

function formatPerson(cipher, { name, address }) {
    const displayName = Array.from(name.replace(/\p{Cc}/gu, ' '))
        .slice(0, MAX_DISPLAY_NAME_LENGTH)
        .join('');
    // Parsers disagree on the space between two encoded words of a display name, so it is never split.
    const phrase = isPlainValue(displayName)
        ? `"${displayName.replace(/["\\]/g, '\\$&')}"`
        : encodeWord(cipher, displayName);
    return name ? `${phrase} ${encloseInBrackets(address)}` : encloseInBrackets(address);
}

/** Formats `[name, value]` pairs as header lines, and omits those with an empty value. */
function formatHeaders(headers) {
    return headers
        .filter(([, value]) => value)
        .map(([name, value]) => `${name}: ${value}\n`)
        .join('');
}

/** Returns every header of `message` except those that describe its body. */
export function formatMessageHeaders(cipher, message) {
    const { content } = message;
    const formatPeople = people =>
        people
            .filter(person => person.address)
            .map(person => formatPerson(cipher, person))
            .join(',\n ');
    const originalHeaders = content.headers
        .filter(([name]) => HEADER_NAME.test(name) && !REBUILT_HEADER_NAME.test(name))
        .map(([name, value]) => [name, encodeText(cipher, value.replace(/\s+/g, ' ').trim())]);

    return formatHeaders([
        ...originalHeaders,
        ['From', formatPeople([content.from])],
        ['To', formatPeople(content.to)],
        ['Cc', formatPeople(content.cc)],
        ['Bcc', formatPeople(message.bcc)],
        ['Reply-To', formatPeople(content.replyTo)],
        ['Subject', encodeText(cipher, content.subject)],
        ['Date', new Date(content.sentAt).toUTCString().replace('GMT', '+0000')],
        ['Message-ID', content.messageId && encloseInBrackets(content.messageId)],
        ['In-Reply-To', content.inReplyTo && encloseInBrackets(content.inReplyTo)],
        ['References', content.references.map(encloseInBrackets).join('\n ')],
        ['Status', message.isRead ? 'RO' : 'O'],
        ['X-Status', message.isStarred && 'F'],
        ['X-Letterlock-Folder', message.folder],
        ['MIME-Version', '1.0'],
    ]);
}

export function formatAttachmentHeaders(attachment, disposition) {
    // RFC 2231 also reserves the four characters that `encodeURIComponent` leaves.
    const fileName = encodeURIComponent(getSafeFileName(attachment)).replace(
        /['()*]/g,
        character => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
    );
    return formatHeaders([
        ['Content-Type', DISCRETE_MEDIA_TYPE.exec(attachment.contentType)?.[0] ?? 'application/octet-stream'],
        ['Content-Disposition', `${disposition};\n filename*=utf-8''${fileName}`],
        ['Content-ID', attachment.contentId && encloseInBrackets(attachment.contentId)],
        ['Content-Transfer-Encoding', 'base64'],
    ]);
}
