import { useSyncExternalStore } from 'react';

import { useServices } from '~/hooks/useServices';

/**
 * Returns whether a message with a running timer must not be drawn. The timer can end while the app is suspended, and the
 * last frame is shown again on return, before the message is deleted.
 */
export function useIsConcealed({ expiresAt }) {
    const { appState } = useServices();

    return useSyncExternalStore(
        appState.subscribe,
        () => expiresAt !== null && (!appState.isForeground() || Date.now() >= expiresAt),
    );
}
