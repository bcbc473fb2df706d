import { buildExcerpt, findMatchRanges } from '~/global/highlights';
import { convertHtmlToText } from '~/global/html/plainText';
import { findQuotedHistoryIndex } from '~/global/html/quotedHistory';

const PREVIEW_LENGTH = 140;
const PREVIEW_SOURCE_LENGTH = 4000;
// The number of characters of a subject that fit a row at a screen width of 320.
const VISIBLE_SUBJECT_LENGTH = 28;
const QUOTED_LINES = /(^.*:\s*\n)?(^>.*\n?)+/gm;
// Newsletters pad their preview text with zero-width characters.
const WHITESPACE = /(?:\s|\u00AD|\u034F|\u200B|\u200C)+/g;

/** Returns the text that the message view shows: the HTML part if there is one. */
export function getBodyText({ html, text }) {
    return (html && convertHtmlToText(html)) || text;
}

function collapseWhitespace(text) {
    return text.replace(WHITESPACE, ' ').trim();
}

/** Returns the start of `bodyText` on one line, without quoted lines and their attribution. */
export function buildPreview(bodyText) {
    const ownText = collapseWhitespace(bodyText.slice(0, PREVIEW_SOURCE_LENGTH).replace(QUOTED_LINES, ''));
    // Slicing code points cannot split a surrogate pair.
    return [...ownText.slice(0, PREVIEW_LENGTH * 2)].slice(0, PREVIEW_LENGTH).join('');
}

/** Returns the preview of mail `content`, whose text is `bodyText`. An HTML reply marks its quote with elements, not `>`. */
export function buildMailPreview({ html, inReplyTo }, bodyText) {
    const historyIndex = html && inReplyTo ? findQuotedHistoryIndex(html) : null;
    return buildPreview(historyIndex === null ? bodyText : convertHtmlToText(html.slice(0, historyIndex)));
}

/** Returns the `subject` and `preview` of a search result, each starting where its first match of `searchText` is visible. */
export function buildMatchExcerpts({ subject, preview, bodyText, fileNames }, searchText) {
    const [subjectMatch] = findMatchRanges(subject, searchText);
    return {
        subject: subjectMatch?.end > VISIBLE_SUBJECT_LENGTH ? buildExcerpt(subject, searchText) : subject,
        preview: collapseWhitespace(buildExcerpt(bodyText, searchText) ?? buildExcerpt(fileNames, searchText) ?? preview),
    };
}
