import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';

import ChartCard from './ChartCard';
import StatisticTiles from './StatisticTiles';
import ZoomControls from './ZoomControls';
import { SPACING } from '../../../../constants/layout';
import { useContentStyle } from '../../../../hooks/useContentStyle';
import { useIsCompactLayout } from '../../../../hooks/useIsCompactLayout';
import { createStylesHook } from '../../../../hooks/useTheme';
import { getRecord } from '../../recordColumns';
import { calculateStatistics } from '../statistics';
import { findRowAtTime, findRowRange, getTimeline } from '../timeline';
import { getChartBounds, getExcursionRange, getSpanMs, transformViewport } from '../viewport';

// The first chart takes its series and scale from PotentialChart.
const CHARTS = [
    { keys: ['onMv', 'offMv'], statisticKeys: ['offMv', 'onMv'] },
    { keys: ['outV'], series: [{ key: 'outV', tone: 'accent' }], minValueSpan: 4 },
    { keys: ['outA'], series: [{ key: 'outA', tone: 'accent' }], minValueSpan: 2 },
    { keys: ['acV'], series: [{ key: 'acV', tone: 'accent' }], minValueSpan: 6 },
];

/** Returns the record at `cursorMs` or, when that is null, the newest visible one; null when none is visible. */
function getReadoutPoint(timeline, viewport, cursorMs) {
    const { startRow, endRow } = findRowRange(timeline, viewport);
    if (startRow === endRow) {
        return null;
    }
    const record = getRecord(timeline, cursorMs === null ? endRow - 1 : findRowAtTime(timeline, cursorMs));
    return { ...record, timeMs: record.unixSeconds * 1000 };
}

/** Four charts with one viewport and one cursor. They open on `initialExcursion` when it is given. */
export default function ChartView({ columns, initialExcursion }) {
    const styles = useStyles();
    const contentStyle = useContentStyle();
    const isCompact = useIsCompactLayout();
    const timeline = getTimeline(columns);
    const bounds = useMemo(() => getChartBounds(columns), [columns]);
    const [zoomedRange, setZoomedRange] = useState(() =>
        initialExcursion ? transformViewport(getExcursionRange(initialExcursion), bounds) : null,
    );
    const [cursorMs, setCursorMs] = useState(initialExcursion?.worstAtMs ?? null);
    const viewport = zoomedRange ?? bounds;
    const statistics = useMemo(
        () => calculateStatistics(timeline, findRowRange(timeline, viewport)),
        [timeline, viewport],
    );
    const hasCursor = cursorMs !== null && cursorMs >= viewport.startMs && cursorMs <= viewport.endMs;
    const chartState = useMemo(() => {
        const readoutPoint = getReadoutPoint(timeline, viewport, hasCursor ? cursorMs : null);
        return { columns, viewport, statistics, hasCursor, readoutPoint };
    }, [columns, timeline, viewport, statistics, hasCursor, cursorMs]);

    // The touched chart follows a gesture at once. React renders the others when it has time.
    const [touchedChart, setTouchedChart] = useState(CHARTS[0]);
    const deferredChartState = useDeferredValue(chartState);

    const changeViewport = useCallback(
        (change) =>
            setZoomedRange((range) => {
                const nextRange = transformViewport(range ?? bounds, bounds, change);
                // Without a zoom, the viewport follows a session that grows.
                return getSpanMs(nextRange) < getSpanMs(bounds) ? nextRange : null;
            }),
        [bounds],
    );

    return (
        <ScrollView stickyHeaderIndices={isCompact ? undefined : [0]} contentContainerStyle={contentStyle}>
            <View style={styles.controls}>
                <ZoomControls
                    viewport={viewport}
                    bounds={bounds}
                    focalFraction={hasCursor ? (cursorMs - viewport.startMs) / getSpanMs(viewport) : undefined}
                    onChange={changeViewport}
                />
            </View>
            {CHARTS.map((chart) => (
                <View key={chart.keys[0]} onTouchStart={() => setTouchedChart(chart)} style={styles.section}>
                    <ChartCard
                        chart={chart}
                        chartState={chart === touchedChart ? chartState : deferredChartState}
                        onCursorChange={setCursorMs}
                        onViewportChange={changeViewport}
                    />
                    {(chart.statisticKeys ?? chart.keys).map((key) => (
                        <StatisticTiles key={key} quantityKey={key} statistics={deferredChartState.statistics[key]} />
                    ))}
                </View>
            ))}
        </ScrollView>
    );
}

const useStyles = createStylesHook((colors) => ({
    controls: { paddingBottom: 10, backgroundColor: colors.background },
    section: { gap: 8, paddingBottom: SPACING.gutter },
}));
