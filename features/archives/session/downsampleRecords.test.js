import { downsampleRecords } from './downsampleRecords';
import { getChartBounds } from './viewport';
import {
    createColumns,
    createOffColumns,
    createTimedColumns,
    FIRST_RECORD_MS,
} from '../../../test/support/archiveColumns';

const downsampleAll = (columns) => downsampleRecords(columns, ['offMv'], getChartBounds(columns));
const getTimeMs = (minute) => FIRST_RECORD_MS + minute * 60_000;
const getMinutes = (points) => points.map(({ timeMs, isGap }) => (isGap ? 'gap' : (timeMs - FIRST_RECORD_MS) / 60_000));

test.each([0, 63, 77_777, 99_999])('keeps one −700 mV record at row %i of 100,000', (row) => {
    const offValues = Array.from({ length: 100_000 }, (_, index) => (index === row ? -700 : -980 - (index % 40)));

    const points = downsampleAll(createOffColumns(offValues));

    expect(points).toContainEqual(expect.objectContaining({ timeMs: getTimeMs(row * 15), offMv: -700 }));
    expect(points.length).toBeLessThan(200);
});

test('breaks the line exactly at the two ends of a gap', () => {
    const minutes = Array.from({ length: 2000 }, (_, row) => (row < 1000 ? row : row + 500));

    expect(getMinutes(downsampleAll(createTimedColumns(minutes))).join()).toContain(',999,gap,1500,');
});

test('breaks only the line of the quantity that was not measured', () => {
    const columns = createOffColumns(
        Array.from({ length: 3000 }, (_, row) => (row > 1000 && row < 1200 ? null : -980)),
    );

    const points = downsampleRecords(columns, ['onMv', 'offMv'], getChartBounds(columns));

    expect(points).toContainEqual(expect.objectContaining({ onMv: -1350, offMv: null }));
});

test('orders the records by time after a clock jump', () => {
    expect(getMinutes(downsampleAll(createTimedColumns([30, 45, 0, 15])))).toEqual([0, 15, 30, 45]);
});

test('includes one record beyond each end of the range', () => {
    const range = { startMs: getTimeMs(20), endMs: getTimeMs(40) };

    expect(getMinutes(downsampleRecords(createColumns(Array(6).fill({})), ['offMv'], range))).toEqual([15, 30, 45]);
});

test('returns no points for no records', () => {
    expect(downsampleRecords(createColumns([]), ['offMv'], { startMs: 0, endMs: 1000 })).toEqual([]);
});
