import { EMPTY_HISTOGRAM, extendHistogram } from './offHistogram';
import { EMPTY_SPARKLINE, extendSparkline } from './sparkline';

/**
 * The records `[firstIndex, firstIndex + recordCount)` of one device archive. A stored session has at least one.
 *
 * @typedef {object} ArchiveSession
 * @property {string} id
 * @property {string} deviceSerial
 * @property {number} sequenceNumber Orders a device's sessions, whatever the phone's clock was.
 * @property {string} siteName Empty when the device has none.
 * @property {number} archiveId
 * @property {number} firstIndex
 * @property {number} recordCount
 * @property {number} expectedRecordCount The `recordCount` at which its last download would have been complete.
 * @property {number} downloadedAt When records were last added, in Unix milliseconds.
 * @property {number} fromTs The minimum record time, in Unix milliseconds.
 * @property {number} toTs The maximum record time.
 * @property {import('./sparkline').Sparkline} sparkline
 * @property {import('./offHistogram').OffHistogram} offHistogram
 */

const FULL_SESSION_RECORD_COUNT = 100_000;

/** Returns the index after the last record of a session or of a device's archive. */
export function getEndIndex({ firstIndex, recordCount }) {
    return firstIndex + recordCount;
}

export function isSessionComplete({ recordCount, expectedRecordCount }) {
    return recordCount >= expectedRecordCount;
}

/** An archive never shrinks at its end, so one that ends before the session is another archive, whatever its id. */
export function isSameArchive(session, archive) {
    return session.archiveId === archive.archiveId && getEndIndex(session) <= getEndIndex(archive);
}

/**
 * Returns the session that receives the new records of the device's `archive`: `latestSession` or a new, empty one.
 *
 * @param {object} options
 * @param {?ArchiveSession} options.latestSession
 * @param {{ archiveId: number, firstIndex: number, recordCount: number }} options.archive
 * @returns {ArchiveSession}
 */
export function selectTargetSession({ latestSession, archive, deviceSerial, siteName, createUuid }) {
    const storedEndIndex = latestSession && isSameArchive(latestSession, archive) ? getEndIndex(latestSession) : -1;
    const nextIndex = Math.max(storedEndIndex, archive.firstIndex);
    const newRecordCount = getEndIndex(archive) - nextIndex;
    if (nextIndex === storedEndIndex && !isSessionFull(latestSession)) {
        return {
            ...latestSession,
            siteName: siteName ?? latestSession.siteName,
            expectedRecordCount: latestSession.recordCount + newRecordCount,
        };
    }
    return {
        id: createUuid(),
        deviceSerial,
        sequenceNumber: (latestSession?.sequenceNumber ?? 0) + 1,
        siteName: siteName ?? '',
        archiveId: archive.archiveId,
        firstIndex: nextIndex,
        recordCount: 0,
        expectedRecordCount: newRecordCount,
        fromTs: Infinity,
        toTs: -Infinity,
        sparkline: EMPTY_SPARKLINE,
        offHistogram: EMPTY_HISTOGRAM,
    };
}

function isSessionFull(session) {
    return isSessionComplete(session) && session.recordCount >= FULL_SESSION_RECORD_COUNT;
}

/** Returns `session` with `columns`, which start at its end index, counted in. */
export function extendSession(session, columns, downloadedAt) {
    let { fromTs, toTs } = session;
    for (let rowIndex = 0; rowIndex < columns.length; rowIndex += 1) {
        const timeMs = columns.unixSeconds[rowIndex] * 1000;
        fromTs = Math.min(fromTs, timeMs);
        toTs = Math.max(toTs, timeMs);
    }
    return {
        ...session,
        recordCount: session.recordCount + columns.length,
        downloadedAt,
        fromTs,
        toTs,
        sparkline: extendSparkline(session.sparkline, session.recordCount, columns.offMv),
        offHistogram: extendHistogram(session.offHistogram, columns.offMv),
    };
}

/** Returns the session that the device's next download continues from, or null. */
export function findLatestSession(sessions, deviceSerial) {
    const deviceSessions = sessions.filter((session) => session.deviceSerial === deviceSerial);
    return deviceSessions.sort((first, second) => second.sequenceNumber - first.sequenceNumber)[0] ?? null;
}
