import { Mutex } from 'async-mutex';

import { AppError, isDeviceStorageError, isTransientError, serializeError } from '~/global/errors';

import { createEntryStorage } from './entryStorage';
import { createScheduler } from './scheduler';

/**
 * @typedef {object} OutboxEntry
 * @property {string} id
 * @property {string} type Selects the OutboxHandler.
 * @property {string} queue Entries of one queue are sent in order; queues run concurrently.
 * @property {object} payload JSON.
 * @property {string[]} entityIds Synced entities that `apply` changes. It runs again when sync overwrites one of them.
 * @property {number} createdAt
 * @property {number} notBefore Epoch milliseconds before which the entry is not sent.
 * @property {boolean} wasAttempted Whether the server may have received the entry.
 * @property {{code: string, details: object} | null} error The permanent error, if any.
 * @property {'queued' | 'sending' | 'failed'} [state] Present on entries from `getEntries` and `getEntry`.
 */

/**
 * @typedef {object} OutboxHandler
 * @property {(session, transaction, entry: OutboxEntry) => Promise<void>} [apply] Idempotent local effect.
 * @property {(session, entry: OutboxEntry, attempt: {signal: AbortSignal, savePayload: Function}) => Promise<void>} send
 *     Idempotent request. A transient or device storage error is retried; any other marks the entry as failed.
 * @property {(session, transaction, entry: OutboxEntry) => Promise<void>} [revert] Undoes `apply` for a discarded entry.
 */

/** Creates the durable queue of every write to the server. `handlers` maps each entry `type` to its OutboxHandler. */
export async function createOutbox(session, handlers) {
    const storage = createEntryStorage(session);
    const mutex = new Mutex();
    const storedEntries = await storage.loadEntries();
    const entries = new Map(storedEntries.map(entry => [entry.id, entry]));
    const scheduler = createScheduler({ entries, sendEntry, onStateChange: () => session.notify('outbox') });
    let lastSequenceNumber = storedEntries.at(-1)?.sequenceNumber ?? 0;
    let isClosed = false;

    async function runLocalEffect(effectName, entry) {
        const effect = handlers[entry.type][effectName];
        if (effect) {
            await session.database.runTransaction(transaction => effect(session, transaction, entry));
        }
    }

    /** The caller holds `mutex`. */
    async function storeEntry(entry) {
        if (isClosed) {
            throw new AppError('session_closed', `Cannot store an entry of type ${entry.type}: outbox is closed`);
        }
        await storage.saveEntry(entry);
        entries.set(entry.id, entry);
    }

    function updateEntry(id, fields) {
        return mutex.runExclusive(async () => {
            if (entries.has(id)) {
                await storeEntry({ ...entries.get(id), ...fields });
                session.notify('outbox');
            }
        });
    }

    function removeEntry(id) {
        return mutex.runExclusive(async () => {
            await storage.removeEntry(id);
            entries.delete(id);
            session.notify('outbox');
        });
    }

    /** Rejects if the entry must be sent again. */
    async function sendEntry(entry, signal) {
        if (!entry.wasAttempted) {
            await updateEntry(entry.id, { wasAttempted: true });
        }
        try {
            const savePayload = payload => updateEntry(entry.id, { payload });
            await handlers[entry.type].send(session, entry, { signal, savePayload });
        } catch (error) {
            // Sync did not reapply the entry while its request was in flight.
            await runLocalEffect('apply', entries.get(entry.id));
            if (signal.aborted || isTransientError(error) || isDeviceStorageError(error)) {
                throw error;
            }
            return updateEntry(entry.id, { error: serializeError(error) });
        }
        return removeEntry(entry.id);
    }

    /**
     * Stores an entry, applies its local effect and resolves to its id. An entry with a `replaceKey` supersedes those
     * with the same key that the server cannot have received. If it rejects, nothing is queued.
     * `delayMs` applies only in the foreground, because Android runs no timer in the background.
     */
    async function enqueue({
        id = session.cipher.createId(),
        type,
        queue,
        payload,
        entityIds = [],
        delayMs = 0,
        replaceKey,
    }) {
        lastSequenceNumber += 1;
        const createdAt = Date.now();
        const entry = {
            id,
            type,
            queue,
            payload,
            entityIds,
            replaceKey,
            createdAt,
            sequenceNumber: lastSequenceNumber,
            notBefore: delayMs > 0 && session.services.appState.isForeground() ? createdAt + delayMs : 0,
            wasAttempted: false,
            error: null,
        };
        const supersededIds = replaceKey ? getUnsentIds(replaceKey) : [];
        await scheduler.holdEntries([id, ...supersededIds], async () => {
            await mutex.runExclusive(() => storeEntry(entry));
            try {
                await runLocalEffect('apply', entry);
            } catch (error) {
                // The user repeats an action that was reported as failed, so a kept entry would be sent twice.
                await removeEntry(id);
                throw error;
            }
            await Promise.all(supersededIds.map(removeEntry));
        });
        return id;
    }

    function isUnsent(entry) {
        return !entry.wasAttempted && !scheduler.isSending(entry.id);
    }

    function getUnsentIds(replaceKey) {
        return [...entries.values()]
            .filter(entry => entry.replaceKey === replaceKey && isUnsent(entry))
            .map(entry => entry.id);
    }

    /** Aborts the entry's request, removes the entry and reverts its local effect. */
    function discard(id) {
        return scheduler.holdEntries([id], async () => {
            await scheduler.abortAttempt(id);
            const entry = entries.get(id);
            if (entry) {
                await removeEntry(id);
                await runLocalEffect('revert', entry);
            }
        });
    }

    /** Discards the entry only if the server cannot have received it, and resolves to whether it did. */
    async function cancel(id) {
        const canCancel = entries.has(id) && isUnsent(entries.get(id));
        if (canCancel) {
            await discard(id);
        }
        return canCancel;
    }

    async function retry(id) {
        await updateEntry(id, { error: null, notBefore: 0 });
        scheduler.resetBackoff();
    }

    /** Makes every entry that was enqueued with a `delayMs` due now. */
    async function endDelays() {
        const delayedEntries = [...entries.values()].filter(entry => entry.notBefore > Date.now());
        await Promise.all(delayedEntries.map(entry => updateEntry(entry.id, { notBefore: 0 })));
        scheduler.resetBackoff();
    }

    /**
     * Repeats the local effect of entries that concern `entityIds`. An entry in flight is skipped: the change may be newer
     * than its request, and otherwise the request's own change follows.
     */
    async function reapplyEntries(transaction, entityIds) {
        for (const entry of entries.values()) {
            if (!scheduler.isSending(entry.id) && entry.entityIds.some(entityId => entityIds.has(entityId))) {
                await handlers[entry.type].apply?.(session, transaction, entry);
            }
        }
    }

    /** Repeats every local effect, because the process can end between storing an entry and applying it. */
    async function restoreLocalEffects() {
        await session.database.runTransaction(async transaction => {
            for (const entry of entries.values()) {
                await handlers[entry.type].apply?.(session, transaction, entry);
            }
        });
    }

    /** Aborts the attempts, awaits the pending writes and refuses later ones, so that none follows the erasure at sign-out. */
    async function close() {
        await scheduler.close();
        await mutex.runExclusive(() => {
            isClosed = true;
        });
    }

    function describeEntry(entry) {
        const pendingState = scheduler.isSending(entry.id) ? 'sending' : 'queued';
        return { ...entry, state: entry.error ? 'failed' : pendingState };
    }

    return {
        enqueue,
        discard,
        cancel,
        retry,
        endDelays,
        reapplyEntries,
        restoreLocalEffects,
        getEntries: () => [...entries.values()].map(describeEntry),
        getEntry: id => (entries.has(id) ? describeEntry(entries.get(id)) : null),
        resume: scheduler.resume,
        pause: scheduler.pause,
        flush: scheduler.flush,
        close,
    };
}
