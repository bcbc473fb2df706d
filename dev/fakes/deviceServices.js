import { createAudioRecorder } from './audioRecorder';
import { createBiometrics } from './biometrics';
import { createCameraServices } from './camera';
import { createFilePickers } from './filePickers';
import { createFileSystem } from './fileSystem';
import { createFileTransfer } from './fileTransfer';
import { createImageProcessor } from './imageProcessor';
import MediaPlayer from './MediaPlayer';
import { createNotifications } from './notifications';
import { createScreenCapture } from './screenCapture';
import { createSharing } from './sharing';

export function createDeviceServices() {
    const fileSystem = createFileSystem();
    return {
        fileSystem,
        fileTransfer: createFileTransfer(),
        filePickers: createFilePickers(fileSystem),
        imageProcessor: createImageProcessor(),
        sharing: createSharing(),
        audioRecorder: createAudioRecorder(fileSystem),
        biometrics: createBiometrics(),
        screenCapture: createScreenCapture(),
        notifications: createNotifications(),
        ...createCameraServices(fileSystem),
        MediaPlayer,
    };
}
