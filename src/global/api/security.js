/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['TotpLoginRequest']} request
 * @returns {Promise<Schemas['LoginResponse']>}
 */
export function postTotpLogin(api, request) {
    return api.post('/auth/totp', request);
}

/**
 * @param {Schemas['TotpResetRequest']} request
 * @returns {Promise<Schemas['LoginResponse']>}
 */
export function postTotpReset(api, request) {
    return api.post('/auth/totp/reset', request);
}

/**
 * @param {Schemas['RecoverRequest']} request
 * @returns {Promise<Schemas['RecoverResponse']>}
 */
export function postRecover(api, request) {
    return api.post('/auth/recover', request);
}

/**
 * @param {Schemas['PasswordResetRequest']} request
 * @returns {Promise<Schemas['LoginResponse']>}
 */
export function postPasswordReset(api, request) {
    return api.post('/auth/recover/password', request);
}

export function postPasswordCheck(api, authVerifier) {
    return api.post('/account/password/check', { authVerifier });
}

/** @param {Schemas['PasswordChangeRequest']} request */
export function putPassword(api, request) {
    return api.put('/account/password', request);
}

/** @param {Schemas['RecoveryCodeChangeRequest']} request */
export function putRecoveryCode(api, request) {
    return api.put('/account/recovery-code', request);
}

/** @returns {Promise<Schemas['TotpSetup']>} */
export function postTotpSetup(api, authVerifier) {
    return api.post('/account/totp/setup', { authVerifier });
}

/** @param {Schemas['TotpEnableRequest']} request */
export function postTotpEnable(api, request) {
    return api.post('/account/totp/enable', request);
}

export function postTotpDisable(api, authVerifier) {
    return api.post('/account/totp/disable', { authVerifier });
}

/** @returns {Promise<Schemas['DeviceList']>} */
export function fetchDevices(api) {
    return api.get('/account/sessions');
}

export function deleteDevice(api, sessionId) {
    return api.delete(`/account/sessions/${sessionId}`);
}
