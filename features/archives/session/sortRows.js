const KEY_COUNT = 2 ** 16;
const MAX_INT16 = 2 ** 15 - 1;

/** A stable counting sort of `rows` by `keys[row]`. Without a JIT, a comparator call for each pair is too slow. */
function sortByKeys(rows, keys) {
    const { length } = rows;
    const offsets = new Uint32Array(KEY_COUNT + 1);
    for (let row = 0; row < length; row += 1) {
        offsets[keys[row] + 1] += 1;
    }
    for (let key = 1; key < KEY_COUNT; key += 1) {
        offsets[key] += offsets[key - 1];
    }
    const sortedRows = new Uint32Array(length);
    for (let position = 0; position < length; position += 1) {
        const row = rows[position];
        sortedRows[offsets[keys[row]]++] = row;
    }
    return sortedRows;
}

function isStrictlyIncreasing(values) {
    const { length } = values;
    let row = 1;
    while (row < length && values[row] > values[row - 1]) {
        row += 1;
    }
    return row >= length;
}

function sortByTime(rows, unixSeconds, sign) {
    if (isStrictlyIncreasing(unixSeconds)) {
        return sign > 0 ? rows : rows.reverse();
    }
    const { length } = rows;
    const lowKeys = new Uint16Array(length);
    const highKeys = new Uint16Array(length);
    for (let row = 0; row < length; row += 1) {
        const key = sign > 0 ? unixSeconds[row] : ~unixSeconds[row];
        lowKeys[row] = key;
        highKeys[row] = key >>> 16;
    }
    return sortByKeys(sortByKeys(rows, lowKeys), highKeys);
}

function sortByValue(rows, values, sign) {
    const { length } = rows;
    const keys = new Uint16Array(length);
    for (let row = 0; row < length; row += 1) {
        // NOT_MEASURED (-32768) becomes the highest 16-bit key with either sign.
        keys[row] = MAX_INT16 + sign * values[row];
    }
    return sortByKeys(rows, keys);
}

/**
 * Returns the row indexes in the order of the column `key`. Equal values stay in archive order, and unmeasured ones
 * come last in both directions.
 *
 * @param {import('../recordColumns').RecordColumns} columns
 * @param {{ key: string, direction: 'ascending' | 'descending' }} sort
 * @returns {Uint32Array}
 */
export function sortRows(columns, { key, direction }) {
    const { length } = columns;
    const rows = new Uint32Array(length);
    for (let row = 0; row < length; row += 1) {
        rows[row] = row;
    }
    const sortByColumn = key === 'unixSeconds' ? sortByTime : sortByValue;
    return sortByColumn(rows, columns[key], direction === 'ascending' ? 1 : -1);
}
