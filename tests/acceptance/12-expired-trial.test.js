import { screen } from '@testing-library/react-native';

import { expireTrial } from '../support/billing';
import { writeMail } from '../support/composeScreen';
import { signInDevice, signUpDevice } from '../support/devices';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { sendExternalMail } from '../support/server';

let account;
beforeAll(async () => {
    account = await signUpDevice();
    await sendExternalMail({ from: 'rail@example.com', to: account.address, subject: 'Tickets', text: 'Platform four' });
    await expireTrial(account);
});

test('sending after the trial shows "Storage full / subscription needed" and keeps the mail', async () => {
    const user = await renderApp(await signInDevice(account));
    await writeMail(user, { To: 'mara@example.com', Subject: 'Spare keys' });

    await pressButton(user, 'Send');

    expect(await screen.findByText('Storage full / subscription needed')).toBeOnTheScreen();
    expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Spare keys');
});

test('reading still works after the trial', async () => {
    const user = await renderApp(await signInDevice(account));

    await user.press(await screen.findByText('Tickets'));

    expect(await screen.findByTestId('html-view')).toHaveTextContent(/Platform four/);
});
