import { decryptFile } from '~/global/files/encryption';
import { listVaultItems } from '~/global/vault/items';
import { AUTO_LOCK_TIMEOUT_MS, isVaultConcealed, lockVault } from '~/global/vault/locking';
import { openNoteEditor } from '~/global/vault/noteEditor';
import { unlockVault } from '~/global/vault/passwords';
import { getVaultStatus } from '~/global/vault/state';

import { countTemporaryFiles } from '../../support/files';
import { importFile, signUpVaultDevice, VAULT_PASSWORD } from '../../support/vault';
import { waitUntil } from '../../support/waitUntil';

let device;
beforeEach(async () => {
    device = await signUpVaultDevice();
});

/** Backgrounds the app `elapsedMs` in the past and returns now, so no timer runs in between. */
async function returnFromBackground(elapsedMs) {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() - elapsedMs);
    device.services.appState.setState('background');
    clock.mockRestore();
    device.services.appState.setState('active');
    await waitUntil(() => !isVaultConcealed(device.session));
}

test.each([
    ['5 minutes', 'locked', AUTO_LOCK_TIMEOUT_MS],
    ['4 minutes', 'unlocked', 4 * 60 * 1000],
    ['a clock that was set back', 'locked', -60 * 1000],
])('after %s in the background the vault is %s', async (_, expectedStatus, elapsedMs) => {
    await returnFromBackground(elapsedMs);

    expect(await getVaultStatus(device.session)).toBe(expectedStatus);
});

test('the vault is locked after a restart', async () => {
    await device.restart();

    expect(await getVaultStatus(device.session)).toBe('locked');
});

test('locking saves the open note first', async () => {
    const editor = await openNoteEditor(device.session);
    editor.update({ text: 'Typed just now' });

    await lockVault(device.session);

    await unlockVault(device.session, VAULT_PASSWORD);
    expect(await listVaultItems(device.session)).toMatchObject([{ text: 'Typed just now' }]);
});

test('a note that cannot be stored at lock is saved once the device has space', async () => {
    const editor = await openNoteEditor(device.session);
    editor.update({ text: 'Typed on a full disk' });
    const setItem = jest.spyOn(device.services.keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));
    await lockVault(device.session);
    setItem.mockRestore();

    await unlockVault(device.session, VAULT_PASSWORD);

    expect(await listVaultItems(device.session)).toMatchObject([{ text: 'Typed on a full disk' }]);
});

test('locking drops the key, the titles and the decrypted files', async () => {
    const { session } = device;
    await decryptFile(session, (await importFile(session)).file);

    await lockVault(session);

    expect(session.vault.openKey).toBeNull();
    expect(session.vault.decryptedItemsById.size).toBe(0);
    expect(countTemporaryFiles(session)).toBe(0);
});
