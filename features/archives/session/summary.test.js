import { filterRecords, getDayRange } from './filterRecords';
import { summarizeRecords } from './summary';
import {
    createColumns,
    createOffColumns,
    createTimedColumns,
    FIRST_RECORD_MS,
    RECORD_INTERVAL_MS,
} from '../../../test/support/archiveColumns';
import { DEFAULT_CRITERIA } from '../../protection/assessment';

const summarizeOffValues = (offValues) => summarizeRecords(createOffColumns(offValues), DEFAULT_CRITERIA);
const summarizeMinutes = (minutes) => summarizeRecords(createTimedColumns(minutes), DEFAULT_CRITERIA);
const getRows = (events) => events.map(({ row }) => row);

describe('shares', () => {
    test('counts a value on a limit as protected', () => {
        const { recordCounts } = summarizeOffValues([-850, -1200, -849, -1201, null]);

        expect(recordCounts).toEqual({ protected: 2, underProtected: 1, overProtected: 1, notMeasured: 1 });
    });

    test('assesses only the measured records', () => {
        const { percents } = summarizeOffValues([-900, -700, null, null, null]);

        expect(percents).toEqual({ protected: 50, underProtected: 50, overProtected: 0, notMeasured: 60 });
    });

    test('never rounds one failing record away', () => {
        const { percents } = summarizeOffValues([-700, ...Array(9999).fill(-900)]);

        expect(percents).toMatchObject({ protected: 99.9, underProtected: 0.1 });
    });

    test('has no protected share without a measured OFF value', () => {
        expect(summarizeOffValues([null]).percents.protected).toBeNull();
    });
});

describe('excursions', () => {
    test('have a start, a duration and a worst value', () => {
        expect(summarizeOffValues([-900, -800, -700, -820, -900]).excursions).toEqual([
            {
                status: 'underProtected',
                row: 1,
                startMs: FIRST_RECORD_MS + RECORD_INTERVAL_MS,
                durationS: 2700,
                worstMv: -700,
                worstRow: 2,
            },
        ]);
    });

    test('have the most negative value as the worst when over-protected', () => {
        expect(summarizeOffValues([-1250, -1400, -1300]).excursions).toMatchObject([{ worstMv: -1400 }]);
    });

    test('last one interval when only the newest record fails', () => {
        expect(summarizeOffValues([-900, -700]).excursions).toMatchObject([{ durationS: 900 }]);
    });

    test('end at an unmeasured value and at a change of side', () => {
        expect(getRows(summarizeOffValues([-700, null, -700, -1300]).excursions)).toEqual([0, 2, 3]);
    });

    test('do not include the time of a gap', () => {
        const columns = createColumns([0, 15, 600, 615].map((minute) => ({ minute, offMv: -700 })));

        expect(summarizeRecords(columns, DEFAULT_CRITERIA).excursions).toMatchObject([
            { durationS: 1800 },
            { durationS: 1800 },
        ]);
    });
});

describe('gaps and clock jumps', () => {
    test.each([
        ['one missing record', [0, 15, 30, 60, 75], [3]],
        ['a gap after the first record', [0, 600, 615, 630], [1]],
        ['one record between two gaps', [0, 15, 30, 300, 600, 615, 630], [3, 4]],
        ['a longer archive interval', [0, 5, 10, 70, 130, 190], []],
        ['a shorter archive interval', [0, 60, 120, 125, 130, 135], []],
        ['a small clock correction', [0, 15, 30, 35, 50, 65], []],
    ])('finds the gaps of %s', (_, minutes, expectedRows) => {
        expect(getRows(summarizeMinutes(minutes).gaps)).toEqual(expectedRows);
    });

    test('reports a backward step as a clock jump', () => {
        expect(summarizeMinutes([60, 75, 0, 15])).toMatchObject({
            gaps: [],
            clockJumps: [{ row: 2, toMs: FIRST_RECORD_MS }],
        });
    });

    test('reports no gap where the date filter removed records', () => {
        const columns = filterRecords(
            createTimedColumns([0, 15, -9000, 45, 60]),
            getDayRange(FIRST_RECORD_MS, FIRST_RECORD_MS),
        );

        expect(summarizeRecords(columns, DEFAULT_CRITERIA).gaps).toEqual([]);
    });
});
