import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Text from '~/components/Text';
import { makeStyles, spacing } from '~/global/theme';

/** It shows no count, because messages keep arriving below it while the chat is open. */
export default function UnreadDivider() {
    const { t } = useTranslation('chat');
    const styles = useStyles();

    return (
        <View style={styles.divider}>
            <View style={styles.line} />
            <Text variant="caption" weight="semibold" color="primary">
                {t('timeline.newMessages')}
            </Text>
            <View style={styles.line} />
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    divider: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.md,
        paddingTop: spacing.xs,
        paddingBottom: 10,
    },
    line: { flex: 1, height: 1, backgroundColor: colors.outlineVariant },
}));
