import { modelName, osName } from 'expo-device';

import { prepaidCodeBilling } from '~/global/billing/prepaidCodes';

import { appState } from './appState';
import { createAudioRecorder } from './audioRecorder';
import { backgroundTasks } from './backgroundTasks';
import { createBiometrics } from './biometrics';
import { createCamera } from './camera';
import CameraPreview from './CameraPreview';
import { clipboard } from './clipboard';
import { crypto } from './crypto';
import { deleteDatabase, openDatabase } from './database';
import { createFilePickers } from './filePickers';
import { createFileSystem } from './fileSystem';
import { createFileTransfer } from './fileTransfer';
import { haptics } from './haptics';
import { HtmlView } from './HtmlView';
import { createImageProcessor } from './imageProcessor';
import { keepAwake } from './keepAwake';
import { keyValueStore } from './keyValueStore';
import { linking } from './linking';
import MediaPlayer from './MediaPlayer';
import { createNetworkMonitor } from './networkMonitor';
import { createNotifications } from './notifications';
import RichTextEditor from './RichTextEditor';
import { createScreenCapture } from './screenCapture';
import { secureStore } from './secureStore';
import { createSharing } from './sharing';
import { createSplashScreen } from './splashScreen';

export function createNativeServices({ apiBaseUrl }) {
    const fileSystem = createFileSystem();
    return {
        apiBaseUrl,
        appState,
        audioRecorder: createAudioRecorder(),
        backgroundTasks,
        billing: prepaidCodeBilling,
        biometrics: createBiometrics(),
        camera: createCamera(),
        CameraPreview,
        clipboard,
        crypto,
        deleteDatabase,
        // The server sees this value, so it is the model and not the name that the user gave the phone.
        deviceName: modelName ?? osName,
        filePickers: createFilePickers(fileSystem),
        fileSystem,
        fileTransfer: createFileTransfer(),
        haptics,
        HtmlView,
        imageProcessor: createImageProcessor(),
        keepAwake,
        keyValueStore,
        linking,
        MediaPlayer,
        networkMonitor: createNetworkMonitor(),
        notifications: createNotifications(),
        openDatabase,
        RichTextEditor,
        screenCapture: createScreenCapture(),
        secureStore,
        sharing: createSharing(),
        splashScreen: createSplashScreen(),
    };
}
