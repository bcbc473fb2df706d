import { countUnreadChats } from '~/global/chat/chatList';
import { countUnreadMail } from '~/global/mail/mailList';

import { buildNotification } from './content';
import { getNotificationSettings } from './settings';

// Bounds the alerts that one sync raises after a long period offline.
const MAX_BATCH_SIZE = 8;

/** Records the `{name, params}` of the screen in front, whose content needs no notification. */
export function setVisibleRoute(session, route) {
    session.notifications.visibleRoute = route;
}

/** In the foreground, only a live arrival that belongs to another screen gets a notification. */
function shouldShowNotification({ services, connection, notifications: { visibleRoute } }, target) {
    if (!services.appState.isForeground()) {
        return true;
    }
    const { name, params } = visibleRoute ?? {};
    const isVisible =
        target.type === 'mail'
            ? name === 'Mail'
            : name === 'Chats' || (name === 'Chat' && params.conversationId === target.conversationId);
    return !isVisible && connection.getStatus() === 'connected';
}

export function showTargetNotification(session, target) {
    const { pendingTargets, updateTask } = session.notifications;
    if (shouldShowNotification(session, target)) {
        pendingTargets.set(target.mailId ?? target.conversationId, target);
        updateTask.schedule();
    }
}

async function dismissOutdatedNotifications(session) {
    const { notifications } = session.services;
    for (const { id, data } of await notifications.listPresented()) {
        // Android also lists the group summary that it generates, which has no Target.
        if (data?.type && (await buildNotification(session, data))?.data.contentLevel !== data.contentLevel) {
            await notifications.dismiss(id);
        }
    }
}

async function updateBadge(session, { isMailEnabled, isChatEnabled }) {
    const mailCount = isMailEnabled ? ((await countUnreadMail(session)).inbox ?? 0) : 0;
    const chatCount = isChatEnabled ? await countUnreadChats(session) : 0;
    await session.services.notifications.setBadgeCount(mailCount + chatCount);
}

/** Shows the pending notifications, and dismisses those that are read, deleted, muted or built under other settings. */
export async function updateNotifications(session) {
    const { pendingTargets } = session.notifications;
    const settings = await getNotificationSettings(session);
    const targets = [...pendingTargets.values()].filter(({ type }) =>
        type === 'mail' ? settings.isMailEnabled : settings.isChatEnabled,
    );
    pendingTargets.clear();
    if (settings.permission !== 'granted') {
        return;
    }
    for (const target of targets.slice(-MAX_BATCH_SIZE)) {
        const notification = await buildNotification(session, target);
        if (notification) {
            await session.services.notifications.show(notification);
        }
    }
    await dismissOutdatedNotifications(session);
    await updateBadge(session, settings);
}
