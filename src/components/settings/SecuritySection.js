import { useTranslation } from 'react-i18next';

import ListSection from '~/components/ListSection';
import { useGetAccountQuery } from '~/store/queries/account';
import { useGetDevicesQuery } from '~/store/queries/security';

import RouteRow from './RouteRow';

export default function SecuritySection() {
    const { t } = useTranslation('security');
    const { data: account } = useGetAccountQuery();
    const { data: devices } = useGetDevicesQuery();

    return (
        <ListSection title={t('title')}>
            <RouteRow routeName="ChangePassword" icon="form-textbox-password" title={t('changePassword.title')} />
            <RouteRow
                routeName="TwoFactor"
                icon="shield-key-outline"
                title={t('twoFactor.title')}
                value={account && t(account.totpEnabled ? 'states.on' : 'states.off')}
            />
            <RouteRow routeName="NewRecoveryCode" icon="lifebuoy" title={t('newRecoveryCode.title')} />
            <RouteRow routeName="Devices" icon="cellphone" title={t('devices.title')} value={devices?.length} />
        </ListSection>
    );
}
