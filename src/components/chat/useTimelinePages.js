import { useState } from 'react';

import { TIMELINE_PAGE_SIZE } from '~/global/chat/timeline';
import { useGetTimelineQuery } from '~/store/queries/chat';

/** Loads one page on each side of `anchorPosition`, and further pages on request. */
export function useTimelinePages(conversationId, anchorPosition) {
    const [olderCount, setOlderCount] = useState(TIMELINE_PAGE_SIZE);
    const [newerCount, setNewerCount] = useState(TIMELINE_PAGE_SIZE);
    const { data, currentData, error, refetch } = useGetTimelineQuery({
        conversationId,
        anchorPosition,
        olderCount,
        newerCount,
    });

    // At the end of the history, `newerCount` grows before it is reached. A message beyond it would leave the items
    // unchanged, and the list requests a page only after a scroll or a change of its items.
    if (currentData?.hasNewer === false && newerCount - currentData.loadedNewerCount < TIMELINE_PAGE_SIZE / 2) {
        setNewerCount(newerCount + TIMELINE_PAGE_SIZE);
    }

    // `currentData` is undefined while a page loads, so a repeated request is ignored.
    return {
        timeline: data,
        error,
        refetch,
        loadOlder: () => currentData?.hasOlder && setOlderCount(olderCount + TIMELINE_PAGE_SIZE),
        loadNewer: () => currentData?.hasNewer && setNewerCount(newerCount + TIMELINE_PAGE_SIZE),
    };
}
