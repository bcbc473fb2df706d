/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['CreateAliasRequest']} request
 * @returns {Promise<Schemas['AliasEntity']>}
 */
export function postAlias(api, request) {
    return api.post('/aliases', request);
}

/**
 * @param {Schemas['UpdateAliasRequest']} request
 * @returns {Promise<Schemas['AliasEntity']>}
 */
export function patchAlias(api, aliasId, request) {
    return api.patch(`/aliases/${aliasId}`, request);
}

export function requestAliasDeletion(api, aliasId) {
    return api.delete(`/aliases/${aliasId}`);
}
