import { useEffect, useRef } from 'react';
import { useScrollToTop } from '@react-navigation/native';

const TOP_THRESHOLD = 1;
const VISIBLE_CONTENT_POSITION = { autoscrollToTopThreshold: TOP_THRESHOLD };

/**
 * Returns FlashList props with which a new `firstRowId` keeps the scroll position, unless the list is at its top. A press
 * on the active tab scrolls to the top.
 */
export function useStayAtTop(firstRowId) {
    const listRef = useRef(null);
    const isAtTopRef = useRef(true);
    useScrollToTop(listRef);

    // FlashList leaves `autoscrollToTopThreshold` to the scroll view, and not every scroll view implements it.
    useEffect(() => {
        if (!isAtTopRef.current) {
            return undefined;
        }
        // FlashList corrects its offset for the inserted rows before the next frame.
        const frameId = requestAnimationFrame(() => listRef.current?.scrollToOffset({ offset: 0, animated: true }));
        return () => cancelAnimationFrame(frameId);
    }, [firstRowId]);

    function handleScroll({ nativeEvent }) {
        isAtTopRef.current = Math.abs(nativeEvent.contentOffset.y) <= TOP_THRESHOLD;
    }

    return { ref: listRef, onScroll: handleScroll, maintainVisibleContentPosition: VISIBLE_CONTENT_POSITION };
}
