import { expect, openSignedInApp, test } from '../support/browser';
import { signUpDevice } from '../support/devices';
import { sendExternalMail } from '../support/server';

const SWIPE_DISTANCE = 150;

function getRow(page, subject) {
    return page.getByRole('button', { name: new RegExp(`, ${subject},`) });
}

async function openInbox(page, subjects) {
    const device = await signUpDevice();
    for (const subject of subjects) {
        await sendExternalMail({ to: device.address, subject, text: 'Body' });
    }
    await openSignedInApp(page, device);
    await expect(getRow(page, subjects.at(-1))).toBeVisible();
    return device;
}

function createSubjects(count) {
    return Array.from({ length: count }, (_, index) => `Mail ${index}`);
}

function scrollToRow(page, subject, stepDistance) {
    return expect(async () => {
        await page.mouse.wheel(0, stepDistance);
        await expect(getRow(page, subject)).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });
}

async function swipeRow(page, subject, distance) {
    const { x, y, width, height } = await getRow(page, subject).boundingBox();
    await page.mouse.move(x + width / 2, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 10 });
    await page.mouse.up();
}

test('a swipe to the left deletes, and Undo restores', async ({ page }) => {
    await openInbox(page, ['Invoice']);
    await swipeRow(page, 'Invoice', -SWIPE_DISTANCE);
    await expect(page.getByText('No mail yet')).toBeVisible();

    await page.getByRole('button', { name: 'Undo' }).click();

    await expect(getRow(page, 'Invoice')).toBeVisible();
});

test('a swipe to the right marks the mail read', async ({ page }) => {
    await openInbox(page, ['Invoice']);

    await swipeRow(page, 'Invoice', SWIPE_DISTANCE);

    await expect(getRow(page, 'Invoice')).toHaveAccessibleName(/^sender@example.net/);
});

test('selected mail is archived together', async ({ page }) => {
    await openInbox(page, ['First', 'Second', 'Third']);
    await getRow(page, 'First').click({ delay: 700 });
    await getRow(page, 'Third').click();

    await page.getByRole('button', { name: 'Archive', exact: true }).click();

    await expect(page.getByRole('tab', { name: 'Archive 2' })).toBeAttached();
});

test('arriving mail appears at the top of a full list', async ({ page }) => {
    const device = await openInbox(page, createSubjects(15));

    await sendExternalMail({ to: device.address, subject: 'Just arrived', text: 'Body' });

    await expect(getRow(page, 'Just arrived')).toBeInViewport({ ratio: 1 });
});

test('a list longer than the loaded range scrolls to its end and back', async ({ page }) => {
    await openInbox(page, createSubjects(160));
    await getRow(page, 'Mail 159').hover();
    await scrollToRow(page, 'Mail 0', 1000);

    await page.mouse.wheel(0, -100_000);

    await expect(getRow(page, 'Mail 159')).toBeInViewport({ ratio: 1 });
});

test('a restart without a reachable server shows the saved mail under a banner', async ({ page }) => {
    await openInbox(page, ['Invoice']);
    const apiBaseUrl = await page.evaluate(() => window.services.apiBaseUrl);
    await page.route(`${apiBaseUrl}/**`, route => route.abort());

    await page.reload();

    await expect(page.getByText('Can’t reach Letterlock')).toBeVisible();
    await expect(getRow(page, 'Invoice')).toBeVisible();
});
