import { randomBytes } from 'node:crypto';

import { clearFileCache, deleteLocalFile, hasLocalFile } from '~/global/files/localFiles';
import { removeVaultItem, renameVaultItem } from '~/global/vault/changes';
import { cancelSaveToVault, completeSaveToVault, importPickedFiles, saveToVault } from '~/global/vault/imports';
import { listVaultItems } from '~/global/vault/items';
import { lockVault } from '~/global/vault/locking';
import { unlockVault } from '~/global/vault/passwords';
import { getVaultStatus } from '~/global/vault/state';

import { synchronizeDevices } from '../../support/devices';
import { createEncryptedFile, readPlaintext } from '../../support/files';
import { importFile, signInVaultDevice, signUpVaultDevice, VAULT_PASSWORD } from '../../support/vault';

let device;
let session;
beforeEach(async () => {
    device = await signUpVaultDevice();
    session = device.session;
});

test('a file imported offline survives clearing the cache and opens on another device', async () => {
    const bytes = randomBytes(2.5 * 2 ** 20);
    device.goOffline();
    await importFile(session, { bytes });
    await clearFileCache(session);

    await device.goOnline();
    await synchronizeDevices(device);

    const otherDevice = await signInVaultDevice(device);
    const [item] = await listVaultItems(otherDevice.session);
    expect(bytes.equals(await readPlaintext(otherDevice.session, item.file))).toBe(true);
});

test('a selection is imported even if the vault locks while the picker is open', async () => {
    device.services.filePickers.queueSelection([{ fileName: 'lease.pdf', bytes: Buffer.from('lease') }]);

    await Promise.all([importPickedFiles(session, 'documents'), lockVault(session)]);

    await unlockVault(session, VAULT_PASSWORD);
    expect(await listVaultItems(session)).toMatchObject([{ title: 'lease.pdf' }]);
});

test('cancelling an upload leaves neither an item nor a local file', async () => {
    const item = await importFile(session, { bytes: randomBytes(8 * 2 ** 20) });

    await removeVaultItem(session, item.id);
    await synchronizeDevices(device);

    expect(await listVaultItems(session)).toEqual([]);
    expect(await hasLocalFile(session, item.file.storageKey)).toBe(false);
});

test('a renamed file keeps its extension', async () => {
    const item = await importFile(session, { fileName: 'scan.pdf' });
    await synchronizeDevices(device);

    await renameVaultItem(session, item.id, 'Lease v1.2');
    await synchronizeDevices(device);

    expect(await listVaultItems(session)).toMatchObject([{ title: 'Lease v1.2.pdf', pendingChange: null }]);
});

test('a file deleted on another device is removed from this one', async () => {
    const item = await importFile(session);
    await synchronizeDevices(device);
    const otherDevice = await signInVaultDevice(device);

    await removeVaultItem(otherDevice.session, item.id);
    await synchronizeDevices(otherDevice, device);

    expect(await hasLocalFile(session, item.file.storageKey)).toBe(false);
});

test('a saved attachment outlives its original', async () => {
    const attachment = await createEncryptedFile(session, { bytes: Buffer.from('tickets') });

    await saveToVault(session, attachment);
    await deleteLocalFile(session, attachment.storageKey);
    await synchronizeDevices(device);

    const [item] = await listVaultItems(session);
    expect(String(await readPlaintext(session, item.file))).toBe('tickets');
});

test('cancelling while the password is checked saves nothing', async () => {
    await lockVault(session);
    await saveToVault(session, await createEncryptedFile(session, { fileName: 'tickets.pdf' }));
    const saving = completeSaveToVault(session, VAULT_PASSWORD);

    cancelSaveToVault(session);

    expect(await saving).toBe(false);
    await unlockVault(session, VAULT_PASSWORD);
    expect(await listVaultItems(session)).toEqual([]);
});

test('saving to a locked vault with its password leaves it locked', async () => {
    await lockVault(session);
    await saveToVault(session, await createEncryptedFile(session, { fileName: 'tickets.pdf' }));

    await completeSaveToVault(session, VAULT_PASSWORD);

    expect(await getVaultStatus(session)).toBe('locked');
    await unlockVault(session, VAULT_PASSWORD);
    expect(await listVaultItems(session)).toMatchObject([{ title: 'tickets.pdf' }]);
});
