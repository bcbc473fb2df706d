import { concat } from 'hpke';

import { findJpegPatches, JPEG_SIGNATURE } from './jpeg';
import { checkContainment, createView, decodeAscii, listGaps } from './patches';
import {
    COMPRESSION_TAG,
    DIRECTORY_TAGS,
    DNG_VERSION_TAG,
    GPS_DIRECTORY_TAG,
    isErasedTag,
    isKeptTag,
    JPEG_PREVIEW_TAG,
    LENGTH_TAGS_BY_OFFSET_TAG,
} from './tiffTags';

const LITTLE_ENDIAN_MARK = 0x4949;
// The byte order (2 bytes), the number 42 (2) and the offset of the first directory (4).
const HEADER_BYTES = 8;
const ENTRY_COUNT_BYTES = 2;
const OFFSET_BYTES = 4;
// An entry holds a tag (2 bytes), a type (2), a count (4), and its value or, if that exceeds 4 bytes, the value's offset.
const ENTRY_BYTES = 12;
const ENTRY_VALUE_OFFSET = 8;
// The size of one value, indexed by an entry's type.
const VALUE_BYTES_BY_TYPE = [undefined, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];
const MAX_DIRECTORY_COUNT = 100;
// Android writes one strip for each row of a DNG.
const MAX_STRIP_COUNT = 20_000;
/** For all directories together, which can overlap. */
export const MAX_ENTRY_COUNT = 5000;
/** For all JPEG strips together. A tile takes about ten reads. */
export const MAX_JPEG_READ_COUNT = 50_000;

// None, CCITT, LZW, Deflate and PackBits, whose data has no metadata of its own.
const PLAIN_COMPRESSIONS = [1, 2, 3, 4, 5, 8, 32773, 32946];
const JPEG_COMPRESSIONS = [6, 7, 34892];

/** Returns the Range of `length` bytes at `offset`. Throws a RangeError if it exceeds the file. */
function createRange({ reader }, offset, length) {
    const range = { offset, endOffset: offset + length };
    checkContainment([{ offset: 0, endOffset: reader.sizeBytes }], range);
    return range;
}

function readRange({ reader }, { offset, endOffset }) {
    return reader.readBytes(offset, endOffset - offset);
}

function parseEntry(tiff, bytes, entryOffset) {
    const view = createView(bytes);
    const tag = view.getUint16(0, tiff.isLittleEndian);
    const valueBytes = VALUE_BYTES_BY_TYPE[view.getUint16(2, tiff.isLittleEndian)];
    if (!valueBytes) {
        throw new RangeError(`Tag ${tag} has an unknown type`);
    }
    const count = view.getUint32(4, tiff.isLittleEndian);
    const isInline = count * valueBytes <= OFFSET_BYTES;
    const offset = isInline ? entryOffset + ENTRY_VALUE_OFFSET : view.getUint32(ENTRY_VALUE_OFFSET, tiff.isLittleEndian);
    return { tag, bytes, count, valueBytes, isInline, valueRange: createRange(tiff, offset, count * valueBytes) };
}

async function readDirectory(tiff, offset) {
    const countBytes = await readRange(tiff, createRange(tiff, offset, ENTRY_COUNT_BYTES));
    const entryCount = createView(countBytes).getUint16(0, tiff.isLittleEndian);
    tiff.entryCount += entryCount;
    if (tiff.entryCount > MAX_ENTRY_COUNT) {
        throw new RangeError(`Entries of the directory at offset ${offset} exceed MAX_ENTRY_COUNT`);
    }
    const range = createRange(tiff, offset, ENTRY_COUNT_BYTES + entryCount * ENTRY_BYTES + OFFSET_BYTES);
    const bytes = await readRange(tiff, range);
    const entries = Array.from({ length: entryCount }, (_, index) => {
        const entryIndex = ENTRY_COUNT_BYTES + index * ENTRY_BYTES;
        return parseEntry(tiff, bytes.subarray(entryIndex, entryIndex + ENTRY_BYTES), offset + entryIndex);
    });
    return { range, entries, nextOffsetBytes: bytes.subarray(-OFFSET_BYTES) };
}

/** Returns the 16-bit or 32-bit integers of `tag` in `directory`; empty if it has no such entry. */
async function readIntegers(tiff, directory, tag) {
    const entry = directory.entries.find(candidate => candidate.tag === tag);
    if (!entry) {
        return [];
    }
    if (![2, 4].includes(entry.valueBytes) || entry.count > MAX_STRIP_COUNT) {
        throw new RangeError(`Tag ${tag} has ${entry.count} values of ${entry.valueBytes} bytes`);
    }
    const view = createView(await readRange(tiff, entry.valueRange));
    return Array.from({ length: entry.count }, (_, index) =>
        entry.valueBytes === 2
            ? view.getUint16(2 * index, tiff.isLittleEndian)
            : view.getUint32(4 * index, tiff.isLittleEndian),
    );
}

/** Lists the directories that are reachable from `firstOffset`, except GPS directories. */
async function listDirectories(tiff, firstOffset) {
    const directories = [];
    const pendingOffsets = [firstOffset];
    while (pendingOffsets.length > 0) {
        if (directories.length + pendingOffsets.length > MAX_DIRECTORY_COUNT) {
            throw new RangeError('Directories form a cycle or exceed MAX_DIRECTORY_COUNT');
        }
        const directory = await readDirectory(tiff, pendingOffsets.shift());
        directories.push(directory);
        const offsets = [createView(directory.nextOffsetBytes).getUint32(0, tiff.isLittleEndian)];
        for (const tag of DIRECTORY_TAGS) {
            offsets.push(...(await readIntegers(tiff, directory, tag)));
        }
        pendingOffsets.push(...offsets.filter(offset => offset !== 0));
    }
    return directories;
}

/** Throws a RangeError if the data at `offset`, which is not declared as JPEG, may hold metadata. */
async function checkPlainData(tiff, offset, compression) {
    const signature = decodeAscii(await readRange(tiff, createRange(tiff, offset, JPEG_SIGNATURE.length)));
    if (!PLAIN_COMPRESSIONS.includes(compression) || signature === JPEG_SIGNATURE) {
        throw new RangeError(`Data at offset ${offset} with compression ${compression} may hold metadata`);
    }
}

/** Lists the strips, tiles and JPEG previews of `directories`, each as a Range with `isJpeg`. */
async function listStrips(tiff, directories) {
    const strips = [];
    for (const directory of directories) {
        const [compression = 1] = await readIntegers(tiff, directory, COMPRESSION_TAG);
        for (const [offsetTag, lengthTag] of LENGTH_TAGS_BY_OFFSET_TAG) {
            const offsets = await readIntegers(tiff, directory, offsetTag);
            const lengths = await readIntegers(tiff, directory, lengthTag);
            if (offsets.length !== lengths.length || strips.length + offsets.length > MAX_STRIP_COUNT) {
                throw new RangeError(`Tag ${offsetTag} has ${offsets.length} offsets for ${lengths.length} lengths`);
            }
            const isJpeg = offsetTag === JPEG_PREVIEW_TAG || JPEG_COMPRESSIONS.includes(compression);
            if (!isJpeg && offsets.length > 0) {
                await checkPlainData(tiff, offsets[0], compression);
            }
            strips.push(...offsets.map((offset, index) => ({ ...createRange(tiff, offset, lengths[index]), isJpeg })));
        }
    }
    return strips;
}

function listValueRanges(entries) {
    return entries.filter(entry => !entry.isInline).map(entry => entry.valueRange);
}

/** Lists the ranges that the erased entries of `directory` refer to. */
async function listErasedRanges(tiff, directory) {
    const entries = directory.entries.filter(({ tag }) => isErasedTag(tag, tiff.isDng));
    const [gpsOffset] = await readIntegers(tiff, directory, GPS_DIRECTORY_TAG);
    const gpsEntries = gpsOffset ? (await readDirectory(tiff, gpsOffset)).entries : [];
    return listValueRanges([...entries, ...gpsEntries]);
}

/** Lists the entries of `directory` that stay. An unknown tag may hold a position, or an offset that decoding needs. */
function listKeptEntries(tiff, directory) {
    const entries = directory.entries.filter(({ tag }) => !isErasedTag(tag, tiff.isDng));
    const unknownEntry = entries.find(({ tag }) => !isKeptTag(tag));
    if (unknownEntry) {
        throw new RangeError(`Tag ${unknownEntry.tag} is unknown`);
    }
    return entries;
}

function buildDirectoryPatch(tiff, { range, nextOffsetBytes }, entries) {
    const countBytes = new Uint8Array(ENTRY_COUNT_BYTES);
    createView(countBytes).setUint16(0, entries.length, tiff.isLittleEndian);
    return { ...range, bytes: concat(countBytes, ...entries.map(entry => entry.bytes), nextOffsetBytes) };
}

/** Returns `reader` with a `readBytes` that throws a RangeError after `maxReadCount` calls. */
function limitReadCount({ sizeBytes, readBytes }, maxReadCount) {
    let readCount = 0;

    function readCountedBytes(offset, length) {
        readCount += 1;
        if (readCount > maxReadCount) {
            throw new RangeError(`Read at offset ${offset} exceeds maxReadCount ${maxReadCount}`);
        }
        return readBytes(offset, length);
    }

    return { sizeBytes, readBytes: readCountedBytes };
}

async function listJpegStripPatches(reader, strips) {
    // Overlapping strips would have the same bytes searched once for each strip.
    const stripBytes = strips.reduce((sum, { offset, endOffset }) => sum + endOffset - offset, 0);
    if (stripBytes > reader.sizeBytes) {
        throw new RangeError(`JPEG strips of ${stripBytes} bytes exceed the file`);
    }
    const limitedReader = limitReadCount(reader, MAX_JPEG_READ_COUNT);
    const patches = [];
    for (const strip of strips) {
        const jpeg = await findJpegPatches(limitedReader, strip);
        if (!jpeg.isComplete) {
            throw new RangeError(`Strip at offset ${strip.offset} is not a complete JPEG`);
        }
        patches.push(...jpeg.patches);
    }
    return patches;
}

/** Rejects with a RangeError if any part of the file cannot be accounted for. */
async function listPatches(reader) {
    const headerRange = createRange({ reader }, 0, HEADER_BYTES);
    const header = createView(await readRange({ reader }, headerRange));
    const tiff = { reader, isLittleEndian: header.getUint16(0) === LITTLE_ENDIAN_MARK, entryCount: 0 };
    const directories = await listDirectories(tiff, header.getUint32(4, tiff.isLittleEndian));
    tiff.isDng = directories[0].entries.some(({ tag }) => tag === DNG_VERSION_TAG);
    const strips = await listStrips(tiff, directories);
    if (strips.length === 0) {
        throw new RangeError('No directory has image data');
    }

    const patches = [];
    const keptRanges = [headerRange, ...strips];
    for (const directory of directories) {
        const entries = listKeptEntries(tiff, directory);
        patches.push(buildDirectoryPatch(tiff, directory, entries));
        keptRanges.push(directory.range, ...listValueRanges(entries));
    }
    const gaps = listGaps({ offset: 0, endOffset: reader.sizeBytes }, keptRanges);
    for (const directory of directories) {
        (await listErasedRanges(tiff, directory)).forEach(range => checkContainment(gaps, range));
    }
    const jpegStrips = strips.filter(({ isJpeg }) => isJpeg);
    return [...patches, ...(await listJpegStripPatches(reader, jpegStrips)), ...gaps];
}

/**
 * Returns the PatchList for a TIFF or DNG file. It drops the GPS, XMP and IPTC entries, erases every byte that no remaining
 * entry refers to, and erases the metadata of JPEG previews. An incomplete list is empty.
 */
export async function findTiffPatches(reader) {
    try {
        return { patches: await listPatches(reader), isComplete: true };
    } catch (error) {
        if (!(error instanceof RangeError)) {
            throw error;
        }
        return { patches: [], isComplete: false };
    }
}
