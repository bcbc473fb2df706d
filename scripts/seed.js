import { fetchAvailability } from '~/global/api/accounts';
import { createApiClient } from '~/global/api/client';
import { signOut } from '~/global/session/authentication';

import { createAccount, synchronizeSessions } from '../dev/environment/sessions';
import { getApiBaseUrl } from '../dev/environment/settings';
import { createNodeServices } from '../dev/fakes/createNodeServices';
import { SEED_PASSWORD, SEED_USERNAMES } from '../dev/seed/accounts';
import { SEED_STEPS } from '../dev/seed/steps';
import { waitUntil } from '../tests/support/waitUntil';

async function openSeedSession(username) {
    const services = createNodeServices({ apiBaseUrl: getApiBaseUrl() });
    const { session } = await createAccount(services, { username, password: SEED_PASSWORD });
    await waitUntil(session.socket.isConnected);
    return session;
}

async function closeSeedSession(session) {
    const { fileSystem } = session.services;
    await signOut(session);
    await fileSystem.remove(fileSystem.rootDirectory);
}

async function seedOnce() {
    const { available } = await fetchAvailability(createApiClient({ baseUrl: getApiBaseUrl() }), SEED_USERNAMES.robin);
    if (!available) {
        return;
    }
    const sessions = {};
    for (const [key, username] of Object.entries(SEED_USERNAMES)) {
        sessions[key] = await openSeedSession(username);
    }
    for (const runStep of SEED_STEPS) {
        await runStep(sessions);
        await synchronizeSessions(...Object.values(sessions));
    }
    await Promise.all(Object.values(sessions).map(closeSeedSession));
}

seedOnce();
