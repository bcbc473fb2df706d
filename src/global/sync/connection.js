import { getBackoffDelay } from '~/global/backoff';
import { ApiError } from '~/global/errors';
import { reportBackgroundError } from '~/global/logger';

/**
 * Keeps the socket, sync and outbox running across network changes. The status is `connecting`, `connected`,
 * `offline` (no network), `unreachable` (no usable response) or `storageFailed` (changes cannot be written to the device).
 */
export function createConnection(session) {
    const { services, socket, sync, outbox } = session;
    let status = 'connecting';
    let isOnline = true;
    let failureCount = 0;
    let retryTimer;

    function setStatus(nextStatus) {
        const effectiveStatus = isOnline ? nextStatus : 'offline';
        if (effectiveStatus !== status) {
            status = effectiveStatus;
            session.notify('connection');
        }
    }

    function handleSyncFailure(error) {
        if (session.signal.aborted) {
            return;
        }
        reportBackgroundError(error);
        setStatus(error instanceof ApiError ? 'unreachable' : 'storageFailed');
        failureCount += 1;
        clearTimeout(retryTimer);
        retryTimer = setTimeout(synchronize, getBackoffDelay(failureCount));
    }

    async function synchronize() {
        clearTimeout(retryTimer);
        if (!isOnline || session.signal.aborted) {
            return;
        }
        outbox.resume();
        try {
            await sync.fetchChanges();
            failureCount = 0;
            setStatus('connected');
        } catch (error) {
            handleSyncFailure(error);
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
            outbox.pause();
            socket.disconnect();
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
        session.onClose(services.appState.subscribe(appState => appState === 'active' && refresh()));
        session.onClose(() => {
            clearTimeout(retryTimer);
            socket.disconnect();
        });
    }

    return { start, refresh, getStatus: () => status };
}
