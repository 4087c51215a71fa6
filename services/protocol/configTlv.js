import { concatBytes, decodeAscii, encodeAscii, isPrintableAscii } from './bytes';
import { ProtocolError } from './protocolError';

/**
 * @typedef {object} DeviceConfig
 * @property {number} measureIntervalS
 * @property {number} archiveIntervalMin
 * @property {number} onMinMv
 * @property {number} onMaxMv
 * @property {number} offMinMv
 * @property {number} offMaxMv
 * @property {number} acMaxV
 * @property {number} interruptOnS
 * @property {number} interruptOffS
 * @property {string} siteName
 */

export const MAX_SITE_NAME_LENGTH = 20;

function createNumberType({ length, isSigned = false, scale = 1 }) {
    const valueCount = 256 ** length;
    const minimum = isSigned ? -valueCount / 2 : 0;
    const maximum = minimum + valueCount - 1;
    const scaleValue = (value) => Math.round(value * scale);
    return {
        canEncode: (value) => Number.isFinite(value) && scaleValue(value) >= minimum && scaleValue(value) <= maximum,
        encodeValue: (value) => Uint8Array.from({ length }, (_, index) => scaleValue(value) >> (8 * index)),
        canDecode: (bytes) => bytes.length === length,
        decodeValue(bytes) {
            const unsignedValue = bytes.reduceRight((sum, byte) => sum * 256 + byte, 0);
            return (unsignedValue > maximum ? unsignedValue - valueCount : unsignedValue) / scale;
        },
    };
}

const UINT8 = createNumberType({ length: 1 });
const UINT16 = createNumberType({ length: 2 });
const INT16 = createNumberType({ length: 2, isSigned: true });
const UINT16_HUNDREDTHS = createNumberType({ length: 2, scale: 100 });
const TEXT = {
    canEncode: (value) => typeof value === 'string' && value.length <= MAX_SITE_NAME_LENGTH && isPrintableAscii(value),
    encodeValue: encodeAscii,
    canDecode: (bytes) => bytes.length <= MAX_SITE_NAME_LENGTH,
    decodeValue: decodeAscii,
};

export const CONFIG_TLVS = [
    { tag: 1, field: 'measureIntervalS', type: UINT16 },
    { tag: 2, field: 'archiveIntervalMin', type: UINT16 },
    { tag: 3, field: 'onMinMv', type: INT16 },
    { tag: 4, field: 'onMaxMv', type: INT16 },
    { tag: 5, field: 'offMinMv', type: INT16 },
    { tag: 6, field: 'offMaxMv', type: INT16 },
    { tag: 7, field: 'acMaxV', type: UINT16_HUNDREDTHS },
    { tag: 8, field: 'interruptOnS', type: UINT8 },
    { tag: 9, field: 'interruptOffS', type: UINT8 },
    { tag: 10, field: 'siteName', type: TEXT },
];

export function findConfigTlv(tag) {
    return CONFIG_TLVS.find((tlv) => tlv.tag === tag);
}

/**
 * Encodes the configuration fields present in `fields`, in tag order. A value that its wire type cannot hold throws
 * `out_of_range` with `details.field`.
 *
 * @param {Partial<DeviceConfig>} fields
 */
export function encodeConfigTlvs(fields) {
    const parts = CONFIG_TLVS.filter(({ field }) => field in fields).flatMap(({ tag, field, type }) => {
        if (!type.canEncode(fields[field])) {
            throw new ProtocolError('out_of_range', `${field} does not fit its wire type`, { details: { field } });
        }
        const valueBytes = type.encodeValue(fields[field]);
        return [[tag, valueBytes.length], valueBytes];
    });
    return concatBytes(parts);
}

/**
 * Decodes a TLV sequence and skips unknown tags.
 *
 * @returns {Partial<DeviceConfig>}
 */
export function decodeConfigTlvs(bytes) {
    const fields = {};
    let offset = 0;
    while (offset < bytes.length) {
        const valueStart = offset + 2;
        const valueEnd = valueStart + bytes[offset + 1];
        if (valueStart > bytes.length || valueEnd > bytes.length) {
            throw new ProtocolError('invalid_response', `TLV at offset ${offset} is truncated`);
        }
        const tlv = findConfigTlv(bytes[offset]);
        if (tlv) {
            const valueBytes = bytes.subarray(valueStart, valueEnd);
            if (!tlv.type.canDecode(valueBytes) || tlv.field in fields) {
                throw new ProtocolError('invalid_response', `TLV tag ${tlv.tag} is repeated or has an invalid length`);
            }
            fields[tlv.field] = tlv.type.decodeValue(valueBytes);
        }
        offset = valueEnd;
    }
    return fields;
}
