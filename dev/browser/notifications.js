export function createNotifications() {
    const notificationsById = new Map();
    const listeners = new Set();

    async function show({ id, title, body, data }) {
        const notification = new Notification(title, { body, data, tag: id });
        notification.addEventListener('click', () => {
            window.focus();
            listeners.forEach(listener => listener(data));
        });
        notificationsById.set(id, notification);
    }

    async function dismiss(id) {
        notificationsById.get(id)?.close();
        notificationsById.delete(id);
    }

    return {
        getPermission: async () => (Notification.permission === 'default' ? 'undetermined' : Notification.permission),
        requestPermission: async () => ((await Notification.requestPermission()) === 'granted' ? 'granted' : 'denied'),
        show,
        dismiss,
        dismissAll: () => Promise.all([...notificationsById.keys()].map(dismiss)),
        listPresented: async () => [...notificationsById].map(([id, { data }]) => ({ id, data })),
        setBadgeCount: async count => navigator.setAppBadge?.(count),
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
