import { findDiscontinuities } from './discontinuities';
import { memoizeByReference } from '../../../utils/memoizeByReference';
import { COLUMN_KEYS } from './quantities';
import { sortRows } from './sortRows';

function reorderColumn(column, rows) {
    const { length } = rows;
    const reordered = column.slice();
    for (let position = 0; position < length; position += 1) {
        reordered[position] = column[rows[position]];
    }
    return reordered;
}

/** Returns the `RecordColumns` in time order. After a clock jump that is a copy, without the archive indexes. */
export const getTimeline = memoizeByReference((columns) => {
    if (findDiscontinuities(columns).every(({ fromMs, toMs }) => fromMs < toMs)) {
        return columns;
    }
    const rows = sortRows(columns, { key: 'unixSeconds', direction: 'ascending' });
    const entries = COLUMN_KEYS.map((key) => [key, reorderColumn(columns[key], rows)]);
    return { ...Object.fromEntries(entries), firstIndex: 0, length: columns.length };
});

/** Returns the `TimeRange` from the earliest to the latest record. `columns` holds at least one. */
export function getTimeRange(columns) {
    const { unixSeconds, length } = getTimeline(columns);
    return { startMs: unixSeconds[0] * 1000, endMs: unixSeconds[length - 1] * 1000 };
}

/** Returns the first row of `timeline` at or after `timeMs`, or `timeline.length` when there is none. */
export function findRowAtTime({ unixSeconds, length }, timeMs) {
    let lowRow = 0;
    let highRow = length;
    while (lowRow < highRow) {
        const middleRow = (lowRow + highRow) >>> 1;
        if (unixSeconds[middleRow] * 1000 < timeMs) {
            lowRow = middleRow + 1;
        } else {
            highRow = middleRow;
        }
    }
    return lowRow;
}

/** Returns the rows of `timeline` within a `TimeRange`; `endRow` is excluded. */
export function findRowRange(timeline, { startMs, endMs }) {
    return { startRow: findRowAtTime(timeline, startMs), endRow: findRowAtTime(timeline, endMs + 1) };
}
