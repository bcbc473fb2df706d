import { CryptoError } from '~/global/crypto/errors';
import { AppError } from '~/global/errors';

/** Gives a cipher or file system failure, such as a full disk, a code that the user can be told about. */
export function convertFileError(error) {
    if (error instanceof AppError) {
        return error;
    }
    return new AppError(error instanceof CryptoError ? 'file_damaged' : 'file_storage_failed', error.message);
}

/** Returns whether the stored file is damaged or missing, so that a retry cannot read it. */
export function isPermanentFileError(error) {
    return ['file_damaged', 'media_not_found', 'not_found'].includes(error.code);
}

export function createCancellationError() {
    return new AppError('transfer_cancelled', 'The file operation was cancelled');
}

export function throwIfCancelled(signal) {
    if (signal?.aborted) {
        throw createCancellationError();
    }
}

export function checkFileSize({ fileName, sizeBytes }, maxSizeBytes) {
    if (sizeBytes > maxSizeBytes) {
        const details = { fileName, maxMegabytes: Math.floor(maxSizeBytes / 2 ** 20) };
        throw new AppError('file_too_large', `sizeBytes ${sizeBytes} exceeds maxSizeBytes ${maxSizeBytes}`, details);
    }
}
