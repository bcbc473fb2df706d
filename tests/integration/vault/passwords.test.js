import { listVaultItems } from '~/global/vault/items';
import { lockVault } from '~/global/vault/locking';
import { changeVaultPassword, createVault, eraseVault, unlockVault } from '~/global/vault/passwords';
import { getVaultStatus } from '~/global/vault/state';

import { signUpDevice, synchronizeDevices } from '../../support/devices';
import { queryServerDatabase } from '../../support/server';
import { signInVaultDevice, signUpVaultDevice, VAULT_PASSWORD, writeNote } from '../../support/vault';

const NEW_PASSWORD = 'copper-meadow-drum-17';

const queryServerItems = device =>
    queryServerDatabase('SELECT * FROM vault_items WHERE account_id = $1', [device.accountId]);

test('the account password is refused as the vault password', async () => {
    const device = await signUpDevice();

    await expect(createVault(device.session, device.password)).rejects.toMatchObject({ code: 'vault_password_reused' });

    expect(await getVaultStatus(device.session)).toBe('uninitialized');
});

test('the vault unlocks offline', async () => {
    const device = await signUpVaultDevice();
    device.goOffline();
    await device.restart();

    await unlockVault(device.session, VAULT_PASSWORD);

    expect(await getVaultStatus(device.session)).toBe('unlocked');
});

test('a changed password opens the existing notes on a new device', async () => {
    const device = await signUpVaultDevice();
    await writeNote(device.session, { title: 'Door code' });
    await synchronizeDevices(device);

    await changeVaultPassword(device.session, { currentPassword: VAULT_PASSWORD, newPassword: NEW_PASSWORD });

    const { session } = await signInVaultDevice(device, NEW_PASSWORD);
    expect(await listVaultItems(session)).toMatchObject([{ title: 'Door code' }]);
});

test('the previous password is refused after a change', async () => {
    const { session } = await signUpVaultDevice();
    await changeVaultPassword(session, { currentPassword: VAULT_PASSWORD, newPassword: NEW_PASSWORD });
    await lockVault(session);

    await expect(unlockVault(session, VAULT_PASSWORD)).rejects.toMatchObject({ code: 'wrong_vault_password' });
});

test('erasing needs the account password', async () => {
    const { session } = await signUpVaultDevice();

    await expect(eraseVault(session, VAULT_PASSWORD)).rejects.toMatchObject({ code: 'wrong_password' });
});

test('a note queued under an erased vault never reaches the new vault', async () => {
    const device = await signUpVaultDevice();
    const offlineDevice = await signInVaultDevice(device);
    offlineDevice.goOffline();
    await writeNote(offlineDevice.session, { title: 'Stale' });
    await eraseVault(device.session, device.password);
    await createVault(device.session, NEW_PASSWORD);

    await offlineDevice.goOnline();
    await synchronizeDevices(offlineDevice);

    expect(await queryServerItems(device)).toEqual([]);
    expect(offlineDevice.session.outbox.getEntries()).toEqual([]);
    expect(await getVaultStatus(offlineDevice.session)).toBe('locked');
});
