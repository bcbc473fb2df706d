import { escapeUTF8 } from 'entities';
import sanitizeHtml from 'sanitize-html';

const EDITOR_HTML_OPTIONS = {
    allowedTags: [
        'p',
        'br',
        'b',
        'i',
        'u',
        's',
        'code',
        'ul',
        'ol',
        'li',
        'blockquote',
        'a',
        'h1',
        'h2',
        'h3',
        'h4',
        'h5',
        'h6',
    ],
    allowedAttributes: { a: ['href'] },
    allowedSchemes: ['http', 'https', 'mailto'],
    transformTags: {
        a: (tagName, { href = '' }) => ({ tagName, attribs: { href: normalizeLinkUrl(href) ?? '' } }),
    },
};

/** Returns the absolute URL for a typed link, or null if `text` is neither a web address nor a mail address. */
export function normalizeLinkUrl(text) {
    const url = text.trim();
    if (/^(https?:\/\/|mailto:)\S+$/i.test(url)) {
        return url;
    }
    if (/^[^\s/:@]+@[^\s/:@]+\.[^\s/:@]+$/.test(url)) {
        return `mailto:${url}`;
    }
    return /^[^\s/:@]+\.[^\s/:@.]+(:\d+)?([/?#]\S*)?$/.test(url) ? `https://${url}` : null;
}

export function hasText(html) {
    return html.replace(/<[^>]*>/g, '').trim() !== '';
}

/** Reduces the editor's output to text formatting. A pasted image is dropped, because the editor would download it again. */
export function sanitizeEditorHtml(html) {
    const sanitizedHtml = sanitizeHtml(html, EDITOR_HTML_OPTIONS).trim();
    return hasText(sanitizedHtml) ? sanitizedHtml : '';
}

/** The editor represents each line as a paragraph, and an empty line as a line break. */
export function convertTextToEditorHtml(text) {
    const lines = text ? text.split('\n') : [];
    return lines.map(line => (line ? `<p>${escapeUTF8(line)}</p>` : '<br />')).join('');
}

/** Mail clients add margins to paragraphs, so each of the editor's lines is sent as a `div`. */
export function convertEditorHtmlToMailHtml(html) {
    return sanitizeEditorHtml(html).replaceAll('<p>', '<div dir="auto">').replaceAll('</p>', '</div>');
}
