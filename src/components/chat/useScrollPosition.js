import { useRef, useState } from 'react';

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

    function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const offset = contentOffset.y;
        const endDistance = contentSize.height - layoutMeasurement.height - offset;
        // Only an upward scroll leaves the end, because a resize also increases `endDistance`.
        const staysAtEnd = positionRef.current.isAtEnd && offset >= positionRef.current.offset;
        positionRef.current = { offset, isAtEnd: !hasNewer && (staysAtEnd || endDistance <= END_TOLERANCE) };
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
        const { offset, isAtEnd } = positionRef.current;
        // `offset` is 0 until FlashList has applied the initial position.
        if (isAtEnd && offset > 0) {
            listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: true });
        }
    }

    return { isScrolledUp, handleScroll, handleLayout, handleContentSizeChange };
}
