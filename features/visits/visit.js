import { lightFormat } from 'date-fns/lightFormat';

import { getPhoneUtcOffsetMinutes } from '../clock/wallClock';

/**
 * One user's work on one device during one local day. It holds copies of the names, criteria and changes, so that
 * editing or deleting those later does not alter its report.
 *
 * @typedef {object} Visit
 * @property {string} id
 * @property {string} batchId Shared by the visits that are stored under one key.
 * @property {string} day The local date, `yyyy-MM-dd`.
 * @property {number} utcOffsetMinutes The phone's zone at the start.
 * @property {string} deviceSerial
 * @property {?string} siteName
 * @property {string} model
 * @property {string} firmwareVersion
 * @property {string} userId
 * @property {string} userName
 * @property {number} startedAt Unix milliseconds
 * @property {number} endedAt
 * @property {?VisitReading} firstReading
 * @property {?VisitReading} lastReading
 * @property {?VisitReading} assessedReading The last reading with an OFF potential or, without one, `lastReading`. A
 *     device on continuous output measures OFF only while the user has its interrupter cycle running.
 * @property {?number} peakAcV The maximum over all readings.
 * @property {import('../protection/assessment').Criteria} criteria Those in force at `assessedReading`.
 * @property {?number} clockDriftS The first drift that was measured.
 * @property {?number} lastClockDriftS
 * @property {ArchiveRange[]} archiveRanges The records that were downloaded.
 * @property {{ minOffMv: ?number, maxOffMv: ?number, peakAcV: ?number }} archiveExtremes Over those records.
 * @property {number} remainingRecordCount The records that the last download left on the device.
 * @property {import('../configuration/changeLogStore').ConfigChange[]} changes Oldest first.
 * @property {string} note
 *
 * @typedef {Omit<import('../live/liveStore').LiveReading, 'deviceSerial' | 'ts'>} VisitReading
 * @typedef {{ sessionId: string, startIndex: number, endIndex: number }} ArchiveRange `endIndex` is excluded.
 */

export const MAX_NOTE_LENGTH = 2000;

export const getLocalDay = (timeMs) => lightFormat(timeMs, 'yyyy-MM-dd');

/** @returns {Visit} */
export function createVisit({ id, batchId, device, user, criteria, timeMs }) {
    return {
        id,
        batchId,
        day: getLocalDay(timeMs),
        utcOffsetMinutes: getPhoneUtcOffsetMinutes(timeMs),
        deviceSerial: device.serial,
        siteName: device.name,
        model: device.model,
        firmwareVersion: device.firmwareVersion,
        userId: user.id,
        userName: user.displayName,
        startedAt: timeMs,
        endedAt: timeMs,
        firstReading: null,
        lastReading: null,
        assessedReading: null,
        peakAcV: null,
        criteria,
        clockDriftS: null,
        lastClockDriftS: null,
        archiveRanges: [],
        archiveExtremes: { minOffMv: null, maxOffMv: null, peakAcV: null },
        remainingRecordCount: 0,
        changes: [],
        note: '',
    };
}

/** Returns the `Math.min` or `Math.max` of the measured `values`, or null when there are none. */
function selectExtreme(select, ...values) {
    const measuredValues = values.filter((value) => value !== null);
    return measuredValues.length > 0 ? select(...measuredValues) : null;
}

/** Returns the reading fields of a visit that has only `liveReading`. */
export function summarizeReading(liveReading, criteria) {
    const { receivedAtMs, onMv, offMv, outV, outA, acV, batteryPct, tempC, alarmFlags } = liveReading;
    const reading = { receivedAtMs, onMv, offMv, outV, outA, acV, batteryPct, tempC, alarmFlags };
    return { firstReading: reading, lastReading: reading, assessedReading: reading, criteria, peakAcV: reading.acV };
}

/** Joins the reading fields of two consecutive periods. `later` has at least one reading. */
export function mergeReadingSummaries(earlier, later) {
    const keepsAssessment = later.assessedReading.offMv === null && Number.isFinite(earlier.assessedReading?.offMv);
    const { assessedReading, criteria } = keepsAssessment ? earlier : later;
    return {
        firstReading: earlier.firstReading ?? later.firstReading,
        lastReading: later.lastReading,
        assessedReading,
        criteria,
        peakAcV: selectExtreme(Math.max, earlier.peakAcV, later.peakAcV),
    };
}

/** Returns `extremes` widened by the `calculateStatistics` of more records. */
export function extendArchiveExtremes(extremes, { offMv, acV }) {
    return {
        minOffMv: selectExtreme(Math.min, extremes.minOffMv, offMv.min),
        maxOffMv: selectExtreme(Math.max, extremes.maxOffMv, offMv.max),
        peakAcV: selectExtreme(Math.max, extremes.peakAcV, acV.max),
    };
}

/** Returns `ranges` with `newRange` appended, or joined to the range that it continues. */
export function addArchiveRange(ranges, newRange) {
    const isContinued = (range) => range.sessionId === newRange.sessionId && range.endIndex === newRange.startIndex;
    return ranges.some(isContinued)
        ? ranges.map((range) => (isContinued(range) ? { ...range, endIndex: newRange.endIndex } : range))
        : [...ranges, newRange];
}

export function countDownloadedRecords({ archiveRanges }) {
    return archiveRanges.reduce((sum, { startIndex, endIndex }) => sum + endIndex - startIndex, 0);
}

/** Returns a map from each local day to the visits that the user's report of that day holds. */
export function groupUserVisitsByDay(visits, userId) {
    const visitsByDay = new Map();
    for (const visit of visits.filter((candidate) => candidate.userId === userId)) {
        if (!visitsByDay.has(visit.day)) {
            visitsByDay.set(visit.day, []);
        }
        visitsByDay.get(visit.day).push(visit);
    }
    return visitsByDay;
}
