import { createAudioRecorder } from './audioRecorder';
import { createFakeBilling } from './billing';
import { createBiometrics } from './biometrics';
import { createCameraServices } from './camera';
import { crypto } from './crypto';
import { createDatabaseServices } from './database';
import { createFilePickers } from './filePickers';
import { createFileSystem } from './fileSystem';
import { createFileTransfer } from './fileTransfer';
import { createImageProcessor } from './imageProcessor';
import MediaPlayer from './MediaPlayer';
import { noOpServices } from './noOpServices';
import { createNotifications } from './notifications';
import { createScreenCapture } from './screenCapture';
import { createSharing } from './sharing';
import { createKeyValueStore, createSecureStore } from './storage';
import { createAppState, createClipboard, createLinking, createNetworkMonitor } from './system';

/**
 * The services of one simulated phone, without the native views. Storage lives as long as the returned object,
 * so opening a new session on it simulates a restart.
 */
export function createNodeServices({ apiBaseUrl, databaseDirectory, deviceName = 'Test phone' } = {}) {
    const fileSystem = createFileSystem();
    return {
        ...createCameraServices(fileSystem),
        ...createDatabaseServices(databaseDirectory),
        ...noOpServices,
        apiBaseUrl,
        appState: createAppState(),
        audioRecorder: createAudioRecorder(fileSystem),
        billing: createFakeBilling(),
        biometrics: createBiometrics(),
        clipboard: createClipboard(),
        crypto,
        deviceName,
        filePickers: createFilePickers(fileSystem),
        fileSystem,
        fileTransfer: createFileTransfer(),
        imageProcessor: createImageProcessor(),
        keyValueStore: createKeyValueStore(),
        linking: createLinking(),
        MediaPlayer,
        networkMonitor: createNetworkMonitor(),
        notifications: createNotifications(),
        screenCapture: createScreenCapture(),
        secureStore: createSecureStore(),
        sharing: createSharing(),
    };
}
