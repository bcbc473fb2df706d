import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, tones, useTheme } from '~/global/theme';
import { useWindowLayout } from '~/hooks/useWindowLayout';

import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const NEUTRAL_COLORS = { background: 'surface', message: 'onSurface', detail: 'onSurfaceVariant', highlight: 'primary' };

function getBannerColors(tone) {
    const { background, foreground } = tones[tone];
    return tone === 'neutral'
        ? NEUTRAL_COLORS
        : { background, message: foreground, detail: foreground, highlight: foreground };
}

/** A notice with either one action (`actionLabel`, `onAction`) or a press target of its own (`onPress`). */
export default function Banner({
    message,
    detail,
    icon,
    tone = 'neutral',
    actionLabel,
    onAction,
    onPress,
    isInline = false,
    style,
}) {
    const { colors } = useTheme();
    const isActionStacked = useWindowLayout().hasLargeText && Boolean(actionLabel);
    const bannerColors = getBannerColors(tone);
    const bannerStyle = [
        styles.banner,
        !isInline && styles.gutter,
        isActionStacked && styles.stackedBanner,
        { backgroundColor: colors[bannerColors.background] },
        style,
    ];
    const content = (
        <View style={[styles.content, !isActionStacked && styles.rowContent]}>
            {icon && <Icon name={icon} size={20} color={bannerColors.highlight} />}
            <View style={styles.texts}>
                <Text
                    variant="secondary"
                    weight={onPress || detail ? 'semibold' : 'regular'}
                    color={bannerColors.message}
                    role={tone === 'error' ? 'alert' : undefined}
                    aria-live="polite"
                >
                    {message}
                </Text>
                {Boolean(detail) && (
                    <Text variant="caption" color={bannerColors.detail}>
                        {detail}
                    </Text>
                )}
            </View>
        </View>
    );

    if (onPress) {
        return (
            <Touchable label={message} accessibilityHint={detail} onPress={onPress} style={bannerStyle}>
                {content}
                <Icon name="chevron-right" size={20} color={bannerColors.detail} />
            </Touchable>
        );
    }
    return (
        <View style={bannerStyle}>
            {content}
            {Boolean(actionLabel) && (
                <Touchable
                    label={actionLabel}
                    onPress={onAction}
                    style={[styles.action, isActionStacked && styles.stackedAction]}
                >
                    <Text variant="secondary" weight="semibold" color={bannerColors.highlight} align="center">
                        {actionLabel}
                    </Text>
                </Touchable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        minHeight: sizes.touchTarget,
        paddingHorizontal: 14,
        borderRadius: radii.card,
    },
    gutter: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
    stackedBanner: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
    content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    rowContent: { flex: 1 },
    texts: { flex: 1, paddingVertical: spacing.md },
    action: {
        justifyContent: 'center',
        maxWidth: '50%',
        minHeight: sizes.touchTarget,
        marginLeft: -spacing.md,
        marginRight: -14,
        paddingHorizontal: 14,
        borderRadius: radii.card,
    },
    stackedAction: { alignSelf: 'flex-end', maxWidth: '100%', marginTop: -spacing.md },
});
