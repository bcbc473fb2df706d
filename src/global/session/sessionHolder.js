import { AppError } from '~/global/errors';

import { restoreSession } from './authentication';

const holdersByServices = new WeakMap();

function createSessionHolder(services) {
    let currentSession = null;
    let restoring = null;

    function findSession() {
        return currentSession?.signal.aborted ? null : currentSession;
    }

    function setSession(session) {
        currentSession = session;
        session?.onClose(() => {
            currentSession = findSession();
        });
        return session;
    }

    function getSession() {
        const session = findSession();
        if (!session) {
            throw new AppError('session_closed', 'No session is open');
        }
        return session;
    }

    /** Resolves to the open session, the one stored on the device, or null. */
    async function loadSession() {
        if (findSession()) {
            return currentSession;
        }
        restoring ??= restoreSession(services)
            .then(setSession)
            .finally(() => {
                restoring = null;
            });
        return restoring;
    }

    return { findSession, getSession, setSession, loadSession };
}

/**
 * Returns the holder of the one session of `services`. The screens and the background task can run in the same
 * JavaScript runtime, and must then share a database connection and an outbox.
 */
export function getSessionHolder(services) {
    if (!holdersByServices.has(services)) {
        holdersByServices.set(services, createSessionHolder(services));
    }
    return holdersByServices.get(services);
}
