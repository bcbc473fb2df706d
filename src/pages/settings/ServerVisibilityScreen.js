import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import FeatureRow from '~/components/FeatureRow';
import Header from '~/components/Header';
import ListSection from '~/components/ListSection';
import Screen from '~/components/Screen';
import Text from '~/components/Text';
import { spacing } from '~/global/theme';

const GROUPS = [
    {
        name: 'hidden',
        tone: 'accent',
        icons: { messages: 'email-lock-outline', vault: 'safe-square-outline', secrets: 'key-outline' },
    },
    {
        name: 'stored',
        tone: 'neutral',
        icons: {
            addresses: 'at',
            mail: 'email-outline',
            chats: 'message-text-outline',
            plan: 'database-outline',
            devices: 'cellphone',
        },
    },
    {
        name: 'transient',
        tone: 'warning',
        icons: { externalMail: 'email-open-outline', images: 'image-outline', ipAddress: 'web' },
    },
];

export default function ServerVisibilityScreen() {
    const { t } = useTranslation('settings', { keyPrefix: 'serverVisibility' });

    return (
        <Screen>
            <Header title={t('title')} />
            <ScrollView contentContainerStyle={styles.content}>
                <Text color="onSurfaceVariant" style={styles.description}>
                    {t('description')}
                </Text>
                {GROUPS.map(({ name, tone, icons }) => (
                    <ListSection key={name} title={t(`${name}.title`)}>
                        <View style={styles.items}>
                            {Object.entries(icons).map(([item, icon]) => (
                                <FeatureRow
                                    key={item}
                                    icon={icon}
                                    tone={tone}
                                    title={t(`${name}.${item}.title`)}
                                    description={t(`${name}.${item}.description`)}
                                />
                            ))}
                        </View>
                    </ListSection>
                ))}
            </ScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { gap: spacing.xl, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
    description: { paddingHorizontal: spacing.xs },
    items: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
