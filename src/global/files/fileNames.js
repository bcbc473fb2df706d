// File systems allow 255 bytes; the remainder leaves room for the extension and a duplicate counter.
const MAX_STEM_BYTES = 200;
const DEFAULT_STEM = 'file';
const GENERIC_CONTENT_TYPE = 'application/octet-stream';
// Path separators, characters that Windows reserves, control characters, lone surrogates and bidirectional overrides.
const UNSAFE_CHARACTERS = /[/\\:*?"<>|\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;
const EXTENSIONS_BY_CONTENT_TYPE = new Map([
    ['application/pdf', '.pdf'],
    ['image/avif', '.avif'],
    ['image/gif', '.gif'],
    ['image/heic', '.heic'],
    ['image/heif', '.heif'],
    ['image/jpeg', '.jpg'],
    ['image/png', '.png'],
    ['image/webp', '.webp'],
    ['message/delivery-status', '.txt'],
    ['message/rfc822', '.eml'],
    ['text/calendar', '.ics'],
    ['text/html', '.html'],
    ['text/plain', '.txt'],
    ['text/vcard', '.vcf'],
    ['video/mp4', '.mp4'],
    ['video/quicktime', '.mov'],
]);

export function splitFileName(fileName) {
    const extension = fileName.match(/\.[a-z\d]{1,16}$/i)?.[0] ?? '';
    return { stem: fileName.slice(0, fileName.length - extension.length), extension };
}

function countUtf8Bytes(text) {
    return encodeURIComponent(text).replace(/%../g, '_').length;
}

function truncateToBytes(text, maxBytes) {
    const characters = Array.from(text).slice(0, maxBytes);
    while (countUtf8Bytes(characters.join('')) > maxBytes) {
        characters.pop();
    }
    return characters.join('');
}

/** Reduces a sender-controlled `fileName` to one visible path segment that keeps its real extension. */
export function sanitizeFileName(fileName) {
    const visibleName = String(fileName).replace(UNSAFE_CHARACTERS, '_').trim();
    const { stem, extension } = splitFileName(visibleName);
    return (truncateToBytes(stem.replace(/^[.\s]+/, ''), MAX_STEM_BYTES) || DEFAULT_STEM) + extension;
}

/** Returns the name under which a file is shown and saved. An unnamed mail part gets one from its `contentType`. */
export function getSafeFileName({ fileName, contentType }) {
    return fileName ? sanitizeFileName(fileName) : DEFAULT_STEM + (EXTENSIONS_BY_CONTENT_TYPE.get(contentType) ?? '');
}

/** Many mail senders label every attachment as generic binary data, so the extension then decides the type. */
export function getContentType({ fileName, contentType }) {
    if (contentType && contentType !== GENERIC_CONTENT_TYPE) {
        return contentType;
    }
    const extension = splitFileName(String(fileName)).extension.toLowerCase().replace('.jpeg', '.jpg');
    const contentTypes = [...EXTENSIONS_BY_CONTENT_TYPE.keys()];
    return contentTypes.find(type => EXTENSIONS_BY_CONTENT_TYPE.get(type) === extension) ?? GENERIC_CONTENT_TYPE;
}
