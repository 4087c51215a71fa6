export const SPACING = { gutter: 20, gap: 12, cardPadding: 16 };

export const RADIUS = { card: 20, field: 14, sheet: 28, pill: 999 };

export const SIZE = { touchTarget: 48, button: 56, tabBar: 64, maxColumnWidth: 640 };

export const CENTERED_COLUMN = { width: '100%', maxWidth: SIZE.maxColumnWidth, alignSelf: 'center' };

export const MOTION_DURATION_MS = 240;
