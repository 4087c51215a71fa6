import { View } from 'react-native';

import Spinner from './Spinner';
import ThemedIcon from './ThemedIcon';
import { RADIUS } from '../constants/layout';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { createStylesHook, useTheme } from '../hooks/useTheme';
import { getTintStyle } from '../utils/color';

/** An icon on a neutral disc, or on a disc tinted with `tone`. `isBusy` replaces the icon with a spinner. */
export default function IconCircle({ icon, tone, size: fixedSize, isBusy }) {
    const styles = useStyles();
    const { colors } = useTheme();
    const defaultSize = useIsCompactLayout() ? 36 : 44;
    const size = fixedSize ?? defaultSize;
    const iconTone = tone ?? 'accent';

    return (
        <View style={[styles.circle, { width: size, height: size }, tone && getTintStyle(colors[tone])]}>
            {isBusy ? <Spinner tone={iconTone} /> : <ThemedIcon icon={icon} tone={iconTone} size={size * 0.46} />}
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    circle: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surfaceRaised,
    },
}));
