import { screen } from '@testing-library/react-native';

import { fillRecoveryCheck, readRecoveryCode } from '../../../../tests/support/authScreens';
import { signUpDevice } from '../../../../tests/support/devices';
import { fillFields, pressButton, pressDrawerEntry } from '../../../../tests/support/interactions';
import { renderApp } from '../../../../tests/support/renderApp';

test('leaving after a lost response tells the user to keep both codes', async () => {
    const device = await signUpDevice();
    const user = await renderApp(device);
    await pressDrawerEntry(user, 'Settings');
    await pressButton(user, 'New recovery code');
    await fillFields(user, { Password: device.password });
    await pressButton(user, 'Continue');
    await fillRecoveryCheck(user, await readRecoveryCode(user));
    device.network.loseNextResponse('PUT /account/recovery-code');
    await pressButton(user, 'Use this code');
    await screen.findByText(/Check your connection/);

    await pressButton(user, 'Back');
    await pressButton(user, 'Back');

    expect(await screen.findByText('Keep both codes')).toBeOnTheScreen();
});
