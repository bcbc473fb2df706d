import { getBackoffDelay } from '~/global/backoff';
import { ApiError } from '~/global/errors';
import { reportBackgroundError } from '~/global/logger';

// Socket events are delivered at most once. Only polling finds a lost event that no other event follows.
export const POLL_INTERVAL_MS = 60_000;

/**
 * Keeps the socket, sync and outbox running across network changes. The status is `connecting`, `connected`,
 * `offline` (no network), `unreachable` (no usable response) or `storageFailed` (changes cannot be written to the device).
 */
export function createConnection(session) {
    const { services, socket, sync, outbox } = session;
    let status = 'connecting';
    let isOnline = true;
    let failureCount = 0;
    let syncTimer;

    function setStatus(nextStatus) {
        const effectiveStatus = isOnline ? nextStatus : 'offline';
        if (effectiveStatus !== status) {
            status = effectiveStatus;
            session.notify('connection');
        }
    }

    function scheduleSync(runSync, delayMs) {
        clearTimeout(syncTimer);
        if (isOnline && !session.signal.aborted) {
            syncTimer = setTimeout(runSync, delayMs);
        }
    }

    function handleSyncFailure(error) {
        if (session.signal.aborted) {
            return;
        }
        reportBackgroundError(error);
        setStatus(error instanceof ApiError ? 'unreachable' : 'storageFailed');
        failureCount += 1;
        scheduleSync(synchronize, getBackoffDelay(failureCount));
    }

    async function pollChanges() {
        try {
            await sync.fetchChanges();
            failureCount = 0;
            setStatus('connected');
            scheduleSync(pollChanges, POLL_INTERVAL_MS);
        } catch (error) {
            handleSyncFailure(error);
        }
    }

    async function synchronize() {
        clearTimeout(syncTimer);
        if (isOnline && !session.signal.aborted) {
            outbox.resume();
            await pollChanges();
        }
    }

    /** Reconnects and synchronizes now, without waiting for a backoff delay. A failure changes the status and does not reject. */
    function refresh() {
        if (isOnline && !session.signal.aborted && !socket.isConnected()) {
            socket.disconnect();
            socket.connect();
        }
        return synchronize();
    }

    function handleNetworkChange(nextIsOnline) {
        isOnline = nextIsOnline;
        setStatus(socket.isConnected() ? status : 'connecting');
        if (isOnline) {
            refresh();
        } else {
            clearTimeout(syncTimer);
            outbox.pause();
            socket.disconnect();
        }
    }

    function handleAppStateChange(appState) {
        if (appState === 'active') {
            refresh();
        } else if (appState === 'background') {
            // Android stops timers now, so a delayed entry would stay queued until the app runs again.
            outbox.endDelays().catch(reportBackgroundError);
        }
    }

    function start() {
        socket.on('connect', synchronize);
        socket.on('sync:required', synchronize);
        socket.on('disconnect', () => setStatus('connecting'));
        socket.on('connect_error', () => setStatus('unreachable'));
        socket.onAny((eventName, payload) => {
            if (payload?.syncEpoch) {
                sync.applyEvent(payload).catch(handleSyncFailure);
            }
        });
        session.onClose(services.networkMonitor.subscribe(handleNetworkChange));
        session.onClose(services.appState.subscribe(handleAppStateChange));
        session.onClose(() => {
            clearTimeout(syncTimer);
            socket.disconnect();
        });
    }

    return { start, refresh, getStatus: () => status };
}
