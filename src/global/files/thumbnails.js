import { readFileAsDataUri } from './encryption';

const MAX_CACHED_THUMBNAIL_COUNT = 120;
// The sender chooses a thumbnail's size, so the count alone does not bound the cache.
const MAX_CACHED_URI_LENGTH = 64_000;

/** Like `readFileAsDataUri`, but keeps the most recently decrypted results in memory until their file is deleted. */
export function readThumbnail(session, reference) {
    const { thumbnailReads } = session.files;
    const { storageKey, fileKey } = reference;
    // A sender chooses `storageKey`, so it does not entitle a message to another message's plaintext.
    const entry = thumbnailReads.get(storageKey);
    if (!entry || entry.fileKey !== fileKey) {
        const removeEntry = () => thumbnailReads.delete(storageKey);
        const read = readFileAsDataUri(session, reference);
        read.then(uri => uri.length > MAX_CACHED_URI_LENGTH && removeEntry(), removeEntry);
        thumbnailReads.set(storageKey, { fileKey, read });
    }
    if (thumbnailReads.size > MAX_CACHED_THUMBNAIL_COUNT) {
        const [oldestKey] = thumbnailReads.keys();
        thumbnailReads.delete(oldestKey);
    }
    return thumbnailReads.get(storageKey).read;
}
