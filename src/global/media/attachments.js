import { listFileReferences } from '~/global/chat/content';
import { sendMessage } from '~/global/chat/sending';
import { deleteMessageFiles } from '~/global/chat/storage';
import { encryptFile } from '~/global/files/encryption';
import { checkFileSize } from '~/global/files/errors';
import { MAX_DATA_URI_BYTES } from '~/global/files/limits';
import { keepFile, releaseFile } from '~/global/files/localFiles';
import { createThumbnail, preparePhoto } from '~/global/files/photos';
import { removeTemporaryFile } from '~/global/files/temporaryFiles';

export const MAX_ALBUM_PHOTO_COUNT = 10;

/**
 * Encrypts and consumes `temporaryFile`. Until it is sent, the ciphertext is in the evictable cache, so an attachment
 * that a killed process leaves behind does not occupy storage permanently.
 */
export async function createAttachment(session, temporaryFile, encryptionOptions) {
    try {
        const reference = await encryptFile(session, temporaryFile, encryptionOptions);
        await releaseFile(session, reference.storageKey);
        return reference;
    } finally {
        await removeTemporaryFile(session, temporaryFile);
    }
}

/** Like `createAttachment`, with compression, metadata removal and a thumbnail. A GIF keeps its bytes and so its animation. */
export async function createPhotoAttachment(session, temporaryFile) {
    const isGif = temporaryFile.contentType === 'image/gif';
    let photo = temporaryFile;
    try {
        if (!isGif) {
            photo = await preparePhoto(session, temporaryFile);
        }
        const thumbnailFile = await createThumbnail(session, photo);
        const { width, height } = isGif ? thumbnailFile : photo;
        const thumbnail = await createAttachment(session, thumbnailFile);
        return { ...(await createAttachment(session, photo)), width, height, thumbnail };
    } finally {
        await removeTemporaryFile(session, photo);
    }
}

/** Like `sendMessage`, for `files` that are attachments. If it rejects, they can be sent again. */
export async function sendAttachments(session, { files, ...fields }) {
    const sentFiles = fields.viewOnce ? files.map(({ thumbnail, ...photo }) => photo) : files;
    if (fields.viewOnce) {
        // The recipient decrypts it in memory.
        checkFileSize(files[0], MAX_DATA_URI_BYTES);
    }
    for (const { storageKey } of listFileReferences(sentFiles)) {
        await keepFile(session, storageKey);
    }
    const messageId = await sendMessage(session, { ...fields, files: sentFiles });
    if (fields.viewOnce) {
        await deleteMessageFiles(session, [files[0].thumbnail]);
    }
    return messageId;
}
