import { screen } from '@testing-library/react-native';

import { openVaultKey } from '~/global/vault/passwords';

import { fillFields, pressButton, pressTab } from '../../../../tests/support/interactions';
import { renderApp } from '../../../../tests/support/renderApp';
import { signUpVaultDevice, VAULT_PASSWORD } from '../../../../tests/support/vault';

const NEW_PASSWORD = 'copper-meadow-drum-17';

async function submitPasswords(device, { currentPassword, newPassword }) {
    const user = await renderApp(device);
    await pressTab(user, 'Vault');
    await pressButton(user, 'Change vault password');
    await fillFields(user, {
        'Current vault password': currentPassword,
        'New vault password': newPassword,
        'Confirm new vault password': newPassword,
    });
    await pressButton(user, 'Change password');
}

test('the new password opens the vault key', async () => {
    const device = await signUpVaultDevice();

    await submitPasswords(device, { currentPassword: VAULT_PASSWORD, newPassword: NEW_PASSWORD });
    await screen.findByText('Vault password changed');

    expect((await openVaultKey(device.session, NEW_PASSWORD)).id).toBe(device.session.vault.openKey.id);
});

test('the account password is refused as the new password', async () => {
    const device = await signUpVaultDevice();

    await submitPasswords(device, { currentPassword: VAULT_PASSWORD, newPassword: device.password });

    expect(await screen.findByText(/Choose a different password/)).toBeOnTheScreen();
});
