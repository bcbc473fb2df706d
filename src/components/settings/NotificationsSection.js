import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import ListRow from '~/components/ListRow';
import ListSection from '~/components/ListSection';
import OptionRow from '~/components/OptionRow';
import SwitchRow from '~/components/SwitchRow';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { usePreference } from '~/hooks/usePreference';
import { useServices } from '~/hooks/useServices';
import { requestNotificationPermission, updateNotificationSettings } from '~/store/actions/notifications';
import { useGetNotificationSettingsQuery } from '~/store/queries/notifications';

const CONTENT_LEVELS = ['none', 'sender', 'preview'];

function DeliveryRows({ settings }) {
    const { t } = useTranslation('notifications');
    const { linking } = useServices();
    const dispatch = useDispatch();
    const request = useAsyncAction(() => dispatch(requestNotificationPermission()), { showsSnackbar: true });
    const update = useAsyncAction(changes => dispatch(updateNotificationSettings(changes)), { showsSnackbar: true });

    if (settings.permission === 'undetermined') {
        return (
            <ListRow icon="bell-outline" title={t('settings.undetermined')} isBusy={request.isBusy} onPress={request.run} />
        );
    }
    if (settings.permission === 'denied') {
        return (
            <ListRow
                icon="bell-off-outline"
                title={t('settings.denied')}
                subtitle={t('settings.deniedHint')}
                onPress={() => linking.openSettings()}
            />
        );
    }
    return (
        <>
            <SwitchRow
                icon="email-outline"
                title={t('settings.mail')}
                value={settings.isMailEnabled}
                onValueChange={isMailEnabled => update.run({ isMailEnabled })}
            />
            <SwitchRow
                icon="message-outline"
                title={t('settings.chat')}
                value={settings.isChatEnabled}
                onValueChange={isChatEnabled => update.run({ isChatEnabled })}
            />
        </>
    );
}

export default function NotificationsSection() {
    const { t } = useTranslation('notifications');
    const { data: settings } = useGetNotificationSettingsQuery();
    const [contentLevel, setContentLevel] = usePreference('notificationContent');

    return (
        <ListSection title={t('settings.title')} footer={t('settings.footer')}>
            {settings && <DeliveryRows settings={settings} />}
            <OptionRow
                icon="eye-outline"
                title={t('settings.content')}
                description={t('settings.contentHint')}
                options={CONTENT_LEVELS.map(level => ({ value: level, label: t(`settings.levels.${level}`) }))}
                value={contentLevel}
                onChange={setContentLevel}
            />
        </ListSection>
    );
}
