import { lightFormat } from 'date-fns/lightFormat';

/**
 * One user's work on one device during one local day. It holds copies of the names, criteria and changes, so that
 * editing or deleting those later does not alter its report.
 *
 * @typedef {object} Visit
 * @property {string} id
 * @property {string} batchId Shared by the visits that are stored under one key.
 * @property {string} day The local date, `yyyy-MM-dd`.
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
 * @property {?number} peakAcV The maximum over all readings.
 * @property {import('../protection/assessment').Criteria} criteria Those in force at `lastReading`.
 * @property {?number} clockDriftS The first drift that was measured.
 * @property {ArchiveRange[]} archiveRanges The records that were downloaded.
 * @property {import('../configuration/changeLogStore').ConfigChange[]} changes Oldest first.
 * @property {string} note
 *
 * @typedef {Omit<import('../live/liveStore').LiveReading, 'deviceSerial' | 'ts' | 'alarmFlags'>} VisitReading
 * @typedef {{ sessionId: string, startIndex: number, endIndex: number }} ArchiveRange `endIndex` is excluded.
 */

export const MAX_NOTE_LENGTH = 2000;

export const getLocalDay = (timeMs) => lightFormat(timeMs, 'yyyy-MM-dd');

export const getVisitTitle = ({ siteName, deviceSerial }) => siteName || deviceSerial;

/** @returns {Visit} */
export function createVisit({ id, batchId, device, user, criteria, timeMs }) {
    return {
        id,
        batchId,
        day: getLocalDay(timeMs),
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
        peakAcV: null,
        criteria,
        clockDriftS: null,
        archiveRanges: [],
        changes: [],
        note: '',
    };
}

/** @returns {VisitReading} */
export function createVisitReading({ receivedAtMs, onMv, offMv, outV, outA, acV, batteryPct, tempC }) {
    return { receivedAtMs, onMv, offMv, outV, outA, acV, batteryPct, tempC };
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
