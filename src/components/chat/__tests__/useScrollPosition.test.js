import { act, renderHook } from '@testing-library/react-native';

import { useScrollPosition } from '../useScrollPosition';

const VIEWPORT_HEIGHT = 600;

let hook;
let scrollToEnd;
let indexScroll;

beforeEach(async () => {
    scrollToEnd = jest.fn();
    indexScroll = Promise.withResolvers();
    const listRef = { current: { getNativeScrollRef: () => ({ scrollToEnd }), scrollToIndex: () => indexScroll.promise } };
    ({ result: hook } = await renderHook(() => useScrollPosition(listRef, { startsAtEnd: true, hasNewer: false })));
});

function reportScroll({ offset, endDistance }) {
    const nativeEvent = {
        contentOffset: { y: offset },
        contentSize: { height: offset + VIEWPORT_HEIGHT + endDistance },
        layoutMeasurement: { height: VIEWPORT_HEIGHT },
    };
    return act(() => hook.current.handleScroll({ nativeEvent }));
}

test('new content is not followed before the initial position is applied', () => {
    hook.current.handleContentSizeChange();

    expect(scrollToEnd).not.toHaveBeenCalled();
});

test('a short history follows new content after it was dragged to its top', async () => {
    await reportScroll({ offset: 8, endDistance: 0 });
    await reportScroll({ offset: 0, endDistance: 8 });

    hook.current.handleContentSizeChange();

    expect(scrollToEnd).toHaveBeenCalledTimes(1);
});

test('a list that was scrolled up does not follow new content', async () => {
    await reportScroll({ offset: 2000, endDistance: 0 });
    await reportScroll({ offset: 1800, endDistance: 200 });

    hook.current.handleContentSizeChange();

    expect(scrollToEnd).not.toHaveBeenCalled();
});

describe('a jump from the end', () => {
    let jump;

    beforeEach(async () => {
        await reportScroll({ offset: 2000, endDistance: 0 });
        jump = hook.current.jumpToIndex(3);
    });

    test('is not undone by the rows that it measures', () => {
        hook.current.handleContentSizeChange();

        expect(scrollToEnd).not.toHaveBeenCalled();
    });

    test('that does not move the list leaves it following new content', async () => {
        indexScroll.resolve();
        await jump;

        hook.current.handleContentSizeChange();

        expect(scrollToEnd).toHaveBeenCalledTimes(1);
    });
});
