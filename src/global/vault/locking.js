import { removeDecryptedCopies } from '~/global/files/temporaryFiles';
import { hasLockTimeoutExpired } from '~/global/lockTimeout';
import { reportBackgroundError } from '~/global/logger';

import { enqueueUnsavedRevisions } from './changes';
import { VAULT_TOPIC } from './state';

export const AUTO_LOCK_TIMEOUT_MS = 5 * 60 * 1000;

/** Saves any open note, then drops the key, the decrypted items and the decrypted files. A failed save does not prevent it. */
export async function lockVault(session) {
    const { vault } = session;
    await Promise.all([...vault.noteEditors].map(editor => editor.saveBeforeLock()));
    const storageKeys = [...vault.decryptedItemsById.values()].map(({ content }) => content.file?.storageKey);
    vault.openKey = null;
    vault.decryptedItemsById.clear();
    vault.noteEditors.clear();
    session.notify(VAULT_TOPIC);
    await removeDecryptedCopies(session, storageKeys);
}

/** Returns true from backgrounding until the lock decision on return, so that no frame shows a vault that is due to lock. */
export function isVaultConcealed(session) {
    return session.vault.backgroundedAt !== null;
}

async function handleAppState(session, appState) {
    const { vault } = session;
    if (appState === 'background') {
        vault.backgroundedAt ??= Date.now();
        session.notify(VAULT_TOPIC);
    } else if (appState === 'active' && vault.backgroundedAt !== null) {
        if (hasLockTimeoutExpired(vault.backgroundedAt, AUTO_LOCK_TIMEOUT_MS)) {
            await lockVault(session).catch(reportBackgroundError);
        }
        vault.backgroundedAt = session.services.appState.isForeground() ? null : Date.now();
        session.notify(VAULT_TOPIC);
        await enqueueUnsavedRevisions(session);
    }
}

/** Compares timestamps on return to the foreground, because the system suspends timers in the background. */
export function startAutoLock(session) {
    const { appState } = session.services;
    session.onClose(appState.subscribe(state => handleAppState(session, state).catch(reportBackgroundError)));
}
