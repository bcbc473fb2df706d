// Longer than the server's own limit for fetching one image.
const IMAGE_TIMEOUT_MS = 45000;

/** @returns {Promise<ArrayBuffer>} A re-encoded JPEG, PNG, GIF or WebP image. */
export function fetchProxiedImage(api, url) {
    return api.get('/proxy', { params: { url }, responseType: 'arraybuffer', timeout: IMAGE_TIMEOUT_MS });
}

/** Has the server send the one-click request of RFC 8058 to `url`. */
export function postUnsubscribe(api, url) {
    return api.post('/proxy/unsubscribe', { url });
}
