import { expect } from '@playwright/test';

import { clickButton } from './forms';

// The preview derives keys with a JavaScript scrypt.
export const KEY_DERIVATION_TIMEOUT_MS = 90_000;

export async function submitVaultPassword(page, password) {
    await page.getByLabel('Vault password', { exact: true }).fill(password);
    await clickButton(page, 'Unlock');
}

export async function openUnlockedVault(page, password) {
    await page.getByRole('tab', { name: 'Vault' }).click();
    await submitVaultPassword(page, password);
    await expect(page.getByRole('button', { name: 'Lock vault' })).toBeVisible({ timeout: KEY_DERIVATION_TIMEOUT_MS });
}

/** `file` is Playwright's `{name, mimeType, buffer}`. */
export async function addVaultFile(page, file) {
    const fileChooser = page.waitForEvent('filechooser');
    await clickButton(page, 'Add');
    await clickButton(page, 'Files');
    await (await fileChooser).setFiles(file);
}
