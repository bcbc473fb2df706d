import { useGetAccountQuery } from '~/store/queries/account';
import { useGetNotificationSettingsQuery } from '~/store/queries/notifications';

/** Whether the first queries of the plan and notification banners are pending. A later banner would move the rows. */
export function useAreBannersLoading() {
    const accountQuery = useGetAccountQuery();
    const notificationQuery = useGetNotificationSettingsQuery();

    return [accountQuery, notificationQuery].some(query => query.isLoading && !query.error);
}
