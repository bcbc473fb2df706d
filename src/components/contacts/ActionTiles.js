import { View } from 'react-native';

import Icon from '~/components/Icon';
import Spinner from '~/components/Spinner';
import Text from '~/components/Text';
import Touchable from '~/components/Touchable';
import { makeStyles, radii, spacing } from '~/global/theme';
import { useHasSpinner } from '~/hooks/useHasSpinner';

/** A row of equal buttons. `actions` holds `{icon, label, onPress, isBusy}`; falsy entries are skipped. */
export default function ActionTiles({ actions }) {
    const styles = useStyles();

    return (
        <View style={styles.row}>
            {actions.filter(Boolean).map(action => (
                <ActionTile key={action.label} {...action} />
            ))}
        </View>
    );
}

function ActionTile({ icon, label, isBusy = false, onPress }) {
    const styles = useStyles();
    const hasSpinner = useHasSpinner(isBusy);

    return (
        <Touchable label={label} aria-busy={isBusy} disabled={isBusy} onPress={() => onPress()} style={styles.tile}>
            <View style={styles.icon}>{hasSpinner ? <Spinner /> : <Icon name={icon} color="primary" />}</View>
            <Text variant="caption" weight="semibold" align="center">
                {label}
            </Text>
        </Touchable>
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
