import { expect, openSignedInApp, test } from '../support/browser';
import { listFolderMessages } from '../support/compose';
import { signUpDevice } from '../support/devices';
import { clickButton } from '../support/playwright/forms';
import { sendExternalMail } from '../support/server';
import { waitUntil } from '../support/waitUntil';

test('formatted text survives Undo and reaches the recipient', async ({ page }) => {
    const [sender, recipient] = await Promise.all([signUpDevice(), signUpDevice()]);
    const body = page.getByRole('textbox', { name: 'Message' });
    const sendButton = page.getByRole('button', { name: 'Send', exact: true });
    await openSignedInApp(page, sender);
    await page.getByRole('button', { name: 'Compose' }).click();
    await page.getByRole('textbox', { name: 'To' }).fill(recipient.address);
    await page.getByRole('textbox', { name: 'Subject' }).fill('Packing list');
    await body.click();
    await page.getByRole('button', { name: 'Numbered list' }).click();
    await page.getByRole('button', { name: 'Bold' }).click();
    await body.pressSequentially('Keys');

    await sendButton.click();
    await page.getByRole('button', { name: 'Undo' }).click();
    await expect(page.getByText('Draft saved')).toBeVisible();
    await sendButton.click();

    const mail = await waitUntil(async () => (await listFolderMessages(recipient.session, 'inbox'))[0]);
    expect(mail.content.html).toBe('<ol><li><b>Keys</b></li></ol>');
});

test('a reopened reply requests nothing from the quoted mail', async ({ page }) => {
    const device = await signUpDevice();
    const html =
        '<p style="background: url(https://tracker.example/a.png)">Offer</p><img src="https://tracker.example/b.png">';
    await sendExternalMail({ from: 'shop@example.com', to: device.address, subject: 'Winter sale', html });
    const requestedUrls = [];
    await page.context().route('https://tracker.example/**', route => {
        requestedUrls.push(route.request().url());
        return route.abort();
    });
    await openSignedInApp(page, device);
    await page.getByText('Winter sale').click();
    await clickButton(page, 'Reply');
    await page.getByRole('textbox', { name: 'Message' }).fill('No, thank you');
    await page.getByRole('button', { name: 'Close' }).click();
    await expect(page.getByText('Saved to Drafts')).toBeVisible();

    await page.reload();
    await page.getByText('Drafts 1').click();
    await page.getByText('Re: Winter sale').click();

    await expect(page.frameLocator('iframe[title="Message body"]').getByText('Offer')).toBeVisible();
    expect(requestedUrls).toEqual([]);
});

test('a tap on the empty space below the body focuses it', async ({ page }) => {
    await openSignedInApp(page, await signUpDevice());
    await page.getByRole('button', { name: 'Compose' }).click();
    await page.getByRole('textbox', { name: 'Subject' }).click();
    const { width, height } = page.viewportSize();

    await page.mouse.click(width / 2, height - 100);

    await expect(page.getByRole('textbox', { name: 'Message' })).toBeFocused();
});
