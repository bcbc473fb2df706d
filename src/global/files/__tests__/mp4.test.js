import fc from 'fast-check';

import { buildBox, createReader, LOCATION, patchFile } from '../../../../tests/support/mediaFormats';
import { findMetadataBoxes, findMp4Patches, MAX_BOX_COUNT } from '../mp4';

const PROPERTY_OPTIONS = { seed: 14496, numRuns: 300 };
const PADDING_BOX = buildBox('free', Buffer.alloc(LOCATION.length));

/** Generates a box as `input`, with the `expected` bytes after its metadata is erased. */
const { box: arbitraryBox } = fc.letrec(getArbitrary => ({
    box: fc.oneof({ maxDepth: 3 }, getArbitrary('frames'), getArbitrary('metadata'), getArbitrary('container')),
    frames: fc.uint8Array().map(bytes => ({ input: buildBox('mdat', bytes), expected: buildBox('mdat', bytes) })),
    metadata: fc
        .constantFrom('udta', 'meta', 'uuid')
        .map(type => ({ input: buildBox(type, LOCATION), expected: PADDING_BOX })),
    container: fc
        .tuple(fc.constantFrom('moov', 'trak', 'mdia'), fc.array(getArbitrary('box'), { maxLength: 3 }).map(joinBoxes))
        .map(([type, { input, expected }]) => ({ input: buildBox(type, input), expected: buildBox(type, expected) })),
}));
const arbitraryVideo = fc.array(arbitraryBox, { minLength: 1, maxLength: 3 }).map(joinBoxes);

function joinBoxes(boxes) {
    return { input: Buffer.concat(boxes.map(box => box.input)), expected: Buffer.concat(boxes.map(box => box.expected)) };
}

test('erasing in slices of any size changes the metadata boxes and nothing else', () =>
    fc.assert(
        fc.asyncProperty(arbitraryVideo, fc.integer({ min: 1, max: 64 }), async ({ input, expected }, sliceBytes) => {
            expect(await patchFile(findMp4Patches, input, sliceBytes)).toEqual({ bytes: expected, isComplete: true });
        }),
        PROPERTY_OPTIONS,
    ));

test('a corrupt byte never causes a read outside the file', () =>
    fc.assert(
        fc.asyncProperty(arbitraryVideo, fc.nat(), fc.nat(255), async ({ input }, index, value) => {
            const bytes = Buffer.from(input);
            bytes[index % bytes.length] = value;
            const reader = createReader(bytes);

            await findMetadataBoxes(reader);

            const endOffsets = reader.readBytes.mock.calls.map(([offset, length]) => offset + length);
            expect(Math.max(...endOffsets)).toBeLessThanOrEqual(bytes.length);
        }),
        PROPERTY_OPTIONS,
    ));

test.each([
    ['consecutive', buildBox('free')],
    // A size of 0 extends a box to the end of its parent.
    ['nested', Buffer.from('\0\0\0\0moov')],
])('the search stops after MAX_BOX_COUNT %s boxes', async (_, header) => {
    const reader = createReader(Buffer.alloc(2 * MAX_BOX_COUNT * header.length, header));

    expect(await findMetadataBoxes(reader)).toMatchObject({ isComplete: false });
    expect(reader.readBytes).toHaveBeenCalledTimes(MAX_BOX_COUNT);
});

test('a container with a QuickTime terminator is complete', async () => {
    const reader = createReader(buildBox('moov', buildBox('mvhd'), Buffer.alloc(4)));

    expect(await findMetadataBoxes(reader)).toMatchObject({ isComplete: true });
});
