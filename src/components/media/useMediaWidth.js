import { useWindowDimensions } from 'react-native';

const MAX_WIDTH = 264;
const WINDOW_WIDTH_FRACTION = 0.74;

export function useMediaWidth() {
    return Math.min(MAX_WIDTH, Math.round(useWindowDimensions().width * WINDOW_WIDTH_FRACTION));
}
