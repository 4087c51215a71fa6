import { scaleLinear } from 'd3-scale';

const MIN_TICK_DISTANCE = 22;

function getValueExtent({ points, series, band }) {
    let min = band?.min ?? Infinity;
    let max = band?.max ?? -Infinity;
    for (const point of points) {
        for (const { key } of series) {
            min = Math.min(min, point[key] ?? min);
            max = Math.max(max, point[key] ?? max);
        }
    }
    return min <= max ? [min, max] : [0, 0];
}

/** Returns the scale from a value to its distance from the plot's top. It spans at least `minValueSpan`. */
export function createValueScale({ points, series, band, minValueSpan, isInverted, height }) {
    const [min, max] = getValueExtent({ points, series, band });
    const padding = Math.max((max - min) * 0.08, (minValueSpan - (max - min)) / 2);
    const lowerBound = min >= 0 && !isInverted ? Math.max(min - padding, 0) : min - padding;
    // victory-native rounds its domain with the same `nice()`, so both scales agree.
    return scaleLinear([lowerBound, max + padding], isInverted ? [0, height] : [height, 0]).nice();
}

/** Returns the values to label: the band's limits, then round values that overlap no earlier label. */
export function getValueTicks(valueScale, band) {
    const isOutsideBand = (value) => !band || value < band.min || value > band.max;
    const candidates = [...(band ? [band.max, band.min] : []), ...valueScale.ticks(4).filter(isOutsideBand)];
    const ticks = [];
    for (const value of candidates) {
        if (ticks.every((tick) => Math.abs(valueScale(tick) - valueScale(value)) >= MIN_TICK_DISTANCE)) {
            ticks.push(value);
        }
    }
    return ticks;
}
