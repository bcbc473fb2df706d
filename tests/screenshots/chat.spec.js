import { deleteMessage } from '~/global/chat/deletion';
import { reportTyping } from '~/global/chat/typing';
import { blockAddress } from '~/global/contacts/blocking';
import { saveContact } from '~/global/contacts/contacts';
import { updatePrivacySettings } from '~/global/contacts/privacy';
import { removeMember } from '~/global/groups/groups';

import { fillStorage } from '../support/billing';
import { captureScreen, expect, openSignedInApp, test } from '../support/browser';
import { createDirectChat, sendText, signUpContacts, synchronizeChats } from '../support/chat';
import { signUpDevice } from '../support/devices';
import { createTestGroup, replaceServerKeys, republishGroup, signUpDevices } from '../support/groups';
import { pinOtherKeys } from '../support/keyPins';
import { getMessageText, openChat, openChatsTab, sendFromComposer } from '../support/playwright/chat';
import { discardTimers, holdRequests, interceptDatabase } from '../support/playwright/faults';
import { captureText, clickButton, dismissSheet, getField } from '../support/playwright/forms';
import { longPress } from '../support/playwright/gestures';
import { openNewChat } from '../support/playwright/media';
import { queryServerDatabase } from '../support/server';

const HIGHLIGHT_DURATION_MS = 1500;
const LONG_NAME = 'Maximiliane Freifrau von Hohenstein-Oberwaldbach';
const RIGHT_TO_LEFT_TEXT = 'نلتقي عند البوابة الشمالية في الساعة السابعة صباحًا، لا تتأخروا!';

test('seeded chats', async ({ page }) => {
    test.slow();
    await openChatsTab(page);
    await expect(page.getByRole('button', { name: 'Ridge walkers' })).toBeVisible();
    await captureText(page, '1 message request', 'list');

    await openChat(page, 'Ridge walkers');
    await captureText(page, 'Count me in', 'group');
    await longPress(getMessageText(page, 'Forecast for Saturday is clear. Who’s in?'));
    await captureText(page, 'Delete for everyone', 'message-menu');
    await clickButton(page, 'Details');
    await captureText(page, 'Sent to', 'message-details');
    await dismissSheet(page);
    await clickButton(page, 'Back');

    await openChat(page, 'Jonas Lind');
    await captureText(page, 'North gate it is', 'direct');
    await clickButton(page, 'Back');

    await clickButton(page, '1 message request');
    await captureText(page, 'Accept', 'request');
    await clickButton(page, 'Back');
    await expect(page.getByText('Accept', { exact: true })).toBeHidden();

    await clickButton(page, 'Search chats');
    await captureText(page, 'Search your chats', 'search-start');
    await page.getByPlaceholder('Search chats').fill('zeppelin');
    await captureText(page, 'Nothing found', 'search-empty');
    await page.getByPlaceholder('Search chats').fill('ridge');
    await captureText(page, 'Messages', 'search');
    await discardTimers(page, HIGHLIGHT_DURATION_MS);
    await page.getByRole('button', { name: 'ridge-loop' }).click();
    await captureText(page, 'North gate it is', 'search-result');
});

test('states of a chat', async ({ page }) => {
    test.slow();
    const [robin, mara] = await signUpContacts('Robin Vale', 'Mara Okafor');
    const groupId = await createTestGroup(mara, robin);
    const conversationId = await createDirectChat(mara, robin, 'Are we still on for tomorrow?');
    await deleteMessage(mara.session, await sendText(mara, conversationId, 'Wrong chat'), 'everyone');
    await sendText(robin, conversationId, 'Yes, at six');
    await sendText(mara, conversationId, 'https://trails.example/ridge-loop');
    await synchronizeChats(mara, robin);
    await openChatsTab(page, robin);
    await longPress(page.getByRole('button', { name: 'Mara Okafor' }));
    await captureText(page, 'Delete chat', 'chat-menu');
    await clickButton(page, 'Pin');
    await openChat(page, 'Mara Okafor');

    await page.getByRole('link', { name: 'ridge-loop' }).click();
    await captureText(page, 'trails.example', 'link');
    await clickButton(page, 'Copy link');
    await expect(page.getByText('Link copied')).toBeVisible();
    await expect(page.getByText('Link copied')).toBeHidden();

    await longPress(getMessageText(page, 'Yes, at six'));
    await clickButton(page, 'Edit');
    const editField = page.getByRole('textbox', { name: 'Edit message' });
    await expect(editField).toHaveJSProperty('selectionStart', 'Yes, at six'.length);
    await editField.fill('Yes, at seven');
    await captureScreen(page, 'editing');
    await clickButton(page, 'Save');
    await expect(page.getByText(/^Edited/)).toBeVisible();

    await page.context().setOffline(true);
    await sendFromComposer(page, 'I’ll bring coffee');
    await longPress(getMessageText(page, 'Are we still on for tomorrow?'));
    await captureText(page, 'Delete for me', 'incoming-message-menu');
    await clickButton(page, 'Reply');
    await page
        .getByRole('textbox', { name: 'Message', exact: true })
        .fill('And the map, if I can find it under all these boxes');
    await captureText(page, 'Queued', 'offline-reply');
    await page.context().setOffline(false);
    await expect(page.getByRole('img', { name: 'Delivered' })).toHaveCount(2);

    await replaceServerKeys(mara);
    await republishGroup(mara, groupId);
    await expect(page.getByText(/safety number.*changed/i)).toBeVisible();
    await sendFromComposer(page, 'Is that really you?');
    await captureText(page, 'Review', 'key-changed');

    await blockAddress(robin.session, mara.address);
    await captureText(page, 'Unblock', 'blocked');
    await clickButton(page, 'Back');

    await removeMember(mara.session, groupId, robin.accountId);
    await openChat(page, 'Ridge walkers');
    await captureText(page, /^You’re no longer a member/, 'removed');

    await clickButton(page, 'More options');
    await clickButton(page, 'Delete chat');
    await captureText(page, 'Delete this chat?', 'delete-chat');
    await clickButton(page, 'Delete');
    await expect(page.getByText('Ridge walkers')).toHaveCount(0);
});

test('forwarding a message', async ({ page }) => {
    const [robin, mara, maximiliane] = await signUpContacts('Robin Vale', 'Mara Okafor', LONG_NAME);
    await createTestGroup(mara, robin, maximiliane);
    await createDirectChat(maximiliane, robin);
    await createDirectChat(mara, robin, 'The north gate opens at seven');
    await openChatsTab(page, robin);
    await openChat(page, 'Mara Okafor');
    await longPress(getMessageText(page, 'The north gate opens at seven'));
    await clickButton(page, 'Forward');
    await page.getByPlaceholder('Search chats').fill('zeppelin');
    await captureText(page, 'No chat found', 'forward-empty');
    await clickButton(page, 'Clear search');
    await page.getByRole('radio', { name: 'Ridge walkers' }).click();
    await captureText(page, 'To Ridge walkers', 'forward');
    await clickButton(page, 'Send');
    await expect(page.getByText('3 members · Encrypted')).toBeVisible();
});

test('a draft, typing and no connection in the list', async ({ page }) => {
    const [robin, mara] = await signUpContacts('Robin Vale', 'Mara Okafor', 'Jonas Lind');
    const conversationId = await createDirectChat(mara, robin, 'Are we still on for tomorrow?');
    await openChatsTab(page, robin);
    await clickButton(page, 'New chat');
    await clickButton(page, 'Jonas Lind');
    await captureText(page, 'No messages yet', 'no-messages');
    await getField(page, 'Message').fill('Do you still have my tent?');
    await clickButton(page, 'Back');
    await expect(page.getByText('Draft:')).toBeVisible();

    await reportTyping(mara.session, conversationId, true);
    await captureText(page, 'typing…', 'list-typing');

    await reportTyping(mara.session, conversationId, false);
    await expect(page.getByText('typing…')).toBeHidden();
    await page.context().setOffline(true);
    await captureText(page, /^Offline/, 'list-offline');
});

test('a refused message', async ({ page }) => {
    const [robin, mara] = await signUpDevices(2);
    await saveContact(robin.session, { address: mara.address, name: 'Mara Okafor' });
    await synchronizeChats(robin);
    await openChatsTab(page, robin);
    await clickButton(page, 'New chat');
    await clickButton(page, 'Mara Okafor');
    await expect(page.getByText('No messages yet')).toBeVisible();
    await updatePrivacySettings(mara.session, { whoCanMessage: 'nobody' });
    await synchronizeChats(mara);
    await sendFromComposer(page, 'Is the bike still for sale?');
    await captureText(page, 'Retry', 'refused');
    await longPress(getMessageText(page, 'Is the bike still for sale?'));
    await captureText(page, 'Discard', 'refused-menu');
    await clickButton(page, 'Discard');
    await captureText(page, 'Discard this message?', 'discard-message');
});

test('a chat with a deleted account', async ({ page }) => {
    const [robin, mara] = await signUpContacts('Robin Vale', 'Mara Okafor');
    await createDirectChat(mara, robin, 'Are we still on for tomorrow?');
    // The purge does this 20 hours after the request.
    await queryServerDatabase('DELETE FROM members WHERE account_id = $1', [mara.accountId]);
    await openChatsTab(page, robin);
    await openChat(page, 'Are we still on');
    await captureText(page, /^This account was deleted/, 'peer-deleted');
});

test('a chat with full storage', async ({ page }) => {
    const [robin, mara] = await signUpContacts('Robin Vale', 'Mara Okafor');
    await createDirectChat(mara, robin, 'Are we still on for tomorrow?');
    await fillStorage(robin);
    await openChatsTab(page, robin);
    await captureText(page, /^Storage full/, 'list-storage-full');
    await openChat(page, 'Mara Okafor');
    await captureText(page, 'Today', 'storage-full');
});

test('message requests', async ({ page }) => {
    const [robin, stranger] = await signUpDevices(2);
    await createDirectChat(stranger, robin, 'Hello, is the bike still for sale?');
    await sendText(stranger, await createTestGroup(stranger, robin), 'Welcome, everyone!');
    await openChatsTab(page, robin);
    await captureText(page, '2 message requests', 'list-only-requests');
    await clickButton(page, '2 message requests');
    await captureText(page, 'Message requests', 'requests');

    await openChat(page, 'Welcome, everyone!');
    await captureText(page, 'Accept', 'request-group');
    await clickButton(page, 'Block');
    await captureText(page, /^You leave this group/, 'request-group-block');
    await clickButton(page, 'Block');
    await expect(page.getByText(/message request/i)).toHaveCount(0);
});

test('long names, right-to-left text and a large unread count', async ({ page }) => {
    test.slow();
    const [robin, maximiliane, layla] = await signUpContacts('Robin Vale', LONG_NAME, 'ليلى حداد 🌿');
    const conversationId = await createTestGroup(maximiliane, robin, layla);
    await createDirectChat(maximiliane, robin, '🎉🎉🎉');
    await createDirectChat(layla, robin, RIGHT_TO_LEFT_TEXT);
    await Promise.all([robin.session.close(), layla.session.close()]);
    for (let index = 1; index <= 100; index += 1) {
        await sendText(maximiliane, conversationId, `Waypoint ${index}`);
    }
    const replyToId = await sendText(maximiliane, conversationId, 'Donaudampfschifffahrtsgesellschaftskapitän 🚢');
    await sendText(maximiliane, conversationId, '🥾🎉');
    await layla.restart();
    await synchronizeChats(layla);
    await sendText(layla, conversationId, RIGHT_TO_LEFT_TEXT, { replyToId });

    await openChatsTab(page, robin);
    await captureText(page, '99+', 'list-long-names');
    await openChat(page, 'Ridge walkers');
    await captureText(page, 'New messages', 'unread');
    await clickButton(page, 'Jump to latest');
    await expect(getMessageText(page, RIGHT_TO_LEFT_TEXT)).toBeInViewport();
    await captureScreen(page, 'right-to-left');
    await longPress(getMessageText(page, RIGHT_TO_LEFT_TEXT));
    await clickButton(page, 'Delete for me');
    await captureText(page, 'Delete this message?', 'delete-message');
    await clickButton(page, 'Cancel');
    await clickButton(page, 'View ليلى حداد 🌿');
    await expect(page.getByRole('button', { name: 'Report abuse' })).toBeVisible();
});

test('chat messages in the outbox', async ({ page }) => {
    const [robin, mara] = await signUpContacts('Robin Vale', 'Mara Okafor');
    const groupId = await createTestGroup(mara, robin);
    await createDirectChat(mara, robin);
    await openChatsTab(page, robin);
    await openChat(page, 'Mara Okafor');
    await replaceServerKeys(mara);
    await republishGroup(mara, groupId);
    await expect(page.getByText(/safety number.*changed/i)).toBeVisible();
    await sendFromComposer(page, 'Is that really you?');
    await expect(page.getByText(/^Held until/)).toBeVisible();
    await page.context().setOffline(true);
    await sendFromComposer(page, 'Call me when you can');
    await clickButton(page, 'Back');

    await clickButton(page, 'Open menu');
    await page.getByText('Outbox', { exact: true }).click();
    await captureText(page, 'To Mara Okafor', 'outbox');
});

test('empty and locked', async ({ page }) => {
    const device = await signUpDevice();
    await openSignedInApp(page, device);
    await page.evaluate(() => Object.assign(window.services.biometrics, { authenticate: async () => false }));
    await page.getByRole('tab', { name: 'Chats' }).click();
    await captureText(page, 'No chats yet', 'empty');

    await updatePrivacySettings(device.session, { biometricLock: true });

    await expect(page.getByText('Chats are locked')).toBeVisible();
    await captureScreen(page, 'locked');
});

test('chats during the first sync', async ({ page }) => {
    await holdRequests(page, /\/sync$/);
    await openChatsTab(page, await signUpDevice());
    await expect(page.getByRole('button', { name: 'Search chats' })).toBeVisible();
    await captureScreen(page, 'loading');
});

test('failed chat queries', async ({ page }) => {
    const [robin, mara] = await signUpContacts('Robin Vale', 'Mara Okafor');
    await createDirectChat(robin, mara);
    const failStatements = await interceptDatabase(page);
    await openChatsTab(page, robin);
    await expect(page.getByRole('button', { name: 'Mara Okafor' })).toBeVisible();

    await failStatements(/MIN\(position\)/);
    await openChat(page, 'Mara Okafor');
    await captureText(page, 'That didn’t load', 'chat-error');
    await clickButton(page, 'Back');

    await failStatements(/JOIN chatDrafts/);
    await longPress(page.getByRole('button', { name: 'Mara Okafor' }));
    await clickButton(page, 'Pin');
    await captureText(page, 'That didn’t load', 'list-error');
    await clickButton(page, 'Search chats');
    await page.getByPlaceholder('Search chats').fill('dinner');
    await expect(page.getByText('That didn’t load')).toHaveCount(2);
    await captureScreen(page, 'search-error');
});

test('a message that a key change hides', async ({ page }) => {
    const { peer, conversationId } = await openNewChat(page, async ({ owner, peer: { address } }) => {
        await pinOtherKeys(owner, address);
        await synchronizeChats(owner);
    });
    await sendText(peer, conversationId, 'I have a new phone');
    await captureText(page, /Tap to review/, 'hidden-by-key-change');
});
