import { captureScreen, expect, openSignedInApp, test } from '../support/browser';
import { signUpDevice } from '../support/devices';
import { sendExternalMail } from '../support/server';

const LONG_PRESS = { delay: 700 };

function getRow(page, subject) {
    return page.getByRole('button', { name: new RegExp(subject) });
}

test('folders', async ({ page }) => {
    await openSignedInApp(page);
    await expect(getRow(page, 'Photos from the ridge')).toBeVisible();
    await captureScreen(page, 'inbox');
    for (const [folder, subject] of [
        ['Sent', 'Re: Lease'],
        ['Archive', 'Cabin in March'],
        ['Spam', 'Confirm your details'],
        ['Trash', 'Holiday opening'],
    ]) {
        await page.getByRole('tab', { name: folder }).click();
        await expect(getRow(page, subject)).toBeVisible();
        await captureScreen(page, folder.toLowerCase());
    }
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
    await getRow(page, 'Kit list').click(LONG_PRESS);
    await getRow(page, 'Photos from the ridge').click();
    await captureScreen(page, 'selection');
    await page.getByRole('button', { name: 'More options' }).click();
    await captureScreen(page, 'selection-sheet');
    await page.getByRole('button', { name: 'Move to…' }).click();
    await captureScreen(page, 'move-sheet');
});

test('search', async ({ page }) => {
    await openSignedInApp(page);
    await expect(page.getByRole('tab', { name: 'Spam 1' })).toBeAttached();
    await page.getByRole('button', { name: 'Search mail' }).click();
    await captureScreen(page, 'search-start');
    await page.context().setOffline(true);
    await page.getByPlaceholder('Search mail').fill('deposit');
    await expect(page.getByText('searched on this phone')).toBeVisible();
    await captureScreen(page, 'search-offline');
    await page.getByPlaceholder('Search mail').fill('zeppelin');
    await expect(page.getByText('No mail found')).toBeVisible();
    await captureScreen(page, 'search-empty');
});

test('empty folders', async ({ page }) => {
    await openSignedInApp(page, await signUpDevice());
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
    await expect(getRow(page, 'No subject')).toBeVisible();
    await captureScreen(page, 'unusual-text');
    await getRow(page, 'No subject').click(LONG_PRESS);
    await page.getByRole('button', { name: 'Delete', exact: true }).click();
    await expect(page.getByText('Moved to Trash')).toBeVisible();
    await captureScreen(page, 'undo');
    await page.getByRole('tab', { name: 'Trash' }).click();
    await page.getByRole('button', { name: 'Empty Trash' }).click();
    await captureScreen(page, 'empty-trash-dialog');
});
