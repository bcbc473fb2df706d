import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';

import { MAX_WAVEFORM_LEVEL, resampleWaveform } from '~/global/media/waveform';

import Waveform, { BAR_PITCH } from './Waveform';

// Shorter than the distance of swipe to reply, so a drag on the waveform scrubs.
const ACTIVATION_DISTANCE = 6;
const MAX_TAP_DURATION_MS = 250;
const SEEK_STEPS = { increment: 0.1, decrement: -0.1 };

/** The waveform of `track`, from `useVoiceTrack`. A tap or a drag seeks. */
export default function WaveformSlider({ track, bubbleColors }) {
    const { t } = useTranslation('media');
    const [width, setWidth] = useState(1);
    const levels = resampleWaveform(track.waveform, Math.floor(width / BAR_PITCH)).map(level => level / MAX_WAVEFORM_LEVEL);
    const seekToTouch = ({ x }) => track.seek(x / width);

    const panGesture = usePanGesture({
        runOnJS: true,
        activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
        failOffsetY: [-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE],
        onUpdate: seekToTouch,
    });
    const tapGesture = useTapGesture({ runOnJS: true, maxDuration: MAX_TAP_DURATION_MS, onActivate: seekToTouch });
    const gesture = useCompetingGestures(panGesture, tapGesture);

    return (
        <View
            accessible
            role="slider"
            aria-label={t('voice.position')}
            aria-valuetext={track.timeText}
            accessibilityActions={Object.keys(SEEK_STEPS).map(name => ({ name }))}
            onAccessibilityAction={event => track.seek(track.progress + SEEK_STEPS[event.nativeEvent.actionName])}
            onLayout={event => setWidth(event.nativeEvent.layout.width)}
            style={styles.slider}
        >
            <GestureDetector gesture={gesture} touchAction="pan-y">
                <View collapsable={false} style={styles.touchArea}>
                    <Waveform levels={levels} progress={track.progress} bubbleColors={bubbleColors} />
                </View>
            </GestureDetector>
        </View>
    );
}

const styles = StyleSheet.create({
    slider: { flex: 1 },
    touchArea: { flexDirection: 'row' },
});
