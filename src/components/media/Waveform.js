import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '~/global/theme';

export const BAR_PITCH = 6;

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 24;

/** Draws `levels` from 0 to 1 as bars. Those before the fraction `progress` take the accent colour. */
export default function Waveform({ levels, progress, bubbleColors }) {
    const { colors } = useTheme();
    const playedStyle = { backgroundColor: colors[bubbleColors.accent] };
    const remainingStyle = { backgroundColor: colors[bubbleColors.secondaryText], opacity: 0.6 };

    return (
        <View style={styles.bars}>
            {levels.map((level, index) => (
                <View
                    key={index}
                    style={[
                        styles.bar,
                        { height: Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT) },
                        index / levels.length < progress ? playedStyle : remainingStyle,
                    ]}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    bars: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'flex-end',
        height: 32,
        overflow: 'hidden',
    },
    bar: { width: BAR_PITCH / 2, marginLeft: BAR_PITCH / 2, borderRadius: radii.full },
});
