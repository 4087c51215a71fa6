import * as fc from 'fast-check';

import { BUSY_RESEND_DELAY_MS, BUSY_TIMEOUT_MS, REQUEST_TIMEOUT_MS, RESPONSE_TIMEOUT_MS } from './timeouts';
import { STATUS } from '../../services/protocol/commands';

/**
 * A fault without a `durationMs` or a finite `count` lasts until the operation ends.
 *
 * @typedef {object} Fault
 * @property {object} [parameters] The arbitrary of each parameter.
 * @property {number} [weight] Its relative frequency; 3 by default.
 * @property {string[]} [operationNames] The operations that it applies to; all by default.
 * @property {(context: FaultContext, parameters: object) => void} inject
 * @property {(operation: import('./operations').Operation, parameters: object) => number} [getMaxDelayMs] How much
 *     longer the timeouts allow the operation to take.
 *
 * @typedef {{ app: object, appProcess: object, operation: object, fakeClock: object, scheduleAction: Function }} FaultContext
 */

// The longest exchange on the slowest link profile, with a margin.
export const MAX_EXCHANGE_MS = 300;
// Each connection reads the configuration and the clock, and an operation's requests can queue behind both.
const INITIAL_READ_COUNT = 2;

const countArbitrary = fc.constantFrom(1, 1, 1, 2, 2, 3, Infinity);

const getRecoveryMs = ({ reconnectTimeoutMs = 0 }) => reconnectTimeoutMs;
// Pending requests time out one after another, so the timeouts of a window add up.
const getWindowTimeoutMs = ({ maxPendingCount = 1 }) => maxPendingCount * REQUEST_TIMEOUT_MS;
const getLinkFailureMs = (operation) => getWindowTimeoutMs(operation) + RESPONSE_TIMEOUT_MS + getRecoveryMs(operation);

function getResendDelayMs(operation, { count }) {
    return count < 3 ? count * (RESPONSE_TIMEOUT_MS + MAX_EXCHANGE_MS) : getLinkFailureMs(operation);
}

/** @type {Record<string, Fault>} */
export const FAULTS = {
    lostResponse: {
        parameters: { count: countArbitrary },
        inject: ({ app }, { count }) => app.device.dropNextResponse({ count }),
        getMaxDelayMs: getResendDelayMs,
    },
    corruptResponse: {
        parameters: { count: countArbitrary },
        inject: ({ app }, { count }) => app.device.corruptNextResponse({ count }),
        getMaxDelayMs: getResendDelayMs,
    },
    duplicatedResponse: {
        parameters: { count: countArbitrary },
        inject: ({ app }, { count }) => app.device.duplicateNextResponse({ count }),
    },
    lateResponse: {
        weight: 5,
        parameters: { latencyMs: fc.integer({ min: 200, max: 7000 }), count: fc.constantFrom(1, 1, 2, 8) },
        inject: ({ app }, { latencyMs, count }) => app.device.delayNextResponse(latencyMs, { count }),
        getMaxDelayMs: (_operation, { latencyMs, count }) => count * (latencyMs + MAX_EXCHANGE_MS),
    },
    /** Loses, corrupts and duplicates requests as well as responses. */
    noisyLink: {
        parameters: {
            lossRate: fc.constantFrom(0, 0.1, 0.3),
            corruptionRate: fc.constantFrom(0, 0.1, 0.3),
            duplicationRate: fc.constantFrom(0.1, 0.5),
            seed: fc.nat(),
            durationMs: fc.integer({ min: 500, max: 10_000 }),
        },
        inject({ app, scheduleAction }, { durationMs, ...rates }) {
            app.device.setFrameFaultRates(rates);
            scheduleAction(() => app.device.setFrameFaultRates({}), durationMs);
        },
        getMaxDelayMs: (operation, { durationMs }) => durationMs + getWindowTimeoutMs(operation),
    },
    stalledWrites: {
        weight: 1,
        inject: ({ app }) => app.device.setWritesStalled(true),
        getMaxDelayMs: getLinkFailureMs,
    },
    busyDevice: {
        parameters: { count: fc.constantFrom(1, 3, 15, 22, Infinity) },
        inject: ({ app }, { count }) => app.device.forceStatus(STATUS.BUSY, { count }),
        getMaxDelayMs: ({ busyTimeoutMs }, { count }) =>
            Math.min(
                count * (BUSY_RESEND_DELAY_MS + MAX_EXCHANGE_MS),
                busyTimeoutMs + INITIAL_READ_COUNT * BUSY_TIMEOUT_MS,
            ),
    },
    linkLoss: {
        parameters: { failedConnectCount: fc.constantFrom(0, 0, 1, 3) },
        inject({ app }, { failedConnectCount }) {
            app.device.failNextConnect({ count: failedConnectCount });
            app.device.dropLink();
        },
        getMaxDelayMs: getRecoveryMs,
    },
    powerLoss: {
        weight: 2,
        parameters: { durationMs: fc.constantFrom(1000, 12_000, 600_000) },
        inject({ app, scheduleAction }, { durationMs }) {
            app.device.powerOff();
            scheduleAction(app.device.powerOn, durationMs);
        },
        getMaxDelayMs: getRecoveryMs,
    },
    bluetoothOff: { weight: 1, inject: ({ app }) => app.simulator.setBluetoothState('bluetooth_off') },
    cancel: {
        operationNames: ['connect', 'live', 'download', 'configuration', 'firmware'],
        inject: ({ app, operation }) => operation.cancel(app),
    },
    disconnect: { weight: 2, inject: ({ app }) => app.connection.getState().disconnectDevice() },
    /** The app is inactive and keeps running. */
    background: {
        parameters: { durationMs: fc.constantFrom(100, 3000, 20_000, 60_000) },
        inject({ app, scheduleAction }, { durationMs }) {
            app.appState.setActive(false);
            scheduleAction(() => app.appState.setActive(true), durationMs);
        },
        getMaxDelayMs: (_operation, { durationMs }) => durationMs,
    },
    /** The wall clock advances while no timer fires and no frame moves. */
    suspension: {
        parameters: { durationMs: fc.constantFrom(3000, 60_000, 900_000) },
        inject({ app, fakeClock }, { durationMs }) {
            app.appState.setActive(false);
            fakeClock.setSystemTime(Date.now() + durationMs);
            app.appState.setActive(true);
        },
        getMaxDelayMs: () => RESPONSE_TIMEOUT_MS,
    },
    storageError: {
        parameters: { count: countArbitrary },
        inject: ({ appProcess }, { count }) => appProcess.failStorageCalls(count),
    },
    kill: { weight: 4, inject: ({ appProcess }) => appProcess.kill() },
    appendedRecords: {
        operationNames: ['download'],
        parameters: { recordCount: fc.integer({ min: 1, max: 60 }) },
        inject: ({ app }, { recordCount }) => app.device.appendRecords(recordCount),
    },
    overwrittenRecords: {
        weight: 6,
        operationNames: ['download'],
        parameters: { recordCount: fc.integer({ min: 1, max: 400 }) },
        inject: ({ app }, { recordCount }) => app.device.overwriteOldestRecords(recordCount),
    },
    erasedArchive: {
        weight: 5,
        operationNames: ['download'],
        parameters: { recordCount: fc.constantFrom(0, 1, 50) },
        inject({ app }, { recordCount }) {
            app.device.eraseArchive();
            app.device.appendRecords(recordCount);
        },
    },
    wrongStoredValue: {
        weight: 5,
        operationNames: ['configuration'],
        inject: ({ app }) => app.device.setStoredValueOverrides({ measureIntervalS: 1 }),
    },
    rejectedRequest: {
        weight: 5,
        operationNames: ['configuration', 'clock', 'firmware'],
        inject: ({ app }) => app.device.forceStatus(STATUS.REJECTED),
    },
    firmwareRollback: {
        weight: 5,
        operationNames: ['firmware'],
        inject: ({ app }) => app.device.setRebootOutcome('old_image'),
    },
};
