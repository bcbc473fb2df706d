import { expect, openApp, openSignedInApp, test } from '../support/browser';
import { createUsername, synchronizeDevices, TEST_PASSWORD } from '../support/devices';
import { clickButton, fillFields } from '../support/playwright/forms';
import { submitVaultPassword } from '../support/playwright/vault';
import { importFile, signUpVaultDevice, VAULT_PASSWORD } from '../support/vault';

test.use({ viewport: { width: 320, height: 640 } });

test('the recovery code, its warning and its button fit without scrolling', async ({ page }) => {
    await openApp(page);
    await clickButton(page, 'Sign up');
    await fillFields(page, { Username: createUsername('ada'), Password: TEST_PASSWORD, 'Confirm password': TEST_PASSWORD });

    await clickButton(page, 'Create account');

    await expect(page.getByLabel(/^24\. /)).toBeInViewport({ ratio: 1 });
    await expect(page.getByText(/^If you lose both/)).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('button', { name: 'I wrote it down' })).toBeInViewport({ ratio: 1 });
});

test('a failed export of the last category scrolls to its error', async ({ page }) => {
    const device = await signUpVaultDevice();
    await importFile(device.session, { fileName: 'lease.pdf' });
    await synchronizeDevices(device);
    await openSignedInApp(page, device);
    await page.route('**/media/*', route => route.abort());
    await clickButton(page, 'Open menu');
    await clickButton(page, 'Settings');
    await clickButton(page, 'Export my data');

    await clickButton(page, 'Unlock Vault');
    await submitVaultPassword(page, VAULT_PASSWORD);

    await expect(page.getByText(/^Can’t reach Letterlock/)).toBeInViewport({ ratio: 1 });
});
