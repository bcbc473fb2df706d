import { getBackoffDelay } from '~/global/backoff';
import { reportBackgroundError } from '~/global/logger';

/**
 * Decides when each of `entries` (a Map in enqueue order) is sent: one attempt at a time per queue, with backoff after
 * `sendEntry(entry, signal)` rejects. A failed entry does not block its queue. It starts paused.
 */
export function createScheduler({ entries, sendEntry, onStateChange }) {
    const attempts = new Map();
    const backoffByQueue = new Map();
    const holds = new Set();
    let isPaused = true;
    let isClosed = false;
    let timer;

    function getIdleQueueHeads() {
        const visitedQueues = new Set([...attempts.values()].map(attempt => attempt.queue));
        const heldIds = new Set([...holds].flat());
        const heads = [];
        for (const entry of entries.values()) {
            if (!entry.error && !visitedQueues.has(entry.queue)) {
                visitedQueues.add(entry.queue);
                heads.push(entry);
            }
        }
        return heads.filter(entry => !heldIds.has(entry.id));
    }

    async function runAttempt(entry, signal) {
        try {
            await sendEntry(entry, signal);
            backoffByQueue.delete(entry.queue);
        } catch (error) {
            if (!signal.aborted) {
                reportBackgroundError(error);
                const failureCount = (backoffByQueue.get(entry.queue)?.failureCount ?? 0) + 1;
                backoffByQueue.set(entry.queue, { failureCount, retryAt: Date.now() + getBackoffDelay(failureCount) });
            }
        }
        attempts.delete(entry.id);
        startDueAttempts();
    }

    function startDueAttempts() {
        clearTimeout(timer);
        const now = Date.now();
        let nextDueAt = Infinity;
        for (const entry of isPaused || isClosed ? [] : getIdleQueueHeads()) {
            const dueAt = Math.max(entry.notBefore, backoffByQueue.get(entry.queue)?.retryAt ?? 0);
            if (dueAt <= now) {
                const controller = new AbortController();
                attempts.set(entry.id, { queue: entry.queue, controller, completion: runAttempt(entry, controller.signal) });
            } else {
                nextDueAt = Math.min(nextDueAt, dueAt);
            }
        }
        if (nextDueAt < Infinity) {
            timer = setTimeout(startDueAttempts, nextDueAt - now);
        }
        onStateChange();
    }

    /** Starts no attempt for `entryIds` while `operation` runs. */
    async function holdEntries(entryIds, operation) {
        holds.add(entryIds);
        try {
            return await operation();
        } finally {
            holds.delete(entryIds);
            startDueAttempts();
        }
    }

    async function abortAttempt(entryId) {
        const attempt = attempts.get(entryId);
        attempt?.controller.abort();
        await attempt?.completion;
    }

    function resetBackoff() {
        backoffByQueue.clear();
        startDueAttempts();
    }

    function resume() {
        isPaused = false;
        resetBackoff();
    }

    function pause() {
        isPaused = true;
        clearTimeout(timer);
    }

    /** Attempts every entry that is past its `notBefore`, and resolves when no attempt is running. */
    async function flush() {
        resetBackoff();
        while (attempts.size > 0) {
            await Promise.all([...attempts.values()].map(attempt => attempt.completion));
        }
    }

    async function close() {
        isClosed = true;
        clearTimeout(timer);
        await Promise.all([...attempts.keys()].map(abortAttempt));
    }

    return {
        holdEntries,
        abortAttempt,
        resetBackoff,
        resume,
        pause,
        flush,
        close,
        isSending: entryId => attempts.has(entryId),
    };
}
