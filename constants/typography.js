export const FONT_FAMILY = {
    regular: 'Sora_400Regular',
    semibold: 'Sora_600SemiBold',
    bold: 'Sora_700Bold',
};

/** Layouts are designed for system font scales up to this factor. */
export const MAX_FONT_SCALE = 1.3;

const TABULAR_FIGURES = { fontVariant: ['tabular-nums'] };

export const TEXT_VARIANTS = {
    display: { fontFamily: FONT_FAMILY.bold, fontSize: 40, lineHeight: 50, letterSpacing: -1.2 },
    reading: { fontFamily: FONT_FAMILY.bold, fontSize: 36, lineHeight: 44, letterSpacing: -1.4, ...TABULAR_FIGURES },
    title: { fontFamily: FONT_FAMILY.bold, fontSize: 30, lineHeight: 38, letterSpacing: -0.9 },
    value: { fontFamily: FONT_FAMILY.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4, ...TABULAR_FIGURES },
    sheetTitle: { fontFamily: FONT_FAMILY.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
    heading: { fontFamily: FONT_FAMILY.semibold, fontSize: 17, lineHeight: 23 },
    rowTitle: { fontFamily: FONT_FAMILY.semibold, fontSize: 15, lineHeight: 20 },
    lead: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 24 },
    body: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 21 },
    label: { fontFamily: FONT_FAMILY.semibold, fontSize: 13, lineHeight: 18 },
    number: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18, ...TABULAR_FIGURES },
    caption: { fontFamily: FONT_FAMILY.regular, fontSize: 12, lineHeight: 17 },
    section: { fontFamily: FONT_FAMILY.semibold, fontSize: 11, lineHeight: 16, letterSpacing: 1.2 },
    small: { fontFamily: FONT_FAMILY.regular, fontSize: 11, lineHeight: 14 },
};
