import { getRecord } from '../../features/archives/recordColumns';

const FIRST_UNIX_SECONDS = Date.parse('2026-12-01T00:00:00+03:00') / 1000;

/** Returns protected samples 15 minutes apart. `getOverrides(position)` replaces some of a sample's fields. */
export function createSamples(sampleCount, getOverrides = () => ({})) {
    return Array.from({ length: sampleCount }, (_, position) => ({
        unixSeconds: FIRST_UNIX_SECONDS + position * 900,
        onMv: -1350,
        offMv: -980,
        outV: 12.45,
        outA: 3.82,
        acV: 2.1,
        ...getOverrides(position),
    }));
}

export function listRecords(columns) {
    return Array.from({ length: columns.length }, (_, rowIndex) => getRecord(columns, rowIndex));
}

/** Returns the records that a simulated device holds, each with its `index`. */
export function getDeviceRecords(device) {
    const { firstIndex } = device.getState().archive;
    return device.getArchiveRecords().map((sample, position) => ({ index: firstIndex + position, ...sample }));
}
