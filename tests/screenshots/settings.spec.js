import { TOTP } from 'otpauth';

import { captureScreen, expect, openSignedInApp, test } from '../support/browser';
import { signInDevice, signUpDevice } from '../support/devices';
import { holdRequests } from '../support/playwright/faults';
import {
    captureLoading,
    captureText,
    clickButton,
    fillFields,
    getField,
    passRecoveryCheck,
} from '../support/playwright/forms';
import { queryServerDatabase } from '../support/server';

const MIB = 2 ** 20;

async function openDrawer(page) {
    const device = await signUpDevice({}, { deviceName: 'Pixel 9' });
    await queryServerDatabase('UPDATE accounts SET used_bytes = $2, vault_bytes = $3 WHERE id = $1', [
        device.accountId,
        312 * MIB,
        88 * MIB,
    ]);
    await openSignedInApp(page, device);
    await clickButton(page, 'Open menu');
    return device;
}

async function openSettings(page) {
    const device = await openDrawer(page);
    await clickButton(page, 'Settings');
    return device;
}

test('drawer', async ({ page }) => {
    await openDrawer(page);
    await captureText(page, 'Connected', 'drawer');
    await clickButton(page, 'Sign out');
    await captureText(page, 'Sign out?', 'sign-out');
});

test('preferences', async ({ page }) => {
    await openSettings(page);
    await captureText(page, 'Security', 'settings');
    await clickButton(page, 'Theme');
    await captureText(page, 'Dark', 'theme');
    await page.getByRole('radio', { name: 'System' }).click();
    await page.getByRole('radio', { name: 'Purple' }).click();
    await page.getByRole('button', { name: 'Signature' }).scrollIntoViewIfNeeded();
    await captureScreen(page, 'appearance');
    await clickButton(page, 'Signature');
    await fillFields(page, { 'Your signature': 'Robin Vale\nSent with Letterlock' });
    await captureScreen(page, 'signature');
    await clickButton(page, 'Save');
    await expect(page.getByText(/^Robin Vale Sent/)).toBeVisible();
    await captureScreen(page, 'settings-end', { scrollTarget: page.getByText(/^Letterlock \d/) });
    await clickButton(page, 'What the server can see');
    await captureText(page, 'It can’t read', 'server-visibility');
});

test('change password', async ({ page }) => {
    const { password } = await openSettings(page);
    const newPassword = 'a brand new password';
    await clickButton(page, 'Change password');
    await fillFields(page, {
        'Current password': 'not the password',
        'New password': newPassword,
        'Confirm new password': newPassword,
    });
    await clickButton(page, 'Save new password');
    await captureText(page, 'That isn’t your password', 'change-password-error');
    await fillFields(page, { 'Current password': password });
    await clickButton(page, 'Save new password');
    await captureText(page, 'Password changed', 'password-changed');
    await clickButton(page, 'Signed-in devices');
    await captureText(page, /Must sign in again/, 'devices-after-password-change');
});

test('two-factor sign-in', async ({ page }) => {
    const { password } = await openSettings(page);
    await clickButton(page, 'Two-factor sign-in');
    await expect(getField(page, 'Password')).toBeFocused();
    await fillFields(page, { Password: password });
    await captureScreen(page, 'two-factor-off');
    await clickButton(page, 'Continue');
    await captureText(page, 'Setup key', 'two-factor-setup');
    const secret = (await page.getByText(/^([A-Z2-7]{4}\s?){8}$/).textContent()).replace(/\s/g, '');
    await fillFields(page, { '6-digit code': new TOTP({ secret }).generate() });
    await captureText(page, 'Two-factor sign-in is on', 'two-factor-on');
    await clickButton(page, 'Turn off two-factor sign-in');
    await fillFields(page, { Password: password });
    await captureScreen(page, 'two-factor-turn-off');
    await clickButton(page, 'Turn off');
    await captureText(page, 'Two-factor sign-in is off', 'two-factor-turned-off');
});

test('new recovery code', async ({ page }) => {
    const { password } = await openSettings(page);
    await clickButton(page, 'New recovery code');
    await fillFields(page, { Password: 'not the password' });
    await clickButton(page, 'Continue');
    await captureText(page, 'That isn’t your password', 'new-recovery-code-error');
    await fillFields(page, { Password: password });
    await captureScreen(page, 'new-recovery-code');
    await clickButton(page, 'Continue');
    await page.getByText('Step 2 of 3').waitFor();
    await clickButton(page, 'Back');
    await captureText(page, 'Discard the new code?', 'new-recovery-code-discard');
    await clickButton(page, 'Cancel');
    await passRecoveryCheck(page);
    await clickButton(page, 'Use this code');
    await captureText(page, 'Your new code is ready', 'new-recovery-code-done');
});

test('devices', async ({ page }) => {
    await signInDevice(await openSettings(page), { deviceName: 'iPhone 17 Pro Max' });
    await page.context().setOffline(true);
    await clickButton(page, 'Signed-in devices');
    await captureText(page, 'That didn’t load', 'devices-error');
    await page.context().setOffline(false);
    await clickButton(page, 'Retry');
    await captureText(page, 'iPhone 17 Pro Max', 'devices');
    await clickButton(page, 'Sign out Pixel 9');
    await captureText(page, 'Sign out Pixel 9?', 'devices-confirm');
    await clickButton(page, 'Sign out');
    await captureText(page, 'Pixel 9 is signed out', 'devices-signed-out');
});

test('pending device list', async ({ page }) => {
    await holdRequests(page, '**/sessions');
    await openSettings(page);
    await clickButton(page, 'Signed-in devices');
    await captureLoading(page, 'devices-loading');
});

test('offline', async ({ page }) => {
    await openSettings(page);
    await page.context().setOffline(true);
    await captureText(page, /Changes sync later/, 'settings-offline');
    await clickButton(page, 'Change password');
    await captureText(page, /This needs a connection/, 'change-password-offline');
});
