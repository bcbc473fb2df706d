import { expect, openApp, test } from '../support/browser';
import { createUsername, TEST_PASSWORD } from '../support/devices';
import { clickButton, fillFields, getField } from '../support/playwright/forms';
import { getStableCenter } from '../support/playwright/gestures';

// The area of a small phone that an open keyboard leaves.
test.use({ viewport: { width: 320, height: 380 } });

test.beforeEach(async ({ page }) => {
    await openApp(page);
    await clickButton(page, 'Sign up');
});

test('submitting scrolls down to the error of the last field', async ({ page }) => {
    await fillFields(page, { Username: createUsername('ada'), Password: TEST_PASSWORD });

    await clickButton(page, 'Create account');

    await expect(page.getByText('The passwords don’t match')).toBeInViewport({ ratio: 1 });
});

test('submitting scrolls up to the first invalid field', async ({ page }) => {
    await fillFields(page, { Password: TEST_PASSWORD, 'Confirm password': TEST_PASSWORD });

    await clickButton(page, 'Create account');

    await expect(page.getByText('Username', { exact: true })).toBeInViewport({ ratio: 1 });
    await expect(page.getByText('Use 3 to 32 characters')).toBeInViewport({ ratio: 1 });
});

test('the last of two quickly focused fields is the visible one', async ({ page }) => {
    const fields = [
        await getField(page, 'Confirm password').elementHandle(),
        await getField(page, 'Username').elementHandle(),
    ];

    await page.evaluate(async inputs => {
        for (const input of inputs) {
            input.focus({ preventScroll: true });
            await new Promise(resolve => setTimeout(resolve));
        }
    }, fields);

    await getStableCenter(page.getByRole('button', { name: 'Create account' }));
    await expect(page.getByText('Username', { exact: true })).toBeInViewport({ ratio: 1 });
});
