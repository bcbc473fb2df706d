const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const TYPE_OFFSET = 4;
// Values of the 32-bit size field that are not a size.
const SIZE_TO_END = 0;
const SIZE_IS_64_BIT = 1;

const CONTAINER_TYPES = ['moov', 'trak'];
// Android writes the GPS position to `udta`, iOS to `meta`, and editors to XMP in `uuid`. Playback needs none of them.
const METADATA_TYPES = ['udta', 'meta', 'uuid'];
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
    return { type, offset, contentOffset: offset + headerBytes, endOffset: offset + sizeBytes };
}

/**
 * Lists the metadata boxes of an MP4, QuickTime or 3GP file, reading only box headers through `readBytes(offset, byteCount)`.
 * A file in another format has none.
 */
export async function findMetadataBoxes(readBytes, { contentOffset = 0, endOffset }) {
    const boxes = [];
    let box = await readBox(readBytes, contentOffset, endOffset);
    while (box) {
        if (CONTAINER_TYPES.includes(box.type)) {
            boxes.push(...(await findMetadataBoxes(readBytes, box)));
        } else if (METADATA_TYPES.includes(box.type)) {
            boxes.push(box);
        }
        box = await readBox(readBytes, box.endOffset, endOffset);
    }
    return boxes;
}

/**
 * Turns `boxes` into zero-filled padding where they overlap `chunk`, which starts at `chunkOffset` in the file, and returns
 * `chunk`. Removing them instead would invalidate the file offsets in the sample tables.
 */
export function eraseBoxes(boxes, chunk, chunkOffset) {
    function fillRange(value, startOffset, endOffset) {
        chunk.fill(value, Math.max(startOffset - chunkOffset, 0), Math.max(endOffset - chunkOffset, 0));
    }

    for (const { offset, contentOffset, endOffset } of boxes) {
        for (let index = 0; index < PADDING_TYPE.length; index += 1) {
            const byteOffset = offset + TYPE_OFFSET + index;
            fillRange(PADDING_TYPE.charCodeAt(index), byteOffset, byteOffset + 1);
        }
        fillRange(0, contentOffset, endOffset);
    }
    return chunk;
}
