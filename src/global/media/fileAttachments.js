import { runWithHandle } from '~/global/files/handles';
import { findLocationPatches } from '~/global/files/locationTags';
import { applyPatches } from '~/global/files/patches';
import { pickFiles } from '~/global/files/picking';
import { removeTemporaryFile } from '~/global/files/temporaryFiles';

import { createAttachment } from './attachments';

/**
 * A TemporaryFile that is ready to be sent as a file.
 *
 * @typedef {object} ChatFile
 * @property {'removed' | 'kept' | null} locationTag `kept` if it may hold one, and null unless it is a photo or a video.
 * @property {object[]} patches What `createFileAttachment` overwrites.
 */

async function prepareChatFile(session, file) {
    const opening = session.services.fileSystem.openReader(file.path);
    const patchList = await runWithHandle(opening, reader => findLocationPatches(file, reader));
    if (!patchList) {
        return { ...file, patches: [], locationTag: null };
    }
    return { ...file, patches: patchList.patches, locationTag: patchList.isComplete ? 'removed' : 'kept' };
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
export function createFileAttachment(session, { patches, ...file }, encryptionOptions) {
    return createAttachment(session, file, {
        ...encryptionOptions,
        transformBytes: (bytes, offset) => applyPatches(patches, bytes, offset),
    });
}
