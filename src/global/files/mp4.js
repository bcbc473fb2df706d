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
const PADDING_TYPE = 'free';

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
    const type = String.fromCharCode(...header.subarray(TYPE_OFFSET, HEADER_BYTES));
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

/**
 * Turns `boxes` into zero-filled padding where they overlap `chunk`, which starts at `chunkOffset` in the file, and returns
 * `chunk`. Removing them instead would invalidate the file offsets in the sample tables.
 */
export function eraseBoxes(boxes, chunk, chunkOffset) {
    function fillRange(value, startOffset, endOffset) {
        if (endOffset > chunkOffset && startOffset < chunkOffset + chunk.length) {
            chunk.fill(value, Math.max(startOffset - chunkOffset, 0), Math.min(endOffset - chunkOffset, chunk.length));
        }
    }

    for (const { typeOffset, contentOffset, endOffset } of boxes) {
        for (let index = 0; index < PADDING_TYPE.length; index += 1) {
            fillRange(PADDING_TYPE.charCodeAt(index), typeOffset + index, typeOffset + index + 1);
        }
        fillRange(0, contentOffset, endOffset);
    }
    return chunk;
}
