import { AppError } from '~/global/errors';

import { getFileKind } from './fileKinds';
import { splitFileName } from './fileNames';
import { runWithHandle } from './handles';
import { getJpegDimensions, removeJpegMetadata } from './jpeg';
import { removePngMetadata } from './png';
import { createTemporaryFile, removeTemporaryFile } from './temporaryFiles';

const PHOTO_OPTIONS = { maxDimension: 2560, quality: 0.85 };
const THUMBNAIL_OPTIONS = { maxDimension: 320, quality: 0.6 };

/** A GIF is excluded: it carries no EXIF, and encoding it as JPEG would drop its animation. */
export function isPhoto(file) {
    return getFileKind(file) === 'image' && file.contentType !== 'image/gif';
}

async function encodePhoto(session, { path, fileName }, options) {
    const encodedBytes = await session.services.imageProcessor.encodeJpeg({ path, ...options }).catch(error => {
        throw new AppError('photo_unreadable', error.message, { fileName });
    });
    // The native encoder copies the source's EXIF, GPS position included, into its output, whose pixels are upright.
    const bytes = await removeJpegMetadata(encodedBytes);
    if (!bytes) {
        throw new AppError('photo_unreadable', 'encodeJpeg returned an incomplete JPEG', { fileName });
    }
    const description = { fileName: `${splitFileName(fileName).stem}.jpg`, contentType: 'image/jpeg' };
    return { ...(await createTemporaryFile(session, { ...description, bytes })), ...(await getJpegDimensions(bytes)) };
}

/** Replaces the temporary `file` with an upright, compressed JPEG without metadata, and adds its `width` and `height`. */
export async function preparePhoto(session, file) {
    const photo = await encodePhoto(session, file, PHOTO_OPTIONS);
    await removeTemporaryFile(session, file);
    return photo;
}

/**
 * Replaces the temporary `file` with one that has the same pixels and no metadata, reading all of it into memory.
 * Resolves to null, and keeps `file`, unless it is a complete PNG.
 */
async function removeMetadataLosslessly(session, file) {
    const opening = session.services.fileSystem.openReader(file.path);
    const sourceBytes = await runWithHandle(opening, reader => reader.readBytes(0, reader.sizeBytes));
    const bytes = await removePngMetadata(sourceBytes);
    if (!bytes) {
        return null;
    }
    await removeTemporaryFile(session, file);
    return createTemporaryFile(session, { ...file, bytes });
}

/**
 * Like `preparePhoto`, except that a PNG of at most `maxPngBytes` keeps its pixels: JPEG would blur a screenshot and fill
 * a logo's transparency.
 */
export async function removePhotoMetadata(session, file, { maxPngBytes }) {
    const keepsPixels = file.contentType === 'image/png' && file.sizeBytes <= maxPngBytes;
    const png = keepsPixels ? await removeMetadataLosslessly(session, file) : null;
    return png ?? preparePhoto(session, file);
}

export function createThumbnail(session, file) {
    return encodePhoto(session, file, THUMBNAIL_OPTIONS);
}
