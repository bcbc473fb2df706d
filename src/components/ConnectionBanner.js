import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useSnackbar } from '~/hooks/useSnackbar';
import { refreshConnection } from '~/store/actions/session';
import { useGetConnectionStatusQuery } from '~/store/queries/account';

import Banner from './Banner';

const ICONS_BY_STATUS = {
    offline: 'cloud-off-outline',
    unreachable: 'cloud-alert-outline',
    storageFailed: 'cellphone-remove',
};

/** Shows while the app cannot sync. `offlineMessage` replaces the general text for the offline status. */
export default function ConnectionBanner({ offlineMessage, ...bannerProps }) {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    const { data: status } = useGetConnectionStatusQuery();
    const retry = useAsyncAction(async () => {
        await dispatch(refreshConnection());
        if (status === 'offline') {
            showSnackbar({ message: t('connection.stillOffline') });
        }
    });

    if (!ICONS_BY_STATUS[status]) {
        return null;
    }
    return (
        <Banner
            tone="warning"
            icon={ICONS_BY_STATUS[status]}
            message={(status === 'offline' && offlineMessage) || t(`connection.${status}Banner`)}
            actionLabel={t(retry.isBusy ? 'connection.retrying' : 'actions.retry')}
            onAction={retry.run}
            {...bannerProps}
        />
    );
}
