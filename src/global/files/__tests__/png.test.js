import { crc32 } from 'node:zlib';
import fc from 'fast-check';

import {
    corruptByte,
    listCompletePrefixLengths,
    LOCATION,
    ORIENTATION_TIFF,
    patchFile,
} from '../../../../tests/support/mediaFormats';
import { findPngPatches, MAX_METADATA_BYTES, PNG_SIGNATURE } from '../png';

const PROPERTY_OPTIONS = { seed: 30711, numRuns: 300 };
const METADATA_TYPES = ['eXIf', 'iTXt', 'tEXt', 'zTXt', 'tIME', 'caBX'];
const ERASED_LOCATION = Buffer.alloc(LOCATION.length);

const arbitraryChunks = fc.array(fc.tuple(fc.constantFrom('IDAT', 'iCCP', 'fdAT', ...METADATA_TYPES), fc.uint8Array()));

function buildChunk([type, ...contents]) {
    const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), ...contents, Buffer.alloc(4)]);
    chunk.writeUInt32BE(chunk.length - 12);
    chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
    return chunk;
}

function buildPng(chunks) {
    return Buffer.concat([Buffer.from(PNG_SIGNATURE, 'latin1'), ...[...chunks, ['IEND']].map(buildChunk)]);
}

function buildErasedChunk([type, content]) {
    return METADATA_TYPES.includes(type) ? ['frEe', Buffer.alloc(content.length)] : [type, content];
}

test('erasing in slices of any size turns the metadata chunks into padding with a valid CRC', () =>
    fc.assert(
        fc.asyncProperty(arbitraryChunks, fc.integer({ min: 1, max: 64 }), async (chunks, sliceBytes) => {
            const result = await patchFile(findPngPatches, buildPng(chunks), sliceBytes);

            expect(result).toEqual({ bytes: buildPng(chunks.map(buildErasedChunk)), isComplete: true });
        }),
        PROPERTY_OPTIONS,
    ));

test('EXIF is reduced to its orientation', async () => {
    const { bytes } = await patchFile(findPngPatches, buildPng([['eXIf', ORIENTATION_TIFF, LOCATION]]));

    expect(bytes).toEqual(buildPng([['eXIf', ORIENTATION_TIFF, ERASED_LOCATION]]));
});

test('data after IEND is erased', async () => {
    const { bytes } = await patchFile(findPngPatches, Buffer.concat([buildPng([]), LOCATION]));

    expect(bytes).toEqual(Buffer.concat([buildPng([]), ERASED_LOCATION]));
});

test('a photo whose metadata chunks exceed MAX_METADATA_BYTES is incomplete', async () => {
    const chunk = ['iTXt', Buffer.alloc(MAX_METADATA_BYTES / 2)];

    expect((await patchFile(findPngPatches, buildPng([chunk, chunk]))).isComplete).toBe(false);
});

test('a photo that is truncated at any offset is incomplete', async () => {
    expect(await listCompletePrefixLengths(findPngPatches, buildPng([['eXIf', LOCATION]]))).toEqual([]);
});

test('no corrupt byte leaves the location in a complete photo', () =>
    fc.assert(
        fc.asyncProperty(fc.nat(), fc.nat(255), async (index, value) => {
            const photo = corruptByte(
                buildPng([
                    ['iTXt', LOCATION],
                    ['IDAT', Buffer.from('pixels')],
                ]),
                index,
                value,
            );

            const { bytes, isComplete } = await patchFile(findPngPatches, photo);

            expect(isComplete && bytes.includes(LOCATION)).toBe(false);
        }),
        PROPERTY_OPTIONS,
    ));
