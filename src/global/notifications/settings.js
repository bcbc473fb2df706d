export const NOTIFICATION_SETTINGS_TOPIC = 'notificationSettings';

const DEFAULT_SETTINGS = { isMailEnabled: true, isChatEnabled: true, isPromptAnswered: false };

/** Returns this device's settings with the system `permission`. */
export async function getNotificationSettings({ cache, services }) {
    const [settings, permission] = await Promise.all([
        cache.get(NOTIFICATION_SETTINGS_TOPIC),
        services.notifications.getPermission(),
    ]);
    return { ...DEFAULT_SETTINGS, ...settings, permission };
}

export function updateNotificationSettings({ cache }, changes) {
    return cache.update(NOTIFICATION_SETTINGS_TOPIC, settings => ({ ...settings, ...changes }));
}

export async function requestNotificationPermission(session) {
    await session.services.notifications.requestPermission();
    await updateNotificationSettings(session, { isPromptAnswered: true });
}
