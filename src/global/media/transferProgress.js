import { listFileReferences } from '~/global/chat/content';
import { getTransfer, getTransferTopic } from '~/global/files/transfers';

export function listTransferTopics(files) {
    return listFileReferences(files).map(({ storageKey }) => getTransferTopic(storageKey));
}

/**
 * Returns `{direction, progress}` while one of a message's `files` is in transfer, and null otherwise.
 * The files are transferred in order, so `progress` covers all of them.
 */
export function getMessageTransfer(session, files) {
    for (const [index, { storageKey, thumbnail }] of files.entries()) {
        const transfer = getTransfer(session, storageKey);
        if (transfer) {
            return { ...transfer, progress: (index + transfer.progress) / files.length };
        }
        const thumbnailTransfer = thumbnail && getTransfer(session, thumbnail.storageKey);
        if (thumbnailTransfer) {
            // A download fetches every thumbnail before the first photo.
            const progress = thumbnailTransfer.direction === 'upload' ? index / files.length : 0;
            return { ...thumbnailTransfer, progress };
        }
    }
    return null;
}
