import { createContext, useContext } from 'react';

export const SnackbarContext = createContext(null);
export const HideSnackbarContext = createContext(null);
export const SnackbarVisibilityContext = createContext(false);

/** Returns `showSnackbar({ message, onUndo, actionLabel, onAction, durationMs })`. A new snackbar replaces the current one. */
export function useSnackbar() {
    return useContext(SnackbarContext);
}

/** Returns a function that hides the current snackbar. */
export function useHideSnackbar() {
    return useContext(HideSnackbarContext);
}
