import { convertHtmlToText } from '~/global/html/plainText';

const PREVIEW_LENGTH = 140;
const PREVIEW_SOURCE_LENGTH = 4000;
const QUOTED_LINES = /(^.*:\s*\n)?(^>.*\n?)+/gm;
// Newsletters pad their preview text with zero-width characters.
const WHITESPACE = /(?:\s|\u00AD|\u034F|\u200B|\u200C)+/g;

/** Returns the text that the message view shows: the HTML part if there is one. */
export function getBodyText({ html, text }) {
    return (html && convertHtmlToText(html)) || text;
}

export function collapseWhitespace(text) {
    return text.replace(WHITESPACE, ' ').trim();
}

/** Returns the start of `bodyText` on one line, without quoted lines and their attribution. */
export function buildPreview(bodyText) {
    const ownText = collapseWhitespace(bodyText.slice(0, PREVIEW_SOURCE_LENGTH).replace(QUOTED_LINES, ''));
    // Slicing code points cannot split a surrogate pair.
    return [...ownText.slice(0, PREVIEW_LENGTH * 2)].slice(0, PREVIEW_LENGTH).join('');
}
