import { fetchVault, postVaultErasure, putVaultKey } from '~/global/api/vault';
import { CURRENT_KDF_VERSION } from '~/global/crypto/cipher';
import { DecryptionError } from '~/global/crypto/errors';
import { AppError } from '~/global/errors';
import { reportBackgroundError } from '~/global/logger';
import { fetchPasswordKeys, openAccountSeed } from '~/global/security/credentials';

import { enqueueUnsavedRevisions } from './changes';
import { findWrappedKey, VAULT_TOPIC } from './state';

/** Returns the result of `openRecord()`, or null if its key is wrong. */
function tryOpenRecord(openRecord) {
    try {
        return openRecord();
    } catch (error) {
        if (error instanceof DecryptionError) {
            return null;
        }
        throw error;
    }
}

function deriveWrapKey({ cipher, keyring, username }, password, { salt, kdfVersion }) {
    return cipher.deriveVaultWrapKey({ username, password, kdfSalt: salt, kdfVersion, accountSeed: keyring.accountSeed });
}

/** Resolves to the account seed as encrypted under the account password, with that password's KDF parameters. */
async function fetchEncryptedSeed({ api, cipher, keyring }) {
    const { kdfSalt, kdfVersion, envelopeId, encBody, encSessionKey } = (await fetchVault(api)).passwordCheck;
    const context = { purpose: 'password-check', id: envelopeId };
    const key = await cipher.unwrapKey({ ...context, identity: keyring.identity, wrappedKey: encSessionKey });
    const encPrivKeyPwd = cipher.encodeBase64(cipher.openRecord({ ...context, key, record: encBody }));
    return { kdfSalt, kdfVersion, encPrivKeyPwd };
}

/** Compares on the device, because a verifier of `password` would let the server guess the vault password offline. */
async function checkNewPassword(session, password) {
    const { cipher, username } = session;
    const { encPrivKeyPwd, ...kdfParameters } = await fetchEncryptedSeed(session);
    const { wrapKey } = await cipher.derivePasswordKeys({ username, password, ...kdfParameters });
    if (tryOpenRecord(() => openAccountSeed(cipher, { username, wrapKey, record: encPrivKeyPwd }))) {
        throw new AppError('vault_password_reused', 'password equals the account password');
    }
}

async function uploadWrappedKey(session, { id, key }, password) {
    const { cipher } = session;
    const parameters = { salt: cipher.createSalt(), kdfVersion: CURRENT_KDF_VERSION };
    const wrapKey = await deriveWrapKey(session, password, parameters);
    const encVaultKey = cipher.sealRecord({ key: wrapKey, purpose: 'vault-key', id, plaintext: key });
    await putVaultKey(session.api, { id, ...parameters, encVaultKey });
    await session.sync.fetchChanges();
}

function setOpenKey(session, openKey) {
    session.vault.openKey = openKey;
    session.notify(VAULT_TOPIC);
}

/**
 * Unwraps the vault key without unlocking the vault. It needs no network.
 *
 * @returns {Promise<import('./state').OpenVaultKey>}
 */
export async function openVaultKey(session, password) {
    const { id, encVaultKey, ...parameters } = await findWrappedKey(session);
    const wrapKey = await deriveWrapKey(session, password, parameters);
    const key = tryOpenRecord(() =>
        session.cipher.openRecord({ key: wrapKey, purpose: 'vault-key', id, record: encVaultKey }),
    );
    if (!key) {
        throw new AppError('wrong_vault_password', 'password does not open encVaultKey');
    }
    return { id, key };
}

export async function unlockVault(session, password) {
    const openKey = await openVaultKey(session, password);
    await enqueueUnsavedRevisions(session).catch(reportBackgroundError);
    setOpenKey(session, openKey);
}

export async function createVault(session, password) {
    await checkNewPassword(session, password);
    const openKey = { id: session.cipher.createId(), key: session.cipher.createKey() };
    await uploadWrappedKey(session, openKey, password);
    setOpenKey(session, openKey);
}

/** Wraps the same key under `newPassword`, so no item is encrypted again. */
export async function changeVaultPassword(session, { currentPassword, newPassword }) {
    const openKey = await openVaultKey(session, currentPassword);
    await checkNewPassword(session, newPassword);
    await uploadWrappedKey(session, openKey, newPassword);
}

export async function eraseVault(session, accountPassword) {
    const { authVerifier } = await fetchPasswordKeys(session, accountPassword);
    await postVaultErasure(session.api, authVerifier);
    await session.sync.fetchChanges();
}
