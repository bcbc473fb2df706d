import fc from 'fast-check';

import {
    corruptByte,
    listCompletePrefixLengths,
    LOCATION,
    ORIENTATION_TIFF,
    patchFile,
} from '../../../../tests/support/mediaFormats';
import { findWebpPatches } from '../webp';

const PROPERTY_OPTIONS = { seed: 9649, numRuns: 300 };
const METADATA_TYPES = ['EXIF', 'XMP ', 'C2PA'];
const ERASED_LOCATION = Buffer.alloc(LOCATION.length);
const FILE_HEADER_BYTES = 12;
const ALPHA_FLAG = 0x10;
const EXIF_FLAG = 0x08;
const XMP_FLAG = 0x04;

const arbitraryChunks = fc.array(
    fc.tuple(fc.constantFrom('VP8 ', 'VP8L', 'ALPH', 'ICCP', ...METADATA_TYPES), fc.uint8Array()),
);

function buildChunk([type, ...contents]) {
    const chunk = Buffer.concat([Buffer.from(type), Buffer.alloc(4), ...contents]);
    chunk.writeUInt32LE(chunk.length - 8, 4);
    return Buffer.concat([chunk, Buffer.alloc(chunk.length % 2)]);
}

function buildWebp(chunks, flags = 0) {
    const headerChunk = ['VP8X', Buffer.of(flags), Buffer.alloc(9)];
    return buildChunk(['RIFF', Buffer.from('WEBP'), ...[headerChunk, ...chunks].map(buildChunk)]);
}

function buildErasedChunk([type, content]) {
    return METADATA_TYPES.includes(type) ? ['JUNK', Buffer.alloc(content.length)] : [type, content];
}

test('erasing in slices of any size changes the metadata chunks and their flags, and nothing else', () =>
    fc.assert(
        fc.asyncProperty(arbitraryChunks, fc.integer({ min: 1, max: 64 }), async (chunks, sliceBytes) => {
            const result = await patchFile(
                findWebpPatches,
                buildWebp(chunks, ALPHA_FLAG | EXIF_FLAG | XMP_FLAG),
                sliceBytes,
            );

            expect(result).toEqual({ bytes: buildWebp(chunks.map(buildErasedChunk), ALPHA_FLAG), isComplete: true });
        }),
        PROPERTY_OPTIONS,
    ));

test.each([
    ['without', ''],
    ['with', 'Exif\0\0'],
])('EXIF %s an identifier is reduced to its orientation', async (_, identifier) => {
    const buildPhoto = tail => buildWebp([['EXIF', Buffer.from(identifier), ORIENTATION_TIFF, tail]], EXIF_FLAG);

    const { bytes } = await patchFile(findWebpPatches, buildPhoto(LOCATION));

    expect(bytes).toEqual(buildPhoto(ERASED_LOCATION));
});

test('metadata in a frame of an animation is erased', async () => {
    const buildAnimation = chunk => buildWebp([['ANMF', Buffer.alloc(16, 1), buildChunk(chunk)]]);

    const { bytes } = await patchFile(findWebpPatches, buildAnimation(['XMP ', LOCATION]));

    expect(bytes).toEqual(buildAnimation(['JUNK', ERASED_LOCATION]));
});

test('data after the RIFF chunk is erased', async () => {
    const { bytes } = await patchFile(findWebpPatches, Buffer.concat([buildWebp([]), LOCATION]));

    expect(bytes).toEqual(Buffer.concat([buildWebp([]), ERASED_LOCATION]));
});

test('a photo that is truncated at any offset after its signature is incomplete', async () => {
    const photo = buildWebp([['EXIF', LOCATION]]);

    expect(await listCompletePrefixLengths(findWebpPatches, photo, FILE_HEADER_BYTES)).toEqual([]);
});

test('no corrupt byte leaves the location in a complete photo', () =>
    fc.assert(
        fc.asyncProperty(fc.nat(), fc.nat(255), async (index, value) => {
            const photo = corruptByte(
                buildWebp([
                    ['EXIF', LOCATION],
                    ['VP8 ', Buffer.from('pixels')],
                ]),
                index,
                value,
            );

            const { bytes, isComplete } = await patchFile(findWebpPatches, photo);

            expect(isComplete && bytes.includes(LOCATION)).toBe(false);
        }),
        PROPERTY_OPTIONS,
    ));
