import { getPrivacySettings, updatePrivacySettings } from '~/global/contacts/privacy';
import { AppError } from '~/global/errors';
import { hasLockTimeoutExpired } from '~/global/lockTimeout';

import { CHAT_LOCK_TOPIC } from './topics';

// Not zero: on Android a permission prompt also moves the app to the background.
export const CHAT_LOCK_TIMEOUT_MS = 60 * 1000;
// So does a picker, whose selection a lock would discard. It is finite because the phone can be left with the picker open.
export const PICKER_LOCK_TIMEOUT_MS = 5 * 60 * 1000;

/**
 * Returns `off`, `locked`, `unlocked`, or `concealed`: unlocked, but in the background and so possibly due to lock.
 */
export async function getChatLockState(session) {
    if (!(await getPrivacySettings(session)).biometricLock) {
        return 'off';
    }
    if (!session.chat.isUnlocked) {
        return 'locked';
    }
    return session.chat.backgroundedAt === null ? 'unlocked' : 'concealed';
}

/** Returns whether chat content must stay hidden. */
export async function isChatLocked(session) {
    return ['locked', 'concealed'].includes(await getChatLockState(session));
}

/** Shows the system prompt with the texts `{promptMessage, cancelLabel}`, and resolves to whether the user passed it. */
export async function unlockChats(session, promptTexts) {
    const { biometrics } = session.services;
    if (!(await biometrics.isAvailable())) {
        throw new AppError('device_lock_missing', 'The device has neither biometrics nor a passcode');
    }
    const isAuthenticated = await biometrics.authenticate(promptTexts);
    if (isAuthenticated) {
        session.chat.isUnlocked = true;
        // Android's passcode screen moves the app to the background, and can report its result before the app is active.
        session.chat.backgroundedAt &&= Date.now();
        session.notify(CHAT_LOCK_TOPIC);
    }
    return isAuthenticated;
}

/** Changes the setting after the system prompt. A device without a passcode cannot prompt, and can only turn it off. */
export async function setChatLockEnabled(session, isEnabled, promptTexts) {
    const needsPrompt = isEnabled || (await session.services.biometrics.isAvailable());
    if (!needsPrompt || (await unlockChats(session, promptTexts))) {
        await updatePrivacySettings(session, { biometricLock: isEnabled });
    }
}

function handleAppState({ chat, files, notify }, appState) {
    if (appState === 'background' && chat.backgroundedAt === null) {
        chat.backgroundedAt = Date.now();
        chat.lockTimeoutMs = files.isPickerOpen ? PICKER_LOCK_TIMEOUT_MS : CHAT_LOCK_TIMEOUT_MS;
    } else if (appState === 'active' && chat.backgroundedAt !== null) {
        chat.isUnlocked &&= !hasLockTimeoutExpired(chat.backgroundedAt, chat.lockTimeoutMs);
        chat.backgroundedAt = null;
    }
    notify(CHAT_LOCK_TOPIC);
}

export function startChatAutoLock(session) {
    session.onClose(session.services.appState.subscribe(appState => handleAppState(session, appState)));
}
