import { setTimeout as delay } from 'node:timers/promises';

export const WAIT_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 25;

/** Polls `getResult` until it resolves to a truthy value, and returns that value. */
export async function waitUntil(getResult, { timeoutMs = WAIT_TIMEOUT_MS } = {}) {
    const timeout = AbortSignal.timeout(timeoutMs);
    while (!timeout.aborted) {
        const result = await getResult();
        if (result) {
            return result;
        }
        await delay(POLL_INTERVAL_MS);
    }
    throw new Error(`Condition not met within timeoutMs=${timeoutMs}: ${getResult}`);
}
