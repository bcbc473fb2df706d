import { applyPatches } from '~/global/files/patches';

export const LOCATION = Buffer.from('+46.5586+007.8353/');
// TIFF data whose only tag is Orientation 6, a rotation by 90 degrees.
export const ORIENTATION_TIFF = Buffer.from('4d4d002a00000008000101120003000000010006000000000000', 'hex');

/** Returns a stand-in for the handle of `fileSystem.openReader`, with `readBytes` as a Jest mock. */
export function createReader(bytes) {
    return { sizeBytes: bytes.length, readBytes: jest.fn((offset, length) => bytes.subarray(offset, offset + length)) };
}

/** Returns `isComplete` from `findPatches`, and a copy of `input` with its patches applied in slices of `sliceBytes`. */
export async function patchFile(findPatches, input, sliceBytes = input.length) {
    const bytes = Buffer.from(input);
    const { patches, isComplete } = await findPatches(createReader(input));
    for (let offset = 0; offset < bytes.length; offset += sliceBytes) {
        applyPatches(patches, bytes.subarray(offset, offset + sliceBytes), offset);
    }
    return { bytes, isComplete };
}

/** Returns the lengths, from `minLength` upward, of the prefixes of `bytes` that `findPatches` reports as complete. */
export async function listCompletePrefixLengths(findPatches, bytes, minLength = 0) {
    const lengths = Array.from(bytes.keys()).slice(minLength);
    const results = await Promise.all(lengths.map(length => findPatches(createReader(bytes.subarray(0, length)))));
    return lengths.filter((_, index) => results[index].isComplete);
}

/** Returns a copy of `bytes` with `value` at `index`, which wraps around. */
export function corruptByte(bytes, index, value) {
    const corruptBytes = Buffer.from(bytes);
    corruptBytes[index % bytes.length] = value;
    return corruptBytes;
}

/** Builds an MP4 box. */
export function buildBox(type, ...contents) {
    const box = Buffer.concat([Buffer.alloc(4), Buffer.from(type, 'latin1'), ...contents]);
    box.writeUInt32BE(box.length);
    return box;
}

function encodeUint(value, byteCount) {
    return Buffer.from(value.toString(16).padStart(2 * byteCount, '0'), 'hex').subarray(0, byteCount);
}

function buildFullBox(type, version, ...contents) {
    return buildBox(type, Buffer.of(version, 0, 0, 0), ...contents);
}

function buildItemInfoBox(items, { hasLargeIds }) {
    const idBytes = hasLargeIds ? 4 : 2;
    const entries = items.map(({ type }, index) =>
        buildFullBox('infe', hasLargeIds ? 3 : 2, encodeUint(index + 1, idBytes), Buffer.from(`\0\0${type}\0`)),
    );
    return buildFullBox('iinf', hasLargeIds ? 1 : 0, encodeUint(items.length, idBytes), ...entries);
}

function buildItemLocationBox(items, dataOffset, { locationVersion, fieldBytes, hasBaseOffset, constructionMethod }) {
    const idBytes = locationVersion === 2 ? 4 : 2;
    const baseOffsetBytes = hasBaseOffset ? fieldBytes : 0;
    const fields = [Buffer.of(fieldBytes * 0x11, baseOffsetBytes * 0x10), encodeUint(items.length, idBytes)];
    let offset = hasBaseOffset ? 0 : dataOffset;
    for (const [index, { extents }] of items.entries()) {
        fields.push(encodeUint(index + 1, idBytes), encodeUint(constructionMethod, locationVersion > 0 ? 2 : 0));
        fields.push(encodeUint(0, 2), encodeUint(dataOffset, baseOffsetBytes), encodeUint(extents.length, 2));
        for (const extent of extents) {
            fields.push(encodeUint(offset, fieldBytes), encodeUint(extent.length, fieldBytes));
            offset += extent.length;
        }
    }
    return buildFullBox('iloc', locationVersion, ...fields);
}

/** Builds a HEIF file from `items`, each `{type, extents}`. With `constructionMethod` 1 their data is in `idat`. */
export function buildHeif(items, options = {}) {
    const layout = { locationVersion: 1, fieldBytes: 4, constructionMethod: 0, ...options };
    const fileType = buildBox('ftyp', Buffer.from('heic'));
    const data = items.flatMap(item => item.extents);
    const buildMeta = (dataOffset, ...boxes) =>
        buildFullBox('meta', 0, buildItemInfoBox(items, layout), buildItemLocationBox(items, dataOffset, layout), ...boxes);
    if (layout.constructionMethod === 1) {
        return Buffer.concat([fileType, buildMeta(0, buildBox('idat', ...data))]);
    }
    const dataOffset = fileType.length + buildBox('mdat').length;
    return Buffer.concat([fileType, buildBox('mdat', ...data), buildMeta(dataOffset)]);
}

/** Builds a JPEG segment. */
export function buildSegment(marker, ...contents) {
    const segment = Buffer.concat([Buffer.alloc(4), ...contents]);
    segment.writeUInt16BE(marker);
    segment.writeUInt16BE(segment.length - 2, 2);
    return segment;
}

export function buildExifSegment(...contents) {
    return buildSegment(0xffe1, Buffer.from('Exif\0\0'), ...contents);
}

/** Returns `jpeg` with `segment` after its SOI marker. */
export function insertSegment(jpeg, segment) {
    return Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]);
}
