import { useCallback, useState } from 'react';

/** Holds the visibility of a sheet or dialog. */
export function useDisclosure() {
    const [isVisible, setIsVisible] = useState(false);
    const open = useCallback(() => setIsVisible(true), []);
    const close = useCallback(() => setIsVisible(false), []);

    return { isVisible, open, close };
}
