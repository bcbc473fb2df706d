import { removeVaultItem, renameVaultItem, retryVaultItem } from '~/global/vault/changes';
import { listVaultItems, searchVaultItems } from '~/global/vault/items';
import { lockVault } from '~/global/vault/locking';
import { openNoteEditor } from '~/global/vault/noteEditor';
import { unlockVault } from '~/global/vault/passwords';

import { synchronizeDevices } from '../../support/devices';
import { queryServerDatabase } from '../../support/server';
import { signInVaultDevice, signUpVaultDevice, VAULT_PASSWORD, writeNote } from '../../support/vault';
import { waitUntil } from '../../support/waitUntil';

let device;
beforeEach(async () => {
    device = await signUpVaultDevice();
});

const listTexts = async ({ session }) => (await listVaultItems(session)).map(item => item.text).sort();
const waitForEmptyOutbox = () => waitUntil(() => device.session.outbox.getEntries().length === 0);
const setQuota = quotaBytes =>
    queryServerDatabase('UPDATE accounts SET quota_bytes = $1 WHERE id = $2', [quotaBytes, device.accountId]);

async function createSyncedNote(fields) {
    const itemId = await writeNote(device.session, fields);
    await synchronizeDevices(device);
    return itemId;
}

async function editOnOtherDevice(itemId, text) {
    const otherDevice = await signInVaultDevice(device);
    await writeNote(otherDevice.session, { itemId, text });
    await synchronizeDevices(otherDevice);
    return otherDevice;
}

test('the server stores neither the title nor the text', async () => {
    const itemId = await createSyncedNote({ title: 'Solicitor', text: 'Clause seven' });

    const [row] = await queryServerDatabase('SELECT enc_title, enc_content FROM vault_items WHERE id = $1', [itemId]);

    expect(`${row.enc_title}${row.enc_content}`).not.toMatch(/Solicitor|Clause seven/);
});

test('offline edits survive a restart and sync while the vault is locked', async () => {
    const itemId = await createSyncedNote({ text: 'First' });
    device.goOffline();
    await writeNote(device.session, { itemId, text: 'Second' });
    await writeNote(device.session, { itemId, text: 'Third' });

    await device.restart();
    await device.goOnline();
    await synchronizeDevices(device);

    expect(await listTexts(await signInVaultDevice(device))).toEqual(['Third']);
});

test('an edit after a lost response creates no second note', async () => {
    const itemId = await createSyncedNote({ text: 'First' });
    device.network.loseNextResponse(`PUT /vault/items/${itemId}`);

    await writeNote(device.session, { itemId, text: 'Second' });
    await writeNote(device.session, { itemId, text: 'Third' });
    await waitForEmptyOutbox();

    expect(await listTexts(device)).toEqual(['Third']);
});

test('concurrent edits keep both versions on both devices', async () => {
    const itemId = await createSyncedNote({ text: 'Original' });
    device.goOffline();
    await writeNote(device.session, { itemId, text: 'Mine' });
    const otherDevice = await editOnOtherDevice(itemId, 'Theirs');

    await device.goOnline();
    await waitForEmptyOutbox();
    await synchronizeDevices(otherDevice);

    expect(await listTexts(device)).toEqual(['Mine', 'Theirs']);
    expect(await listTexts(otherDevice)).toEqual(['Mine', 'Theirs']);
});

test('a conflict found while locked is resolved on unlock', async () => {
    const itemId = await createSyncedNote({ text: 'Original' });
    device.goOffline();
    await writeNote(device.session, { itemId, text: 'Mine' });
    await lockVault(device.session);
    await editOnOtherDevice(itemId, 'Theirs');
    await device.goOnline();
    await synchronizeDevices(device);

    await unlockVault(device.session, VAULT_PASSWORD);
    await waitForEmptyOutbox();

    expect(await listTexts(device)).toEqual(['Mine', 'Theirs']);
});

test('an open editor continues in its conflict copy', async () => {
    const itemId = await createSyncedNote({ text: 'Original' });
    const editor = await openNoteEditor(device.session, { itemId });
    await editOnOtherDevice(itemId, 'Theirs');
    editor.update({ text: 'Mine' });
    await editor.save();
    await waitForEmptyOutbox();

    editor.update({ text: 'Mine, continued' });
    await editor.close();
    await waitForEmptyOutbox();

    expect(await listTexts(device)).toEqual(['Mine, continued', 'Theirs']);
});

test('an edit of a note that another device deleted is kept', async () => {
    const itemId = await createSyncedNote({ text: 'Original' });
    const otherDevice = await signInVaultDevice(device);
    device.goOffline();
    await writeNote(device.session, { itemId, text: 'Mine' });
    await removeVaultItem(otherDevice.session, itemId);
    await synchronizeDevices(otherDevice);

    await device.goOnline();
    await waitForEmptyOutbox();

    expect(await listTexts(device)).toEqual(['Mine']);
});

test('a note refused by a full account stays on the phone and can be retried', async () => {
    await setQuota(0);
    const itemId = await createSyncedNote({ text: 'Kept' });
    expect(await listVaultItems(device.session)).toMatchObject([
        { text: 'Kept', pendingChange: { error: { code: 'storage_full' } } },
    ]);

    await setQuota(2 ** 30);
    await retryVaultItem(device.session, itemId);
    await waitForEmptyOutbox();

    expect(await listVaultItems(device.session)).toMatchObject([{ text: 'Kept', pendingChange: null }]);
});

test('a note saves itself while it is open', async () => {
    const editor = await openNoteEditor(device.session);

    editor.update({ text: 'Typed' });

    await expect(waitUntil(async () => (await listTexts(device))[0])).resolves.toBe('Typed');
});

test('an untouched new note is not saved', async () => {
    const editor = await openNoteEditor(device.session);

    await editor.close();

    expect(await listTexts(device)).toEqual([]);
});

test('a note that the device cannot store reports an error', async () => {
    const onSaveResult = jest.fn();
    const editor = await openNoteEditor(device.session, { onSaveResult });
    jest.spyOn(device.services.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));

    editor.update({ text: 'Typed on a full disk' });
    await editor.save();

    expect(onSaveResult.mock.lastCall[0].error.code).toBe('device_storage_failed');
});

test('an item that fails to decrypt can be neither edited nor renamed', async () => {
    const itemId = await createSyncedNote({ text: 'Original' });
    await queryServerDatabase('UPDATE vault_items SET enc_content = enc_title WHERE id = $1', [itemId]);
    const { session } = await signInVaultDevice(device);

    await expect(openNoteEditor(session, { itemId })).rejects.toMatchObject({ code: 'vault_item_unreadable' });
    await expect(renameVaultItem(session, itemId, 'New')).rejects.toMatchObject({ code: 'vault_item_unreadable' });
});

test('search matches every word across title and text, ignoring case and accents', async () => {
    await writeNote(device.session, { title: 'Café lease', text: 'Deposit is due' });
    await writeNote(device.session, { title: 'Cafe menu', text: 'Soup' });

    const items = await searchVaultItems(device.session, { searchText: 'DEPOSIT cafe' });

    expect(items).toMatchObject([{ title: 'Café lease' }]);
});
