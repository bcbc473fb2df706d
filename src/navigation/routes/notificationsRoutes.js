import NotificationRouter from '~/components/notifications/NotificationRouter';

export const notificationsRoutes = { Root: NotificationRouter };
