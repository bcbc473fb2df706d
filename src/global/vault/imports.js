import { copyFile, encryptFile } from '~/global/files/encryption';
import { getSafeFileName } from '~/global/files/fileNames';
import { pickFiles } from '~/global/files/picking';
import { removeTemporaryFile } from '~/global/files/temporaryFiles';

import { enqueueImport } from './changes';
import { openVaultKey } from './passwords';
import { getVaultStatus, requireOpenKey, VAULT_TOPIC } from './state';

/** Adds the user's selection from the picker for `source`, byte for byte. */
export async function importPickedFiles(session, source) {
    // The picker can keep the app in the background until the vault locks, which must not lose the selection.
    const openKey = requireOpenKey(session);
    const files = await pickFiles(session, source);
    try {
        for (const file of files) {
            await enqueueImport(session, openKey, await encryptFile(session, file));
        }
    } finally {
        await Promise.all(files.map(file => removeTemporaryFile(session, file)));
    }
}

function setFileAwaitingPassword(session, reference) {
    session.vault.fileAwaitingPassword = reference;
    session.notify(VAULT_TOPIC);
}

export function getFileNameAwaitingPassword(session) {
    const { fileAwaitingPassword } = session.vault;
    return fileAwaitingPassword && getSafeFileName(fileAwaitingPassword);
}

/**
 * Copies a mail or chat file into an unlocked vault, and resolves to the vault's status. If it is `locked` or
 * `uninitialized`, the file waits for `completeSaveToVault` or `cancelSaveToVault`.
 */
export async function saveToVault(session, reference) {
    const status = await getVaultStatus(session);
    if (status === 'unlocked') {
        await enqueueImport(session, requireOpenKey(session), await copyFile(session, reference));
    } else if (status !== 'syncing') {
        setFileAwaitingPassword(session, reference);
    }
    return status;
}

export function cancelSaveToVault(session) {
    setFileAwaitingPassword(session, null);
}

/** Saves the waiting file, or resolves to false if the save was cancelled. A locked vault needs `password`, and stays locked. */
export async function completeSaveToVault(session, password) {
    const openKey = session.vault.openKey ?? (await openVaultKey(session, password));
    const reference = session.vault.fileAwaitingPassword;
    if (!reference) {
        return false;
    }
    await enqueueImport(session, openKey, await copyFile(session, reference));
    setFileAwaitingPassword(session, null);
    return true;
}
