import { createAudioRecorder } from './audioRecorder';
import { createBiometrics } from './biometrics';
import { createCamera } from './camera';
import CameraPreview from './CameraPreview';
import { createFilePickers } from './filePickers';
import { createFileSystem } from './fileSystem';
import { createFileTransfer } from './fileTransfer';
import { createImageProcessor } from './imageProcessor';
import MediaPlayer from './MediaPlayer';
import { createNotifications } from './notifications';
import { createScreenCapture } from './screenCapture';
import { createSharing } from './sharing';

export function createDeviceServices() {
    return {
        fileSystem: createFileSystem(),
        fileTransfer: createFileTransfer(),
        filePickers: createFilePickers(),
        imageProcessor: createImageProcessor(),
        sharing: createSharing(),
        audioRecorder: createAudioRecorder(),
        biometrics: createBiometrics(),
        screenCapture: createScreenCapture(),
        notifications: createNotifications(),
        camera: createCamera(),
        CameraPreview,
        MediaPlayer,
    };
}
