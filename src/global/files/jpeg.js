import { concat } from 'hpke';

const MARKER_BYTES = 2;
const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
const START_OF_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
// Markers from APP0 upward are application data and comments.
const FIRST_METADATA_MARKER = 0xffe0;
// JFIF, the ICC profile and Adobe's colour transform affect how pixels are decoded.
const COLOR_MARKERS = [0xffe0, 0xffe2, 0xffee];

/** Splits `bytes` into the segments before the first scan, plus a final one that holds the rest. */
function splitSegments(bytes) {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    if (view.getUint16(0) !== START_OF_IMAGE) {
        throw new TypeError('bytes does not start with the JPEG SOI marker');
    }
    const segments = [{ marker: START_OF_IMAGE, bytes: bytes.subarray(0, MARKER_BYTES) }];
    let offset = MARKER_BYTES;
    while (view.getUint16(offset) !== START_OF_SCAN) {
        const endOffset = offset + MARKER_BYTES + view.getUint16(offset + MARKER_BYTES);
        segments.push({ marker: view.getUint16(offset), bytes: bytes.subarray(offset, endOffset) });
        offset = endOffset;
    }
    return [...segments, { marker: START_OF_SCAN, bytes: bytes.subarray(offset) }];
}

/** Drops the EXIF, XMP, IPTC and comment segments, orientation included, without decoding the image. */
export function removeJpegMetadata(bytes) {
    const segments = splitSegments(bytes).filter(
        ({ marker }) => marker < FIRST_METADATA_MARKER || COLOR_MARKERS.includes(marker),
    );
    return concat(...segments.map(segment => segment.bytes));
}

export function getJpegDimensions(bytes) {
    const frame = splitSegments(bytes).find(({ marker }) => START_OF_FRAME_MARKERS.includes(marker)).bytes;
    // Marker (2 bytes), length (2) and sample precision (1) precede the height and the width.
    const view = new DataView(frame.buffer, frame.byteOffset + 5);
    return { height: view.getUint16(0), width: view.getUint16(2) };
}
