import { fireEvent, screen } from '@testing-library/react-native';

import { pressTab } from './interactions';

/** Goes from any tab to the chat titled `title`. */
export async function openChat(user, title) {
    await pressTab(user, /^Chats/);
    await user.press(await screen.findByText(title));
    await screen.findByRole('button', { name: 'Attach' });
}

/** The record button is a plain touch responder, so it has no `press` event. */
export async function tapRecordButton() {
    const button = await screen.findByRole('button', { name: 'Record voice message', disabled: false });
    await fireEvent(button, 'responderGrant', { nativeEvent: { pageX: 0, pageY: 0 } });
    await fireEvent(button, 'responderRelease');
}
