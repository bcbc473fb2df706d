import { useEffect, useRef } from 'react';

import { motion } from '~/global/theme';

/**
 * Returns the ref of a field to focus once its sheet has opened.
 * An opening sheet dismisses the keyboard, which undoes `autoFocus`.
 */
export function useSheetAutoFocus(isVisible) {
    const fieldRef = useRef(null);

    useEffect(() => {
        if (!isVisible) {
            return undefined;
        }
        const timeoutId = setTimeout(() => fieldRef.current?.focus(), motion.standard);
        return () => clearTimeout(timeoutId);
    }, [isVisible]);

    return fieldRef;
}
