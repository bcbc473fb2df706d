import { ApiError } from '~/global/errors';

import { closeOfflineSessions, openOfflineSession } from '../../../../tests/support/offlineSession';
import { createSync } from '../sync';

let session;
let sync;
let requestPage;
let applyChange;

function buildChange(sequenceNumber) {
    return { sequenceNumber, entityType: 'note', entityId: `note-${sequenceNumber}`, entity: {} };
}

function buildPage(sequenceNumbers, fields) {
    const sequenceNumber = sequenceNumbers.at(-1);
    const changes = sequenceNumbers.map(buildChange);
    return { changes, syncEpoch: 'epoch', sequenceNumber, latestSequenceNumber: sequenceNumber, hasMore: false, ...fields };
}

function getAppliedNumbers() {
    return applyChange.mock.calls.map(([, , change]) => change.sequenceNumber);
}

function getRequestedCursors() {
    return requestPage.mock.calls.map(([, options]) => options.params.cursor);
}

function applyEvents(sequenceNumbers) {
    return Promise.all(sequenceNumbers.map(number => sync.applyEvent({ ...buildChange(number), syncEpoch: 'epoch' })));
}

async function syncFirstChange() {
    requestPage.mockResolvedValueOnce(buildPage([1]));
    await sync.fetchChanges();
}

beforeEach(async () => {
    session = await openOfflineSession();
    requestPage = jest
        .spyOn(session.api, 'get')
        .mockRejectedValue(new ApiError({ code: 'timeout', message: 'No response' }));
    applyChange = jest.fn();
    sync = await createSync(session, { note: applyChange });
});

afterEach(closeOfflineSessions);

test('an interrupted sync resumes from its last page after a restart', async () => {
    requestPage.mockResolvedValueOnce(buildPage([1, 2], { hasMore: true }));
    await expect(sync.fetchChanges()).rejects.toThrow();
    const restartedSync = await createSync(session, { note: applyChange });
    requestPage.mockResolvedValueOnce(buildPage([3]));

    await restartedSync.fetchChanges();

    expect(getRequestedCursors().at(-1)).toBe('epoch:2');
});

test('an incomplete initial sync reports its progress', async () => {
    requestPage.mockResolvedValueOnce(buildPage([1, 2], { hasMore: true, latestSequenceNumber: 8 }));

    await expect(sync.fetchChanges()).rejects.toThrow();

    expect(sync.getProgress()).toEqual({ isInitialSync: true, fraction: 0.25 });
});

test('the next event is applied without a request', async () => {
    await syncFirstChange();

    await sync.applyEvent({ ...buildChange(2), syncEpoch: 'epoch' });

    expect(getAppliedNumbers()).toEqual([1, 2]);
});

test('a burst of events is stored in one transaction', async () => {
    await syncFirstChange();
    applyChange.mockClear();

    await applyEvents([2, 3, 4]);

    expect(new Set(applyChange.mock.calls.map(([, transaction]) => transaction)).size).toBe(1);
});

test('a burst that arrives out of order is applied in order without a request', async () => {
    await syncFirstChange();

    await applyEvents([3, 2, 2, 4]);

    expect(getAppliedNumbers()).toEqual([1, 2, 3, 4]);
});

test('a repeated event is ignored', async () => {
    await syncFirstChange();

    await sync.applyEvent({ ...buildChange(1), syncEpoch: 'epoch' });

    expect(getAppliedNumbers()).toEqual([1]);
});

test('an event after a gap fetches the missed changes in order', async () => {
    await syncFirstChange();
    requestPage.mockResolvedValueOnce(buildPage([2, 3]));

    await sync.applyEvent({ ...buildChange(3), syncEpoch: 'epoch' });

    expect(getAppliedNumbers()).toEqual([1, 2, 3]);
});

test('a page that cannot be stored does not advance the cursor', async () => {
    await syncFirstChange();
    requestPage.mockResolvedValue(buildPage([2]));
    applyChange.mockRejectedValueOnce(new Error('database or disk is full'));
    await expect(sync.fetchChanges()).rejects.toThrow();

    await sync.fetchChanges();

    expect(getRequestedCursors()).toEqual([undefined, 'epoch:1', 'epoch:1']);
});

test('a changed epoch restarts the sync from the beginning', async () => {
    await syncFirstChange();
    requestPage.mockRejectedValueOnce(new ApiError({ code: 'sync_epoch_changed', message: 'Stale epoch', status: 409 }));
    requestPage.mockResolvedValueOnce(buildPage([1], { syncEpoch: 'restored' }));

    await sync.fetchChanges();

    expect(getRequestedCursors()).toEqual([undefined, 'epoch:1', undefined]);
});
