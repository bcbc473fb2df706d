const MAX_PIXEL_DIMENSION = 3;
const HIDDEN_STYLE = /display\s*:\s*none|visibility\s*:\s*hidden|opacity\s*:\s*0(?![.\d])/i;
const TRACKING_PATH =
    /\/(open|opened|pixel|beacon|track|tracking|trk)(\.(gif|png|php|aspx))?\/?(\?|$)|\/(track|tracking|wf|e)\/(open|o)\b/i;
// Alternatives, in order: in double quotes, in single quotes, unquoted.
const CID_URL = /(?<=")cid:[^"]+|(?<=')cid:[^']+|cid:[^\s"'<>)&]+/gi;
const RASTER_DATA_URI = /^data:image\/(png|jpe?g|gif|webp|avif|bmp);base64,[\w+/=\s]*$/i;

/** Returns `{kind: 'remote', url}`, `{kind: 'inline', contentId}`, `{kind: 'embedded'}`, or null for anything else. */
export function parseImageSource(source) {
    if (/^(https?:)?\/\//i.test(source)) {
        return { kind: 'remote', url: source.replace(/^\/\//, 'https://') };
    }
    if (/^cid:/i.test(source)) {
        // RFC 2392 percent-encodes the Content-ID, which is ASCII.
        const contentId = source.slice('cid:'.length).replace(/%([0-7][\da-f])/gi, match => decodeURIComponent(match));
        return { kind: 'inline', contentId };
    }
    return RASTER_DATA_URI.test(source) ? { kind: 'embedded' } : null;
}

/** Returns the Set of the Content-IDs that the `cid:` URLs in `html` refer to. */
export function findReferencedContentIds(html) {
    return new Set(html.match(CID_URL)?.map(url => parseImageSource(url.trim()).contentId));
}

function readDimension(attributes, name) {
    const declaration = new RegExp(`(?:^|;)\\s*${name}\\s*:\\s*([\\d.]+)(?:px)?\\s*(?:[;!]|$)`, 'i');
    const match = attributes.style?.match(declaration) ?? attributes[name]?.match(/^\s*([\d.]+)(?:px)?\s*$/i);
    return match ? parseFloat(match[1]) : null;
}

/** Returns the size in pixels that the attributes of an img element declare; an undeclared dimension is null. */
export function readImageSize(attributes) {
    return { width: readDimension(attributes, 'width'), height: readDimension(attributes, 'height') };
}

/** A remote image is a likely tracking pixel if the reader could not see it, or if its path names open tracking. */
export function isTrackingPixel(url, attributes) {
    const dimensions = Object.values(readImageSize(attributes)).filter(dimension => dimension !== null);
    const isTiny = dimensions.length > 0 && (dimensions.includes(0) || Math.max(...dimensions) <= MAX_PIXEL_DIMENSION);
    // Responsive mail hides sized images that a media query then shows.
    const isHidden = dimensions.length === 0 && HIDDEN_STYLE.test(attributes.style ?? '');
    return isTiny || isHidden || TRACKING_PATH.test(url);
}
