import { screen } from '@testing-library/react-native';

import { signUpDevice } from '../../../../tests/support/devices';
import { fillFields, pressButton, pressDrawerEntry } from '../../../../tests/support/interactions';
import { pauseNextCall } from '../../../../tests/support/jest/pauseNextCall';
import { renderApp } from '../../../../tests/support/renderApp';

const NEW_PASSWORD = 'copper-meadow-drum-17';

async function submitNewPassword(device) {
    const user = await renderApp(device);
    await pressDrawerEntry(user, 'Settings');
    await pressButton(user, 'Change password');
    await fillFields(user, {
        'Current password': device.password,
        'New password': NEW_PASSWORD,
        'Confirm new password': NEW_PASSWORD,
    });
    await pressButton(user, 'Save new password');
    return user;
}

test('a completed change returns to Settings', async () => {
    await submitNewPassword(await signUpDevice());

    expect(await screen.findByRole('button', { name: 'Change password' })).toBeOnTheScreen();
});

test('a change that completes after Back leaves Settings open', async () => {
    const device = await signUpDevice();
    const resumeRequest = pauseNextCall(device.session.api, 'put');
    const user = await submitNewPassword(device);
    await pressButton(user, 'Back');

    resumeRequest();
    await screen.findByText('Password changed');

    expect(screen.getByRole('button', { name: 'Change password' })).toBeOnTheScreen();
});
