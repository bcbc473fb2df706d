import {
    CHAT_LOCK_TIMEOUT_MS,
    getChatLockState,
    PICKER_LOCK_TIMEOUT_MS,
    setChatLockEnabled,
    unlockChats,
} from '~/global/chat/lock';
import { getMessage } from '~/global/chat/messages';
import { markMessagesRead } from '~/global/chat/receipts';
import { searchChats } from '~/global/chat/search';
import { updatePrivacySettings } from '~/global/contacts/privacy';
import { pickFiles } from '~/global/files/picking';

import { openOfflineChat, receiveMessage } from '../../../../tests/support/chatEntities';
import { closeOfflineSessions, restartOfflineSession } from '../../../../tests/support/offlineSession';

const PROMPT_TEXTS = { promptMessage: 'Unlock', cancelLabel: 'Cancel' };

let chat;
let session;

beforeEach(async () => {
    chat = await openOfflineChat();
    session = chat.session;
    await updatePrivacySettings(session, { biometricLock: true });
});

afterEach(async () => {
    jest.restoreAllMocks();
    await closeOfflineSessions();
});

function simulateBackgroundPeriod(elapsedMs) {
    const backgroundedAt = Date.now();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(backgroundedAt);
    session.services.appState.setState('background');
    clock.mockReturnValue(backgroundedAt + elapsedMs);
}

test('a failed prompt leaves the messenger locked', async () => {
    session.services.biometrics.setResult(false);

    await unlockChats(session, PROMPT_TEXTS);

    expect(await getChatLockState(session)).toBe('locked');
});

test('a restart locks the messenger', async () => {
    await unlockChats(session, PROMPT_TEXTS);

    expect(await getChatLockState(await restartOfflineSession(session))).toBe('locked');
});

test('the messenger is concealed in the background', async () => {
    await unlockChats(session, PROMPT_TEXTS);

    session.services.appState.setState('background');

    expect(await getChatLockState(session)).toBe('concealed');
});

test.each([
    [CHAT_LOCK_TIMEOUT_MS - 1, 'unlocked'],
    [CHAT_LOCK_TIMEOUT_MS, 'locked'],
    [-1, 'locked'],
])('after %i ms in the background the messenger is %s', async (elapsedMs, expectedState) => {
    await unlockChats(session, PROMPT_TEXTS);

    simulateBackgroundPeriod(elapsedMs);
    session.services.appState.setState('active');

    expect(await getChatLockState(session)).toBe(expectedState);
});

test.each([
    [PICKER_LOCK_TIMEOUT_MS - 1, 'unlocked'],
    [PICKER_LOCK_TIMEOUT_MS, 'locked'],
])('after %i ms in a system picker the messenger is %s', async (elapsedMs, expectedState) => {
    await unlockChats(session, PROMPT_TEXTS);
    jest.spyOn(session.services.filePickers, 'pickPhotos').mockImplementation(async () => {
        simulateBackgroundPeriod(elapsedMs);
        return [];
    });

    await pickFiles(session, 'photos');
    session.services.appState.setState('active');

    expect(await getChatLockState(session)).toBe(expectedState);
});

test('a closed picker no longer extends the timeout', async () => {
    await unlockChats(session, PROMPT_TEXTS);
    await pickFiles(session, 'photos');

    simulateBackgroundPeriod(CHAT_LOCK_TIMEOUT_MS);
    session.services.appState.setState('active');

    expect(await getChatLockState(session)).toBe('locked');
});

test('time spent on the passcode screen does not lock the messenger again', async () => {
    simulateBackgroundPeriod(CHAT_LOCK_TIMEOUT_MS);

    await unlockChats(session, PROMPT_TEXTS);
    session.services.appState.setState('active');

    expect(await getChatLockState(session)).toBe('unlocked');
});

test('search finds nothing while locked', async () => {
    await receiveMessage(chat, { text: 'Mara says hello' });

    expect(await searchChats(session, { searchText: 'mara', limit: 10 })).toMatchObject({ chats: [], matches: [] });
});

test('nothing is marked as read while locked', async () => {
    const { id, conversationId } = await receiveMessage(chat);

    await markMessagesRead(session, { conversationId });

    expect((await getMessage(session, id)).isUnread).toBe(true);
});

test('turning the lock off needs the prompt', async () => {
    session.services.biometrics.setResult(false);

    await setChatLockEnabled(session, false, PROMPT_TEXTS);

    expect(await getChatLockState(session)).toBe('locked');
});

test('a phone without a passcode cannot unlock', async () => {
    session.services.biometrics.setAvailable(false);

    await expect(unlockChats(session, PROMPT_TEXTS)).rejects.toMatchObject({ code: 'device_lock_missing' });
});

test('a phone without a passcode can turn the lock off', async () => {
    session.services.biometrics.setAvailable(false);

    await setChatLockEnabled(session, false, PROMPT_TEXTS);

    expect(await getChatLockState(session)).toBe('off');
});
