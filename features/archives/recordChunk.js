import { fromByteArray } from 'base64-js';
import crc32 from 'crc/calculators/crc32';

import { createView } from '../../services/protocol/bytes';

// A chunk is the base64 text of a CRC32 and these columns, in the phone's byte order, which is little-endian.
const CHUNK_COLUMNS = [
    ['unixSeconds', Uint32Array],
    ['onMv', Int16Array],
    ['offMv', Int16Array],
    ['outV', Int16Array],
    ['outA', Int16Array],
    ['acV', Int16Array],
];
const RECORD_BYTE_COUNT = 14;
const CRC_BYTE_COUNT = 4;

const calculateByteCount = (recordCount) => CRC_BYTE_COUNT + recordCount * RECORD_BYTE_COUNT;
const calculateCrc = (bytes) => crc32(bytes.subarray(CRC_BYTE_COUNT)) >>> 0;

/** Without a JIT, the engine's `atob` and this loop take half the time of base64-js. */
function decodeBase64(text) {
    const characters = atob(text);
    const { length } = characters;
    const bytes = new Uint8Array(length);
    for (let index = 0; index < length; index += 1) {
        bytes[index] = characters.charCodeAt(index);
    }
    return bytes;
}

/** Returns columns that are views of `bytes`. */
function createColumnViews(bytes) {
    const columns = { length: (bytes.length - CRC_BYTE_COUNT) / RECORD_BYTE_COUNT };
    let byteOffset = CRC_BYTE_COUNT;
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
    const bytes = new Uint8Array(calculateByteCount(endIndex - startIndex));
    const chunk = { ...createColumnViews(bytes), firstIndex: startIndex };
    sources.forEach((source) => copyRecords(source, chunk));
    createView(bytes).setUint32(0, calculateCrc(bytes), true);
    return fromByteArray(bytes);
}

/** Returns the records of a chunk that starts at `firstIndex`. Throws unless `minRecordCount` are intact. */
export function decodeChunk(text, firstIndex, minRecordCount) {
    const bytes = decodeBase64(text);
    if (bytes.length < calculateByteCount(minRecordCount)) {
        throw new RangeError(`chunk length ${bytes.length} is too short for ${minRecordCount} records`);
    }
    if (createView(bytes).getUint32(0, true) !== calculateCrc(bytes)) {
        throw new Error(`CRC32 mismatch in the chunk at record index ${firstIndex}`);
    }
    return { ...createColumnViews(bytes), firstIndex };
}

export function calculateEncodedLength(recordCount) {
    return Math.ceil(calculateByteCount(recordCount) / 3) * 4;
}
