import { getBoundaryRows } from './discontinuities';
import { decodeQuantity, QUANTITY_KEYS } from './quantities';
import { aggregateRows } from './statistics';
import { findRowAtTime, findRowRange, getTimeline } from './timeline';

// About three points of a phone's plot width for each bucket.
const DEFAULT_BUCKET_COUNT = 90;

/** Returns the first row of each bucket, then the row after the last. A short range has a bucket for each record. */
function findBucketEdges(timeline, range, bucketCount) {
    const { startRow, endRow } = findRowRange(timeline, range);
    const bucketSpanMs = (range.endMs - range.startMs) / bucketCount;
    const startRows =
        endRow - startRow <= 2 * bucketCount
            ? Array.from({ length: endRow - startRow }, (_, offset) => startRow + offset)
            : Array.from({ length: bucketCount }, (_, bucket) =>
                  findRowAtTime(timeline, range.startMs + bucket * bucketSpanMs),
              );
    // The record beyond each end of the range takes the line to the edge of the plot.
    return [...new Set([Math.max(startRow - 1, 0), ...startRows, endRow, Math.min(endRow + 1, timeline.length)])];
}

/** A point holds every quantity of its record, so that one point serves as the cursor of all charts. */
export function createChartPoint(columns, row) {
    const point = { timeMs: columns.unixSeconds[row] * 1000 };
    for (const key of QUANTITY_KEYS) {
        point[key] = decodeQuantity(key, columns[key][row]);
    }
    return point;
}

/**
 * Returns chart points in time order: the records that hold each bucket's minimum and maximum of each of `keys`.
 * An unmeasured value is null, and a gap between two buckets is a point with `isGap` and no values.
 *
 * @param {import('../recordColumns').RecordColumns} columns
 * @param {string[]} keys
 * @param {import('./filterRecords').TimeRange} range
 * @returns {{ timeMs: number, isGap?: boolean }[]}
 */
export function downsampleRecords(columns, keys, range, bucketCount = DEFAULT_BUCKET_COUNT) {
    const timeline = getTimeline(columns);
    const boundaryRows = getBoundaryRows(timeline);
    const edges = findBucketEdges(timeline, range, bucketCount);
    const points = [];
    for (let bucket = 0; bucket < edges.length - 1; bucket += 1) {
        const startRow = edges[bucket];
        const endRow = edges[bucket + 1];
        const rows = new Set();
        for (const key of keys) {
            const { minRow, maxRow } = aggregateRows(timeline[key], startRow, endRow);
            rows.add(minRow).add(maxRow);
        }
        if (boundaryRows.has(startRow)) {
            rows.add(startRow);
            if (bucket > 0) {
                points.push({ timeMs: timeline.unixSeconds[startRow] * 1000 - 1, isGap: true });
            }
        }
        if (boundaryRows.has(endRow)) {
            rows.add(endRow - 1);
        }
        for (const row of [...rows].sort((first, second) => first - second)) {
            points.push(createChartPoint(timeline, row));
        }
    }
    return points;
}
