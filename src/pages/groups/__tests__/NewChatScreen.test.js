import { screen } from '@testing-library/react-native';

import { saveContact } from '~/global/contacts/contacts';

import { signUpDevice } from '../../../../tests/support/devices';
import { pressButton, pressTab } from '../../../../tests/support/interactions';
import { renderApp } from '../../../../tests/support/renderApp';

test("offers a username that is part of a contact's address", async () => {
    const device = await signUpDevice();
    await saveContact(device.session, { address: `joanna@${device.session.mailDomain}`, name: 'Joanna Berg' });
    const user = await renderApp(device);
    await pressTab(user, 'Chats');
    await pressButton(user, 'Start a chat');

    await user.paste(await screen.findByLabelText('Name, username or address'), 'anna');

    expect(await screen.findByRole('button', { name: 'anna' })).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Joanna Berg' })).toBeOnTheScreen();
});
