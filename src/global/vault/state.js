import { Mutex } from 'async-mutex';

import { AppError } from '~/global/errors';

export const VAULT_TOPIC = 'vault';

/** @typedef {{id: string, key: Uint8Array}} OpenVaultKey */

export function createVaultState() {
    return {
        /** @type {OpenVaultKey | null} Null while the vault is locked. */
        openKey: null,
        decryptedItemsById: new Map(),
        noteEditors: new Set(),
        /** Sealed note revisions that the device could not store when the vault locked. */
        unsavedRevisions: new Set(),
        backgroundedAt: null,
        fileAwaitingPassword: null,
        /** Serializes changes to the vault's outbox entries. */
        mutex: new Mutex(),
    };
}

export function requireOpenKey(session) {
    if (!session.vault.openKey) {
        throw new AppError('vault_locked', 'The vault is locked');
    }
    return session.vault.openKey;
}

export function findWrappedKey(session) {
    return session.database.queryOne('SELECT * FROM vaultKey');
}

/** @returns {Promise<'syncing' | 'uninitialized' | 'locked' | 'unlocked'>} */
export async function getVaultStatus(session) {
    if (await findWrappedKey(session)) {
        return session.vault.openKey ? 'unlocked' : 'locked';
    }
    return session.sync.getProgress().isInitialSync ? 'syncing' : 'uninitialized';
}
