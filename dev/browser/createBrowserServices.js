import { appState } from '~/platform/appState';

import { createFakeBilling } from '../fakes/billing';
import { noOpServices } from '../fakes/noOpServices';
import { createScreenCapture } from '../fakes/screenCapture';
import { createAudioRecorder } from './audioRecorder';
import { createBiometrics } from './biometrics';
import CameraPreview from './CameraPreview';
import { crypto } from './crypto';
import { createDatabaseServices } from './database';
import { createFilePickers } from './filePickers';
import { createFileSystem } from './fileSystem';
import { createFileTransfer } from './fileTransfer';
import { HtmlView } from './HtmlView';
import { createImageProcessor } from './imageProcessor';
import { createMediaPermission } from './mediaPermission';
import MediaPlayer from './MediaPlayer';
import { createNotifications } from './notifications';
import RichTextEditor from './RichTextEditor';
import { createSharing } from './sharing';
import { createBrowserStore } from './storage';
import { clipboard, linking, networkMonitor } from './system';

export function createBrowserServices({ apiBaseUrl }) {
    const fileSystem = createFileSystem();
    const filePickers = createFilePickers(fileSystem);
    return {
        ...createDatabaseServices(),
        ...noOpServices,
        apiBaseUrl,
        appState,
        audioRecorder: createAudioRecorder(),
        billing: createFakeBilling(),
        biometrics: createBiometrics(),
        camera: createMediaPermission('camera', { video: true }),
        CameraPreview,
        clipboard,
        crypto,
        deviceName: 'Browser preview',
        filePickers,
        fileSystem,
        fileTransfer: createFileTransfer(fileSystem),
        HtmlView,
        imageProcessor: createImageProcessor(fileSystem),
        keyValueStore: createBrowserStore('key-value-store'),
        linking,
        MediaPlayer,
        networkMonitor,
        notifications: createNotifications(),
        RichTextEditor,
        screenCapture: createScreenCapture(),
        secureStore: createBrowserStore('secure-store'),
        sharing: createSharing(filePickers),
    };
}
