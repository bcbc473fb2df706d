import { postPasswordReset, postRecover } from '~/global/api/security';
import { createCipher } from '~/global/crypto/cipher';
import { isTransientError } from '~/global/errors';
import { loadRevokedToken } from '~/global/session/accountStorage';
import { createPublicApi, signIn, startSession } from '~/global/session/authentication';

import { buildPasswordFields, openAccountSeed } from './credentials';

/** Proves the recovery code and resolves to the `recovery` that `resetPassword` takes. May reject with `totp_required`. */
export async function startRecovery(services, { username, recoveryWords, totpCode }) {
    const cipher = createCipher(services.crypto);
    const { recoveryVerifier, wrapKey } = cipher.deriveRecoveryKeys(recoveryWords);
    const { resetToken, encPrivKeyRecovery } = await postRecover(createPublicApi(services), {
        username,
        recoveryVerifier,
        totpCode,
    });

    return { username, resetToken, accountSeed: openAccountSeed(cipher, { username, wrapKey, record: encPrivKeyRecovery }) };
}

/**
 * Encrypts the recovered seed under `password` and resolves to the session.
 * A rejection with `totp_required` means that the password was replaced and a sign-in with a TOTP code must follow.
 */
export async function resetPassword(
    services,
    { recovery: { username, resetToken, accountSeed }, password, cancelDeletion },
) {
    const newPassword = await buildPasswordFields(createCipher(services.crypto), { username, password, accountSeed });
    const revokedToken = await loadRevokedToken(services);
    const request = { resetToken, newPassword, cancelDeletion, revokedToken, deviceName: services.deviceName };
    let response;
    try {
        response = await postPasswordReset(createPublicApi(services), request);
    } catch (resetError) {
        if (!isTransientError(resetError) && resetError.code !== 'reset_token_invalid') {
            throw resetError;
        }
        // The password is already replaced if only the response to this request, or to an earlier one, was lost.
        return signIn(services, { username, password }).catch(error =>
            Promise.reject(error.code === 'totp_required' ? error : resetError),
        );
    }
    return startSession(services, { ...response, accountSeed });
}
