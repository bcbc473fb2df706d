import { StyleSheet } from 'react-native';

import { radii, sizes, useTheme } from '~/global/theme';
import { useHasSpinner } from '~/hooks/useHasSpinner';

import Icon from './Icon';
import Spinner from './Spinner';
import Touchable from './Touchable';

const VARIANTS = {
    plain: { background: 'transparent', foreground: 'onSurface' },
    filled: { background: 'primary', foreground: 'onPrimary' },
    tonal: { background: 'primaryContainer', foreground: 'primary' },
    surface: { background: 'surfaceVariant', foreground: 'onSurface' },
};

export default function IconButton({
    icon,
    variant = 'plain',
    color,
    size = 24,
    isBusy = false,
    disabled = false,
    style,
    ...touchableProps
}) {
    const { colors } = useTheme();
    const hasSpinner = useHasSpinner(isBusy);
    const foreground = color ?? VARIANTS[variant].foreground;

    return (
        <Touchable
            aria-busy={isBusy}
            disabled={disabled || isBusy}
            style={[
                styles.button,
                { backgroundColor: colors[VARIANTS[variant].background] },
                disabled && styles.disabled,
                style,
            ]}
            {...touchableProps}
        >
            {hasSpinner ? <Spinner color={foreground} /> : <Icon name={icon} size={size} color={foreground} />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        alignItems: 'center',
        justifyContent: 'center',
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        borderRadius: radii.full,
    },
    disabled: { opacity: 0.4 },
});
