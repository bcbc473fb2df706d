import fc from 'fast-check';

import { drawSamplePhoto } from '../../../../dev/fakes/sampleMedia';
import { buildExifSegment, buildSegment, insertSegment, LOCATION } from '../../../../tests/support/mediaFormats';
import { removeJpegMetadata } from '../jpeg';

const PROPERTY_OPTIONS = { seed: 10918, numRuns: 500 };
// TIFF data whose only tag is Orientation 6, a rotation by 90 degrees.
const BIG_ENDIAN_TIFF = Buffer.from('4d4d002a00000008000101120003000000010006000000000000', 'hex');
const LITTLE_ENDIAN_TIFF = Buffer.from('49492a0008000000010012010300010000000600000000000000', 'hex');

let photo;
beforeAll(async () => {
    photo = Buffer.from(await drawSamplePhoto({ width: 16, height: 16 }));
});

function removeMetadata(bytes, { keepsOrientation = true } = {}) {
    const result = removeJpegMetadata(bytes, { keepsOrientation });
    return result && Buffer.from(result);
}

test.each([
    ['big-endian', BIG_ENDIAN_TIFF],
    ['little-endian', LITTLE_ENDIAN_TIFF],
])('%s EXIF is reduced to its orientation', (_, tiff) => {
    const bytes = insertSegment(photo, buildExifSegment(tiff, LOCATION));

    expect(removeMetadata(bytes)).toEqual(insertSegment(photo, buildExifSegment(BIG_ENDIAN_TIFF)));
});

test('the orientation is dropped without keepsOrientation', () => {
    const bytes = insertSegment(photo, buildExifSegment(BIG_ENDIAN_TIFF));

    expect(removeMetadata(bytes, { keepsOrientation: false })).toEqual(photo);
});

test('data after the image is dropped with its index', () => {
    const indexedPhoto = insertSegment(photo, buildSegment(0xffe2, Buffer.from('MPF\0')));

    expect(removeMetadata(Buffer.concat([indexedPhoto, LOCATION]))).toEqual(photo);
});

test('metadata after a scan is dropped', () => {
    const bytes = Buffer.concat([photo.subarray(0, -2), buildSegment(0xffe1, LOCATION), photo.subarray(-2)]);

    expect(removeMetadata(bytes)).toEqual(photo);
});

test('the ICC profile is kept', () => {
    const bytes = insertSegment(photo, buildSegment(0xffe2, Buffer.from('ICC_PROFILE\0')));

    expect(removeMetadata(bytes)).toEqual(bytes);
});

test('byte stuffing and restart markers do not end a scan', () => {
    const bytes = Buffer.concat([photo.subarray(0, -2), Buffer.from('ff0001ffd002ffd703', 'hex'), photo.subarray(-2)]);

    expect(removeMetadata(bytes)).toEqual(bytes);
});

test('a photo that is truncated at any offset returns null', () => {
    const results = Array.from(photo.keys(), length => removeMetadata(photo.subarray(0, length)));

    expect(new Set(results)).toEqual(new Set([null]));
});

test('arbitrary EXIF content never changes the image data', () => {
    const prefixes = fc.nat(BIG_ENDIAN_TIFF.length).map(length => BIG_ENDIAN_TIFF.subarray(0, length));
    const imageData = photo.subarray(2);

    fc.assert(
        fc.property(prefixes, fc.uint8Array(), (prefix, suffix) => {
            const result = removeMetadata(insertSegment(photo, buildExifSegment(prefix, suffix)));

            expect(result.subarray(-imageData.length)).toEqual(imageData);
        }),
        PROPERTY_OPTIONS,
    );
});

test('a corrupt byte gives null or a result that is no longer than the input', () => {
    fc.assert(
        fc.property(fc.nat(photo.length - 1), fc.nat(255), (offset, value) => {
            const result = removeMetadata(Buffer.from(photo).fill(value, offset, offset + 1));

            expect(result?.length ?? 0).toBeLessThanOrEqual(photo.length);
        }),
        PROPERTY_OPTIONS,
    );
});
