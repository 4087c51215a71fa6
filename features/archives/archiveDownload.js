import { findLatestSession, getEndIndex, isSameArchive, selectTargetSession } from './archiveSession';
import { transferRecords } from './transferRecords';
import { AppError, getErrorCode } from '../../utils/errors';
import { estimateRemainingS } from '../../utils/estimateRemainingS';

/**
 * @typedef {object} DownloadProgress
 * @property {'counting' | 'transferring' | 'reconnecting'} phase
 * @property {number} readCount
 * @property {?number} totalCount Null until the device has reported its archive.
 * @property {?number} remainingS
 * @property {?number} sinceTs The time of the newest record that the phone held before this download.
 * @property {?string} sessionId The session that receives the records.
 *
 * @typedef {object} DownloadSummary
 * @property {number} newCount Records that this download stored.
 * @property {number} missedCount Records that the device overwrote before the phone read them.
 * @property {boolean} wasArchiveErased
 * @property {boolean} isArchiveEmpty
 * @property {?string} sessionId The stored session with the newest records that this download stored or found.
 */

const MAX_ARCHIVE_RECORD_COUNT = 1_000_000;
const MAX_EMPTY_RESUME_COUNT = 3;

/**
 * Creates one download of the connected device's new records. It consists of attempts, each of which asks the device
 * what it holds and continues from what is stored. Link loss or an overwritten index starts the next attempt.
 *
 * @param {{ onProgress: (changes: Partial<DownloadProgress>) => void }} options Also the stores and `createUuid`.
 */
export function createArchiveDownload({ connection, archives, createUuid, onProgress }) {
    /** @type {DownloadSummary} */
    const summary = { newCount: 0, missedCount: 0, wasArchiveErased: false, isArchiveEmpty: false, sessionId: null };
    let targetSession = null;

    /** Notes what happened to the device's `archive` since the records of `previousSession` were read. */
    function compareArchive(previousSession, archive) {
        if (isSameArchive(previousSession, archive)) {
            summary.missedCount += Math.max(archive.firstIndex - getEndIndex(previousSession), 0);
        } else {
            summary.wasArchiveErased = true;
        }
    }

    function prepareSession(deviceSerial, archive) {
        const latestSession = findLatestSession(archives.getState().sessions, deviceSerial);
        const previousSession = targetSession ?? latestSession;
        if (previousSession) {
            compareArchive(previousSession, archive);
        }
        if (!targetSession && latestSession && !summary.wasArchiveErased) {
            summary.sessionId = latestSession.id;
            onProgress({ sinceTs: latestSession.toTs });
        }
        summary.isArchiveEmpty = archive.recordCount === 0;
        const siteName = connection.getState().device?.name;
        targetSession = selectTargetSession({ latestSession, archive, deviceSerial, siteName, createUuid });
    }

    async function storeSamples(samples) {
        targetSession = await archives.getState().appendSamples(targetSession, samples);
        summary.newCount += samples.length;
        summary.sessionId = targetSession.id;
    }

    function transferNewRecords(client, signal) {
        const startedAtMs = Date.now();
        const earlierCount = summary.newCount;
        const attemptTotalCount = targetSession.expectedRecordCount - targetSession.recordCount;

        function reportProgress(completedCount) {
            const remainingCount = attemptTotalCount - completedCount;
            onProgress({
                phase: 'transferring',
                sessionId: targetSession.id,
                readCount: earlierCount + completedCount,
                totalCount: earlierCount + attemptTotalCount,
                remainingS: estimateRemainingS({ completedCount, remainingCount, elapsedMs: Date.now() - startedAtMs }),
            });
        }

        reportProgress(0);
        return transferRecords({ client, session: targetSession, storeSamples, onProgress: reportProgress, signal });
    }

    async function runAttempt(client, signal) {
        client.setHighPriority(true);
        try {
            const archive = await client.readArchiveCount({ signal });
            if (archive.recordCount > MAX_ARCHIVE_RECORD_COUNT) {
                const message = `recordCount ${archive.recordCount} exceeds ${MAX_ARCHIVE_RECORD_COUNT}`;
                throw new AppError('archive_too_large', message);
            }
            await archives.getState().waitForDeletions();
            prepareSession(client.info.serial, archive);
            await transferNewRecords(client, signal);
        } finally {
            client.setHighPriority(false);
        }
    }

    async function runDownload({ signal }) {
        let emptyResumeCount = 0;
        for (let attemptIndex = 0; ; attemptIndex += 1) {
            const client = await connection.getState().waitForClient(signal);
            const earlierCount = summary.newCount;
            try {
                return await runAttempt(client, signal);
            } catch (error) {
                const isEmptyResume = attemptIndex > 0 && summary.newCount === earlierCount;
                emptyResumeCount = isEmptyResume ? emptyResumeCount + 1 : 0;
                assertResumable(error, emptyResumeCount);
                const phase = error.code === 'link_lost' ? 'reconnecting' : 'counting';
                onProgress({ phase, readCount: summary.newCount, remainingS: null });
            }
        }
    }

    return { runDownload, getSummary: () => ({ ...summary }) };
}

function assertResumable(cause, emptyResumeCount) {
    const code = getErrorCode(cause);
    if (code !== 'link_lost' && code !== 'out_of_range') {
        throw cause;
    }
    if (emptyResumeCount >= MAX_EMPTY_RESUME_COUNT) {
        const failureCode = code === 'link_lost' ? 'download_stalled' : 'archive_inconsistent';
        throw new AppError(failureCode, `${emptyResumeCount} consecutive resumes stored no record`, { cause });
    }
}
