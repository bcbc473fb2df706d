import { Parser } from 'htmlparser2';

const NON_TEXT_TAGS = new Set(['title', 'style', 'script', 'template', 'svg', 'select', 'xml']);
const PARAGRAPH_TAGS = new Set(['p', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'blockquote', 'pre', 'ul', 'ol', 'dl', 'hr']);
const LINE_TAGS = new Set(['div', 'li', 'tr', 'table', 'dt', 'dd', 'section', 'article', 'header', 'footer', 'center']);
const CELL_TAGS = new Set(['td', 'th']);

const HIDDEN_STYLE = /display\s*:\s*none/i;
// Newsletters pad their preview text with soft hyphens and zero-width characters between spaces.
const WHITESPACE_RUN = /\s[\s\u00ad\u034f\u200b\u200c]*/g;

function countLineBreaks(tagName) {
    if (PARAGRAPH_TAGS.has(tagName)) {
        return 2;
    }
    return LINE_TAGS.has(tagName) ? 1 : 0;
}

/**
 * Extracts the visible text of `html` in one streaming pass, so the nesting depth is not limited by the call stack.
 * With `includeLinkUrls`, a link's URL follows its text, as the plain-text part of outgoing mail needs.
 */
export function convertHtmlToText(html, { includeLinkUrls = false } = {}) {
    const parts = [];
    const openElements = [{ isHidden: false, isPreformatted: false }];
    let pendingLineBreakCount = 0;
    let pendingSpace = '';
    let pendingMarker = '';

    function appendText(text) {
        if (parts.length > 0) {
            parts.push('\n'.repeat(Math.min(pendingLineBreakCount, 2)) || pendingSpace);
        }
        parts.push(pendingMarker + text);
        pendingLineBreakCount = 0;
        pendingSpace = '';
        pendingMarker = '';
    }

    function separateBlock(tagName) {
        pendingLineBreakCount = Math.max(pendingLineBreakCount, countLineBreaks(tagName));
    }

    function handleOpenTag(tagName, attributes) {
        const parent = openElements.at(-1);
        const isHidden = parent.isHidden || NON_TEXT_TAGS.has(tagName) || HIDDEN_STYLE.test(attributes.style ?? '');
        const isPreformatted = parent.isPreformatted || tagName === 'pre';
        openElements.push({ tagName, isHidden, isPreformatted, href: attributes.href, itemCount: 0 });
        if (isHidden) {
            return;
        }
        separateBlock(tagName);
        if (tagName === 'br') {
            pendingLineBreakCount += 1;
        } else if (tagName === 'li') {
            parent.itemCount += 1;
            pendingMarker = parent.tagName === 'ol' ? `${parent.itemCount}. ` : '• ';
        } else if (CELL_TAGS.has(tagName)) {
            pendingSpace = ' ';
        }
    }

    function handleText(text) {
        const { isHidden, isPreformatted } = openElements.at(-1);
        if (isHidden) {
            return;
        }
        if (isPreformatted) {
            appendText(text);
            return;
        }
        const collapsedText = text.replace(WHITESPACE_RUN, ' ');
        if (collapsedText.startsWith(' ')) {
            pendingSpace = ' ';
        }
        if (collapsedText.trim()) {
            appendText(collapsedText.trim());
            pendingSpace = collapsedText.endsWith(' ') ? ' ' : '';
        }
    }

    function handleCloseTag(tagName) {
        // A tag that the input ends in is closed without having been opened.
        if (openElements.at(-1).tagName !== tagName) {
            return;
        }
        const { isHidden, href } = openElements.pop();
        if (isHidden) {
            return;
        }
        if (includeLinkUrls && tagName === 'a' && href && parts.at(-1) !== href.replace(/^mailto:/, '')) {
            parts.push(` <${href}>`);
        }
        separateBlock(tagName);
    }

    // The parser reports each character reference separately; whitespace is collapsed across a whole run of text.
    let textRun = '';
    function flushTextRun() {
        if (textRun) {
            handleText(textRun);
            textRun = '';
        }
    }

    new Parser({
        ontext(text) {
            textRun += text;
        },
        onopentag(tagName, attributes) {
            flushTextRun();
            handleOpenTag(tagName, attributes);
        },
        onclosetag(tagName) {
            flushTextRun();
            handleCloseTag(tagName);
        },
        onend: flushTextRun,
    }).end(html);
    return parts.join('');
}
