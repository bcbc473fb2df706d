import { markMessagesRead } from '~/global/chat/receipts';
import { updatePrivacySettings } from '~/global/contacts/privacy';
import { setConversationMuted } from '~/global/conversations/conversations';
import { setPreference } from '~/global/records/preferences';

import { openOfflineChat, receiveMessage } from '../../../../tests/support/chatEntities';
import { closeOfflineSessions, storeEntities } from '../../../../tests/support/offlineSession';
import { waitUntil } from '../../../../tests/support/waitUntil';
import { updateNotificationSettings } from '../settings';

const TEXT = 'See you at seven';
const SENDER = expect.stringContaining('mara');

let chat;
let notifications;
beforeEach(async () => {
    chat = await openOfflineChat();
    ({ notifications } = chat.session.services);
    notifications.setPermission('granted');
    chat.session.services.appState.setState('background');
});
afterEach(closeOfflineSessions);

async function receiveAndNotify(options) {
    const entity = await receiveMessage(chat, { text: TEXT, ...options });
    // An offline session never finishes its initial sync, during which no `chat:received` event is emitted.
    chat.session.events.emit('chat:received', entity);
    await chat.session.notifications.updateTask.run();
    return entity;
}

function waitForDismissal() {
    return waitUntil(() => notifications.getPresented().length === 0);
}

test('a notification shows no content by default', async () => {
    await receiveAndNotify();

    expect(notifications.getPresented()).toMatchObject([{ title: 'Letterlock', body: 'New message' }]);
    expect(JSON.stringify(notifications.getPresented())).not.toMatch(/mara|seven/);
});

test.each([
    ['sender', 'New message'],
    ['preview', TEXT],
])('the content level %s shows the sender above "%s"', async (contentLevel, expectedBody) => {
    await setPreference(chat.session, 'notificationContent', contentLevel);

    await receiveAndNotify();

    expect(notifications.getPresented()).toMatchObject([{ title: SENDER, body: expectedBody }]);
});

test('a timed message has no preview', async () => {
    await setPreference(chat.session, 'notificationContent', 'preview');

    await receiveAndNotify({ expiresAfterSec: 30 });

    expect(notifications.getPresented()).toMatchObject([{ body: 'Disappearing message' }]);
});

test('the biometric lock hides sender and preview', async () => {
    await setPreference(chat.session, 'notificationContent', 'preview');
    await updatePrivacySettings(chat.session, { biometricLock: true });

    await receiveAndNotify();

    expect(notifications.getPresented()).toMatchObject([{ title: 'Letterlock', body: 'New message' }]);
});

test('the messages of one chat share a notification', async () => {
    await receiveAndNotify();

    await receiveAndNotify({ position: 2 });

    expect(notifications.getPresented()).toMatchObject([{ body: '2 new messages' }]);
    expect(notifications.getBadgeCount()).toBe(1);
});

test.each([
    ['the chat is muted', () => setConversationMuted(chat.session, chat.conversationId, true)],
    ['chat notifications are off', () => updateNotificationSettings(chat.session, { isChatEnabled: false })],
    ['the permission is denied', () => notifications.setPermission('denied')],
])('nothing is shown when %s', async (description, applySetting) => {
    await applySetting();

    await receiveAndNotify();

    expect(notifications.getPresented()).toEqual([]);
});

test('reading the chat clears its notification', async () => {
    await receiveAndNotify();
    chat.session.services.appState.setState('active');

    await markMessagesRead(chat.session, { conversationId: chat.conversationId });

    await expect(waitForDismissal()).resolves.toBe(true);
});

test('a deletion for everyone clears the notification', async () => {
    const entity = await receiveAndNotify();

    await storeEntities(chat.session, 'chatMessage', [{ ...entity, deleted: true }]);

    await expect(waitForDismissal()).resolves.toBe(true);
});

test('turning the biometric lock on clears a preview that is already shown', async () => {
    await setPreference(chat.session, 'notificationContent', 'preview');
    await receiveAndNotify();

    await updatePrivacySettings(chat.session, { biometricLock: true });

    await expect(waitForDismissal()).resolves.toBe(true);
});

test('signing out clears notifications and the badge', async () => {
    await receiveAndNotify();

    await chat.session.end('signedOut');

    expect(notifications.getPresented()).toEqual([]);
    expect(notifications.getBadgeCount()).toBe(0);
});
