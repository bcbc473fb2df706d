import { ScrollView, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import ConnectionBanner from '~/components/ConnectionBanner';
import Header from '~/components/Header';
import Screen from '~/components/Screen';
import AccountSection from '~/components/settings/AccountSection';
import AppearanceSection from '~/components/settings/AppearanceSection';
import ChatPrivacySection from '~/components/settings/ChatPrivacySection';
import LocalMediaSection from '~/components/settings/LocalMediaSection';
import MailSection from '~/components/settings/MailSection';
import NotificationsSection from '~/components/settings/NotificationsSection';
import SecuritySection from '~/components/settings/SecuritySection';
import StorageCard from '~/components/StorageCard';
import Text from '~/components/Text';
import { spacing } from '~/global/theme';

import appConfig from '../../../app.json';

export default function SettingsScreen({ navigation }) {
    const { t } = useTranslation('settings');

    return (
        <Screen>
            <Header title={t('title')} />
            <ConnectionBanner offlineMessage={t('offline')} style={styles.banner} />
            <ScrollView contentContainerStyle={styles.content}>
                <StorageCard onPress={() => navigation.navigate('Subscription')} />
                <SecuritySection />
                <ChatPrivacySection />
                <AppearanceSection />
                <MailSection />
                <NotificationsSection />
                <LocalMediaSection />
                <AccountSection />
                <Text variant="caption" color="onSurfaceVariant" align="center">
                    {t('version', { version: appConfig.expo.version })}
                </Text>
            </ScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    banner: { marginBottom: spacing.md },
    content: { gap: 20, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
