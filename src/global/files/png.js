import { concat } from 'hpke';

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
// Length (4 bytes), type (4) and CRC (4) surround a chunk's data.
const CHUNK_OVERHEAD_BYTES = 12;
// Bounds the argument count of `concat`.
const MAX_KEPT_CHUNK_COUNT = 20_000;
// Pixels, transparency, colour, pixel density and animation.
const KEPT_CHUNK_TYPES = /^(IHDR|PLTE|IDAT|IEND|tRNS|gAMA|cHRM|sRGB|iCCP|cICP|sBIT|pHYs|acTL|fcTL|fdAT)$/;

/** Drops EXIF, XMP, text and time chunks without decoding the image. Returns null if `bytes` is not a complete PNG. */
export function removePngMetadata(bytes) {
    if (!SIGNATURE.every((byte, index) => bytes[index] === byte)) {
        return null;
    }
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    const keptParts = [bytes.subarray(0, SIGNATURE.length)];
    let offset = SIGNATURE.length;
    while (offset + CHUNK_OVERHEAD_BYTES <= bytes.length && keptParts.length <= MAX_KEPT_CHUNK_COUNT) {
        const chunk = bytes.subarray(offset, offset + CHUNK_OVERHEAD_BYTES + view.getUint32(offset));
        const chunkType = String.fromCharCode(...chunk.subarray(4, 8));
        if (KEPT_CHUNK_TYPES.test(chunkType)) {
            keptParts.push(chunk);
        }
        if (chunkType === 'IEND') {
            return concat(...keptParts);
        }
        offset += chunk.length;
    }
    return null;
}
