import { useContext } from 'react';

import { formatDuration } from '~/global/i18n/formatters';
import { getPositionMs, isLoaded } from '~/global/media/playback';

import { VoicePlaybackContext } from './VoicePlaybackProvider';

/** Returns the state of the voice attachment `file` in the chat's player, and its controls. */
export function useVoiceTrack(file) {
    const { playback, dispatchPlayback, seekFile } = useContext(VoicePlaybackContext);
    const durationMs = file.durationMs ?? 0;
    const positionMs = Math.min(getPositionMs(playback, file), durationMs);
    const timesMs = positionMs > 0 ? [positionMs, durationMs] : [durationMs];

    return {
        waveform: file.waveform ?? [],
        isLoaded: isLoaded(playback, file),
        isPlaying: isLoaded(playback, file) && !playback.isPaused,
        rate: playback.rate,
        progress: positionMs / durationMs || 0,
        timeText: timesMs.map(timeMs => formatDuration(timeMs / 1000)).join(' / '),
        toggle: () => dispatchPlayback({ type: 'toggled', file }),
        changeRate: () => dispatchPlayback({ type: 'rateChanged' }),
        seek: fraction => seekFile(file, Math.min(Math.max(fraction, 0), 1) * durationMs),
    };
}
