/** @typedef {import('./schema').components['schemas']} Schemas */

/** @param {Schemas['ContactRequest']} contact */
export function putContact(api, contactId, contact) {
    return api.put(`/contacts/${contactId}`, contact);
}

export function deleteContact(api, contactId) {
    return api.delete(`/contacts/${contactId}`);
}

export function putBlockedAddress(api, blockId, address) {
    return api.put(`/blocked-addresses/${blockId}`, { address });
}

export function deleteBlockedAddress(api, blockId) {
    return api.delete(`/blocked-addresses/${blockId}`);
}

/** @param {Schemas['PrivacyRequest']} changes */
export function patchPrivacySettings(api, changes) {
    return api.patch('/privacy', changes);
}
