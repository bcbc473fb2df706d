import { useContext, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { composerStyles } from '~/components/chat/composerStyles';
import { useFileErrorSnackbar } from '~/components/files/useFileErrorSnackbar';
import IconButton from '~/components/IconButton';
import { IDLE_RECORDER_STATE } from '~/global/media/voiceRecorder';
import { spacing } from '~/global/theme';
import { useConfirm } from '~/hooks/useConfirm';
import { createVoiceRecorder } from '~/store/actions/media';

import RecordButton from './RecordButton';
import RecordingBar from './RecordingBar';
import { useMicrophoneDenial } from './useMicrophoneDenial';
import { useStateMachine } from './useStateMachine';
import { VoicePlaybackContext } from './VoicePlaybackProvider';

/**
 * The composer's row: `children`, which a recording covers, then `sendButton` or, without one, the microphone.
 * A new `recordButtonKey` restarts the delay before the microphone accepts a press.
 */
export default function VoiceInputRow({ sendButton, recordButtonKey, onSend, children }) {
    const { t } = useTranslation('media');
    const navigation = useNavigation();
    const confirm = useConfirm();
    const showError = useFileErrorSnackbar();
    const { playback, dispatchPlayback } = useContext(VoicePlaybackContext);
    const { isDenied, handlePermissionDenial } = useMicrophoneDenial();
    const [recorder, getRecorder] = useStateMachine(createVoiceRecorder, IDLE_RECORDER_STATE, {
        onSend: attachment => onSend({ kind: 'voice', files: [attachment] }),
        onError: error => (error.code === 'microphone_denied' ? handlePermissionDenial() : showError(error)),
    });
    const isIdle = recorder.status === 'idle';

    useEffect(() => navigation.addListener('blur', () => getRecorder().stop()), [navigation, getRecorder]);
    useEffect(() => {
        // On iOS, playback takes the audio session, and the rest of the recording would be silent.
        if (!playback.isPaused) {
            getRecorder().stop();
        }
    }, [playback.isPaused, getRecorder]);
    usePreventRemove(!isIdle, async ({ data }) => {
        await getRecorder().stop();
        const texts = { title: t('voice.leaveTitle'), message: t('review.discardMessage') };
        if (await confirm({ ...texts, confirmLabel: t('actions.discard') })) {
            navigation.dispatch(data.action);
        }
    });

    function startRecording() {
        dispatchPlayback({ type: 'paused' });
        getRecorder().press();
    }

    function renderButton() {
        if (['locked', 'preview'].includes(recorder.status)) {
            return (
                <IconButton
                    icon="send"
                    variant="filled"
                    size={22}
                    label={t('voice.send')}
                    onPress={() => getRecorder().send()}
                />
            );
        }
        if (isIdle && sendButton) {
            return sendButton;
        }
        return (
            <RecordButton
                key={recordButtonKey}
                isDenied={isDenied}
                onPress={startRecording}
                onRelease={() => getRecorder().release()}
                onLock={() => getRecorder().lock()}
                onCancel={() => getRecorder().discard()}
                onInterrupt={() => getRecorder().stop()}
            />
        );
    }

    return (
        <View style={composerStyles.inputRow}>
            <View style={styles.inputArea}>
                {/* The field stays mounted: closing the keyboard would move the button from under the finger. */}
                <View aria-hidden={!isIdle} style={styles.inputs}>
                    {children}
                </View>
                {!isIdle && (
                    <RecordingBar
                        recorder={recorder}
                        onStop={() => getRecorder().stop()}
                        onDiscard={() => getRecorder().discard()}
                        style={StyleSheet.absoluteFill}
                    />
                )}
            </View>
            {renderButton()}
        </View>
    );
}

const styles = StyleSheet.create({
    inputArea: { flex: 1 },
    inputs: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
});
