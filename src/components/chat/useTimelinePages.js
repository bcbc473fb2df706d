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

    // `currentData` is undefined while a page loads, so a repeated request is ignored.
    return {
        timeline: data,
        error,
        refetch,
        loadOlder: () => currentData?.hasOlder && setOlderCount(olderCount + TIMELINE_PAGE_SIZE),
        loadNewer: () => currentData?.hasNewer && setNewerCount(newerCount + TIMELINE_PAGE_SIZE),
    };
}
