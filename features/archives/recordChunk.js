import { fromByteArray, toByteArray } from 'base64-js';

// A chunk is the base64 text of its columns in this order, in the phone's byte order, which is little-endian.
const CHUNK_COLUMNS = [
    ['unixSeconds', Uint32Array],
    ['onMv', Int16Array],
    ['offMv', Int16Array],
    ['outV', Int16Array],
    ['outA', Int16Array],
    ['acV', Int16Array],
];
const RECORD_BYTE_COUNT = 14;

/** Returns columns that are views of `bytes`. */
function createColumnViews(bytes) {
    const columns = { length: bytes.length / RECORD_BYTE_COUNT };
    let byteOffset = 0;
    for (const [field, ColumnArray] of CHUNK_COLUMNS) {
        columns[field] = new ColumnArray(bytes.buffer, byteOffset, columns.length);
        byteOffset += columns[field].byteLength;
    }
    return columns;
}

/** Copies the records whose indexes lie in both `source` and `target`. */
export function copyRecords(source, target) {
    const startIndex = Math.max(source.firstIndex, target.firstIndex);
    const endIndex = Math.min(source.firstIndex + source.length, target.firstIndex + target.length);
    if (startIndex >= endIndex) {
        return;
    }
    for (const [field] of CHUNK_COLUMNS) {
        const values = source[field].subarray(startIndex - source.firstIndex, endIndex - source.firstIndex);
        target[field].set(values, startIndex - target.firstIndex);
    }
}

/** Encodes the records `[startIndex, endIndex)`, which the `RecordColumns` in `sources` hold between them. */
export function encodeChunk(sources, startIndex, endIndex) {
    const bytes = new Uint8Array((endIndex - startIndex) * RECORD_BYTE_COUNT);
    const chunk = { ...createColumnViews(bytes), firstIndex: startIndex };
    sources.forEach((source) => copyRecords(source, chunk));
    return fromByteArray(bytes);
}

/** Returns the records of a chunk that starts at `firstIndex`. Throws unless it holds at least `minRecordCount`. */
export function decodeChunk(text, firstIndex, minRecordCount) {
    const bytes = toByteArray(text);
    if (bytes.length % RECORD_BYTE_COUNT !== 0 || bytes.length < minRecordCount * RECORD_BYTE_COUNT) {
        throw new RangeError(`chunk length ${bytes.length} is invalid for ${minRecordCount} records`);
    }
    return { ...createColumnViews(bytes), firstIndex };
}

export function calculateEncodedLength(recordCount) {
    return Math.ceil((recordCount * RECORD_BYTE_COUNT) / 3) * 4;
}
