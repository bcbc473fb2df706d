import { act, screen, waitFor } from '@testing-library/react-native';

import { setPreference } from '~/global/records/preferences';
import { changePassword } from '~/global/security/accountSecurity';

import { submitSignIn } from '../../../tests/support/authScreens';
import { createDevice, signInDevice, signUpDevice } from '../../../tests/support/devices';
import { fillFields, pressButton, pressDrawerEntry } from '../../../tests/support/interactions';
import { renderApp } from '../../../tests/support/renderApp';

const MAILTO_URL = 'mailto:mara@example.com?subject=Lunch';

test('a link that starts the app opens its screen', async () => {
    const device = await signUpDevice();
    device.services.linking.setInitialUrl(MAILTO_URL);

    await renderApp(device);

    expect(await screen.findByDisplayValue('Lunch')).toBeOnTheScreen();
});

test('a link that arrives while signed out opens after sign-in', async () => {
    const [account, device] = await Promise.all([signUpDevice(), createDevice()]);
    const user = await renderApp(device);
    await screen.findByRole('button', { name: 'Sign in' });
    await act(() => device.services.linking.receiveUrl(MAILTO_URL));

    await submitSignIn(user, account);

    expect(await screen.findByDisplayValue('Lunch')).toBeOnTheScreen();
});

test('Retry restores the session after the secure store was unreadable', async () => {
    const device = await signUpDevice();
    await device.session.close();
    jest.spyOn(device.services.secureStore, 'getItem').mockRejectedValueOnce(new Error('Keystore is locked'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const user = await renderApp(device);
    await screen.findByText('Can’t open your data');

    await pressButton(user, 'Retry');

    expect(await screen.findByText('No mail yet')).toBeOnTheScreen();
});

test('a revoked session asks only for the password', async () => {
    const device = await signUpDevice();
    const otherDevice = await signInDevice(device);
    await device.session.close();
    await changePassword(otherDevice.session, { currentPassword: device.password, newPassword: 'a brand new password' });
    const user = await renderApp(device);
    await screen.findByText('Sign in again');

    await fillFields(user, { Password: 'a brand new password' });
    await pressButton(user, 'Sign in');

    expect(await screen.findByText('No mail yet')).toBeOnTheScreen();
});

test('signing out warns about the outbox before it erases the device', async () => {
    const device = await signUpDevice();
    device.goOffline();
    await setPreference(device.session, 'displayName', 'Robin');
    const user = await renderApp(device);

    await pressDrawerEntry(user, 'Sign out');
    await screen.findByText(/^1 message or change hasn’t been sent yet/);
    await pressButton(user, 'Sign out anyway');

    expect(await screen.findByRole('button', { name: 'Sign up' })).toBeOnTheScreen();
    expect(await device.services.keyValueStore.getAllKeys()).toEqual([]);
});

test('a remote sign-out closes an open confirmation', async () => {
    const device = await signUpDevice();
    const user = await renderApp(device);
    await pressDrawerEntry(user, 'Sign out');
    await screen.findByRole('button', { name: 'Cancel' });

    await act(() => device.session.end('signedOutRemotely'));

    await screen.findByRole('button', { name: 'Sign up' });
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull());
});
