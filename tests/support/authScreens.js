import { screen } from '@testing-library/react-native';

import { fillFields, pressButton } from './interactions';

/** Goes from Welcome to Sign in and submits the form. */
export async function submitSignIn(user, { username, password }) {
    await pressButton(user, 'Sign in');
    await fillFields(user, { Username: username, Password: password });
    await pressButton(user, 'Sign in');
}

/** Reads the displayed recovery code, moves on to its check, and returns the words. */
export async function readRecoveryCode(user) {
    const cells = await screen.findAllByLabelText(/^\d+\. [a-z]+$/);
    const words = cells.map(cell => cell.props['aria-label'].split(' ')[1]);
    await pressButton(user, 'I wrote it down');
    return words;
}

export async function fillRecoveryCheck(user, words) {
    for (const field of await screen.findAllByLabelText(/^Word \d+$/)) {
        await user.paste(field, words[Number(field.props['aria-label'].split(' ')[1]) - 1]);
    }
}
