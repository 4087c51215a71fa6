import { array, assert, integer, nat, property } from 'fast-check';

import { calculateStatistics } from './statistics';
import { createColumns, createOffColumns } from '../../../test/support/archiveColumns';

test('ignores unmeasured values and returns volts', () => {
    const columns = createColumns([{ outV: 10 }, { outV: null }, { outV: 12.5 }]);

    expect(calculateStatistics(columns).outV).toEqual({ min: 10, average: 11.25, max: 12.5 });
});

test('returns nulls for a quantity that was never measured', () => {
    expect(calculateStatistics(createOffColumns([null])).offMv).toEqual({ min: null, average: null, max: null });
});

test('equals a plain scan for any row range', () => {
    const valueLists = array(integer({ min: -3000, max: 3000 }), { minLength: 400, maxLength: 400 });
    const rangeProperty = property(valueLists, nat(149), nat(250), (values, startRow, extraRowCount) => {
        const endRow = startRow + 1 + extraRowCount;
        const rangeValues = values.slice(startRow, endRow);

        expect(calculateStatistics(createOffColumns(values), { startRow, endRow }).offMv).toEqual({
            min: Math.min(...rangeValues),
            average: rangeValues.reduce((sum, value) => sum + value) / rangeValues.length,
            max: Math.max(...rangeValues),
        });
    });

    assert(rangeProperty, { seed: 1, numRuns: 50 });
});
