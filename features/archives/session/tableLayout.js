import { SIZE, SPACING } from '../../../constants/layout';
import { TEXT_VARIANTS } from '../../../constants/typography';

// Advance widths in Sora. The minus sign is as wide as a tabular digit, and the widest title is "Output".
const DIGIT_WIDTH_EM = 0.69;
const DECIMAL_MARK_WIDTH_EM = 0.28;
const TITLE_WIDTH_EM = 3.75;
const DATE_WITH_YEAR_WIDTH_EM = 6.6;

export const ALERT_ICON_SIZE = 12;
export const ALERT_ICON_GAP = 3;

// From the widest to the narrowest. When not `isInline`, the alert icon and the year go under their cell's text.
const DENSITIES = [
    { fontSize: 13, titleFontSize: 12, padding: SPACING.gutter, columnGap: 8, isInline: true },
    { fontSize: 13, titleFontSize: 12, padding: 12, columnGap: 6, isInline: true },
    { fontSize: 12, titleFontSize: 11, padding: 12, columnGap: 4, isInline: false },
    { fontSize: 12, titleFontSize: 11, padding: 4, columnGap: 4, isInline: false },
];

const sumNumbers = (numbers) => numbers.reduce((sum, number) => sum + number, 0);

function getNumberWidthEm(text) {
    return sumNumbers([...text].map((character) => (/[.,]/.test(character) ? DECIMAL_MARK_WIDTH_EM : DIGIT_WIDTH_EM)));
}

function createLayout(density, { extremeTexts, hasYear, availableWidth, fontScale }) {
    const { fontSize, titleFontSize, padding, columnGap, isInline } = density;
    const titleWidth = TITLE_WIDTH_EM * titleFontSize * fontScale;
    const dateWidth = hasYear && isInline ? DATE_WITH_YEAR_WIDTH_EM * TEXT_VARIANTS.small.fontSize * fontScale : 0;
    const columnWidths = { unixSeconds: Math.max(titleWidth, dateWidth, SIZE.touchTarget) };
    for (const [key, texts] of Object.entries(extremeTexts)) {
        const iconWidth = key === 'offMv' && isInline ? ALERT_ICON_SIZE + ALERT_ICON_GAP : 0;
        const valueWidth = Math.max(...texts.map(getNumberWidthEm)) * fontSize * fontScale + iconWidth;
        columnWidths[key] = Math.max(Math.max(valueWidth, titleWidth) + columnGap, SIZE.touchTarget);
    }
    const width = Math.max(sumNumbers(Object.values(columnWidths)) + 2 * padding, availableWidth);
    return { ...density, hasYear, columnWidths, width };
}

/**
 * Returns the widest layout in which every value fits `availableWidth`. If none does, `width` exceeds it and the
 * table scrolls sideways.
 *
 * @param {object} options
 * @param {Record<string, string[]>} options.extremeTexts The formatted minimum and maximum of each quantity.
 * @param {boolean} options.hasYear
 * @param {number} options.availableWidth
 * @param {number} options.fontScale
 */
export function getTableLayout(options) {
    const layouts = DENSITIES.map((density) => createLayout(density, options));
    return layouts.find(({ width }) => width <= options.availableWidth) ?? layouts.at(-1);
}

/** Returns the style that aligns the header and the cells of the column `key`. Columns share the spare width. */
export function getColumnStyle(layout, key) {
    return { flexGrow: 1, flexBasis: layout.columnWidths[key] };
}
