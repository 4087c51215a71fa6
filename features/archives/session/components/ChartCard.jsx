import { millisecondsInDay } from 'date-fns/constants';
import { memo, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../../../components/Card';
import ThemedText from '../../../../components/ThemedText';
import TimeSeriesChart from '../../../../components/chart/TimeSeriesChart';
import { findNearestPoint } from '../../../../components/chart/findNearestPoint';
import { SPACING } from '../../../../constants/layout';
import { SERIES_TONES } from '../../../../constants/theme';
import { FONT_FAMILY } from '../../../../constants/typography';
import { useIsCompactLayout } from '../../../../hooks/useIsCompactLayout';
import { useFormatters } from '../../../preferences/useFormatters';
import PotentialChart from '../../../protection/components/PotentialChart';
import { FilteredColumnsContext } from '../columnContexts';
import { downsampleRecords } from '../downsampleRecords';
import { formatQuantityWithUnit } from '../quantities';
import { getSpanMs } from '../viewport';

function getTimeAxisProps(viewport, { formatDate, formatDayMonth, formatTime }, isCompact) {
    const spanDays = getSpanMs(viewport) / millisecondsInDay;
    const [shortLabelCount, longLabelCount] = isCompact ? [3, 2] : [4, 3];
    if (spanDays > 360) {
        return { formatTime: formatDate, timeLabelCount: longLabelCount };
    }
    if (spanDays > 4) {
        return { formatTime: formatDayMonth, timeLabelCount: shortLabelCount };
    }
    return {
        formatTime: (timeMs) => `${formatDayMonth(timeMs)} ${formatTime(timeMs)}`,
        timeLabelCount: longLabelCount,
    };
}

function describeChart({ title, keys, viewport, statistics, formatters, t }) {
    const [from, to] = [viewport.startMs, viewport.endMs].map(formatters.formatDateTime);
    const seriesTexts = keys.map((key) => {
        const formatStatistic = (name) => formatQuantityWithUnit(key, statistics[key][name], formatters);
        return t('archiveSession.chart.seriesSummary', {
            quantity: t(`protection.quantities.${key}`),
            min: formatStatistic('min'),
            average: formatStatistic('average'),
            max: formatStatistic('max'),
        });
    });
    return [t('archiveSession.chart.summary', { title, from, to }), ...seriesTexts].join(' ');
}

function ChartReadout({ title, keys, point }) {
    const { t } = useTranslation();
    const formatters = useFormatters();

    return (
        <View accessible style={styles.readout}>
            <View style={styles.titleBlock}>
                <ThemedText variant="rowTitle">{title}</ThemedText>
                <ThemedText variant="caption" tone="textSecondary">
                    {point ? formatters.formatDateTime(point.timeMs) : t('archiveSession.chart.noRecords')}
                </ThemedText>
            </View>
            <View>
                {keys.map((key) => (
                    <View key={key} style={styles.labelledValue}>
                        {keys.length > 1 && (
                            <ThemedText variant="caption" tone="textSecondary">
                                {t(`archiveSession.columns.${key}`)}
                            </ThemedText>
                        )}
                        <ThemedText variant="number" tone={SERIES_TONES[key]} style={styles.value}>
                            {formatQuantityWithUnit(key, point?.[key] ?? null, formatters)}
                        </ThemedText>
                    </View>
                ))}
            </View>
        </View>
    );
}

/** The chart of the quantities `keys`, under their values at `readoutPoint`. Without `series` they are the potentials. */
function ChartCard({ chart, chartState, onCursorChange, onViewportChange }) {
    const { viewport, statistics, readoutPoint, hasCursor } = chartState;
    const { keys, series, minValueSpan } = chart;
    const columns = useContext(FilteredColumnsContext);
    const { t } = useTranslation();
    const formatters = useFormatters();
    const isCompact = useIsCompactLayout();
    const title = series ? t(`protection.quantities.${keys[0]}`) : t('archiveSession.chart.potentials');
    const points = useMemo(() => downsampleRecords(columns, keys, viewport), [columns, keys, viewport]);
    const summary = useMemo(
        () => describeChart({ title, keys, viewport, statistics, formatters, t }),
        [title, keys, viewport, statistics, formatters, t],
    );
    const chartProps = {
        points,
        summary,
        ...getTimeAxisProps(viewport, formatters, isCompact),
        startMs: viewport.startMs,
        endMs: viewport.endMs,
        cursorPoint: hasCursor ? readoutPoint : null,
        // The cursor snaps to a drawn point, so that a touch near a spike selects the spike.
        onCursorMove: (timeMs) => onCursorChange(findNearestPoint(points, viewport, timeMs)),
        onPinch: onViewportChange,
        onTwoFingerDrag: (widthFraction) => onViewportChange({ shiftFraction: -widthFraction }),
    };

    return (
        <Card style={styles.card}>
            <ChartReadout title={title} keys={keys} point={readoutPoint} />
            {series ? (
                <TimeSeriesChart
                    {...chartProps}
                    series={series}
                    height={100}
                    minValueSpan={minValueSpan}
                    formatValue={(value) => formatters.formatDecimal(value, 1)}
                />
            ) : (
                <PotentialChart {...chartProps} height={isCompact ? 130 : 160} />
            )}
        </Card>
    );
}

export default memo(ChartCard);

const styles = StyleSheet.create({
    card: { gap: SPACING.cardPadding, paddingVertical: SPACING.gap },
    readout: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    titleBlock: { flex: 1 },
    labelledValue: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: 6 },
    value: { fontFamily: FONT_FAMILY.semibold },
});
