import { deleteVaultItem, putVaultItem } from '~/global/api/vault';
import { isRevisionConflict } from '~/global/errors';
import { deleteLocalFile, releaseFile } from '~/global/files/localFiles';
import { uploadFile } from '~/global/files/upload';
import { reportBackgroundError } from '~/global/logger';

import { resolveConflicts } from './changes';
import { getVaultEntries } from './items';
import { lockVault, startAutoLock } from './locking';
import { createVaultState, VAULT_TOPIC } from './state';

async function applyKeyChange(session, transaction, { entityId, entity }) {
    if (entity) {
        const { id, salt, kdfVersion, encVaultKey } = entity;
        await transaction.query('DELETE FROM vaultKey');
        await transaction.query('INSERT INTO vaultKey VALUES (?, ?, ?, ?)', [id, salt, kdfVersion, encVaultKey]);
    } else {
        await transaction.query('DELETE FROM vaultKey WHERE id = ?', [entityId]);
    }
    if (!entity && session.vault.openKey?.id === entityId) {
        // Not awaited: locking can wait for an outbox entry that itself waits for this sync.
        transaction.afterCommit(() => void lockVault(session).catch(reportBackgroundError));
    }
    transaction.notify(VAULT_TOPIC);
}

async function applyItemChange(session, transaction, { entityId, entity }) {
    if (entity) {
        const { vaultKeyId, revisionId, encTitle, encContent, storageKey, updatedAt } = entity;
        const values = [entityId, vaultKeyId, revisionId, encTitle, encContent, storageKey, Date.parse(updatedAt)];
        await transaction.query('INSERT OR REPLACE INTO vaultItems VALUES (?, ?, ?, ?, ?, ?, ?)', values);
    } else {
        const row = await transaction.queryOne('DELETE FROM vaultItems WHERE id = ? RETURNING storageKey', [entityId]);
        if (row?.storageKey) {
            transaction.afterCommit(() => deleteLocalFile(session, row.storageKey));
        }
    }
    transaction.notify(VAULT_TOPIC);
}

async function sendItem(session, { payload: { id, ...request } }) {
    try {
        await putVaultItem(session.api, id, request);
    } catch (error) {
        // Nothing can decrypt a change under an erased vault's key, so it is dropped.
        if (error.code !== 'vault_erased') {
            throw error;
        }
    }
    await session.sync.fetchChanges();
}

async function sendImport(session, entry, { signal }) {
    await uploadFile(session, entry.payload, { purpose: 'vault', signal });
    await sendItem(session, entry);
    await releaseFile(session, entry.payload.storageKey);
}

async function sendDeletion(session, { payload }) {
    await deleteVaultItem(session.api, payload.id);
    await session.sync.fetchChanges();
}

function startConflictResolution(session) {
    session.events.on('data:changed', topics => {
        const canResolve = session.vault.openKey && (topics.includes('outbox') || topics.includes(VAULT_TOPIC));
        if (canResolve && getVaultEntries(session).some(entry => isRevisionConflict(entry.error))) {
            resolveConflicts(session).catch(reportBackgroundError);
        }
    });
}

export const vaultFeature = {
    syncHandlers: { vaultKey: applyKeyChange, vaultItem: applyItemChange },
    outboxHandlers: {
        'vault.save': { send: sendItem },
        'vault.import': {
            send: sendImport,
            revert: (session, transaction, { payload }) =>
                transaction.afterCommit(() => deleteLocalFile(session, payload.storageKey)),
        },
        'vault.delete': { send: sendDeletion },
    },
    extendSession: () => ({ vault: createVaultState() }),
    start(session) {
        startAutoLock(session);
        startConflictResolution(session);
        session.onClose(() => lockVault(session));
    },
};
