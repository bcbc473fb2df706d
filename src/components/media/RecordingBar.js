import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { getBubbleColors } from '~/components/chat/bubbleColors';
import Icon from '~/components/Icon';
import IconButton from '~/components/IconButton';
import Text from '~/components/Text';
import { formatDuration } from '~/global/i18n/formatters';
import { RECENT_LEVEL_COUNT } from '~/global/media/voiceRecorder';
import { makeStyles, radii, sizes, spacing } from '~/global/theme';

import PlayButton from './PlayButton';
import { useVoiceTrack } from './useVoiceTrack';
import Waveform from './Waveform';
import WaveformSlider from './WaveformSlider';

// The field has the background of an incoming bubble.
const FIELD_COLORS = getBubbleColors(false);
const SILENT_LEVELS = Array(RECENT_LEVEL_COUNT).fill(0);

function RecordingPreview({ attachment }) {
    const styles = useStyles();
    const track = useVoiceTrack(attachment);

    return (
        <View style={[styles.field, styles.previewField]}>
            <PlayButton isPlaying={track.isPlaying} bubbleColors={FIELD_COLORS} onPress={track.toggle} />
            <WaveformSlider track={track} bubbleColors={FIELD_COLORS} />
            <Text variant="secondary" color="onSurfaceVariant" style={[styles.time, styles.previewTime]}>
                {formatDuration((attachment.durationMs * (1 - track.progress)) / 1000)}
            </Text>
        </View>
    );
}

function ActiveRecording({ recorder: { status, durationMs, recentLevels }, onStop }) {
    const { t } = useTranslation('media');
    const styles = useStyles();

    return (
        <View style={[styles.field, styles.recordingField]}>
            <Icon name="record" size={18} color="error" label={t('voice.recording')} />
            <Text weight="medium" style={styles.time}>
                {formatDuration(Math.floor(durationMs / 1000))}
            </Text>
            {status === 'holding' ? (
                <View style={styles.hint}>
                    <Icon name="chevron-left" size={20} />
                    <Text variant="secondary" color="onSurfaceVariant" numberOfLines={1}>
                        {t('voice.slideToCancel')}
                    </Text>
                </View>
            ) : (
                <>
                    <Waveform
                        levels={[...SILENT_LEVELS, ...recentLevels].slice(-RECENT_LEVEL_COUNT)}
                        progress={1}
                        bubbleColors={FIELD_COLORS}
                    />
                    <IconButton
                        icon="stop-circle-outline"
                        size={28}
                        color="error"
                        label={t('voice.stop')}
                        onPress={onStop}
                    />
                </>
            )}
        </View>
    );
}

/** Replaces the composer's field while `recorder`, the recorder's state, is not idle. */
export default function RecordingBar({ recorder, onStop, onDiscard, style }) {
    const { t } = useTranslation('media');
    const styles = useStyles();

    return (
        <View style={[styles.bar, style]}>
            {recorder.status !== 'holding' && (
                <IconButton
                    icon="trash-can-outline"
                    variant="surface"
                    color="error"
                    label={t('voice.discard')}
                    onPress={onDiscard}
                />
            )}
            {recorder.attachment ? (
                <RecordingPreview attachment={recorder.attachment} />
            ) : (
                <ActiveRecording recorder={recorder} onStop={onStop} />
            )}
        </View>
    );
}

const useStyles = makeStyles(({ colors }) => ({
    bar: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, backgroundColor: colors.background },
    field: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        minHeight: sizes.touchTarget,
        borderRadius: radii.full,
        backgroundColor: colors.surfaceVariant,
    },
    recordingField: { paddingLeft: spacing.md },
    previewField: { paddingRight: spacing.md },
    time: { marginRight: 2, fontVariant: ['tabular-nums'] },
    previewTime: { marginLeft: spacing.sm },
    hint: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
}));
