import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { sendMail } from '~/global/compose/sending';
import { setChatTimer } from '~/global/media/timers';

import {
    createDirectChat,
    listSentMessages,
    sendText,
    signUpContacts,
    synchronizeChats,
} from '../../../../tests/support/chat';
import { openChat, tapRecordButton } from '../../../../tests/support/chatScreens';
import { pressButton } from '../../../../tests/support/interactions';
import { createSampleFile, createSampleVoice, readChat, sendMedia } from '../../../../tests/support/media';
import { renderApp } from '../../../../tests/support/renderApp';
import { waitUntil } from '../../../../tests/support/waitUntil';

let sender;
let recipient;
let conversationId;
beforeAll(async () => {
    [sender, recipient] = await signUpContacts('Robin', 'Mara');
    conversationId = await createDirectChat(sender, recipient);
    await sendText(sender, conversationId, 'Door code 4821', { expiresAfterSec: 3600 });
    await synchronizeChats(recipient);
});
beforeEach(() => recipient.services.appState.setState('active'));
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

test('a message with a running timer is not drawn in the background', async () => {
    const { appState } = recipient.services;
    await readChat(recipient, conversationId);
    await openChat(await renderApp(recipient), 'Robin');
    await waitFor(() => expect(screen.getByText('Door code 4821')).toBeVisible());

    await act(async () => appState.setState('background'));

    expect(screen.getByText('Door code 4821')).not.toBeVisible();
});

test('a denied microphone is explained', async () => {
    recipient.services.audioRecorder.setPermission('denied');
    const user = await renderApp(recipient);
    await openChat(user, 'Robin');

    await tapRecordButton();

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

test('a press on a mail notification that starts the app opens the mail', async () => {
    const { appState, notifications } = recipient.services;
    const findMailNotification = () => notifications.getPresented().find(({ data }) => data.type === 'mail');
    notifications.setPermission('granted');
    appState.setState('background');
    await sendMail(sender.session, { to: [{ address: recipient.address }], subject: 'Lease', text: 'Signed today' });
    notifications.emitPress((await waitUntil(findMailNotification)).id);
    appState.setState('active');

    await renderApp(recipient);

    expect(await screen.findByRole('button', { name: 'Forward' })).toBeOnTheScreen();
});

test.each([
    ['Share', ({ sharing }) => sharing.sharedFiles],
    ['Save to phone', ({ filePickers }) => filePickers.savedFiles],
])('%s passes the decrypted file to the system', async (actionName, listExportedFiles) => {
    const file = { fileName: `${actionName}.pdf`, contentType: 'application/pdf', bytes: Buffer.from('Ridge loop') };
    await sendMedia(sender, conversationId, { kind: 'file', files: [await createSampleFile(sender.session, file)] });
    const user = await renderApp(sender);
    await openChat(user, 'Mara');
    await user.longPress(await screen.findByRole('button', { name: new RegExp(`^${file.fileName}`) }));

    await pressButton(user, actionName);

    await waitFor(() => expect(listExportedFiles(sender.services)).toEqual([file]));
});

test('one press downloads and opens a received document', async () => {
    const file = { fileName: 'permit.pdf', contentType: 'application/pdf', bytes: Buffer.from('Permit') };
    await sendMedia(sender, conversationId, { kind: 'file', files: [await createSampleFile(sender.session, file)] });
    const user = await renderApp(recipient);
    await openChat(user, 'Robin');

    await pressButton(user, /^permit\.pdf.*left$/);

    await waitFor(() => expect(recipient.services.sharing.openedFiles).toEqual([file]));
});

test('a timed document is not passed to another app', async () => {
    const file = { fileName: 'timed.pdf', contentType: 'application/pdf', bytes: Buffer.from('Ridge loop') };
    const files = [await createSampleFile(sender.session, file)];
    await sendMedia(sender, conversationId, { kind: 'file', files, expiresAfterSec: 3600 });
    const openFile = jest.spyOn(sender.services.sharing, 'openFile');
    const user = await renderApp(sender);
    await openChat(user, 'Mara');
    await waitFor(() => expect(screen.getByText('timed.pdf')).toBeVisible());

    await pressButton(user, /^timed\.pdf/);

    expect(await screen.findByText(/can’t be opened in another app/)).toBeOnTheScreen();
    expect(openFile).not.toHaveBeenCalled();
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

test('playing a voice message stops a running recording', async () => {
    const { audioRecorder } = sender.services;
    audioRecorder.setPermission('granted');
    await sendMedia(sender, conversationId, { kind: 'voice', files: [await createSampleVoice(sender.session, 9000)] });
    const user = await renderApp(sender);
    await openChat(user, 'Mara');
    await tapRecordButton();
    await screen.findByRole('button', { name: 'Stop and listen' });

    await user.press(await screen.findByHintText('0:09'));

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Stop and listen' })).toBeNull());
    expect(audioRecorder.isRecording()).toBe(false);
});

test('the video viewer shares its file', async () => {
    const file = { fileName: 'summit.webm', contentType: 'video/webm', bytes: Buffer.from('frames') };
    await sendMedia(sender, conversationId, { kind: 'file', files: [await createSampleFile(sender.session, file)] });
    const user = await renderApp(sender);
    await openChat(user, 'Mara');
    await pressButton(user, /^summit\.webm/);

    await pressButton(user, 'Share');

    await waitFor(() => expect(sender.services.sharing.sharedFiles).toContainEqual(file));
});

test('a document is sent without the chat’s timer once the user agrees', async () => {
    const file = { fileName: 'lease.pdf', contentType: 'application/pdf', bytes: Buffer.from('Lease') };
    sender.services.filePickers.queueSelection([file]);
    await setChatTimer(sender.session, conversationId, 3600);
    const user = await renderApp(sender);
    await openChat(user, 'Mara');
    await screen.findByRole('button', { name: 'Disappearing messages: 1 hour' });
    await pressButton(user, 'Attach');
    await pressButton(user, /^File/);

    await pressButton(user, 'Send without timer');

    await waitFor(async () => {
        const messages = await listSentMessages(recipient, conversationId);
        expect(messages.find(({ files }) => files[0]?.fileName === file.fileName)).toMatchObject({ expiresAfterSec: null });
    });
});
