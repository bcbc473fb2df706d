import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%' };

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
    // `play()` rejects with AbortError when `pause()` follows before playback starts.
    const reportPlayError = useEffectEvent(error => error.name !== 'AbortError' && onError?.(error));

    useImperativeHandle(ref, () => ({
        seek(positionMs) {
            videoRef.current.currentTime = positionMs / 1000;
        },
    }));

    useEffect(() => {
        videoRef.current.playbackRate = rate;
        if (isPaused) {
            videoRef.current.pause();
        } else {
            videoRef.current.play().catch(error => reportPlayError(error));
        }
    }, [uri, isPaused, rate]);

    return (
        <View style={style}>
            <video
                ref={videoRef}
                src={uri}
                controls={hasControls}
                style={VIDEO_STYLE}
                onLoadedMetadata={onLoad}
                onTimeUpdate={event => onProgress?.({ positionMs: event.target.currentTime * 1000 })}
                onEnded={onEnd}
                onError={onError}
            />
        </View>
    );
}
