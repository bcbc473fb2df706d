import { captureScreen, expect, openApp, openSignedInApp, test } from '../support/browser';
import { KEY_DERIVATION_TIMEOUT_MS } from '../support/playwright/vault';

test('self-test', async ({ page }) => {
    await openApp(page);
    await page.getByRole('button', { name: 'Sign in' }).waitFor();
    await page.evaluate(() => window.openSelfTest());
    await expect(page.getByText('Device self-test')).toBeVisible();
    await captureScreen(page, 'self-test-start');

    await page.getByRole('button', { name: 'Run checks' }).click();
    await expect(page.getByLabel('Not run')).toHaveCount(0, { timeout: KEY_DERIVATION_TIMEOUT_MS });
    await captureScreen(page, 'self-test-results');
});

test('render error', async ({ page }) => {
    await openSignedInApp(page);
    await page.evaluate(() => {
        // React logs the error that the boundary catches.
        console.error = () => {};
        window.services.RichTextEditor = () => {
            throw new Error('Simulated render error');
        };
    });
    await page.getByRole('button', { name: 'Compose' }).click();
    await expect(page.getByRole('button', { name: 'Reopen Letterlock' })).toBeVisible();
    await captureScreen(page, 'render-error');

    await page.getByRole('button', { name: 'Reopen Letterlock' }).click();
    await expect(page.getByRole('button', { name: 'Compose' })).toBeVisible();
});
