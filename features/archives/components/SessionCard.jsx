import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import SessionBadge from './SessionBadge';
import SessionSparkline from './SessionSparkline';
import Card from '../../../components/Card';
import ThemedText from '../../../components/ThemedText';
import { SPACING } from '../../../constants/layout';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { getSiteTitle } from '../../connection/deviceHistoryStore';
import { useFormatters } from '../../preferences/useFormatters';
import { isSessionComplete } from '../archiveSession';
import { formatDateRange, getCountValues } from '../sessionText';

/** Renders without the session's records. `accessory` replaces the sparkline; `cardProps` go to the `Card`. */
export default function SessionCard({ session, accessory, ...cardProps }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const isCompact = useIsCompactLayout();
    const countValues = getCountValues(session.recordCount, formatters);
    const totalText = formatters.formatCount(session.expectedRecordCount);
    const countLine = isSessionComplete(session)
        ? `${t('archives.recordCount', countValues)} · ${formatters.formatTime(session.downloadedAt)}`
        : t('archives.card.partialCount', { ...countValues, totalText });

    return (
        <Card style={styles.card} {...cardProps}>
            <View style={styles.titleRow}>
                <ThemedText variant="rowTitle" style={styles.title}>
                    {getSiteTitle(session)}
                </ThemedText>
                {accessory ?? <SessionSparkline sparkline={session.sparkline} width={isCompact ? 64 : 96} />}
            </View>
            <ThemedText variant="caption" tone="textSecondary">
                {`${session.deviceSerial} · ${formatDateRange(session, formatters)}`}
            </ThemedText>
            <View style={styles.footer}>
                <ThemedText variant="caption" tone="textSecondary">
                    {countLine}
                </ThemedText>
                <SessionBadge session={session} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: 13 },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, minHeight: 24 },
    title: { flex: 1 },
    footer: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: 6,
        marginTop: 8,
    },
});
