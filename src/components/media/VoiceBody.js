import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import Badge from '~/components/Badge';
import { getBubbleColors } from '~/components/chat/bubbleColors';
import MessageMeta from '~/components/chat/MessageMeta';
import Text from '~/components/Text';
import Touchable from '~/components/Touchable';
import { getVoiceFile } from '~/global/media/voiceTracks';
import { radii, sizes, spacing } from '~/global/theme';

import PlayButton from './PlayButton';
import TransferButton from './TransferButton';
import { useMediaTransfer } from './useMediaTransfer';
import { useMediaWidth } from './useMediaWidth';
import { useVoiceTrack } from './useVoiceTrack';
import WaveformSlider from './WaveformSlider';

const RATE_HIT_SLOP = { top: 10, bottom: 10 };

export default function VoiceBody({ message, status, pressableProps }) {
    const { t } = useTranslation('media');
    const width = useMediaWidth();
    const { transfer, download, cancel } = useMediaTransfer(message, status);
    const file = getVoiceFile(message);
    const track = useVoiceTrack(file);
    const bubbleColors = getBubbleColors(message.isOutgoing);

    async function togglePlayback() {
        if (status.isLocal(file) || (await download())) {
            track.toggle();
        }
    }

    return (
        <View style={[styles.body, { width }]}>
            {transfer ? (
                <TransferButton transfer={transfer} color={bubbleColors.accent} onCancel={cancel} />
            ) : (
                <PlayButton
                    {...pressableProps}
                    accessibilityHint={track.timeText}
                    isPlaying={track.isPlaying}
                    bubbleColors={bubbleColors}
                    onPress={togglePlayback}
                />
            )}
            <View style={styles.details}>
                <View style={styles.row}>
                    <WaveformSlider track={track} bubbleColors={bubbleColors} />
                    {track.isLoaded && (
                        <Touchable
                            label={t('voice.rate', { rate: track.rate })}
                            hitSlop={RATE_HIT_SLOP}
                            onPress={track.changeRate}
                            style={styles.rateButton}
                        >
                            <Badge tone="accent" label={`${track.rate}×`} style={styles.rateBadge} />
                        </Touchable>
                    )}
                </View>
                <View style={[styles.row, styles.footer]}>
                    <Text variant="caption" color={bubbleColors.secondaryText}>
                        {[track.timeText, !transfer && status.timeLeftText].filter(Boolean).join(' · ')}
                    </Text>
                    <MessageMeta message={message} />
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    body: { flexDirection: 'row', alignItems: 'center', gap: 6, padding: 6, paddingRight: spacing.md },
    details: { flex: 1 },
    row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.xs },
    footer: { flexWrap: 'wrap', paddingLeft: spacing.xs },
    rateButton: { justifyContent: 'center', minWidth: sizes.touchTarget, minHeight: 28, borderRadius: radii.badge },
    rateBadge: { alignSelf: 'flex-end' },
});
