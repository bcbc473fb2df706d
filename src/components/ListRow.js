import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '~/global/theme';
import { useHasSpinner } from '~/hooks/useHasSpinner';
import { useWindowLayout } from '~/hooks/useWindowLayout';

import Icon from './Icon';
import Spinner from './Spinner';
import Text from './Text';
import Touchable from './Touchable';

export default function ListRow({
    title,
    subtitle,
    subtitleLineCount,
    icon,
    leading,
    value,
    trailing,
    onPress,
    onLongPress,
    isDestructive = false,
    hasChevron = Boolean(onPress) && !trailing && !isDestructive,
    isBusy = false,
    disabled = false,
    style,
    ...touchableProps
}) {
    const { hasLargeText } = useWindowLayout();
    const hasSpinner = useHasSpinner(isBusy);
    const rowStyle = [styles.row, disabled && styles.disabled, style];
    const hasValue = Boolean(value) || value === 0;
    const valueText = hasValue && (
        <Text variant="secondary" color="onSurfaceVariant" numberOfLines={1} style={!hasLargeText && styles.trailingValue}>
            {value}
        </Text>
    );
    const content = (
        <>
            {leading ?? (icon && <Icon name={icon} size={22} color={isDestructive ? 'error' : 'onSurfaceVariant'} />)}
            <View style={styles.titles}>
                <Text
                    weight="medium"
                    color={isDestructive ? 'error' : 'onSurface'}
                    align="left"
                    numberOfLines={hasLargeText ? 4 : 2}
                >
                    {title}
                </Text>
                {hasLargeText && valueText}
                {Boolean(subtitle) && (
                    <Text variant="secondary" color="onSurfaceVariant" align="left" numberOfLines={subtitleLineCount}>
                        {subtitle}
                    </Text>
                )}
            </View>
            {!hasLargeText && valueText}
            {hasSpinner ? <Spinner /> : trailing}
            {hasChevron && !hasSpinner && <Icon name="chevron-right" size={20} style={styles.chevron} />}
        </>
    );

    if (!onPress && !onLongPress) {
        return <View style={rowStyle}>{content}</View>;
    }
    return (
        <Touchable
            label={title}
            accessibilityHint={subtitle || undefined}
            aria-valuetext={hasValue ? String(value) : undefined}
            disabled={disabled || isBusy}
            onPress={onPress}
            onLongPress={onLongPress}
            style={rowStyle}
            {...touchableProps}
        >
            {content}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 14,
        minHeight: sizes.touchTarget,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
    },
    disabled: { opacity: 0.5 },
    titles: { flex: 1 },
    trailingValue: { maxWidth: '40%' },
    chevron: { marginLeft: -spacing.md, marginRight: -spacing.xs },
});
