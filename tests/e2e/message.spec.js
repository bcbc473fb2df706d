import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { setKeyVerified } from '~/global/trust/keyPins';

import { drawSamplePhoto } from '../../dev/fakes/sampleMedia';
import { expect, openSignedInApp, test } from '../support/browser';
import { signUpDevice, synchronizeDevices } from '../support/devices';
import { exchangeMail } from '../support/mailbox';
import { holdRequests } from '../support/playwright/faults';
import { clickButton } from '../support/playwright/forms';
import { sendExternalMail } from '../support/server';

const SUBJECT = 'Lease';

async function openThread(page, messages) {
    const device = await signUpDevice();
    for (const message of messages) {
        await sendExternalMail({ to: device.address, subject: SUBJECT, text: 'Body', ...message });
    }
    await openSignedInApp(page, device);
    await page.getByText(SUBJECT).click();
    await expect(page.getByRole('heading', { name: SUBJECT })).toBeVisible();
    return device;
}

// The preview's stand-ins export the file as a browser download.
for (const action of ['Open', 'Share', 'Save to phone']) {
    test(`"${action}" exports the decrypted attachment`, async ({ page }) => {
        const content = randomBytes(1_500_000);
        await openThread(page, [{ attachments: [{ filename: 'lease.pdf', content }] }]);
        await page.getByRole('button', { name: 'Save or share lease.pdf' }).click();

        const [download] = await Promise.all([
            page.waitForEvent('download'),
            page.getByRole('button', { name: action, exact: true }).click(),
        ]);

        expect(download.suggestedFilename()).toBe('lease.pdf');
        expect(content.equals(await readFile(await download.path()))).toBe(true);
    });
}

test('a photo inside the body opens in the viewer', async ({ page }) => {
    // Bytes after the end of a JPEG are ignored; they give the drawing a photo's size.
    const content = Buffer.concat([await drawSamplePhoto(), Buffer.alloc(100_000)]);
    await openThread(page, [
        { html: '<img src="cid:part1">', attachments: [{ filename: 'ridge.jpg', cid: 'part1', content }] },
    ]);

    await clickButton(page, 'ridge.jpg');

    await expect(page.getByRole('img', { name: 'ridge.jpg' })).toBeVisible();
});

test('the attachments keep their position while a photo loads into the body', async ({ page }) => {
    const content = Buffer.concat([await drawSamplePhoto(), Buffer.alloc(100_000)]);
    const releaseDownloads = await holdRequests(page, /\/media\//);
    await openThread(page, [
        {
            html: '<img src="cid:part1" alt="Ridge">',
            attachments: [
                { filename: 'ridge.jpg', cid: 'part1', content },
                { filename: 'lease.pdf', content: 'Lease' },
            ],
        },
    ]);
    const row = page.getByRole('button', { name: 'lease.pdf', exact: true });
    const expectedY = (await row.boundingBox()).y;

    releaseDownloads();

    const photo = page.frameLocator('iframe[title="Message body"]').getByRole('img', { name: 'Ridge' });
    await expect(photo).toBeInViewport({ ratio: 0.9 });
    expect((await row.boundingBox()).y).toBe(expectedY);
});

test('deleting the latest message of a thread expands the one before it', async ({ page }) => {
    await openThread(page, [
        { messageId: '<first@example.com>', text: 'First' },
        { inReplyTo: '<first@example.com>', text: 'Second' },
    ]);
    // A thread that was read opens with its earlier messages collapsed.
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: /^sender@example.net, Lease/ }).click();

    await page.getByRole('button', { name: 'Options for this message' }).click();
    await page.getByRole('button', { name: 'Delete this message' }).click();

    await expect(page.frameLocator('iframe[title="Message body"]').getByText('First')).toBeVisible();
});

test.describe('a reply that arrives in an open thread', () => {
    test.beforeEach(async ({ page }) => {
        const device = await openThread(page, [{ messageId: '<first@example.com>', text: 'A long mail\n'.repeat(100) }]);
        await sendExternalMail({
            to: device.address,
            subject: SUBJECT,
            inReplyTo: '<first@example.com>',
            text: 'The reply',
        });
        await expect(page.getByText('New message')).toBeVisible();
    });

    test('scrolls into view on Show', async ({ page }) => {
        await clickButton(page, 'Show');

        await expect(page.locator('iframe[title="Message body"]').nth(1)).toBeInViewport({ ratio: 0.9 });
    });

    test('stays unread without Show', async ({ page }) => {
        await clickButton(page, 'Back');

        await expect(page.getByRole('button', { name: /^Unread.*Lease/ })).toBeVisible();
    });
});

test('mail from a verified contact is marked in the list and in the message', async ({ page }) => {
    const [sender, recipient] = await Promise.all([signUpDevice(), signUpDevice()]);
    await exchangeMail(sender, recipient, [SUBJECT]);
    await setKeyVerified(recipient.session, sender.address, true);
    await synchronizeDevices(recipient);
    await openSignedInApp(page, recipient);

    await page.getByRole('button', { name: /, Verified, Lease,/ }).click();

    await expect(page.getByRole('button', { name: /Verified/, expanded: false })).toBeVisible();
});
