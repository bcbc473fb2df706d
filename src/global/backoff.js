const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 5 * 60 * 1000;

/** Returns the delay after `attemptCount` failures: exponential, with jitter so that clients do not retry in step. */
export function getBackoffDelay(attemptCount) {
    const delayMs = Math.min(BASE_DELAY_MS * 2 ** (attemptCount - 1), MAX_DELAY_MS);
    return delayMs * (0.5 + Math.random() / 2);
}
