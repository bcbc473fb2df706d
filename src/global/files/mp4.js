import { decodeAscii, encodeAscii } from './patches';

/** Bounds the reads for one file. A fragmented video has two top-level boxes for each fragment. */
export const MAX_BOX_COUNT = 10_000;

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const TYPE_OFFSET = 4;
// Values of the 32-bit size field that are not a size.
const SIZE_TO_END = 0;
const SIZE_IS_64_BIT = 1;

const CONTAINER_TYPES = ['moov', 'trak', 'mdia'];
// Android writes the GPS position to `udta`, iOS to `meta`, and editors to XMP in `uuid`. A motion photo's video, which
// has a position of its own, is in `mpvd` or `sefd`. Playback needs none of them.
const METADATA_TYPES = ['udta', 'meta', 'uuid', 'mpvd', 'sefd'];
const PADDING_TYPE = encodeAscii('free');

/** Returns the box that starts at `offset`, or null if none fits before `parentEndOffset`. */
async function readBox(readBytes, offset, parentEndOffset) {
    const remainingBytes = parentEndOffset - offset;
    const header = new Uint8Array(LARGE_HEADER_BYTES);
    header.set(await readBytes(offset, Math.min(LARGE_HEADER_BYTES, remainingBytes)));
    const view = new DataView(header.buffer);

    let headerBytes = HEADER_BYTES;
    let sizeBytes = view.getUint32(0);
    if (sizeBytes === SIZE_IS_64_BIT) {
        headerBytes = LARGE_HEADER_BYTES;
        sizeBytes = Number(view.getBigUint64(HEADER_BYTES));
    } else if (sizeBytes === SIZE_TO_END) {
        sizeBytes = remainingBytes;
    }
    if (sizeBytes < headerBytes || sizeBytes > remainingBytes) {
        return null;
    }
    const type = decodeAscii(header.subarray(TYPE_OFFSET, HEADER_BYTES));
    return { type, typeOffset: offset + TYPE_OFFSET, contentOffset: offset + headerBytes, endOffset: offset + sizeBytes };
}

/** Returns the boxes from `contentOffset` to `endOffset`, or null if one is damaged or they exceed MAX_BOX_COUNT. */
export async function listChildBoxes(readBytes, { contentOffset, endOffset }) {
    const boxes = [];
    for (let offset = contentOffset; offset < endOffset; offset = boxes.at(-1).endOffset) {
        const box = boxes.length < MAX_BOX_COUNT ? await readBox(readBytes, offset, endOffset) : null;
        if (!box) {
            return null;
        }
        boxes.push(box);
    }
    return boxes;
}

/**
 * Lists the metadata boxes of an MP4, QuickTime or 3GP file, reading only box headers through `readBytes(offset, length)`.
 * `isComplete` is false if part of the file was not searched: it is damaged, in another format, or exceeds MAX_BOX_COUNT.
 */
export async function findMetadataBoxes({ sizeBytes, readBytes }) {
    const metadataBoxes = [];
    let boxCount = 0;
    let isComplete = true;

    async function searchContainer({ contentOffset, endOffset }) {
        let offset = contentOffset;
        // QuickTime may end a container with four zero bytes.
        while (offset + HEADER_BYTES <= endOffset) {
            boxCount += 1;
            const box = boxCount <= MAX_BOX_COUNT ? await readBox(readBytes, offset, endOffset) : null;
            if (!box) {
                isComplete = false;
                return;
            }
            if (CONTAINER_TYPES.includes(box.type)) {
                await searchContainer(box);
            } else if (METADATA_TYPES.includes(box.type)) {
                metadataBoxes.push(box);
            }
            offset = box.endOffset;
        }
    }

    await searchContainer({ contentOffset: 0, endOffset: sizeBytes });
    return { metadataBoxes, isComplete };
}

/** Returns the Patch that turns the box or HEIF item whose type is at `typeOffset` into padding. */
export function buildTypePatch({ typeOffset }) {
    return { offset: typeOffset, endOffset: typeOffset + PADDING_TYPE.length, bytes: PADDING_TYPE };
}

export function getContentRange({ contentOffset, endOffset }) {
    return { offset: contentOffset, endOffset };
}

/** Returns the patches that turn `boxes` into zero-filled padding. */
export function listPaddingPatches(boxes) {
    return boxes.flatMap(box => [buildTypePatch(box), getContentRange(box)]);
}

/** Returns the PatchList that erases the boxes that `findMetadataBoxes` lists. */
export async function findMp4Patches(reader) {
    const { metadataBoxes, isComplete } = await findMetadataBoxes(reader);
    return { patches: listPaddingPatches(metadataBoxes), isComplete };
}
