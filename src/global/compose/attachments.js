import { AppError } from '~/global/errors';
import { getFileDirectories } from '~/global/files/directories';
import { encryptFile } from '~/global/files/encryption';
import { findLocalPath, hasLocalFile, releaseFile } from '~/global/files/localFiles';
import { isPhoto, removePhotoMetadata } from '~/global/files/photos';
import { removeTemporaryFile } from '~/global/files/temporaryFiles';
import { uploadFile } from '~/global/files/upload';

/**
 * Encrypts those of `temporaryFiles` that fit in `availableBytes`, photos without their metadata, and removes the plaintext.
 * Returns `{attachments, refusedFiles}`.
 */
export async function prepareAttachments(session, temporaryFiles, availableBytes) {
    const attachments = [];
    const refusedFiles = [];
    let remainingBytes = availableBytes;
    try {
        for (const pickedFile of temporaryFiles) {
            const file = isPhoto(pickedFile)
                ? await removePhotoMetadata(session, pickedFile, { maxPngBytes: remainingBytes })
                : pickedFile;
            if (file.sizeBytes > remainingBytes) {
                refusedFiles.push(file);
            } else {
                remainingBytes -= file.sizeBytes;
                attachments.push(await encryptFile(session, file));
            }
        }
    } catch (error) {
        await releaseAttachments(session, attachments);
        throw error;
    } finally {
        await Promise.all([...temporaryFiles, ...refusedFiles].map(file => removeTemporaryFile(session, file)));
    }
    return { attachments, refusedFiles };
}

export async function releaseAttachments(session, attachments) {
    for (const { storageKey } of attachments) {
        await releaseFile(session, storageKey);
    }
}

/** Selects the attachments that were encrypted on this device and are not sent yet. A forwarded file is only ever cached. */
export async function getKeptAttachments(session, attachments) {
    const { kept } = getFileDirectories(session);
    const paths = await Promise.all(attachments.map(({ storageKey }) => findLocalPath(session, storageKey)));
    return attachments.filter((attachment, index) => paths[index]?.startsWith(`${kept}/`));
}

/** Selects the attachments that a `media_not_found` error names. */
export function getMissingAttachments(attachments, error) {
    return attachments.filter(({ storageKey }) => error.details.storageKeys.includes(storageKey));
}

export async function uploadAttachment(session, attachment, signal) {
    const { storageKey, fileName } = attachment;
    if (!(await hasLocalFile(session, storageKey))) {
        throw new AppError('attachment_missing', `File ${storageKey} is on neither the server nor the device`, { fileName });
    }
    await uploadFile(session, attachment, { purpose: 'mail', signal });
}
