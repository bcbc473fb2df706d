import { createPermission } from './permission';
import { createSampleAudio } from './sampleMedia';

export function createAudioRecorder(fileSystem) {
    let recordingCount = 0;

    async function start() {
        const startedAt = Date.now();
        recordingCount += 1;

        async function stop() {
            recordingCount -= 1;
            const durationMs = Date.now() - startedAt;
            const uri = await fileSystem.createExternalFile(createSampleAudio(durationMs));
            return { uri, fileName: 'voice.wav', contentType: 'audio/wav', durationMs };
        }

        return { getLevel: () => Math.abs(Math.sin((Date.now() - startedAt) / 200)), stop };
    }

    return { ...createPermission(), start, isRecording: () => recordingCount > 0 };
}
