import { SEED_PASSWORD, SEED_USERNAMES } from '../../dev/seed/accounts';
import { expect, openApp, test } from '../support/browser';

test('a test login reaches the seeded Inbox', async ({ page }) => {
    await openApp(page);
    await page.getByRole('button', { name: 'Sign in' }).click();

    await page.getByLabel('Username', { exact: true }).fill(SEED_USERNAMES.robin);
    await page.getByLabel('Password', { exact: true }).fill(SEED_PASSWORD);
    await page.getByRole('button', { name: 'Sign in' }).click();

    await expect(page.getByRole('button', { name: /Mara Okafor.*End-to-end/ }).first()).toBeVisible();
});
