import { useTranslation } from 'react-i18next';

import ListSection from '~/components/ListSection';

import RouteRow from './RouteRow';

export default function AccountSection() {
    const { t } = useTranslation('settings');

    return (
        <ListSection title={t('account.title')}>
            <RouteRow routeName="Subscription" icon="star-four-points-outline" title={t('account.subscription')} />
            <RouteRow routeName="BlockedAddresses" icon="cancel" title={t('account.blockedAddresses')} />
            <RouteRow routeName="ServerVisibility" icon="eye-outline" title={t('serverVisibility.title')} />
            <RouteRow routeName="Export" icon="tray-arrow-down" title={t('account.export')} />
            <RouteRow routeName="DeleteAccount" icon="trash-can-outline" title={t('account.delete')} isDestructive />
        </ListSection>
    );
}
