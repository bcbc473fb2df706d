import { screen } from '@testing-library/react-native';

import { signUpDevice } from '../../../../tests/support/devices';
import { fillFields, pressButton, pressTab } from '../../../../tests/support/interactions';
import { renderApp } from '../../../../tests/support/renderApp';

test('the chat of a group without other members links to its invite', async () => {
    const user = await renderApp(await signUpDevice());
    await pressTab(user, 'Chats');
    await pressButton(user, 'New group');
    await fillFields(user, { 'Group name': 'Ridge walkers' });
    await pressButton(user, 'Create group');

    await pressButton(user, 'Add or invite people');

    expect(await screen.findByRole('button', { name: 'Invite link' })).toBeOnTheScreen();
});
