/** @typedef {import('./schema').components['schemas']} Schemas */

export function postViewOnceClaim(api, messageId) {
    return api.post(`/messages/${messageId}/claim`);
}

/** @param {Schemas['CaptureReport']} request */
export function emitCaptureReport(socket, request) {
    return socket.sendRequest('capture:report', request);
}
