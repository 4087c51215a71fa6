import { generateSample, getDeviceUnixSeconds } from './measurements';

/**
 * An immutable archive. Records are computed from their index, so its size costs no memory.
 *
 * @typedef {object} Archive
 * @property {number} archiveId
 * @property {number} firstIndex
 * @property {number} recordCount
 * @property {(index: number) => import('../../services/protocol/sample').Sample} getRecord
 */

/**
 * An anomaly in generated records. `start` counts from the first generated record.
 *
 * @typedef {object} ArchiveEvent
 * @property {number} start
 * @property {number} [length] The number of affected records.
 * @property {number} [outputRatio] The rectifier's output at the peak of an excursion, relative to normal.
 * @property {boolean} [isOffUnmeasured]
 * @property {number} [gapS] The time without records before `start`.
 */

/** Returns the function that generates each of `recordCount` records, which end at the device's current time. */
function createRecordGenerator(state, recordCount) {
    const events = state.archiveEvents;
    const intervalS = state.config.archiveIntervalMin * 60;
    const lastUnixSeconds = Math.floor(getDeviceUnixSeconds(state) / intervalS) * intervalS;
    const gaps = events.filter(({ start, gapS }) => gapS && start < recordCount);
    return (position) => {
        const laterGapsS = gaps.reduce((sum, { start, gapS }) => (position < start ? sum + gapS : sum), 0);
        const unixSeconds = lastUnixSeconds - (recordCount - 1 - position) * intervalS - laterGapsS;
        const event = events.find(({ start, length = 0 }) => position >= start && position < start + length);
        if (!event) {
            return generateSample(state, unixSeconds);
        }
        const { start, length, outputRatio = 1, isOffUnmeasured } = event;
        const intensity = Math.min(1, 3 * Math.sin((Math.PI * (position - start + 0.5)) / length));
        const sample = generateSample(state, unixSeconds, 1 + (outputRatio - 1) * intensity);
        return isOffUnmeasured ? { ...sample, offMv: null } : sample;
    };
}

/** @returns {Archive} */
export function createArchive(state, recordsOrCount, { archiveId, firstIndex }) {
    const isGenerated = !Array.isArray(recordsOrCount);
    const recordCount = isGenerated ? recordsOrCount : recordsOrCount.length;
    const getRecordAt = isGenerated
        ? createRecordGenerator(state, recordCount)
        : (position) => recordsOrCount[position];
    return { archiveId, firstIndex, recordCount, getRecord: (index) => getRecordAt(index - firstIndex) };
}

/** Returns the index after the newest record. */
export function getEndIndex({ firstIndex, recordCount }) {
    return firstIndex + recordCount;
}

export function readRecords(archive, startIndex, endIndex) {
    const records = [];
    for (let index = startIndex; index < endIndex; index += 1) {
        records.push(archive.getRecord(index));
    }
    return records;
}

/** Returns `recordCount` records spread from the newest stored record to now, at least 1 s apart. */
function generateNextRecords(state, recordCount) {
    const { archive, config } = state;
    const nowS = getDeviceUnixSeconds(state);
    const newestS =
        archive.recordCount > 0
            ? archive.getRecord(getEndIndex(archive) - 1).unixSeconds
            : nowS - recordCount * config.archiveIntervalMin * 60;
    const intervalS = Math.max(1, Math.floor((nowS - newestS) / recordCount));
    return Array.from({ length: recordCount }, (_, index) => generateSample(state, newestS + (index + 1) * intervalS));
}

/** @param {import('./deviceState').DeviceStore} store */
export function createArchiveControls({ getState, setState }) {
    function updateArchive(changes) {
        setState({ archive: { ...getState().archive, ...changes } });
    }

    /** Replaces the archive, under a new `archiveId`, with the given samples or that many generated ones. */
    function replaceArchive(recordsOrCount, { firstIndex = 0 } = {}) {
        const archiveId = getState().archive.archiveId + 1;
        setState({ archive: createArchive(getState(), recordsOrCount, { archiveId, firstIndex }) });
    }

    return {
        replaceArchive,

        /** Returns every stored sample, oldest first. The first has the index `getState().archive.firstIndex`. */
        getArchiveRecords() {
            const { archive } = getState();
            return readRecords(archive, archive.firstIndex, getEndIndex(archive));
        },

        /** Appends the given samples, or that many generated ones. The archive never grows by itself. */
        appendRecords(recordsOrCount) {
            const { archive } = getState();
            const endIndex = getEndIndex(archive);
            const records = Array.isArray(recordsOrCount)
                ? recordsOrCount
                : generateNextRecords(getState(), recordsOrCount);
            updateArchive({
                recordCount: archive.recordCount + records.length,
                getRecord: (index) => (index < endIndex ? archive.getRecord(index) : records[index - endIndex]),
            });
        },

        /** Discards the `recordCount` oldest records, as the ring buffer does: `firstIndex` rises. */
        overwriteOldestRecords(recordCount) {
            const { archive } = getState();
            const count = Math.min(recordCount, archive.recordCount);
            updateArchive({ firstIndex: archive.firstIndex + count, recordCount: archive.recordCount - count });
        },

        /** Empties the archive and changes `archiveId`. Indexes are not reused. */
        eraseArchive: () => replaceArchive(0, { firstIndex: getEndIndex(getState().archive) }),

        /** Makes the archive count response hold `reportedRecordCount`; null restores the true count. */
        setReportedRecordCount: (reportedRecordCount) => setState({ reportedRecordCount }),

        /** Answers the page that holds the record `emptyPageIndex` with no samples; null ends that. */
        setEmptyPageIndex: (emptyPageIndex) => setState({ emptyPageIndex }),
    };
}
