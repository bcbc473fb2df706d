import { escapeAttribute } from 'entities';
import { Parser } from 'htmlparser2';
import sanitizeHtml from 'sanitize-html';

import { sanitizeCss } from './css';
import { buildBaseStyleSheet, INLINE_IMAGE_CLASS, LAYOUT_STYLE_SHEET, PLACEHOLDER_CLASS } from './documentStyles';
import { isTrackingPixel, parseImageSource, readImageSize } from './images';
import { sanitizeAttributes, SANITIZER_OPTIONS } from './sanitizer';

const CONTENT_SECURITY_POLICY =
    "default-src 'none'; script-src 'none'; img-src data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'";

// An image is inlined once per reference, so a small mail could otherwise expand without bound.
const MAX_INLINED_CHARACTER_COUNT = 40 * 2 ** 20;
const MAX_FIXED_PLACEHOLDER_WIDTH = 200;
const COLOR_DECLARATION = /(?:^|[\s;{])(?:color|background(?:-color|-image)?)\s*:(?!\s*(?:inherit|transparent|none))/i;

/** Replaces each image source by its loaded data URI, and records what the mail refers to. */
function createImageResolver({ remoteImages, inlineImages }) {
    const remoteUrls = new Set();
    const trackerUrls = new Set();
    let inlinedCharacterCount = 0;

    function findDataUri(source, attributes) {
        const image = parseImageSource(source);
        switch (image?.kind) {
            case 'embedded':
                return source;
            case 'inline':
                return inlineImages.get(image.contentId);
            case 'remote':
                (isTrackingPixel(image.url, attributes) ? trackerUrls : remoteUrls).add(image.url);
                return trackerUrls.has(image.url) ? null : remoteImages.get(image.url);
            default:
                return null;
        }
    }

    return {
        resolveImage(source, attributes = {}) {
            const dataUri = findDataUri(source, attributes);
            inlinedCharacterCount += dataUri?.length ?? 0;
            return inlinedCharacterCount <= MAX_INLINED_CHARACTER_COUNT ? dataUri : null;
        },
        listReferences: () => ({
            remoteImageUrls: [...remoteUrls].filter(url => !trackerUrls.has(url)),
            trackerCount: trackerUrls.size,
        }),
    };
}

function extractPageStyle(html) {
    const pageStyle = { styleSheets: [], bodyAttributes: {} };
    let isInStyleElement = false;
    new Parser({
        onopentag(tagName, attributes) {
            isInStyleElement = tagName === 'style' && attributes.media !== 'print';
            if (isInStyleElement) {
                pageStyle.styleSheets.push('');
            } else if (tagName === 'body') {
                pageStyle.bodyAttributes = { ...attributes, ...pageStyle.bodyAttributes };
            }
        },
        ontext(text) {
            if (isInStyleElement) {
                pageStyle.styleSheets.push(pageStyle.styleSheets.pop() + text);
            }
        },
        onclosetag() {
            isInStyleElement = false;
        },
    }).end(html);
    return pageStyle;
}

/** Keeps the declared size of an image that is not loaded, so the layout does not move when it loads. */
function buildImagePlaceholder(attributes, originalAttributes) {
    if (isTrackingPixel(originalAttributes.src ?? '', originalAttributes)) {
        return { tagName: 'span', attribs: {} };
    }
    const { width, height } = readImageSize(attributes);
    const isInline = parseImageSource(originalAttributes.src ?? '')?.kind === 'inline';
    const declarations = [
        width && (width > MAX_FIXED_PLACEHOLDER_WIDTH ? `width:100%;max-width:${width}px` : `width:${width}px`),
        height && (width ? `aspect-ratio:${width}/${height};padding:0` : `height:${height}px;padding:0`),
        attributes.style,
    ];
    return {
        tagName: 'span',
        attribs: {
            class: [PLACEHOLDER_CLASS, isInline && INLINE_IMAGE_CLASS, attributes.class].filter(Boolean).join(' '),
            style: declarations.filter(Boolean).join(';'),
        },
        text: attributes.alt,
    };
}

function declaresColor(attributes) {
    return (
        Boolean(attributes.bgcolor || attributes.color || attributes.text) || COLOR_DECLARATION.test(attributes.style ?? '')
    );
}

function sanitizeBody(html, resolveImage) {
    let hasColors = false;
    const bodyHtml = sanitizeHtml(html, {
        ...SANITIZER_OPTIONS,
        allowedAttributes: { ...SANITIZER_OPTIONS.allowedAttributes, a: ['href', 'data-href'] },
        onOpenTag(_, attributes) {
            hasColors ||= declaresColor(attributes);
        },
        // One transform per tag: the library ignores the `text` that a wildcard transform returns.
        transformTags: Object.fromEntries(SANITIZER_OPTIONS.allowedTags.map(tagName => [tagName, transformElement])),
    });
    return { bodyHtml, hasColors };

    function transformElement(tagName, originalAttributes) {
        const attributes = sanitizeAttributes(tagName, originalAttributes, resolveImage);
        if (tagName === 'img' && !attributes.src) {
            return buildImagePlaceholder(attributes, originalAttributes);
        }
        // With the URL in `href`, a web view may connect to its host as soon as a finger touches the link.
        const linkAttributes = attributes.href ? { href: '#', 'data-href': attributes.href } : {};
        delete attributes['data-href'];
        return { tagName, attribs: { ...attributes, ...linkAttributes } };
    }
}

function formatBodyAttributes(attributes) {
    return ['style', 'class', 'id', 'dir', 'bgcolor', 'background', 'text']
        .filter(name => attributes[name])
        .map(name => `${name}="${escapeAttribute(attributes[name])}"`)
        .join(' ');
}

/**
 * Builds the complete document that `HtmlView` shows. It can run no script and make no request: its only images are
 * the data URIs in `remoteImages` (a Map by URL) and `inlineImages` (a Map by Content-ID).
 *
 * @param options.appearance `{themeColors, lightColors, fontScale}`; mail with its own colours gets `lightColors`.
 * @returns `{documentHtml, hasOwnColors, remoteImageUrls, trackerCount}`
 */
export function renderMailDocument(html, { appearance, remoteImages = new Map(), inlineImages = new Map() }) {
    const { resolveImage, listReferences } = createImageResolver({ remoteImages, inlineImages });
    const { styleSheets, bodyAttributes } = extractPageStyle(html);
    const { bodyHtml, hasColors } = sanitizeBody(html, resolveImage);
    const mailStyleSheets = styleSheets.map(css => sanitizeCss(css, resolveImage));
    const hasOwnColors = hasColors || mailStyleSheets.some(css => COLOR_DECLARATION.test(css));
    const allStyleSheets = [buildBaseStyleSheet(appearance, hasOwnColors), ...mailStyleSheets, LAYOUT_STYLE_SHEET];

    const documentHtml = [
        '<!doctype html><html><head><meta charset="utf-8">',
        `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
        '<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1">',
        ...allStyleSheets.map(css => `<style>${css}</style>`),
        `</head><body ${formatBodyAttributes({ dir: 'auto', ...sanitizeAttributes('body', bodyAttributes, resolveImage) })}>`,
        bodyHtml,
        '</body></html>',
    ].join('');
    return { documentHtml, hasOwnColors, ...listReferences() };
}
