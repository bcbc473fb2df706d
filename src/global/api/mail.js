/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['MailPage']>} */
export function fetchMailPage(api, { folder, limit }) {
    return api.get('/mail', { params: { folder, limit } });
}

/** @param {Schemas['MailBatchUpdate']} request */
export function patchMail(api, request) {
    return api.patch('/mail', request);
}

export function postMailDeletion(api, ids) {
    return api.post('/mail/delete', { ids });
}
