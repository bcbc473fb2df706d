import { getFileKind } from '~/global/files/fileKinds';
import { runWithHandle } from '~/global/files/handles';
import { findHeifMetadata } from '~/global/files/heif';
import { eraseBoxes, findMetadataBoxes } from '~/global/files/mp4';
import { isPhoto, removeMetadataLosslessly } from '~/global/files/photos';
import { pickFiles } from '~/global/files/picking';
import { removeTemporaryFile } from '~/global/files/temporaryFiles';

import { createAttachment } from './attachments';

// Removing a photo's metadata holds two copies of it in memory.
const MAX_REWRITTEN_PHOTO_BYTES = 15 * 2 ** 20;
const CAMERA_CONTENT_TYPE = /^(video\/|image\/(?!gif|svg))/i;

/**
 * A TemporaryFile that is ready to be sent as a file.
 *
 * @typedef {object} ChatFile
 * @property {'removed' | 'kept' | null} locationTag `kept` if it may hold one, and null unless it is a photo or a video.
 * @property {object[]} [metadataBoxes] The parts of a video or a HEIF photo that `createFileAttachment` erases.
 */

async function addMetadataBoxes(session, file, findBoxes) {
    const opening = session.services.fileSystem.openReader(file.path);
    const { metadataBoxes, isComplete } = await runWithHandle(opening, findBoxes);
    return { ...file, metadataBoxes, locationTag: isComplete ? 'removed' : 'kept' };
}

async function prepareChatFile(session, file) {
    if (getFileKind(file) === 'video') {
        return addMetadataBoxes(session, file, findMetadataBoxes);
    }
    if (isPhoto(file)) {
        const photo = file.sizeBytes <= MAX_REWRITTEN_PHOTO_BYTES ? await removeMetadataLosslessly(session, file) : null;
        return photo ? { ...photo, locationTag: 'removed' } : addMetadataBoxes(session, file, findHeifMetadata);
    }
    return { ...file, locationTag: CAMERA_CONTENT_TYPE.test(file.contentType) ? 'kept' : null };
}

/**
 * Like `pickFiles`, for one file, which is never encoded again.
 *
 * @returns {Promise<ChatFile | undefined>} Undefined if the user cancels.
 */
export async function pickChatFile(session, source) {
    const [file] = await pickFiles(session, source, { limit: 1 });
    try {
        return file && (await prepareChatFile(session, file));
    } catch (error) {
        await removeTemporaryFile(session, file);
        throw error;
    }
}

/** Like `createAttachment`, for a ChatFile. */
export function createFileAttachment(session, { metadataBoxes = [], ...file }, encryptionOptions) {
    return createAttachment(session, file, {
        ...encryptionOptions,
        transformBytes: (bytes, offset) => eraseBoxes(metadataBoxes, bytes, offset),
    });
}
