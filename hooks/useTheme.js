import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { THEMES } from '../constants/theme';

export const ThemeContext = createContext(THEMES.dark);

export function useTheme() {
    return useContext(ThemeContext);
}

/** Returns a hook that gives the current theme's style sheet. `createStyles` receives the theme's colours. */
export function createStylesHook(createStyles) {
    const styleSheets = {
        dark: StyleSheet.create(createStyles(THEMES.dark.colors)),
        light: StyleSheet.create(createStyles(THEMES.light.colors)),
    };
    return function useStyles() {
        return styleSheets[useTheme().colorScheme];
    };
}
