import { addArchiveRange, extendArchiveExtremes, getLocalDay, mergeReadingSummaries, summarizeReading } from './visit';
import { getEndIndex } from '../archives/archiveSession';
import { calculateStatistics } from '../archives/session/statistics';

const READING_PUBLISH_INTERVAL_MS = 30_000;

function findChangedItems(items, previousItems) {
    const unchangedItems = new Set(previousItems);
    return items.filter((item) => !unchangedItems.has(item));
}

function upsertChange(changes, change) {
    return changes.some(({ id }) => id === change.id)
        ? changes.map((other) => (other.id === change.id ? change : other))
        : [...changes, change];
}

/**
 * Turns the other stores' events into calls of `updateVisit({ device, user, timeMs }, getFields)`, where `getFields`
 * maps the visit to its changed fields.
 */
export function createVisitRecorder(dependencies, updateVisit) {
    const { auth, connection, live, clock, archives, changeLog, criteria, showError } = dependencies;
    // These two outlast the link, because a download or a firmware update can end after it.
    let device = null;
    let user = null;
    let latestDriftS = null;
    let pendingSummary = null;
    let publishedAtMs = null;

    const recordEvent = (timeMs, getFields) => updateVisit({ device, user, timeMs }, getFields);

    function recordDevice(connectedDevice) {
        if (!connectedDevice) {
            latestDriftS = null;
            return;
        }
        device = connectedDevice;
        user = auth.getState().user;
        const { name, model, firmwareVersion } = device;
        recordEvent(Date.now(), (visit) => ({ siteName: name ?? visit.siteName, model, firmwareVersion }));
    }

    function publishPendingReadings() {
        if (!pendingSummary) {
            return;
        }
        const summary = pendingSummary;
        pendingSummary = null;
        publishedAtMs = summary.lastReading.receivedAtMs;
        recordEvent(publishedAtMs, (visit) => ({
            ...mergeReadingSummaries(visit, summary),
            // A visit that starts during a connection, at midnight or after Clear, gets no clock read of its own.
            ...(visit.clockDriftS === null && { clockDriftS: latestDriftS, lastClockDriftS: latestDriftS }),
        }));
    }

    /** Publishes the first reading of a day or of a polling run at once, and later ones at an interval. */
    function recordReading(reading) {
        const isFirst = publishedAtMs === null || getLocalDay(publishedAtMs) !== getLocalDay(reading.receivedAtMs);
        if (isFirst) {
            publishPendingReadings();
        }
        const summary = summarizeReading(reading, criteria.getState().criteria);
        pendingSummary = pendingSummary ? mergeReadingSummaries(pendingSummary, summary) : summary;
        if (isFirst || Math.abs(reading.receivedAtMs - publishedAtMs) >= READING_PUBLISH_INTERVAL_MS) {
            publishPendingReadings();
        }
    }

    function endPollingRun() {
        publishPendingReadings();
        publishedAtMs = null;
    }

    function recordDrift({ driftS }) {
        latestDriftS = driftS;
        recordEvent(Date.now(), (visit) => ({ clockDriftS: visit.clockDriftS ?? driftS, lastClockDriftS: driftS }));
    }

    /** Before the first connection, the stores change only by loading what earlier visits recorded. */
    function findDeviceEvents(items, previousItems) {
        return findChangedItems(items, previousItems).filter(({ deviceSerial }) => deviceSerial === device?.serial);
    }

    async function recordDownload(range, remainingRecordCount) {
        const event = { device, user, timeMs: Date.now() };
        updateVisit(event, (visit) => ({
            archiveRanges: addArchiveRange(visit.archiveRanges, range),
            remainingRecordCount,
        }));
        const statistics = calculateStatistics(await archives.getState().loadRecords(range.sessionId, range));
        updateVisit(event, (visit) => ({ archiveExtremes: extendArchiveExtremes(visit.archiveExtremes, statistics) }));
    }

    function recordDownloads(sessions, previousSessions) {
        for (const session of findDeviceEvents(sessions, previousSessions)) {
            const previousSession = previousSessions.find(({ id }) => id === session.id);
            const range = {
                sessionId: session.id,
                startIndex: previousSession ? getEndIndex(previousSession) : session.firstIndex,
                endIndex: getEndIndex(session),
            };
            recordDownload(range, session.expectedRecordCount - session.recordCount).catch(showError);
        }
    }

    function recordChanges(changes, previousChanges) {
        for (const change of findDeviceEvents(changes, previousChanges)) {
            recordEvent(change.at, (visit) => ({ changes: upsertChange(visit.changes, change) }));
        }
    }

    connection.subscribe((state) => state.client && state.device, recordDevice);
    live.subscribe(
        (state) => state.reading,
        (reading) => reading && recordReading(reading),
    );
    // Polling stops on a disconnection, a sign-out, a pause, an operation and in the background.
    live.subscribe(
        (state) => state.isStale,
        (isStale) => isStale && endPollingRun(),
    );
    clock.subscribe(
        (state) => state.measurement,
        (measurement) => measurement && recordDrift(measurement),
    );
    archives.subscribe((state) => state.sessions, recordDownloads);
    changeLog.subscribe((state) => state.changes, recordChanges);

    return {
        publishPendingReadings,

        /** Makes the next reading the first of a new visit. */
        discardPendingReadings() {
            pendingSummary = null;
            publishedAtMs = null;
        },
    };
}
