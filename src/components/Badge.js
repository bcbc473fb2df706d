import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, useTheme } from '~/global/theme';

import Icon from './Icon';
import Text from './Text';

export default function Badge({ label, icon, tone = 'neutral', style }) {
    const { colors } = useTheme();
    const { background, foreground } = tones[tone];

    return (
        <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
            {icon && <Icon name={icon} size={14} color={foreground} />}
            <Text variant="caption" weight="semibold" color={foreground} numberOfLines={1} style={styles.label}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xs,
        borderRadius: radii.badge,
    },
    label: { flexShrink: 1 },
});
