import { FAULTS, MAX_EXCHANGE_MS } from './faults';
import { OPERATIONS } from './operations';
import { getEndIndex } from '../../dev/simulator/archive';
import { createArchiveRepository } from '../../features/archives/archiveRepository';
import { COMMAND, isFirmwareCommand, MAX_PAGE_RECORD_COUNT } from '../../services/protocol/commands';
import { createKeyValueStorage } from '../../services/storage/keyValueStorage';
import { listRecords } from '../support/archiveRecords';

const MAX_CLOCK_DRIFT_S = 2;

function failInvariant(message) {
    throw new Error(message);
}

function assertCount(description, count, expectedCount) {
    if (count !== expectedCount) {
        failInvariant(`${description} count is ${count} after the operation, expected ${expectedCount}`);
    }
}

/** Returns the time that a fault-free run may take, plus the delay that the timeouts allow for each injected fault. */
function calculateTimeBoundMs({ operationName, parameters }, injectedFaults, archive) {
    const operation = OPERATIONS[operationName];
    const addDelays = (baseMs, faults) =>
        faults.reduce(
            (sum, fault) => sum + (FAULTS[fault.name].getMaxDelayMs?.(operation, fault.parameters) ?? 0),
            baseMs,
        );
    if (operation.timeoutMs) {
        const backgroundFaults = injectedFaults.filter(({ name }) => name === 'background');
        return addDelays(operation.timeoutMs, backgroundFaults);
    }
    // A download also reads the records that earlier downloads left.
    const backlogCount = operationName === 'download' ? archive.recordCount - parameters.recordCount : 0;
    const eventCount = operation.estimateEventCount(parameters) + backlogCount / MAX_PAGE_RECORD_COUNT;
    return addDelays(eventCount * MAX_EXCHANGE_MS + (operation.waitMs ?? 0), injectedFaults);
}

/** `elapsedMs` excludes suspensions. `archive` is the device's at the start of the operation. */
export function assertWithinTimeBound({ step, injectedFaults, archive, elapsedMs }) {
    const boundMs = calculateTimeBoundMs(step, injectedFaults, archive);
    if (elapsedMs > boundMs) {
        failInvariant(`${step.operationName} ran for ${elapsedMs} ms, and its time bound is ${boundMs} ms`);
    }
}

export function assertNoLockRemains({ keepAwake, connection, device }) {
    assertCount('keep-awake lock', keepAwake.activeTags.size, 0);
    const { activeOperation } = connection.getState();
    if (activeOperation) {
        failInvariant(`activeOperation is still ${activeOperation} after the operation`);
    }
    if (device.getState().isHighPriority) {
        failInvariant('the connection is still at high priority after the operation');
    }
}

export function countResources({ simulator, appState }, fakeClock) {
    return {
        timer: fakeClock.countTimers(),
        'transport listener': simulator.getListenerCount(),
        'app state listener': appState.getListenerCount(),
        'open connection': simulator.getOpenConnectionCount(),
    };
}

/** Compares the `countResources` results of a disconnected app and of its launch. */
export function assertNoTimerOrListenerRemains(counts, launchCounts, { subscriptions }) {
    Object.keys(counts).forEach((name) => assertCount(name, counts[name], launchCounts[name]));
    for (const { storeName } of subscriptions) {
        failInvariant(`a listener of store ${storeName} remains after the operation`);
    }
}

async function readStoredSessions(asyncStorage) {
    const repository = createArchiveRepository(createKeyValueStorage(asyncStorage));
    const sessions = await repository.readSessions((error) => failInvariant(`session is unreadable: ${error.message}`));
    return { repository, sessions: sessions.sort((first, second) => first.firstIndex - second.firstIndex) };
}

/** Reads storage, not the stores. Sessions may be apart only by records that the device discarded. */
export async function assertStoredRecordsMatchDevice({ asyncStorage }, { archives, firstIndexes }) {
    const { repository, sessions } = await readStoredSessions(asyncStorage);
    let nextIndex = 0;
    for (const session of sessions) {
        const { firstIndex, archiveId } = session;
        if (firstIndex < nextIndex) {
            failInvariant(`duplicate: record ${firstIndex} is stored in two sessions`);
        }
        if (firstIndex > nextIndex && !firstIndexes.has(firstIndex)) {
            failInvariant(`gap: records [${nextIndex}, ${firstIndex}) were skipped while the device held some of them`);
        }
        nextIndex = getEndIndex(session);
        const archive = archives.get(archiveId);
        if (nextIndex > getEndIndex(archive)) {
            failInvariant(`a session ends at ${nextIndex}, but archive ${archiveId} ends at ${getEndIndex(archive)}`);
        }
        for (const record of listRecords(await repository.readRecords(session, firstIndex, nextIndex))) {
            const expected = archive.getRecord(record.index);
            for (const field in expected) {
                if (record[field] !== expected[field]) {
                    failInvariant(
                        `stored record ${record.index} has ${field} ${record[field]}, expected ${expected[field]}`,
                    );
                }
            }
        }
    }
}

/** Every record below `endIndex` that the device still holds must be stored. */
export async function assertStoredRecordsAreComplete({ asyncStorage, device }, endIndex) {
    const { sessions } = await readStoredSessions(asyncStorage);
    const missingIndex = sessions.reduce(
        (index, session) => (session.firstIndex <= index ? Math.max(index, getEndIndex(session)) : index),
        device.getState().archive.firstIndex,
    );
    if (missingIndex < endIndex) {
        failInvariant(`record ${missingIndex} is on the device, but is not stored after a complete download`);
    }
}

export function assertFaultFreeRunSucceeds(operationName, outcome) {
    if (outcome !== 'ok') {
        failInvariant(`a fault-free ${operationName} ended with ${outcome}, expected ok`);
    }
}

export function assertOkChangesAreOnDevice({ okChanges }) {
    for (const { change, deviceState } of okChanges.values()) {
        const { field, newValue } = change;
        const { config, clockOffsetS, firmwareVersion } = deviceState;
        const value = { ...config, clock: clockOffsetS, firmware: firmwareVersion }[field];
        if (field === 'clock' ? Math.abs(value) > MAX_CLOCK_DRIFT_S : String(value) !== newValue) {
            failInvariant(`the change of ${field} to ${newValue} is logged ok, but the device holds ${value}`);
        }
    }
}

export function assertDoneJobsRunTheirImage({ doneJobs }) {
    for (const { file, deviceState } of doneJobs.values()) {
        const expectedImage = `${file.version} (CRC ${file.imageCrc32})`;
        const image = `${deviceState.firmwareVersion} (CRC ${deviceState.imageCrc32})`;
        if (image !== expectedImage) {
            failInvariant(`the job for ${expectedImage} is marked done, but the device runs ${image}`);
        }
    }
}

const isWrite = ({ command }) =>
    command === COMMAND.CONFIG_WRITE || command === COMMAND.CLOCK_SET || isFirmwareCommand(command);

export function assertNoWriteBeforeAuthentication(commandLog) {
    const entry = commandLog.find((other) => isWrite(other) && !other.isAuthenticated);
    if (entry) {
        failInvariant(`write command 0x${entry.command.toString(16)} was sent before authentication`);
    }
}

export function assertNoWriteForTechnician(commandLog, role) {
    const entry = commandLog.find(isWrite);
    if (entry && role === 'technician') {
        failInvariant(`write command 0x${entry.command.toString(16)} was sent for a technician`);
    }
}

export function assertNoUnhandledRejection({ unhandledRejections }) {
    for (const reason of unhandledRejections) {
        failInvariant(`unhandled rejection: ${reason?.stack ?? reason}`);
    }
}

export function assertNoUnexpectedError({ unexpectedErrors }) {
    for (const description of unexpectedErrors) {
        failInvariant(`error with code unexpected: ${description}`);
    }
}
