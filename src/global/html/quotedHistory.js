import { Parser } from 'htmlparser2';

const QUOTE_CLASS = /\b((gmail|protonmail|tutanota|letterlock)_quote|yahoo_quoted|moz-cite-prefix)\b/;
// Outlook marks only where the history starts; everything after the marker belongs to it.
const SEPARATOR_ID = /(divRplyFwdMsg|appendonsend)$/;
const SEPARATOR_TEXT = /^-{3,20} ?Original Message ?-{3,20}$/i;
const ATTRIBUTION_END = /\b(wrote|a écrit|escribió|ha scritto|(schrieb|schreef|skrev) .{1,200})\s?:$/;
const MAX_ATTRIBUTION_LENGTH = 300;
const LINE_TAGS = new Set(['br', 'p', 'div', 'li', 'td']);
const NON_TEXT_TAGS = new Set(['style', 'script', 'title']);

function isAttribution(lineText) {
    return lineText.length <= MAX_ATTRIBUTION_LENGTH && ATTRIBUTION_END.test(lineText.trim());
}

/**
 * Returns the index in `html` at which the quoted history starts, or null if there is none.
 * Only a trailing quote after new text is history: an inline reply needs its quotes to be understood.
 */
export function findQuotedHistoryIndex(html) {
    let historyIndex = null;
    let firstTextIndex = null;
    let skippedDepth = 0;
    let isAfterSeparator = false;
    let nextLineIndex = 0;
    let line = { index: 0, text: '' };

    function markHistory(index) {
        historyIndex ??= isAttribution(line.text) ? line.index : index;
    }

    const parser = new Parser({
        onopentag(tagName, attributes) {
            const isCitation = tagName === 'blockquote' && (attributes.type === 'cite' || isAttribution(line.text));
            if (skippedDepth > 0 || NON_TEXT_TAGS.has(tagName)) {
                skippedDepth += 1;
            } else if (isCitation || QUOTE_CLASS.test(attributes.class ?? '')) {
                skippedDepth = 1;
                markHistory(parser.startIndex);
            } else if (SEPARATOR_ID.test(attributes.id ?? '')) {
                isAfterSeparator = true;
                markHistory(parser.startIndex);
            } else if (LINE_TAGS.has(tagName)) {
                nextLineIndex ??= parser.startIndex;
            }
        },
        onclosetag() {
            skippedDepth = Math.max(0, skippedDepth - 1);
        },
        ontext(text) {
            if (skippedDepth > 0 || isAfterSeparator || !text.trim()) {
                return;
            }
            line = nextLineIndex === null ? { index: line.index, text: line.text + text } : { index: nextLineIndex, text };
            nextLineIndex = null;
            firstTextIndex ??= parser.startIndex;
            isAfterSeparator = SEPARATOR_TEXT.test(text.trim());
            historyIndex = isAfterSeparator ? line.index : null;
        },
    });
    parser.end(html);
    return firstTextIndex !== null && historyIndex > firstTextIndex ? historyIndex : null;
}
