import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../../../components/Card';
import ThemedIcon from '../../../../components/ThemedIcon';
import ThemedText from '../../../../components/ThemedText';
import { RADIUS, SPACING } from '../../../../constants/layout';
import { useTheme } from '../../../../hooks/useTheme';
import { useFormatters } from '../../../preferences/useFormatters';
import { STATUS_APPEARANCE } from '../../../protection/statusAppearance';
import { formatShare, getCountValues } from '../../sessionText';

function ShareRow({ status, recordCount, percent }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const countText = t('archives.recordCount', getCountValues(recordCount, formatters));

    return (
        <View accessible style={styles.row}>
            <ThemedIcon {...STATUS_APPEARANCE[status]} />
            <View style={styles.rowText}>
                <ThemedText variant="label">{t(`protection.status.${status}`)}</ThemedText>
                <ThemedText variant="caption" tone="textSecondary">
                    {status === 'notMeasured' && recordCount > 0
                        ? t('archiveSession.summary.shareOfAll', { records: countText })
                        : countText}
                </ThemedText>
            </View>
            <ThemedText variant="rowTitle">{formatShare(percent, formatters)}</ThemedText>
        </View>
    );
}

/** The share of the records with each protection status. `summary` is the result of `summarizeRecords`. */
export default function ProtectionShares({ summary: { recordCounts, percents }, criteria }) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const formatters = useFormatters();
    const statuses = percents.protected === null ? ['notMeasured'] : Object.keys(recordCounts);

    return (
        <Card style={styles.card}>
            {percents.protected === null ? (
                <ThemedText>{t('archiveSession.summary.noAssessment')}</ThemedText>
            ) : (
                <View accessible>
                    <ThemedText variant="reading">{formatShare(percents.protected, formatters)}</ThemedText>
                    <ThemedText tone="textSecondary">{t('archiveSession.summary.protectedShare')}</ThemedText>
                </View>
            )}
            <View style={styles.bar}>
                {statuses
                    .filter((status) => recordCounts[status] > 0)
                    .map((status) => (
                        <View
                            key={status}
                            style={[
                                styles.segment,
                                {
                                    flexGrow: recordCounts[status],
                                    backgroundColor: colors[STATUS_APPEARANCE[status].tone],
                                },
                            ]}
                        />
                    ))}
            </View>
            {statuses.map((status) => (
                <ShareRow key={status} status={status} recordCount={recordCounts[status]} percent={percents[status]} />
            ))}
            <ThemedText variant="caption" tone="textSecondary">
                {t('archiveSession.summary.criteria', {
                    min: formatters.formatPotentialWithUnit(criteria.minMv),
                    max: formatters.formatPotentialWithUnit(criteria.maxMv),
                })}
            </ThemedText>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.gap },
    bar: { flexDirection: 'row', gap: 2, height: 10, borderRadius: RADIUS.pill, overflow: 'hidden' },
    segment: { minWidth: 4 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    rowText: { flex: 1 },
});
