import { createScreenCapture } from '../fakes/screenCapture';
import { createAudioRecorder } from './audioRecorder';
import { createBiometrics } from './biometrics';
import CameraPreview from './CameraPreview';
import { createFilePickers } from './filePickers';
import { createFileSystem } from './fileSystem';
import { createFileTransfer } from './fileTransfer';
import { createImageProcessor } from './imageProcessor';
import { createMediaPermission } from './mediaPermission';
import MediaPlayer from './MediaPlayer';
import { createNotifications } from './notifications';
import { createSharing } from './sharing';

export function createDeviceServices() {
    const fileSystem = createFileSystem();
    const filePickers = createFilePickers(fileSystem);
    return {
        fileSystem,
        fileTransfer: createFileTransfer(fileSystem),
        filePickers,
        imageProcessor: createImageProcessor(fileSystem),
        sharing: createSharing(filePickers),
        audioRecorder: createAudioRecorder(),
        biometrics: createBiometrics(),
        screenCapture: createScreenCapture(),
        notifications: createNotifications(),
        camera: createMediaPermission('camera', { video: true }),
        CameraPreview,
        MediaPlayer,
    };
}
