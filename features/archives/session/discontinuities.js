import { getArchiveIndex } from './filterRecords';
import { memoizeByReference } from '../../../utils/memoizeByReference';

/**
 * A break between the record before `row`, at `fromMs`, and the record `row`, at `toMs`. Timestamps cannot tell a
 * clock that was set forward from a `gap`. `filtered` means that the date filter removed the records in between.
 *
 * @typedef {{ type: 'gap' | 'clockJump' | 'filtered', row: number, fromMs: number, toMs: number }} Discontinuity
 */

// One missing record doubles the step.
const GAP_STEP_RATIO = 1.5;
const NEIGHBOR_STEP_COUNT = 6;

/** Returns the median of the forward steps that lead to the few rows from `startRow` on, or 0 when there is none. */
export function estimateIntervalS(unixSeconds, startRow) {
    const endRow = Math.min(startRow + NEIGHBOR_STEP_COUNT, unixSeconds.length);
    const stepsS = [];
    for (let row = Math.max(startRow, 1); row < endRow; row += 1) {
        if (unixSeconds[row] > unixSeconds[row - 1]) {
            stepsS.push(unixSeconds[row] - unixSeconds[row - 1]);
        }
    }
    return stepsS.sort((first, second) => first - second)[Math.floor(stepsS.length / 2)] ?? 0;
}

/** The archive interval can be reconfigured, so a gap must exceed the interval on both of its sides. */
function isGap(unixSeconds, row) {
    const intervalS = Math.max(
        estimateIntervalS(unixSeconds, row - NEIGHBOR_STEP_COUNT),
        estimateIntervalS(unixSeconds, row + 1),
        // The first step has no earlier ones, so the second stands in for them.
        row === 1 ? estimateIntervalS(unixSeconds.subarray(0, 3), 2) : 0,
    );
    return intervalS > 0 && unixSeconds[row] - unixSeconds[row - 1] > intervalS * GAP_STEP_RATIO;
}

function createDiscontinuity(columns, row, type) {
    const isConsecutive = getArchiveIndex(columns, row) === getArchiveIndex(columns, row - 1) + 1;
    return {
        type: isConsecutive ? type : 'filtered',
        row,
        fromMs: columns.unixSeconds[row - 1] * 1000,
        toMs: columns.unixSeconds[row] * 1000,
    };
}

/** @type {(columns: import('../recordColumns').RecordColumns) => Discontinuity[]} */
export const findDiscontinuities = memoizeByReference((columns) => {
    const { unixSeconds, length } = columns;
    const discontinuities = [];
    let regularStepS = 0;
    for (let row = 1; row < length; row += 1) {
        const stepS = unixSeconds[row] - unixSeconds[row - 1];
        if (stepS < 0) {
            discontinuities.push(createDiscontinuity(columns, row, 'clockJump'));
        } else if (stepS > regularStepS * GAP_STEP_RATIO && isGap(unixSeconds, row)) {
            discontinuities.push(createDiscontinuity(columns, row, 'gap'));
        } else {
            regularStepS = stepS;
        }
    }
    return discontinuities;
});

/** Returns the set of rows at which a continuous run of records starts or ends, including 0 and `columns.length`. */
export const getBoundaryRows = memoizeByReference(
    (columns) => new Set([0, ...findDiscontinuities(columns).map(({ row }) => row), columns.length]),
);
