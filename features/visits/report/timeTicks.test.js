import { listTimeTicks } from './timeTicks';

const parseTime = (text) => Date.parse(`${text}+03:00`);
const listTicksMs = (start, end) => listTimeTicks({ startMs: parseTime(start), endMs: parseTime(end) }, 180).ticksMs;

test('spaces local midnights evenly across the end of a month', () => {
    const expectedDays = ['2026-12-28', '2026-12-30', '2027-01-01', '2027-01-03', '2027-01-05'];

    expect(listTicksMs('2026-12-27T09:45', '2027-01-06T09:30')).toEqual(
        expectedDays.map((day) => parseTime(`${day}T00:00`)),
    );
});

test('uses round local hours within a day', () => {
    const expectedTimes = ['06:00', '12:00', '18:00'];

    expect(listTicksMs('2027-01-08T00:15', '2027-01-08T23:45')).toEqual(
        expectedTimes.map((time) => parseTime(`2027-01-08T${time}`)),
    );
});
