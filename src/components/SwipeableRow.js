import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { makeStyles, maxFontScales, motion, spacing, tones, useTheme } from '~/global/theme';
import { useServices } from '~/hooks/useServices';

import Icon from './Icon';
import Text from './Text';

const ACTIVATION_DISTANCE = 16;
const TRIGGER_DISTANCE = 96;

/** Returns the props that offer swipe `actions` to screen readers. Spread them on the row's pressable element. */
export function getSwipeAccessibilityProps(actions) {
    const availableActions = actions.filter(Boolean);

    return {
        accessibilityActions: availableActions.map(({ label }) => ({ name: label, label })),
        onAccessibilityAction: event =>
            availableActions.find(({ label }) => label === event.nativeEvent.actionName)?.onTrigger(),
    };
}

/**
 * Triggers an action `{ icon, label, tone, onTrigger }` when the row is released past the threshold.
 * The row always returns to rest, so a recycled list cell carries no swipe state.
 */
export default function SwipeableRow({ swipeLeftAction, swipeRightAction, isEnabled = true, children }) {
    const styles = useStyles();
    const { haptics } = useServices();
    const offset = useSharedValue(0);
    const minOffset = swipeLeftAction ? -Infinity : 0;
    const maxOffset = swipeRightAction ? Infinity : 0;
    const playThresholdHaptic = () => haptics.playImpact();
    const triggerAction = releaseOffset => (releaseOffset < 0 ? swipeLeftAction : swipeRightAction).onTrigger();

    const panGesture = usePanGesture({
        enabled: isEnabled,
        activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
        failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
        onUpdate: event => {
            'worklet';
            const nextOffset = Math.min(Math.max(event.translationX, minOffset), maxOffset);
            if (Math.abs(nextOffset) >= TRIGGER_DISTANCE && Math.abs(offset.get()) < TRIGGER_DISTANCE) {
                scheduleOnRN(playThresholdHaptic);
            }
            offset.set(nextOffset);
        },
        onDeactivate: event => {
            'worklet';
            if (!event.canceled && Math.abs(offset.get()) >= TRIGGER_DISTANCE) {
                scheduleOnRN(triggerAction, offset.get());
            }
            offset.set(withTiming(0, { duration: motion.fast }));
        },
    });
    const rowPosition = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

    return (
        <View style={styles.container}>
            {swipeLeftAction && <ActionBackground action={swipeLeftAction} direction={-1} offset={offset} />}
            {swipeRightAction && <ActionBackground action={swipeRightAction} direction={1} offset={offset} />}
            <GestureDetector gesture={panGesture} touchAction="pan-y">
                <Animated.View style={[styles.row, rowPosition]}>{children}</Animated.View>
            </GestureDetector>
        </View>
    );
}

function ActionBackground({ action, direction, offset }) {
    const styles = useStyles();
    const { colors } = useTheme();
    const { background, foreground } = tones[action.tone ?? 'accent'];
    const placement = { backgroundColor: colors[background], alignItems: direction > 0 ? 'flex-start' : 'flex-end' };
    const visibility = useAnimatedStyle(() => ({
        opacity: Math.min(Math.max((offset.get() * direction) / TRIGGER_DISTANCE, 0), 1),
    }));

    return (
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, placement, visibility]}>
            <View style={styles.action}>
                <Icon name={action.icon} color={foreground} />
                <Text
                    variant="caption"
                    weight="semibold"
                    color={foreground}
                    align="center"
                    maxFontSizeMultiplier={maxFontScales.bar}
                >
                    {action.label}
                </Text>
            </View>
        </Animated.View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    container: { overflow: 'hidden' },
    row: { backgroundColor: colors.background },
    action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs, width: TRIGGER_DISTANCE },
}));
