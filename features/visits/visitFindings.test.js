import { createVisit, mergeReadingSummaries, summarizeReading } from './visit';
import { listFindings } from './visitFindings';
import { ALARM_FLAG } from '../../services/protocol/sample';
import { DEFAULT_CRITERIA } from '../protection/assessment';

const READING = { onMv: -1350, offMv: -980, outV: 12, outA: 3, acV: 2, alarmFlags: 0 };
const CONTINUOUS = { offMv: null };
const EXTREMES = { minOffMv: -1200, maxOffMv: -850, peakAcV: 14.99 };
const VERIFIED = { field: 'clock', result: 'ok', isVerified: true };
const UNVERIFIED = { field: 'clock', result: 'failed', isVerified: false };
const CANCELLED = { field: 'clock', result: 'failed', isVerified: true, errorCode: 'cancelled' };

function listFindingTypes(readingOverrides, fields) {
    const visit = createVisit({ device: {}, user: {}, criteria: DEFAULT_CRITERIA, timeMs: 0 });
    const summaries = readingOverrides.map((overrides) =>
        summarizeReading({ ...READING, ...overrides }, DEFAULT_CRITERIA),
    );
    return listFindings({ ...visit, ...summaries.reduce(mergeReadingSummaries, visit), ...fields }).map(
        ({ type }) => type,
    );
}

test.each([
    ['a protected site', [{}], []],
    ['an AC peak below 15 V', [{ acV: 14.99 }, {}], []],
    ['an AC peak of 15 V', [{ acV: 15 }, {}], ['shockHazard']],
    ['over-protection', [{ offMv: -1201 }], ['overProtected']],
    ['under-protection that was corrected', [{ offMv: -700 }, {}], []],
    ['no OFF potential', [CONTINUOUS], ['notAssessed']],
    ['protection during a temporary interrupter cycle', [CONTINUOUS, {}, CONTINUOUS], []],
    ['under-protection during a temporary cycle', [CONTINUOUS, { offMv: -700 }, CONTINUOUS], ['underProtected']],
    ['an OFF potential as found but not as left', [{}, CONTINUOUS], ['offLost']],
    ['nothing', [], ['notAssessed']],
    ['no rectifier output', [{ outV: 0, outA: 0 }], ['hint']],
    ['an ON alarm', [{ alarmFlags: ALARM_FLAG.ON }], ['alarm']],
    ['an OFF alarm within the criteria', [{ alarmFlags: ALARM_FLAG.OFF }], ['alarm']],
    ['an OFF alarm outside the criteria', [{ offMv: -700, alarmFlags: ALARM_FLAG.OFF }], ['underProtected']],
    ['an AC alarm at a hazardous voltage', [{ acV: 20, alarmFlags: ALARM_FLAG.AC }], ['shockHazard']],
])('lists the findings of readings that show %s', (_, readingOverrides, expectedTypes) => {
    expect(listFindingTypes(readingOverrides)).toEqual(expectedTypes);
});

test.each([
    ['a reading outside its own criteria', { criteria: { minMv: -1200, maxMv: -1000 } }, ['underProtected']],
    ['an unverified change', { changes: [VERIFIED, UNVERIFIED] }, ['change']],
    ['an unverified change that was repeated and verified', { changes: [UNVERIFIED, VERIFIED] }, []],
    ['an unverified change whose repetition was cancelled', { changes: [UNVERIFIED, CANCELLED] }, ['change']],
    ['a cancelled change', { changes: [CANCELLED] }, []],
    ['a last drift above one minute', { clockDriftS: 0, lastClockDriftS: -61 }, ['clockDrift']],
    ['a drift that was corrected', { clockDriftS: -61, lastClockDriftS: 0 }, []],
    ['a drift that returned after its correction', { lastClockDriftS: -61, changes: [VERIFIED] }, ['clockDrift']],
    ['a drift whose correction is unverified', { lastClockDriftS: -61, changes: [UNVERIFIED] }, ['change']],
    ['records on the limits', { archiveExtremes: EXTREMES }, []],
    ['an under-protected record', { archiveExtremes: { ...EXTREMES, maxOffMv: -849 } }, ['excursions']],
    ['an over-protected record', { archiveExtremes: { ...EXTREMES, minOffMv: -1201 } }, ['excursions']],
    ['a record of 15 V AC', { archiveExtremes: { ...EXTREMES, peakAcV: 15 } }, ['archiveHazard']],
])('lists the findings of a visit with %s', (_, fields, expectedTypes) => {
    expect(listFindingTypes([{}], fields)).toEqual(expectedTypes);
});
