import { useEffect, useRef } from 'react';
import { useScrollToTop } from '@react-navigation/native';

const TOP_THRESHOLD = 1;
const VISIBLE_CONTENT_POSITION = { autoscrollToTopThreshold: TOP_THRESHOLD };
// An upper bound on the duration of the animated scroll to the top.
const AUTOSCROLL_DURATION_MS = 700;

/**
 * Returns FlashList props with which a new `firstRowId` keeps the scroll position, unless the list is at its top. A press
 * on the active tab scrolls to the top.
 */
export function useStayAtTop(firstRowId) {
    const listRef = useRef(null);
    const isAtTopRef = useRef(true);
    const autoscrollEndTimeRef = useRef(0);
    useScrollToTop(listRef);

    // FlashList leaves `autoscrollToTopThreshold` to the scroll view, and not every scroll view implements it.
    useEffect(() => {
        // A list that is still scrolling to its top counts as being there, so that it follows a burst of rows.
        if (!isAtTopRef.current && Date.now() > autoscrollEndTimeRef.current) {
            return undefined;
        }
        autoscrollEndTimeRef.current = Date.now() + AUTOSCROLL_DURATION_MS;
        // FlashList corrects its offset for the inserted rows before the next frame.
        const frameId = requestAnimationFrame(() => listRef.current?.scrollToOffset({ offset: 0, animated: true }));
        return () => cancelAnimationFrame(frameId);
    }, [firstRowId]);

    function handleScroll({ nativeEvent }) {
        isAtTopRef.current = Math.abs(nativeEvent.contentOffset.y) <= TOP_THRESHOLD;
    }

    function handleDragStart() {
        autoscrollEndTimeRef.current = 0;
    }

    return {
        ref: listRef,
        onScroll: handleScroll,
        onScrollBeginDrag: handleDragStart,
        maintainVisibleContentPosition: VISIBLE_CONTENT_POSITION,
    };
}
