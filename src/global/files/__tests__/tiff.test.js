import fc from 'fast-check';

import {
    buildExifSegment,
    corruptByte,
    insertSegment,
    listCompletePrefixLengths,
    LOCATION,
    patchFile,
} from '../../../../tests/support/mediaFormats';
import { findTiffPatches } from '../tiff';

const PROPERTY_OPTIONS = { seed: 12234, numRuns: 1000 };
const PIXELS = Buffer.from('pixels');
const EMPTY_JPEG = Buffer.from('ffd8ffd9', 'hex');
const LONG_TYPE = 4;
const UNDEFINED_TYPE = 7;
const TAGS = {
    compression: 259,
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
    extraCameraProfiles: 50933,
};

/**
 * Builds a TIFF file from a directory of values by name in TAGS. A value is an integer, a Buffer of over 4 bytes or another
 * directory. A Buffer in `stripOffsets` becomes the strip.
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
