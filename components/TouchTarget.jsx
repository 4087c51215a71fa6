import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS, SIZE } from '../constants/layout';

const PRESSED_OPACITY = 0.6;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control: at least 48 × 48, and dimmed while pressed. */
export default function TouchTarget({ role = 'button', disabled, style, ...pressableProps }) {
    const opacity = useSharedValue(1);
    const pressedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    return (
        <AnimatedPressable
            role={role}
            // Android re-enables the native view only for an explicit `false`.
            disabled={Boolean(disabled)}
            onPressIn={() => opacity.set(PRESSED_OPACITY)}
            onPressOut={() => opacity.set(withTiming(1, { duration: MOTION_DURATION_MS }))}
            style={[styles.target, style, pressedStyle]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget, justifyContent: 'center' },
});
