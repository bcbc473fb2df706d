import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { decodeQR } from 'qr/decode.js';

import { stopTracks } from './mediaPermission';

const SCAN_INTERVAL_MS = 400;
const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

function drawFrame(video) {
    const context = new OffscreenCanvas(video.videoWidth, video.videoHeight).getContext('2d');
    context.drawImage(video, 0, 0);
    return context;
}

/** Returns null when `video` has no frame yet or the frame shows no code. */
function decodeFrame(video) {
    try {
        return decodeQR(drawFrame(video).getImageData(0, 0, video.videoWidth, video.videoHeight));
    } catch {
        return null;
    }
}

export default function CameraPreview({ ref, style, isActive = true, facing = 'back', onCodeScanned, onError }) {
    const videoRef = useRef(null);
    const reportError = useEffectEvent(error => onError?.(error));
    const scanFrame = useEffectEvent(() => {
        const code = onCodeScanned && decodeFrame(videoRef.current);
        if (code) {
            onCodeScanned(code);
        }
    });

    useImperativeHandle(ref, () => ({
        async takePhoto() {
            const blob = await drawFrame(videoRef.current).canvas.convertToBlob({ type: 'image/jpeg' });
            return { uri: URL.createObjectURL(blob), fileName: 'photo.jpg', contentType: 'image/jpeg' };
        },
    }));

    useEffect(() => {
        if (!isActive) {
            return undefined;
        }
        const video = videoRef.current;
        const streamRequest = navigator.mediaDevices
            .getUserMedia({ video: { facingMode: facing === 'back' ? 'environment' : 'user' } })
            .then(stream => (video.srcObject = stream))
            .catch(error => void reportError(error));
        const scanTimer = setInterval(() => scanFrame(), SCAN_INTERVAL_MS);
        return () => {
            clearInterval(scanTimer);
            streamRequest.then(stream => stream && stopTracks(stream));
        };
    }, [isActive, facing]);

    return (
        <View style={style}>
            <video ref={videoRef} style={VIDEO_STYLE} autoPlay muted playsInline />
        </View>
    );
}
