import { createPermission } from './permission';

export function createNotifications() {
    const notificationsById = new Map();
    const listeners = new Set();
    let badgeCount = 0;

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
            return () => listeners.delete(listener);
        },
        getPresented: () => [...notificationsById.values()],
        getBadgeCount: () => badgeCount,
        emitPress: id => listeners.forEach(listener => listener(notificationsById.get(id).data)),
    };
}
