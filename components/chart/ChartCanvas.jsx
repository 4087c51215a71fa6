import { DashPathEffect, Line as SkiaLine, Rect } from '@shopify/react-native-skia';
import { Fragment, memo } from 'react';
import { CartesianChart, Line, Scatter } from 'victory-native';

import { useTheme } from '../../hooks/useTheme';
import { applyOpacity } from '../../utils/color';

const HIDDEN_AXIS = { lineWidth: 0, labelOffset: 0, tickCount: 0 };

const hasValue = (point) => typeof point?.y === 'number';

/** A line needs two points, so a value with a gap on both sides is drawn as a dot. */
function getIsolatedPoints(points) {
    return points.filter(
        (point, index) => hasValue(point) && !hasValue(points[index - 1]) && !hasValue(points[index + 1]),
    );
}

function HorizontalLine({ y, width, color, children }) {
    return (
        <SkiaLine p1={{ x: 0, y }} p2={{ x: width, y }} color={color} strokeWidth={1}>
            {children}
        </SkiaLine>
    );
}

function Band({ edges, width, color }) {
    const top = Math.min(...edges);

    return (
        <>
            <Rect x={0} y={top} width={width} height={Math.max(...edges) - top} color={applyOpacity(color, 0.09)} />
            {edges.map((y) => (
                <HorizontalLine key={y} y={y} width={width} color={applyOpacity(color, 0.7)}>
                    <DashPathEffect intervals={[4, 4]} />
                </HorizontalLine>
            ))}
        </>
    );
}

function ChartCanvas({ points, series, startMs, endMs, valueScale, ticks, band }) {
    const { colors } = useTheme();
    const gridValues = ticks.filter((value) => value !== band?.min && value !== band?.max);
    const [topY, bottomY] = [0, Math.max(...valueScale.range())];

    return (
        <CartesianChart
            data={points.length > 0 ? points : [{ timeMs: startMs }]}
            xKey="timeMs"
            yKeys={series.map(({ key }) => key)}
            domain={{ x: [startMs, endMs], y: [valueScale.invert(bottomY), valueScale.invert(topY)] }}
            xAxis={HIDDEN_AXIS}
            yAxis={[HIDDEN_AXIS]}
        >
            {({ points: scaledPoints, chartBounds: { right: width } }) => (
                <>
                    {gridValues.map((value) => (
                        <HorizontalLine key={value} y={valueScale(value)} width={width} color={colors.border} />
                    ))}
                    {band && <Band edges={[band.min, band.max].map(valueScale)} width={width} color={colors.success} />}
                    {series.map(({ key, tone }) => (
                        <Fragment key={key}>
                            <Line points={scaledPoints[key]} color={colors[tone]} strokeWidth={2} strokeJoin="round" />
                            <Scatter points={getIsolatedPoints(scaledPoints[key])} color={colors[tone]} radius={2.5} />
                        </Fragment>
                    ))}
                </>
            )}
        </CartesianChart>
    );
}

// Moving the cursor must not rebuild the paths.
export default memo(ChartCanvas);
