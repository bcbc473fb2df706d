import { createAlias, TRIAL_ALIAS_LIMIT } from '~/global/aliases/aliases';

import { expireTrial } from '../support/billing';
import { captureScreen, expect, openSignedInApp, test } from '../support/browser';
import { signUpDevice } from '../support/devices';
import { holdRequests } from '../support/playwright/faults';
import { captureLoading, captureText, clickButton, dismissSheet } from '../support/playwright/forms';
import { queryServerDatabase } from '../support/server';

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

    const releaseCreation = await holdRequests(page, /\/aliases$/);
    await captureAfterPress(page, 'Create and copy', 'creating');
    releaseCreation();
    await captureText(page, 'Alias created and copied', 'created');
});

test('first sync, then a failed query', async ({ page }) => {
    const releaseSync = await holdRequests(page, /\/sync$/);
    await openAliases(page, await signUpDevice());
    await captureLoading(page, 'loading');

    releaseSync();
    await expect(page.getByText('Keep your address private')).toBeVisible();
    await page.evaluate(() => {
        const { keyValueStore } = window.services;
        const { getItem } = keyValueStore;
        keyValueStore.getItem = key => (key === 'cache/aliases' ? Promise.reject(new Error('Read failed')) : getItem(key));
    });
    await page.context().setOffline(true);
    await captureText(page, 'That didn’t load', 'error');
});

test('expired plan and a large count', async ({ page }) => {
    const device = await signUpDevice();
    const alias = await createAlias(device.session, { label: 'Newsletters', autoDisable: 'month' });
    await queryServerDatabase('UPDATE aliases SET received_count = 128450 WHERE id = $1', [alias.id]);
    await expireTrial(device);
    await openAliases(page, device);
    await captureText(page, '128,450 received', 'expired');

    await clickButton(page, 'New alias');
    await captureText(page, 'New aliases need a subscription.', 'new-expired');
});

test('limit reached, then offline', async ({ page }) => {
    const device = await signUpDevice();
    const labels = ['مشتريات الإنترنت 🛒', 'Neighbourhood association and allotment waiting list'];
    for (const label of [...Array(TRIAL_ALIAS_LIMIT - labels.length).fill(''), ...labels]) {
        await createAlias(device.session, { label });
    }
    await openAliases(page, device);
    await page.getByRole('button', { name: 'New alias' }).click();
    await expect(page.getByText('Your plan includes')).toBeVisible();
    await captureScreen(page, 'limit');
    await dismissSheet(page);
    await page.context().setOffline(true);
    await page.getByRole('switch').first().click();
    await expect(page.getByText('Queued', { exact: true })).toBeVisible();
    await captureScreen(page, 'offline');
});
