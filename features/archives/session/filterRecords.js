import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { COLUMN_KEYS } from './quantities';
import { allocateRecordColumns } from '../recordColumns';

/**
 * @typedef {import('../recordColumns').RecordColumns} RecordColumns
 * @typedef {{ startMs: number, endMs: number }} TimeRange Both limits are included.
 */

/** @returns {TimeRange} The whole local days from `firstDate` to `lastDate`. */
export function getDayRange(firstDate, lastDate) {
    // `endOfDay` would omit the repeated hour of a time zone whose daylight saving time ends at midnight.
    return {
        startMs: startOfDay(firstDate).getTime(),
        endMs: startOfDay(addDays(startOfDay(lastDate), 1)).getTime() - 1,
    };
}

/** @returns {TimeRange} The `dayCount` local days that end with the day of `nowMs`. */
export function getRecentDayRange(dayCount, nowMs) {
    return getDayRange(subDays(nowMs, dayCount - 1), nowMs);
}

function findRowRuns({ unixSeconds, length }, { startMs, endMs }) {
    const [startS, endS] = [startMs / 1000, endMs / 1000];
    const runs = [];
    for (let row = 0; row < length; row += 1) {
        const startRow = row;
        while (row < length && unixSeconds[row] >= startS && unixSeconds[row] <= endS) {
            row += 1;
        }
        if (row > startRow) {
            runs.push({ startRow, endRow: row });
        }
    }
    return runs;
}

/** Returns the device's archive index of a row, also for the result of `filterRecords`. */
export function getArchiveIndex(columns, row) {
    return columns.archiveIndexes?.[row] ?? columns.firstIndex + row;
}

/**
 * Returns the records within `range`, in archive order. After a clock jump they need not be consecutive, so the
 * result also has the column `archiveIndexes`.
 *
 * @param {RecordColumns} columns Consecutive records.
 * @param {TimeRange} range
 * @returns {RecordColumns}
 */
export function filterRecords(columns, range) {
    const runs = findRowRuns(columns, range);
    const length = runs.reduce((sum, { startRow, endRow }) => sum + endRow - startRow, 0);
    if (length === columns.length) {
        return columns;
    }
    const filtered = allocateRecordColumns(length, columns.firstIndex + (runs[0]?.startRow ?? 0));
    const archiveIndexes = new Uint32Array(length);
    let offset = 0;
    for (const { startRow, endRow } of runs) {
        for (const key of COLUMN_KEYS) {
            filtered[key].set(columns[key].subarray(startRow, endRow), offset);
        }
        for (let row = startRow; row < endRow; row += 1) {
            archiveIndexes[offset] = columns.firstIndex + row;
            offset += 1;
        }
    }
    return { ...filtered, archiveIndexes };
}
