import { concat } from 'hpke';

import { buildOrientationSegment, readOrientation } from './exif';

const MARKER_PREFIX = 0xff;
const MARKER_BYTES = 2;
// A marker and a length.
const SEGMENT_HEADER_BYTES = 4;
const MAX_SEGMENT_COUNT = 2000;

const START_OF_IMAGE = 0xffd8;
const END_OF_IMAGE = 0xffd9;
const START_OF_SCAN = 0xffda;
const START_OF_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
// Markers from APP0 upward are application data and comments.
const JFIF_MARKER = 0xffe0;
const EXIF_MARKER = 0xffe1;
const ICC_MARKER = 0xffe2;
const ADOBE_MARKER = 0xffee;
const ICC_IDENTIFIER = 'ICC_PROFILE';

/** Returns the offset of the marker after the entropy-coded data at `startOffset`, or `bytes.length` if there is none. */
function findScanEnd(bytes, startOffset) {
    // In a scan, 0x00 after MARKER_PREFIX is byte stuffing, and 0xd0 to 0xd7 are restart markers.
    const continuesScan = code => code === 0 || (code >= 0xd0 && code <= 0xd7);
    let offset = bytes.indexOf(MARKER_PREFIX, startOffset);
    while (offset !== -1 && continuesScan(bytes[offset + 1])) {
        offset = bytes.indexOf(MARKER_PREFIX, offset + MARKER_BYTES);
    }
    return offset === -1 ? bytes.length : offset;
}

/** Splits `bytes` into its segments from SOI to EOI. Returns null if it is not a complete JPEG. */
function splitSegments(bytes) {
    const readUint16 = offset => bytes[offset] * 256 + bytes[offset + 1];
    if (readUint16(0) !== START_OF_IMAGE) {
        return null;
    }
    const segments = [{ marker: START_OF_IMAGE, bytes: bytes.subarray(0, MARKER_BYTES) }];
    let offset = MARKER_BYTES;
    while (bytes[offset] === MARKER_PREFIX && segments.length < MAX_SEGMENT_COUNT) {
        // Fill bytes may precede a marker.
        while (bytes[offset + 1] === MARKER_PREFIX) {
            offset += 1;
        }
        const marker = readUint16(offset);
        if (marker === END_OF_IMAGE) {
            return [...segments, { marker, bytes: bytes.subarray(offset, offset + MARKER_BYTES) }];
        }
        if (offset + SEGMENT_HEADER_BYTES > bytes.length) {
            return null;
        }
        const contentEndOffset = offset + MARKER_BYTES + readUint16(offset + MARKER_BYTES);
        const endOffset = marker === START_OF_SCAN ? findScanEnd(bytes, contentEndOffset) : contentEndOffset;
        segments.push({ marker, bytes: bytes.subarray(offset, endOffset) });
        offset = endOffset;
    }
    return null;
}

/** JFIF, Adobe's colour transform and the ICC profile are the only application data that affects how pixels are decoded. */
function isNeededForDecoding({ marker, bytes }) {
    if (marker === ICC_MARKER) {
        // The index of the images after EOI has the same marker.
        const identifier = bytes.subarray(SEGMENT_HEADER_BYTES, SEGMENT_HEADER_BYTES + ICC_IDENTIFIER.length);
        return String.fromCharCode(...identifier) === ICC_IDENTIFIER;
    }
    return marker <= JFIF_MARKER || marker === ADOBE_MARKER;
}

/**
 * Drops the EXIF, XMP, IPTC and comment segments without decoding the image, and whatever follows EOI: a motion photo's
 * video has a GPS position of its own. Returns null if `bytes` is not a complete JPEG.
 */
export function removeJpegMetadata(bytes, { keepsOrientation }) {
    function listKeptParts(segment) {
        if (isNeededForDecoding(segment)) {
            return [segment.bytes];
        }
        const orientation = keepsOrientation && segment.marker === EXIF_MARKER && readOrientation(segment.bytes);
        return orientation ? [buildOrientationSegment(orientation)] : [];
    }

    const segments = splitSegments(bytes);
    return segments && concat(...segments.flatMap(listKeptParts));
}

export function getJpegDimensions(bytes) {
    const frame = splitSegments(bytes).find(({ marker }) => START_OF_FRAME_MARKERS.includes(marker)).bytes;
    // Marker (2 bytes), length (2) and sample precision (1) precede the height and the width.
    const view = new DataView(frame.buffer, frame.byteOffset + 5);
    return { height: view.getUint16(0), width: view.getUint16(2) };
}
