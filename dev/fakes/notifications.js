import { createPermission } from './permission';

export function createNotifications() {
    const notificationsById = new Map();
    const listeners = new Set();
    let badgeCount = 0;
    let pendingPressData = null;

    /** Like the native adapter, holds a press that starts the app until there is a listener. */
    function deliverPress() {
        if (pendingPressData && listeners.size > 0) {
            listeners.forEach(listener => listener(pendingPressData));
            pendingPressData = null;
        }
    }

    return {
        ...createPermission(),
        async show(notification) {
            notificationsById.set(notification.id, notification);
        },
        async dismiss(id) {
            notificationsById.delete(id);
        },
        dismissAll: async () => notificationsById.clear(),
        listPresented: async () => [...notificationsById.values()].map(({ id, data }) => ({ id, data })),
        async setBadgeCount(count) {
            badgeCount = count;
        },
        subscribe(listener) {
            listeners.add(listener);
            deliverPress();
            return () => listeners.delete(listener);
        },
        getPresented: () => [...notificationsById.values()],
        getBadgeCount: () => badgeCount,
        emitPress(id) {
            pendingPressData = notificationsById.get(id).data;
            deliverPress();
        },
    };
}
