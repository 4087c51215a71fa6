const BRAND_COLORS = {
    brand: '#7B2FBE',
    onBrand: '#FFFFFF',
    brandShadow: 'rgba(123, 47, 190, 0.45)',
};

export const THEMES = {
    dark: {
        colorScheme: 'dark',
        glowOpacity: 0.4,
        colors: {
            ...BRAND_COLORS,
            background: '#09091A',
            surface: '#13132A',
            surfaceRaised: '#1D1D3A',
            border: '#26264A',
            textPrimary: '#EDEDF5',
            textSecondary: '#9199BA',
            textDisabled: '#545A7A',
            accent: '#C9A8F0',
            seriesOn: '#C9A8F0',
            seriesOff: '#44C8CA',
            success: '#26D07C',
            warning: '#FFA726',
            danger: '#FF6B68',
            backdrop: 'rgba(0, 0, 0, 0.65)',
            shadow: 'rgba(0, 0, 0, 0.45)',
        },
    },
    light: {
        colorScheme: 'light',
        glowOpacity: 0.14,
        colors: {
            ...BRAND_COLORS,
            background: '#F4F3FA',
            surface: '#FFFFFF',
            surfaceRaised: '#ECEAF6',
            border: '#D9D6EA',
            textPrimary: '#14122B',
            textSecondary: '#545A7A',
            textDisabled: '#A5A8BF',
            accent: '#6A25AB',
            seriesOn: '#7B2FBE',
            seriesOff: '#08737A',
            success: '#0A6E3D',
            warning: '#8A4B00',
            danger: '#B3201D',
            backdrop: 'rgba(20, 18, 43, 0.45)',
            shadow: 'rgba(20, 18, 43, 0.16)',
        },
    },
};

/** The name of each potential's theme colour. */
export const SERIES_TONES = { onMv: 'seriesOn', offMv: 'seriesOff' };

export const GRADIENTS = {
    brand: { colors: ['#7B2FBE', '#3981B9', '#44C8CA'], start: { x: 0, y: 0 }, end: { x: 1, y: 1 } },
    primaryButton: { colors: ['#602FBE', '#7B2FBE'], start: { x: 0, y: 0 }, end: { x: 1, y: 0 } },
    // Stops before the brand's teal, so that the white label keeps a 4.5:1 contrast.
    selectedTab: { colors: ['#7B2FBE', '#2F76B2'], start: { x: 0, y: 0 }, end: { x: 1, y: 1 } },
    progress: { colors: ['#7B2FBE', '#3981B9', '#44C8CA'], start: { x: 0, y: 0 }, end: { x: 1, y: 0 } },
};
