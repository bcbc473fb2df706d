import { act, screen, waitFor } from '@testing-library/react-native';

import { createDirectChat, signUpContacts, synchronizeChats } from '../support/chat';
import { openChat } from '../support/chatScreens';
import { pressButton } from '../support/interactions';
import { sendPhotos } from '../support/media';
import { renderApp, restartApp } from '../support/renderApp';

const OPEN_LABEL = 'View photo once';
const PHOTO_LABEL = 'View-once photo';

let sender;
let recipient;
let screenCapture;
let user;
beforeEach(async () => {
    [sender, recipient] = await signUpContacts('Robin', 'Mara');
    ({ screenCapture } = recipient.services);
    await sendPhotos(sender, await createDirectChat(sender, recipient), { viewOnce: true });
    await synchronizeChats(recipient);
    user = await renderApp(recipient);
    await openChat(user, 'Robin');
});

async function tapPhotoBubble() {
    await pressButton(user, OPEN_LABEL);
}

async function openPhoto() {
    await tapPhotoBubble();
    await screen.findByLabelText(PHOTO_LABEL);
}

test('a view-once photo cannot be reopened after it is closed, even after a restart', async () => {
    await openPhoto();

    await pressButton(user, 'Close');

    expect(await screen.findByText('Viewed')).toBeOnTheScreen();
    await openChat(await restartApp(recipient), 'Robin');
    expect(await screen.findByText('Viewed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: OPEN_LABEL })).not.toBeOnTheScreen();
});

test('screen capture is blocked only while the photo is open', async () => {
    await openPhoto();
    expect(screenCapture.isBlocked()).toBe(true);

    await pressButton(user, 'Close');

    await waitFor(() => expect(screenCapture.isBlocked()).toBe(false));
});

test('a screenshot attempt is reported to the sender', async () => {
    await openPhoto();

    await act(async () => screenCapture.emitScreenshot());

    await pressButton(user, 'Close');
    await screen.unmount();
    await openChat(await renderApp(sender), 'Mara');
    expect(await screen.findByText('Mara tried to take a screenshot')).toBeOnTheScreen();
});

test('the photo stays unopened if capture cannot be blocked', async () => {
    jest.spyOn(screenCapture, 'block').mockRejectedValue(new Error('The window is missing'));

    await tapPhotoBubble();

    expect(await screen.findByText(/couldn’t block screenshots/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(PHOTO_LABEL)).not.toBeOnTheScreen();
    await pressButton(user, 'Close');
    expect(await screen.findByRole('button', { name: OPEN_LABEL })).toBeOnTheScreen();
});
