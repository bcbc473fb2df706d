import { act, screen } from '@testing-library/react-native';

import { declineChatRequest } from '~/global/chat/requests';
import { saveContact } from '~/global/contacts/contacts';
import { getConversations } from '~/global/conversations/conversations';

import { createDirectChat } from '../../../../tests/support/chat';
import { signUpDevice, synchronizeDevices } from '../../../../tests/support/devices';
import { pressButton, pressTab } from '../../../../tests/support/interactions';
import { pauseNextCall } from '../../../../tests/support/jest/pauseNextCall';
import { renderApp } from '../../../../tests/support/renderApp';
import { waitUntil } from '../../../../tests/support/waitUntil';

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

test('a chat that is created after Back does not replace the tabs', async () => {
    const [device, peer] = await Promise.all([signUpDevice(), signUpDevice()]);
    const user = await renderApp(device);
    await pressTab(user, 'Chats');
    await pressButton(user, 'Start a chat');
    await user.paste(await screen.findByLabelText('Name, username or address'), peer.address);
    await screen.findByRole('button', { name: peer.username });
    const resumeRequest = pauseNextCall(device.session.api, 'post');
    await pressButton(user, peer.username);
    await pressButton(user, 'Back');

    resumeRequest();
    await waitUntil(async () => (await getConversations(device.session)).length > 0);
    await act(() => synchronizeDevices(device));

    expect(screen.getByRole('tab', { name: 'Chats' })).toBeOnTheScreen();
});

test('a chat with the sender of a deleted request opens with the composer', async () => {
    const [device, peer] = await Promise.all([signUpDevice(), signUpDevice()]);
    await declineChatRequest(device.session, await createDirectChat(peer, device));
    const user = await renderApp(device);
    await pressTab(user, 'Chats');
    await pressButton(user, 'Start a chat');
    await user.paste(await screen.findByLabelText('Name, username or address'), peer.address);

    await pressButton(user, peer.username);

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});
