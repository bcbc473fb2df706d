import { VisionCamera } from 'react-native-vision-camera';

const PERMISSION_STATES = {
    authorized: 'granted',
    'not-determined': 'undetermined',
    denied: 'denied',
    restricted: 'denied',
};

export function createCamera() {
    return {
        getPermission: async () => PERMISSION_STATES[VisionCamera.cameraPermissionStatus],
        requestPermission: async () => ((await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied'),
    };
}
