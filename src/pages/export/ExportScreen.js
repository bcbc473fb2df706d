import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Banner from '~/components/Banner';
import ConnectionBanner from '~/components/ConnectionBanner';
import ExportCard from '~/components/export/ExportCard';
import LockedVaultCard from '~/components/export/LockedVaultCard';
import FormScreen from '~/components/FormScreen';
import Header from '~/components/Header';
import Text from '~/components/Text';
import { spacing } from '~/global/theme';
import { useGetVaultStatusQuery } from '~/store/queries/vault';

export default function ExportScreen() {
    const { t } = useTranslation('export');
    const { data: vaultStatus } = useGetVaultStatusQuery();
    const [wasUnlockedForExport, setWasUnlockedForExport] = useState(false);

    return (
        <FormScreen
            header={
                <>
                    <Header title={t('title')} />
                    <ConnectionBanner offlineMessage={t('offline')} />
                </>
            }
        >
            <View style={styles.content}>
                <Banner
                    isInline
                    tone="warning"
                    icon="lock-open-variant-outline"
                    message={t('warning')}
                    detail={t('warningDetail')}
                />
                <ExportCard category="mail" />
                <ExportCard category="chats" />
                <ExportCard category="contacts" />
                <ExportCard category="aliases" />
                {vaultStatus === 'unlocked' && <ExportCard category="vault" startsOnMount={wasUnlockedForExport} />}
                {vaultStatus === 'locked' && <LockedVaultCard onUnlock={() => setWasUnlockedForExport(true)} />}
                <Text variant="secondary" color="onSurfaceVariant" style={styles.footer}>
                    {t('footer')}
                </Text>
            </View>
        </FormScreen>
    );
}

const styles = StyleSheet.create({
    content: { gap: spacing.md, marginHorizontal: spacing.lg - spacing.xl },
    footer: { paddingHorizontal: spacing.xs },
});
