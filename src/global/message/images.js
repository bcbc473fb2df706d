import { Semaphore } from 'async-mutex';

import { fetchProxiedImage } from '~/global/api/proxy';
import { AppError } from '~/global/errors';
import { readFileAsDataUri } from '~/global/files/encryption';

const MAX_IMAGES_PER_LOAD = 100;
const MAX_CONCURRENT_LOAD_COUNT = 4;

/** Resolves to `{images, error}`: a Map of each key that loaded to its data URI, and the last failure or null. */
async function loadImages(keys, loadDataUri) {
    const semaphore = new Semaphore(MAX_CONCURRENT_LOAD_COUNT);
    const result = { images: new Map(), error: null };

    async function loadImage(key) {
        try {
            result.images.set(key, await loadDataUri(key));
        } catch (error) {
            if (!(error instanceof AppError)) {
                throw error;
            }
            result.error = error;
        }
    }

    await Promise.all(keys.slice(0, MAX_IMAGES_PER_LOAD).map(key => semaphore.runExclusive(() => loadImage(key))));
    return result;
}

/** Fetches `urls` through the server, so their hosts never see this device. */
export function loadRemoteImages({ api, cipher }, urls) {
    return loadImages(urls, async url => {
        const bytes = new Uint8Array(await fetchProxiedImage(api, url));
        // A web view detects the raster format from the bytes, and never treats this media type as SVG.
        return `data:application/octet-stream;base64,${cipher.encodeBase64(bytes)}`;
    });
}

/** Decrypts `attachments`, keyed by Content-ID. */
export function loadInlineImages(session, attachments) {
    const attachmentsByContentId = new Map(attachments.map(attachment => [attachment.contentId, attachment]));
    return loadImages([...attachmentsByContentId.keys()], contentId =>
        readFileAsDataUri(session, attachmentsByContentId.get(contentId)),
    );
}
