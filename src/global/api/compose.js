/** @typedef {import('./schema').components['schemas']} Schemas */

// `encBody` can be several megabytes, which a slow connection cannot upload within the default timeout.
const BODY_UPLOAD_TIMEOUT_MS = 60000;

/**
 * @param {Schemas['SendMailRequest']} request
 * @returns {Promise<Schemas['SendMailResponse']>}
 */
export function postMail(api, request, signal) {
    return api.post('/mail/send', request, { signal, timeout: BODY_UPLOAD_TIMEOUT_MS });
}

/** @param {Schemas['PutDraftRequest']} request */
export function putDraft(api, draftId, request, signal) {
    return api.put(`/drafts/${draftId}`, request, { signal, timeout: BODY_UPLOAD_TIMEOUT_MS });
}

export function deleteDraft(api, draftId) {
    return api.delete(`/drafts/${draftId}`);
}
