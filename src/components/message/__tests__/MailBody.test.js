import { screen } from '@testing-library/react-native';

import { createAlias } from '~/global/aliases/aliases';

import { signUpDevice } from '../../../../tests/support/devices';
import { pressButton } from '../../../../tests/support/interactions';
import { receiveExternalMail } from '../../../../tests/support/receivedMail';
import { renderApp } from '../../../../tests/support/renderApp';

test('a mailto link opens Compose from the alias that received the mail', async () => {
    const device = await signUpDevice();
    const alias = await createAlias(device.session);
    await receiveExternalMail(device, { to: alias.address, html: '<a href="mailto:help@shop.example">Write to us</a>' });
    const user = await renderApp(device);
    await pressButton(user, /Subject/);

    await user.press(await screen.findByRole('link', { name: 'Write to us' }));

    expect(await screen.findByRole('button', { name: new RegExp(`^From.*${alias.address}`) })).toBeOnTheScreen();
});
