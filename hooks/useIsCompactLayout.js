import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../constants/typography';

const MIN_REGULAR_WIDTH = 360;

/** Returns true on a narrow phone, and on a wider one whose enlarged text leaves as little room. */
export function useIsCompactLayout() {
    const { width, fontScale } = useWindowDimensions();
    return width / Math.min(fontScale, MAX_FONT_SCALE) < MIN_REGULAR_WIDTH;
}
