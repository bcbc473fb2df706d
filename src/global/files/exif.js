import { createView, decodeAscii } from './patches';

// It precedes the TIFF header in a JPEG, and in the output of some PNG and WebP writers.
const IDENTIFIER = 'Exif\0\0';
// The limit of a JPEG segment.
const MAX_EXIF_BYTES = 2 ** 16;

const TIFF_SIGNATURE = /^(II\*\0|MM\0\*)/;
const TIFF_HEADER_BYTES = 8;
const LITTLE_ENDIAN_MARK = 0x4949;
const ENTRY_COUNT_BYTES = 2;
// A directory entry holds a tag (2 bytes), a type (2), a count (4) and a value (4).
const ENTRY_BYTES = 12;
const ENTRY_VALUE_OFFSET = 8;
const ORIENTATION_TAG = 0x0112;

/** Returns the Orientation tag of `tiff`, or null if it has none or is not TIFF data. */
function readOrientation(tiff) {
    if (tiff.length < TIFF_HEADER_BYTES || !TIFF_SIGNATURE.test(decodeAscii(tiff.subarray(0, TIFF_HEADER_BYTES)))) {
        return null;
    }
    const view = createView(tiff);
    const isLittleEndian = view.getUint16(0) === LITTLE_ENDIAN_MARK;
    const readUint16 = offset => (offset + 2 <= tiff.length ? view.getUint16(offset, isLittleEndian) : null);

    const directoryOffset = view.getUint32(4, isLittleEndian);
    const entryCount = Math.min(readUint16(directoryOffset) ?? 0, tiff.length / ENTRY_BYTES);
    for (let index = 0; index < entryCount; index += 1) {
        const entryOffset = directoryOffset + ENTRY_COUNT_BYTES + index * ENTRY_BYTES;
        if (readUint16(entryOffset) === ORIENTATION_TAG) {
            return readUint16(entryOffset + ENTRY_VALUE_OFFSET);
        }
    }
    return null;
}

/** Builds TIFF data whose only tag is `orientation`, from 1 to 8. */
function buildOrientationTiff(orientation) {
    const bigEndianHeader = [0x4d, 0x4d, 0, 42, 0, 0, 0, TIFF_HEADER_BYTES];
    const entryCount = [0, 1];
    // ORIENTATION_TAG, type SHORT, count 1, value.
    const entry = [0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0];
    const nextDirectoryOffset = [0, 0, 0, 0];
    return [...bigEndianHeader, ...entryCount, ...entry, ...nextDirectoryOffset];
}

/** Returns EXIF data with only the orientation of the EXIF from `contentOffset` to `endOffset`, or null if it has none. */
export async function reduceExif(reader, { contentOffset, endOffset }) {
    const bytes = await reader.readBytes(contentOffset, Math.min(endOffset - contentOffset, MAX_EXIF_BYTES));
    const tiffOffset = decodeAscii(bytes.subarray(0, IDENTIFIER.length)) === IDENTIFIER ? IDENTIFIER.length : 0;
    const orientation = readOrientation(bytes.subarray(tiffOffset));
    return orientation ? Uint8Array.of(...bytes.subarray(0, tiffOffset), ...buildOrientationTiff(orientation)) : null;
}
