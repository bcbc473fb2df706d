export const COMPRESSION_TAG = 259;
export const GPS_DIRECTORY_TAG = 34853;
export const DNG_VERSION_TAG = 50706;
// SubIFDs, the EXIF directory and its interoperability directory.
export const DIRECTORY_TAGS = [330, 34665, 40965];
export const JPEG_PREVIEW_TAG = 513;
// The offsets of strips, of tiles and of a JPEG preview, each with the tag that holds their lengths.
export const LENGTH_TAGS_BY_OFFSET_TAG = new Map([
    [273, 279],
    [324, 325],
    [JPEG_PREVIEW_TAG, 514],
]);

// XMP, IPTC, Photoshop's resources with their copy of the EXIF, the GPS directory, and UserComment.
const ERASED_TAGS = [700, 33723, 34377, GPS_DIRECTORY_TAG, 37510];
// MakerNote, DNGPrivateData and OriginalRawFileData with its digest. Other raw formats need the first two for decoding.
const ERASED_DNG_TAGS = [37500, 50740, 50828, 50973];
// Inclusive ranges of the standard tags that hold no position, and no offset other than those above.
const KEPT_TAG_RANGES = [
    // TIFF 6.0
    [254, 287],
    [290, 347],
    [512, 514],
    [529, 532],
    // TIFF/EP, the ICC profile and EXIF
    [33421, 33437],
    [34665, 34665],
    [34675, 34675],
    [34850, 34852],
    [34855, 34869],
    [36864, 37399],
    [37520, 37522],
    [40960, 40965],
    [41483, 42082],
    // The interoperability directory
    [1, 2],
    [4096, 4098],
    // DNG 1.7, without DNGPrivateData, OriginalRawFileData and ExtraCameraProfiles. Other standards have tags between
    // these ranges that can hold a position, such as RPC coefficients (50844) and a C2PA manifest (52545).
    [50706, 50739],
    [50741, 50741],
    [50778, 50781],
    [50827, 50827],
    [50829, 50834],
    [50879, 50879],
    [50931, 50932],
    [50934, 51114],
    [51125, 51125],
    [51177, 51182],
    [52525, 52544],
    [52547, 52555],
];

export function isErasedTag(tag, isDng) {
    return ERASED_TAGS.includes(tag) || (isDng && ERASED_DNG_TAGS.includes(tag));
}

export function isKeptTag(tag) {
    return KEPT_TAG_RANGES.some(([firstTag, lastTag]) => firstTag <= tag && tag <= lastTag);
}
