import { memoizeByReference } from '../../../utils/memoizeByReference';
import { decodeQuantity, QUANTITY_KEYS } from './quantities';
import { NOT_MEASURED } from '../recordColumns';

/**
 * @typedef {{ min: number, max: number, minRow: number, maxRow: number, sum: number, count: number }} Aggregate
 * @typedef {{ min: ?number, average: ?number, max: ?number }} Statistics Null when no value was measured.
 */

const BLOCK_LENGTH = 64;

function scanRows(values, startRow, endRow) {
    let min = Infinity;
    let max = -Infinity;
    let minRow = startRow;
    let maxRow = startRow;
    let sum = 0;
    let count = 0;
    for (let row = startRow; row < endRow; row += 1) {
        const value = values[row];
        if (value !== NOT_MEASURED) {
            sum += value;
            count += 1;
            if (value < min) {
                min = value;
                minRow = row;
            }
            if (value > max) {
                max = value;
                maxRow = row;
            }
        }
    }
    return { min, max, minRow, maxRow, sum, count };
}

function mergeAggregate(target, source) {
    target.sum += source.sum;
    target.count += source.count;
    if (source.min < target.min) {
        target.min = source.min;
        target.minRow = source.minRow;
    }
    if (source.max > target.max) {
        target.max = source.max;
        target.maxRow = source.maxRow;
    }
}

const getBlockAggregates = memoizeByReference((values) =>
    Array.from({ length: Math.floor(values.length / BLOCK_LENGTH) }, (_, block) =>
        scanRows(values, block * BLOCK_LENGTH, (block + 1) * BLOCK_LENGTH),
    ),
);

/**
 * Aggregates the measured `values` from `startRow` up to, but excluding, `endRow`. Whole blocks are scanned once and
 * cached, so that a zoom step does not read every record again.
 *
 * @returns {Aggregate} `minRow` and `maxRow` are `startRow` when `count` is 0.
 */
export function aggregateRows(values, startRow, endRow) {
    const startBlock = Math.ceil(startRow / BLOCK_LENGTH);
    const endBlock = Math.floor(endRow / BLOCK_LENGTH);
    if (startBlock >= endBlock) {
        return scanRows(values, startRow, endRow);
    }
    const blockAggregates = getBlockAggregates(values);
    const aggregate = scanRows(values, startRow, startBlock * BLOCK_LENGTH);
    for (let block = startBlock; block < endBlock; block += 1) {
        mergeAggregate(aggregate, blockAggregates[block]);
    }
    mergeAggregate(aggregate, scanRows(values, endBlock * BLOCK_LENGTH, endRow));
    return aggregate;
}

/**
 * Returns the statistics of each quantity, in millivolts, volts or amperes.
 *
 * @param {import('../recordColumns').RecordColumns} columns
 * @returns {Record<string, Statistics>}
 */
export function calculateStatistics(columns, { startRow = 0, endRow = columns.length } = {}) {
    function calculateForQuantity(key) {
        const { min, max, sum, count } = aggregateRows(columns[key], startRow, endRow);
        const decodeValue = (storedValue) => (count === 0 ? null : decodeQuantity(key, storedValue));
        return { min: decodeValue(min), average: decodeValue(sum / count), max: decodeValue(max) };
    }

    return Object.fromEntries(QUANTITY_KEYS.map((key) => [key, calculateForQuantity(key)]));
}
