import { Text } from 'react-native';

import { MAX_FONT_SCALE, TEXT_VARIANTS } from '../constants/typography';
import { useTheme } from '../hooks/useTheme';

/** `variant` is a key of `TEXT_VARIANTS`. `tone`, here and in the whole kit, is the name of a theme colour. */
export default function ThemedText({ variant = 'body', tone = 'textPrimary', align, style, ...textProps }) {
    const { colors } = useTheme();

    return (
        <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[TEXT_VARIANTS[variant], { color: colors[tone], textAlign: align }, style]}
            {...textProps}
        />
    );
}
