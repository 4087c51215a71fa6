import { useTabBarInsets } from './useTabBarInsets';
import { SPACING } from '../constants/layout';

/** Returns the `contentContainerStyle` that gives a list the screen's gutters and ends it above the tab bar. */
export function useContentStyle() {
    return { paddingHorizontal: SPACING.gutter, paddingBottom: useTabBarInsets().contentBottom };
}
