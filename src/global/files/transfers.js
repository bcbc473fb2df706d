import { createResponseError } from '~/global/api/client';
import { ApiError } from '~/global/errors';

import { createCancellationError, throwIfCancelled } from './errors';

export function getTransferTopic(storageKey) {
    return `transfer/${storageKey}`;
}

/** @returns {{direction: 'upload' | 'download', progress: number} | null} `progress` is between 0 and 1. */
export function getTransfer(session, storageKey) {
    const transfer = session.files.transfers.get(storageKey);
    return transfer ? { direction: transfer.direction, progress: transfer.percent / 100 } : null;
}

export function cancelTransfer(session, storageKey) {
    session.files.transfers.get(storageKey)?.controller.abort();
}

function parseErrorBody(body) {
    try {
        return JSON.parse(body);
    } catch {
        return null;
    }
}

/** Runs `sendRequest({signal, onProgress})` as an observable, cancellable transfer that rejects as `session.api` does. */
export async function runTransfer(session, { storageKey, direction, signal }, sendRequest) {
    throwIfCancelled(signal);
    const controller = new AbortController();
    const transfer = { direction, percent: 0, controller };
    const abortTransfer = () => controller.abort();
    const notifyObservers = () => session.notify(getTransferTopic(storageKey));

    function onProgress(fraction) {
        const percent = Math.min(100, Math.floor(fraction * 100));
        if (percent > transfer.percent) {
            transfer.percent = percent;
            notifyObservers();
        }
    }

    function throwTransferError(error) {
        // A transfer that a closing session aborts must stay retryable.
        const isCancelled = controller.signal.aborted && !session.signal.aborted;
        throw isCancelled
            ? createCancellationError()
            : new ApiError({ code: 'network_unreachable', message: error.message });
    }

    session.files.transfers.set(storageKey, transfer);
    signal?.addEventListener('abort', abortTransfer);
    session.signal.addEventListener('abort', abortTransfer);
    notifyObservers();
    try {
        const { status, body } = await sendRequest({ signal: controller.signal, onProgress }).catch(throwTransferError);
        if (status >= 300) {
            throw createResponseError(status, parseErrorBody(body));
        }
    } finally {
        signal?.removeEventListener('abort', abortTransfer);
        session.signal.removeEventListener('abort', abortTransfer);
        session.files.transfers.delete(storageKey);
        notifyObservers();
    }
}
