import { screen } from '@testing-library/react-native';

import { getConversations } from '~/global/conversations/conversations';

import { synchronizeDevices } from '../support/devices';
import { signUpDevices } from '../support/groups';
import { pressButton, pressDrawerEntry, pressTab } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function allowMessagesFromNobody(device) {
    const user = await renderApp(device);
    await pressDrawerEntry(user, 'Settings');
    await pressButton(user, 'Who can message me');
    await user.press(await screen.findByRole('radio', { name: 'Nobody' }));
    await screen.findByRole('button', { name: 'Who can message me', value: { text: 'Nobody' } });
    await screen.unmount();
    await synchronizeDevices(device);
}

test('starting a chat with someone who accepts messages from nobody shows the refusal', async () => {
    const [sender, recipient] = await signUpDevices(2);
    await allowMessagesFromNobody(recipient);
    const user = await renderApp(sender);

    await pressTab(user, 'Chats');
    await user.press((await screen.findAllByRole('button', { name: 'New chat' }))[0]);
    await user.paste(await screen.findByLabelText('Name, username or address'), recipient.address);
    await pressButton(user, recipient.username);

    expect(await screen.findByText('This user does not accept messages from you')).toBeOnTheScreen();
    expect(await getConversations(sender.session)).toEqual([]);
});
