import { useCallback, useRef, useState } from 'react';

const END_TOLERANCE = 48;
const JUMP_BUTTON_DISTANCE = 250;

/**
 * Tracks the distance of the list in `listRef` from its end, and keeps a list that is at its end there.
 * It replaces FlashList's `autoscrollToBottomThreshold`, which stops following once that distance grows: when rows grow
 * with the width, or when messages arrive faster than it scrolls.
 */
export function useScrollPosition(listRef, { startsAtEnd, hasNewer }) {
    const [isScrolledUp, setIsScrolledUp] = useState(false);
    const positionRef = useRef({ offset: 0, isAtEnd: startsAtEnd });
    const hasLayoutRef = useRef(false);
    // The first scroll event shows that FlashList has applied the initial position.
    const hasScrolledRef = useRef(false);
    const isJumpingRef = useRef(false);

    function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const offset = contentOffset.y;
        const endDistance = contentSize.height - layoutMeasurement.height - offset;
        // Only an upward scroll leaves the end, because a resize also increases `endDistance`.
        const staysAtEnd = positionRef.current.isAtEnd && offset >= positionRef.current.offset;
        positionRef.current = { offset, isAtEnd: !hasNewer && (staysAtEnd || endDistance <= END_TOLERANCE) };
        hasScrolledRef.current = true;
        setIsScrolledUp(endDistance > JUMP_BUTTON_DISTANCE);
    }

    function handleLayout() {
        // The first layout is no resize. `scrollToEnd` is asynchronous, so it would undo a scroll right after opening.
        if (hasLayoutRef.current && positionRef.current.isAtEnd) {
            listRef.current?.scrollToEnd({ animated: false });
        }
        hasLayoutRef.current = true;
    }

    function handleContentSizeChange() {
        if (positionRef.current.isAtEnd && hasScrolledRef.current && !isJumpingRef.current) {
            listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: true });
        }
    }

    // FlashList measures the rows on the way before it scrolls, so the content size can change before the first scroll event.
    const jumpToIndex = useCallback(
        async index => {
            isJumpingRef.current = true;
            await listRef.current.scrollToIndex({ index, animated: true, viewPosition: 0.5 });
            isJumpingRef.current = false;
        },
        [listRef],
    );

    return { isScrolledUp, jumpToIndex, handleScroll, handleLayout, handleContentSizeChange };
}
