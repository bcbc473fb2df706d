import { View } from 'react-native';

import { makeStyles, radii, spacing } from '~/global/theme';

import Icon from './Icon';
import Spinner from './Spinner';
import Text from './Text';
import Touchable from './Touchable';

/** The screen's main action, at the bottom right. A list under it needs `sizes.fabClearance` of bottom padding. */
export default function Fab({ icon, label, onPress, isBusy = false, style }) {
    const styles = useStyles();

    return (
        <View style={[styles.container, style]}>
            <Touchable label={label} aria-busy={isBusy} disabled={isBusy} onPress={onPress} style={styles.button}>
                {isBusy ? <Spinner color="onPrimary" /> : <Icon name={icon} color="onPrimary" />}
                <Text weight="semibold" color="onPrimary">
                    {label}
                </Text>
            </Touchable>
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    container: {
        position: 'absolute',
        right: spacing.lg,
        bottom: spacing.lg,
        borderRadius: radii.fab,
        backgroundColor: colors.primary,
        boxShadow: `0 4px 14px ${colors.dropShadow}`,
    },
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        minHeight: 56,
        paddingLeft: spacing.lg,
        paddingRight: 20,
        borderRadius: radii.fab,
    },
}));
