import { Platform } from 'react-native';
import {
    AudioModule,
    getRecordingPermissionsAsync,
    RecordingPresets,
    requestRecordingPermissionsAsync,
    setAudioModeAsync,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { getPermissionState } from './permissions';

const KEEP_AWAKE_TAG = 'voice-recording';
const SILENCE_DECIBELS = -60;
const PRESET = RecordingPresets.HIGH_QUALITY;
// The constructor takes the platform's options flattened into the common ones.
const RECORDING_OPTIONS = {
    extension: PRESET.extension,
    sampleRate: PRESET.sampleRate,
    numberOfChannels: 1,
    bitRate: 64_000,
    isMeteringEnabled: true,
    ...PRESET[Platform.OS],
};

/** Releasing the recorder turns the microphone off, whatever its state. */
async function releaseRecorder(recorder) {
    recorder.release();
    await Promise.allSettled([
        deactivateKeepAwake(KEEP_AWAKE_TAG),
        setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true }),
    ]);
}

async function start() {
    // By default iOS keeps another app's music playing during the recording.
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true, interruptionMode: 'doNotMix' });
    const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
    try {
        await recorder.prepareToRecordAsync();
        // A screen timeout would move the app to the background, which ends the recording.
        await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
        recorder.record();
    } catch (error) {
        await releaseRecorder(recorder);
        throw error;
    }

    function getLevel() {
        const { metering = SILENCE_DECIBELS } = recorder.getStatus();
        return Math.min(1, Math.max(0, 1 - metering / SILENCE_DECIBELS));
    }

    async function stop() {
        try {
            // Stopping resets the duration.
            const { durationMillis } = recorder.getStatus();
            await recorder.stop();
            return { uri: recorder.uri, fileName: 'voice.m4a', contentType: 'audio/mp4', durationMs: durationMillis };
        } finally {
            await releaseRecorder(recorder);
        }
    }

    return { getLevel, stop };
}

export function createAudioRecorder() {
    return {
        getPermission: async () => getPermissionState(await getRecordingPermissionsAsync()),
        requestPermission: async () => ((await requestRecordingPermissionsAsync()).granted ? 'granted' : 'denied'),
        start,
    };
}
