import { useTranslation } from 'react-i18next';

import Icon from '~/components/Icon';
import ListRow from '~/components/ListRow';
import ListSection from '~/components/ListSection';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useServices } from '~/hooks/useServices';
import { useGetConfigQuery } from '~/store/queries/account';

import RouteRow from './RouteRow';

export default function AccountSection() {
    const { t } = useTranslation('settings');
    const { linking } = useServices();
    const privacyPolicyUrl = useGetConfigQuery().data?.privacyPolicyUrl;
    const policyOpening = useAsyncAction(() => linking.openUrl(privacyPolicyUrl), { showsSnackbar: true });

    return (
        <ListSection title={t('account.title')}>
            <RouteRow routeName="Subscription" icon="star-four-points-outline" title={t('account.subscription')} />
            <RouteRow routeName="BlockedAddresses" icon="cancel" title={t('account.blockedAddresses')} />
            <RouteRow routeName="ServerVisibility" icon="eye-outline" title={t('serverVisibility.title')} />
            {Boolean(privacyPolicyUrl) && (
                <ListRow
                    role="link"
                    icon="file-document-outline"
                    title={t('account.privacyPolicy')}
                    trailing={<Icon name="open-in-new" size={18} />}
                    onPress={policyOpening.run}
                />
            )}
            <RouteRow routeName="Export" icon="tray-arrow-down" title={t('account.export')} />
            <RouteRow routeName="DeleteAccount" icon="trash-can-outline" title={t('account.delete')} isDestructive />
        </ListSection>
    );
}
