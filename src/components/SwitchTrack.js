import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { makeStyles, motion, radii, spacing } from '~/global/theme';

const TRACK_WIDTH = 46;
const THUMB_SIZE = 20;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * spacing.xs;

/** The drawing of a Material 3 switch, which Paper lacks. `Switch` and `SwitchRow` handle the presses. */
export default function SwitchTrack({ value }) {
    const styles = useStyles();
    const thumbPosition = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: motion.fast }) }],
    }));

    return (
        <View style={[styles.track, value && styles.checkedTrack]}>
            <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbPosition]} />
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    track: { width: TRACK_WIDTH, padding: spacing.xs, borderRadius: radii.full, backgroundColor: colors.outlineVariant },
    checkedTrack: { backgroundColor: colors.primary },
    thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.full, backgroundColor: colors.onSurfaceVariant },
    checkedThumb: { backgroundColor: colors.onPrimary },
}));
