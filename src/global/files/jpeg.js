import { concat } from 'hpke';

import { FILE_SLICE_BYTES } from '~/global/crypto/files';

import { reduceExif } from './exif';
import { createMemoryReader, createView, decodeAscii, listGaps } from './patches';

export const JPEG_SIGNATURE = '\xff\xd8\xff';

const MARKER_PREFIX = 0xff;
const MARKER_BYTES = 2;
// A marker and a length.
const SEGMENT_HEADER_BYTES = 4;
const MAX_IDENTIFIER_BYTES = 12;
const MAX_SEGMENT_COUNT = 2000;

const FILL_BYTES = 0xffff;
const START_OF_IMAGE = 0xffd8;
const END_OF_IMAGE = 0xffd9;
const START_OF_SCAN = 0xffda;
const START_OF_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
// Markers from APP0 upward are application data and comments.
const APP0_MARKER = 0xffe0;
const EXIF_MARKER = 0xffe1;
// JFIF, the ICC profile and Adobe's colour transform are the only application data that affects how pixels are decoded.
// A thumbnail and the index of the images after EOI have the same markers and other identifiers.
const KEPT_IDENTIFIERS_BY_MARKER = { [APP0_MARKER]: 'JFIF', 0xffe2: 'ICC_PROFILE', 0xffee: 'Adobe' };
// EXIF and XMP, which a corrupt marker would otherwise hide.
const METADATA_IDENTIFIER = /^(Exif\0|http:)/;
// APP15, which decoders skip.
const PADDING_MARKER = Uint8Array.of(0xff, 0xef);

/** Returns the offset of the marker after the entropy-coded data at `startOffset`, or `endOffset` if there is none. */
async function findScanEnd(reader, startOffset, endOffset) {
    // In a scan, 0x00 after MARKER_PREFIX is byte stuffing, 0xff makes it a fill byte, and 0xd0 to 0xd7 are restart markers.
    const continuesScan = code => code === 0 || code === MARKER_PREFIX || (code >= 0xd0 && code <= 0xd7);
    // Slices overlap by one byte, because a marker can span a boundary.
    for (let offset = startOffset; offset + MARKER_BYTES <= endOffset; offset += FILE_SLICE_BYTES - 1) {
        const slice = await reader.readBytes(offset, Math.min(FILE_SLICE_BYTES, endOffset - offset));
        let index = slice.indexOf(MARKER_PREFIX);
        while (index !== -1 && continuesScan(slice[index + 1])) {
            index = slice.indexOf(MARKER_PREFIX, index + 1);
        }
        if (index !== -1 && index + MARKER_BYTES <= slice.length) {
            return offset + index;
        }
    }
    return endOffset;
}

/** Returns the segment that starts at `offset`, with its scan if it has one, or null if none fits before `imageEndOffset`. */
async function readSegment(reader, offset, imageEndOffset) {
    if (offset + MARKER_BYTES > imageEndOffset) {
        return null;
    }
    const header = new Uint8Array(SEGMENT_HEADER_BYTES + MAX_IDENTIFIER_BYTES);
    header.set(await reader.readBytes(offset, Math.min(header.length, imageEndOffset - offset)));
    const marker = createView(header).getUint16(0);
    if (marker === FILL_BYTES) {
        return { marker, offset, endOffset: offset + 1, isMetadata: false };
    }
    if (marker === START_OF_IMAGE || marker === END_OF_IMAGE) {
        return { marker, offset, endOffset: offset + MARKER_BYTES, isMetadata: false };
    }
    const contentOffset = offset + SEGMENT_HEADER_BYTES;
    const contentEndOffset = offset + MARKER_BYTES + createView(header).getUint16(MARKER_BYTES);
    if (header[0] !== MARKER_PREFIX || contentEndOffset < contentOffset || contentEndOffset > imageEndOffset) {
        return null;
    }
    const identifier = decodeAscii(header.subarray(SEGMENT_HEADER_BYTES));
    const keptIdentifier = KEPT_IDENTIFIERS_BY_MARKER[marker];
    const isNeeded = marker < APP0_MARKER || (keptIdentifier !== undefined && identifier.startsWith(keptIdentifier));
    const isMetadata = !isNeeded || METADATA_IDENTIFIER.test(identifier);
    const endOffset =
        marker === START_OF_SCAN ? await findScanEnd(reader, contentEndOffset, imageEndOffset) : contentEndOffset;
    return { marker, offset, contentOffset, endOffset, isMetadata };
}

/** Lists the segments in `range` from SOI to EOI. Returns null if it holds no complete JPEG. */
async function listSegments(reader, range = { offset: 0, endOffset: reader.sizeBytes }) {
    const segments = [];
    for (let { offset } = range; segments.length < MAX_SEGMENT_COUNT; offset = segments.at(-1).endOffset) {
        const segment = await readSegment(reader, offset, range.endOffset);
        // SOI is the first segment and no other.
        if (!segment || (segment.marker === START_OF_IMAGE) !== (segments.length === 0)) {
            return null;
        }
        segments.push(segment);
        if (segment.marker === END_OF_IMAGE) {
            return segments;
        }
    }
    return null;
}

async function listSegmentPatches(reader, segment) {
    const { marker, offset, contentOffset, endOffset } = segment;
    const exif = marker === EXIF_MARKER ? await reduceExif(reader, segment) : null;
    if (exif) {
        return [{ offset: contentOffset, endOffset, bytes: exif }];
    }
    return [
        { offset, endOffset: offset + MARKER_BYTES, bytes: PADDING_MARKER },
        { offset: contentOffset, endOffset },
    ];
}

/**
 * Returns the PatchList that erases the EXIF except its orientation, the XMP, IPTC and comments of the JPEG in `range`, and
 * whatever follows EOI: a motion photo's video has a GPS position of its own.
 */
export async function findJpegPatches(reader, range = { offset: 0, endOffset: reader.sizeBytes }) {
    const segments = await listSegments(reader, range);
    if (!segments) {
        return { patches: [], isComplete: false };
    }
    const patches = listGaps(range, segments);
    for (const segment of segments.filter(({ isMetadata }) => isMetadata)) {
        patches.push(...(await listSegmentPatches(reader, segment)));
    }
    return { patches, isComplete: true };
}

/** Drops what `findJpegPatches` erases, and the orientation. Resolves to null if `bytes` is not a complete JPEG. */
export async function removeJpegMetadata(bytes) {
    const segments = await listSegments(createMemoryReader(bytes));
    const keptSegments = segments?.filter(({ isMetadata }) => !isMetadata);
    return segments && concat(...keptSegments.map(({ offset, endOffset }) => bytes.subarray(offset, endOffset)));
}

export async function getJpegDimensions(bytes) {
    const segments = await listSegments(createMemoryReader(bytes));
    const { contentOffset } = segments.find(({ marker }) => START_OF_FRAME_MARKERS.includes(marker));
    // The sample precision (1 byte) precedes the height and the width.
    const view = createView(bytes.subarray(contentOffset + 1));
    return { height: view.getUint16(0), width: view.getUint16(2) };
}
