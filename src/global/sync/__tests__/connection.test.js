import { ApiError, createDeviceStorageError } from '~/global/errors';

import { createAppState, createNetworkMonitor } from '../../../../dev/fakes/system';
import { createConnection, POLL_INTERVAL_MS } from '../connection';

const TIMEOUT_ERROR = new ApiError({ code: 'timeout', message: 'No response' });
const FIRST_BACKOFF_DELAY_MS = 1000;

let session;
let connection;

beforeEach(async () => {
    jest.useFakeTimers();
    session = {
        services: { appState: createAppState(), networkMonitor: createNetworkMonitor() },
        socket: { on: jest.fn(), onAny: jest.fn(), disconnect: jest.fn(), isConnected: () => true },
        sync: { fetchChanges: jest.fn() },
        outbox: { resume: jest.fn(), pause: jest.fn(), endDelays: jest.fn(async () => {}) },
        signal: new AbortController().signal,
        notify: jest.fn(),
        onClose: jest.fn(),
    };
    connection = createConnection(session);
    connection.start();
    await jest.advanceTimersByTimeAsync(0);
    jest.clearAllMocks();
});

afterEach(() => jest.useRealTimers());

test('an idle connection fetches changes once per poll interval', async () => {
    await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);

    expect(session.sync.fetchChanges).toHaveBeenCalledTimes(2);
});

test('polling does not reset the backoff of the outbox', async () => {
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

    expect(session.outbox.resume).not.toHaveBeenCalled();
});

test('an offline device does not poll', async () => {
    session.services.networkMonitor.setOnline(false);

    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

    expect(session.sync.fetchChanges).not.toHaveBeenCalled();
});

test('moving to the background ends the delays of the outbox', () => {
    session.services.appState.setState('background');

    expect(session.outbox.endDelays).toHaveBeenCalledTimes(1);
});

test('a timeout sets the status to unreachable', async () => {
    session.sync.fetchChanges.mockRejectedValueOnce(TIMEOUT_ERROR);

    await connection.refresh();

    expect(connection.getStatus()).toBe('unreachable');
});

test('a full disk sets the status to storageFailed', async () => {
    session.sync.fetchChanges.mockRejectedValueOnce(createDeviceStorageError(new Error('database or disk is full')));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    await connection.refresh();

    expect(connection.getStatus()).toBe('storageFailed');
});

test('a failed sync is retried without user action', async () => {
    session.sync.fetchChanges.mockRejectedValueOnce(TIMEOUT_ERROR);
    await connection.refresh();

    await jest.advanceTimersByTimeAsync(FIRST_BACKOFF_DELAY_MS);

    expect(connection.getStatus()).toBe('connected');
});
