import { screen } from '@testing-library/react-native';

/** Opens Compose from the mail list and enters `textsByLabel`, such as `{To, Subject, Message}`. */
export async function writeMail(user, textsByLabel) {
    await user.press(await screen.findByRole('button', { name: 'Compose' }));
    for (const [label, text] of Object.entries(textsByLabel)) {
        await user.paste(await screen.findByLabelText(label), text);
    }
}
