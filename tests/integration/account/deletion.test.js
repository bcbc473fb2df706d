import { deleteAccount } from '~/global/account/deletion';

import { signUpDevice } from '../../support/devices';

let device;

beforeEach(async () => {
    device = await signUpDevice();
});

test('deleting the account erases the device', async () => {
    await deleteAccount(device.session, { username: device.username });

    expect(await device.services.secureStore.getItem('credentials')).toBeNull();
    expect(await device.services.keyValueStore.getAllKeys()).toEqual([]);
});

test('a failed biometric check keeps the account', async () => {
    device.services.biometrics.setResult(false);

    await expect(deleteAccount(device.session, { username: device.username })).rejects.toMatchObject({
        code: 'deletion_not_confirmed',
    });

    expect(await device.session.api.get('/account')).toMatchObject({ username: device.username });
});
