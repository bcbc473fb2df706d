const PLAYBACK_RATES = [1, 1.5, 2];

/** `file` is the reference in the chat's only player. `positionsMs` maps a `storageKey` to where its playback resumes. */
export const INITIAL_PLAYBACK = { file: null, isPaused: true, rate: 1, positionsMs: {} };

export function isLoaded(playback, file) {
    return playback.file?.storageKey === file.storageKey;
}

export function getPositionMs(playback, file) {
    return playback.positionsMs[file.storageKey] ?? 0;
}

function setPosition(playback, file, positionMs) {
    return { ...playback, positionsMs: { ...playback.positionsMs, [file.storageKey]: positionMs } };
}

export function reducePlayback(playback, { type, file, positionMs, nextFile = null }) {
    switch (type) {
        case 'toggled':
            return { ...playback, file, isPaused: isLoaded(playback, file) && !playback.isPaused };
        case 'paused':
            return { ...playback, isPaused: true };
        case 'positionChanged':
            return setPosition(playback, file, positionMs);
        case 'rateChanged':
            return {
                ...playback,
                rate: PLAYBACK_RATES[(PLAYBACK_RATES.indexOf(playback.rate) + 1) % PLAYBACK_RATES.length],
            };
        case 'ended':
            return isLoaded(playback, file)
                ? { ...setPosition(playback, file, 0), file: nextFile, isPaused: !nextFile }
                : playback;
        default:
            throw new TypeError(`Unknown playback action type "${type}"`);
    }
}
