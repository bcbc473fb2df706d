import { defineConfig } from '@playwright/test';

import { getPreviewUrl } from './dev/environment/settings';
import { findChromium } from './tests/support/playwright/chromium';
import { WAIT_TIMEOUT_MS } from './tests/support/waitUntil';

/** Returns the zone in which it is about noon, so that no test crosses midnight. `Etc/GMT+1` is one hour behind UTC. */
function getNoonTimeZone() {
    const hoursAfterNoon = new Date().getUTCHours() - 12;
    return `Etc/GMT${hoursAfterNoon < 0 ? '' : '+'}${hoursAfterNoon}`;
}

export default defineConfig({
    globalSetup: './tests/support/playwright/globalSetup.js',
    projects: [
        { name: 'e2e', testDir: './tests/e2e', fullyParallel: true, use: { timezoneId: getNoonTimeZone() } },
        { name: 'screenshots', testDir: './tests/screenshots', timeout: 600_000 },
    ],
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 180_000,
    expect: { timeout: WAIT_TIMEOUT_MS },
    use: {
        actionTimeout: WAIT_TIMEOUT_MS,
        // Workers load this file after the global set-up has chosen the port.
        baseURL: getPreviewUrl(),
        colorScheme: 'dark',
        permissions: ['camera', 'microphone', 'clipboard-read', 'clipboard-write'],
        screenshot: 'only-on-failure',
        viewport: { width: 390, height: 844 },
        launchOptions: {
            executablePath: findChromium(),
            args: [
                '--disable-quic',
                '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
                '--use-fake-device-for-media-stream',
            ],
        },
    },
});
