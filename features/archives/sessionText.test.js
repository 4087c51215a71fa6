import { formatDateRange } from './sessionText';
import { createDateFormatters } from '../../utils/dateFormat';

test.each([
    ['2026-11-09', '2027-01-08', '9 Nov – 8 Jan'],
    ['2027-01-08', '2027-01-08', '8 Jan'],
    ['2025-11-09', '2027-01-08', '9 Nov 2025 – 8 Jan 2027'],
    ['2027-01-01', '2035-01-08', '1 Jan 2027 – 8 Jan 2035'],
])('records from %s to %s that were downloaded on 2027-01-08 read "%s"', (fromDate, toDate, expectedText) => {
    const session = { fromTs: Date.parse(fromDate), toTs: Date.parse(toDate), downloadedAt: Date.parse('2027-01-08') };

    expect(formatDateRange(session, createDateFormatters({ language: 'en' }))).toBe(expectedText);
});
