import { View } from 'react-native';

import Icon from '~/components/Icon';
import Text from '~/components/Text';
import { makeStyles, radii, spacing } from '~/global/theme';

/** Replaces the bubble of a message whose content is gone or hidden. */
export default function MessagePlaceholder({ icon, label }) {
    const styles = useStyles();

    return (
        <View style={styles.placeholder}>
            <Icon name={icon} size={18} />
            <Text variant="secondary" color="onSurfaceVariant" style={styles.label}>
                {label}
            </Text>
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    placeholder: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: colors.outline,
        borderRadius: radii.bubble,
    },
    label: { flexShrink: 1 },
}));
