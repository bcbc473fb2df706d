import { SEED_VAULT_PASSWORD } from '../../dev/seed/vault';
import { captureScreen, expect, openSignedInApp, test } from '../support/browser';
import { KEY_DERIVATION_TIMEOUT_MS, submitVaultPassword } from '../support/playwright/vault';

test('export', async ({ page }) => {
    await openSignedInApp(page);
    await page.getByRole('button', { name: 'Open menu' }).click();
    await page.getByRole('button', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Export my data' }).click();
    await expect(page.getByText('Exported files are not encrypted')).toBeVisible();
    await captureScreen(page, 'start');

    await page.getByRole('button', { name: 'Export Mail' }).click();
    await expect(page.getByText('letterlock-mail.mbox')).toBeVisible();
    await page.getByRole('button', { name: 'Unlock Vault' }).click();
    await captureScreen(page, 'unlock-vault');
    const heldDownload = new Promise(resolve => page.route('**/media/*', resolve));
    await submitVaultPassword(page, SEED_VAULT_PASSWORD);
    await expect(page.getByText('Exporting')).toBeVisible({ timeout: KEY_DERIVATION_TIMEOUT_MS });
    await captureScreen(page, 'progress');

    await (await heldDownload).abort();
    await expect(page.getByRole('button', { name: 'Retry Vault' })).toBeVisible();
    await captureScreen(page, 'error');

    await page.getByRole('button', { name: 'Back' }).click();
    await captureScreen(page, 'leave-unsaved');
    await page.getByRole('button', { name: 'Cancel' }).click();

    await page.context().setOffline(true);
    await expect(page.getByText(/Attachments and vault files need a connection/)).toBeVisible();
    await captureScreen(page, 'offline');
    await page.context().setOffline(false);
    await expect(page.getByText(/Attachments and vault files need a connection/)).toBeHidden();

    await Promise.all([page.waitForEvent('download'), page.getByRole('button', { name: 'Save letterlock-mail' }).click()]);
    await captureScreen(page, 'saved', { scrollTarget: page.getByText('Saved', { exact: true }) });
});
