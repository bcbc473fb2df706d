import { expireTrial, issuePrepaidCode } from '../support/billing';
import { captureScreen, expect, openSignedInApp, test } from '../support/browser';
import { signUpDevice } from '../support/devices';
import { captureText, clickButton, fillFields } from '../support/playwright/forms';
import { queryServerDatabase } from '../support/server';

const FAILURE_TEXTS = { cancel: 'Purchase cancelled', failure: 'didn’t go through', timeout: 'wasn’t confirmed in time' };
const PLAN_WARNINGS = [
    { name: 'trial-ending', assignments: "trial_ends_at = now() + interval '5 hours'", text: 'Your trial ends in 5 hours' },
    {
        name: 'plan-ending',
        assignments: "plan = 'paid', plan_expires_at = now() + interval '5 hours'",
        text: 'Your plan ends in 5 hours',
    },
    { name: 'grace', assignments: "plan = 'paid', plan_expires_at = now() - interval '1 day'", text: /Your plan has ended/ },
    { name: 'almost-full', assignments: 'used_bytes = quota_bytes * 0.935', text: 'Storage is 93% full' },
    { name: 'full', assignments: 'used_bytes = quota_bytes', text: /^Storage full/ },
];

async function startPurchase(page, outcome) {
    await page.evaluate(name => window.services.billing.setOutcome(name), outcome);
    await page.getByRole('button', { name: /^Get 5 GB/ }).click();
}

test('purchase on a trial', async ({ page }) => {
    await openSignedInApp(page, await signUpDevice());
    await page.getByRole('button', { name: 'See plans' }).click();
    await expect(page.getByText('Restore purchases')).toBeVisible();
    await captureScreen(page, 'trial');

    for (const [outcome, text] of Object.entries(FAILURE_TEXTS)) {
        await startPurchase(page, outcome);
        await expect(page.getByText(text)).toBeVisible();
        await captureScreen(page, outcome);
    }

    await startPurchase(page, 'prepaidCode');
    await expect(page.getByText('Redeem code')).toBeVisible();
    await captureScreen(page, 'code-sheet');

    await fillFields(page, { 'Prepaid code': 'AAAA-BBBB-CCCC' });
    await clickButton(page, 'Redeem code');
    await captureText(page, /This code isn’t valid/, 'code-invalid');

    await page.getByRole('textbox', { name: 'Prepaid code' }).fill(await issuePrepaidCode('1gb-6m'));
    await page.getByRole('button', { name: 'Redeem code' }).click();
    await expect(page.getByText('This code is for')).toBeVisible();
    await captureScreen(page, 'code-for-another-product');

    await page.getByRole('button', { name: 'Get 1 GB for 6 months' }).click();
    await expect(page.getByText('You have 1 GB')).toBeVisible();
    await captureScreen(page, 'purchased');
});

test('expired plan, offline at first', async ({ page }) => {
    const device = await signUpDevice();
    await expireTrial(device);
    await openSignedInApp(page, device);
    await expect(page.getByText('No mail yet')).toBeVisible();
    await page.context().setOffline(true);
    await page.getByRole('button', { name: 'See plans' }).click();
    await expect(page.getByText('Plans didn’t load')).toBeVisible();
    await captureScreen(page, 'offline');

    await page.context().setOffline(false);
    await page.getByRole('button', { name: 'Retry' }).click();
    await expect(page.getByText('Restore purchases')).toBeVisible();
    await captureScreen(page, 'expired');
});

test('paid plan and account deletion', async ({ page }) => {
    await openSignedInApp(page);
    await page.getByRole('button', { name: 'Open menu' }).click();
    await page.getByText('Settings', { exact: true }).click();
    await page.getByRole('button', { name: 'Subscription' }).click();
    await page.getByRole('radio', { name: /^20 GB/ }).click();
    await captureScreen(page, 'paid');

    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Delete account' }).click();
    await page.getByRole('textbox', { name: 'Your username' }).fill('robin.vale');
    await captureScreen(page, 'delete-account');
});

for (const { name, assignments, text } of PLAN_WARNINGS) {
    test(`warning ${name}`, async ({ page }) => {
        const device = await signUpDevice();
        await queryServerDatabase(`UPDATE accounts SET ${assignments} WHERE id = $1`, [device.accountId]);
        await openSignedInApp(page, device);
        await captureText(page, text, `warning-${name}`);
    });
}
