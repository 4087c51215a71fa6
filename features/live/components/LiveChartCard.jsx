import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import SeriesDot from './SeriesDot';
import Card from '../../../components/Card';
import ThemedIcon from '../../../components/ThemedIcon';
import ThemedText from '../../../components/ThemedText';
import TouchTarget from '../../../components/TouchTarget';
import { findNearestPoint } from '../../../components/chart/findNearestPoint';
import { useFormatters } from '../../preferences/useFormatters';
import PotentialChart from '../../protection/components/PotentialChart';
import { useLiveLayout } from '../useLiveLayout';

const QUANTITIES = ['onMv', 'offMv'];
const MIN_CHART_HEIGHT = 104;
const TIME_AXIS_HEIGHT = 22;
const MIN_TIME_SPAN_MS = 10_000;

function describeChart(points, { formatPotentialWithUnit, t }) {
    const rangeTexts = QUANTITIES.map((key) => {
        const quantity = t(`protection.quantities.${key}`);
        const values = points.map((point) => point[key]).filter(Number.isFinite);
        if (values.length === 0) {
            return t('live.chart.noValues', { quantity });
        }
        const [min, max] = [Math.min(...values), Math.max(...values)].map(formatPotentialWithUnit);
        return t('live.chart.range', { quantity, min, max });
    });
    return [t('live.chart.title'), ...rangeTexts].join('. ');
}

/** The rolling chart, which takes the screen's spare height. Its legend shows the values under the cursor. */
export default function LiveChartCard({ points, endMs }) {
    const { t } = useTranslation();
    const { cardPadding, gap } = useLiveLayout();
    const { formatPotential, formatPotentialWithUnit, formatTimeWithSeconds } = useFormatters();
    const [chartHeight, setChartHeight] = useState(MIN_CHART_HEIGHT);
    const [selectedPoint, setSelectedPoint] = useState(null);
    const cursorPoint = points.find((point) => point === selectedPoint);
    // The time axis grows with the readings, so that a short visit uses the chart's whole width.
    const startMs = Math.min(points[0]?.timeMs ?? endMs, endMs - MIN_TIME_SPAN_MS);
    // A single reading draws no line, so the current one is marked as well.
    const currentPoint = points.at(-1)?.isGap ? undefined : points.at(-1);

    return (
        <Card testID="live-chart" style={[styles.card, { paddingHorizontal: cardPadding }]}>
            <View style={[styles.header, { gap }, cursorPoint && styles.cursorHeader]}>
                <ThemedText variant="label" numberOfLines={1} style={styles.title}>
                    {cursorPoint ? formatTimeWithSeconds(cursorPoint.timeMs) : t('live.chart.title')}
                </ThemedText>
                {QUANTITIES.map((quantity) => (
                    <View key={quantity} style={styles.legendItem}>
                        <SeriesDot quantity={quantity} />
                        <ThemedText variant="caption" tone={cursorPoint ? 'textPrimary' : 'textSecondary'}>
                            {cursorPoint ? formatPotential(cursorPoint[quantity]) : t(`live.chart.${quantity}`)}
                        </ThemedText>
                    </View>
                ))}
            </View>
            <View style={styles.chart} onLayout={(event) => setChartHeight(event.nativeEvent.layout.height)}>
                <View style={StyleSheet.absoluteFill}>
                    <PotentialChart
                        points={points}
                        startMs={startMs}
                        endMs={endMs}
                        height={Math.max(chartHeight, MIN_CHART_HEIGHT) - TIME_AXIS_HEIGHT}
                        formatTime={formatTimeWithSeconds}
                        summary={describeChart(points, { formatPotentialWithUnit, t })}
                        cursorPoint={cursorPoint ?? currentPoint}
                        onCursorMove={(timeMs) =>
                            setSelectedPoint(findNearestPoint(points, { startMs, endMs }, timeMs))
                        }
                    />
                </View>
            </View>
            {cursorPoint && (
                <TouchTarget
                    aria-label={t('live.chart.hideCursor')}
                    onPress={() => setSelectedPoint(null)}
                    style={styles.hideCursorButton}
                >
                    <ThemedIcon icon={X} size={16} />
                </TouchTarget>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, gap: 10, paddingTop: 14, paddingBottom: 10 },
    header: { flexDirection: 'row', alignItems: 'center' },
    cursorHeader: { paddingRight: 28 },
    title: { flex: 1 },
    legendItem: { flexDirection: 'row', alignItems: 'center', gap: 5 },
    chart: { flexGrow: 1, minHeight: MIN_CHART_HEIGHT },
    hideCursorButton: { position: 'absolute', top: 0, right: 0, alignItems: 'center' },
});
