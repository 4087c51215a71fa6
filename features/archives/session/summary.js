import { findDiscontinuities, getBoundaryRows } from './discontinuities';
import { aggregateRows, calculateStatistics } from './statistics';
import { calculateProtectedPercent, getProtectionStatus } from '../../protection/assessment';
import { NOT_MEASURED } from '../recordColumns';

/**
 * Consecutive records on one side of the criteria. A gap, a clock jump or an unmeasured OFF value ends it.
 *
 * @typedef {object} Excursion
 * @property {'underProtected' | 'overProtected'} status
 * @property {number} row The row of its first record.
 * @property {number} startMs
 * @property {number} durationS Each record stands for one archive interval.
 * @property {number} worstMv
 * @property {number} worstRow
 */

export const isOutsideCriteria = (status) => status === 'underProtected' || status === 'overProtected';

/** Splits the rows into continuous runs of one protection status. */
function findStatusRuns(columns, criteria) {
    const { offMv } = columns;
    const runs = [];
    let row = 0;
    for (const boundaryRow of getBoundaryRows(columns)) {
        let run = null;
        for (; row < boundaryRow; row += 1) {
            const status = getProtectionStatus(offMv[row] === NOT_MEASURED ? null : offMv[row], criteria);
            if (status !== run?.status) {
                run = { status, startRow: row, endRow: row };
                runs.push(run);
            }
            run.endRow += 1;
        }
    }
    return runs;
}

/** Returns the time from `row` to the next record or, at the end of a continuous run, from the previous one. */
function getRecordIntervalS(columns, row) {
    const stepRow = [row + 1, row].find((candidateRow) => !getBoundaryRows(columns).has(candidateRow));
    return stepRow === undefined ? 0 : columns.unixSeconds[stepRow] - columns.unixSeconds[stepRow - 1];
}

/** @returns {Excursion} */
function createExcursion(columns, { status, startRow, endRow }) {
    const { unixSeconds, offMv } = columns;
    const { minRow, maxRow } = aggregateRows(offMv, startRow, endRow);
    const worstRow = status === 'underProtected' ? maxRow : minRow;
    return {
        status,
        row: startRow,
        startMs: unixSeconds[startRow] * 1000,
        durationS: unixSeconds[endRow - 1] - unixSeconds[startRow] + getRecordIntervalS(columns, endRow - 1),
        worstMv: offMv[worstRow],
        worstRow,
    };
}

/** Rounds to 0.1, but only no record reads 0 and only all records read 100. Null when `baseCount` is 0. */
function calculatePercent(count, baseCount) {
    if (baseCount === 0) {
        return null;
    }
    const percent = Math.round((count * 1000) / baseCount) / 10;
    return count > 0 && count < baseCount ? Math.min(Math.max(percent, 0.1), 99.9) : percent;
}

/** `notMeasured` is a share of all records, and the others are shares of the measured ones. */
function calculatePercents(recordCounts, totalCount) {
    const measuredCount = totalCount - recordCounts.notMeasured;
    return {
        protected: calculateProtectedPercent(recordCounts),
        underProtected: calculatePercent(recordCounts.underProtected, measuredCount),
        overProtected: calculatePercent(recordCounts.overProtected, measuredCount),
        notMeasured: calculatePercent(recordCounts.notMeasured, totalCount),
    };
}

/**
 * Assesses the records against `criteria`. `excursions`, `gaps` and `clockJumps` are in archive order.
 *
 * @param {import('../recordColumns').RecordColumns} columns
 * @param {import('../../protection/assessment').Criteria} criteria
 */
export function summarizeRecords(columns, criteria) {
    const runs = findStatusRuns(columns, criteria);
    const recordCounts = { protected: 0, underProtected: 0, overProtected: 0, notMeasured: 0 };
    for (const { status, startRow, endRow } of runs) {
        recordCounts[status] += endRow - startRow;
    }
    return {
        recordCounts,
        percents: calculatePercents(recordCounts, columns.length),
        statistics: calculateStatistics(columns),
        excursions: runs.filter(({ status }) => isOutsideCriteria(status)).map((run) => createExcursion(columns, run)),
        gaps: findDiscontinuities(columns).filter(({ type }) => type === 'gap'),
        clockJumps: findDiscontinuities(columns).filter(({ type }) => type === 'clockJump'),
    };
}
