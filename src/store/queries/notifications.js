import { getNotificationSettings, NOTIFICATION_SETTINGS_TOPIC } from '~/global/notifications/settings';

import { defineSessionQuery, localQueries } from './baseQueries';

export const { useGetNotificationSettingsQuery } = localQueries.injectEndpoints({
    endpoints: build => ({
        getNotificationSettings: build.query(defineSessionQuery(getNotificationSettings, [NOTIFICATION_SETTINGS_TOPIC])),
    }),
});
