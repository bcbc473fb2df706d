import { createAlias, deleteAlias, setAliasActive } from '~/global/aliases/aliases';
import { saveContact } from '~/global/contacts/contacts';
import { setPreference } from '~/global/records/preferences';
import { lookUpKeys } from '~/global/trust/keyPins';

import { expireTrial, fillStorage } from '../support/billing';
import { captureScreen, expect, openSignedInApp, test } from '../support/browser';
import { editDraft } from '../support/compose';
import { signUpDevice, synchronizeDevices } from '../support/devices';
import { replaceServerKeys } from '../support/groups';
import { interceptDatabase } from '../support/playwright/faults';
import { captureText, clickButton, getField } from '../support/playwright/forms';
import { longPress } from '../support/playwright/gestures';
import { queryServerDatabase, sendExternalMail } from '../support/server';

async function attachFile(page, name, sizeBytes) {
    const fileChooser = page.waitForEvent('filechooser');
    await clickButton(page, 'Attach');
    await clickButton(page, 'Files');
    await (await fileChooser).setFiles({ name, mimeType: 'application/pdf', buffer: Buffer.alloc(sizeBytes) });
}

async function sendShortMail(page, to, subject) {
    await clickButton(page, 'Compose');
    await getField(page, 'To').fill(to);
    await getField(page, 'Subject').fill(subject);
    await clickButton(page, 'Send');
}

test('new mail', async ({ page }) => {
    const device = await signUpDevice();
    await saveContact(device.session, { address: 'mara.okafor@letterlock.test', name: 'Mara Okafor' });
    await saveContact(device.session, { address: 'maryam@a-very-long-company-name.example', name: 'مريم الحسيني 🌿' });
    await setPreference(device.session, 'signature', 'Robin');
    await synchronizeDevices(device);
    await openSignedInApp(page, device);
    await clickButton(page, 'Compose');
    await captureText(page, 'New mail', 'empty');

    await getField(page, 'To').fill('mar');
    await captureText(page, /Mara Okafor/, 'suggestions');

    await clickButton(page, 'Mara Okafor');
    await getField(page, 'Cc').fill('office@lettings.example');
    await getField(page, 'Subject').fill('Keys and meter readings');
    await getField(page, 'Message').click();
    await page.keyboard.type('Hi Mara,\n\nTwo things before Saturday:\n- collect the second set of keys\nphotograph ');
    await clickButton(page, 'Bold');
    await getField(page, 'Message').pressSequentially('both meters');
    await attachFile(page, 'inventory.pdf', 2_500_000);
    await captureText(page, /of 25 MB/, 'mixed-recipients');

    await clickButton(page, 'Link');
    await captureText(page, 'Add a link', 'link-dialog');

    await clickButton(page, 'Cancel');
    await clickButton(page, 'Add Bcc');
    await getField(page, 'Bcc').fill('no.such.user@letterlock.test, jonas@example;');
    await attachFile(page, 'floor-plans.pdf', 24 * 2 ** 20);
    await captureText(page, /wasn’t attached/, 'errors');

    await clickButton(page, /^Mara Okafor/);
    await captureText(page, 'Copy address', 'recipient-sheet');

    await clickButton(page, 'Remove');
    await clickButton(page, 'Close');
    await captureText(page, 'Saved to Drafts', 'closed');
});

test('reply from an alias', async ({ page }) => {
    const device = await signUpDevice();
    const alias = await createAlias(device.session, { label: 'Travel' });
    await sendExternalMail({
        from: 'Northline Rail <tickets@northline.example>',
        to: alias.address,
        subject: 'Your tickets for Friday',
        html: '<p>Your booking is <b>confirmed</b>.</p><img src="https://northline.example/map.png" width="600" height="200" alt="Route map">',
    });
    await openSignedInApp(page, device);
    await page.getByText('Your tickets for Friday').click();
    await clickButton(page, 'Reply');
    await getField(page, 'Message').fill(`Please send the invoice to ${device.address}`);
    await captureText(page, 'Original mail', 'reply');

    await clickButton(page, `From ${alias.address}`);
    await captureText(page, 'Main address', 'from-picker');

    await page.getByRole('radio', { name: 'Travel' }).click();
    await clickButton(page, 'Send');
    await captureText(page, 'This reveals your main address', 'main-address-warning');

    await clickButton(page, 'Keep editing');
    await clickButton(page, 'Close');
    await expect(page.getByText('Saved to Drafts')).toBeVisible();
    await expect(page.getByText('Saved to Drafts')).toBeHidden();
    await captureText(page, 'Continue your draft reply', 'draft-in-thread');

    await setAliasActive(device.session, alias.id, false);
    await clickButton(page, 'Forward');
    await captureText(page, 'This alias is disabled', 'forward-from-disabled-alias');

    await deleteAlias(device.session, alias.id);
    await captureText(page, 'This alias was deleted', 'forward-from-deleted-alias');
});

test('drafts', async ({ page }) => {
    await openSignedInApp(page);
    await page.getByText(/^Drafts/).click();
    await captureText(page, /Keys and meter readings/, 'drafts');

    await longPress(page.getByText('Keys and meter readings'));
    await captureScreen(page, 'draft-selection');

    await clickButton(page, 'Select all');
    await clickButton(page, 'Delete');
    await captureText(page, /Delete 2 drafts\?/, 'delete-drafts-dialog');

    await clickButton(page, 'Cancel');
    await clickButton(page, 'Close');
    await page.getByText('Keys and meter readings').click();
    await captureText(page, 'Draft saved', 'reopened-draft');
});

test('expired plan', async ({ page }) => {
    const device = await signUpDevice();
    await expireTrial(device);
    await openSignedInApp(page, device);
    await page.getByText(/^Drafts/).click();
    await captureText(page, 'No drafts', 'drafts-empty');

    await clickButton(page, 'Compose');
    await captureText(page, 'New mail', 'expired');

    await clickButton(page, 'Close');
    await sendShortMail(page, 'mara.okafor@letterlock.test', 'Dinner on the 21st');
    await captureText(page, 'Storage full / subscription needed', 'subscription-needed');
});

test('outbox', async ({ page }) => {
    const [device, recipient] = [await signUpDevice(), await signUpDevice()];
    await fillStorage(recipient);
    await openSignedInApp(page, device);
    await clickButton(page, 'Open menu');
    await page.getByText('Outbox', { exact: true }).click();
    await captureText(page, 'Nothing to send', 'outbox-empty');

    await clickButton(page, 'Back');
    await sendShortMail(page, `Priya Raman <${recipient.address}>, Me <${device.address}>`, 'Dinner on the 21st');
    await captureText(page, /didn’t reach everyone/, 'partly-delivered-banner');

    await page.context().setOffline(true);
    await sendShortMail(page, 'office@lettings.example', 'Meter readings');
    await clickButton(page, /didn’t reach everyone/);
    await captureText(page, /Meter readings/, 'outbox');

    await clickButton(page, 'Discard');
    await captureText(page, 'Discard for good?', 'outbox-discard-dialog');
});

test('refused mail', async ({ page }) => {
    await openSignedInApp(page, await signUpDevice());
    await expect(page.getByText('No mail yet')).toBeVisible();
    await page.context().setOffline(true);
    await sendShortMail(page, 'no.such.user@letterlock.test', 'Dinner on the 21st');
    await expect(page.getByText('1 mail in the Outbox')).toBeVisible();
    await page.context().setOffline(false);
    await captureText(page, '1 mail wasn’t sent', 'not-sent-banner');

    await clickButton(page, '1 mail wasn’t sent');
    await captureText(page, 'Not sent', 'outbox-not-sent');
});

test('denied camera and running uploads', async ({ page }) => {
    await openSignedInApp(page, await signUpDevice());
    await clickButton(page, 'Compose');
    await page.evaluate(() => {
        const { camera, fileTransfer } = window.services;
        Object.assign(camera, { getPermission: async () => 'denied', requestPermission: async () => 'denied' });
        fileTransfer.upload = ({ onProgress }) => new Promise(() => onProgress(0.6));
    });
    await clickButton(page, 'Attach');
    await captureText(page, 'Photos', 'attach-sheet');

    await clickButton(page, 'Camera');
    await captureText(page, /needs camera access/, 'camera-denied');

    await getField(page, 'To').fill('office@lettings.example');
    await getField(page, 'Subject').fill('Inventory');
    await attachFile(page, 'Inventory and schedule of condition, signed by both parties.pdf', 2_500_000);
    await expect(page.getByText(/of 25 MB/)).toBeVisible();
    await attachFile(page, 'meters.pdf', 180_000);
    await captureText(page, 'Uploading 60%', 'uploading');

    await clickButton(page, 'Send');
    await captureText(page, 'Sending…', 'sending');

    await captureText(page, '1 mail in the Outbox', 'slow-send-banner');

    await page.getByText('1 mail in the Outbox').click();
    await captureText(page, 'Uploading 60%', 'outbox-uploading');
});

test('mail that a key change holds, then a failed query', async ({ page }) => {
    const [device, recipient] = [await signUpDevice(), await signUpDevice()];
    await saveContact(device.session, { address: recipient.address, name: 'Mara Okafor' });
    await lookUpKeys(device.session, [recipient.address]);
    await synchronizeDevices(device);
    await replaceServerKeys(recipient);
    const failStatements = await interceptDatabase(page);
    await openSignedInApp(page, device);
    await sendShortMail(page, recipient.address, 'Lease');
    await clickButton(page, '1 mail wasn’t sent');
    await captureText(page, 'To Mara Okafor', 'outbox-key-changed');

    await failStatements(/AS requested/);
    await saveContact(device.session, { address: recipient.address, name: 'Mara' });
    await captureText(page, 'That didn’t load', 'outbox-error');
});

test('empty mail, offline', async ({ page }) => {
    await openSignedInApp(page, await signUpDevice());
    await clickButton(page, 'Compose');
    await page.context().setOffline(true);
    await clickButton(page, 'Send');
    await captureText(page, /Add at least one recipient/, 'no-recipient-offline');

    await getField(page, 'To').fill('office@lettings.example');
    await clickButton(page, 'Send');
    await captureText(page, 'Send an empty mail?', 'empty-mail-dialog');

    await clickButton(page, 'Keep editing');
    await expect(page.getByText('Send an empty mail?')).toBeHidden();
    await getField(page, 'Message').fill('The meter reads 4,812.');
    await clickButton(page, 'Send');
    await captureText(page, 'Send without a subject?', 'no-subject-dialog');

    await clickButton(page, 'Send anyway');
    await captureText(page, /1 mail in the Outbox/, 'queued-banner');
});

test('unreadable draft', async ({ page }) => {
    const device = await signUpDevice();
    const draftId = await editDraft(device.session, { subject: 'Spare keys' });
    await synchronizeDevices(device);
    await queryServerDatabase('UPDATE mail_messages SET enc_body = $1 WHERE id = $2', [Buffer.from([1, 2, 3]), draftId]);
    await openSignedInApp(page, device);
    await page.getByText('Drafts 1').click();
    await captureText(page, /Damaged draft/, 'unreadable-draft');

    await clickButton(page, /Damaged draft/);
    await captureText(page, 'Can’t open this draft', 'cannot-open');
});

test('failed save', async ({ page }) => {
    await openSignedInApp(page, await signUpDevice());
    await expect(page.getByText('No mail yet')).toBeVisible();
    await page.evaluate(() => {
        window.services.keyValueStore.setItem = () => Promise.reject(new Error('Storage is full'));
        // The app is expected to log the write error.
        console.warn = () => {};
    });
    await sendShortMail(page, 'office@lettings.example', 'Meter readings');
    await captureText(page, 'Draft not saved', 'save-failed');

    await clickButton(page, 'Close');
    await captureText(page, 'Leave without saving?', 'leave-unsaved-dialog');
});

test('send without a response', async ({ page }) => {
    await openSignedInApp(page, await signUpDevice());
    await page.route('**/mail/send', route => route.abort());
    const sendRequest = page.waitForRequest('**/mail/send');
    await sendShortMail(page, 'office@lettings.example', 'Meter readings');
    await sendRequest;
    await page.getByText('1 mail in the Outbox').click();
    await clickButton(page, 'Edit');
    await captureText(page, 'It may already be sent', 'outbox-edit-dialog');
});
