import { getStoredByteCount } from '../../../../tests/support/media';
import { closeOfflineSessions, openOfflineSession } from '../../../../tests/support/offlineSession';
import { waitUntil } from '../../../../tests/support/waitUntil';
import { createVoiceRecorder, IDLE_RECORDER_STATE, MAX_RECORDING_MS } from '../voiceRecorder';

let session;
let microphone;
let recorder;
let state;
let onSend;
let onError;

beforeEach(async () => {
    session = await openOfflineSession();
    microphone = session.services.audioRecorder;
    microphone.setPermission('granted');
    state = IDLE_RECORDER_STATE;
    onSend = jest.fn();
    onError = jest.fn();
    recorder = createVoiceRecorder(session, { onChange: nextState => (state = nextState), onSend, onError });
    advanceClock(0);
});

afterEach(async () => {
    await recorder.close();
    jest.restoreAllMocks();
    await closeOfflineSessions();
});

function advanceClock(durationMs) {
    const now = Date.now() + durationMs;
    jest.spyOn(Date, 'now').mockReturnValue(now);
}

async function holdButton(durationMs) {
    await recorder.press();
    advanceClock(durationMs);
}

async function recordHandsFree(durationMs) {
    await recorder.press();
    await recorder.release();
    advanceClock(durationMs);
}

test('releasing after a hold sends the recording and turns the microphone off', async () => {
    await holdButton(2000);

    await recorder.release();

    expect(onSend).toHaveBeenCalledWith(expect.objectContaining({ durationMs: 2000 }));
    expect(microphone.isRecording()).toBe(false);
});

test('a cancelled hold sends nothing and leaves no file', async () => {
    await holdButton(2000);

    await recorder.discard();

    expect(onSend).not.toHaveBeenCalled();
    expect(microphone.isRecording()).toBe(false);
    expect(await getStoredByteCount(session)).toBe(0);
});

test('a tap that ends before the microphone starts still locks the recording', async () => {
    await Promise.all([recorder.press(), recorder.release()]);

    expect(state.status).toBe('locked');
});

test('stopping a locked recording gives a preview without sending', async () => {
    await recordHandsFree(3000);

    await recorder.stop();

    expect(state).toMatchObject({ status: 'preview', attachment: { durationMs: 3000 } });
    expect(onSend).not.toHaveBeenCalled();
});

test('pressing Send twice sends once', async () => {
    await recordHandsFree(3000);

    await Promise.all([recorder.send(), recorder.send()]);

    expect(onSend).toHaveBeenCalledTimes(1);
});

test('a failed send keeps the recording as a preview', async () => {
    onSend.mockRejectedValue(new Error('Disk full'));
    await holdButton(2000);

    await recorder.release();

    expect(state.status).toBe('preview');
    expect(onError).toHaveBeenCalledTimes(1);
});

test('presses during the permission prompt record nothing', async () => {
    microphone.setPermission('undetermined');

    await Promise.all([recorder.press(), recorder.release(), recorder.press()]);

    expect(await microphone.getPermission()).toBe('granted');
    expect(microphone.isRecording()).toBe(false);
});

test('a denied permission is reported', async () => {
    microphone.setPermission('denied');

    await recorder.press();

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'microphone_denied' }));
});

test('a microphone that does not start is reported', async () => {
    jest.spyOn(microphone, 'start').mockRejectedValue(new Error('Audio session is busy'));

    await recorder.press();

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'microphone_unavailable' }));
    expect(state.status).toBe('idle');
});

test('closing while the microphone starts turns it off', async () => {
    await Promise.all([recorder.press(), recorder.close()]);

    expect(microphone.isRecording()).toBe(false);
});

test('leaving the foreground turns the microphone off and keeps a preview', async () => {
    await recordHandsFree(3000);

    session.services.appState.setState('background');

    await waitUntil(() => state.status === 'preview');
    expect(microphone.isRecording()).toBe(false);
});

test('a recording stops at the maximum duration', async () => {
    const uri = await session.services.fileSystem.createExternalFile(Buffer.from('audio'));
    const stop = jest.fn().mockResolvedValue({ uri, fileName: 'voice.m4a', durationMs: MAX_RECORDING_MS });
    jest.spyOn(microphone, 'start').mockResolvedValue({ getLevel: () => 0, stop });

    await recordHandsFree(MAX_RECORDING_MS);

    await waitUntil(() => state.status === 'preview');
    expect(stop).toHaveBeenCalledTimes(1);
});
