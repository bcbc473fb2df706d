import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { listVaultItems } from '~/global/vault/items';

import { expect, openSignedInApp, test } from '../support/browser';
import { readPlaintext } from '../support/files';
import { clickButton, getField } from '../support/playwright/forms';
import { addVaultFile, openUnlockedVault } from '../support/playwright/vault';
import { signUpVaultDevice, VAULT_PASSWORD } from '../support/vault';
import { waitUntil } from '../support/waitUntil';

test('an imported file reaches another device and is saved back unchanged', async ({ page }) => {
    const buffer = randomBytes(3 * 2 ** 20);
    const device = await signUpVaultDevice();
    await openSignedInApp(page, device);
    await openUnlockedVault(page, VAULT_PASSWORD);

    await addVaultFile(page, { name: 'survey.pdf', mimeType: 'application/pdf', buffer });
    const item = await waitUntil(async () => (await listVaultItems(device.session))[0]);
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Options for survey.pdf' }).click();
    await page.getByRole('button', { name: 'Save to phone' }).click();

    expect(buffer.equals(await readPlaintext(device.session, item.file))).toBe(true);
    expect(buffer.equals(await readFile(await (await download).path()))).toBe(true);
});

test('opening the locked vault focuses the password field', async ({ page }) => {
    await openSignedInApp(page, await signUpVaultDevice());

    await page.getByRole('tab', { name: 'Vault' }).click();

    await expect(getField(page, 'Vault password')).toBeFocused();
});

test('a wrong password returns the focus to its field', async ({ page }) => {
    await openSignedInApp(page, await signUpVaultDevice());
    await page.getByRole('tab', { name: 'Vault' }).click();

    await getField(page, 'Vault password').fill('not-the-password');
    await page.keyboard.press('Enter');
    await page.getByText('Wrong vault password').waitFor();
    await page.getByRole('button', { name: 'Unlock' }).click({ trial: true });

    await expect(getField(page, 'Vault password')).toBeFocused();
});

test('pressing Lock leaves the password field unfocused', async ({ page }) => {
    await openSignedInApp(page, await signUpVaultDevice());
    await openUnlockedVault(page, VAULT_PASSWORD);

    await clickButton(page, 'Lock vault');
    await page.getByRole('button', { name: 'Unlock' }).click({ trial: true });

    await expect(getField(page, 'Vault password')).not.toBeFocused();
});
