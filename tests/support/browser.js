import { test as baseTest, expect } from '@playwright/test';

import { SEED_PASSWORD, SEED_USERNAMES } from '../../dev/seed/accounts';
import { runCleanups } from './cleanup';
import { signInDevice } from './devices';

export { expect };
export { captureScreen } from './playwright/captureScreen';

// react-native-paper asks for the native animation driver, which only a phone has.
const NATIVE_DRIVER_WARNING = 'Animated: `useNativeDriver` is not supported';

function isUnexpectedMessage(message) {
    // Chromium's own messages, such as the report of a failed request, have no arguments.
    const isFromScript = message.args().length > 0;
    return (
        isFromScript && ['warning', 'error'].includes(message.type()) && !message.text().startsWith(NATIVE_DRIVER_WARNING)
    );
}

/** Playwright's `test`. It closes the test's headless devices, and fails if the page throws, warns or logs an error. */
export const test = baseTest.extend({
    async page({ page }, runTest) {
        const pageErrors = [];
        page.on('pageerror', error => pageErrors.push(error));
        page.on('console', message => {
            if (isUnexpectedMessage(message)) {
                pageErrors.push(message.text());
            }
        });
        await runTest(page);
        await runCleanups();
        expect(pageErrors).toEqual([]);
    },
});

async function readStoredItems({ secureStore, keyValueStore }) {
    // An outbox entry can refer to a file, which the preview lacks. Its first sync queues the same receipts again.
    const keys = (await keyValueStore.getAllKeys()).filter(key => !key.startsWith('outbox/'));
    return {
        credentials: await secureStore.getItem('credentials'),
        entries: await Promise.all(keys.map(async key => [key, await keyValueStore.getItem(key)])),
    };
}

async function writeStoredItems({ credentials, entries }) {
    const { secureStore, keyValueStore } = window.services;
    await Promise.all(entries.map(([key, value]) => keyValueStore.setItem(key, value)));
    await secureStore.setItem('credentials', credentials);
}

/** Opens the preview with whatever its storage holds: signed out, in a new test. */
export async function openApp(page) {
    await page.goto('/');
    await page.waitForFunction(() => window.services);
}

/** Opens the preview signed in, by default to the main seeded account. A device can be passed as the credentials. */
export async function openSignedInApp(page, { username = SEED_USERNAMES.robin, password = SEED_PASSWORD } = {}) {
    // Signing in on Node skips the browser's JavaScript scrypt, which takes seconds.
    const device = await signInDevice({ username, password }, { deviceName: 'Browser preview' });
    await device.session.close();
    await openApp(page);
    await page.evaluate(writeStoredItems, await readStoredItems(device.services));
    await openApp(page);
}
