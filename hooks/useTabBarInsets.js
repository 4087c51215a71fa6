import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACING } from '../constants/layout';

/** Returns the floating tab bar's distance from the screen's bottom edge, and the padding that clears it. */
export function useTabBarInsets() {
    const tabBarBottom = Math.max(useSafeAreaInsets().bottom, SPACING.gap);
    return { tabBarBottom, contentBottom: tabBarBottom + SIZE.tabBar + SPACING.gap };
}
