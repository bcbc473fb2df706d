import { screen } from '@testing-library/react-native';

import { writeMail } from '../support/composeScreen';
import { signUpDevice } from '../support/devices';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { queryServerDatabase } from '../support/server';

test('mail between two accounts shows "End-to-end", and the server holds only its ciphertext', async () => {
    const [sender, recipient] = await Promise.all([signUpDevice(), signUpDevice()]);
    const user = await renderApp(sender);
    await writeMail(user, { To: recipient.address, Subject: 'Spare keys', Message: 'Under the blue flowerpot' });

    await pressButton(user, 'Send');
    await screen.findByText('Undo');
    await screen.unmount();
    await renderApp(recipient);
    await user.press(await screen.findByText('Spare keys'));

    expect(await screen.findByText('End-to-end')).toBeOnTheScreen();
    expect(await screen.findByTestId('html-view')).toHaveTextContent(/Under the blue flowerpot/);
    const [row] = await queryServerDatabase('SELECT enc_body FROM mail_messages WHERE account_id = $1', [
        recipient.accountId,
    ]);
    expect(row.enc_body.toString('latin1')).not.toMatch(/Spare keys|flowerpot/);
});
