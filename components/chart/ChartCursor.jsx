import { View } from 'react-native';

import { createStylesHook, useTheme } from '../../hooks/useTheme';

const DOT_SIZE = 12;

/** A vertical line at `fraction` of the plot's width, with a dot on each measured value of `point`. */
export default function ChartCursor({ point, fraction, series, valueScale }) {
    const styles = useStyles();
    const { colors } = useTheme();

    return (
        <View style={[styles.line, { left: `${fraction * 100}%` }]}>
            {series
                .filter(({ key }) => typeof point[key] === 'number')
                .map(({ key, tone }) => (
                    <View
                        key={key}
                        style={[styles.dot, { top: valueScale(point[key]), backgroundColor: colors[tone] }]}
                    />
                ))}
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    line: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.textSecondary },
    dot: {
        position: 'absolute',
        left: (1 - DOT_SIZE) / 2,
        width: DOT_SIZE,
        height: DOT_SIZE,
        marginTop: -DOT_SIZE / 2,
        borderRadius: DOT_SIZE / 2,
        borderWidth: 2,
        borderColor: colors.surface,
    },
}));
