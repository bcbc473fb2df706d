import { Mutex } from 'async-mutex';

import { fetchSyncPage } from '~/global/api/sync';

/**
 * Stores one server change. It is idempotent, and stores an entity that it cannot decrypt as unreadable: an exception rolls
 * back the page with its cursor. `change.entity` is null for a deletion; `change.isInitialSync` marks a new device's history.
 *
 * @callback SyncHandler
 * @param {object} session
 * @param {object} transaction
 * @param {{entityType: string, entityId: string, entity: object | null, isInitialSync: boolean}} change
 */

const INITIAL_CURSOR = { syncEpoch: null, sequenceNumber: 0, isInitialSync: true };

/** Creates the client of the account's change log. `handlers` maps each `entityType` to its SyncHandler. */
export async function createSync(session, handlers) {
    const { database, events } = session;
    const mutex = new Mutex();
    const pendingEvents = [];
    const storedCursor = await database.queryOne('SELECT syncEpoch, sequenceNumber, isInitialSync FROM syncCursor');
    let cursor = { ...storedCursor, isInitialSync: storedCursor.isInitialSync === 1 };
    let latestSequenceNumber = null;
    let queuedFetch = null;

    async function storeChanges(transaction, changes) {
        for (const change of changes) {
            await handlers[change.entityType]?.(session, transaction, { ...change, isInitialSync: cursor.isInitialSync });
        }
        await session.outbox.reapplyEntries(transaction, new Set(changes.map(change => change.entityId)));
    }

    async function storePage(changes, nextCursor) {
        await database.runTransaction(async transaction => {
            await storeChanges(transaction, changes);
            await transaction.query('UPDATE syncCursor SET syncEpoch = ?, sequenceNumber = ?, isInitialSync = ?', [
                nextCursor.syncEpoch,
                nextCursor.sequenceNumber,
                Number(nextCursor.isInitialSync),
            ]);
        });
        const hasProgressChanged = cursor.isInitialSync || nextCursor.isInitialSync;
        cursor = nextCursor;
        if (hasProgressChanged) {
            session.notify('syncProgress');
        }
    }

    async function fetchNextPage() {
        try {
            return await fetchSyncPage(session.api, cursor);
        } catch (error) {
            if (error.code !== 'sync_epoch_changed') {
                throw error;
            }
            await storePage([], INITIAL_CURSOR);
            events.emit('sync:reset');
            return fetchSyncPage(session.api, cursor);
        }
    }

    async function fetchAllPages() {
        let page;
        do {
            page = await fetchNextPage();
            latestSequenceNumber = page.latestSequenceNumber;
            await storePage(page.changes, {
                syncEpoch: page.syncEpoch,
                sequenceNumber: page.sequenceNumber,
                isInitialSync: cursor.isInitialSync && page.hasMore,
            });
        } while (page.hasMore);
        events.emit('sync:completed');
    }

    /** Resolves once every change committed before this call is stored. Callers share a fetch that has not started yet. */
    function fetchChanges() {
        queuedFetch ??= mutex.runExclusive(() => {
            queuedFetch = null;
            return fetchAllPages();
        });
        return queuedFetch;
    }

    /** Events that arrived during the previous write share a transaction, so a burst refreshes the screens once. */
    async function storePendingEvents() {
        const sortedEvents = pendingEvents.splice(0).sort((first, second) => first.sequenceNumber - second.sequenceNumber);
        const changes = [];
        for (const { syncEpoch, ...change } of sortedEvents) {
            if (syncEpoch === cursor.syncEpoch && change.sequenceNumber === cursor.sequenceNumber + changes.length + 1) {
                changes.push(change);
            }
        }
        if (changes.length > 0) {
            await storePage(changes, { ...cursor, sequenceNumber: changes.at(-1).sequenceNumber });
        }
    }

    async function applyEvent(event) {
        pendingEvents.push(event);
        await mutex.runExclusive(storePendingEvents);
        // A gap before `sequenceNumber` means a missed event.
        if (event.syncEpoch !== cursor.syncEpoch || event.sequenceNumber > cursor.sequenceNumber) {
            await fetchChanges();
        }
    }

    /** Stores the result of `loadChanges()` ahead of the log. The mutex keeps it from overwriting a newer change. */
    function prefetchChanges(loadChanges) {
        return mutex.runExclusive(async () => {
            const changes = await loadChanges();
            await database.runTransaction(transaction => storeChanges(transaction, changes));
        });
    }

    function getProgress() {
        const fraction = latestSequenceNumber ? Math.min(cursor.sequenceNumber / latestSequenceNumber, 1) : 0;
        return { isInitialSync: cursor.isInitialSync, fraction };
    }

    return { fetchChanges, applyEvent, prefetchChanges, getProgress, waitUntilIdle: () => mutex.waitForUnlock() };
}
