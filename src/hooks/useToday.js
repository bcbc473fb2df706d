import { useCallback, useSyncExternalStore } from 'react';
import { millisecondsInMinute } from 'date-fns/constants';
import { startOfToday } from 'date-fns/startOfToday';

import { useServices } from './useServices';

/** Returns the start of the current day in milliseconds, and renders again when it changes, for labels such as "Today". */
export function useToday() {
    const { appState } = useServices();
    const subscribe = useCallback(
        onChange => {
            const intervalId = setInterval(onChange, millisecondsInMinute);
            // Timers do not run in the background.
            const unsubscribe = appState.subscribe(onChange);
            return () => {
                clearInterval(intervalId);
                unsubscribe();
            };
        },
        [appState],
    );

    return useSyncExternalStore(subscribe, () => startOfToday().getTime());
}
