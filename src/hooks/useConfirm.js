import { createContext, useContext } from 'react';

export const ConfirmContext = createContext(null);
export const ConfirmationVisibilityContext = createContext(false);

/** Returns `confirm({ title, message, confirmLabel, cancelLabel, isDestructive })`, which resolves to the user's answer. */
export function useConfirm() {
    return useContext(ConfirmContext);
}
