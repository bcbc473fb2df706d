import { buildTypePatch, findMetadataBoxes, getContentRange, listChildBoxes, listPaddingPatches } from './mp4';
import { checkContainment, decodeAscii, listGaps } from './patches';

/** A camera writes one extent per tile. Items that repeat an id share its extents, so the file's size is no bound. */
export const MAX_EXTENT_COUNT = 5000;
/** Each top-level box is compared with every extent. A camera writes fewer than ten. */
export const MAX_DATA_BOX_COUNT = 100;

// `mime` holds XMP. Rotation and colour are item properties, so decoding needs neither type.
const METADATA_ITEM_TYPES = ['Exif', 'mime'];
// Coded and derived images, Apple's rendering parameters, and padding. A `jpeg` item can hold EXIF of its own.
const KNOWN_ITEM_TYPES = [...METADATA_ITEM_TYPES, 'hvc1', 'av01', 'avc1', 'grid', 'iden', 'iovl', 'tmap', 'uri ', 'free'];
const MAX_META_BOX_BYTES = 4 * 2 ** 20;
// A version (1 byte) and flags (3) start the content of `meta`, `iinf`, `infe` and `iloc`.
const VERSION_AND_FLAGS_BYTES = 4;
const ITEM_TYPE_BYTES = 4;
// Values of an item's construction method.
const OFFSET_IN_FILE = 0;
const OFFSET_IN_IDAT = 1;

/** Returns a cursor over the big-endian fields after the version and flags of `box`. A read past `box` throws a RangeError. */
function createFieldReader(readBytes, box) {
    const bytes = readBytes(box.contentOffset, box.endOffset - box.contentOffset);
    let index = VERSION_AND_FLAGS_BYTES;

    function readField(byteCount) {
        index += byteCount;
        if (index > bytes.length) {
            throw new RangeError(`Field at index ${index - byteCount} exceeds the ${box.type} box`);
        }
        return bytes.subarray(index - byteCount, index);
    }

    return {
        version: bytes[0],
        readField,
        readUint: byteCount => readField(byteCount).reduce((value, byte) => value * 256 + byte, 0),
        getFileOffset: () => box.contentOffset + index,
    };
}

function splitNibbles(byte) {
    return [Math.floor(byte / 16), byte % 16];
}

async function requireChildBoxes(readBytes, contentOffset, { type, endOffset }) {
    const boxes = await listChildBoxes(readBytes, { contentOffset, endOffset });
    if (!boxes) {
        throw new RangeError(`Children of the ${type} box are damaged or exceed MAX_BOX_COUNT`);
    }
    return boxes;
}

/** Returns the `{id, type, typeOffset}` of each item in the `iinf` box. */
async function parseItemInfo(readBytes, infoBox) {
    const header = createFieldReader(readBytes, infoBox);
    // The entry count.
    header.readField(header.version === 0 ? 2 : 4);
    const entryBoxes = await requireChildBoxes(readBytes, header.getFileOffset(), infoBox);
    return entryBoxes.map(entryBox => {
        const entry = createFieldReader(readBytes, entryBox);
        if (entry.version < 2) {
            throw new RangeError(`An infe box of version ${entry.version} has no item type`);
        }
        const id = entry.readUint(entry.version === 2 ? 2 : 4);
        // The protection index.
        entry.readField(2);
        const typeOffset = entry.getFileOffset();
        return { id, typeOffset, type: decodeAscii(entry.readField(ITEM_TYPE_BYTES)) };
    });
}

/** Returns a Map of each item id in the `iloc` box to its `{constructionMethod, extents}`. */
function parseItemLocations(readBytes, locationBox) {
    const { version, readField, readUint } = createFieldReader(readBytes, locationBox);
    const [offsetBytes, lengthBytes] = splitNibbles(readUint(1));
    const [baseOffsetBytes, indexBytes] = splitNibbles(readUint(1));
    // Extents would then occupy no bytes, so the size of the box would not bound their count.
    if (lengthBytes === 0) {
        throw new RangeError('length_size of the iloc box is 0');
    }
    const idBytes = version < 2 ? 2 : 4;
    const locations = new Map();
    for (let remainingCount = readUint(idBytes); remainingCount > 0; remainingCount -= 1) {
        const id = readUint(idBytes);
        const constructionMethod = version > 0 ? readUint(2) : OFFSET_IN_FILE;
        // The data reference index.
        readField(2);
        const baseOffset = readUint(baseOffsetBytes);
        const extents = Array.from({ length: readUint(2) }, () => {
            readField(version > 0 ? indexBytes : 0);
            return { offset: baseOffset + readUint(offsetBytes), length: readUint(lengthBytes) };
        });
        locations.set(id, { constructionMethod, extents });
    }
    return locations;
}

/** Returns the Range of each extent of `item`. `sources` holds a box by construction method. */
function locateExtents(item, location, sources) {
    // A derived image such as `iden` has no data.
    if (!location && item.type === 'iden') {
        return [];
    }
    const source = sources[location?.constructionMethod];
    if (!source) {
        throw new RangeError(`Item ${item.id} has no location in the file or in idat`);
    }
    return location.extents.map(({ offset, length }) => {
        const contentOffset = source.contentOffset + offset;
        // A length of 0 denotes the whole source, which includes the image.
        if (length === 0 || contentOffset + length > source.endOffset) {
            throw new RangeError(`Extent of item ${item.id} (offset ${offset}, length ${length}) is not within its source`);
        }
        return { offset: contentOffset, endOffset: contentOffset + length };
    });
}

/** Returns the `items` of `metaBox`, each with its `extents`, and its `dataBox`. Rejects with a RangeError if it is damaged. */
async function parseMetaBox(reader, metaBox) {
    const metaBytes = metaBox.endOffset - metaBox.contentOffset;
    if (metaBytes > MAX_META_BOX_BYTES) {
        throw new RangeError(`meta box of ${metaBytes} bytes exceeds MAX_META_BOX_BYTES`);
    }
    const content = await reader.readBytes(metaBox.contentOffset, metaBytes);
    const readBytes = (offset, length) => content.subarray(offset - metaBox.contentOffset).subarray(0, length);
    const boxes = await requireChildBoxes(readBytes, metaBox.contentOffset + VERSION_AND_FLAGS_BYTES, metaBox);
    const [infoBox, locationBox, dataBox] = ['iinf', 'iloc', 'idat'].map(type => boxes.find(box => box.type === type));
    if (!infoBox || !locationBox) {
        throw new RangeError('meta box has no iinf or no iloc box');
    }
    const items = await parseItemInfo(readBytes, infoBox);
    const locations = parseItemLocations(readBytes, locationBox);
    const sources = { [OFFSET_IN_FILE]: { contentOffset: 0, endOffset: reader.sizeBytes }, [OFFSET_IN_IDAT]: dataBox };
    let extentCount = 0;
    for (const item of items) {
        item.extents = locateExtents(item, locations.get(item.id), sources);
        extentCount += item.extents.length;
        if (extentCount > MAX_EXTENT_COUNT) {
            throw new RangeError(`Extents of item ${item.id} exceed MAX_EXTENT_COUNT`);
        }
    }
    return { items, dataBox };
}

/** Returns the PatchList for the items of `metaBox`. Rejects with a RangeError if a metadata item overlaps other data. */
async function findItemPatches(reader, metaBox, fileBoxes) {
    const { items, dataBox } = await parseMetaBox(reader, metaBox);
    const metadataItems = items.filter(({ type }) => METADATA_ITEM_TYPES.includes(type));
    const metadataExtents = metadataItems.flatMap(item => item.extents);
    const imageExtents = items.filter(({ type }) => !METADATA_ITEM_TYPES.includes(type)).flatMap(item => item.extents);
    const dataBoxes = fileBoxes.filter(box => box.type !== 'ftyp' && box.type !== 'meta').concat(dataBox ?? []);
    if (dataBoxes.length > MAX_DATA_BOX_COUNT) {
        throw new RangeError(`${dataBoxes.length} data boxes exceed MAX_DATA_BOX_COUNT`);
    }
    const gaps = dataBoxes.flatMap(box => listGaps(getContentRange(box), imageExtents));
    metadataExtents.forEach(extent => checkContainment(gaps, extent));

    // Erasing every gap removes the metadata even if its extents are wrong, but the gaps of a sequence hold its frames.
    const isSequence = fileBoxes.some(box => box.type === 'moov');
    const hasOnlyKnownItems = items.every(({ type }) => KNOWN_ITEM_TYPES.includes(type));
    return {
        // A decoder rejects empty EXIF, so the type is replaced too.
        patches: [...metadataItems.map(buildTypePatch), ...(isSequence ? metadataExtents : gaps)],
        isComplete: hasOnlyKnownItems && !isSequence,
    };
}

/** Like `findMp4Patches`, for a HEIC, HEIF or AVIF photo. There the top-level `meta` box indexes the images, so it stays. */
export async function findHeifPatches(reader) {
    const { metadataBoxes, isComplete } = await findMetadataBoxes(reader);
    const fileBoxes = await listChildBoxes(reader.readBytes, { contentOffset: 0, endOffset: reader.sizeBytes });
    const metaBox = fileBoxes?.find(box => box.type === 'meta');
    if (!metaBox) {
        return { patches: [], isComplete: false };
    }
    const boxPatches = listPaddingPatches(metadataBoxes.filter(box => box.typeOffset !== metaBox.typeOffset));
    try {
        const items = await findItemPatches(reader, metaBox, fileBoxes);
        return { patches: [...boxPatches, ...items.patches], isComplete: isComplete && items.isComplete };
    } catch (error) {
        if (!(error instanceof RangeError)) {
            throw error;
        }
        return { patches: boxPatches, isComplete: false };
    }
}
