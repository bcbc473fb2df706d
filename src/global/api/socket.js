import { io } from 'socket.io-client';

import { getBackoffDelay } from '~/global/backoff';
import { ApiError, isSessionRejection } from '~/global/errors';

import { REQUEST_TIMEOUT_MS } from './client';

const MAX_RECONNECTION_DELAY_MS = 30000;

/** Creates the Socket.IO connection. It reconnects with backoff from `connect()` until `disconnect()`. */
export function createSocket({ baseUrl, token, onSessionRejected }) {
    const socket = io(baseUrl, {
        auth: { token },
        autoConnect: false,
        forceNew: true,
        reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
        timeout: REQUEST_TIMEOUT_MS,
        transports: ['websocket'],
    });
    let refusalCount = 0;
    let reconnectionTimer;

    // socket.io-client reconnects after a transport failure, but not after the server refused or closed the connection.
    function scheduleReconnection() {
        refusalCount += 1;
        reconnectionTimer = setTimeout(() => socket.connect(), getBackoffDelay(refusalCount));
    }

    socket.on('connect', () => {
        refusalCount = 0;
    });
    socket.on('disconnect', reason => {
        if (reason === 'io server disconnect') {
            scheduleReconnection();
        }
    });
    socket.on('connect_error', error => {
        if (error.data && isSessionRejection(error.data)) {
            onSessionRejected(new ApiError(error.data));
        } else if (!socket.active) {
            scheduleReconnection();
        }
    });

    /** Emits `eventName` and resolves to the acknowledged result. Rejects with an ApiError. */
    async function sendRequest(eventName, payload) {
        if (!socket.connected) {
            throw new ApiError({ code: 'network_unreachable', message: `Cannot emit ${eventName}: socket is disconnected` });
        }
        let acknowledgement;
        try {
            acknowledgement = await socket.timeout(REQUEST_TIMEOUT_MS).emitWithAck(eventName, payload);
        } catch (error) {
            throw new ApiError({ code: 'timeout', message: `No acknowledgement for ${eventName}: ${error.message}` });
        }
        if (acknowledgement.error) {
            const error = new ApiError(acknowledgement.error);
            if (isSessionRejection(error)) {
                onSessionRejected(error);
            }
            throw error;
        }
        return acknowledgement.result;
    }

    /** Resolves when the socket is connected or `REQUEST_TIMEOUT_MS` has passed, and at once if it is not connecting. */
    async function waitForConnection() {
        if (socket.connected || !socket.active) {
            return;
        }
        await new Promise(resolve => {
            const timeoutId = setTimeout(stopWaiting, REQUEST_TIMEOUT_MS);
            function stopWaiting() {
                clearTimeout(timeoutId);
                socket.off('connect', stopWaiting);
                resolve();
            }
            socket.on('connect', stopWaiting);
        });
    }

    return {
        sendRequest,
        waitForConnection,
        /** Emits an event that is dropped while disconnected. */
        emitVolatile: (eventName, payload) => socket.volatile.emit(eventName, payload),
        on: (eventName, listener) => socket.on(eventName, listener),
        onAny: listener => socket.onAny(listener),
        isConnected: () => socket.connected,
        connect: () => socket.connect(),
        disconnect() {
            clearTimeout(reconnectionTimer);
            socket.disconnect();
        },
    };
}
