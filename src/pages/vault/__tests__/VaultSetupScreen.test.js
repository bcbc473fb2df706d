import { screen } from '@testing-library/react-native';

import { getFileNameAwaitingPassword } from '~/global/vault/imports';
import { listVaultItems } from '~/global/vault/items';

import { signUpDevice } from '../../../../tests/support/devices';
import { fillFields, pressButton } from '../../../../tests/support/interactions';
import { receiveExternalMail } from '../../../../tests/support/receivedMail';
import { renderApp } from '../../../../tests/support/renderApp';
import { VAULT_PASSWORD } from '../../../../tests/support/vault';

let device;
let user;

beforeEach(async () => {
    device = await signUpDevice();
    await receiveExternalMail(device, { text: 'Attached', attachments: [{ filename: 'tickets.pdf', content: 'tickets' }] });
    user = await renderApp(device);
    await pressButton(user, /Subject/);
    await pressButton(user, 'Save or share tickets.pdf');
    await pressButton(user, 'Save to vault');
    await screen.findByText('Set up your vault');
});

test('creating the vault saves the waiting file', async () => {
    await fillFields(user, { 'Vault password': VAULT_PASSWORD, 'Confirm vault password': VAULT_PASSWORD });

    await pressButton(user, 'Create vault');
    await screen.findByText('Saved to your vault');

    expect(await listVaultItems(device.session)).toMatchObject([{ title: 'tickets.pdf' }]);
});

test('leaving cancels the save', async () => {
    await pressButton(user, 'Back');

    expect(getFileNameAwaitingPassword(device.session)).toBeNull();
});
