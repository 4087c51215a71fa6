import { NOT_MEASURED } from './recordColumns';
import { getProtectionStatus } from '../protection/assessment';
import { CRITERION_RULE } from '../protection/criteriaForm';

/** @typedef {{ firstMv: number, counts: number[] }} OffHistogram The record count of each millivolt from `firstMv`. */

// No criterion lies outside its input range, so one bin on each side assesses all potentials beyond it exactly.
const MIN_BIN_MV = CRITERION_RULE.min - 1;
const MAX_BIN_MV = CRITERION_RULE.max + 1;

/** @type {OffHistogram} */
export const EMPTY_HISTOGRAM = { firstMv: 0, counts: [] };

/** Returns `histogram` with the measured values of the column `offMv` added. */
export function extendHistogram(histogram, offMv) {
    const counts = new Array(MAX_BIN_MV - MIN_BIN_MV + 1).fill(0);
    counts.splice(histogram.firstMv - MIN_BIN_MV, histogram.counts.length, ...histogram.counts);
    for (let rowIndex = 0; rowIndex < offMv.length; rowIndex += 1) {
        if (offMv[rowIndex] !== NOT_MEASURED) {
            counts[Math.min(Math.max(offMv[rowIndex], MIN_BIN_MV), MAX_BIN_MV) - MIN_BIN_MV] += 1;
        }
    }
    const firstBinIndex = counts.findIndex(Boolean);
    if (firstBinIndex === -1) {
        return EMPTY_HISTOGRAM;
    }
    return {
        firstMv: MIN_BIN_MV + firstBinIndex,
        counts: counts.slice(firstBinIndex, counts.findLastIndex(Boolean) + 1),
    };
}

/** Returns how many measured records have each protection status under `criteria`. */
export function countRecordsByStatus({ firstMv, counts }, criteria) {
    const recordCounts = { protected: 0, underProtected: 0, overProtected: 0 };
    counts.forEach((count, binIndex) => {
        recordCounts[getProtectionStatus(firstMv + binIndex, criteria)] += count;
    });
    return recordCounts;
}
