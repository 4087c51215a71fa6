import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { THEMES } from '../../../constants/theme';
import { useNativeAppearance } from '../../../hooks/useNativeAppearance';
import { ThemeContext } from '../../../hooks/useTheme';
import { createFormatters } from '../../../utils/formatters';
import { usePreferencesStore } from '../preferencesStore';
import { FormattersContext } from '../useFormatters';

/** Provides the theme and the formatters that the preferences select. */
export default function PreferencesProvider({ children }) {
    const { i18n } = useTranslation();
    const { appearance, language, potentialUnit } = usePreferencesStore();
    const systemTheme = useColorScheme() === 'light' ? THEMES.light : THEMES.dark;
    const theme = appearance === 'system' ? systemTheme : THEMES[appearance];
    useNativeAppearance(appearance, theme.colors.background);
    const formatters = useMemo(
        () => createFormatters({ language, potentialUnit, t: i18n.getFixedT(language) }),
        [i18n, language, potentialUnit],
    );

    return (
        <ThemeContext value={theme}>
            <FormattersContext value={formatters}>{children}</FormattersContext>
        </ThemeContext>
    );
}
