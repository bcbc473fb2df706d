import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import Icon from '~/components/Icon';
import { motion, spacing } from '~/global/theme';
import { useServices } from '~/hooks/useServices';

const ACTIVATION_DISTANCE = 14;
const TRIGGER_DISTANCE = 60;
const MAX_DISTANCE = 80;

/** Calls `onReply` when `children` are dragged toward the centre of the screen and released past the threshold. */
export default function SwipeToReply({ isOutgoing, isEnabled, onReply, style, children }) {
    const { haptics } = useServices();
    const distance = useSharedValue(0);
    const direction = isOutgoing ? -1 : 1;
    const playHaptic = () => haptics.playImpact();

    const gesture = usePanGesture({
        enabled: isEnabled,
        // Both bounds are set, so that a recycled row keeps none from the other direction.
        activeOffsetX: isOutgoing ? [-ACTIVATION_DISTANCE, MAX_DISTANCE] : [-MAX_DISTANCE, ACTIVATION_DISTANCE],
        failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
        onUpdate: ({ translationX }) => {
            'worklet';
            const nextDistance = Math.min(Math.max(translationX * direction, 0), MAX_DISTANCE);
            if (nextDistance >= TRIGGER_DISTANCE && distance.get() < TRIGGER_DISTANCE) {
                scheduleOnRN(playHaptic);
            }
            distance.set(nextDistance);
        },
        onDeactivate: ({ canceled }) => {
            'worklet';
            if (!canceled && distance.get() >= TRIGGER_DISTANCE) {
                scheduleOnRN(onReply);
            }
            distance.set(withTiming(0, { duration: motion.fast }));
        },
    });
    const contentPosition = useAnimatedStyle(() => ({ transform: [{ translateX: distance.get() * direction }] }));
    const iconVisibility = useAnimatedStyle(() => ({ opacity: Math.min(distance.get() / TRIGGER_DISTANCE, 1) }));

    return (
        <View>
            <Animated.View style={[styles.icon, isOutgoing ? styles.rightIcon : styles.leftIcon, iconVisibility]}>
                <Icon name="reply" color="primary" />
            </Animated.View>
            <GestureDetector gesture={gesture} touchAction="pan-y">
                <Animated.View style={[style, contentPosition]}>{children}</Animated.View>
            </GestureDetector>
        </View>
    );
}

const styles = StyleSheet.create({
    icon: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
    leftIcon: { left: spacing.xl },
    rightIcon: { right: spacing.xl },
});
