import { useTranslation } from 'react-i18next';

import Banner from '~/components/Banner';
import OutboxBanner from '~/components/compose/OutboxBanner';
import ConnectionBanner from '~/components/ConnectionBanner';
import NotificationPrompt from '~/components/notifications/NotificationPrompt';
import PlanBanner from '~/components/PlanBanner';
import { isPurgedFolder } from '~/global/mail/folders';
import { useGetConnectionStatusQuery } from '~/store/queries/account';

import SyncProgress from './SyncProgress';
import { useMailActions } from './useMailActions';

/** The notices above the list of `folder`. A folder that `isFiltered` cannot be emptied, because it has hidden mail. */
export default function FolderBanners({ folder, hasRows, isFiltered }) {
    const { t } = useTranslation('mail');
    const mailActions = useMailActions();
    const { data: connectionStatus } = useGetConnectionStatusQuery();

    return (
        <>
            <ConnectionBanner offlineMessage={t('offline')} />
            <PlanBanner showsTrial={folder === 'inbox' && connectionStatus !== 'offline'} />
            <OutboxBanner />
            {folder === 'inbox' && hasRows && <NotificationPrompt />}
            <SyncProgress />
            {isPurgedFolder(folder) && hasRows && !isFiltered && (
                <Banner
                    icon="delete-clock-outline"
                    message={t('purge.notice')}
                    actionLabel={t('purge.action', { folder: t(`folders.${folder}`) })}
                    onAction={() => mailActions.emptyFolder(folder)}
                />
            )}
        </>
    );
}
