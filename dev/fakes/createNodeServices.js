import { createFakeBilling } from './billing';
import { crypto } from './crypto';
import { createDatabaseServices } from './database';
import { createDeviceServices } from './deviceServices';
import { noOpServices } from './noOpServices';
import { createKeyValueStore, createSecureStore } from './storage';
import { createAppState, createClipboard, createLinking, createNetworkMonitor } from './system';

/**
 * The services of one simulated phone, without the native views. Storage lives as long as the returned object,
 * so opening a new session on it simulates a restart.
 */
export function createNodeServices({ apiBaseUrl, databaseDirectory, deviceName = 'Test phone' } = {}) {
    return {
        ...noOpServices,
        ...createDatabaseServices(databaseDirectory),
        ...createDeviceServices(),
        apiBaseUrl,
        appState: createAppState(),
        billing: createFakeBilling(),
        clipboard: createClipboard(),
        crypto,
        deviceName,
        keyValueStore: createKeyValueStore(),
        linking: createLinking(),
        networkMonitor: createNetworkMonitor(),
        secureStore: createSecureStore(),
    };
}
