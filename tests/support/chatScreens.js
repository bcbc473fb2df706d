import { fireEvent, screen } from '@testing-library/react-native';

/** Goes from any tab to the chat titled `title`. */
export async function openChat(user, title) {
    await user.press(await screen.findByRole('tab', { name: /^Chats/ }));
    await user.press(await screen.findByText(title));
    await screen.findByRole('button', { name: 'Attach' });
}

/** `user.press` holds for real time, so on a busy machine it exceeds a bubble's long-press delay and opens the menu. */
export function tapBubble(element) {
    return fireEvent.press(element);
}
