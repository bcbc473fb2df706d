/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ProductList']>} */
export function fetchProducts(api) {
    return api.get('/billing/products');
}

/**
 * @param {Schemas['PurchaseRequest']} request
 * @returns {Promise<Schemas['SubscriptionEntity']>}
 */
export function postPurchase(api, request) {
    return api.post('/billing/purchases', request);
}

/** @returns {Promise<Schemas['DeleteAccountResponse']>} */
export function requestAccountDeletion(api, username) {
    return api.delete('/account', { username });
}
