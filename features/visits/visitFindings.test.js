import { listFindings } from './visitFindings';
import { DEFAULT_CRITERIA } from '../protection/assessment';

const READING = { onMv: -1350, offMv: -980, outV: 12, outA: 3, acV: 2 };
const VISIT = { lastReading: READING, peakAcV: 2, criteria: DEFAULT_CRITERIA, clockDriftS: 0, changes: [] };
const VERIFIED = { field: 'clock', result: 'ok', isVerified: true };
const UNVERIFIED = { field: 'clock', result: 'failed', isVerified: false };
const CANCELLED = { field: 'clock', result: 'failed', isVerified: true, errorCode: 'cancelled' };

test.each([
    ['a protected site', {}, []],
    ['an AC peak below 15 V', { peakAcV: 14.99 }, []],
    ['an AC peak of 15 V', { peakAcV: 15 }, ['shockHazard']],
    ['a reading outside its own criteria', { criteria: { minMv: -1200, maxMv: -1000 } }, ['underProtected']],
    ['over-protection', { lastReading: { ...READING, offMv: -1201 } }, ['overProtected']],
    ['no OFF potential', { lastReading: { ...READING, offMv: null } }, ['notAssessed']],
    ['no reading', { lastReading: null, peakAcV: null }, ['notAssessed']],
    ['no rectifier output', { lastReading: { ...READING, outV: 0, outA: 0 } }, ['hint']],
    ['an unverified change', { changes: [VERIFIED, UNVERIFIED] }, ['change']],
    ['an unverified change that was repeated and verified', { changes: [UNVERIFIED, VERIFIED] }, []],
    ['an unverified change whose repetition was cancelled', { changes: [UNVERIFIED, CANCELLED] }, ['change']],
    ['a cancelled change', { changes: [CANCELLED] }, []],
    ['a drift above one minute', { clockDriftS: -61 }, ['clockDrift']],
    ['a drift that was corrected', { clockDriftS: -61, changes: [VERIFIED] }, []],
])('lists the findings of a visit with %s', (_, fields, expectedTypes) => {
    expect(listFindings({ ...VISIT, ...fields }).map(({ type }) => type)).toEqual(expectedTypes);
});
