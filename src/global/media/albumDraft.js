import { Mutex } from 'async-mutex';

import { deleteMessageFiles } from '~/global/chat/storage';

import { createPhotoAttachment } from './attachments';

/** `pendingCount` counts the photos that are still being compressed and encrypted. */
export const EMPTY_ALBUM = { photos: [], pendingCount: 0 };

/** Creates the holder of the photos under review. It owns their files until they are sent. */
export function createAlbumDraft(session, { onChange, onError }) {
    // Decoding photos one at a time bounds the peak memory.
    const mutex = new Mutex();
    const pendingFiles = new Set();
    let photos = [];

    function setPhotos(nextPhotos) {
        photos = nextPhotos;
        onChange({ photos, pendingCount: pendingFiles.size });
    }

    async function prepareFile(temporaryFile) {
        const preparedPhotos = [];
        try {
            preparedPhotos.push(await createPhotoAttachment(session, temporaryFile));
        } catch (error) {
            onError(error);
        }
        const isDiscarded = !pendingFiles.delete(temporaryFile);
        await (isDiscarded ? deleteMessageFiles(session, preparedPhotos) : setPhotos([...photos, ...preparedPhotos]));
    }

    /** Takes ownership of `temporaryFiles`. An unreadable one is reported to `onError`, and the others are still added. */
    function add(temporaryFiles) {
        temporaryFiles.forEach(file => pendingFiles.add(file));
        setPhotos(photos);
        return Promise.all(temporaryFiles.map(file => mutex.runExclusive(() => prepareFile(file))));
    }

    function remove(removedPhotos) {
        setPhotos(photos.filter(photo => !removedPhotos.includes(photo)));
        return deleteMessageFiles(session, removedPhotos);
    }

    function discard() {
        pendingFiles.clear();
        return remove(photos);
    }

    /** Passes the photos to `sendPhotos`, and takes them back if it rejects. */
    async function send(sendPhotos) {
        const sentPhotos = photos;
        // Cleared without `onChange`: the review stays on screen, while a concurrent `discard` deletes nothing.
        photos = [];
        try {
            await sendPhotos(sentPhotos);
            setPhotos([]);
        } catch (error) {
            setPhotos(sentPhotos);
            throw error;
        }
    }

    return { add, remove, discard, send, close: discard };
}
