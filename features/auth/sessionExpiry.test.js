import { getWarningDayCount } from './sessionExpiry';

const parseLocalTime = (text) => Date.parse(`${text}+03:00`);

const EXPIRES_AT = parseLocalTime('2027-02-07T09:00');

test('there is no warning while more than 5 days remain', () => {
    expect(getWarningDayCount(EXPIRES_AT, parseLocalTime('2027-02-02T08:59'))).toBeNull();
});

test.each([
    ['2027-02-02T09:00', 5],
    ['2027-02-06T23:59', 1],
    ['2027-02-07T00:00', 0],
])('at %s the warning counts %i calendar days', (localTime, expectedDayCount) => {
    expect(getWarningDayCount(EXPIRES_AT, parseLocalTime(localTime))).toBe(expectedDayCount);
});
