import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ListGroup from '../../../../components/ListGroup';
import ThemedText from '../../../../components/ThemedText';
import { SPACING } from '../../../../constants/layout';
import { useFormatters } from '../../../preferences/useFormatters';
import { formatQuantity, getQuantityUnit, QUANTITY_KEYS } from '../quantities';

/** The minimum, average and maximum of each quantity. */
export default function StatisticsTable({ statistics }) {
    const { t } = useTranslation();
    const formatters = useFormatters();

    return (
        <ListGroup>
            {QUANTITY_KEYS.map((key) => (
                <View key={key} accessible style={styles.quantity}>
                    <ThemedText variant="label">
                        {t(`protection.quantities.${key}`)} ({getQuantityUnit(key, formatters)})
                    </ThemedText>
                    <View style={styles.cells}>
                        {Object.entries(statistics[key]).map(([name, value]) => (
                            <View key={name} style={styles.cell}>
                                <ThemedText variant="small" tone="textSecondary">
                                    {t(`archiveSession.statistics.${name}`)}
                                </ThemedText>
                                <ThemedText variant="lead">{formatQuantity(key, value, formatters)}</ThemedText>
                            </View>
                        ))}
                    </View>
                </View>
            ))}
        </ListGroup>
    );
}

const styles = StyleSheet.create({
    quantity: { gap: 6, paddingVertical: SPACING.gap },
    cells: { flexDirection: 'row' },
    cell: { flex: 1 },
});
