import { THEMES } from './theme';

/** The two series differ in lightness, so that a greyscale print tells them apart. */
export const REPORT_COLORS = {
    ...THEMES.light.colors,
    seriesOn: '#B08AE0',
    seriesOff: '#064F55',
    criteriaBand: '#E6F3EB',
};

/** The WebView that prints a report cannot use the app's fonts. */
export const REPORT_FONT_STACK = "-apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif";
