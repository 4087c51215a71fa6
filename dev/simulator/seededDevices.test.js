import { ALARM_FLAG } from '../../services/protocol/sample';
import { createSimulator } from './createSimulator';
import { generateLiveReading } from './measurements';

const createDevice = (serial) => createSimulator().getDevice(serial);

beforeEach(() => jest.useFakeTimers({ now: 1_799_390_472_000 }));

describe.each([
    ['CP-240117', 250, 0],
    ['CP-230377', 5760, ALARM_FLAG.OFF],
    ['CP-240093', 1344, ALARM_FLAG.AC],
    ['CP-231208', 100_000, 0],
])('%s', (serial, recordCount, alarmFlags) => {
    test(`has ${recordCount} records that end near the current time`, () => {
        const { archive } = createDevice(serial).getState();
        const ageS = Date.now() / 1000 - archive.getRecord(recordCount - 1).unixSeconds;

        expect(archive.recordCount).toBe(recordCount);
        expect(ageS).toBeGreaterThanOrEqual(0);
        expect(ageS).toBeLessThan(20 * 60);
    });

    test(`has alarmFlags ${alarmFlags} at every hour of a month`, () => {
        const state = createDevice(serial).getState();
        const readings = Array.from({ length: 720 }, (_, hour) =>
            generateLiveReading({ ...state, clockOffsetS: hour * 3600 }),
        );

        expect(new Set(readings.map((reading) => reading.alarmFlags))).toEqual(new Set([alarmFlags]));
    });
});

test('the large archive has excursions in both directions, unmeasured values and one gap', () => {
    const records = createDevice('CP-231208').getArchiveRecords();
    const gapEnds = records.filter(
        (record, index) => index > 0 && record.unixSeconds - records[index - 1].unixSeconds !== 300,
    );

    expect(records.some(({ offMv }) => offMv !== null && offMv > -850)).toBe(true);
    expect(records.some(({ offMv }) => offMv < -1200)).toBe(true);
    expect(records.some(({ offMv }) => offMv === null)).toBe(true);
    expect(gapEnds).toHaveLength(1);
});

test('live values change slightly over a minute', () => {
    const state = createDevice('CP-240117').getState();
    const values = Array.from(
        { length: 60 },
        (_, clockOffsetS) => generateLiveReading({ ...state, clockOffsetS }).onMv,
    );

    expect(new Set(values).size).toBeGreaterThan(5);
    expect(Math.max(...values) - Math.min(...values)).toBeLessThan(40);
});
