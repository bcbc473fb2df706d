import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../../tests/support/authScreens';
import { createDirectChat, sendText, signUpContacts, synchronizeChats } from '../../../../tests/support/chat';
import { openChat } from '../../../../tests/support/chatScreens';
import { createSampleVoice, sendMedia } from '../../../../tests/support/media';
import { renderApp } from '../../../../tests/support/renderApp';

let sender;
let recipient;
let conversationId;
beforeAll(async () => {
    [sender, recipient] = await signUpContacts('Robin', 'Mara');
    conversationId = await createDirectChat(sender, recipient);
    await sendText(sender, conversationId, 'Door code 4821', { expiresAfterSec: 3600 });
    await synchronizeChats(recipient);
});
afterEach(() => jest.restoreAllMocks());

test('a timed message is drawn only once capture is blocked', async () => {
    let finishBlocking;
    const blocking = new Promise(resolve => (finishBlocking = resolve));
    jest.spyOn(recipient.services.screenCapture, 'block').mockReturnValue(blocking);
    await openChat(await renderApp(recipient), 'Robin');
    expect(await screen.findByText('Door code 4821')).not.toBeVisible();

    await act(async () => finishBlocking());

    expect(screen.getByText('Door code 4821')).toBeVisible();
});

test('a denied microphone is explained', async () => {
    recipient.services.audioRecorder.setPermission('denied');
    const user = await renderApp(recipient);
    await openChat(user, 'Robin');

    await pressButton(user, 'Record voice message');

    expect(await screen.findByText('Microphone is off')).toBeOnTheScreen();
    expect(recipient.services.audioRecorder.isRecording()).toBe(false);
});

test('pressing a notification opens its chat', async () => {
    const { notifications } = recipient.services;
    notifications.setPermission('granted');
    await renderApp(recipient);
    await screen.findByRole('tab', { name: /^Chats/ });
    await act(() => sendText(sender, conversationId, 'On my way'));
    await waitFor(() => expect(notifications.getPresented()).toHaveLength(1));

    await act(async () => notifications.emitPress(`chat/${conversationId}`));

    expect(await screen.findByText('On my way')).toBeOnTheScreen();
});

test('the end of a voice message starts the next one in the same player', async () => {
    for (const durationMs of [3000, 7000]) {
        await sendMedia(sender, conversationId, {
            kind: 'voice',
            files: [await createSampleVoice(sender.session, durationMs)],
        });
    }
    const user = await renderApp(sender);
    await openChat(user, 'Mara');
    await user.press(await screen.findByHintText('0:03'));
    const firstPlayer = await screen.findByTestId('media-player');
    const firstUri = firstPlayer.props.uri;

    await fireEvent(firstPlayer, 'end');

    await waitFor(() => expect(screen.getByTestId('media-player').props.uri).not.toBe(firstUri));
    expect(screen.getByTestId('media-player')).toHaveProp('isPaused', false);
});
