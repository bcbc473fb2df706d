import { expireTrial, issuePrepaidCode } from '../support/billing';
import { captureScreen, expect, openSignedInApp, test } from '../support/browser';
import { signUpDevice } from '../support/devices';
import { captureText, clickButton, fillFields } from '../support/playwright/forms';
import { queryServerDatabase } from '../support/server';

const FAILURE_TEXTS = { cancel: /Purchase cancelled/, failure: /didn’t go through/, timeout: /wasn’t confirmed in time/ };
const PLAN_WARNINGS = [
    { name: 'trial-ending', assignments: "trial_ends_at = now() + interval '5 hours'", text: 'Trial ends in 5 hours' },
    {
        name: 'plan-ending',
        assignments: "plan = 'paid', plan_expires_at = now() + interval '5 hours'",
        text: 'Plan ends in 5 hours',
    },
    { name: 'grace', assignments: "plan = 'paid', plan_expires_at = now() - interval '1 day'", text: /Your plan has ended/ },
    { name: 'almost-full', assignments: 'used_bytes = quota_bytes * 0.935', text: 'Storage is 93% full' },
    { name: 'full', assignments: 'used_bytes = quota_bytes', text: /^Storage full/ },
];

async function startPurchase(page, outcome) {
    await page.evaluate(name => window.services.billing.setOutcome(name), outcome);
    await page.getByRole('button', { name: /^Get 1 GB for \$/ }).click();
}

test('purchase on a trial', async ({ page }) => {
    await openSignedInApp(page, await signUpDevice());
    await clickButton(page, 'See plans');
    await captureText(page, 'Restore purchases', 'trial');
    await clickButton(page, 'Restore purchases');
    await captureText(page, 'This account has no purchases', 'nothing-to-restore');

    for (const [outcome, text] of Object.entries(FAILURE_TEXTS)) {
        await startPurchase(page, outcome);
        await captureText(page, text, outcome);
    }

    await startPurchase(page, 'prepaidCode');
    await captureText(page, 'Redeem code', 'code-sheet');

    await fillFields(page, { 'Prepaid code': 'AAAA-BBBB-CCCC' });
    await clickButton(page, 'Redeem code');
    await captureText(page, /This code isn’t valid/, 'code-invalid');

    await fillFields(page, { 'Prepaid code': await issuePrepaidCode('5gb-6m') });
    await clickButton(page, 'Redeem code');
    await captureText(page, /^This code is for/, 'code-for-another-product');

    await clickButton(page, 'Get 5 GB for 6 months');
    await captureText(page, 'You have 5 GB', 'purchased');
});

test('expired plan, offline at first', async ({ page }) => {
    const device = await signUpDevice();
    await expireTrial(device);
    await openSignedInApp(page, device);
    await expect(page.getByText('No mail yet')).toBeVisible();
    await page.context().setOffline(true);
    await clickButton(page, 'See plans');
    await captureText(page, 'Plans didn’t load', 'offline');

    await page.context().setOffline(false);
    await clickButton(page, 'Retry');
    await captureText(page, 'Restore purchases', 'expired');

    await page.context().setOffline(true);
    await captureText(page, /This needs a connection/, 'plans-offline');
});

test('loading plans', async ({ page }) => {
    await openSignedInApp(page, await signUpDevice());
    await page.route('**/billing/products', () => {});
    await clickButton(page, 'See plans');
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await captureScreen(page, 'loading');
});

test('paid plan and account deletion', async ({ page }) => {
    await openSignedInApp(page);
    await clickButton(page, 'Open menu');
    await clickButton(page, 'Settings');
    await clickButton(page, 'Subscription');
    await page.getByRole('radio', { name: /^20 GB/ }).click();
    await captureScreen(page, 'paid');

    await clickButton(page, 'Back');
    await clickButton(page, 'Delete account');
    await fillFields(page, { 'Your username': 'robin.vale' });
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
