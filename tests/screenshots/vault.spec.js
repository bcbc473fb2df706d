import { SEED_VAULT_PASSWORD } from '../../dev/seed/vault';
import { captureScreen, expect, openSignedInApp, test } from '../support/browser';
import { signUpDevice, synchronizeDevices } from '../support/devices';
import {
    addVaultFile,
    KEY_DERIVATION_TIMEOUT_MS,
    openUnlockedVault,
    submitVaultPassword,
} from '../support/playwright/vault';
import { queryServerDatabase } from '../support/server';
import { importFile, signUpVaultDevice, VAULT_PASSWORD, writeNote } from '../support/vault';

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function captureWithText(page, text, name) {
    await expect(page.getByText(text).last()).toBeVisible({ timeout: KEY_DERIVATION_TIMEOUT_MS });
    await captureScreen(page, name);
}

test('first use', async ({ page }) => {
    await openSignedInApp(page, await signUpDevice());
    await page.getByRole('tab', { name: 'Vault' }).click();
    await captureWithText(page, 'Set up your vault', 'setup');

    await page.getByLabel('Vault password', { exact: true }).fill(VAULT_PASSWORD);
    await page.getByLabel('Confirm vault password').fill(VAULT_PASSWORD);
    await clickButton(page, 'Create vault');
    await captureWithText(page, 'Your vault is empty', 'empty');

    await clickButton(page, 'Add');
    await captureWithText(page, 'Add to vault', 'add-sheet');

    await clickButton(page, 'New note');
    await page.getByLabel('Title').fill('Door codes');
    await page.getByLabel('Note text').fill('Front door 4821\nBike shed 0937');
    await captureWithText(page, 'Saved', 'note');

    await clickButton(page, 'Delete note');
    await captureWithText(page, 'Delete this note?', 'delete-dialog');
    await clickButton(page, 'Delete');
    await expect(page.getByText('Your vault is empty')).toBeVisible();
});

test('locked vault', async ({ page }) => {
    await openSignedInApp(page);
    await page.getByRole('tab', { name: 'Vault' }).click();
    await captureWithText(page, 'Your vault is locked', 'locked');

    await submitVaultPassword(page, 'not-the-password');
    await captureWithText(page, 'Wrong vault password', 'wrong-password');

    await clickButton(page, 'Forgot the vault password?');
    await captureWithText(page, 'Erase vault', 'erase');
});

test('unlocked vault', async ({ page }) => {
    await openSignedInApp(page);
    await openUnlockedVault(page, SEED_VAULT_PASSWORD);
    await captureWithText(page, 'tax-2025.zip', 'list');

    await clickButton(page, 'cabin-view.jpg');
    await expect(page.getByRole('img', { name: 'cabin-view.jpg' })).toBeVisible();
    await captureWithText(page, '2 of 2', 'image-viewer');
    await clickButton(page, 'Close');

    await page.getByRole('searchbox').fill('passport');
    await captureWithText(page, 'Nothing found', 'search-empty');
    await clickButton(page, 'Show everything');

    await clickButton(page, 'Options for tax-2025.zip');
    await captureWithText(page, 'Save to phone', 'item-sheet');
    await clickButton(page, 'Rename');
    await captureWithText(page, 'Cancel', 'rename-dialog');
    await clickButton(page, 'Cancel');

    await clickButton(page, 'Change vault password');
    await captureWithText(page, 'Current vault password', 'change-password');
});

test('uploading, failed, unreadable and queued items', async ({ page }) => {
    const device = await signUpVaultDevice();
    const damagedItemId = await writeNote(device.session, { title: 'Damaged' });
    await writeNote(device.session, { title: 'أرقام وثائق التأمين 🔐' });
    await importFile(device.session, { fileName: 'tenancy-agreement-with-all-schedules-and-amendments-signed.pdf' });
    await synchronizeDevices(device);
    await queryServerDatabase('UPDATE vault_items SET enc_content = enc_title WHERE id = $1', [damagedItemId]);
    await queryServerDatabase('UPDATE accounts SET used_bytes = quota_bytes WHERE id = $1', [device.accountId]);
    await openSignedInApp(page, device);
    await openUnlockedVault(page, VAULT_PASSWORD);

    await addVaultFile(page, { name: 'passport.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(1000) });
    await expect(page.getByText('Not synced')).toBeVisible();
    await page.route('**/media', () => {});
    await addVaultFile(page, { name: 'house-survey.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(900_000) });
    await captureWithText(page, 'Uploading', 'item-states');

    await page.context().setOffline(true);
    await addVaultFile(page, { name: 'inventory.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(184_000) });
    await captureWithText(page, 'Queued', 'offline');
});
