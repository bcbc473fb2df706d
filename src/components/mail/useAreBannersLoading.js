import { useGetAccountQuery } from '~/store/queries/account';
import { useGetNotificationSettingsQuery } from '~/store/queries/notifications';

/** Whether the local queries of the plan and notification banners are pending. A later banner would move the rows. */
export function useAreBannersLoading() {
    const accountQuery = useGetAccountQuery();
    const notificationQuery = useGetNotificationSettingsQuery();

    return accountQuery.isLoading || notificationQuery.isLoading;
}
