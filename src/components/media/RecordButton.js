import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import Icon from '~/components/Icon';
import { makeStyles, motion, radii, sizes } from '~/global/theme';
import { useServices } from '~/hooks/useServices';

const CANCEL_DISTANCE = 96;
const LOCK_DISTANCE = 64;
const PRESSED_SCALE = 1.15;
// The button appears where Send was, so the second tap of a double tap on Send would start a recording.
const ENABLE_DELAY_MS = 500;

/**
 * Each touch calls `onPress`, then one of `onRelease`, `onLock` (a slide up), `onCancel` (a slide to the left) and
 * `onInterrupt` (by the system).
 */
export default function RecordButton({ isDenied, onPress, onRelease, onLock, onCancel, onInterrupt }) {
    const { t } = useTranslation('media');
    const styles = useStyles();
    const { haptics } = useServices();
    const [isEnabled, setIsEnabled] = useState(false);
    // Null between touches and after a slide has ended the touch.
    const startPointRef = useRef(null);
    const offset = useSharedValue(0);
    const scale = useSharedValue(1);
    const position = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }, { scale: scale.get() }] }));

    useEffect(() => {
        const timer = setTimeout(() => setIsEnabled(true), ENABLE_DELAY_MS);
        return () => clearTimeout(timer);
    }, []);

    function startTouch({ nativeEvent: { pageX, pageY } }) {
        startPointRef.current = { pageX, pageY };
        scale.set(withTiming(PRESSED_SCALE, { duration: motion.fast }));
        haptics.playImpact();
        onPress();
    }

    function endTouch(onEnd) {
        if (startPointRef.current !== null) {
            startPointRef.current = null;
            offset.set(withTiming(0, { duration: motion.fast }));
            scale.set(withTiming(1, { duration: motion.fast }));
            onEnd();
        }
    }

    function trackTouch({ nativeEvent: { pageX, pageY } }) {
        if (startPointRef.current === null) {
            return;
        }
        const leftDistance = Math.max(startPointRef.current.pageX - pageX, 0);
        const isCancelled = leftDistance >= CANCEL_DISTANCE;
        offset.set(-leftDistance);
        if (isCancelled || startPointRef.current.pageY - pageY >= LOCK_DISTANCE) {
            haptics.playImpact();
            endTouch(isCancelled ? onCancel : onLock);
        }
    }

    function simulateTap() {
        onPress();
        onRelease();
    }

    return (
        <View
            accessible
            role="button"
            aria-label={t('voice.record')}
            aria-disabled={!isEnabled}
            accessibilityHint={t(isDenied ? 'voice.denied.title' : 'voice.recordHint')}
            accessibilityActions={[{ name: 'activate' }]}
            onAccessibilityAction={isEnabled ? simulateTap : undefined}
            onStartShouldSetResponder={() => isEnabled}
            onResponderTerminationRequest={() => false}
            onResponderGrant={startTouch}
            onResponderMove={trackTouch}
            onResponderRelease={() => endTouch(onRelease)}
            onResponderTerminate={() => endTouch(onInterrupt)}
        >
            <Animated.View style={[styles.button, isDenied && styles.deniedButton, position]}>
                <Icon
                    name={isDenied ? 'microphone-off' : 'microphone'}
                    color={isDenied ? 'onSurfaceVariant' : 'onPrimary'}
                />
            </Animated.View>
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    button: {
        alignItems: 'center',
        justifyContent: 'center',
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        borderRadius: radii.full,
        backgroundColor: colors.primary,
    },
    deniedButton: { backgroundColor: colors.surfaceVariant },
}));
