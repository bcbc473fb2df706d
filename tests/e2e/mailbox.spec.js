import { getApiBaseUrl } from '../../dev/environment/settings';
import { expect, openSignedInApp, test } from '../support/browser';
import { signUpDevice } from '../support/devices';
import { clickButton } from '../support/playwright/forms';
import { getStableCenter, longPress, swipeHorizontally } from '../support/playwright/gestures';
import { getMailRow } from '../support/playwright/mail';
import { sendExternalMail } from '../support/server';

const SWIPE_DISTANCE = 150;
const BURST_MAIL_COUNT = 8;

async function openInbox(page, subjects) {
    const device = await signUpDevice();
    for (const subject of subjects) {
        await sendExternalMail({ to: device.address, subject, text: 'Body' });
    }
    await openSignedInApp(page, device);
    await expect(getMailRow(page, subjects.at(-1))).toBeVisible();
    return device;
}

function createSubjects(count) {
    return Array.from({ length: count }, (_, index) => `Mail ${index}`);
}

async function sendBurst(device) {
    for (const subject of [...Array(BURST_MAIL_COUNT - 1).fill('Alert'), 'End of the burst']) {
        await sendExternalMail({ to: device.address, subject, text: 'Body' });
    }
}

function scrollToRow(page, subject, stepDistance) {
    return expect(async () => {
        await page.mouse.wheel(0, stepDistance);
        await expect(getMailRow(page, subject)).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });
}

test('a swipe to the left deletes, and Undo restores', async ({ page }) => {
    await openInbox(page, ['Invoice']);
    await swipeHorizontally(getMailRow(page, 'Invoice'), -SWIPE_DISTANCE);
    await expect(page.getByText('No mail yet')).toBeVisible();

    await page.getByRole('button', { name: 'Undo' }).click();

    await expect(getMailRow(page, 'Invoice')).toBeVisible();
});

test('a swipe to the right marks the mail read', async ({ page }) => {
    await openInbox(page, ['Invoice']);

    await swipeHorizontally(getMailRow(page, 'Invoice'), SWIPE_DISTANCE);

    await expect(getMailRow(page, 'Invoice')).toHaveAccessibleName(/^sender@example.net/);
});

test('selected mail is archived together', async ({ page }) => {
    await openInbox(page, ['First', 'Second', 'Third']);
    await longPress(getMailRow(page, 'First'));
    await getMailRow(page, 'Third').click();

    await clickButton(page, 'Archive');

    await expect(page.getByRole('tab', { name: 'Archive 2' })).toBeAttached();
});

test('arriving mail appears at the top of a full list', async ({ page }) => {
    const device = await openInbox(page, createSubjects(15));

    await sendExternalMail({ to: device.address, subject: 'Just arrived', text: 'Body' });

    await expect(getMailRow(page, 'Just arrived')).toBeInViewport({ ratio: 1 });
});

test('a list at its top follows a burst of mail', async ({ page }) => {
    const device = await openInbox(page, createSubjects(15));

    await sendBurst(device);

    await expect(getMailRow(page, 'End of the burst')).toBeInViewport({ ratio: 1 });
});

test('a list at its top follows a burst that arrives while a mail is open', async ({ page }) => {
    const device = await openInbox(page, createSubjects(15));
    await getMailRow(page, 'Mail 14').click();
    await page.getByRole('button', { name: 'Star', exact: true }).click({ trial: true });
    await sendBurst(device);

    await clickButton(page, 'Back');

    await expect(getMailRow(page, 'End of the burst')).toBeInViewport({ ratio: 1 });
});

test('mail that arrives in a list at its top causes no scroll', async ({ page }) => {
    const device = await openInbox(page, createSubjects(15));
    await page.evaluate(() => {
        window.scrollEventCount = 0;
        document.addEventListener('scroll', () => (window.scrollEventCount += 1), { capture: true });
    });

    await sendBurst(device);

    await expect(getMailRow(page, 'End of the burst')).toBeInViewport({ ratio: 1 });
    expect(await page.evaluate(() => window.scrollEventCount)).toBe(0);
});

test('arriving mail keeps the rows of a scrolled list in position', async ({ page }) => {
    const device = await openInbox(page, createSubjects(25));
    await getMailRow(page, 'Mail 24').hover();
    await scrollToRow(page, 'Mail 0', 1000);
    const expectedCenter = await getStableCenter(getMailRow(page, 'Mail 2'));

    await sendExternalMail({ to: device.address, subject: 'Just arrived', text: 'Body' });

    await expect(page.getByRole('tab', { name: 'Inbox 26' })).toBeAttached();
    await expect.poll(() => getStableCenter(getMailRow(page, 'Mail 2'))).toEqual(expectedCenter);
});

test('a double tap on Delete only moves the open mail to Trash', async ({ page }) => {
    await openInbox(page, ['Invoice']);
    await getMailRow(page, 'Invoice').click();
    await page.getByRole('button', { name: 'Delete', exact: true }).dblclick({ delay: 60 });

    await clickButton(page, 'Undo');

    await expect(getMailRow(page, 'Invoice')).toBeVisible();
});

test('a list longer than the loaded range scrolls to its end and back', async ({ page }) => {
    await openInbox(page, createSubjects(160));
    await getMailRow(page, 'Mail 159').hover();
    await scrollToRow(page, 'Mail 0', 1000);

    await page.mouse.wheel(0, -100_000);

    await expect(getMailRow(page, 'Mail 159')).toBeInViewport({ ratio: 1 });
});

test('returning from a mail keeps the scroll offset', async ({ page }) => {
    await openInbox(page, createSubjects(25));
    await getMailRow(page, 'Mail 24').hover();
    await scrollToRow(page, 'Mail 0', 1000);
    await getMailRow(page, 'Mail 2').click();
    // A trial click waits for the end of the transition.
    await page.getByRole('button', { name: 'Star', exact: true }).click({ trial: true });

    await clickButton(page, 'Back');

    await expect(getMailRow(page, 'Mail 2')).toBeInViewport();
});

test('a restart draws the rows at their final position below the trial banner', async ({ page }) => {
    await openInbox(page, ['Invoice']);
    await page.addInitScript(() => {
        new MutationObserver(() => {
            window.firstRowY ??= document.querySelector('[aria-label*="Invoice"]')?.getBoundingClientRect().y;
        }).observe(document, { childList: true, subtree: true });
    });

    await page.reload();

    await expect(page.getByText(/^Trial: /)).toBeVisible();
    const { y } = await getMailRow(page, 'Invoice').boundingBox();
    expect(await page.evaluate(() => window.firstRowY)).toBe(y);
});

test('a restart without a reachable server shows the saved mail under a banner', async ({ page }) => {
    await openInbox(page, ['Invoice']);
    await page.route(`${getApiBaseUrl()}/**`, route => route.abort());
    await page.routeWebSocket(/socket\.io/, socket => socket.close());

    await page.reload();

    await expect(page.getByText('Can’t reach Letterlock')).toBeVisible();
    await expect(getMailRow(page, 'Invoice')).toBeVisible();
});
