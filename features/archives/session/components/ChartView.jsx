import { useCallback, useMemo, useState } from 'react';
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
    ...['outV', 'outA', 'acV'].map((key) => ({ keys: [key], statisticKeys: [key], series: [{ key, tone: 'accent' }] })),
];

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
    const visibleRows = useMemo(() => findRowRange(timeline, viewport), [timeline, viewport]);
    const statistics = useMemo(() => calculateStatistics(timeline, visibleRows), [timeline, visibleRows]);

    const changeViewport = useCallback(
        (change) =>
            setZoomedRange((range) => {
                const nextRange = transformViewport(range ?? bounds, bounds, change);
                // Without a zoom, the viewport follows a session that grows.
                return getSpanMs(nextRange) < getSpanMs(bounds) ? nextRange : null;
            }),
        [bounds],
    );

    // Without a cursor in view, the cards show the newest visible record.
    const hasCursor = cursorMs !== null && cursorMs >= viewport.startMs && cursorMs <= viewport.endMs;
    const readoutRow = hasCursor ? findRowAtTime(timeline, cursorMs) : visibleRows.endRow - 1;
    const readoutPoint =
        visibleRows.endRow > visibleRows.startRow
            ? { ...getRecord(timeline, readoutRow), timeMs: timeline.unixSeconds[readoutRow] * 1000 }
            : null;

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
            {CHARTS.map(({ keys, statisticKeys, series }) => (
                <View key={keys[0]} style={styles.section}>
                    <ChartCard
                        {...{ columns, keys, series, viewport, statistics, readoutPoint, hasCursor }}
                        onCursorChange={setCursorMs}
                        onViewportChange={changeViewport}
                    />
                    {statisticKeys.map((key) => (
                        <StatisticTiles key={key} quantityKey={key} statistics={statistics[key]} />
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
