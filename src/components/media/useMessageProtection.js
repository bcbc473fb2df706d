import { useEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { useCaptureProtection } from '~/components/files/useCaptureProtection';
import { reportBackgroundError } from '~/global/logger';
import { useServices } from '~/hooks/useServices';
import { reportCapture } from '~/store/actions/media';

/**
 * Blocks capture while a timed or view-once `message` is mounted, and reports an attempt to its sender.
 * Returns the status of `useCaptureProtection`.
 */
export function useMessageProtection({ id, isOutgoing, expiresAfterSec, viewOnce }) {
    const { screenCapture } = useServices();
    const dispatch = useDispatch();
    const isFocused = useIsFocused();
    const status = useCaptureProtection(viewOnce || Boolean(expiresAfterSec));
    const reportsCapture = status === 'on' && isFocused && !isOutgoing;

    useEffect(() => {
        if (!reportsCapture) {
            return undefined;
        }
        return screenCapture.subscribe(() => dispatch(reportCapture(id)).catch(reportBackgroundError));
    }, [reportsCapture, id, screenCapture, dispatch]);

    return status;
}
