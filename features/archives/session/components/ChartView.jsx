import { useCallback, useContext, useDeferredValue, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';

import ChartCard from './ChartCard';
import StatisticTiles from './StatisticTiles';
import ZoomControls from './ZoomControls';
import { SPACING } from '../../../../constants/layout';
import { useContentStyle } from '../../../../hooks/useContentStyle';
import { useIsCompactLayout } from '../../../../hooks/useIsCompactLayout';
import { createStylesHook } from '../../../../hooks/useTheme';
import { FilteredColumnsContext } from '../columnContexts';
import { createChartPoint } from '../downsampleRecords';
import { calculateStatistics } from '../statistics';
import { findRowRange, getTimeline } from '../timeline';
import { getChartBounds, getExcursionRange, getSpanMs, transformViewport } from '../viewport';

// The first chart takes its series and scale from PotentialChart.
const CHARTS = [
    { keys: ['onMv', 'offMv'], statisticKeys: ['offMv', 'onMv'] },
    { keys: ['outV'], series: [{ key: 'outV', tone: 'accent' }], minValueSpan: 4 },
    { keys: ['outA'], series: [{ key: 'outA', tone: 'accent' }], minValueSpan: 2 },
    { keys: ['acV'], series: [{ key: 'acV', tone: 'accent' }], minValueSpan: 6 },
];

function findNewestVisiblePoint(timeline, viewport) {
    const { startRow, endRow } = findRowRange(timeline, viewport);
    return startRow < endRow ? createChartPoint(timeline, endRow - 1) : null;
}

/** Four charts with one viewport and one cursor. They open on `initialExcursion` when it is given. */
export default function ChartView({ initialExcursion }) {
    const columns = useContext(FilteredColumnsContext);
    const styles = useStyles();
    const contentStyle = useContentStyle();
    const isCompact = useIsCompactLayout();
    const timeline = getTimeline(columns);
    const bounds = useMemo(() => getChartBounds(columns), [columns]);
    const [zoomedRange, setZoomedRange] = useState(() =>
        initialExcursion ? transformViewport(getExcursionRange(initialExcursion), bounds) : null,
    );
    // The cursor holds a record and not a time, because records can share a timestamp after a clock jump.
    const [cursorPoint, setCursorPoint] = useState(() =>
        initialExcursion ? createChartPoint(columns, initialExcursion.worstRow) : null,
    );
    const viewport = zoomedRange ?? bounds;
    const statistics = useMemo(
        () => calculateStatistics(timeline, findRowRange(timeline, viewport)),
        [timeline, viewport],
    );
    const cursorFraction = cursorPoint ? (cursorPoint.timeMs - viewport.startMs) / getSpanMs(viewport) : -1;
    const hasCursor = cursorFraction >= 0 && cursorFraction <= 1;
    const chartState = useMemo(() => {
        const readoutPoint = hasCursor ? cursorPoint : findNewestVisiblePoint(timeline, viewport);
        return { viewport, statistics, hasCursor, readoutPoint };
    }, [timeline, viewport, statistics, hasCursor, cursorPoint]);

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
                    focalFraction={hasCursor ? cursorFraction : undefined}
                    onChange={changeViewport}
                />
            </View>
            {CHARTS.map((chart) => (
                <View key={chart.keys[0]} onTouchStart={() => setTouchedChart(chart)} style={styles.section}>
                    <ChartCard
                        chart={chart}
                        chartState={chart === touchedChart ? chartState : deferredChartState}
                        onCursorChange={setCursorPoint}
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
