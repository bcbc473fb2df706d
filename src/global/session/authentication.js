import { postLogin, postLogout, postPrelogin, postSignup } from '~/global/api/accounts';
import { createApiClient } from '~/global/api/client';
import { createCipher, CURRENT_KDF_VERSION } from '~/global/crypto/cipher';
import { isTransientError } from '~/global/errors';
import { reportBackgroundError } from '~/global/logger';

import { eraseAccountData, loadCredentials, saveCredentials } from './accountStorage';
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

/** Resolves to the session. `username` is already normalized. */
export async function signIn(services, { username, password }) {
    const cipher = createCipher(services.crypto);
    const api = createPublicApi(services);
    const { kdfSalt, kdfVersion } = await postPrelogin(api, username);
    const { authVerifier, wrapKey } = await cipher.derivePasswordKeys({ username, password, kdfSalt, kdfVersion });
    const { token, account, encPrivKeyPwd } = await postLogin(api, {
        username,
        authVerifier,
        deviceName: services.deviceName,
    });
    const accountSeed = cipher.openRecord({ key: wrapKey, purpose: 'account-seed', id: username, record: encPrivKeyPwd });
    return startSession(services, { token, account, accountSeed });
}

async function buildSignupRequest(cipher, { username, password, recoveryWords, accountSeed }) {
    const kdfParameters = { kdfSalt: cipher.createSalt(), kdfVersion: CURRENT_KDF_VERSION };
    const passwordKeys = await cipher.derivePasswordKeys({ username, password, ...kdfParameters });
    const recoveryKeys = cipher.deriveRecoveryKeys(recoveryWords);
    const { publicKey, signingPublicKey } = cipher.createKeyring(accountSeed).identity;
    const sealSeed = key => cipher.sealRecord({ key, purpose: 'account-seed', id: username, plaintext: accountSeed });
    return {
        username,
        ...kdfParameters,
        authVerifier: passwordKeys.authVerifier,
        recoveryVerifier: recoveryKeys.recoveryVerifier,
        publicKey,
        signingPublicKey,
        encPrivKeyPwd: sealSeed(passwordKeys.wrapKey),
        encPrivKeyRecovery: sealSeed(recoveryKeys.wrapKey),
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
    // Otherwise the revocation would reach this device as a remote sign-out.
    session.socket.disconnect();
    await postLogout(session.api).catch(reportBackgroundError);
    await session.end('signedOut');
}
