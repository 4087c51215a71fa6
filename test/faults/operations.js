import * as fc from 'fast-check';

import {
    BUSY_TIMEOUT_MS,
    CONNECT_TIMEOUT_MS,
    FIRMWARE_BUSY_TIMEOUT_MS,
    REBOOT_DISCONNECT_DELAY_MS,
    REBOOT_TIMEOUT_MS,
    RECONNECT_TIMEOUT_MS,
} from './timeouts';
import { createSampleFirmware } from '../../dev/sampleFirmware';
import { FIRMWARE_CHUNK_LENGTH, MAX_PAGE_RECORD_COUNT } from '../../services/protocol/commands';
import { startConnection } from '../support/testEnvironment';

/**
 * @typedef {object} Operation
 * @property {object} parameters The arbitrary of each parameter.
 * @property {(parameters: object) => number} estimateEventCount Requests and storage events of a fault-free run.
 * @property {(app: object, parameters: object) => unknown} [prepare] Runs without faults, before `run`.
 * @property {(app: object, parameters: object) => Promise<string>} run Resolves with the name of the outcome.
 * @property {(app: object) => void} [cancel]
 * @property {number} [timeoutMs] Bounds the whole operation, whatever the link does.
 * @property {number} [maxPendingCount] How many of its requests can be pending at once; 1 by default.
 * @property {number} [waitMs] How long a fault-free run waits besides its events.
 * @property {number} [busyTimeoutMs] The sum of the busy timeouts that can expire before the operation ends.
 * @property {number} [reconnectTimeoutMs] How long the operation waits for a lost link.
 */

export const MAX_WINDOW_SIZE = 12;
const LIVE_READING_COUNT = 4;
const DOWNLOAD_STORAGE_EVENT_COUNT = 6;

const getLinkOutcome = ({ state, error }) => error?.code ?? (state === 'idle' ? 'cancelled' : null);

function watchLive({ live, connection }) {
    const readings = new Set([live.getState().reading]);
    return new Promise((resolve) => {
        const unsubscribers = [live, connection].map((store) => store.subscribe(resolveIfEnded));

        function resolveIfEnded() {
            const { reading, error, isPaused } = live.getState();
            readings.add(reading);
            const failure = getLinkOutcome(connection.getState()) ?? error?.code ?? (isPaused ? 'cancelled' : null);
            if (failure || readings.size > LIVE_READING_COUNT) {
                unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
                resolve(failure ?? 'ok');
            }
        }

        resolveIfEnded();
    });
}

async function writeConfig({ configDraft, configWrite }, { fields }) {
    // `editField` refuses a technician, who would then never reach the guards of the write.
    const entries = Object.entries(fields).map(([field, value]) => [field, { text: String(value) }]);
    configDraft.setState({ entries: Object.fromEntries(entries) });
    configWrite.getState().dismissOutcome();
    await configWrite.getState().reviewDraft();
    await configWrite.getState().confirmWrite();
    const { stage, outcome } = configWrite.getState();
    if (stage !== 'finished') {
        return 'review_ended';
    }
    return outcome.error?.code ?? outcome.changes.find(({ result }) => result !== 'ok')?.result ?? 'ok';
}

/** @type {Record<string, Operation>} */
export const OPERATIONS = {
    connect: {
        parameters: {},
        estimateEventCount: () => 5,
        timeoutMs: CONNECT_TIMEOUT_MS,
        async run(app) {
            await startConnection(app, app.device);
            return getLinkOutcome(app.connection.getState()) ?? 'ok';
        },
        cancel: ({ connection }) => connection.getState().disconnectDevice(),
    },
    live: {
        parameters: {},
        estimateEventCount: () => LIVE_READING_COUNT + 2,
        waitMs: LIVE_READING_COUNT * 1000,
        busyTimeoutMs: BUSY_TIMEOUT_MS,
        reconnectTimeoutMs: RECONNECT_TIMEOUT_MS,
        run: watchLive,
        cancel: ({ live }) => live.getState().setPaused(true),
    },
    download: {
        maxPendingCount: MAX_WINDOW_SIZE,
        // The second range crosses the boundary of a stored chunk.
        parameters: {
            recordCount: fc.oneof(
                { arbitrary: fc.integer({ min: 1, max: 400 }), weight: 5 },
                fc.integer({ min: 900, max: 1300 }),
            ),
        },
        estimateEventCount: ({ recordCount }) => recordCount / MAX_PAGE_RECORD_COUNT + DOWNLOAD_STORAGE_EVENT_COUNT,
        busyTimeoutMs: BUSY_TIMEOUT_MS,
        reconnectTimeoutMs: RECONNECT_TIMEOUT_MS,
        prepare: ({ device }, { recordCount }) => device.appendRecords(recordCount),
        async run({ download }) {
            await download.getState().startDownload();
            const { outcome, error } = download.getState().result;
            return error?.code ?? (outcome === 'complete' ? 'ok' : outcome);
        },
        cancel: ({ download }) => download.getState().cancelDownload(),
    },
    configuration: {
        parameters: {
            fields: fc.record(
                {
                    measureIntervalS: fc.integer({ min: 2, max: 999 }),
                    interruptOnS: fc.integer({ min: 0, max: 60 }),
                    siteName: fc.constantFrom('Gebze KM 42', 'Hereke Vana 7'),
                },
                { requiredKeys: ['measureIntervalS'] },
            ),
        },
        estimateEventCount: () => 14,
        // The read-back follows a refused write too.
        busyTimeoutMs: 2 * BUSY_TIMEOUT_MS,
        run: writeConfig,
        cancel: ({ configWrite }) => configWrite.getState().cancelReview(),
    },
    clock: {
        parameters: { clockOffsetS: fc.constantFrom(-86_400, -300, -20, -4, 4, 20, 3600) },
        estimateEventCount: () => 11,
        waitMs: 1000,
        busyTimeoutMs: 2 * BUSY_TIMEOUT_MS,
        prepare: ({ device }, { clockOffsetS }) => device.setClockOffset(clockOffsetS),
        run: async ({ clock }) => ((await clock.getState().setToPhoneTime()) ? 'ok' : clock.getState().writeError.code),
    },
    firmware: {
        maxPendingCount: MAX_WINDOW_SIZE,
        // 2.3.1 is the device's initial version, so only the CRC distinguishes that image from the installed one.
        parameters: { version: fc.constantFrom('2.3.1', '2.4.0'), imageLength: fc.integer({ min: 1, max: 4000 }) },
        estimateEventCount: ({ imageLength }) => imageLength / FIRMWARE_CHUNK_LENGTH + 12,
        waitMs: REBOOT_DISCONNECT_DELAY_MS,
        busyTimeoutMs: FIRMWARE_BUSY_TIMEOUT_MS,
        reconnectTimeoutMs: REBOOT_TIMEOUT_MS,
        prepare({ files, firmware }, parameters) {
            firmware.getState().dismissJob();
            files.setNextPickedFile(createSampleFirmware(parameters));
            return firmware.getState().pickFile();
        },
        async run({ firmware }) {
            await firmware.getState().startUpdate({ isVersionConfirmed: true });
            const { job, fileError } = firmware.getState();
            return job ? (job.error?.code ?? 'ok') : (fileError?.code ?? 'not_started');
        },
        cancel: ({ firmware }) => firmware.getState().cancelUpdate(),
    },
};
