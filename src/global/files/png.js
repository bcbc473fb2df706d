import { concat } from 'hpke';

import { reduceExif } from './exif';
import { createMemoryReader, createView, decodeAscii, encodeAscii } from './patches';

export const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';

// A length (4 bytes) and a type (4) precede a chunk's content, and the CRC of the type and the content follows it.
const TYPE_OFFSET = 4;
const HEADER_BYTES = 8;
const CRC_BYTES = 4;
// Bounds the reads, and the argument count of `concat`. libpng writes 12,800 chunks for 100 MB.
const MAX_CHUNK_COUNT = 20_000;
/** Bounds the time of `computeCrc`, which blocks the JavaScript thread. */
export const MAX_METADATA_BYTES = 4 * 2 ** 20;
// Pixels, transparency, colour, pixel density and animation.
const KEPT_CHUNK_TYPES = /^(CgBI|IHDR|PLTE|IDAT|IEND|tRNS|gAMA|cHRM|sRGB|iCCP|cICP|mDCV|cLLI|sBIT|pHYs|acTL|fcTL|fdAT)$/;
const EXIF_TYPE = 'eXIf';
// The letter cases denote a private chunk that decoders skip.
const PADDING_TYPE = 'frEe';
const CRC_POLYNOMIAL = 0xedb88320;

/** Returns the CRC-32 of `bytes` after they are truncated or zero-padded to `byteCount`. */
function computeCrc(bytes, byteCount) {
    let crc = ~0;
    for (let index = 0; index < byteCount; index += 1) {
        crc ^= bytes[index] ?? 0;
        for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
            crc = crc & 1 ? (crc >>> 1) ^ CRC_POLYNOMIAL : crc >>> 1;
        }
    }
    const crcBytes = new Uint8Array(CRC_BYTES);
    createView(crcBytes).setInt32(0, ~crc);
    return crcBytes;
}

/** Lists the chunks up to IEND. Returns null if the file is not a complete PNG. */
async function listChunks({ sizeBytes, readBytes }) {
    let offset = PNG_SIGNATURE.length;
    if (sizeBytes < offset || decodeAscii(await readBytes(0, offset)) !== PNG_SIGNATURE) {
        return null;
    }
    const chunks = [];
    while (offset + HEADER_BYTES + CRC_BYTES <= sizeBytes && chunks.length < MAX_CHUNK_COUNT) {
        const header = await readBytes(offset, HEADER_BYTES);
        const type = decodeAscii(header.subarray(TYPE_OFFSET));
        const endOffset = offset + HEADER_BYTES + createView(header).getUint32(0) + CRC_BYTES;
        chunks.push({ type, offset, endOffset });
        if (type === 'IEND') {
            return endOffset === offset + HEADER_BYTES + CRC_BYTES ? chunks : null;
        }
        offset = endOffset;
    }
    return null;
}

async function listChunkPatches(reader, { type, offset, endOffset }) {
    const typeOffset = offset + TYPE_OFFSET;
    const crcOffset = endOffset - CRC_BYTES;
    const content = { contentOffset: offset + HEADER_BYTES, endOffset: crcOffset };
    const exif = type === EXIF_TYPE ? await reduceExif(reader, content) : null;
    const bytes = exif ? concat(encodeAscii(EXIF_TYPE), exif) : encodeAscii(PADDING_TYPE);
    return [
        { offset: typeOffset, endOffset: crcOffset, bytes },
        { offset: crcOffset, endOffset, bytes: computeCrc(bytes, crcOffset - typeOffset) },
    ];
}

/** Returns the PatchList that erases the EXIF except its orientation, the XMP, text and time, and whatever follows IEND. */
export async function findPngPatches(reader) {
    const chunks = await listChunks(reader);
    if (!chunks) {
        return { patches: [], isComplete: false };
    }
    const metadataChunks = chunks.filter(({ type }) => !KEPT_CHUNK_TYPES.test(type));
    if (metadataChunks.reduce((sum, { offset, endOffset }) => sum + endOffset - offset, 0) > MAX_METADATA_BYTES) {
        return { patches: [], isComplete: false };
    }
    const patches = [{ offset: chunks.at(-1).endOffset, endOffset: reader.sizeBytes }];
    for (const chunk of metadataChunks) {
        patches.push(...(await listChunkPatches(reader, chunk)));
    }
    return { patches, isComplete: true };
}

/** Drops what `findPngPatches` erases, and the orientation. Resolves to null if `bytes` is not a complete PNG. */
export async function removePngMetadata(bytes) {
    const chunks = await listChunks(createMemoryReader(bytes));
    if (!chunks) {
        return null;
    }
    const keptChunks = chunks.filter(({ type }) => KEPT_CHUNK_TYPES.test(type));
    return concat(encodeAscii(PNG_SIGNATURE), ...keptChunks.map(chunk => bytes.subarray(chunk.offset, chunk.endOffset)));
}
