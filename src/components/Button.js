import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, useTheme } from '~/global/theme';
import { useHasSpinner } from '~/hooks/useHasSpinner';

import Icon from './Icon';
import Spinner from './Spinner';
import Text from './Text';
import Touchable from './Touchable';

const SMALL_HEIGHT = 40;
const VARIANTS = {
    primary: { background: 'primary', foreground: 'onPrimary' },
    secondary: { background: 'surfaceVariant', foreground: 'onSurface' },
    tonal: { background: 'primaryContainer', foreground: 'primary' },
    danger: { background: 'error', foreground: 'onError' },
    text: { background: 'transparent', foreground: 'primary' },
    dangerText: { background: 'transparent', foreground: 'error' },
};

/** Paper's own button truncates its label at large text sizes; this one wraps. While `isBusy` it ignores presses. */
export default function Button({
    label,
    variant = 'primary',
    size = 'regular',
    icon,
    trailingIcon,
    isBusy = false,
    disabled = false,
    style,
    ...touchableProps
}) {
    const { colors } = useTheme();
    const hasSpinner = useHasSpinner(isBusy);
    const isFilled = VARIANTS[variant].background !== 'transparent';
    const isSmall = size === 'small';
    const foreground = disabled ? 'onSurfaceDisabled' : VARIANTS[variant].foreground;
    const background = disabled && isFilled ? 'surfaceDisabled' : VARIANTS[variant].background;
    const iconSize = isSmall ? 18 : 20;

    return (
        <Touchable
            label={label}
            aria-busy={isBusy}
            disabled={disabled || isBusy}
            hitSlop={isSmall ? (sizes.touchTarget - SMALL_HEIGHT) / 2 : undefined}
            style={[
                styles.button,
                !isFilled && styles.textButton,
                isSmall && styles.smallButton,
                { backgroundColor: colors[background] },
                style,
            ]}
            {...touchableProps}
        >
            {hasSpinner ? <Spinner color={foreground} /> : icon && <Icon name={icon} size={iconSize} color={foreground} />}
            <Text
                variant={isFilled && !isSmall ? 'body' : 'secondary'}
                weight="semibold"
                color={foreground}
                align="center"
                style={styles.label}
            >
                {label}
            </Text>
            {trailingIcon && !hasSpinner && <Icon name={trailingIcon} size={iconSize} color={foreground} />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        minHeight: sizes.button,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.xs,
        borderRadius: radii.full,
    },
    textButton: { minHeight: sizes.touchTarget },
    smallButton: { minHeight: SMALL_HEIGHT },
    label: { flexShrink: 1 },
});
