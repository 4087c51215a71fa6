import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import IconCircle from '../../../components/IconCircle';
import { RADIUS } from '../../../constants/layout';
import { createStylesHook } from '../../../hooks/useTheme';

const PULSE_PERIOD_MS = 1200;

function PulseRing() {
    const styles = useStyles();
    const progress = useSharedValue(0);
    const ringStyle = useAnimatedStyle(() => ({
        opacity: 1 - progress.get(),
        transform: [{ scale: 1 + progress.get() * 0.45 }],
    }));

    useEffect(() => {
        progress.set(withRepeat(withTiming(1, { duration: PULSE_PERIOD_MS }), -1));
    }, [progress]);

    return <Animated.View testID="scan-pulse" style={[styles.ring, ringStyle]} />;
}

export default function ScanPulse({ isActive }) {
    return (
        <View>
            {isActive && <PulseRing />}
            <IconCircle icon={Bluetooth} tone="seriesOff" />
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    ring: { position: 'absolute', inset: 0, borderRadius: RADIUS.pill, borderWidth: 2, borderColor: colors.seriesOff },
}));
