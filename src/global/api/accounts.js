/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ServerConfig']>} */
export function fetchConfig(api) {
    return api.get('/config');
}

/** @returns {Promise<Schemas['AvailabilityResponse']>} */
export function fetchAvailability(api, username) {
    return api.post('/auth/availability', { username });
}

/**
 * @param {Schemas['SignupRequest']} request
 * @returns {Promise<Schemas['SignupResponse']>}
 */
export function postSignup(api, request) {
    return api.post('/auth/signup', request);
}

/** @returns {Promise<Schemas['PreloginResponse']>} */
export function postPrelogin(api, username) {
    return api.post('/auth/prelogin', { username });
}

/**
 * @param {Schemas['LoginRequest']} request
 * @returns {Promise<Schemas['LoginResponse']>}
 */
export function postLogin(api, request) {
    return api.post('/auth/login', request);
}

/** Revokes the bearer token in `headers`. */
export function postLogout(api, headers) {
    return api.post('/auth/logout', undefined, { headers });
}

/** @returns {Promise<Schemas['KeyLookupResponse']>} */
export function fetchPublicKeys(api, addresses) {
    return api.post('/keys/lookup', { addresses });
}
