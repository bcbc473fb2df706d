import sanitizeHtml from 'sanitize-html';

import { sanitizeCss } from './css';
import { isTrackingPixel, parseImageSource } from './images';

export const MAX_NESTING_DEPTH = 200;

const LINK_SCHEME = /^(https?:\/\/|mailto:)/i;
const PRESENTATION_ATTRIBUTES = 'style class id dir lang title role align valign width height bgcolor background'.split(' ');

export const SANITIZER_OPTIONS = {
    allowedTags: [...sanitizeHtml.defaults.allowedTags, 'img', 'font', 'center', 'big', 'tt', 'strike', 'del', 'ins'],
    allowedAttributes: {
        '*': PRESENTATION_ATTRIBUTES,
        a: ['href'],
        blockquote: ['type'],
        col: ['span'],
        font: ['color', 'face', 'size'],
        img: ['src', 'alt', 'border', 'hspace', 'vspace'],
        ol: ['start', 'type'],
        table: ['border', 'cellpadding', 'cellspacing'],
        td: ['colspan', 'rowspan', 'nowrap'],
        th: ['colspan', 'rowspan', 'nowrap'],
    },
    allowedSchemes: ['http', 'https', 'mailto', 'cid', 'data'],
    nonTextTags: ['script', 'style', 'title', 'textarea', 'select', 'svg', 'math', 'template', 'iframe', 'xml', 'xmp'],
    nestingLimit: MAX_NESTING_DEPTH,
    // `sanitizeAttributes` has already tokenized the style; the library's own parser needs Node.
    parseStyleAttributes: false,
};

/** Passes every URL that an element could load through `resolveImage(source, imageAttributes)`; null removes the URL. */
export function sanitizeAttributes(tagName, attributes, resolveImage) {
    const { style, src, srcset, background, href, ...otherAttributes } = attributes;
    const imageSource = tagName === 'img' && (src?.trim() || srcset?.trim().split(/,?\s/)[0]);
    const urlAttributes = {
        style: style && sanitizeCss(style, source => resolveImage(source, {})),
        src: imageSource && resolveImage(imageSource, attributes),
        background: background && resolveImage(background.trim(), {}),
        href: LINK_SCHEME.test(href?.trim()) && href.trim(),
    };
    return { ...otherAttributes, ...Object.fromEntries(Object.entries(urlAttributes).filter(([, value]) => value)) };
}

function resolveQuotedImage(source, attributes) {
    const image = parseImageSource(source);
    return !image || (image.kind === 'remote' && isTrackingPixel(image.url, attributes)) ? null : source;
}

/**
 * Returns received HTML as a fragment to quote in outgoing mail: no scripts, style sheets or tracking pixels.
 * Other remote images remain, so display it only through `renderMailDocument`.
 */
export function sanitizeQuotedHtml(html) {
    return sanitizeHtml(html, {
        ...SANITIZER_OPTIONS,
        transformTags: {
            '*': (tagName, attributes) => ({
                tagName,
                attribs: sanitizeAttributes(tagName, attributes, resolveQuotedImage),
            }),
        },
    });
}
