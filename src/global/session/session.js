import mitt from 'mitt';

import { getDomain } from '~/global/addresses';
import { createApiClient } from '~/global/api/client';
import { createSocket } from '~/global/api/socket';
import { createCipher } from '~/global/crypto/cipher';
import { openAccountDatabase } from '~/global/database/database';
import { features } from '~/global/features';
import { reportBackgroundError } from '~/global/logger';
import { createOutbox } from '~/global/outbox/outbox';
import { createConnection } from '~/global/sync/connection';
import { createSync } from '~/global/sync/sync';

import { eraseAccountData, removeCredentials, saveCredentials } from './accountStorage';
import { createCache } from './cache';

function collectHandlers(handlerGroup) {
    return Object.assign({}, ...features.map(feature => feature[handlerGroup]));
}

function addLifecycle(session, credentials) {
    const abortController = new AbortController();
    const closeCallbacks = new Set();
    let closing;
    let ending;

    async function runClose() {
        abortController.abort();
        // Reverse order closes the database after everything that uses it.
        for (const callback of [...closeCallbacks].reverse()) {
            try {
                await callback();
            } catch (error) {
                // One failure must not leave the database open or prevent the erasure.
                reportBackgroundError(error);
            }
        }
    }

    async function runEnd(reason) {
        const { services } = session;
        const keepsData = reason === 'expired';
        session.events.emit('session:ending', reason);
        try {
            // Closing awaits work in flight. Meanwhile a restart or the background task must not restore this session.
            const invalidation = keepsData
                ? saveCredentials(services, { ...credentials, token: null, revokedToken: credentials.token })
                : removeCredentials(services);
            await Promise.all([invalidation.catch(reportBackgroundError), session.close()]);
            if (!keepsData) {
                await eraseAccountData(services);
            }
        } finally {
            session.events.emit('session:ended', reason);
        }
    }

    session.signal = abortController.signal;
    /** Returns a function that removes `callback`. */
    session.onClose = callback => {
        closeCallbacks.add(callback);
        return () => closeCallbacks.delete(callback);
    };
    /** Stops all work and keeps the account on the device. */
    session.close = () => (closing ??= runClose());
    /** Closes the session for good. The reason `expired` keeps the device's data; any other erases it. */
    session.end = reason => (ending ??= runEnd(reason));
}

/** Returns the reason with which the server's rejection of a token ends its session. */
export function getEndReason({ code, details }) {
    if (code !== 'session_signed_out') {
        return 'expired';
    }
    return details.isDeletionPending ? 'accountDeleted' : 'signedOutRemotely';
}

function addServerClients(session, token) {
    const options = {
        baseUrl: session.services.apiBaseUrl,
        token,
        signal: session.signal,
        onSessionRejected: error => session.end(getEndReason(error)).catch(reportBackgroundError),
    };
    session.api = createApiClient(options);
    session.socket = createSocket(options);
}

async function addLocalData(session, databaseKey) {
    session.database = await openAccountDatabase({
        services: session.services,
        encryptionKey: databaseKey,
        onCommit: topics => session.events.emit('data:changed', topics),
    });
    session.onClose(session.database.close);
    session.sync = await createSync(session, collectHandlers('syncHandlers'));
    session.onClose(session.sync.waitUntilIdle);
    session.outbox = await createOutbox(session, collectHandlers('outboxHandlers'));
    session.onClose(session.outbox.close);
}

async function startFeatures(session) {
    for (const feature of features) {
        Object.assign(session, feature.extendSession?.(session));
    }
    await session.outbox.restoreLocalEffects();
    for (const feature of features) {
        await feature.start?.(session);
    }
}

/**
 * Opens the account's local data and starts synchronizing it. Resolves without waiting for the network.
 * `account` is the server's account entity, passed after a sign-in.
 *
 * @param {import('./accountStorage').Credentials} credentials
 */
export async function openSession(services, credentials, account) {
    const cipher = createCipher(services.crypto);
    const events = mitt();
    const session = {
        services,
        cipher,
        events,
        keyring: cipher.createKeyring(cipher.decodeBase64(credentials.accountSeed)),
        accountId: credentials.accountId,
        username: credentials.username,
        address: credentials.address,
        mailDomain: getDomain(credentials.address),
        /** Refreshes the queries that depend on `topic`. */
        notify: topic => events.emit('data:changed', [topic]),
    };
    addLifecycle(session, credentials);
    addServerClients(session, credentials.token);
    session.cache = createCache(session);
    session.onClose(session.cache.close);
    try {
        if (account) {
            await session.cache.set('account', account);
        }
        await addLocalData(session, credentials.databaseKey);
        session.connection = createConnection(session);
        await startFeatures(session);
    } catch (error) {
        await session.close();
        throw error;
    }
    session.connection.start();
    return session;
}
