import { fireEvent, screen } from '@testing-library/react-native';

import { pressTab } from './interactions';

/** Goes from any tab to the chat titled `title`. */
export async function openChat(user, title) {
    await pressTab(user, /^Chats/);
    await user.press(await screen.findByText(title));
    await screen.findByRole('button', { name: 'Attach' });
}

/** `user.press` holds for real time, so on a busy machine it exceeds a bubble's long-press delay and opens the menu. */
export function tapBubble(element) {
    return fireEvent.press(element);
}

/** The record button is a plain touch responder, so it has no `press` event. */
export async function tapRecordButton() {
    const button = await screen.findByRole('button', { name: 'Record voice message' });
    await fireEvent(button, 'responderGrant', { nativeEvent: { pageX: 0, pageY: 0 } });
    await fireEvent(button, 'responderRelease');
}
