import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Banner from '~/components/Banner';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useConfirm } from '~/hooks/useConfirm';
import { requestNotificationPermission, updateNotificationSettings } from '~/store/actions/notifications';
import { useGetNotificationSettingsQuery } from '~/store/queries/notifications';

/** Offers notifications above a list of messages until the user answers. The system prompt follows only a yes. */
export default function NotificationPrompt() {
    const { t } = useTranslation('notifications');
    const dispatch = useDispatch();
    const confirm = useConfirm();
    const { data: settings } = useGetNotificationSettingsQuery();

    async function promptForPermission() {
        const isAccepted = await confirm({
            title: t('prompt.title'),
            message: t('prompt.message'),
            confirmLabel: t('prompt.confirm'),
            cancelLabel: t('prompt.cancel'),
            isDestructive: false,
        });
        await dispatch(
            isAccepted ? requestNotificationPermission() : updateNotificationSettings({ isPromptAnswered: true }),
        );
    }

    const prompt = useAsyncAction(promptForPermission, { showsSnackbar: true });

    if (settings?.permission !== 'undetermined' || settings.isPromptAnswered) {
        return null;
    }
    return <Banner icon="bell-outline" message={t('prompt.banner')} onPress={prompt.run} />;
}
