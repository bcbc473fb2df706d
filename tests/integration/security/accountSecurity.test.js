import { deleteAccount } from '~/global/account/deletion';
import { getPreferences, setPreference } from '~/global/records/preferences';
import { changePassword, disableTotp, getDevices, signOutDevice } from '~/global/security/accountSecurity';
import { checkRevokedSession } from '~/global/security/revokedSession';
import { loadCredentials } from '~/global/session/accountStorage';
import { signIn } from '~/global/session/authentication';
import { getSessionHolder } from '~/global/session/sessionHolder';

import { setUpAuthenticator } from '../../support/authenticator';
import { signInDevice, signUpDevice, synchronizeDevices } from '../../support/devices';

const NEW_PASSWORD = 'a brand new password';

/** Restores the network of `device` and resolves to the reason for which the server then ends its session. */
function reconnectUntilEnded(device) {
    const endReason = new Promise(resolve => device.session.events.on('session:ended', resolve));
    device.network.restore();
    device.services.networkMonitor.setOnline(true);
    return endReason;
}

test('a password change completes when its response is lost', async () => {
    const { session, network, username, password } = await signUpDevice();
    network.loseNextResponse('PUT /account/password');

    await changePassword(session, { currentPassword: password, newPassword: NEW_PASSWORD });

    const device = await signInDevice({ username, password: NEW_PASSWORD });
    expect(device.session.keyring.identity.publicKey).toBe(session.keyring.identity.publicKey);
});

test('a wrong current password is refused without ending the session', async () => {
    const device = await signUpDevice();

    const change = changePassword(device.session, { currentPassword: 'not the password', newPassword: NEW_PASSWORD });

    await expect(change).rejects.toMatchObject({ code: 'wrong_password' });
    expect(device.session).not.toBeNull();
});

test('another device keeps its outbox through a password change', async () => {
    const device = await signUpDevice();
    const otherDevice = await signInDevice(device);
    otherDevice.goOffline();
    await setPreference(otherDevice.session, 'displayName', 'Queued name');
    await changePassword(device.session, { currentPassword: device.password, newPassword: NEW_PASSWORD });
    await reconnectUntilEnded(otherDevice);

    const session = await signIn(otherDevice.services, { username: device.username, password: NEW_PASSWORD });
    getSessionHolder(otherDevice.services).setSession(session);
    await synchronizeDevices(otherDevice, device);

    expect((await getPreferences(device.session)).displayName).toBe('Queued name');
});

test('a device that was signed out while offline erases its data when it connects', async () => {
    const device = await signUpDevice();
    const lostDevice = await signInDevice(device, { deviceName: 'Lost phone' });
    lostDevice.goOffline();
    const lostSession = (await getDevices(device.session)).find(({ deviceName }) => deviceName === 'Lost phone');
    await signOutDevice(device.session, lostSession.id);

    await reconnectUntilEnded(lostDevice);

    expect(await loadCredentials(lostDevice.services)).toBeNull();
    expect(await lostDevice.services.keyValueStore.getAllKeys()).toEqual([]);
});

test('another device learns that the account awaits deletion', async () => {
    const device = await signUpDevice();
    const otherDevice = await signInDevice(device);
    otherDevice.goOffline();

    await deleteAccount(device.session, { username: device.username });

    expect(await reconnectUntilEnded(otherDevice)).toBe('accountDeleted');
});

describe('a device whose session a password change revoked', () => {
    let device;
    let revokedDevice;

    beforeEach(async () => {
        device = await signUpDevice();
        revokedDevice = await signInDevice(device);
        revokedDevice.goOffline();
        await changePassword(device.session, { currentPassword: device.password, newPassword: NEW_PASSWORD });
        await reconnectUntilEnded(revokedDevice);
    });

    test('keeps its data while nobody signs it out', async () => {
        await checkRevokedSession(revokedDevice.services);

        expect(await loadCredentials(revokedDevice.services)).not.toBeNull();
    });

    test('erases its data after a later remote sign-out', async () => {
        const [, revokedSession] = await getDevices(device.session);
        await signOutDevice(device.session, revokedSession.id);

        await checkRevokedSession(revokedDevice.services);

        expect(await loadCredentials(revokedDevice.services)).toBeNull();
    });

    test('is listed once after it signs in again', async () => {
        const session = await signIn(revokedDevice.services, { username: device.username, password: NEW_PASSWORD });
        getSessionHolder(revokedDevice.services).setSession(session);

        expect(await getDevices(device.session)).toMatchObject([{ isActive: true }, { isActive: true }]);
    });
});

test('the password alone signs in after TOTP is turned off', async () => {
    const device = await signUpDevice();
    await setUpAuthenticator(device);

    await disableTotp(device.session, device.password);

    expect((await signInDevice(device)).accountId).toBe(device.accountId);
});
