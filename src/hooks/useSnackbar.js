import { createContext, useContext } from 'react';

export const SnackbarContext = createContext(null);

/** Returns `showSnackbar({ message, onUndo, actionLabel, onAction, durationMs })`. A new snackbar replaces the current one. */
export function useSnackbar() {
    return useContext(SnackbarContext);
}
