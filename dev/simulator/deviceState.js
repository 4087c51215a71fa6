import { createStore } from 'zustand/vanilla';

import { encodeAscii } from '../../services/protocol/bytes';
import { PROTOCOL_VERSION } from '../../services/protocol/commands';
import { calculateCrc32 } from '../../services/protocol/firmwareFile';
import { createArchive } from './archive';
import { NO_FAULTS } from './faults';
import { generateBytes } from './random';

const DEVICE_KEY_LENGTH = 32;

const DEFAULT_CONFIG = {
    measureIntervalS: 30,
    archiveIntervalMin: 15,
    onMinMv: -1600,
    onMaxMv: -950,
    offMinMv: -1200,
    offMaxMv: -850,
    acMaxV: 15,
    interruptOnS: 12,
    interruptOffS: 3,
    siteName: '',
};

const DEFAULT_STATE = {
    protocolVersion: PROTOCOL_VERSION,
    model: 'CP-100',
    firmwareVersion: '2.3.1',
    imageCrc32: 0xcbf43926,
    windowSize: 12,
    rssi: -60,
    isPoweredOn: true,
    isRebooting: false,
    isInPairingMode: true,
    rebootDurationMs: 4000,
    batteryPct: 86,
    clockOffsetS: 0,
    utcOffsetMinutes: 180,
    meanValues: { onMv: -1371, offMv: -1018, outV: 12.45, outA: 3.82, acV: 1.65, tempC: 18 },
    liveOverrides: {},
    /** @type {import('./archive').ArchiveEvent[]} */
    archiveEvents: [],
    /** @type {{ dropLink: (code: string) => void }[]} */
    connections: [],
    /** The number of connections so far, open or closed. */
    totalConnectionCount: 0,
    isHighPriority: false,
    ...NO_FAULTS,
};

/**
 * @typedef {typeof DEFAULT_STATE & { serial: string, bleId: string, seed: number, deviceKey: Uint8Array,
 *     config: typeof DEFAULT_CONFIG, archive: import('./archive').Archive }} DeviceState
 * @typedef {Partial<DeviceState> & { serial: string, recordCount?: number }} DeviceDefinition `config` may be partial.
 * @typedef {import('zustand/vanilla').StoreApi<DeviceState>} DeviceStore
 */

/**
 * @param {DeviceDefinition} definition
 * @returns {DeviceStore}
 */
export function createDeviceStore({ recordCount = 250, config, ...overrides }) {
    const seed = calculateCrc32(encodeAscii(overrides.serial));
    const state = {
        ...DEFAULT_STATE,
        bleId: `simulator-${seed.toString(16)}`,
        seed,
        deviceKey: generateBytes(seed, DEVICE_KEY_LENGTH),
        config: { ...DEFAULT_CONFIG, ...config },
        ...overrides,
    };
    return createStore(() => ({
        ...state,
        archive: createArchive(state, recordCount, { archiveId: 1, firstIndex: 0 }),
    }));
}
