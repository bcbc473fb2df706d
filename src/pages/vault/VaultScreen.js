import { useCallback, useRef } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ConnectionBanner from '~/components/ConnectionBanner';
import ErrorState from '~/components/ErrorState';
import Header from '~/components/Header';
import Screen from '~/components/Screen';
import SkeletonRows from '~/components/SkeletonRows';
import VaultContents from '~/components/vault/VaultContents';
import VaultSetupForm from '~/components/vault/VaultSetupForm';
import VaultUnlockForm from '~/components/vault/VaultUnlockForm';
import { useGetVaultStatusQuery } from '~/store/queries/vault';

export default function VaultScreen() {
    const { t } = useTranslation('vault');
    const { data: status, error, refetch } = useGetVaultStatusQuery();
    const header = <Header leading="menu" title={t('title')} />;
    const unlockFormRef = useRef(null);
    const hasStatus = status !== undefined && status !== 'syncing';

    // It does not depend on `status`, so that pressing Lock does not open the keyboard over the tab bar.
    useFocusEffect(
        useCallback(() => {
            if (hasStatus) {
                unlockFormRef.current?.focus();
            }
        }, [hasStatus]),
    );

    switch (status) {
        case 'unlocked':
            return <VaultContents />;
        case 'locked':
            return <VaultUnlockForm ref={unlockFormRef} header={header} />;
        case 'uninitialized':
            return <VaultSetupForm isTab header={header} />;
        default:
            return (
                <Screen isTab>
                    {header}
                    <ConnectionBanner />
                    {error ? <ErrorState error={error} area="vault" onRetry={refetch} /> : <SkeletonRows hasTiles />}
                </Screen>
            );
    }
}
