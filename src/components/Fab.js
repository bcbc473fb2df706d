import { useContext } from 'react';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { makeStyles, motion, radii, sizes, spacing } from '~/global/theme';
import { useHasSpinner } from '~/hooks/useHasSpinner';
import { SnackbarVisibilityContext } from '~/hooks/useSnackbar';

import Icon from './Icon';
import Spinner from './Spinner';
import Text from './Text';
import Touchable from './Touchable';

/** The screen's main action, at the bottom right. A list under it needs `sizes.fabClearance` of bottom padding. */
export default function Fab({ icon, label, onPress, isBusy = false, style }) {
    const styles = useStyles();
    const hasSpinner = useHasSpinner(isBusy);
    // Without a tab bar the button already sits below the snackbar.
    const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
    const offsetY = useContext(SnackbarVisibilityContext) && isAboveTabBar ? -sizes.snackbarClearance : 0;
    const position = useAnimatedStyle(() => ({
        transform: [{ translateY: withTiming(offsetY, { duration: motion.fast }) }],
    }));

    return (
        <Animated.View style={[styles.container, position, style]}>
            <Touchable label={label} aria-busy={isBusy} disabled={isBusy} onPress={onPress} style={styles.button}>
                {hasSpinner ? <Spinner color="onPrimary" /> : <Icon name={icon} color="onPrimary" />}
                <Text weight="semibold" color="onPrimary">
                    {label}
                </Text>
            </Touchable>
        </Animated.View>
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
