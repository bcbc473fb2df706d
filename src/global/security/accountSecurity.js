import * as securityApi from '~/global/api/security';
import { isTransientError } from '~/global/errors';

import { buildPasswordFields, buildRecoveryFields, fetchPasswordKeys } from './credentials';

/** Resolves to the account's `authVerifier`, or rejects with `wrong_password`. */
export async function verifyPassword(session, password) {
    const { authVerifier } = await fetchPasswordKeys(session, password);
    await securityApi.postPasswordCheck(session.api, authVerifier);
    return authVerifier;
}

/** Encrypts the account seed under `newPassword`. The server revokes every other session. */
export async function changePassword(session, { currentPassword, newPassword }) {
    const { cipher, username, keyring } = session;
    const { authVerifier } = await fetchPasswordKeys(session, currentPassword);
    const passwordFields = await buildPasswordFields(cipher, {
        username,
        password: newPassword,
        accountSeed: keyring.accountSeed,
    });
    try {
        await securityApi.putPassword(session.api, { authVerifier, newPassword: passwordFields });
    } catch (changeError) {
        if (!isTransientError(changeError) && changeError.code !== 'wrong_password') {
            throw changeError;
        }
        // The password is already changed if only the response to this request, or to an earlier one, was lost.
        await verifyPassword(session, newPassword).catch(() => Promise.reject(changeError));
    }
}

/** Replaces the recovery code. `authVerifier` comes from `verifyPassword`. */
export function replaceRecoveryCode({ api, cipher, username, keyring }, { authVerifier, recoveryWords }) {
    const recoveryFields = buildRecoveryFields(cipher, { username, recoveryWords, accountSeed: keyring.accountSeed });
    return securityApi.putRecoveryCode(api, { authVerifier, ...recoveryFields });
}

/** Resolves to `{ secret, uri, authVerifier }`. TOTP stays off until `enableTotp` confirms a code. */
export async function startTotpSetup(session, password) {
    const { authVerifier } = await fetchPasswordKeys(session, password);
    return { ...(await securityApi.postTotpSetup(session.api, authVerifier)), authVerifier };
}

export async function enableTotp(session, { authVerifier, totpCode }) {
    await securityApi.postTotpEnable(session.api, { authVerifier, totpCode });
    await session.connection.refresh();
}

export async function disableTotp(session, password) {
    const { authVerifier } = await fetchPasswordKeys(session, password);
    await securityApi.postTotpDisable(session.api, authVerifier);
    await session.connection.refresh();
}

/** Resolves to the account's signed-in devices, this one first. */
export async function getDevices(session) {
    return (await securityApi.fetchDevices(session.api)).items;
}

/** Revokes another session. Its device erases its data when it next connects. */
export function signOutDevice(session, sessionId) {
    return securityApi.deleteDevice(session.api, sessionId);
}
