import { CHAT_TOPIC } from '~/global/chat/topics';
import { PRIVACY_TOPIC } from '~/global/contacts/privacy';
import { MUTE_TOPIC } from '~/global/conversations/topics';
import { reportBackgroundError } from '~/global/logger';
import { MAIL_TOPIC } from '~/global/mail/storage';
import { PREFERENCE_TOPIC } from '~/global/records/preferences';
import { createSerialTask } from '~/global/serialTask';

import { showTargetNotification, updateNotifications } from './presentation';
import { NOTIFICATION_SETTINGS_TOPIC } from './settings';

const WATCHED_TOPICS = [CHAT_TOPIC, MAIL_TOPIC, MUTE_TOPIC, PRIVACY_TOPIC, PREFERENCE_TOPIC, NOTIFICATION_SETTINGS_TOPIC];

function clearNotifications({ notifications }) {
    Promise.all([notifications.dismissAll(), notifications.setBadgeCount(0)]).catch(reportBackgroundError);
}

function startNotifications(session) {
    const { events, services } = session;
    events.on('mail:received', ({ id }) => showTargetNotification(session, { type: 'mail', mailId: id }));
    events.on('chat:received', ({ id, conversationId }) =>
        showTargetNotification(session, { type: 'chat', conversationId, messageId: id }),
    );
    events.on('session:ended', () => clearNotifications(services));
    // The user can change the permission in the system settings and return.
    session.onClose(services.appState.subscribe(state => state === 'active' && session.notify(NOTIFICATION_SETTINGS_TOPIC)));
    session.notifications.updateTask.scheduleOnChange(WATCHED_TOPICS);
    // Messages can have expired while the app was closed.
    session.notifications.updateTask.schedule();
}

export const notificationsFeature = {
    extendSession: session => ({
        notifications: {
            visibleRoute: null,
            pendingTargets: new Map(),
            updateTask: createSerialTask(session, () => updateNotifications(session)),
        },
    }),
    start: startNotifications,
};
