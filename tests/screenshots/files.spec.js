import { drawSamplePhoto } from '../../dev/fakes/sampleMedia';
import { captureScreen, expect, openSignedInApp, test } from '../support/browser';
import { KEY_DERIVATION_TIMEOUT_MS } from '../support/playwright/vault';
import { sendExternalMail } from '../support/server';
import { signUpVaultDevice, VAULT_PASSWORD } from '../support/vault';

test('attachments and local media', async ({ page }) => {
    const device = await signUpVaultDevice();
    const attachments = [
        { filename: 'tickets-15-jan.pdf', content: Buffer.alloc(188_000) },
        { filename: 'view-from-the-ridge-at-sunrise-on-the-second-day.jpg', content: Buffer.from(await drawSamplePhoto()) },
    ];
    await sendExternalMail({
        from: 'rail@example.com',
        to: device.address,
        subject: 'Your tickets',
        text: 'Enjoy!',
        attachments,
    });
    await openSignedInApp(page, device);
    await page.getByText('Your tickets').click();

    await page.route('**/media/*', () => {}, { times: 1 });
    await page.getByRole('button', { name: 'tickets-15-jan.pdf', exact: true }).click();
    await expect(page.getByText('Downloading')).toBeVisible();
    await captureScreen(page, 'downloading');
    await page.getByRole('button', { name: 'Cancel tickets-15-jan.pdf' }).click();

    await page.route('**/media/*', route => route.abort(), { times: 1 });
    await page.getByRole('button', { name: /^view-from/ }).click();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureScreen(page, 'viewer-error');
    await page.route('**/media/*', () => {}, { times: 1 });
    await page.getByRole('button', { name: 'Retry' }).click();
    await expect(page.getByRole('button', { name: 'Cancel download' })).toBeVisible();
    await captureScreen(page, 'viewer-downloading');
    await page.getByRole('button', { name: 'Cancel download' }).click();
    await page.getByRole('button', { name: 'Retry' }).click();
    await expect(page.getByRole('img', { name: /^view-from/ })).toBeVisible();
    await page.getByRole('button', { name: 'Close', exact: true }).click();

    await page.getByRole('button', { name: 'Save or share tickets-15-jan.pdf' }).click();
    await expect(page.getByText('Save to phone')).toBeVisible();
    await captureScreen(page, 'action-sheet');

    await page.getByRole('button', { name: 'Save to vault' }).click();
    await page.getByLabel('Vault password').fill(VAULT_PASSWORD);
    await captureScreen(page, 'save-to-vault');
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await expect(page.getByText('Saved to your vault')).toBeVisible({ timeout: KEY_DERIVATION_TIMEOUT_MS });

    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Open menu' }).click();
    await page.getByRole('button', { name: 'Settings' }).click();
    await expect(page.getByText('Saved to your vault')).toBeHidden();
    await page.getByText('Downloaded files').evaluate(element => element.scrollIntoView({ block: 'center' }));
    await captureScreen(page, 'local-media');
});
