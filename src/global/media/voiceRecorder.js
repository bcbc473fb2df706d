import { Mutex } from 'async-mutex';
import { millisecondsInMinute } from 'date-fns/constants';

import { deleteMessageFiles } from '~/global/chat/storage';
import { AppError } from '~/global/errors';
import { adoptTemporaryFile } from '~/global/files/temporaryFiles';

import { createAttachment } from './attachments';
import { resampleWaveform } from './waveform';

export const MAX_TAP_DURATION_MS = 500;
export const MAX_RECORDING_MS = 30 * millisecondsInMinute;
export const RECENT_LEVEL_COUNT = 24;

const MIN_RECORDING_MS = 300;
const LEVEL_INTERVAL_MS = 100;
const WAVEFORM_BAR_COUNT = 56;

/** `status` is `idle`, `holding`, `locked` or `preview`. Only `preview` has an `attachment`. */
export const IDLE_RECORDER_STATE = { status: 'idle', durationMs: 0, recentLevels: [], attachment: null };

function throwMicrophoneError(error) {
    throw new AppError('microphone_unavailable', error.message);
}

/** Resolves to whether recording can start now. The system prompt ends the touch, so the press that opens it records nothing. */
async function checkPermission(audioRecorder) {
    if ((await audioRecorder.getPermission()) === 'granted') {
        return true;
    }
    if ((await audioRecorder.requestPermission()) !== 'granted') {
        throw new AppError('microphone_denied', 'The microphone permission is denied');
    }
    return false;
}

/** Turns the microphone on, and resolves to a function that turns it off and resolves to the voice attachment. */
async function startRecording(session, onProgress) {
    const recording = await session.services.audioRecorder.start().catch(throwMicrophoneError);
    const startedAt = Date.now();
    const levels = [];
    const levelTimer = setInterval(() => {
        levels.push(recording.getLevel());
        onProgress({ durationMs: Date.now() - startedAt, recentLevels: levels.slice(-RECENT_LEVEL_COUNT) });
    }, LEVEL_INTERVAL_MS);

    return async function stopRecording() {
        clearInterval(levelTimer);
        const { durationMs, ...file } = await recording.stop().catch(throwMicrophoneError);
        const reference = await createAttachment(session, await adoptTemporaryFile(session, file));
        return { ...reference, durationMs, waveform: resampleWaveform(levels, WAVEFORM_BAR_COUNT) };
    };
}

/**
 * Creates the state machine of the microphone button. Transitions run one at a time, so a release that precedes the start
 * of the native recorder still applies to it. They report a failure to `onError` and never reject.
 */
export function createVoiceRecorder(session, { onChange, onSend, onError }) {
    const { appState, audioRecorder } = session.services;
    const mutex = new Mutex();
    let state = IDLE_RECORDER_STATE;
    let pressedAt = 0;
    let stopRecording = null;

    function setState(changes) {
        state = { ...state, ...changes };
        onChange(state);
    }

    function runTransition(transition) {
        return mutex.runExclusive(transition).catch(onError);
    }

    function handleProgress(progress) {
        setState(progress);
        if (progress.durationMs >= MAX_RECORDING_MS) {
            runTransition(enterPreview);
        }
    }

    async function enterHolding() {
        if (state.status === 'idle' && (await checkPermission(audioRecorder))) {
            stopRecording = await startRecording(session, handleProgress);
            setState({ status: 'holding' });
        }
    }

    async function enterPreview() {
        if (!['holding', 'locked'].includes(state.status)) {
            return;
        }
        try {
            setState({ status: 'preview', attachment: await stopRecording() });
        } catch (error) {
            setState(IDLE_RECORDER_STATE);
            throw error;
        }
        if (state.attachment.durationMs < MIN_RECORDING_MS) {
            await discardRecording();
        }
    }

    async function discardRecording() {
        await enterPreview();
        const { attachment } = state;
        if (attachment) {
            setState(IDLE_RECORDER_STATE);
            await deleteMessageFiles(session, [attachment]);
        }
    }

    async function sendRecording() {
        await enterPreview();
        const previewState = state;
        if (!previewState.attachment) {
            return;
        }
        setState(IDLE_RECORDER_STATE);
        try {
            await onSend(previewState.attachment);
        } catch (error) {
            setState(previewState);
            throw error;
        }
    }

    async function press() {
        // A press that waited behind the permission prompt would start recording after its touch has ended.
        if (!mutex.isLocked()) {
            pressedAt = Date.now();
            await runTransition(enterHolding);
        }
    }

    function endHold({ shouldLock }) {
        return runTransition(async () => {
            if (state.status === 'holding') {
                await (shouldLock ? setState({ status: 'locked' }) : sendRecording());
            }
        });
    }

    const unsubscribe = appState.subscribe(nextAppState => nextAppState !== 'active' && runTransition(enterPreview));

    return {
        press,
        release: () => endHold({ shouldLock: Date.now() - pressedAt < MAX_TAP_DURATION_MS }),
        lock: () => endHold({ shouldLock: true }),
        stop: () => runTransition(enterPreview),
        send: () => runTransition(sendRecording),
        discard: () => runTransition(discardRecording),
        close() {
            unsubscribe();
            return runTransition(discardRecording);
        },
    };
}
