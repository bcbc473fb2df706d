/** @typedef {import('./schema').components['schemas']} Schemas */

const LOGOUT_TIMEOUT_MS = 3000;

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

export function postLogout(api) {
    return api.post('/auth/logout', undefined, { timeout: LOGOUT_TIMEOUT_MS });
}

/** @returns {Promise<Schemas['KeyLookupResponse']>} */
export function fetchPublicKeys(api, addresses) {
    return api.post('/keys/lookup', { addresses });
}
