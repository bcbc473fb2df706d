import { useEffect, useImperativeHandle } from 'react';

import { createPermission } from './permission';
import { drawSamplePhoto } from './sampleMedia';

/** Returns the `camera` service and a `CameraPreview` that receives the codes passed to `camera.emitCode`. */
export function createCameraServices(fileSystem) {
    const codeListeners = new Set();

    async function takePhoto() {
        const uri = await fileSystem.createExternalFile(await drawSamplePhoto());
        return { uri, fileName: 'photo.jpg', contentType: 'image/jpeg' };
    }

    function CameraPreview({ ref, isActive = true, onCodeScanned }) {
        useImperativeHandle(ref, () => ({ takePhoto }));
        useEffect(() => {
            if (isActive && onCodeScanned) {
                codeListeners.add(onCodeScanned);
            }
            return () => codeListeners.delete(onCodeScanned);
        }, [isActive, onCodeScanned]);
        return null;
    }

    const emitCode = code => [...codeListeners].forEach(listener => listener(code));
    return { camera: { ...createPermission(), emitCode }, CameraPreview };
}
