import { formatCount } from '~/global/i18n/formatters';
import { makeStyles, radii, sizes, spacing } from '~/global/theme';

import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const CHIP_HEIGHT = 36;
const VERTICAL_HIT_SLOP = (sizes.touchTarget - CHIP_HEIGHT) / 2;

export default function Chip({ label, count, icon, iconColor, trailingIcon, isSelected = false, style, ...touchableProps }) {
    const styles = useStyles();
    const foreground = isSelected ? 'primary' : 'onSurfaceVariant';
    const text = count > 0 ? `${label} ${formatCount(count)}` : label;

    return (
        <Touchable
            label={text}
            aria-selected={isSelected}
            hitSlop={{ top: VERTICAL_HIT_SLOP, bottom: VERTICAL_HIT_SLOP }}
            style={[styles.chip, isSelected && styles.selectedChip, style]}
            {...touchableProps}
        >
            {icon && <Icon name={icon} size={16} color={iconColor ?? foreground} />}
            <Text
                variant="secondary"
                weight={isSelected ? 'semibold' : 'medium'}
                color={foreground}
                numberOfLines={1}
                style={styles.label}
            >
                {text}
            </Text>
            {trailingIcon && <Icon name={trailingIcon} size={18} color={foreground} style={styles.trailingIcon} />}
        </Touchable>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        minWidth: sizes.touchTarget,
        minHeight: CHIP_HEIGHT,
        paddingHorizontal: 14,
        borderRadius: radii.full,
        backgroundColor: colors.surface,
    },
    selectedChip: { backgroundColor: colors.primaryContainer },
    label: { flexShrink: 1 },
    trailingIcon: { marginRight: -6 },
}));
