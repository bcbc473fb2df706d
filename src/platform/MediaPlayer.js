import { useImperativeHandle, useMemo, useRef } from 'react';
import Video from 'react-native-video';

const PROGRESS_INTERVAL_MS = 100;

export default function MediaPlayer({
    ref,
    uri,
    isPaused,
    rate = 1,
    hasControls = false,
    style,
    onLoad,
    onProgress,
    onEnd,
    onError,
}) {
    const videoRef = useRef(null);
    const source = useMemo(() => ({ uri }), [uri]);

    useImperativeHandle(ref, () => ({ seek: positionMs => videoRef.current.seek(positionMs / 1000) }));

    return (
        <Video
            ref={videoRef}
            source={source}
            paused={isPaused}
            rate={rate}
            controls={hasControls}
            style={style}
            resizeMode="contain"
            ignoreSilentSwitch="ignore"
            // On iOS the library otherwise resets the audio session to playback while paused, which silences a recording.
            disableAudioSessionManagement={isPaused}
            // AirPlay would take a timed video out of the screen's capture protection.
            allowsExternalPlayback={false}
            progressUpdateInterval={PROGRESS_INTERVAL_MS}
            onLoad={onLoad}
            onProgress={({ currentTime }) => onProgress?.({ positionMs: currentTime * 1000 })}
            onEnd={onEnd}
            onError={onError}
        />
    );
}
