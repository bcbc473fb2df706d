import fc from 'fast-check';

import {
    buildExifSegment,
    buildSegment,
    corruptByte,
    insertSegment,
    listCompletePrefixLengths,
    LOCATION,
    patchFile,
} from '../../../../tests/support/mediaFormats';
import { findTiffPatches, MAX_ENTRY_COUNT, MAX_JPEG_READ_COUNT } from '../tiff';

const PROPERTY_OPTIONS = { seed: 12234, numRuns: 1000 };
const PIXELS = Buffer.from('pixels');
const EMPTY_JPEG = Buffer.from('ffd8ffd9', 'hex');
const LONG_TYPE = 4;
const UNDEFINED_TYPE = 7;
const TAGS = {
    compression: 259,
    description: 270,
    stripOffsets: 273,
    orientation: 274,
    stripByteCounts: 279,
    subDirectory: 330,
    xmp: 700,
    iptc: 33723,
    geoTiePoints: 33922,
    exif: 34665,
    gps: 34853,
    gpsAreaInformation: 28,
    makerNote: 37500,
    dngVersion: 50706,
    dngPrivateData: 50740,
    rpcCoefficients: 50844,
    geoMetadata: 50909,
    extraCameraProfiles: 50933,
    c2paManifest: 52545,
};

/**
 * Builds a TIFF file from a directory of values by name in TAGS. A value is an integer, an array of integers, a Buffer of
 * over 4 bytes or another directory. A Buffer in `stripOffsets` becomes the strip.
 */
function buildTiff(rootDirectory, { isLittleEndian = true } = {}) {
    const parts = [Buffer.from(isLittleEndian ? 'II*\0\0\0\0\0' : 'MM\0*\0\0\0\0')];

    function encodeUint(value, byteCount) {
        const bytes = Buffer.alloc(byteCount);
        bytes.writeUIntBE(value, 0, byteCount);
        return isLittleEndian ? bytes.reverse() : bytes;
    }

    function appendBytes(bytes) {
        parts.push(bytes);
        return Buffer.concat(parts).length - bytes.length;
    }

    function appendValue(name, value) {
        if (typeof value === 'number') {
            return [LONG_TYPE, 1, value];
        }
        if (Array.isArray(value)) {
            return [LONG_TYPE, value.length, appendBytes(Buffer.concat(value.map(integer => encodeUint(integer, 4))))];
        }
        if (!Buffer.isBuffer(value)) {
            return [LONG_TYPE, 1, appendDirectory(value)];
        }
        return name === 'stripOffsets'
            ? [LONG_TYPE, 1, appendBytes(value)]
            : [UNDEFINED_TYPE, value.length, appendBytes(value)];
    }

    function appendDirectory(directory) {
        const entries = Object.entries(directory).map(([name, value]) => {
            const [type, count, field] = appendValue(name, value);
            return Buffer.concat([
                encodeUint(TAGS[name], 2),
                encodeUint(type, 2),
                encodeUint(count, 4),
                encodeUint(field, 4),
            ]);
        });
        return appendBytes(Buffer.concat([encodeUint(entries.length, 2), ...entries, Buffer.alloc(4)]));
    }

    parts[0].set(encodeUint(appendDirectory(rootDirectory), 4), 4);
    return Buffer.concat(parts);
}

function describeImage(strip) {
    return { stripOffsets: strip, stripByteCounts: strip.length };
}

const IMAGE = { ...describeImage(PIXELS), orientation: 6 };
const GPS = { gpsAreaInformation: LOCATION };
const DNG = { ...IMAGE, dngVersion: 1 };

test.each([true, false])('with isLittleEndian %s, a file without metadata is unchanged', async isLittleEndian => {
    const photo = buildTiff({ ...DNG, subDirectory: IMAGE, exif: {} }, { isLittleEndian });

    expect(await patchFile(findTiffPatches, photo)).toEqual({ bytes: photo, isComplete: true });
});

test('the GPS entry is dropped from its directory', async () => {
    const directory = buildTiff(IMAGE).subarray(8 + PIXELS.length);

    const { bytes } = await patchFile(
        findTiffPatches,
        buildTiff({ stripOffsets: PIXELS, gps: GPS, stripByteCounts: PIXELS.length, orientation: 6 }),
    );

    expect(bytes.subarray(-directory.length - 12)).toEqual(Buffer.concat([directory, Buffer.alloc(12)]));
});

test.each([
    ['the GPS directory', buildTiff({ ...IMAGE, gps: GPS })],
    ['a big-endian GPS directory', buildTiff({ ...IMAGE, gps: GPS }, { isLittleEndian: false })],
    ['XMP', buildTiff({ ...IMAGE, xmp: LOCATION })],
    ['IPTC', buildTiff({ ...IMAGE, iptc: LOCATION })],
    ['a subdirectory', buildTiff({ ...IMAGE, subDirectory: { xmp: LOCATION } })],
    ["a DNG's maker note", buildTiff({ ...DNG, exif: { makerNote: LOCATION } })],
    ["a DNG's private data", buildTiff({ ...DNG, dngPrivateData: LOCATION })],
    [
        'a JPEG preview',
        buildTiff({
            ...IMAGE,
            subDirectory: { compression: 7, ...describeImage(insertSegment(EMPTY_JPEG, buildExifSegment(LOCATION))) },
        }),
    ],
    ['unreferenced data', Buffer.concat([buildTiff(IMAGE), LOCATION])],
])('a location in %s is erased and the image data stays', async (_, photo) => {
    const { bytes, isComplete } = await patchFile(findTiffPatches, photo);

    expect([bytes.includes(LOCATION), bytes.includes(PIXELS), isComplete]).toEqual([false, true, true]);
});

test.each([
    ['a maker note outside a DNG', { ...IMAGE, exif: { makerNote: LOCATION } }],
    ['a GeoTIFF tag', { ...IMAGE, geoTiePoints: LOCATION }],
    ['the RPC coefficients of an aerial photo', { ...IMAGE, rpcCoefficients: LOCATION }],
    ['geographic XML', { ...IMAGE, geoMetadata: LOCATION }],
    ['a C2PA manifest', { ...DNG, c2paManifest: LOCATION }],
    ['offsets of extra camera profiles', { ...DNG, extraCameraProfiles: 8 }],
    ['JPEG XL data', { ...DNG, compression: 52546 }],
    ['a JPEG strip that is declared as uncompressed', describeImage(EMPTY_JPEG)],
    ['a damaged JPEG strip', { ...IMAGE, compression: 7 }],
    ['a strip that overlaps the GPS data', { ...IMAGE, stripByteCounts: PIXELS.length + LOCATION.length }],
    ['no image data', {}],
])('a file with %s is unchanged and incomplete', async (_, directory) => {
    const photo = buildTiff({ ...directory, gps: GPS });

    expect(await patchFile(findTiffPatches, photo)).toEqual({ bytes: photo, isComplete: false });
});

test('a file whose directories form a cycle is incomplete', async () => {
    const photo = buildTiff(IMAGE);
    photo.writeUInt32LE(photo.readUInt32LE(4), photo.length - 4);

    expect(await patchFile(findTiffPatches, photo)).toMatchObject({ isComplete: false });
});

test('a file with more than MAX_ENTRY_COUNT entries is incomplete', async () => {
    const photo = buildTiff(IMAGE);
    const orientationEntry = photo.subarray(-16, -4);
    const entries = Array(MAX_ENTRY_COUNT).fill(orientationEntry);
    const largePhoto = Buffer.concat([photo.subarray(0, -4), ...entries, photo.subarray(-4)]);
    largePhoto.writeUInt16LE(Object.keys(IMAGE).length + MAX_ENTRY_COUNT, photo.readUInt32LE(4));

    expect((await patchFile(findTiffPatches, largePhoto)).isComplete).toBe(false);
});

describe('a file with several JPEG strips', () => {
    const SEGMENT_COUNT = 1000;
    const strip = insertSegment(EMPTY_JPEG, Buffer.concat(Array(SEGMENT_COUNT).fill(buildSegment(0xffdb))));

    /** Stores `storedCount` strips after the 8-byte header, and refers to them by `stripIndexes`. */
    function buildStripTiff(storedCount, stripIndexes) {
        return buildTiff({
            description: Buffer.concat(Array(storedCount).fill(strip)),
            compression: 7,
            stripOffsets: stripIndexes.map(index => 8 + index * strip.length),
            stripByteCounts: stripIndexes.map(() => strip.length),
        });
    }

    test('is complete', async () => {
        expect((await patchFile(findTiffPatches, buildStripTiff(2, [0, 1]))).isComplete).toBe(true);
    });

    test('that together exceed its size is incomplete', async () => {
        expect((await patchFile(findTiffPatches, buildStripTiff(1, [0, 0]))).isComplete).toBe(false);
    });

    test('that need more than MAX_JPEG_READ_COUNT reads is incomplete', async () => {
        const stripCount = MAX_JPEG_READ_COUNT / SEGMENT_COUNT;
        const photo = buildStripTiff(stripCount, [...Array(stripCount).keys()]);

        expect((await patchFile(findTiffPatches, photo)).isComplete).toBe(false);
    });
});

test('a file that is truncated at any offset is incomplete', async () => {
    expect(await listCompletePrefixLengths(findTiffPatches, buildTiff({ ...IMAGE, gps: GPS }))).toEqual([]);
});

test('no corrupt byte leaves the GPS data in a complete file', () =>
    fc.assert(
        fc.asyncProperty(fc.boolean(), fc.nat(), fc.nat(255), async (isLittleEndian, index, value) => {
            const photo = corruptByte(
                buildTiff({ ...DNG, gps: GPS, subDirectory: IMAGE }, { isLittleEndian }),
                index,
                value,
            );

            const { bytes, isComplete } = await patchFile(findTiffPatches, photo);

            expect(isComplete && bytes.includes(LOCATION)).toBe(false);
        }),
        PROPERTY_OPTIONS,
    ));
