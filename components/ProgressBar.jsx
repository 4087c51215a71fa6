import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS, RADIUS } from '../constants/layout';
import { GRADIENTS } from '../constants/theme';
import { createStylesHook } from '../hooks/useTheme';

/** `fraction` is from 0 to 1. `label` is only for screen readers. */
export default function ProgressBar({ fraction, label }) {
    const styles = useStyles();
    const percent = Math.floor(fraction * 100);
    const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`, { duration: MOTION_DURATION_MS }) }));

    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
        >
            <Animated.View style={[styles.fill, fillStyle]}>
                <LinearGradient {...GRADIENTS.progress} style={StyleSheet.absoluteFill} />
            </Animated.View>
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    track: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceRaised },
    fill: { height: '100%', borderRadius: RADIUS.pill, overflow: 'hidden' },
}));
