import { useEffect, useState } from 'react';

import { useServices } from '~/hooks/useServices';

/** Asks for the camera on mount and returns the permission, which is `undetermined` until the user answers. */
export function useCameraPermission() {
    const { appState, camera } = useServices();
    const [permission, setPermission] = useState('undetermined');

    useEffect(() => {
        camera.requestPermission().then(result => setPermission(result === 'granted' ? result : 'denied'));
        // The user can grant the permission in the system settings and return.
        return appState.subscribe(async state => {
            if (state === 'active' && (await camera.getPermission()) === 'granted') {
                setPermission('granted');
            }
        });
    }, [appState, camera]);

    return permission;
}
