import { markMessagesRead } from '~/global/chat/receipts';
import { sendMessage } from '~/global/chat/sending';
import { TIMELINE_PAGE_SIZE } from '~/global/chat/timeline';

import { expect, openSignedInApp, test } from '../support/browser';
import { createDirectChat, listSentMessages, sendText, signUpContacts, synchronizeChats } from '../support/chat';
import { signUpDevice } from '../support/devices';
import { sendPhotos } from '../support/media';
import { getMessageText, openChat, openChatsTab, sendFromComposer, waitUntilRead } from '../support/playwright/chat';
import { interceptDatabase } from '../support/playwright/faults';
import { clickButton, getField } from '../support/playwright/forms';
import { getStableCenter, longPress, swipeHorizontally } from '../support/playwright/gestures';
import { openNewChat } from '../support/playwright/media';

const HISTORY_LENGTH = 170;
const OVERFLOW_MESSAGE_COUNT = 30;
const QUESTION = 'Dinner on Friday?';

/** Opens the preview as Robin, in a chat that holds `QUESTION` from Mara. */
async function openChatWithQuestion(page) {
    const [robin, mara] = await signUpContacts('Robin Vale', 'Mara Okafor');
    const conversationId = await createDirectChat(mara, robin, QUESTION);
    await openChatsTab(page, robin);
    await openChat(page, 'Mara Okafor');
    await expect(page.getByText('Today')).toBeVisible();
    return {
        listPeerMessages: () => listSentMessages(mara, conversationId),
        sendPeerText: text => sendText(mara, conversationId, text),
    };
}

test('opening a chat sends a read receipt', async ({ page }) => {
    const { listPeerMessages } = await openChatWithQuestion(page);

    await expect.poll(listPeerMessages).toMatchObject([{ deliveryState: 'read' }]);
});

test('a history that fits the screen is drawn from its first message and read to its last', async ({ page }) => {
    const [robin, mara] = await signUpContacts('Robin Vale', 'Mara Okafor');
    const conversationId = await createDirectChat(robin, mara, QUESTION);
    for (let index = 1; index <= 10; index += 1) {
        await sendText(robin, conversationId, `Message ${index}`);
    }
    const unreadMessageId = await sendText(mara, conversationId, 'Friday works');
    await openChatsTab(page, robin);

    await openChat(page, 'Friday works');

    await expect(getMessageText(page, QUESTION)).toBeInViewport();
    await waitUntilRead(mara, unreadMessageId);
});

test('a reaction from the long-press menu reaches the sender', async ({ page }) => {
    const { listPeerMessages } = await openChatWithQuestion(page);

    await longPress(getMessageText(page, QUESTION));
    await clickButton(page, 'React with 👍');

    await expect.poll(listPeerMessages).toMatchObject([{ reactions: [{ emoji: '👍' }] }]);
});

test('a double tap on Send forwards one copy', async ({ page }) => {
    const { listPeerMessages } = await openChatWithQuestion(page);
    await longPress(getMessageText(page, QUESTION));
    await clickButton(page, 'Forward');
    await page.getByRole('radio', { name: 'Mara Okafor' }).click();

    await page.getByRole('button', { name: 'Send', exact: true }).dblclick({ delay: 60 });

    // The queue keeps its order, so a second copy would arrive before this text.
    await expect(page.getByText('Forward to')).toBeHidden();
    await sendFromComposer(page, 'Done');
    await expect.poll(listPeerMessages).toMatchObject([{ text: QUESTION }, { text: QUESTION }, { text: 'Done' }]);
});

test('a swipe to the right quotes the message in the reply', async ({ page }) => {
    const { listPeerMessages } = await openChatWithQuestion(page);

    await swipeHorizontally(getMessageText(page, QUESTION), 120);
    await expect(page.getByRole('button', { name: 'Cancel reply' })).toBeVisible();
    await sendFromComposer(page, 'Friday works');

    await expect.poll(listPeerMessages).toMatchObject([{}, { text: 'Friday works', quote: { text: QUESTION } }]);
});

test('unsent text is listed as a draft', async ({ page }) => {
    await openChatWithQuestion(page);

    await getField(page, 'Message').fill('Shall I bring');
    await clickButton(page, 'Back');

    await expect(page.getByRole('button', { name: /Draft: Shall I bring/ })).toBeVisible();
});

test('the day separator of an open chat changes after midnight', async ({ page }) => {
    await page.clock.install();
    await openChatWithQuestion(page);

    await page.clock.fastForward('24:00:00');

    await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
});

test('moves through a long history without losing its position', async ({ page }) => {
    const [robin, mara] = await signUpContacts('Robin Vale', 'Mara Okafor');
    const conversationId = await createDirectChat(mara, robin);
    await robin.session.close();
    const replyToId = await sendText(mara, conversationId, 'The first question');
    for (let index = 1; index <= HISTORY_LENGTH; index += 1) {
        await sendMessage(mara.session, { conversationId, text: `Message ${index}` });
    }
    await sendText(mara, conversationId, 'Any answer?', { replyToId });
    await robin.restart();
    await synchronizeChats(robin);
    await markMessagesRead(robin.session, { conversationId, throughPosition: HISTORY_LENGTH - 30 });
    await synchronizeChats(robin);
    await openChatsTab(page, robin);
    await expect(page.getByRole('img', { name: '33 unread' })).toBeVisible();

    await test.step('opens at the unread divider', async () => {
        await openChat(page, 'Mara Okafor');
        await expect(page.getByText('New messages')).toBeInViewport();
    });

    await test.step('follows a new message at the end', async () => {
        await clickButton(page, 'Jump to latest');
        await expect(getMessageText(page, 'Any answer?')).toBeInViewport();
        await waitUntilRead(mara, await sendText(mara, conversationId, 'Just arrived'));
        await expect(getMessageText(page, 'Just arrived')).toBeInViewport();
    });

    await test.step('jumps to a quoted message that is not loaded, and back', async () => {
        await page.getByRole('button', { name: 'The first question' }).click();
        await expect(getMessageText(page, 'Message 1')).toBeInViewport();
        await clickButton(page, 'Jump to latest');
        await expect(getMessageText(page, 'Any answer?')).toBeInViewport();
    });

    await test.step('pages upward past every message', async () => {
        // FlashList restores its initial offset for 100 ms after its first layout.
        const { x, y } = await getStableCenter(getMessageText(page, 'Any answer?'));
        await page.mouse.move(x, y);
        for (let index = HISTORY_LENGTH - 20; index > 0; index -= 10) {
            await page.mouse.wheel(0, -400);
            await expect(getMessageText(page, `Message ${index}`)).toBeInViewport();
        }
    });
});

test('keeps showing new messages after more than a page of them', async ({ page }) => {
    const [robin, mara] = await signUpContacts('Robin Vale', 'Mara Okafor');
    const conversationId = await createDirectChat(mara, robin);
    await robin.session.close();
    await openChatsTab(page, robin);
    await openChat(page, 'Mara Okafor');
    await expect(page.getByText('Today')).toBeVisible();
    for (let index = 1; index < TIMELINE_PAGE_SIZE; index += 1) {
        await sendText(mara, conversationId, `Message ${index}`);
    }
    await waitUntilRead(mara, await sendText(mara, conversationId, 'Last of the page'));

    await waitUntilRead(mara, await sendText(mara, conversationId, 'First of the next page'));

    await expect(getMessageText(page, 'First of the next page')).toBeInViewport();
});

test('a short history that opened at the unread divider follows messages past the screen height', async ({ page }) => {
    const { sendPeerText } = await openChatWithQuestion(page);

    for (let index = 1; index <= OVERFLOW_MESSAGE_COUNT; index += 1) {
        await sendPeerText(`Message ${index}`);
    }

    await expect(getMessageText(page, `Message ${OVERFLOW_MESSAGE_COUNT}`)).toBeInViewport();
});

test('a long history that is unread from its first message offers the jump to its end', async ({ page }) => {
    const [robin, mara] = await signUpContacts('Robin Vale', 'Mara Okafor');
    const conversationId = await createDirectChat(mara, robin);
    for (let index = 1; index <= OVERFLOW_MESSAGE_COUNT; index += 1) {
        await sendText(mara, conversationId, `Message ${index}`);
    }
    await openChatsTab(page, robin);

    await openChat(page, 'Mara Okafor');

    await expect(page.getByRole('button', { name: 'Jump to latest' })).toBeVisible();
});

test.describe('a resized list', () => {
    const FULL_SIZE = { width: 390, height: 844 };
    const SIZE_ABOVE_KEYBOARD = { width: 390, height: 520 };
    const NARROW_SIZE = { width: 320, height: 640 };

    /** Opens a chat of several albums, whose height follows the window's width, and resolves to its last message. */
    async function openChatWithAlbums(page, viewportSize) {
        await page.setViewportSize(viewportSize);
        await openNewChat(page, async ({ owner, conversationId }) => {
            await markMessagesRead(owner.session, { conversationId });
            for (let index = 0; index < 5; index += 1) {
                await sendPhotos(owner, conversationId);
            }
            await sendText(owner, conversationId, QUESTION);
        });
        await expect(getField(page, 'Message')).toBeInViewport({ ratio: 1 });
        const lastMessage = getMessageText(page, QUESTION);
        await expect(lastMessage).toBeInViewport();
        return lastMessage;
    }

    for (const [description, initialSize, finalSize] of [
        ['the keyboard opens', FULL_SIZE, SIZE_ABOVE_KEYBOARD],
        ['the keyboard closes', SIZE_ABOVE_KEYBOARD, FULL_SIZE],
        ['the window widens', NARROW_SIZE, FULL_SIZE],
    ]) {
        test(`stays at its end when ${description}`, async ({ page }) => {
            const lastMessage = await openChatWithAlbums(page, initialSize);
            const getBottomDistance = async () => page.viewportSize().height - (await lastMessage.boundingBox()).y;
            const expectedDistance = await getBottomDistance();

            await page.setViewportSize(finalSize);
            await lastMessage.evaluate(() => new Promise(resolve => requestIdleCallback(resolve)));

            await expect.poll(getBottomDistance).toBeCloseTo(expectedDistance, -1);
        });
    }
});

test('Retry shows the chats after a failed query of the lock state', async ({ page }) => {
    const failStatements = await interceptDatabase(page);
    await openSignedInApp(page, await signUpDevice());
    await expect(page.getByText('No mail yet')).toBeVisible();
    await failStatements(/^SELECT .* FROM privacySettings/);
    await page.getByRole('tab', { name: 'Chats' }).click();
    await expect(page.getByText('That didn’t load')).toBeVisible();
    await failStatements(null);

    await clickButton(page, 'Retry');

    await expect(page.getByText('No chats yet')).toBeVisible();
});
