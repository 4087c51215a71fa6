import * as fc from 'fast-check';

import { calculateClockDriftS, classifyDrift, describeDrift } from './clockDrift';
import { createI18n } from '../../locales/createI18n';
import { createDateFormatters } from '../../utils/dateFormat';

test('measures the drift at the midpoint of the round trip', () => {
    expect(calculateClockDriftS({ unixSeconds: 700, requestedAtMs: 998_000, respondedAtMs: 1_002_000 })).toBe(-300);
});

test('returns a positive drift when the device clock is ahead', () => {
    expect(calculateClockDriftS({ unixSeconds: 1061, requestedAtMs: 1_000_800, respondedAtMs: 1_000_900 })).toBe(61);
});

test('a synchronized clock has no drift, wherever in the round trip the device reads it', () => {
    const property = fc.property(fc.nat(), fc.nat(1000), fc.nat(1000), (requestedAtMs, requestMs, responseMs) => {
        const readAtMs = requestedAtMs + requestMs;
        const unixSeconds = Math.floor(readAtMs / 1000);

        expect(calculateClockDriftS({ unixSeconds, requestedAtMs, respondedAtMs: readAtMs + responseMs })).toBe(0);
    });
    fc.assert(property, { seed: 9 });
});

test.each([
    [-2, 'synchronized'],
    [3, 'tolerated'],
    [-60, 'tolerated'],
    [-61, 'excessive'],
    [61, 'excessive'],
])('a drift of %i s is %s', (driftS, expectedClass) => {
    expect(classifyDrift(driftS)).toBe(expectedClass);
});

test.each([
    ['en', -300, 'Device is 5 min behind'],
    ['en', 12_000, 'Device is 3 h 20 min ahead'],
    ['en', -1_799_390_460, 'Device is 57 years behind'],
    ['tr', 40_000_000, 'Cihaz 1 yıl ileride'],
])('describes in %s a drift of %i s as "%s"', (language, driftS, expectedText) => {
    const { t } = createI18n(language);
    const { formatDuration } = createDateFormatters({ language, t });

    expect(describeDrift(driftS, { t, formatDuration }).replace(/\s/g, ' ')).toBe(expectedText);
});
