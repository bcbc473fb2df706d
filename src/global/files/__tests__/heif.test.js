import { readFile } from 'node:fs/promises';
import fc from 'fast-check';

import {
    buildBox,
    buildHeif,
    corruptByte,
    createReader,
    listCompletePrefixLengths,
    LOCATION,
    patchFile,
} from '../../../../tests/support/mediaFormats';
import { findHeifPatches, MAX_DATA_BOX_COUNT, MAX_EXTENT_COUNT } from '../heif';

const PROPERTY_OPTIONS = { seed: 23008, numRuns: 500 };
const IMAGE_ITEM = { type: 'hvc1', extents: [Buffer.from('pixels')] };
const EXIF_ITEM = { type: 'Exif', extents: [LOCATION] };

const arbitraryItems = fc.array(
    fc.record({
        type: fc.constantFrom('hvc1', 'av01', 'grid', 'Exif', 'mime'),
        extents: fc.array(fc.uint8Array({ minLength: 1 }), { minLength: 1, maxLength: 3 }),
    }),
    { maxLength: 5 },
);
const arbitraryLayout = fc
    .record({
        locationVersion: fc.constantFrom(0, 1, 2),
        constructionMethod: fc.constantFrom(0, 1),
        fieldBytes: fc.constantFrom(4, 8),
        hasBaseOffset: fc.boolean(),
        hasLargeIds: fc.boolean(),
    })
    .filter(layout => layout.locationVersion > 0 || layout.constructionMethod === 0);

function buildErasedItem(item) {
    const isMetadata = ['Exif', 'mime'].includes(item.type);
    return isMetadata ? { type: 'free', extents: item.extents.map(extent => Buffer.alloc(extent.length)) } : item;
}

const eraseMetadata = (bytes, sliceBytes) => patchFile(findHeifPatches, bytes, sliceBytes);

test('erasing in slices of any size changes the EXIF and XMP items and nothing else', () =>
    fc.assert(
        fc.asyncProperty(
            arbitraryItems,
            arbitraryLayout,
            fc.integer({ min: 1, max: 64 }),
            async (items, layout, sliceBytes) => {
                const expectedBytes = buildHeif(items.map(buildErasedItem), layout);

                expect(await eraseMetadata(buildHeif(items, layout), sliceBytes)).toEqual({
                    bytes: expectedBytes,
                    isComplete: true,
                });
            },
        ),
        PROPERTY_OPTIONS,
    ));

test('a corrupt byte never causes a rejection or a range outside the file', () =>
    fc.assert(
        fc.asyncProperty(arbitraryItems, arbitraryLayout, fc.nat(), fc.nat(255), async (items, layout, index, value) => {
            const bytes = buildHeif(items, layout);
            bytes[index % bytes.length] = value;

            const { patches } = await findHeifPatches(createReader(bytes));

            expect(patches.filter(patch => patch.endOffset > bytes.length)).toEqual([]);
        }),
        PROPERTY_OPTIONS,
    ));

// pillow-heif and Pillow wrote these files, with LOCATION in both EXIF and XMP.
test.each(['geotagged.heic', 'geotagged.avif'])('%s loses its location', async fileName => {
    const photo = await readFile(`tests/fixtures/${fileName}`);

    const { bytes, isComplete } = await eraseMetadata(photo);

    expect([photo.includes(LOCATION), bytes.includes(LOCATION)]).toEqual([true, false]);
    expect(isComplete).toBe(true);
});

test('a photo that is truncated at any offset is incomplete', async () => {
    const photo = buildHeif([IMAGE_ITEM, EXIF_ITEM]);

    expect(await listCompletePrefixLengths(findHeifPatches, photo)).toEqual([]);
});

test('no corrupt byte leaves the location in a complete photo', () =>
    fc.assert(
        fc.asyncProperty(arbitraryLayout, fc.nat(), fc.nat(255), async (layout, index, value) => {
            const photo = corruptByte(buildHeif([IMAGE_ITEM, EXIF_ITEM], layout), index, value);

            const { bytes, isComplete } = await eraseMetadata(photo);

            expect(isComplete && bytes.includes(LOCATION)).toBe(false);
        }),
        { ...PROPERTY_OPTIONS, numRuns: 3000 },
    ));

describe('an EXIF extent that is corrupt', () => {
    // The last extent's offset (4 bytes) and length (4) end the file.
    const photo = buildHeif([IMAGE_ITEM, EXIF_ITEM]);

    test.each([
        ['the image', photo.indexOf('pixels')],
        ['a box header', 0],
    ])('and overlaps %s leaves the photo unchanged and incomplete', async (_, offset) => {
        const corruptPhoto = corruptByte(photo, photo.length - 5, offset);

        expect(await eraseMetadata(corruptPhoto)).toEqual({ bytes: corruptPhoto, isComplete: false });
    });

    test('and too short is erased to its real end', async () => {
        const { bytes, isComplete } = await eraseMetadata(corruptByte(photo, photo.length - 1, 1));

        expect([bytes.includes(LOCATION.subarray(1)), isComplete]).toEqual([false, true]);
    });
});

test('a photo with an item of an unknown type is incomplete', async () => {
    const photo = buildHeif([IMAGE_ITEM, { type: 'jpeg', extents: [LOCATION] }]);

    expect(await eraseMetadata(photo)).toMatchObject({ isComplete: false });
});

test('a photo with more than MAX_DATA_BOX_COUNT data boxes is incomplete', async () => {
    const photo = Buffer.concat([buildHeif([IMAGE_ITEM]), ...Array(MAX_DATA_BOX_COUNT).fill(buildBox('mdat'))]);

    expect(await eraseMetadata(photo)).toMatchObject({ isComplete: false });
});

test('a sequence keeps its frames and is incomplete', async () => {
    const buildSequence = item =>
        Buffer.concat([buildHeif([item]), buildBox('moov'), buildBox('mdat', Buffer.from('frames'))]);

    expect(await eraseMetadata(buildSequence(EXIF_ITEM))).toEqual({
        bytes: buildSequence(buildErasedItem(EXIF_ITEM)),
        isComplete: false,
    });
});

test.each([
    ['refers to another item', buildHeif([IMAGE_ITEM, EXIF_ITEM], { constructionMethod: 2 })],
    ['has too many extents', buildHeif([{ type: 'Exif', extents: Array(MAX_EXTENT_COUNT + 1).fill(LOCATION) }])],
    ['spans the whole file', buildHeif([IMAGE_ITEM, { type: 'Exif', extents: [Buffer.alloc(0)] }])],
])('a photo whose EXIF item %s is unchanged and incomplete', async (_, photo) => {
    expect(await eraseMetadata(photo)).toEqual({ bytes: photo, isComplete: false });
});

test.each(['mpvd', 'sefd'])("a motion photo's video in %s becomes padding", async type => {
    const photo = buildHeif([IMAGE_ITEM]);

    const { bytes } = await eraseMetadata(Buffer.concat([photo, buildBox(type, LOCATION)]));

    expect(bytes).toEqual(Buffer.concat([photo, buildBox('free', Buffer.alloc(LOCATION.length))]));
});
