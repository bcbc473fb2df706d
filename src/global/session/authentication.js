import { postLogin, postLogout, postSignup } from '~/global/api/accounts';
import { createApiClient } from '~/global/api/client';
import { postTotpLogin, postTotpReset } from '~/global/api/security';
import { createCipher } from '~/global/crypto/cipher';
import { isTransientError } from '~/global/errors';
import { reportBackgroundError } from '~/global/logger';
import { buildPasswordFields, buildRecoveryFields, fetchPasswordKeys, openAccountSeed } from '~/global/security/credentials';

import { eraseAccountData, loadCredentials, loadRevokedToken, saveCredentials } from './accountStorage';
import { getCacheKey } from './cache';
import { openSession } from './session';

/** Creates a REST client without a token. */
export function createPublicApi(services) {
    return createApiClient({ baseUrl: services.apiBaseUrl });
}

/** Stores the credentials and opens the session. Data left by the same account's expired session is kept. */
export async function startSession(services, { token, account, accountSeed }) {
    const cipher = createCipher(services.crypto);
    const previous = await loadCredentials(services);
    const isSameAccount = previous?.accountId === account.id;
    if (!isSameAccount) {
        await eraseAccountData(services);
    }
    const credentials = {
        accountId: account.id,
        username: account.username,
        address: account.address,
        token,
        accountSeed: cipher.encodeBase64(accountSeed),
        databaseKey: isSameAccount ? previous.databaseKey : cipher.encodeBase64(cipher.createKey()),
    };
    await saveCredentials(services, credentials);
    return openSession(services, credentials, account);
}

function submitFactors({ api, cipher }, request, { totpCode, recoveryWords }) {
    if (recoveryWords) {
        return postTotpReset(api, {
            ...request,
            recoveryVerifier: cipher.deriveRecoveryKeys(recoveryWords).recoveryVerifier,
        });
    }
    return totpCode ? postTotpLogin(api, { ...request, totpCode }) : postLogin(api, request);
}

/**
 * Resolves to the session. `username` is already normalized. With TOTP on it rejects with `totp_required` unless
 * `secondFactor` holds a `totpCode`, or `recoveryWords`, which turn TOTP off.
 */
export async function signIn(services, { username, password, cancelDeletion, ...secondFactor }) {
    const cipher = createCipher(services.crypto);
    const api = createPublicApi(services);
    const { authVerifier, wrapKey } = await fetchPasswordKeys({ api, cipher, username }, password);
    const revokedToken = await loadRevokedToken(services);
    const request = { username, authVerifier, cancelDeletion, revokedToken, deviceName: services.deviceName };
    const { token, account, encPrivKeyPwd } = await submitFactors({ api, cipher }, request, secondFactor);
    const accountSeed = openAccountSeed(cipher, { username, wrapKey, record: encPrivKeyPwd });
    return startSession(services, { token, account, accountSeed });
}

async function buildSignupRequest(cipher, { username, password, recoveryWords, accountSeed }) {
    const { publicKey, signingPublicKey } = cipher.createKeyring(accountSeed).identity;
    return {
        username,
        publicKey,
        signingPublicKey,
        ...(await buildPasswordFields(cipher, { username, password, accountSeed })),
        ...buildRecoveryFields(cipher, { username, recoveryWords, accountSeed }),
    };
}

/** Creates the account and resolves to its session. */
export async function signUp(services, { username, password, recoveryWords }) {
    const cipher = createCipher(services.crypto);
    const accountSeed = cipher.createKey();
    const request = await buildSignupRequest(cipher, { username, password, recoveryWords, accountSeed });
    let response;
    try {
        response = await postSignup(createPublicApi(services), { ...request, deviceName: services.deviceName });
    } catch (signupError) {
        if (!isTransientError(signupError) && signupError.status !== 409) {
            throw signupError;
        }
        // The account exists if only the response to this request, or to an earlier one, was lost.
        return signIn(services, { username, password }).catch(() => Promise.reject(signupError));
    }
    return startSession(services, { ...response, accountSeed });
}

/** Resolves to the session stored on this device, or to null if the user must sign in. */
export async function restoreSession(services) {
    const credentials = await loadCredentials(services);
    if (!credentials) {
        return null;
    }
    // The iOS keychain outlives the app, so credentials without a cached account belong to a deleted installation.
    if ((await services.keyValueStore.getItem(getCacheKey('account'))) === null) {
        await eraseAccountData(services);
        return null;
    }
    return credentials.token ? openSession(services, credentials) : null;
}

/** Revokes the token if the server is reachable, and erases the account from the device in any case. */
export async function signOut(session) {
    // The session ends first. Otherwise a 401 for a request in flight would end it as `expired`, which keeps the data.
    const ending = session.end('signedOut');
    const revocation = postLogout(createPublicApi(session.services), session.api.headers).catch(reportBackgroundError);
    await Promise.all([ending, revocation]);
}
