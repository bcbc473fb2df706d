import { getFileKind } from '~/global/files/fileKinds';
import { runWithHandle } from '~/global/files/handles';
import { eraseBoxes, findMetadataBoxes } from '~/global/files/mp4';
import { isPhoto, removePhotoMetadata } from '~/global/files/photos';
import { pickFiles } from '~/global/files/picking';
import { removeTemporaryFile } from '~/global/files/temporaryFiles';

import { createAttachment } from './attachments';

// A photo that is sent as a file keeps more detail than one in an album. A PNG is rewritten in memory.
const PHOTO_OPTIONS = { maxDimension: 4096, quality: 0.92, maxPngBytes: 10 * 2 ** 20 };
const MP4_CONTENT_TYPE = /^video\/(mp4|x-m4v|quicktime|3gpp2?)$/i;
const CAMERA_CONTENT_TYPE = /^(video\/|image\/(?!gif|svg))/i;

/**
 * Returns what happens to the location tag of `file` when it is sent: `reencoded` or `removed` if it is dropped, `kept` in a
 * format that the app cannot edit, or null for a file that is neither a photo nor a video.
 */
export function getLocationTagHandling(file) {
    if (isPhoto(file)) {
        return 'reencoded';
    }
    if (MP4_CONTENT_TYPE.test(file.contentType)) {
        return 'removed';
    }
    return CAMERA_CONTENT_TYPE.test(file.contentType) ? 'kept' : null;
}

/** Like `pickFiles`, for one file. A photo loses its metadata. Resolves to undefined if the user cancels. */
export async function pickChatFile(session, source) {
    const [file] = await pickFiles(session, source, { limit: 1 });
    if (!file || !isPhoto(file)) {
        return file;
    }
    return removePhotoMetadata(session, file, PHOTO_OPTIONS).finally(() => removeTemporaryFile(session, file));
}

/** Like `createAttachment`. A video loses its metadata, which holds its GPS position. */
export async function createFileAttachment(session, temporaryFile, encryptionOptions) {
    if (getFileKind(temporaryFile) !== 'video') {
        return createAttachment(session, temporaryFile, encryptionOptions);
    }
    const boxes = await runWithHandle(session.services.fileSystem.openReader(temporaryFile.path), reader =>
        findMetadataBoxes(reader.readBytes, { endOffset: reader.sizeBytes }),
    );
    return createAttachment(session, temporaryFile, {
        ...encryptionOptions,
        transformBytes: (bytes, offset) => eraseBoxes(boxes, bytes, offset),
    });
}
