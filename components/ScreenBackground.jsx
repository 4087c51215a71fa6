import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import HeaderGlow from './HeaderGlow';
import { createStylesHook } from '../hooks/useTheme';

/** The background of every screen. Its content is clear of the status bar and of cutouts at the sides. */
export default function ScreenBackground({ children }) {
    const styles = useStyles();
    const { top, left, right } = useSafeAreaInsets();

    return (
        <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
            <HeaderGlow />
            {children}
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    screen: { flex: 1, backgroundColor: colors.background },
}));
