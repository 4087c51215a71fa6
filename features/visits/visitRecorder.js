import { addArchiveRange, createVisitReading, getLocalDay } from './visit';
import { getEndIndex } from '../archives/archiveSession';

const READING_PUBLISH_INTERVAL_MS = 30_000;

const getMeasuredMaximum = (first, second) => (first === null || (second !== null && second > first) ? second : first);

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
export function createVisitRecorder({ auth, connection, live, clock, archives, changeLog, criteria }, updateVisit) {
    // These two outlast the link, because a download or a firmware update can end after it.
    let device = null;
    let user = null;
    let latestDriftS = null;
    let heldReading = null;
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

    function publishHeldReading() {
        if (!heldReading) {
            return;
        }
        const { reading, peakAcV, readingCriteria } = heldReading;
        heldReading = null;
        publishedAtMs = reading.receivedAtMs;
        recordEvent(reading.receivedAtMs, (visit) => ({
            firstReading: visit.firstReading ?? reading,
            lastReading: reading,
            peakAcV: getMeasuredMaximum(visit.peakAcV, peakAcV),
            criteria: readingCriteria,
            clockDriftS: visit.clockDriftS ?? latestDriftS,
        }));
    }

    /** Publishes the first reading of a day or of a polling run at once, and later ones at an interval. */
    function recordReading(reading) {
        const isFirst = publishedAtMs === null || getLocalDay(publishedAtMs) !== getLocalDay(reading.receivedAtMs);
        if (isFirst) {
            publishHeldReading();
        }
        heldReading = {
            reading: createVisitReading(reading),
            peakAcV: getMeasuredMaximum(heldReading?.peakAcV ?? null, reading.acV),
            readingCriteria: criteria.getState().criteria,
        };
        if (isFirst || Math.abs(reading.receivedAtMs - publishedAtMs) >= READING_PUBLISH_INTERVAL_MS) {
            publishHeldReading();
        }
    }

    function endPollingRun() {
        publishHeldReading();
        publishedAtMs = null;
    }

    function recordDrift({ driftS }) {
        latestDriftS = driftS;
        recordEvent(Date.now(), (visit) => ({ clockDriftS: visit.clockDriftS ?? driftS }));
    }

    /** Before the first connection, the stores change only by loading what earlier visits recorded. */
    function findDeviceEvents(items, previousItems) {
        return findChangedItems(items, previousItems).filter(({ deviceSerial }) => deviceSerial === device?.serial);
    }

    function recordDownloads(sessions, previousSessions) {
        for (const session of findDeviceEvents(sessions, previousSessions)) {
            const previousSession = previousSessions.find(({ id }) => id === session.id);
            const range = {
                sessionId: session.id,
                startIndex: previousSession ? getEndIndex(previousSession) : session.firstIndex,
                endIndex: getEndIndex(session),
            };
            recordEvent(Date.now(), (visit) => ({ archiveRanges: addArchiveRange(visit.archiveRanges, range) }));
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
        publishHeldReading,

        /** Makes the next reading the first of a new visit. */
        discardHeldReading() {
            heldReading = null;
            publishedAtMs = null;
        },
    };
}
