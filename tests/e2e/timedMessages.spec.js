import { expect, test } from '../support/browser';
import { sendText, synchronizeChats } from '../support/chat';
import { pinOtherKeys } from '../support/keyPins';
import { isMessageRead, waitUntilRead } from '../support/playwright/chat';
import { clickButton } from '../support/playwright/forms';
import { getStableCenter } from '../support/playwright/gestures';
import { openNewChat } from '../support/playwright/media';

async function simulateKeyChange({ owner, peer }) {
    await pinOtherKeys(owner, peer.address);
    await synchronizeChats(owner);
}

test('a timed message is read once it is drawn', async ({ page }) => {
    const { peer, conversationId } = await openNewChat(page);
    await page.evaluate(() => {
        window.blocking = Promise.withResolvers();
        window.services.screenCapture.block = () => window.blocking.promise;
    });
    const timedMessageId = await sendText(peer, conversationId, 'Gate code 4821', { expiresAfterSec: 3600 });
    await waitUntilRead(peer, await sendText(peer, conversationId, 'See you there'));

    await page.evaluate(() => window.blocking.resolve());

    await waitUntilRead(peer, timedMessageId);
});

test('a timed message stays unread while capture cannot be blocked', async ({ page }) => {
    const { peer, conversationId } = await openNewChat(page);
    await page.evaluate(() => {
        window.services.screenCapture.block = () => Promise.reject(new Error('No key window'));
    });

    const timedMessageId = await sendText(peer, conversationId, 'Gate code 4821', { expiresAfterSec: 3600 });
    await waitUntilRead(peer, await sendText(peer, conversationId, 'See you there'));

    expect(await isMessageRead(peer, timedMessageId)).toBe(false);
});

test.describe('a timed message that a key change hides', () => {
    let peer;
    let timedMessageId;

    test.beforeEach(async ({ page }) => {
        const chat = await openNewChat(page, simulateKeyChange);
        peer = chat.peer;
        timedMessageId = await sendText(peer, chat.conversationId, 'Gate code 4821', { expiresAfterSec: 3600 });
        await waitUntilRead(peer, await sendText(peer, chat.conversationId, 'See you there'));
    });

    test('stays unread', async () => {
        expect(await isMessageRead(peer, timedMessageId)).toBe(false);
    });

    test('is read after the key is accepted on the screen that it opens', async ({ page }) => {
        await page
            .getByText(/Tap to review/)
            .last()
            .click();
        await expect(page.getByRole('button', { name: 'Safety number', exact: true })).toBeVisible();
        await clickButton(page, 'Accept');
        await clickButton(page, 'Back');

        await waitUntilRead(peer, timedMessageId);
    });
});

test.describe('five timed messages, of which two fit the screen', () => {
    const messageIds = [];

    async function sendTallMessages({ peer, conversationId }) {
        for (let index = 0; index < 5; index += 1) {
            const text = `Note ${index}${'\nDetails'.repeat(15)}`;
            messageIds[index] = await sendText(peer, conversationId, text, { expiresAfterSec: 3600 });
        }
    }

    function waitForReadStates(sender, expectedStates) {
        return expect.poll(() => Promise.all(messageIds.map(id => isMessageRead(sender, id)))).toEqual(expectedStates);
    }

    test('accepting the key that hid them reads only the first two', async ({ page }) => {
        const { peer } = await openNewChat(page, async chat => {
            await simulateKeyChange(chat);
            await sendTallMessages(chat);
        });
        await getStableCenter(page.getByText(/Tap to review/).last());

        await clickButton(page, 'Accept');

        await getStableCenter(page.getByRole('button', { name: 'Jump to latest' }));
        await waitForReadStates(peer, [true, true, false, false, false]);
    });

    test('one that shows only its top edge stays unread', async ({ page }) => {
        await page.setViewportSize({ width: 390, height: 730 });

        const { peer } = await openNewChat(page, sendTallMessages);

        await expect(page.getByRole('article').filter({ hasText: 'Note 1' })).toBeInViewport();
        await waitForReadStates(peer, [true, false, false, false, false]);
    });

    test('the next two are read when the first two expire', async ({ page }) => {
        await page.clock.install();
        const { peer } = await openNewChat(page, sendTallMessages);
        await waitForReadStates(peer, [true, true, false, false, false]);

        await page.clock.fastForward('01:00:30');

        await waitForReadStates(peer, [true, true, true, true, false]);
    });
});
