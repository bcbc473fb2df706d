import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { listVaultItems } from '~/global/vault/items';

import { expect, openSignedInApp, test } from '../support/browser';
import { readPlaintext } from '../support/files';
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
