import { Platform } from 'react-native';

import { useTheme } from './useTheme';
import { MAX_FONT_SCALE } from '../constants/typography';

/** Returns the props that every `TextInput` shares. */
export function useThemedInputProps() {
    const { colors, colorScheme } = useTheme();
    return {
        keyboardAppearance: colorScheme,
        maxFontSizeMultiplier: MAX_FONT_SCALE,
        // iOS ignores `cursorColor`, and Android would draw `selectionColor` as an opaque highlight.
        ...Platform.select({
            ios: { selectionColor: colors.accent },
            android: { cursorColor: colors.accent, selectionHandleColor: colors.accent },
        }),
    };
}
