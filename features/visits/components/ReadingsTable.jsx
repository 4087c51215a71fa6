import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ListGroup from '../../../components/ListGroup';
import ThemedText from '../../../components/ThemedText';
import { useFormatters } from '../../preferences/useFormatters';
import { describeReadings, listTitledReadings } from '../visitText';

/** The readings of a visit that has any, side by side. */
export default function ReadingsTable({ visit }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const columns = listTitledReadings(visit, t);

    return (
        <ListGroup>
            <View accessible style={[styles.row, styles.headerRow]}>
                <View style={styles.label} />
                {columns.map(({ title, reading }) => (
                    <View key={title} style={styles.value}>
                        <ThemedText variant="small" align="right">
                            {title}
                        </ThemedText>
                        <ThemedText variant="small" tone="textSecondary" align="right">
                            {formatters.formatTime(reading.receivedAtMs)}
                        </ThemedText>
                    </View>
                ))}
            </View>
            {describeReadings(columns, visit.criteria, { t, formatters }).map(
                ({ key, label, shortLabel, unit, texts }) => (
                    <View
                        key={key}
                        accessible
                        role="group"
                        aria-label={[
                            label,
                            ...columns.map(({ title }, index) => `${title} ${texts[index]} ${unit}`),
                        ].join(', ')}
                        style={styles.row}
                    >
                        <ThemedText variant="caption" tone="textSecondary" style={styles.label}>
                            {`${shortLabel} (${unit})`}
                        </ThemedText>
                        {columns.map(({ title }, index) => (
                            <ThemedText key={title} variant="number" align="right" style={styles.value}>
                                {texts[index]}
                            </ThemedText>
                        ))}
                    </View>
                ),
            )}
        </ListGroup>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 9 },
    headerRow: { alignItems: 'flex-end' },
    label: { flex: 3 },
    value: { flex: 2 },
});
