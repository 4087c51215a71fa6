import { StyleSheet, View } from 'react-native';

import Card from './Card';
import ThemedText from './ThemedText';
import { SPACING } from '../constants/layout';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';

/** A labelled number that shares a row with other tiles. `children` go under the number. */
export default function ValueTile({ label, value, unit, tone, style, children, ...cardProps }) {
    const isCompact = useIsCompactLayout();

    return (
        <Card accessible style={[styles.tile, isCompact && styles.compactTile, style]} {...cardProps}>
            <ThemedText variant={isCompact ? 'small' : 'caption'} tone="textSecondary">
                {label}
            </ThemedText>
            <View style={styles.valueRow}>
                <ThemedText variant="value" tone={tone} style={isCompact && styles.compactValue}>
                    {value}
                </ThemedText>
                {unit && (
                    <ThemedText variant="caption" tone="textSecondary">
                        {unit}
                    </ThemedText>
                )}
            </View>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    tile: { flex: 1, justifyContent: 'space-between', paddingVertical: 10, paddingLeft: SPACING.gap, paddingRight: 4 },
    compactTile: { paddingLeft: 8, paddingRight: 0 },
    valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 4 },
    compactValue: { fontSize: 17 },
});
