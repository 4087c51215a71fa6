/** Returns the point nearest to `timeMs` that lies from `startMs` to `endMs` and is not a gap, or null. */
export function findNearestPoint(points, { startMs, endMs }, timeMs) {
    const getDistanceMs = (point) => (point ? Math.abs(point.timeMs - timeMs) : Infinity);
    return points
        .filter((point) => !point.isGap && point.timeMs >= startMs && point.timeMs <= endMs)
        .reduce((nearest, point) => (getDistanceMs(point) < getDistanceMs(nearest) ? point : nearest), null);
}
