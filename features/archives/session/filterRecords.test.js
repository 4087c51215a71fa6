import { filterRecords, getDayRange, getRecentDayRange } from './filterRecords';
import { createColumns, createTimedColumns, FIRST_RECORD_MS } from '../../../test/support/archiveColumns';

const FIRST_DAY = getDayRange(FIRST_RECORD_MS + 5000, FIRST_RECORD_MS + 5000);

test('includes the first and last second of a local day, and no second beyond', () => {
    const offsetsS = [-1, 0, 86_399, 86_400];
    const columns = createColumns(
        offsetsS.map((offsetS) => ({ unixSeconds: FIRST_RECORD_MS / 1000 + offsetS })),
        100,
    );

    expect([...filterRecords(columns, FIRST_DAY).archiveIndexes]).toEqual([101, 102]);
});

test.each([
    ['2015-11-08', '04:00'],
    ['1964-09-30', 'midnight'],
])('covers all 25 hours of %s, when daylight saving time ended at %s', (day) => {
    const date = new Date(`${day}T12:00:00Z`);

    expect(getDayRange(date, date)).toEqual({
        startMs: Date.parse(`${day}T00:00:00+03:00`),
        endMs: Date.parse(`${day}T23:59:59.999+02:00`),
    });
});

test('keeps the matching records on both sides of a clock jump', () => {
    const columns = createColumns([{ offMv: -901 }, { minute: -5000, offMv: -902 }, { offMv: -903 }]);

    expect([...filterRecords(columns, FIRST_DAY).offMv]).toEqual([-901, -903]);
});

test('returns no records for a range that holds none', () => {
    expect(filterRecords(createTimedColumns([-30, -15]), FIRST_DAY)).toHaveLength(0);
});

test('counts today as one of the last 7 days', () => {
    expect(getRecentDayRange(7, Date.parse('2027-01-08T09:41:00+03:00'))).toEqual({
        startMs: Date.parse('2027-01-02T00:00:00+03:00'),
        endMs: Date.parse('2027-01-08T23:59:59.999+03:00'),
    });
});
