import { act, screen } from '@testing-library/react-native';

import { deleteAccount } from '~/global/account/deletion';
import { changePassword, getDevices, signOutDevice } from '~/global/security/accountSecurity';

import { submitSignIn } from '../../../../tests/support/authScreens';
import { signInDevice, signUpDevice } from '../../../../tests/support/devices';
import { pressButton } from '../../../../tests/support/interactions';
import { renderApp } from '../../../../tests/support/renderApp';

describe('during a pending deletion', () => {
    let device;
    let user;

    beforeEach(async () => {
        device = await signUpDevice();
        await deleteAccount(device.session, { username: device.username });
        user = await renderApp(device);
        await submitSignIn(user, device);
    });

    test('"Keep account" cancels the deletion and opens the inbox', async () => {
        await pressButton(user, 'Keep account');

        expect(await screen.findByText('No mail yet')).toBeOnTheScreen();
    });

    test('"Don’t keep" leaves the deletion pending', async () => {
        await pressButton(user, 'Don’t keep');

        await expect(signInDevice(device)).rejects.toMatchObject({ code: 'account_deletion_pending' });
    });
});

test('an expired session is erased on return to the foreground after a remote sign-out', async () => {
    const { session, username, password } = await signUpDevice();
    const lostDevice = await signInDevice({ username, password });
    await renderApp(lostDevice);
    await act(() => changePassword(session, { currentPassword: password, newPassword: 'a brand new password' }));
    await screen.findByText('Sign in again');
    const [, lostSession] = await getDevices(session);
    await signOutDevice(session, lostSession.id);

    await act(() => lostDevice.services.appState.setState('active'));

    expect(await screen.findByText(/its Letterlock data was erased/)).toBeOnTheScreen();
});
