import { createAlias, TRIAL_ALIAS_LIMIT } from '~/global/aliases/aliases';

import { captureScreen, expect, openSignedInApp, test } from '../support/browser';
import { signUpDevice } from '../support/devices';
import { dismissSheet } from '../support/playwright/forms';

async function openAliases(page, device) {
    await openSignedInApp(page, device);
    await page.getByRole('tab', { name: 'Aliases' }).click();
}

async function captureAfterPress(page, buttonName, screenshotName) {
    await page.getByRole('button', { name: buttonName }).click();
    await captureScreen(page, screenshotName);
}

test('list and search', async ({ page }) => {
    await openAliases(page);
    await expect(page.getByText(/^4 of \d+ used/)).toBeVisible();
    await captureScreen(page, 'list');
    await page.getByRole('button', { name: 'Search aliases' }).click();
    await page.getByPlaceholder('Search aliases').fill('bank');
    await captureScreen(page, 'search-empty');
});

test('menu and its dialogs', async ({ page }) => {
    await openAliases(page);
    await captureAfterPress(page, 'Options for Shopping', 'menu');
    await captureAfterPress(page, 'Edit label', 'edit-label');
    await page.getByRole('button', { name: 'Cancel' }).click();
    await page.getByRole('button', { name: 'Options for Shopping' }).click();
    await captureAfterPress(page, 'Delete alias', 'delete');
    await page.getByRole('button', { name: 'Cancel' }).click();
    await page.getByRole('button', { name: 'Options for Travel' }).click();
    await captureAfterPress(page, 'Disable automatically', 'auto-disable');
});

test('empty list and new alias', async ({ page }) => {
    await openAliases(page, await signUpDevice());
    await expect(page.getByText('Keep your address private')).toBeVisible();
    await captureScreen(page, 'empty');
    await captureAfterPress(page, 'New alias', 'new');
});

test('limit reached, then offline', async ({ page }) => {
    const device = await signUpDevice();
    const labels = ['مشتريات الإنترنت 🛒', 'Neighbourhood association and allotment waiting list'];
    for (const label of [...Array(TRIAL_ALIAS_LIMIT - labels.length).fill(''), ...labels]) {
        await createAlias(device.session, { label });
    }
    await openAliases(page, device);
    await page.getByRole('button', { name: 'New alias' }).click();
    await page.getByRole('button', { name: 'Create and copy' }).click();
    await expect(page.getByText('Your plan includes')).toBeVisible();
    await captureScreen(page, 'limit');
    await dismissSheet(page);
    await page.context().setOffline(true);
    await page.getByRole('switch').first().click();
    await expect(page.getByText('Queued', { exact: true })).toBeVisible();
    await captureScreen(page, 'offline');
});
