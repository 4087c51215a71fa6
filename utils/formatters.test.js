import { formatUtcOffset } from './dateFormat';
import { createFormatters } from './formatters';
import { createI18n } from '../locales/createI18n';

function createTestFormatters(language, potentialUnit = 'mV') {
    return createFormatters({ language, potentialUnit, t: createI18n(language).t });
}

const NOW_MS = Date.parse('2027-01-08T00:30:00+03:00');

test.each([
    ['en', 'mV', -1350, '−1350'],
    ['tr', 'mV', -1350, '−1350'],
    ['en', 'V', -1350, '−1.350'],
    ['tr', 'V', -850, '−0,850'],
    ['en', 'mV', -0.2, '0'],
    ['en', 'V', null, '—'],
])('formats a potential in %s and %s: %s as %s', (language, unit, millivolts, expectedText) => {
    expect(createTestFormatters(language, unit).formatPotential(millivolts)).toBe(expectedText);
});

test.each([
    ['en', '81.2%'],
    ['tr', '%81,2'],
])('positions the percent sign in %s', (language, expectedText) => {
    expect(createTestFormatters(language).formatPercent(81.2, 1)).toBe(expectedText);
});

test.each([
    ['en', '5,760'],
    ['tr', '5.760'],
])('groups the digits of a count in %s', (language, expectedText) => {
    expect(createTestFormatters(language).formatCount(5760)).toBe(expectedText);
});

test.each([
    [200, '1\u00A0kB'],
    [1_640_000, '1.6\u00A0MB'],
])('formats %i bytes as %s', (byteCount, expectedText) => {
    expect(createTestFormatters('en').formatByteCount(byteCount)).toBe(expectedText);
});

test.each([
    ['en', '8 Jan 2027 14:05'],
    ['tr', '08.01.2027 14:05'],
])("formats a timestamp in the phone's time zone in %s", (language, expectedText) => {
    expect(createTestFormatters(language).formatDateTime('2027-01-08T11:05:00Z')).toBe(expectedText);
});

test.each([
    ['2027-01-08T00:00:00+03:00', 'Today'],
    ['2027-01-07T23:59:00+03:00', 'Yesterday'],
    ['2027-01-02T10:00:00+03:00', '2 Jan'],
    ['2026-12-27T10:00:00+03:00', '27 Dec 2026'],
])('names the local day of %s', (timestamp, expectedText) => {
    expect(createTestFormatters('en').formatRelativeDay(timestamp, NOW_MS)).toBe(expectedText);
});

test.each([
    [0, '0\u00A0s'],
    [59.6, '1\u00A0min'],
    [300, '5\u00A0min'],
    [12_030, '3\u00A0h 20\u00A0min'],
    [180_000, '2\u00A0d 2\u00A0h'],
])('formats a duration of %d seconds', (durationS, expectedText) => {
    expect(createTestFormatters('en').formatDuration(durationS)).toBe(expectedText);
});

test.each([
    [180, 'UTC+03:00'],
    [-210, 'UTC-03:30'],
])('formats a UTC offset of %i minutes', (offsetMinutes, expectedText) => {
    expect(formatUtcOffset(offsetMinutes)).toBe(expectedText);
});
