import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { reportBackgroundError } from '~/global/logger';
import { useServices } from '~/hooks/useServices';
import { checkRevokedSession } from '~/store/actions/security';

/** While `isSessionExpired`, checks for a remote sign-out whenever the app comes online or to the foreground. */
export function useRevokedSessionCheck(isSessionExpired) {
    const { appState, networkMonitor } = useServices();
    const dispatch = useDispatch();

    useEffect(() => {
        if (!isSessionExpired) {
            return undefined;
        }
        const runCheck = () => dispatch(checkRevokedSession()).catch(reportBackgroundError);
        const unsubscribeFromNetwork = networkMonitor.subscribe(isOnline => isOnline && runCheck());
        const unsubscribeFromAppState = appState.subscribe(state => state === 'active' && runCheck());
        return () => {
            unsubscribeFromNetwork();
            unsubscribeFromAppState();
        };
    }, [appState, dispatch, isSessionExpired, networkMonitor]);
}
