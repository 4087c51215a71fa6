import { getExpiryWarning } from './sessionExpiry';

const parseLocalTime = (text) => Date.parse(`${text}+03:00`);

const SESSION = { verifiedAt: parseLocalTime('2027-01-08T09:00'), expiresAt: parseLocalTime('2027-02-07T09:00') };

test('there is no warning while more than 5 days remain', () => {
    expect(getExpiryWarning(SESSION, parseLocalTime('2027-02-02T08:59'))).toBeNull();
});

test.each([
    ['2027-02-02T09:00', 5],
    ['2027-02-06T23:59', 1],
    ['2027-02-07T00:00', 0],
])('at %s the warning counts %i calendar days', (localTime, dayCount) => {
    expect(getExpiryWarning(SESSION, parseLocalTime(localTime))).toEqual({ dayCount, isRenewable: true });
});

test('a session that the server confirmed without extending it is not renewable', () => {
    const nowMs = parseLocalTime('2027-02-04T09:00');

    expect(getExpiryWarning({ ...SESSION, verifiedAt: nowMs }, nowMs).isRenewable).toBe(false);
});
