import { randomBytes } from 'node:crypto';

import { signIn } from '~/global/session/authentication';
import { getSessionHolder } from '~/global/session/sessionHolder';

import { createAccount, synchronizeSessions } from '../../dev/environment/sessions';
import { loadSettings } from '../../dev/environment/settings';
import { createNodeServices } from '../../dev/fakes/createNodeServices';
import { addCleanup } from './cleanup';
import { startNetworkProxy } from './networkProxy';
import { waitUntil } from './waitUntil';

export const TEST_PASSWORD = 'granite-otter-lamp-93';

/** Returns an unused username. All test files share one server. */
export function createUsername(prefix = 'user') {
    return `${prefix}.${randomBytes(5).toString('hex')}`;
}

/** Creates a signed-out phone that reaches the server through a proxy of its own. */
export async function createDevice(serviceOverrides) {
    const { API_PORT, DEV_HOST } = loadSettings();
    const network = await startNetworkProxy({ host: DEV_HOST, port: Number(API_PORT) });
    const services = { ...createNodeServices({ apiBaseUrl: network.url }), ...serviceOverrides };
    const sessionHolder = getSessionHolder(services);

    const device = {
        network,
        services,
        get session() {
            return sessionHolder.findSession();
        },
        waitUntilConnected: () =>
            waitUntil(() => device.session.socket.isConnected() && device.session.connection.getStatus() === 'connected'),
        goOffline() {
            services.networkMonitor.setOnline(false);
            network.disconnect();
        },
        async goOnline() {
            network.restore();
            services.networkMonitor.setOnline(true);
            await device.waitUntilConnected();
        },
        /** Closes the session and opens a new one from the stored data. Does not wait for the network. */
        async restart() {
            await device.session?.close();
            return sessionHolder.loadSession();
        },
    };

    addCleanup(async () => {
        await device.session?.close();
        network.close();
        await services.fileSystem.remove(services.fileSystem.rootDirectory);
    });
    return device;
}

async function attachSession(device, session, credentials) {
    getSessionHolder(device.services).setSession(session);
    await device.waitUntilConnected();
    return Object.assign(device, credentials, { accountId: session.accountId, address: session.address });
}

/** Creates a new account on a new phone, and waits for its first sync. */
export async function signUpDevice({ username = createUsername(), password = TEST_PASSWORD } = {}, serviceOverrides) {
    const device = await createDevice(serviceOverrides);
    const { session, recoveryWords } = await createAccount(device.services, { username, password });
    return attachSession(device, session, { username, password, recoveryWords });
}

/** Signs in on a new phone, and waits for its first sync. Another device can be passed as the credentials. */
export async function signInDevice({ username, password }, serviceOverrides) {
    const device = await createDevice(serviceOverrides);
    return attachSession(device, await signIn(device.services, { username, password }), { username, password });
}

/** Sends every device's outbox in argument order, then fetches every device's changes. */
export async function synchronizeDevices(...devices) {
    await Promise.all(devices.map(device => device.waitUntilConnected()));
    await synchronizeSessions(...devices.map(device => device.session));
}
