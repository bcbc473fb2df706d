import { useContext, useEffect } from 'react';

import { ReadTrackerContext } from './ReadTrackerContext';

/** Keeps a timed `message` unread while `isHidden`, because reading starts its timer. */
export function useReadExclusion(message, isHidden) {
    const readTracker = useContext(ReadTrackerContext);
    const isExcluded = isHidden && Boolean(message.expiresAfterSec);

    useEffect(
        () => (isExcluded ? readTracker.excludeMessage(message.id) : undefined),
        [isExcluded, message.id, readTracker],
    );
}
