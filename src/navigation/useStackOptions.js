import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { motion } from '~/global/theme';

const TRANSITION = { animation: 'timing', config: { duration: motion.standard } };

/** Returns the screen options of both stacks. Each screen draws its own header. */
export function useStackOptions() {
    const isMotionReduced = useReducedMotion();

    return {
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'slide_from_right',
        transitionSpec: { open: TRANSITION, close: TRANSITION },
        // A detached screen can get `display: none`, which resets the scroll offset of its list.
        detachPreviousScreen: false,
        cardStyle: styles.card,
    };
}

const styles = StyleSheet.create({
    card: { flex: 1 },
});
