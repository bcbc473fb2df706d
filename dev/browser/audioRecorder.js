import { createMediaPermission, stopTracks } from './mediaPermission';

async function start() {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const audioContext = new AudioContext();
    const analyser = audioContext.createAnalyser();
    audioContext.createMediaStreamSource(stream).connect(analyser);
    const recorder = new MediaRecorder(stream, { mimeType: 'audio/webm' });
    const recordedBlob = new Promise(resolve => recorder.addEventListener('dataavailable', event => resolve(event.data)));
    const startedAt = Date.now();
    recorder.start();

    function getLevel() {
        const samples = new Float32Array(analyser.fftSize);
        analyser.getFloatTimeDomainData(samples);
        return Math.min(1, Math.sqrt(Math.max(...samples.map(Math.abs))));
    }

    async function stop() {
        const durationMs = Date.now() - startedAt;
        recorder.stop();
        stopTracks(stream);
        await audioContext.close();
        return {
            uri: URL.createObjectURL(await recordedBlob),
            fileName: 'voice.webm',
            contentType: 'audio/webm',
            durationMs,
        };
    }

    return { getLevel, stop };
}

export function createAudioRecorder() {
    return { ...createMediaPermission('microphone', { audio: true }), start };
}
