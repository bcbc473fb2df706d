import { createContext, useContext } from 'react';

export const SnackbarContext = createContext(null);
export const SnackbarVisibilityContext = createContext(false);

/** Returns `showSnackbar({ message, onUndo, actionLabel, onAction, durationMs })`. A new snackbar replaces the current one. */
export function useSnackbar() {
    return useContext(SnackbarContext);
}
