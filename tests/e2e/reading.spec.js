import { once } from 'node:events';
import { createServer } from 'node:http';

import { drawSamplePhoto } from '../../dev/fakes/sampleMedia';
import { listRemoteContent } from '../fixtures/remoteContent';
import { test as appTest, expect, openSignedInApp } from '../support/browser';
import { signUpDevice } from '../support/devices';
import { sendExternalMail } from '../support/server';

const BODY_FRAME = 'iframe[title="Message body"]';

const test = appTest.extend({
    /** A loopback server that stands in for the sender's. It counts connections, so a preconnect is noticed too. */
    async senderServer({ page }, runTest) {
        const server = createServer((request, response) => response.end());
        await once(server.listen(0, '127.0.0.1'), 'listening');
        const senderServer = { origin: `http://127.0.0.1:${server.address().port}`, connectionCount: 0, requestedUrls: [] };
        server.on('connection', () => (senderServer.connectionCount += 1));
        // Also matches a request for the sender's URL through the proxy, and one that the policy then blocks.
        page.on('request', request => {
            if (decodeURIComponent(request.url()).includes(`:${server.address()?.port}/`)) {
                senderServer.requestedUrls.push(request.url());
            }
        });
        await runTest(senderServer);
        server.close().closeAllConnections();
    },
});

async function openMail(page, message) {
    const device = await signUpDevice();
    await sendExternalMail({ to: device.address, subject: 'Tickets', ...message });
    await openSignedInApp(page, device);
    await page.getByRole('button', { name: /Tickets/ }).click();
    return page.locator(BODY_FRAME).contentFrame();
}

/** A document is complete only after every image, style sheet and frame in it has loaded or failed. */
async function waitForBodyLoad(page, frameIndex) {
    const marker = page.locator(BODY_FRAME).nth(frameIndex).contentFrame().getByText('End of mail');
    await expect.poll(() => marker.evaluate(element => element.ownerDocument.readyState)).toBe('complete');
}

function buildTrackingHtml(origin) {
    return `${Object.values(listRemoteContent(origin)).join('\n')}<p>End of mail</p>`;
}

test('the tracking mail contacts its sender when it is not sanitized', async ({ page, senderServer }) => {
    await page.goto(senderServer.origin);

    await page.setContent(buildTrackingHtml(senderServer.origin), { waitUntil: 'commit' });

    await expect.poll(() => senderServer.requestedUrls.length).toBeGreaterThan(20);
});

test('reading, answering and forwarding make no request to the sender', async ({ page, senderServer }) => {
    await openMail(page, { html: buildTrackingHtml(senderServer.origin) });
    await waitForBodyLoad(page, 0);

    for (const name of ['Reply', 'Forward']) {
        await page.getByRole('button', { name, exact: true }).click();
        await waitForBodyLoad(page, 1);
        await page.getByRole('button', { name: 'Close' }).click();
        await expect(page.locator(BODY_FRAME)).toHaveCount(1);
    }

    expect(senderServer).toMatchObject({ connectionCount: 0, requestedUrls: [] });
});

test('"Load via proxy" draws the image without contacting its host', async ({ page }) => {
    const requestedHosts = new Set();
    page.on('request', request => requestedHosts.add(new URL(request.url()).hostname));
    const body = await openMail(page, { html: '<img src="https://sender.example/120x60/map.png" alt="Route map">' });

    await page.getByRole('button', { name: 'Load via proxy' }).click();

    await expect(body.getByRole('img', { name: 'Route map' })).toHaveJSProperty('naturalWidth', 120);
    expect(requestedHosts).not.toContain('sender.example');
});

test('an inline image is drawn from its attachment', async ({ page }) => {
    const content = Buffer.from(await drawSamplePhoto({ width: 80, height: 60 }));

    const body = await openMail(page, {
        html: '<img src="cid:logo@example.com" alt="Logo">',
        attachments: [{ filename: 'logo.jpg', cid: 'logo@example.com', content }],
    });

    await expect(body.getByRole('img', { name: 'Logo' })).toHaveJSProperty('naturalWidth', 80);
});

const WIDE_LAYOUTS = {
    'a fixed-width table':
        '<table width="900" height="400"><tr><td align="right" valign="bottom"><b>Corner</b></td></tr></table>',
    'a line that cannot wrap': `<p style="white-space:nowrap">${'Word '.repeat(25)}<b>Corner</b></p>`,
};

for (const [name, html] of Object.entries(WIDE_LAYOUTS)) {
    test(`${name} fits the screen`, async ({ page }) => {
        const body = await openMail(page, { html });

        await expect(body.getByText('Corner')).toBeInViewport({ ratio: 0.9 });
    });
}
