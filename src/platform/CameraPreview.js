import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { Platform } from 'react-native';
import { decodeQR } from 'qr/decode.js';
import { Camera, isScannedCode, useObjectOutput, usePhotoOutput } from 'react-native-vision-camera';

import { convertPathToUri } from './fileUri';

const SCANNED_OBJECT_TYPES = ['qr'];
const SCAN_INTERVAL_MS = 300;
const SNAPSHOT_WIDTH = 540;

/** Resolves with null when the preview is not ready or shows no code; the libraries report both by throwing. */
async function decodeSnapshot(camera) {
    try {
        const snapshot = await camera.takeSnapshot();
        const image = await snapshot.resizeAsync(
            SNAPSHOT_WIDTH,
            Math.round((snapshot.height * SNAPSHOT_WIDTH) / snapshot.width),
        );
        const { buffer, width, height } = await image.toRawPixelDataAsync();
        snapshot.dispose();
        image.dispose();
        return decodeQR({ width, height, data: new Uint8Array(buffer) });
    } catch {
        return null;
    }
}

// VisionCamera's Android barcode package links ML Kit, which reports usage to Google.
function SnapshotScanner({ onCodeScanned, ...cameraProps }) {
    const cameraRef = useRef(null);
    const reportCode = useEffectEvent(onCodeScanned);
    const { isActive } = cameraProps;

    useEffect(() => {
        let isScanning = isActive;
        async function scanSnapshots() {
            while (isScanning) {
                const code = await decodeSnapshot(cameraRef.current);
                if (code && isScanning) {
                    reportCode(code);
                }
                await new Promise(resolve => setTimeout(resolve, SCAN_INTERVAL_MS));
            }
        }
        scanSnapshots();
        return () => {
            isScanning = false;
        };
    }, [isActive]);

    return <Camera {...cameraProps} ref={cameraRef} />;
}

function ObjectScanner({ onCodeScanned, ...cameraProps }) {
    function handleObjects(objects) {
        const code = objects.find(isScannedCode)?.value;
        if (code) {
            onCodeScanned(code);
        }
    }

    const objectOutput = useObjectOutput({ types: SCANNED_OBJECT_TYPES, onObjectsScanned: handleObjects });
    return <Camera {...cameraProps} outputs={[objectOutput]} />;
}

function PhotoCamera({ ref, ...cameraProps }) {
    const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

    useImperativeHandle(ref, () => ({
        async takePhoto() {
            const { filePath } = await photoOutput.capturePhotoToFile({}, {});
            return { uri: convertPathToUri(filePath), fileName: 'photo.jpg', contentType: 'image/jpeg' };
        },
    }));

    return <Camera {...cameraProps} outputs={[photoOutput]} enableNativeZoomGesture enableNativeTapToFocusGesture />;
}

const CodeScanner = Platform.OS === 'ios' ? ObjectScanner : SnapshotScanner;

/** Scans QR codes when `onCodeScanned` is set; otherwise `ref` exposes `takePhoto()`. A missing camera calls `onError`. */
export default function CameraPreview({ ref, style, isActive = true, facing = 'back', onCodeScanned, onError }) {
    // Android's default `implementationMode` draws on a SurfaceView, which ignores rounded corners and screen transitions.
    const cameraProps = { device: facing, implementationMode: 'compatible', style, isActive, onError };
    return onCodeScanned ? (
        <CodeScanner {...cameraProps} onCodeScanned={onCodeScanned} />
    ) : (
        <PhotoCamera {...cameraProps} ref={ref} />
    );
}
