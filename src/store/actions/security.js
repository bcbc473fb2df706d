import { fetchAvailability } from '~/global/api/accounts';
import * as accountSecurity from '~/global/security/accountSecurity';
import * as recovery from '~/global/security/recovery';
import * as revokedSession from '~/global/security/revokedSession';
import { createPublicApi } from '~/global/session/authentication';
import { createSessionThunk } from '~/store/createSessionThunk';

import { createSignInThunk, restoreSession } from './session';

/** Resolves to `{ available }`. */
export function checkAvailability(username) {
    return (dispatch, getState, { services }) => fetchAvailability(createPublicApi(services), username);
}

export function startRecovery(factors) {
    return (dispatch, getState, { services }) => recovery.startRecovery(services, factors);
}

export function checkRevokedSession() {
    return async (dispatch, getState, { services }) => {
        const endReason = await revokedSession.checkRevokedSession(services);
        if (endReason !== 'expired') {
            await dispatch(restoreSession(endReason));
        }
    };
}

export const resetPassword = createSignInThunk(recovery.resetPassword);
export const verifyPassword = createSessionThunk(accountSecurity.verifyPassword);
export const changePassword = createSessionThunk(accountSecurity.changePassword);
export const replaceRecoveryCode = createSessionThunk(accountSecurity.replaceRecoveryCode);
export const startTotpSetup = createSessionThunk(accountSecurity.startTotpSetup);
export const enableTotp = createSessionThunk(accountSecurity.enableTotp);
export const disableTotp = createSessionThunk(accountSecurity.disableTotp);
export const signOutDevice = createSessionThunk(accountSecurity.signOutDevice);
