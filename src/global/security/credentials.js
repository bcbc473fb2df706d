import { postPrelogin } from '~/global/api/accounts';
import { CURRENT_KDF_VERSION } from '~/global/crypto/cipher';

const SEED_PURPOSE = 'account-seed';

function sealAccountSeed(cipher, { username, wrapKey, accountSeed }) {
    return cipher.sealRecord({ key: wrapKey, purpose: SEED_PURPOSE, id: username, plaintext: accountSeed });
}

export function openAccountSeed(cipher, { username, wrapKey, record }) {
    return cipher.openRecord({ key: wrapKey, purpose: SEED_PURPOSE, id: username, record });
}

/** Resolves to `{ authVerifier, wrapKey }` for `password` under the salt that the server holds for `username`. */
export async function fetchPasswordKeys({ api, cipher, username }, password) {
    const { kdfSalt, kdfVersion } = await postPrelogin(api, username);
    return cipher.derivePasswordKeys({ username, password, kdfSalt, kdfVersion });
}

/** Resolves to the fields that the server stores for a new `password`. */
export async function buildPasswordFields(cipher, { username, password, accountSeed }) {
    const kdfParameters = { kdfSalt: cipher.createSalt(), kdfVersion: CURRENT_KDF_VERSION };
    const { authVerifier, wrapKey } = await cipher.derivePasswordKeys({ username, password, ...kdfParameters });
    return { ...kdfParameters, authVerifier, encPrivKeyPwd: sealAccountSeed(cipher, { username, wrapKey, accountSeed }) };
}

/** Returns the fields that the server stores for new `recoveryWords`. */
export function buildRecoveryFields(cipher, { username, recoveryWords, accountSeed }) {
    const { recoveryVerifier, wrapKey } = cipher.deriveRecoveryKeys(recoveryWords);
    return { recoveryVerifier, encPrivKeyRecovery: sealAccountSeed(cipher, { username, wrapKey, accountSeed }) };
}
