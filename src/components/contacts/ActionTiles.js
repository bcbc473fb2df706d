import { View } from 'react-native';

import Icon from '~/components/Icon';
import Spinner from '~/components/Spinner';
import Text from '~/components/Text';
import Touchable from '~/components/Touchable';
import { makeStyles, radii, spacing } from '~/global/theme';

/** A row of equal buttons. `actions` holds `{icon, label, onPress, isBusy}`; falsy entries are skipped. */
export default function ActionTiles({ actions }) {
    const styles = useStyles();

    return (
        <View style={styles.row}>
            {actions.filter(Boolean).map(({ icon, label, isBusy = false, onPress }) => (
                <Touchable
                    key={label}
                    label={label}
                    aria-busy={isBusy}
                    disabled={isBusy}
                    onPress={() => onPress()}
                    style={styles.tile}
                >
                    <View style={styles.icon}>{isBusy ? <Spinner /> : <Icon name={icon} color="primary" />}</View>
                    <Text variant="caption" weight="semibold" align="center">
                        {label}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    row: { flexDirection: 'row', gap: spacing.sm },
    tile: {
        flex: 1,
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: 2,
        paddingVertical: spacing.md,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
    },
    icon: { justifyContent: 'center', height: 24 },
}));
