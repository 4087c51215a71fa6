import { getWallClock } from './wallClock';

test.each([
    [180, '01:30:05', new Date(2027, 0, 1)],
    [-210, '19:00:05', new Date(2026, 11, 31)],
])('returns the time and day in the zone with offset %i', (utcOffsetMinutes, timeText, day) => {
    expect(getWallClock(Date.parse('2026-12-31T22:30:05Z'), utcOffsetMinutes)).toEqual({ timeText, day });
});
