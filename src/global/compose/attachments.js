import { AppError } from '~/global/errors';
import { encryptFile } from '~/global/files/encryption';
import { hasLocalFile, releaseFile } from '~/global/files/localFiles';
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

/**
 * Selects the attachments that a `media_not_found` error names. A request precedes its uploads, so that a forwarded file,
 * or one that an interrupted attempt has already uploaded, is not uploaded again.
 */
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
