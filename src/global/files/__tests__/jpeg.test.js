import fc from 'fast-check';

import { FILE_SLICE_BYTES } from '~/global/crypto/files';

import { drawSamplePhoto } from '../../../../dev/fakes/sampleMedia';
import {
    buildExifSegment,
    buildSegment,
    corruptByte,
    insertSegment,
    listCompletePrefixLengths,
    LOCATION,
    ORIENTATION_TIFF,
    patchFile,
} from '../../../../tests/support/mediaFormats';
import { findJpegPatches, removeJpegMetadata } from '../jpeg';

const PROPERTY_OPTIONS = { seed: 10918, numRuns: 500 };
const ERASED_LOCATION = Buffer.alloc(LOCATION.length);
const PADDING_SEGMENT = buildSegment(0xffef, ERASED_LOCATION);
const LITTLE_ENDIAN_TIFF = Buffer.from('49492a0008000000010012010300010000000600000000000000', 'hex');

let photo;
beforeAll(async () => {
    photo = Buffer.from(await drawSamplePhoto({ width: 16, height: 16 }));
});

const eraseMetadata = (bytes, sliceBytes) => patchFile(findJpegPatches, bytes, sliceBytes);

async function removeMetadata(bytes) {
    const result = await removeJpegMetadata(bytes);
    return result && Buffer.from(result);
}

function insertBeforeEnd(...parts) {
    return Buffer.concat([photo.subarray(0, -2), ...parts, photo.subarray(-2)]);
}

describe('findJpegPatches', () => {
    test.each([
        ['big-endian', ORIENTATION_TIFF],
        ['little-endian', LITTLE_ENDIAN_TIFF],
    ])('%s EXIF is reduced to its orientation', async (_, tiff) => {
        const { bytes } = await eraseMetadata(insertSegment(photo, buildExifSegment(tiff, LOCATION)));

        expect(bytes).toEqual(insertSegment(photo, buildExifSegment(ORIENTATION_TIFF, ERASED_LOCATION)));
    });

    test('erasing in slices of any size changes a metadata segment and nothing else', () =>
        fc.assert(
            fc.asyncProperty(
                fc.integer({ min: 0xffe0, max: 0xfffe }),
                fc.integer({ min: 1, max: 64 }),
                async (marker, sliceBytes) => {
                    const result = await eraseMetadata(insertSegment(photo, buildSegment(marker, LOCATION)), sliceBytes);

                    expect(result).toEqual({ bytes: insertSegment(photo, PADDING_SEGMENT), isComplete: true });
                },
            ),
            { ...PROPERTY_OPTIONS, numRuns: 100 },
        ));

    test('EXIF with a corrupt marker is erased', async () => {
        const { bytes } = await eraseMetadata(insertSegment(photo, buildSegment(0xffc1, Buffer.from('Exif\0\0'), LOCATION)));

        expect(bytes.includes(LOCATION)).toBe(false);
    });

    test("a motion photo's video is erased", async () => {
        const { bytes } = await eraseMetadata(Buffer.concat([photo, LOCATION]));

        expect(bytes).toEqual(Buffer.concat([photo, ERASED_LOCATION]));
    });

    test.each([-3, -2, -1, 0])('a marker at %d bytes from the end of a slice ends the scan', async distance => {
        const scan = Buffer.concat([buildSegment(0xffda), Buffer.alloc(FILE_SLICE_BYTES + distance, 1)]);

        const { bytes } = await eraseMetadata(insertBeforeEnd(scan, buildSegment(0xffe1, LOCATION)));

        expect(bytes.equals(insertBeforeEnd(scan, PADDING_SEGMENT))).toBe(true);
    });

    test.each([
        ['5,000 fill bytes before EOI', Buffer.alloc(5000, 0xff)],
        ['a fill byte before a restart marker', Buffer.from('ffffd0', 'hex')],
    ])('a photo with %s is complete', async (_, scanBytes) => {
        expect((await eraseMetadata(insertBeforeEnd(scanBytes))).isComplete).toBe(true);
    });

    test('a photo that is truncated at any offset is incomplete', async () => {
        expect(await listCompletePrefixLengths(findJpegPatches, photo)).toEqual([]);
    });

    test('arbitrary EXIF content never changes the image data', async () => {
        const prefixes = fc.nat(ORIENTATION_TIFF.length).map(length => ORIENTATION_TIFF.subarray(0, length));
        const imageData = photo.subarray(2);

        await fc.assert(
            fc.asyncProperty(prefixes, fc.uint8Array(), async (prefix, suffix) => {
                const { bytes } = await eraseMetadata(insertSegment(photo, buildExifSegment(prefix, suffix)));

                expect(bytes.subarray(-imageData.length)).toEqual(imageData);
            }),
            PROPERTY_OPTIONS,
        );
    });
});

describe('removeJpegMetadata', () => {
    test('the orientation is dropped', async () => {
        expect(await removeMetadata(insertSegment(photo, buildExifSegment(ORIENTATION_TIFF)))).toEqual(photo);
    });

    test('data after the image is dropped with its index', async () => {
        const indexedPhoto = insertSegment(photo, buildSegment(0xffe2, Buffer.from('MPF\0')));

        expect(await removeMetadata(Buffer.concat([indexedPhoto, LOCATION]))).toEqual(photo);
    });

    test('metadata after a scan is dropped', async () => {
        expect(await removeMetadata(insertBeforeEnd(buildSegment(0xffe1, LOCATION)))).toEqual(photo);
    });

    test('the ICC profile is kept', async () => {
        const bytes = insertSegment(photo, buildSegment(0xffe2, Buffer.from('ICC_PROFILE\0')));

        expect(await removeMetadata(bytes)).toEqual(bytes);
    });

    test('byte stuffing, restart markers and fill bytes are kept', async () => {
        const bytes = insertBeforeEnd(Buffer.from('ff0001ffd002ffd703ffff', 'hex'));

        expect(await removeMetadata(bytes)).toEqual(bytes);
    });

    test('a truncated photo gives null', async () => {
        expect(await removeMetadata(photo.subarray(0, -1))).toBeNull();
    });

    test('a corrupt byte gives null or a result that is no longer than the input', () =>
        fc.assert(
            fc.asyncProperty(fc.nat(), fc.nat(255), async (index, value) => {
                const result = await removeMetadata(corruptByte(photo, index, value));

                expect(result?.length ?? 0).toBeLessThanOrEqual(photo.length);
            }),
            PROPERTY_OPTIONS,
        ));
});
