// Offsets in a JPEG APP1 segment, which starts with its marker (2 bytes) and its length (2).
const IDENTIFIER_OFFSET = 4;
const TIFF_OFFSET = 10;
const IDENTIFIER = Array.from('Exif\0\0', character => character.charCodeAt(0));

const TIFF_HEADER_BYTES = 8;
const LITTLE_ENDIAN_MARK = 0x4949;
const ENTRY_COUNT_BYTES = 2;
// A directory entry holds a tag (2 bytes), a type (2), a count (4) and a value (4).
const ENTRY_BYTES = 12;
const ENTRY_VALUE_OFFSET = 8;
const ORIENTATION_TAG = 0x0112;

/** Returns the Orientation tag of the APP1 `segment`, or null if it has none or is not EXIF. */
export function readOrientation(segment) {
    const isExif = IDENTIFIER.every((byte, index) => segment[IDENTIFIER_OFFSET + index] === byte);
    if (!isExif || segment.length < TIFF_OFFSET + TIFF_HEADER_BYTES) {
        return null;
    }
    const tiff = new DataView(segment.buffer, segment.byteOffset + TIFF_OFFSET, segment.length - TIFF_OFFSET);
    const isLittleEndian = tiff.getUint16(0) === LITTLE_ENDIAN_MARK;
    const readUint16 = offset => (offset + 2 <= tiff.byteLength ? tiff.getUint16(offset, isLittleEndian) : null);

    const directoryOffset = tiff.getUint32(4, isLittleEndian);
    const entryCount = Math.min(readUint16(directoryOffset) ?? 0, tiff.byteLength / ENTRY_BYTES);
    for (let index = 0; index < entryCount; index += 1) {
        const entryOffset = directoryOffset + ENTRY_COUNT_BYTES + index * ENTRY_BYTES;
        if (readUint16(entryOffset) === ORIENTATION_TAG) {
            return readUint16(entryOffset + ENTRY_VALUE_OFFSET);
        }
    }
    return null;
}

/** Builds an APP1 segment whose only EXIF tag is `orientation`, from 1 to 8. */
export function buildOrientationSegment(orientation) {
    const bigEndianTiffHeader = [0x4d, 0x4d, 0, 42, 0, 0, 0, TIFF_HEADER_BYTES];
    const entryCount = [0, 1];
    // ORIENTATION_TAG, type SHORT, count 1, value.
    const entry = [0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0];
    const nextDirectoryOffset = [0, 0, 0, 0];
    const content = [...IDENTIFIER, ...bigEndianTiffHeader, ...entryCount, ...entry, ...nextDirectoryOffset];
    return Uint8Array.of(0xff, 0xe1, 0, content.length + 2, ...content);
}
