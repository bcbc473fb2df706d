import { getFileKind } from './fileKinds';
import { findHeifPatches } from './heif';
import { findJpegPatches, JPEG_SIGNATURE } from './jpeg';
import { findMp4Patches } from './mp4';
import { decodeAscii } from './patches';
import { isPhoto } from './photos';
import { findPngPatches, PNG_SIGNATURE } from './png';
import { findTiffPatches } from './tiff';
import { findWebpPatches } from './webp';

const SIGNATURE_BYTES = 12;
const CAMERA_CONTENT_TYPE = /^image\/(?!gif|svg)/i;

/** A picker derives `contentType` from the file's name, so a signature takes precedence. */
function selectPatchFinder(file, signature) {
    if (signature.startsWith(JPEG_SIGNATURE)) {
        return findJpegPatches;
    }
    if (signature.startsWith(PNG_SIGNATURE)) {
        return findPngPatches;
    }
    if (signature.startsWith('RIFF') && signature.slice(8) === 'WEBP') {
        return findWebpPatches;
    }
    if (signature.startsWith('II*\0') || signature.startsWith('MM\0*')) {
        return findTiffPatches;
    }
    if (getFileKind(file) === 'video') {
        return findMp4Patches;
    }
    return isPhoto(file) ? findHeifPatches : null;
}

/** Returns the PatchList that erases the location tag of `file`, or null unless it is a photo or a video. */
export async function findLocationPatches(file, reader) {
    const signature = decodeAscii(await reader.readBytes(0, Math.min(SIGNATURE_BYTES, reader.sizeBytes)));
    const findPatches = selectPatchFinder(file, signature);
    if (findPatches) {
        return findPatches(reader);
    }
    return CAMERA_CONTENT_TYPE.test(file.contentType) ? { patches: [], isComplete: false } : null;
}
