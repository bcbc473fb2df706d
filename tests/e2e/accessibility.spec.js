import { expect, openApp, openSignedInApp, test } from '../support/browser';
import { listInaccessibleControls } from '../support/playwright/accessibility';
import { clickButton } from '../support/playwright/forms';

/** Checks the open screen once `readyLocator` is visible. */
async function expectAccessibleScreen(page, readyLocator) {
    await expect(readyLocator.last()).toBeVisible();
    expect.soft(await listInaccessibleControls(page), `Controls beside ${readyLocator}`).toEqual([]);
}

function getButton(page, name) {
    return page.getByRole('button', { name });
}

for (const { defect, html, expectedDescription } of [
    { defect: 'name', html: '<button><span aria-hidden="true">×</span></button>', expectedDescription: 'No name: - button' },
    { defect: 'role', html: '<div tabindex="0">Send</div>', expectedDescription: 'No role: Send' },
]) {
    test(`the check reports a control without a ${defect}`, async ({ page }) => {
        await page.setContent(html);

        expect(await listInaccessibleControls(page)).toEqual([expectedDescription]);
    });
}

test('every control before sign-in has a role and a name', async ({ page }) => {
    await openApp(page);
    await expectAccessibleScreen(page, getButton(page, 'Sign in'));

    await clickButton(page, 'Sign in');
    await expectAccessibleScreen(page, page.getByRole('textbox', { name: 'Username' }));
});

test('every control of the mail screens has a role and a name', async ({ page }) => {
    await openSignedInApp(page);
    const mailRow = getButton(page, /Mara Okafor.*End-to-end/).first();
    await expectAccessibleScreen(page, mailRow);

    await mailRow.click();
    await expectAccessibleScreen(page, getButton(page, 'Forward'));

    await clickButton(page, 'Back');
    await clickButton(page, 'Compose');
    await expectAccessibleScreen(page, page.getByRole('textbox', { name: 'Subject' }));
});

test('every control of the other tabs, the drawer and Settings has a role and a name', async ({ page }) => {
    await openSignedInApp(page);
    await page.getByRole('tab', { name: 'Aliases' }).click();
    await expectAccessibleScreen(page, getButton(page, 'Options for Travel'));

    await page.getByRole('tab', { name: 'Vault' }).click();
    await expectAccessibleScreen(page, getButton(page, 'Forgot the vault password?'));

    await page.getByRole('tab', { name: 'Chats' }).click();
    await expectAccessibleScreen(page, getButton(page, 'Ridge walkers'));

    await getButton(page, 'Ridge walkers').click();
    await expectAccessibleScreen(page, page.getByText('Count me in'));

    await clickButton(page, 'Back');
    await clickButton(page, 'Open menu');
    await expectAccessibleScreen(page, getButton(page, 'Sign out'));

    await clickButton(page, 'Settings');
    await expectAccessibleScreen(page, getButton(page, 'Theme'));
});
