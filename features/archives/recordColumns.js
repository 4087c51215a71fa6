/**
 * Consecutive archive records, with one typed array for each field. Row 0 has the device's record index `firstIndex`.
 *
 * @typedef {object} RecordColumns
 * @property {number} firstIndex
 * @property {number} length
 * @property {Uint32Array} unixSeconds
 * @property {Int16Array} onMv Millivolts, or `NOT_MEASURED`.
 * @property {Int16Array} offMv
 * @property {Int16Array} outV Hundredths, or `NOT_MEASURED`.
 * @property {Int16Array} outA
 * @property {Int16Array} acV
 */

export const NOT_MEASURED = -32768;

const encodeValue = (value, scale) => (value === null ? NOT_MEASURED : Math.round(value * scale));
const decodeValue = (value, scale) => (value === NOT_MEASURED ? null : value / scale);

/** @returns {RecordColumns} `length` rows of zeros. */
export function allocateRecordColumns(length, firstIndex) {
    return {
        firstIndex,
        length,
        unixSeconds: new Uint32Array(length),
        onMv: new Int16Array(length),
        offMv: new Int16Array(length),
        outV: new Int16Array(length),
        outA: new Int16Array(length),
        acV: new Int16Array(length),
    };
}

/**
 * @param {import('../../services/protocol/sample').Sample[]} samples
 * @returns {RecordColumns}
 */
export function createRecordColumns(samples, firstIndex) {
    const columns = allocateRecordColumns(samples.length, firstIndex);
    samples.forEach((sample, rowIndex) => {
        columns.unixSeconds[rowIndex] = sample.unixSeconds;
        columns.onMv[rowIndex] = encodeValue(sample.onMv, 1);
        columns.offMv[rowIndex] = encodeValue(sample.offMv, 1);
        columns.outV[rowIndex] = encodeValue(sample.outV, 100);
        columns.outA[rowIndex] = encodeValue(sample.outA, 100);
        columns.acV[rowIndex] = encodeValue(sample.acV, 100);
    });
    return columns;
}

/** Returns the row as a sample in domain values, with the device's record `index`. */
export function getRecord(columns, rowIndex) {
    return {
        index: columns.firstIndex + rowIndex,
        unixSeconds: columns.unixSeconds[rowIndex],
        onMv: decodeValue(columns.onMv[rowIndex], 1),
        offMv: decodeValue(columns.offMv[rowIndex], 1),
        outV: decodeValue(columns.outV[rowIndex], 100),
        outA: decodeValue(columns.outA[rowIndex], 100),
        acV: decodeValue(columns.acV[rowIndex], 100),
    };
}
