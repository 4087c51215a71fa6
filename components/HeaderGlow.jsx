import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import { Defs, Ellipse, RadialGradient, Stop, Svg } from 'react-native-svg';

import { useTheme } from '../hooks/useTheme';

const RADIUS_X = 300;
const RADIUS_Y = 200;

function HeaderGlow() {
    const { colors, glowOpacity } = useTheme();
    const gradientId = useId();

    return (
        <Svg aria-hidden width="100%" height={RADIUS_Y} style={styles.glow}>
            <Defs>
                <RadialGradient id={gradientId}>
                    <Stop offset={0} stopColor={colors.brand} stopOpacity={glowOpacity} />
                    <Stop offset={1} stopColor={colors.brand} stopOpacity={0} />
                </RadialGradient>
            </Defs>
            <Ellipse cx="50%" cy={0} rx={RADIUS_X} ry={RADIUS_Y} fill={`url(#${gradientId})`} />
        </Svg>
    );
}

export default memo(HeaderGlow);

const styles = StyleSheet.create({
    glow: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
