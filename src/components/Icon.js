import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';

import { useTheme } from '~/global/theme';

/** Screen readers skip an icon that has no `label`. */
export default function Icon({ name, size = 24, color = 'onSurfaceVariant', label, style }) {
    const { colors } = useTheme();
    const accessibilityProps = label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true, accessible: false };

    return (
        <MaterialDesignIcons
            name={name}
            size={size}
            color={colors[color]}
            style={[{ lineHeight: size }, style]}
            {...accessibilityProps}
        />
    );
}
