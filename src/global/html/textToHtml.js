import { escapeUTF8 } from 'entities';
import { tokenize } from 'linkifyjs';

const MAX_QUOTE_DEPTH = 10;
const QUOTE_PREFIX = new RegExp(`^(?:> ?){1,${MAX_QUOTE_DEPTH}}`);

function formatToken(token) {
    const text = escapeUTF8(token.toString());
    return token.isLink ? `<a href="${escapeUTF8(token.toHref('https'))}">${text}</a>` : text;
}

/** Groups consecutive lines by their number of leading ">" marks. */
function groupLinesByQuoteDepth(text) {
    const groups = [];
    for (const line of text.trimEnd().split(/\r\n?|\n/)) {
        const prefix = line.match(QUOTE_PREFIX)?.[0] ?? '';
        const depth = prefix.replaceAll(' ', '').length;
        if (groups.at(-1)?.depth !== depth) {
            groups.push({ depth, lines: [] });
        }
        groups.at(-1).lines.push(line.slice(prefix.length));
    }
    return groups;
}

/** Converts plain text to HTML that keeps its whitespace, links its URLs and addresses, and nests its quotes. */
export function convertTextToHtml(text) {
    let html = '';
    let openDepth = 0;
    for (const { depth, lines } of groupLinesByQuoteDepth(text)) {
        html +=
            depth > openDepth
                ? '<blockquote type="cite">'.repeat(depth - openDepth)
                : '</blockquote>'.repeat(openDepth - depth);
        const content = lines.map(line => tokenize(line).map(formatToken).join('')).join('<br>');
        html += `<div dir="auto" style="white-space:pre-wrap">${content}</div>`;
        openDepth = depth;
    }
    return html + '</blockquote>'.repeat(openDepth);
}

/** Returns the HTML body of mail content, or its text body as HTML. Neither is sanitized. */
export function getContentHtml({ html, text }) {
    return html?.trim() ? html : convertTextToHtml(text ?? '');
}
