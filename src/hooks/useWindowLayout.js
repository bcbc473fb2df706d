import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 740;
const MIN_LARGE_FONT_SCALE = 1.5;

/**
 * With `isCompact`, titles and illustrations shrink to leave the space to the controls. With `hasLargeText`, texts that
 * share a row are stacked.
 */
export function useWindowLayout() {
    const { height, fontScale } = useWindowDimensions();

    return { isCompact: height / fontScale < MIN_REGULAR_HEIGHT, hasLargeText: fontScale >= MIN_LARGE_FONT_SCALE };
}
