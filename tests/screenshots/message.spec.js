import { sendMail } from '~/global/compose/sending';
import { deleteMailPermanently, updateMail } from '~/global/mail/actions';

import { drawSamplePhoto } from '../../dev/fakes/sampleMedia';
import { captureScreen, expect, openSignedInApp, test } from '../support/browser';
import { signUpDevice, synchronizeDevices } from '../support/devices';
import { pinOtherKeys } from '../support/keyPins';
import { holdRequests, holdStatements, interceptDatabase } from '../support/playwright/faults';
import { captureLoading, captureText, clickButton, dismissSheet } from '../support/playwright/forms';
import { receiveExternalMail } from '../support/receivedMail';
import { queryServerDatabase, sendExternalMail } from '../support/server';

async function openMail(page, subject) {
    await page.getByRole('button', { name: subject }).click();
    await expect(page.getByRole('heading', { name: subject })).toBeVisible();
}

async function captureSheet(page, name) {
    await captureScreen(page, name);
    await dismissSheet(page);
}

test('mail from outside', async ({ page }) => {
    await openSignedInApp(page);
    await openMail(page, 'Your tickets for Friday');
    await captureScreen(page, 'images-blocked');
    await page.frameLocator('iframe[title="Message body"]').getByText('Manage your booking').click();
    await captureSheet(page, 'link');
    await page.getByRole('button', { name: 'Encrypted on arrival', exact: true }).click();
    await captureSheet(page, 'lock-explanation');
    await page.getByRole('button', { name: /^More/ }).first().click();
    await captureScreen(page, 'menu');
    await page.getByRole('button', { name: 'View headers' }).click();
    await captureSheet(page, 'headers');
    await page.getByRole('button', { name: 'tickets@northline.example' }).click();
    await captureScreen(page, 'details');
});

test('newsletter', async ({ page }) => {
    await openSignedInApp(page);
    await openMail(page, 'Twelve winter walks');
    await captureScreen(page, 'newsletter');
    const releaseImages = await holdRequests(page, /\/proxy/);
    await page.getByRole('button', { name: 'Load via proxy' }).click();
    await captureScreen(page, 'images-loading');
    releaseImages();
    await expect(page.getByText('1 tracking pixel blocked')).toBeVisible();
    await captureScreen(page, 'images-loaded');
    await page.getByRole('button', { name: 'Unsubscribe' }).click();
    await captureScreen(page, 'unsubscribe');
});

test('photos inside the body', async ({ page }) => {
    const device = await signUpDevice();
    // Bytes after the end of a JPEG are ignored; they give the drawing a photo's size.
    const content = Buffer.concat([await drawSamplePhoto(), Buffer.alloc(100_000)]);
    await sendExternalMail({
        to: device.address,
        subject: 'From the ridge',
        html: '<p>Two from this morning.</p><p><img src="cid:ridge" alt="Ridge"></p><p><img src="cid:lake" alt="Lake"></p>',
        attachments: ['ridge', 'lake'].map(name => ({ filename: `${name}.jpg`, cid: name, content })),
    });
    await openSignedInApp(page, device);
    const releaseDownloads = await holdRequests(page, /\/media\//);
    await openMail(page, 'From the ridge');
    await captureScreen(page, 'inline-photos-loading');
    releaseDownloads();
    await expect(page.frameLocator('iframe[title="Message body"]').getByRole('img', { name: 'Ridge' })).toBeVisible();
    await captureScreen(page, 'inline-photos');
});

test('end-to-end thread', async ({ page }) => {
    await openSignedInApp(page);
    await openMail(page, 'Lease, final version');
    await captureScreen(page, 'thread');
});

test('a reply arrives in an open thread', async ({ page }) => {
    const device = await signUpDevice();
    const mail = { to: device.address, subject: 'Keys for the flat' };
    await sendExternalMail({ ...mail, messageId: '<keys@example.com>', text: 'When can you collect them?' });
    await openSignedInApp(page, device);
    await openMail(page, mail.subject);
    await sendExternalMail({ ...mail, inReplyTo: '<keys@example.com>', text: 'Friday would suit me.' });
    await captureText(page, 'New message', 'new-reply');
});

test('spam reason', async ({ page }) => {
    await openSignedInApp(page);
    await page.getByRole('tab', { name: 'Spam' }).click();
    await openMail(page, 'Confirm your details now');
    await captureScreen(page, 'spam');
});

test('long thread with quoted history', async ({ page }) => {
    const device = await signUpDevice();
    const subject = 'Allotment committee: agenda, minutes and the question of the shared greenhouse 🌱';
    const texts = [
        'Agenda attached.',
        'Tuesday?',
        'Not Tuesday.',
        'Thursday?',
        'يوم الخميس مناسب لي',
        'Thursday it is.\n\nLayla wrote:\n> Thursday?',
    ];
    for (const [index, text] of texts.entries()) {
        const from =
            index % 2
                ? 'Maximiliane Featherstonehaugh-Cholmondeley <maximiliane@allotments.example>'
                : 'ليلى حداد <layla@example.org>';
        const mail = await receiveExternalMail(device, {
            from,
            cc: 'committee@example.org',
            subject,
            text,
            references: '<agenda@example.org>',
        });
        await updateMail(device.session, [mail.id], { read: true });
    }
    await synchronizeDevices(device);
    await openSignedInApp(page, device);
    await openMail(page, subject);
    await captureScreen(page, 'long-thread');
    await page.getByRole('button', { name: 'Show quoted text' }).click();
    await captureScreen(page, 'quoted-history');
    await page.getByRole('button', { name: 'Options for this message' }).click();
    await captureScreen(page, 'message-menu');
});

test('slow and failed thread query', async ({ page }) => {
    const threadStatement = /SELECT mail\.\*, bcc/;
    const device = await signUpDevice();
    await receiveExternalMail(device, { subject: 'Invoice', text: 'Attached.' });
    const failStatements = await interceptDatabase(page);
    await openSignedInApp(page, device);
    await expect(page.getByText('Attached.')).toBeVisible();
    const releaseStatements = await holdStatements(page, threadStatement);
    await page.getByText('Invoice').click();
    await captureLoading(page, 'loading');

    await failStatements(threadStatement);
    await releaseStatements();
    await captureText(page, 'That didn’t load', 'error');
});

test('sent mail without text', async ({ page }) => {
    const device = await signUpDevice();
    await sendMail(device.session, {
        to: [{ name: 'Lettings Office', address: 'office@lettings.example' }],
        bcc: [{ name: 'Maximiliane Featherstonehaugh-Cholmondeley', address: 'maximiliane@allotments.example' }],
        subject: 'Running ten minutes late',
    });
    await synchronizeDevices(device);
    await openSignedInApp(page, device);
    await page.getByRole('tab', { name: 'Sent' }).click();
    await openMail(page, 'Running ten minutes late');
    await clickButton(page, /^Me .*To Lettings Office/);
    await captureText(page, 'Bcc', 'sent-details');
});

test('unreadable mail', async ({ page }) => {
    const device = await signUpDevice();
    const mail = await receiveExternalMail(device, { subject: 'Invoice', text: 'Attached.' });
    await queryServerDatabase("UPDATE mail_messages SET enc_body = '\\x010203' WHERE id = $1", [mail.id]);
    await openSignedInApp(page, device);
    await openMail(page, 'Invoice');
    await captureScreen(page, 'unreadable');
});

test('changed key', async ({ page }) => {
    const [device, sender] = [await signUpDevice(), await signUpDevice()];
    await pinOtherKeys(device, sender.address);
    await synchronizeDevices(device);
    await sendMail(sender.session, {
        to: [{ address: device.address }],
        subject: 'New bank details',
        text: 'Please use these from now on.',
    });
    await synchronizeDevices(sender);
    await openSignedInApp(page, device);
    await openMail(page, 'New bank details');
    await captureScreen(page, 'key-changed');
});

test('offline', async ({ page }) => {
    await openSignedInApp(page);
    await openMail(page, 'Your tickets for Friday');
    await page.context().setOffline(true);
    await page.getByRole('button', { name: 'Load via proxy' }).click();
    await expect(page.getByText('1 image didn’t load')).toBeVisible();
    await captureScreen(page, 'offline');
});

test('unsafe link, then deletion on another device', async ({ page }) => {
    const device = await signUpDevice();
    const mail = await receiveExternalMail(device, {
        subject: 'Invoice',
        html: '<a href="http://b\u0430nk.example/pay">Pay now</a>',
    });
    await openSignedInApp(page, device);
    await openMail(page, 'Invoice');
    await page.frameLocator('iframe[title="Message body"]').getByText('Pay now').click();
    await captureSheet(page, 'unsafe-link');
    await deleteMailPermanently(device.session, [mail.id]);
    await expect(page.getByText('This mail is gone')).toBeVisible();
    await captureScreen(page, 'deleted');
});
