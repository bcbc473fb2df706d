/**
 * Metadata is overwritten while a file streams, because removing it would invalidate the offsets in the file.
 *
 * @typedef {{offset: number, endOffset: number}} Range
 * @typedef {Range & {bytes?: Uint8Array}} Patch Replaces its range with `bytes`, truncated or zero-padded to fit.
 * @typedef {{patches: Patch[], isComplete: boolean}} PatchList `isComplete` is false if a location may remain.
 */

export function decodeAscii(bytes) {
    return String.fromCharCode(...bytes);
}

export function encodeAscii(text) {
    return Uint8Array.from(text, character => character.charCodeAt(0));
}

export function createView(bytes) {
    return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Returns a reader over `bytes`, like the handle of `fileSystem.openReader`. */
export function createMemoryReader(bytes) {
    return { sizeBytes: bytes.length, readBytes: (offset, length) => bytes.subarray(offset, offset + length) };
}

/** Returns the non-empty parts of `container` that none of `ranges` covers. */
export function listGaps(container, ranges) {
    const gaps = [];
    let offset = container.offset;
    for (const range of [...ranges].sort((first, second) => first.offset - second.offset)) {
        gaps.push({ offset, endOffset: Math.min(range.offset, container.endOffset) });
        offset = Math.max(offset, range.endOffset);
    }
    return [...gaps, { offset, endOffset: container.endOffset }].filter(gap => gap.offset < gap.endOffset);
}

/** Throws a RangeError unless one of `containers` holds all of `range`. */
export function checkContainment(containers, range) {
    if (!containers.some(({ offset, endOffset }) => offset <= range.offset && range.endOffset <= endOffset)) {
        throw new RangeError(`No container holds the range from offset ${range.offset} to ${range.endOffset}`);
    }
}

/** Applies the parts of `patches` that overlap `slice`, which starts at `sliceOffset` in the file, and returns `slice`. */
export function applyPatches(patches, slice, sliceOffset) {
    for (const { offset, endOffset, bytes } of patches) {
        const startIndex = Math.max(offset - sliceOffset, 0);
        const endIndex = Math.min(endOffset - sliceOffset, slice.length);
        if (startIndex < endIndex) {
            slice.fill(0, startIndex, endIndex);
            if (bytes) {
                slice.set(bytes.subarray(sliceOffset + startIndex - offset, sliceOffset + endIndex - offset), startIndex);
            }
        }
    }
    return slice;
}
