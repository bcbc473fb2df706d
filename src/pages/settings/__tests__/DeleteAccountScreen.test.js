import { screen } from '@testing-library/react-native';

import { signInDevice, signUpDevice } from '../../../../tests/support/devices';
import { pressButton, pressDrawerEntry } from '../../../../tests/support/interactions';
import { renderApp } from '../../../../tests/support/renderApp';

let device;
let user;

beforeEach(async () => {
    device = await signUpDevice();
    user = await renderApp(device);
    await pressDrawerEntry(user, 'Settings');
    await user.press(await screen.findByText('Delete account'));
});

test('another username leaves the button disabled', async () => {
    await user.paste(await screen.findByLabelText('Your username'), 'someone.else');

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('the own username deletes the account and signs out', async () => {
    await user.paste(await screen.findByLabelText('Your username'), device.username);

    await pressButton(user, 'Delete my account');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    await expect(signInDevice(device)).rejects.toMatchObject({ code: 'account_deletion_pending' });
});
