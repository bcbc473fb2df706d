import { createContext, useEffect, useEffectEvent, useReducer, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useDecryptedUri } from '~/components/files/useDecryptedUri';
import { getErrorText } from '~/global/i18n/errorText';
import { reportBackgroundError } from '~/global/logger';
import { getPositionMs, INITIAL_PLAYBACK, isLoaded, reducePlayback } from '~/global/media/playback';
import { useServices } from '~/hooks/useServices';
import { useSnackbar } from '~/hooks/useSnackbar';
import { findNextVoiceFile } from '~/store/actions/media';
import { useHasLocalFileQuery } from '~/store/queries/files';

export const VoicePlaybackContext = createContext(null);

function VoicePlayer({ playerRef, playback, dispatchPlayback }) {
    const { t } = useTranslation('media');
    const { MediaPlayer } = useServices();
    const dispatch = useDispatch();
    const showSnackbar = useSnackbar();
    const { file, isPaused, rate } = playback;
    const { uri, error } = useDecryptedUri(file);
    // The file is deleted with its message, and when its timer ends.
    const isDeleted = useHasLocalFileQuery(file.storageKey).data === false;

    function endPlayback(errorText) {
        dispatchPlayback({ type: 'ended', file });
        if (errorText) {
            showSnackbar({ message: errorText });
        }
    }

    async function playNextFile() {
        // The preview of a recording has no `messageId`.
        const nextFile = file.messageId && (await dispatch(findNextVoiceFile(file.messageId)).catch(reportBackgroundError));
        dispatchPlayback({ type: 'ended', file, nextFile });
    }

    const handleUnavailableFile = useEffectEvent(() => endPlayback(error && getErrorText(error, 'files')));
    useEffect(() => {
        if (error || isDeleted) {
            handleUnavailableFile();
        }
    }, [error, isDeleted]);

    if (!uri) {
        return null;
    }
    return (
        <MediaPlayer
            ref={playerRef}
            uri={uri}
            isPaused={isPaused}
            rate={rate}
            onLoad={() => playerRef.current.seek(getPositionMs(playback, file))}
            onProgress={({ positionMs }) => dispatchPlayback({ type: 'positionChanged', file, positionMs })}
            onEnd={playNextFile}
            onError={() => endPlayback(t('playbackFailed'))}
            style={styles.player}
        />
    );
}

/** Owns a chat's only audio player, so playback continues when its bubble scrolls away. */
export default function VoicePlaybackProvider({ children }) {
    const { appState } = useServices();
    const navigation = useNavigation();
    const playerRef = useRef(null);
    const [playback, dispatchPlayback] = useReducer(reducePlayback, INITIAL_PLAYBACK);

    useEffect(() => navigation.addListener('blur', () => dispatchPlayback({ type: 'paused' })), [navigation]);
    useEffect(() => appState.subscribe(state => state === 'background' && dispatchPlayback({ type: 'paused' })), [appState]);

    function seekFile(file, positionMs) {
        dispatchPlayback({ type: 'positionChanged', file, positionMs });
        if (isLoaded(playback, file)) {
            playerRef.current?.seek(positionMs);
        }
    }

    return (
        <VoicePlaybackContext value={{ playback, dispatchPlayback, seekFile }}>
            {children}
            {playback.file && (
                <VoicePlayer
                    key={playback.file.storageKey}
                    playerRef={playerRef}
                    playback={playback}
                    dispatchPlayback={dispatchPlayback}
                />
            )}
        </VoicePlaybackContext>
    );
}

const styles = StyleSheet.create({
    player: { width: 0, height: 0 },
});
