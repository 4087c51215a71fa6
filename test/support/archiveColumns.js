import { createSamples } from './archiveRecords';
import { createRecordColumns } from '../../features/archives/recordColumns';

export const FIRST_RECORD_MS = Date.parse('2027-01-08T00:00:00+03:00');
export const RECORD_INTERVAL_MS = 900_000;

/** Returns a protected record for each of `overrides`, whose optional `minute` counts from `FIRST_RECORD_MS`. */
export function createColumns(overrides, firstIndex = 0) {
    const samples = createSamples(overrides.length, (row) => {
        const { minute, ...values } = overrides[row];
        const offsetMs = minute === undefined ? row * RECORD_INTERVAL_MS : minute * 60_000;
        return { unixSeconds: (FIRST_RECORD_MS + offsetMs) / 1000, ...values };
    });
    return createRecordColumns(samples, firstIndex);
}

export const createOffColumns = (offValues) => createColumns(offValues.map((offMv) => ({ offMv })));

export const createTimedColumns = (minutes) => createColumns(minutes.map((minute) => ({ minute })));
