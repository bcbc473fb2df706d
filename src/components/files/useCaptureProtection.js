import { useEffect, useId, useState } from 'react';

import { reportBackgroundError } from '~/global/logger';
import { useServices } from '~/hooks/useServices';

/**
 * Blocks screenshots, recording and the app switcher preview while `isEnabled`. Draw protected content only on `on`.
 *
 * @returns {'off' | 'pending' | 'on' | 'failed'}
 */
export function useCaptureProtection(isEnabled) {
    const { screenCapture } = useServices();
    const key = useId();
    const [status, setStatus] = useState('pending');

    useEffect(() => {
        if (!isEnabled) {
            return undefined;
        }
        let isCurrent = true;
        screenCapture.block(key).then(
            () => isCurrent && setStatus('on'),
            () => isCurrent && setStatus('failed'),
        );
        return () => {
            isCurrent = false;
            setStatus('pending');
            screenCapture.unblock(key).catch(reportBackgroundError);
        };
    }, [isEnabled, key, screenCapture]);

    return isEnabled ? status : 'off';
}
