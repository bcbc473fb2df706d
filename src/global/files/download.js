import { AppError } from '~/global/errors';

import { runWithHandle } from './handles';
import { checkStorageKey, hasLocalFile, keepFile, writeLocalFile } from './localFiles';
import { runTransfer } from './transfers';

async function checkDigest({ cipher, services }, path, ciphertextSha256) {
    const digest = await runWithHandle(services.fileSystem.openReader(path), cipher.hashFile);
    if (digest !== ciphertextSha256) {
        throw new AppError('file_damaged', 'The downloaded file does not match ciphertextSha256');
    }
}

async function downloadIfMissing(session, { storageKey, ciphertextSha256 }, { isKept, signal }) {
    const { api, services } = session;
    if (await hasLocalFile(session, storageKey)) {
        return;
    }
    await writeLocalFile(session, { storageKey, isKept }, async path => {
        const request = { url: `${api.baseUrl}/media/${storageKey}`, headers: api.headers, path };
        await runTransfer(session, { storageKey, direction: 'download', signal }, controls =>
            services.fileTransfer.download({ ...request, ...controls }),
        );
        await checkDigest(session, path, ciphertextSha256);
    });
}

/** Ensures that the ciphertext of `reference` is on the device. Concurrent calls share one request. */
export async function downloadFile(session, reference, { isKept = false, signal } = {}) {
    const { storageKey } = reference;
    const { downloads } = session.files;
    checkStorageKey(storageKey);
    if (!downloads.has(storageKey)) {
        const download = downloadIfMissing(session, reference, { isKept, signal }).finally(() =>
            downloads.delete(storageKey),
        );
        downloads.set(storageKey, download);
    }
    await downloads.get(storageKey);
    if (isKept) {
        await keepFile(session, storageKey);
    }
}
