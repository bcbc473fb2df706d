import { screen } from '@testing-library/react-native';

import { submitSignIn } from '../support/authScreens';
import { createDevice, signInDevice, synchronizeDevices } from '../support/devices';
import { pressButton, pressTab } from '../support/interactions';
import { restoreScryptCost } from '../support/jest/reduceScryptCost';
import { renderApp } from '../support/renderApp';
import { sendExternalMail } from '../support/server';
import { signUpVaultDevice, VAULT_PASSWORD, writeNote } from '../support/vault';

let account;
beforeAll(async () => {
    restoreScryptCost();
    account = await signUpVaultDevice();
    await writeNote(account.session, { title: 'Door code', text: '4821' });
    await sendExternalMail({ from: 'rail@example.com', to: account.address, subject: 'Tickets', text: 'Platform four' });
    await synchronizeDevices(account);
});

async function submitVaultPassword(user, password) {
    await pressTab(user, 'Vault');
    await user.paste(await screen.findByLabelText('Vault password'), password);
    await pressButton(user, 'Unlock');
}

test('a wrong vault password is refused, while the account password still opens mail', async () => {
    const user = await renderApp(await createDevice());
    await submitSignIn(user, account);

    await submitVaultPassword(user, account.password);

    expect(await screen.findByText('Wrong vault password')).toBeOnTheScreen();
    expect(screen.queryByText('Door code')).not.toBeOnTheScreen();
    await pressTab(user, 'Mail');
    expect(await screen.findByText('Platform four')).toBeOnTheScreen();
});

test('the vault password shows the notes with screen capture blocked', async () => {
    const device = await signInDevice(account);
    const user = await renderApp(device);

    await submitVaultPassword(user, VAULT_PASSWORD);

    expect(await screen.findByText('Door code')).toBeOnTheScreen();
    expect(device.services.screenCapture.isBlocked()).toBe(true);
});
