import { deleteAccount } from '~/global/account/deletion';
import { changePassword, getDevices, signOutDevice } from '~/global/security/accountSecurity';

import { generateExpiredCode, setUpAuthenticator } from '../support/authenticator';
import { captureScreen, expect, openApp, openSignedInApp, test } from '../support/browser';
import { createUsername, signUpDevice, TEST_PASSWORD } from '../support/devices';
import { holdRequests } from '../support/playwright/faults';
import { captureText, clickButton, fillFields, getField, passRecoveryCheck } from '../support/playwright/forms';

test('sign-up', async ({ page }) => {
    await openApp(page);
    await captureText(page, 'Mail only you can open', 'welcome');
    await clickButton(page, 'Sign up');
    await captureText(page, 'Choose your address', 'sign-up-empty');
    await fillFields(page, {
        Username: createUsername('ada'),
        Password: TEST_PASSWORD,
        'Confirm password': 'granite-otter',
    });
    await clickButton(page, 'Create account');
    await captureText(page, 'Available', 'sign-up-error');
    await fillFields(page, { 'Confirm password': TEST_PASSWORD });
    await clickButton(page, 'Create account');
    await captureText(page, 'Your recovery code', 'recovery-code');
    await clickButton(page, 'I wrote it down');
    await page
        .getByLabel(/^Word \d+$/)
        .first()
        .fill('unknown word');
    await clickButton(page, 'Open my inbox');
    await captureText(page, /^That isn’t word/, 'recovery-check-error');
    await clickButton(page, 'Back');
    await expect(page.getByText('Check your code')).toHaveCount(0);
    await passRecoveryCheck(page);
    await captureScreen(page, 'recovery-check');
    await clickButton(page, 'Open my inbox');
    await captureText(page, 'No mail yet', 'first-inbox');
});

test('sign-in and recovery', async ({ page }) => {
    const { username, recoveryWords } = await signUpDevice();
    await openApp(page);
    await clickButton(page, 'Sign in');
    await captureText(page, 'Welcome back', 'sign-in');
    await fillFields(page, { Username: username, Password: 'not the password' });
    const releaseSignIn = await holdRequests(page, '**/auth/login');
    await clickButton(page, 'Sign in');
    await captureScreen(page, 'sign-in-busy');
    releaseSignIn();
    await captureText(page, 'Wrong username or password', 'sign-in-error');
    await page.context().setOffline(true);
    await clickButton(page, 'Sign in');
    await captureText(page, /^Can’t reach Letterlock/, 'sign-in-offline');
    await page.context().setOffline(false);
    await clickButton(page, 'Use recovery code');
    await expect(getField(page, 'Recovery code')).toBeFocused();
    await fillFields(page, { 'Recovery code': '1. Orbit 2. Canvass 3. Meadow' });
    await clickButton(page, 'Continue');
    await captureText(page, /looks misspelt/, 'recover-misspelt');
    await clickButton(page, 'Lost your recovery code?');
    await captureText(page, 'We can’t let you back in', 'lost-access');
    await clickButton(page, 'Back');
    await fillFields(page, { 'Recovery code': recoveryWords.join(' ') });
    await clickButton(page, 'Continue');
    await fillFields(page, { 'New password': 'password123' });
    await captureText(page, 'Very weak', 'reset-password');
});

test('second factor', async ({ page }) => {
    const account = await signUpDevice();
    const expiredCode = generateExpiredCode(await setUpAuthenticator(account));
    async function submitExpiredCode() {
        await fillFields(page, { '6-digit code': expiredCode });
        await expect(page.getByRole('alert')).toBeVisible();
    }
    await openApp(page);
    await clickButton(page, 'Sign in');
    await fillFields(page, { Username: account.username, Password: account.password });
    await clickButton(page, 'Sign in');
    await submitExpiredCode();
    await captureText(page, /wrong or has expired/, 'totp-error');
    for (let attemptIndex = 1; attemptIndex < 5; attemptIndex += 1) {
        await submitExpiredCode();
    }
    await captureText(page, 'Too many wrong codes', 'totp-locked');
    await clickButton(page, 'Lost your authenticator?');
    await captureText(page, 'Sign in without your authenticator', 'lost-authenticator');
});

test('revoked session', async ({ page }) => {
    const device = await signUpDevice();
    await openSignedInApp(page, device);
    await changePassword(device.session, { currentPassword: device.password, newPassword: 'a brand new password' });
    await captureText(page, 'Sign in again', 'sign-in-again');
    await clickButton(page, 'Use another account');
    await captureText(page, 'Erase Letterlock’s data on this phone?', 'erase-device');
});

test('remote sign-out', async ({ page }) => {
    const device = await signUpDevice();
    await openSignedInApp(page, device);
    const [, previewSession] = await getDevices(device.session);
    await signOutDevice(device.session, previewSession.id);
    await captureText(page, /signed out from another device/, 'signed-out-remotely');
});

test('pending deletion', async ({ page }) => {
    const device = await signUpDevice();
    await openSignedInApp(page, device);
    await deleteAccount(device.session, { username: device.username });
    await captureText(page, /will be deleted for good/, 'account-deleted');
    await clickButton(page, 'Sign in');
    await fillFields(page, { Username: device.username, Password: device.password });
    await clickButton(page, 'Sign in');
    await captureText(page, 'Keep your account?', 'keep-account');
});

test('unreadable secure store', async ({ page }) => {
    await openApp(page);
    await page.getByRole('button', { name: 'Sign in' }).waitFor();
    await page.evaluate(() => window.services.secureStore.setItem('credentials', 'unreadable'));
    // The app is expected to log the read error.
    await page.addInitScript(() => {
        console.warn = () => {};
    });
    await openApp(page);
    await captureText(page, 'Can’t open your data', 'storage-error');
});
