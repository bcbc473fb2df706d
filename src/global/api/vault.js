/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['VaultResponse']>} */
export function fetchVault(api) {
    return api.get('/vault');
}

/**
 * @param {Schemas['VaultKeyEntity']} vaultKey
 * @returns {Promise<Schemas['VaultKeyEntity']>}
 */
export function putVaultKey(api, vaultKey) {
    return api.put('/vault', vaultKey);
}

export function postVaultErasure(api, authVerifier) {
    return api.post('/vault/erase', { authVerifier });
}

/**
 * @param {Schemas['SaveVaultItemRequest']} request
 * @returns {Promise<Schemas['VaultItemEntity']>}
 */
export function putVaultItem(api, itemId, request) {
    return api.put(`/vault/items/${itemId}`, request);
}

export function deleteVaultItem(api, itemId) {
    return api.delete(`/vault/items/${itemId}`);
}
