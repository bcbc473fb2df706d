import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import { getErrorText } from '~/global/i18n/errorText';

import { useSnackbar } from './useSnackbar';

/**
 * Tracks the busy and error state of `action`. `run` has a stable identity, never rejects, and is ignored while
 * a previous call is pending. `area` is the i18n namespace that is searched first for the error text.
 */
export function useAsyncAction(action, { area, showsSnackbar = false } = {}) {
    const showSnackbar = useSnackbar();
    const [isBusy, setIsBusy] = useState(false);
    const [error, setError] = useState(null);
    const actionRef = useRef(action);
    // Two presses can arrive before the next render, so `isBusy` alone cannot reject the second.
    const isPendingRef = useRef(false);

    useLayoutEffect(() => {
        actionRef.current = action;
    });

    const run = useCallback(
        async (...args) => {
            if (isPendingRef.current) {
                return undefined;
            }
            isPendingRef.current = true;
            setIsBusy(true);
            setError(null);
            try {
                return await actionRef.current(...args);
            } catch (actionError) {
                setError(actionError);
                if (showsSnackbar) {
                    showSnackbar({ message: getErrorText(actionError, area) });
                }
                return undefined;
            } finally {
                isPendingRef.current = false;
                setIsBusy(false);
            }
        },
        [area, showSnackbar, showsSnackbar],
    );
    const clearError = useCallback(() => setError(null), []);

    return { run, isBusy, error, errorText: error ? getErrorText(error, area) : null, clearError };
}
