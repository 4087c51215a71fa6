import { View } from 'react-native';

import ThemedText from '../../../components/ThemedText';
import { createStylesHook } from '../../../hooks/useTheme';
import { useFormatters } from '../../preferences/useFormatters';

const BAR_THRESHOLDS_DBM = [-Infinity, -85, -75, -62];

export default function SignalStrength({ rssi }) {
    const styles = useStyles();
    const { formatDecimal } = useFormatters();

    return (
        <View style={styles.signal}>
            <View style={styles.bars}>
                {BAR_THRESHOLDS_DBM.map((thresholdDbm, index) => (
                    <View
                        key={thresholdDbm}
                        style={[styles.bar, { height: 6 + index * 4 }, rssi >= thresholdDbm && styles.filledBar]}
                    />
                ))}
            </View>
            <ThemedText variant="caption" tone="textSecondary" style={styles.value}>
                {formatDecimal(rssi, 0)} dBm
            </ThemedText>
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    signal: { alignItems: 'flex-end', gap: 3 },
    bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
    bar: { width: 4, borderRadius: 2, backgroundColor: colors.border },
    filledBar: { backgroundColor: colors.seriesOff },
    value: { fontVariant: ['tabular-nums'] },
}));
