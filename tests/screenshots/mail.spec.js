import { captureScreen, expect, openSignedInApp, test } from '../support/browser';
import { createUsername, signUpDevice } from '../support/devices';
import { holdRequests, interceptDatabase } from '../support/playwright/faults';
import { captureText, clickButton } from '../support/playwright/forms';
import { longPress, startSwipe } from '../support/playwright/gestures';
import { getMailRow } from '../support/playwright/mail';
import { sendExternalMail } from '../support/server';

// More than one page of the change log.
const LARGE_MAILBOX_MAIL_COUNT = 220;
const SWIPE_DISTANCE = 140;

test('folders', async ({ page }) => {
    await openSignedInApp(page);
    await expect(getMailRow(page, 'Photos from the ridge')).toBeVisible();
    await captureScreen(page, 'inbox');
    for (const [folder, subject] of [
        ['Sent', 'Re: Lease'],
        ['Archive', 'Cabin in March'],
        ['Spam', 'Confirm your details'],
        ['Trash', 'Holiday opening'],
    ]) {
        await page.getByRole('tab', { name: folder }).click();
        await expect(getMailRow(page, subject)).toBeVisible();
        await captureScreen(page, folder.toLowerCase());
    }
    await clickButton(page, 'All folders');
    await captureText(page, 'All folders', 'folder-sheet');
});

test('alias filter', async ({ page }) => {
    await openSignedInApp(page);
    await page.getByRole('button', { name: 'Alias', exact: true }).click();
    await expect(page.getByText('Show mail for')).toBeVisible();
    await captureScreen(page, 'alias-sheet');
    await page.getByRole('radio', { name: 'Travel' }).click();
    await expect(page.getByText('Show mail for')).toBeHidden();
    await captureScreen(page, 'alias-filter');
    await page.getByRole('tab', { name: 'Spam' }).click();
    await expect(page.getByText('No mail for this alias')).toBeVisible();
    await captureScreen(page, 'alias-filter-empty');
});

test('selection', async ({ page }) => {
    await openSignedInApp(page);
    await longPress(getMailRow(page, 'Kit list'));
    await getMailRow(page, 'Photos from the ridge').click();
    await captureScreen(page, 'selection');
    await page.getByRole('button', { name: 'More options' }).click();
    await captureText(page, 'Block sender', 'selection-sheet');
    await page.getByRole('button', { name: 'Move to…' }).click();
    await captureScreen(page, 'move-sheet');
});

test('swipe actions', async ({ page }) => {
    const device = await signUpDevice();
    for (const subject of ['Order confirmed', 'Order shipped']) {
        await sendExternalMail({ to: device.address, from: 'Harbour Books <shop@example.org>', subject, text: 'Two items' });
    }
    await openSignedInApp(page, device);
    await startSwipe(getMailRow(page, 'Order shipped'), SWIPE_DISTANCE);
    await captureScreen(page, 'swipe-read');
    await page.mouse.up();
    await startSwipe(getMailRow(page, 'Order confirmed'), -SWIPE_DISTANCE);
    await captureScreen(page, 'swipe-delete');
});

test('search', async ({ page }) => {
    await openSignedInApp(page);
    await expect(page.getByRole('tab', { name: 'Spam 1' })).toBeAttached();
    await page.getByRole('button', { name: 'Search mail' }).click();
    await captureScreen(page, 'search-start');
    await page.getByPlaceholder('Search mail').fill('saturday');
    await expect(getMailRow(page, 'Keys and meter readings')).toBeVisible();
    await captureScreen(page, 'search-with-draft');
    await longPress(getMailRow(page, 'Kit list'));
    await captureScreen(page, 'search-selection');
    await clickButton(page, 'Close');
    await page.context().setOffline(true);
    await page.getByPlaceholder('Search mail').fill('deposit');
    await expect(page.getByText('searched on this phone')).toBeVisible();
    await captureScreen(page, 'search-offline');
    await page.getByPlaceholder('Search mail').fill('zeppelin');
    await expect(page.getByText('No mail found')).toBeVisible();
    await captureScreen(page, 'search-empty');
});

test('empty folders', async ({ page }) => {
    await openSignedInApp(page, await signUpDevice({ username: createUsername('maximiliane.von.hohen') }));
    for (const [folder, title] of [
        ['Inbox', 'No mail yet'],
        ['Sent', 'Nothing sent yet'],
        ['Archive', 'Nothing archived'],
        ['Spam', 'No spam'],
        ['Trash', 'Trash is empty'],
    ]) {
        await page.getByRole('tab', { name: folder }).click();
        await expect(page.getByText(title)).toBeVisible();
        await captureScreen(page, `empty-${folder.toLowerCase()}`);
    }
    await clickButton(page, 'All folders');
    await page.getByRole('radio', { name: 'Starred' }).click();
    await captureText(page, 'No starred mail', 'search-empty-filter');
});

test('a failed list query', async ({ page }) => {
    const failStatements = await interceptDatabase(page);
    await openSignedInApp(page, await signUpDevice());
    await expect(page.getByText('No mail yet')).toBeVisible();
    await failStatements(/AS threadFlags/);
    await page.getByRole('tab', { name: 'Sent' }).click();
    await captureText(page, 'That didn’t load', 'list-error');

    await failStatements(/FROM mailSearch/);
    await clickButton(page, 'Search mail');
    await page.getByPlaceholder('Search mail').fill('deposit');
    await expect(page.getByText('Search your mail')).toBeHidden();
    await captureText(page, 'That didn’t load', 'search-error');
});

test('long, right-to-left and missing text, with undo and confirmation', async ({ page }) => {
    const device = await signUpDevice();
    const to = device.address;
    await sendExternalMail({
        to,
        from: 'ليلى حداد <layla@example.org>',
        subject: 'موعد الاجتماع',
        text: 'نلتقي غدا في الساعة العاشرة',
    });
    await sendExternalMail({
        to,
        from: 'Maximiliane Featherstonehaugh-Cholmondeley <m@example.org>',
        subject: `🎉 ${'A long subject '.repeat(9)}`,
        text: 'x'.repeat(300),
    });
    await sendExternalMail({ to, text: '' });
    await openSignedInApp(page, device);
    await expect(getMailRow(page, 'No subject')).toBeVisible();
    await captureScreen(page, 'unusual-text');
    await longPress(getMailRow(page, 'No subject'));
    await page.getByRole('button', { name: 'Delete', exact: true }).click();
    await expect(page.getByText('Moved to Trash')).toBeVisible();
    await captureScreen(page, 'undo');
    await page.getByRole('tab', { name: 'Trash' }).click();
    await page.getByRole('button', { name: 'Empty Trash' }).click();
    await captureScreen(page, 'empty-trash-dialog');
    await clickButton(page, 'Cancel');
    await longPress(getMailRow(page, 'No subject'));
    await clickButton(page, 'Delete');
    await captureText(page, 'Delete this mail forever?', 'delete-forever-dialog');
});

test('first sync of a large mailbox, then offline', async ({ page }) => {
    const device = await signUpDevice();
    await device.session.close();
    for (let index = 0; index < LARGE_MAILBOX_MAIL_COUNT; index += 10) {
        const subjects = Array.from({ length: 10 }, (_, offset) => `Daily digest ${index + offset + 1}`);
        await Promise.all(
            subjects.map(subject => sendExternalMail({ to: device.address, subject, text: 'Three new posts' })),
        );
    }
    const releaseFirstPage = await holdRequests(page, /\/sync$|\/mail\?/);
    const releaseLaterPages = await holdRequests(page, /\/sync\?cursor/);
    await openSignedInApp(page, device);
    await expect(page.getByLabel('Loading')).toBeVisible();
    await captureText(page, 'Compose', 'loading');
    releaseFirstPage();
    await captureText(page, /^Getting your mail/, 'first-sync');
    releaseLaterPages();
    await expect(page.getByText('Getting your mail')).toBeHidden();

    await page.context().setOffline(true);
    await captureText(page, /^You’re offline/, 'offline');
    await longPress(getMailRow(page, 'Daily digest 220'));
    await clickButton(page, 'More options');
    await clickButton(page, 'Select all');
    await captureText(page, String(LARGE_MAILBOX_MAIL_COUNT), 'all-selected');
});
