import { getApiBaseUrl } from '../../dev/environment/settings';
import { SEED_PASSWORD, SEED_USERNAMES } from '../../dev/seed/accounts';
import { expect, openApp, openSignedInApp, test } from '../support/browser';

function getSeededMailRow(page) {
    return page.getByRole('button', { name: /Mara Okafor.*End-to-end/ }).first();
}

test('a test login reaches the seeded Inbox', async ({ page }) => {
    await openApp(page);
    await page.getByRole('button', { name: 'Sign in' }).click();

    await page.getByLabel('Username', { exact: true }).fill(SEED_USERNAMES.robin);
    await page.getByLabel('Password', { exact: true }).fill(SEED_PASSWORD);
    await page.getByRole('button', { name: 'Sign in' }).click();

    await expect(getSeededMailRow(page)).toBeVisible();
});

test('saved mail shows after a reload without the server', async ({ page }) => {
    await openSignedInApp(page);
    await getSeededMailRow(page).waitFor();
    await page.route(`${getApiBaseUrl()}/**`, route => route.abort());
    await page.routeWebSocket(/socket\.io/, socket => socket.close());

    await page.reload();

    await expect(getSeededMailRow(page)).toBeVisible();
});
