import { StyleSheet, View } from 'react-native';

import ThemedText from '../../../components/ThemedText';
import { SPACING } from '../../../constants/layout';

/** A row of a `ListGroup`. A value that does not fit beside its label moves under it. */
export default function FactRow({ label, value }) {
    return (
        <View accessible style={styles.row}>
            <ThemedText variant="number" tone="textSecondary">
                {label}
            </ThemedText>
            <ThemedText variant="label" style={styles.value}>
                {value}
            </ThemedText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: SPACING.gap,
        rowGap: 2,
        paddingVertical: 11,
    },
    value: { maxWidth: '100%' },
});
