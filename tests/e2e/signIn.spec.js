import { expect, openApp, test } from '../support/browser';
import { signUpDevice } from '../support/devices';
import { clickButton, fillFields, getField } from '../support/playwright/forms';

test('typing after a refused sign-in replaces the password', async ({ page }) => {
    const { username } = await signUpDevice();
    await openApp(page);
    await clickButton(page, 'Sign in');
    await fillFields(page, { Username: username, Password: 'not the password' });
    await page.keyboard.press('Enter');
    await page.getByText('Wrong username or password').waitFor();
    await page.waitForFunction(() => document.activeElement.selectionStart === 0);

    await page.keyboard.type('second attempt');

    await expect(getField(page, 'Password')).toHaveValue('second attempt');
});
