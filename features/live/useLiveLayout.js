import { useWindowDimensions } from 'react-native';

import { SPACING } from '../../constants/layout';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '../../constants/typography';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';

// The width of "−1342" in em, and of the unit and the border beside it in points.
const POTENTIAL_WIDTH_EM = 3.3;
const POTENTIAL_UNIT_WIDTH = 34;

const FULL_LIMITS_TEXT_WIDTH = 146;
const BADGE_HEIGHT = 22;
const STATUS_CARD_HEIGHT = 108;
const NARROW_STATUS_CARD_HEIGHT = 124;

// Only a small phone with enlarged text has less room than this, in unscaled points.
const MIN_THREE_COLUMN_WIDTH = 295;

/** Returns Live's sizes. They depend only on the screen and the font scale, so that no reading or state moves a card. */
export function useLiveLayout() {
    const { width, fontScale } = useWindowDimensions();
    const isCompact = useIsCompactLayout();
    const textScale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
    const isNarrow = width / textScale < MIN_THREE_COLUMN_WIDTH;
    const gap = isCompact ? 8 : SPACING.gap;
    const cardPadding = isCompact ? 10 : 14;
    const potentialWidth = ((width - 2 * SPACING.gutter - gap) / 2 - cardPadding) / textScale;
    const fittingFontSize = Math.floor((potentialWidth - POTENTIAL_UNIT_WIDTH) / POTENTIAL_WIDTH_EM);

    return {
        isCompact,
        isNarrow,
        gap,
        cardPadding,
        potentialFontSize: Math.min(fittingFontSize, TEXT_VARIANTS.reading.fontSize),
        canFitFullLimits: potentialWidth >= FULL_LIMITS_TEXT_WIDTH,
        footerHeight: BADGE_HEIGHT * textScale,
        statusCardHeight: (isNarrow ? NARROW_STATUS_CARD_HEIGHT : STATUS_CARD_HEIGHT) * textScale,
    };
}
