import { expect, openSignedInApp, test } from '../support/browser';
import { clickButton } from '../support/playwright/forms';

async function exportCategory(page, title, fileName) {
    await clickButton(page, `Export ${title}`);
    await expect(page.getByText(fileName)).toBeVisible();
}

test.beforeEach(async ({ page }) => {
    await openSignedInApp(page);
    await clickButton(page, 'Open menu');
    await clickButton(page, 'Settings');
    await clickButton(page, 'Export my data');
    await exportCategory(page, 'Contacts', 'letterlock-contacts.vcf');
});

test('Back asks once before it removes unsaved files', async ({ page }) => {
    await exportCategory(page, 'Aliases', 'letterlock-aliases.csv');

    await clickButton(page, 'Back');
    await clickButton(page, 'Leave');

    await expect(page.getByText('Exported files are not encrypted')).toBeHidden();
});

test('saving the file replaces the reminder', async ({ page }) => {
    await Promise.all([page.waitForEvent('download'), clickButton(page, 'Save letterlock-contacts.vcf')]);

    await expect(page.getByText('Saved', { exact: true })).toBeVisible();
});

test('Back still asks after Share, which may have been cancelled', async ({ page }) => {
    await Promise.all([page.waitForEvent('download'), clickButton(page, 'Share letterlock-contacts.vcf')]);

    await clickButton(page, 'Back');

    await expect(page.getByText('Leave without saving?')).toBeVisible();
});

test('Back does not ask after the file is saved', async ({ page }) => {
    await Promise.all([page.waitForEvent('download'), clickButton(page, 'Save letterlock-contacts.vcf')]);

    await clickButton(page, 'Back');

    await expect(page.getByText('Exported files are not encrypted')).toBeHidden();
});
