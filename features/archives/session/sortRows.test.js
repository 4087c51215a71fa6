import { array, assert, constantFrom, integer, property } from 'fast-check';

import { sortRows } from './sortRows';
import { createColumns, createOffColumns } from '../../../test/support/archiveColumns';

test.each([
    ['offMv', { min: -32_767, max: 32_767 }],
    ['unixSeconds', { min: 0, max: 2 ** 32 - 1 }],
])('orders %s like a stable comparison sort', (key, limits) => {
    const sortProperty = property(
        array(integer(limits)),
        constantFrom('ascending', 'descending'),
        (values, direction) => {
            const columns = createColumns([...values, ...values].map((value) => ({ [key]: value })));
            const sign = direction === 'ascending' ? 1 : -1;
            const expectedRows = [...columns[key].keys()].sort(
                (first, second) => sign * (columns[key][first] - columns[key][second]),
            );

            expect([...sortRows(columns, { key, direction })]).toEqual(expectedRows);
        },
    );

    assert(sortProperty, { seed: 1, numRuns: 50 });
});

test.each([
    ['ascending', [2, 1, 0]],
    ['descending', [1, 2, 0]],
])('puts an unmeasured value last when %s', (direction, expectedRows) => {
    expect([...sortRows(createOffColumns([null, -900, -1000]), { key: 'offMv', direction })]).toEqual(expectedRows);
});
