import { reduceExif } from './exif';
import { createView, decodeAscii, encodeAscii } from './patches';

// The RIFF chunk's header and `WEBP`.
const FILE_HEADER_BYTES = 12;
// A type (4 bytes) and a little-endian length (4) precede a chunk's content, which is padded to an even length.
const TYPE_BYTES = 4;
const HEADER_BYTES = 8;
// In an ANMF chunk, a frame's position and duration precede the frame's own chunks.
const FRAME_HEADER_BYTES = 16;
const MAX_CHUNK_COUNT = 20_000;
// Pixels, transparency, colour and animation.
const KEPT_CHUNK_TYPES = ['VP8X', 'VP8 ', 'VP8L', 'ALPH', 'ICCP', 'ANIM', 'ANMF'];
const PADDING_TYPE = encodeAscii('JUNK');
// Bits in the first byte of VP8X, which announce a chunk.
const XMP_FLAG = 0x04;
const EXIF_FLAG = 0x08;

async function readChunk(reader, offset) {
    const header = await reader.readBytes(offset, HEADER_BYTES);
    const contentBytes = createView(header).getUint32(TYPE_BYTES, true);
    const contentOffset = offset + HEADER_BYTES;
    const type = decodeAscii(header.subarray(0, TYPE_BYTES));
    return { type, offset, contentOffset, endOffset: contentOffset + contentBytes + (contentBytes % 2) };
}

/** Lists the chunks before `endOffset`, those in frames included. Returns null if one is damaged or they are too many. */
async function listChunks(reader, endOffset) {
    const chunks = [];
    let offset = FILE_HEADER_BYTES;
    while (offset + HEADER_BYTES <= endOffset && chunks.length < MAX_CHUNK_COUNT) {
        const chunk = await readChunk(reader, offset);
        chunks.push(chunk);
        offset = chunk.type === 'ANMF' ? chunk.contentOffset + FRAME_HEADER_BYTES : chunk.endOffset;
    }
    return offset === endOffset ? chunks : null;
}

/** Returns the PatchList that erases the EXIF except its orientation, the XMP, and whatever follows the RIFF chunk. */
export async function findWebpPatches(reader) {
    const riffChunk = await readChunk(reader, 0);
    const chunks = riffChunk.endOffset <= reader.sizeBytes ? await listChunks(reader, riffChunk.endOffset) : null;
    if (!chunks?.length) {
        return { patches: [], isComplete: false };
    }
    const patches = [{ offset: riffChunk.endOffset, endOffset: reader.sizeBytes }];
    let clearedFlags = XMP_FLAG | EXIF_FLAG;
    for (const chunk of chunks.filter(({ type }) => !KEPT_CHUNK_TYPES.includes(type))) {
        const exif = chunk.type === 'EXIF' ? await reduceExif(reader, chunk) : null;
        patches.push({ offset: chunk.contentOffset, endOffset: chunk.endOffset, bytes: exif });
        if (exif) {
            clearedFlags = XMP_FLAG;
        } else {
            patches.push({ offset: chunk.offset, endOffset: chunk.offset + TYPE_BYTES, bytes: PADDING_TYPE });
        }
    }
    if (chunks[0].type === 'VP8X') {
        const offset = chunks[0].contentOffset;
        const [flags] = await reader.readBytes(offset, 1);
        patches.push({ offset, endOffset: offset + 1, bytes: Uint8Array.of(flags & ~clearedFlags) });
    }
    return { patches, isComplete: true };
}
