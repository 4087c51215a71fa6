import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import ChartCanvas from './ChartCanvas';
import ChartCursor from './ChartCursor';
import { createValueScale, getValueTicks } from './chartScales';
import { TEXT_VARIANTS } from '../../constants/typography';
import ThemedText from '../ThemedText';

const VALUE_AXIS_WIDTH = 46;

// A drag moves the cursor only after this horizontal distance, so that a vertical one scrolls the screen.
const DRAG_ACTIVATION_RANGE = [-6, 6];

/**
 * A line chart over time with a touch cursor. Keep `points`, `series` and `band` referentially stable.
 *
 * @param {object} props
 * @param {{ timeMs: number }[]} props.points In time order. A series breaks at a point that has no value for it.
 * @param {{ key: string, tone: string }[]} props.series
 * @param {{ min: number, max: number }} [props.band] A highlighted value range.
 * @param {boolean} [props.isInverted] Plots lower values upward.
 * @param {number} props.minValueSpan Keeps the noise of a steady series from filling the plot.
 * @param {number} [props.timeLabelCount] Labels are evenly spaced from `startMs` to `endMs`.
 * @param {string} props.summary The chart as text, for screen readers.
 * @param {{ timeMs: number }} [props.cursorPoint]
 * @param {(timeMs: number) => void} props.onCursorMove
 * @param {(change: { scale: number, focalFraction: number }) => void} [props.onPinch]
 * @param {(widthFraction: number) => void} [props.onTwoFingerDrag] The change is positive toward the right.
 */
export default function TimeSeriesChart(props) {
    const { points, series, band, isInverted, minValueSpan, height, startMs, endMs } = props;
    const { formatValue, formatTime, timeLabelCount = 3, summary, cursorPoint } = props;
    const { onCursorMove, onPinch, onTwoFingerDrag } = props;
    const [plotWidth, setPlotWidth] = useState(1);
    const valueScale = useMemo(
        () => createValueScale({ points, series, band, minValueSpan, isInverted, height }),
        [points, series, band, minValueSpan, isInverted, height],
    );
    const ticks = useMemo(() => getValueTicks(valueScale, band), [valueScale, band]);

    const getFraction = (x) => Math.min(Math.max(x / plotWidth, 0), 1);
    const getTimeMs = (fraction) => startMs + fraction * (endMs - startMs);
    const moveCursor = ({ x }) => onCursorMove(getTimeMs(getFraction(x)));
    const gesture = Gesture.Race(
        Gesture.Simultaneous(
            Gesture.Pinch()
                .runOnJS(true)
                .enabled(Boolean(onPinch))
                .onChange(({ scaleChange, focalX }) =>
                    onPinch({ scale: scaleChange, focalFraction: getFraction(focalX) }),
                ),
            Gesture.Pan()
                .runOnJS(true)
                .enabled(Boolean(onTwoFingerDrag))
                .minPointers(2)
                .averageTouches(true)
                .onChange(({ changeX }) => onTwoFingerDrag(changeX / plotWidth)),
        ),
        Gesture.Pan().runOnJS(true).maxPointers(1).activeOffsetX(DRAG_ACTIVATION_RANGE).onUpdate(moveCursor),
        Gesture.Tap().runOnJS(true).onStart(moveCursor),
    );
    const cursorFraction = cursorPoint ? (cursorPoint.timeMs - startMs) / (endMs - startMs) : -1;

    return (
        <View accessible role="img" aria-label={summary} style={styles.chart}>
            {ticks.map((value) => (
                <ThemedText
                    key={value}
                    variant="small"
                    tone="textSecondary"
                    allowFontScaling={false}
                    style={[styles.valueLabel, { top: valueScale(value) }]}
                >
                    {formatValue(value)}
                </ThemedText>
            ))}
            <View style={{ height }} onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}>
                <ChartCanvas {...{ points, series, startMs, endMs, valueScale, ticks, band }} />
                {cursorFraction >= 0 && cursorFraction <= 1 && (
                    <ChartCursor
                        point={cursorPoint}
                        fraction={cursorFraction}
                        series={series}
                        valueScale={valueScale}
                    />
                )}
                <GestureDetector gesture={gesture}>
                    <View collapsable={false} style={StyleSheet.absoluteFill} />
                </GestureDetector>
            </View>
            <View style={styles.timeAxis}>
                {Array.from({ length: timeLabelCount }, (_, index) => (
                    <ThemedText key={index} variant="small" tone="textSecondary" allowFontScaling={false}>
                        {formatTime(getTimeMs(index / (timeLabelCount - 1)))}
                    </ThemedText>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { gap: 8, paddingLeft: VALUE_AXIS_WIDTH },
    valueLabel: {
        position: 'absolute',
        left: -8,
        width: VALUE_AXIS_WIDTH + 2,
        marginTop: -TEXT_VARIANTS.small.lineHeight / 2,
        textAlign: 'right',
    },
    timeAxis: { flexDirection: 'row', justifyContent: 'space-between' },
});
