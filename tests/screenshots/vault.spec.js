import { SEED_VAULT_PASSWORD } from '../../dev/seed/vault';
import { expect, openSignedInApp, test } from '../support/browser';
import { signUpDevice, synchronizeDevices } from '../support/devices';
import { holdStatements, interceptDatabase } from '../support/playwright/faults';
import { captureLoading, captureText, clickButton, fillFields } from '../support/playwright/forms';
import { addVaultFile, openUnlockedVault, submitVaultPassword } from '../support/playwright/vault';
import { queryServerDatabase } from '../support/server';
import { importFile, signUpVaultDevice, VAULT_PASSWORD, writeNote } from '../support/vault';

const ITEM_QUERY_PATTERN = /SELECT .*FROM vaultItems/;

test('first use', async ({ page }) => {
    await openSignedInApp(page, await signUpDevice());
    await page.getByRole('tab', { name: 'Vault' }).click();
    await captureText(page, 'Set up your vault', 'setup');

    await fillFields(page, { 'Vault password': VAULT_PASSWORD });
    await clickButton(page, 'Create vault');
    await captureText(page, 'The passwords don’t match', 'setup-error');

    await fillFields(page, { 'Confirm vault password': VAULT_PASSWORD });
    await clickButton(page, 'Create vault');
    await captureText(page, 'Your vault is empty', 'empty');

    await clickButton(page, 'Add');
    await captureText(page, 'Add to vault', 'add-sheet');

    await clickButton(page, 'New note');
    await page.getByLabel('Title').fill('Door codes');
    await page.getByLabel('Note text').fill('Front door 4821\nBike shed 0937');
    await captureText(page, 'Saved', 'note');

    await clickButton(page, 'Delete note');
    await captureText(page, 'Delete this note?', 'delete-dialog');
    await clickButton(page, 'Delete');
    await expect(page.getByText('Your vault is empty')).toBeVisible();
});

test('locked vault', async ({ page }) => {
    await openSignedInApp(page);
    await page.getByRole('tab', { name: 'Vault' }).click();
    await captureText(page, 'Your vault is locked', 'locked');

    await submitVaultPassword(page, 'not-the-password');
    await captureText(page, 'Wrong vault password', 'wrong-password');

    await clickButton(page, 'Forgot the vault password?');
    await captureText(page, 'Erase vault', 'erase');

    await fillFields(page, { 'Account password': 'not-the-password' });
    await clickButton(page, 'Erase vault');
    await captureText(page, 'Erase your vault?', 'erase-dialog');
});

test('unlocked vault', async ({ page }) => {
    await openSignedInApp(page);
    await openUnlockedVault(page, SEED_VAULT_PASSWORD);
    await captureText(page, 'tax-2025.zip', 'list');

    await clickButton(page, 'cabin-view.jpg');
    await expect(page.getByRole('img', { name: 'cabin-view.jpg' })).toBeVisible();
    await captureText(page, /2 of 2/, 'image-viewer');
    await clickButton(page, 'Close');

    await page.getByRole('searchbox').fill('passport');
    await captureText(page, 'Nothing found', 'search-empty');
    await page.getByRole('tab', { name: 'Notes' }).click();
    await captureText(page, 'No note contains “passport”.', 'search-empty-notes');
    await page.getByRole('tab', { name: 'Files' }).click();
    await captureText(page, 'No file name contains “passport”.', 'search-empty-files');
    await clickButton(page, 'Show everything');

    await clickButton(page, 'Options for tax-2025.zip');
    await captureText(page, 'Save to phone', 'item-sheet');
    await clickButton(page, 'Rename');
    await captureText(page, 'Cancel', 'rename-dialog');
    await clickButton(page, 'Cancel');

    await clickButton(page, 'Change vault password');
    await captureText(page, 'Current vault password', 'change-password');
});

test('note on a full phone', async ({ page }) => {
    await openSignedInApp(page, await signUpVaultDevice());
    await openUnlockedVault(page, VAULT_PASSWORD);
    await clickButton(page, 'Add');
    await clickButton(page, 'New note');
    await page.evaluate(() => {
        window.services.keyValueStore.setItem = () => Promise.reject(new Error('ENOSPC'));
    });

    await fillFields(page, { Title: 'Door codes' });
    await captureText(page, 'Not saved', 'note-not-saved');

    await clickButton(page, 'Back');
    await captureText(page, 'Leave without saving?', 'note-leave-dialog');
});

test('uploading, failed and unreadable items', async ({ page }) => {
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
    await captureText(page, /^Uploading/, 'item-states');
});

test('offline', async ({ page }) => {
    const device = await signUpVaultDevice();
    await writeNote(device.session, { title: 'Door codes' });
    await synchronizeDevices(device);
    await openSignedInApp(page, device);
    await openUnlockedVault(page, VAULT_PASSWORD);
    await expect(page.getByText('Door codes')).toBeVisible();

    await page.context().setOffline(true);
    await addVaultFile(page, { name: 'inventory.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(184_000) });
    await captureText(page, /Queued/, 'offline');
});

test('pending and failed queries', async ({ page }) => {
    const device = await signUpVaultDevice();
    await writeNote(device.session, { title: 'Door codes' });
    await synchronizeDevices(device);
    const failStatements = await interceptDatabase(page);
    await openSignedInApp(page, device);
    await page.getByRole('tab', { name: 'Vault' }).click();
    await page.getByText('Your vault is locked').waitFor();
    const releaseQuery = await holdStatements(page, ITEM_QUERY_PATTERN);
    await submitVaultPassword(page, VAULT_PASSWORD);
    await captureLoading(page, 'list-loading');
    await failStatements(ITEM_QUERY_PATTERN);
    await releaseQuery();
    await captureText(page, 'That didn’t load', 'list-error');

    await failStatements(null);
    await clickButton(page, 'Retry');
    await page.getByText('Door codes').waitFor();
    await failStatements(ITEM_QUERY_PATTERN);
    await clickButton(page, 'Door codes');
    await captureText(page, 'That didn’t load', 'note-error');
});
