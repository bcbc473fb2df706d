import { createCipher } from '~/global/crypto/cipher';
import { restoreSession, startSession } from '~/global/session/authentication';

import { createNodeServices } from '../../dev/fakes/createNodeServices';

const openSessions = [];

/** Opens a real session for a new account on a device without a network, so it needs no server. */
export async function openOfflineSession(serviceOptions) {
    const services = createNodeServices({ apiBaseUrl: 'http://127.0.0.1:0', ...serviceOptions });
    services.networkMonitor.setOnline(false);
    const cipher = createCipher(services.crypto);
    const account = { id: cipher.createId(), username: 'robin', address: 'robin@letterlock.test' };
    const session = await startSession(services, { token: 'unused', account, accountSeed: cipher.createKey() });
    openSessions.push(session);
    return session;
}

export async function restartOfflineSession(session) {
    await session.close();
    const restoredSession = await restoreSession(session.services);
    openSessions.push(restoredSession);
    return restoredSession;
}

export function closeOfflineSessions() {
    return Promise.all(openSessions.splice(0).map(session => session.end('signedOut')));
}

/** Stores `entities` of `entityType` through the sync handlers, as if the server had sent them. */
export function storeEntities(session, entityType, entities) {
    return session.sync.prefetchChanges(() => entities.map(entity => ({ entityType, entityId: entity.id, entity })));
}
