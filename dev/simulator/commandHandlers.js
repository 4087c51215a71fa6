import { createView } from '../../services/protocol/bytes';
import {
    COMMAND,
    FIRMWARE_CHUNK_LENGTH,
    HANDSHAKE_STEP,
    MAX_PAGE_RECORD_COUNT,
    STATUS,
} from '../../services/protocol/commands';
import { CONFIG_TLVS, decodeConfigTlvs, encodeConfigTlvs } from '../../services/protocol/configTlv';
import { calculateCrc32, decodeFirmwareHeader, FIRMWARE_HEADER_LENGTH } from '../../services/protocol/firmwareFile';
import { calculateProof, isProofValid, NONCE_LENGTH, PROOF_DIRECTION } from '../../services/protocol/proof';
import { ProtocolError } from '../../services/protocol/protocolError';
import { getEndIndex, readRecords } from './archive';
import { findRejectedField } from './configValidation';
import { encodeArchiveCount, encodeArchivePage, encodeClock, encodeInfo, encodeLiveReading } from './deviceCodecs';
import { flipBit, takeFault } from './faults';
import { generateLiveReading, getDeviceUnixSeconds } from './measurements';

/**
 * @typedef {object} Session The device's state for one connection.
 * @property {import('./simulatedDevice').SimulatedDevice} device
 * @property {Uint8Array} deviceNonce
 * @property {boolean} isAuthenticated
 * @property {?{ header: object, image: Uint8Array, receivedOffsets: Set<number> }} transfer
 * @property {?object} verifiedHeader The header of the image to install when the connection ends.
 *
 * @typedef {object} CommandResult
 * @property {number} [status] Absent when the device sends no response.
 * @property {ArrayLike<number>} [body] The bytes after the status and the correlation field.
 * @property {boolean} [endsConnection]
 */

const MIN_FIRMWARE_BATTERY_PCT = 30;

const REJECTED = { status: STATUS.REJECTED };
const OUT_OF_RANGE = { status: STATUS.OUT_OF_RANGE };
const LINK_DROPPED = { endsConnection: true };

const createSuccess = (body) => ({ status: STATUS.OK, body });
const isInRange = (value, start, length) => value !== null && value >= start && value < start + length;

function rejectField(field) {
    return { ...OUT_OF_RANGE, body: [CONFIG_TLVS.find((tlv) => tlv.field === field).tag] };
}

function authenticatePhone(payload, { deviceKey, serial, hasWrongProof }, session) {
    const phoneNonce = payload.subarray(1, 1 + NONCE_LENGTH);
    const challenge = { deviceKey, serial, deviceNonce: session.deviceNonce, phoneNonce };
    session.isAuthenticated = isProofValid(payload.subarray(1 + NONCE_LENGTH), PROOF_DIRECTION.PHONE, challenge);
    if (!session.isAuthenticated) {
        return REJECTED;
    }
    const deviceProof = calculateProof(PROOF_DIRECTION.DEVICE, challenge);
    return createSuccess(hasWrongProof ? flipBit(deviceProof, 0) : deviceProof);
}

function handleHandshake(payload, state, session) {
    switch (payload[0]) {
        case HANDSHAKE_STEP.INFO:
            return createSuccess(encodeInfo(state, session.deviceNonce));
        case HANDSHAKE_STEP.PROVISION:
            return state.isInPairingMode ? createSuccess(state.deviceKey) : REJECTED;
        case HANDSHAKE_STEP.AUTHENTICATE:
            return authenticatePhone(payload, state, session);
        default:
            return REJECTED;
    }
}

function readLiveReading(_payload, state) {
    return createSuccess(encodeLiveReading(generateLiveReading(state)));
}

function readArchiveCount(_payload, { archive, reportedRecordCount }) {
    return createSuccess(encodeArchiveCount({ ...archive, recordCount: reportedRecordCount ?? archive.recordCount }));
}

function readArchivePage(payload, { archive, dropLinkRecordIndex, emptyPageIndex }, { device }) {
    const offset = createView(payload).getUint32(0, true);
    const count = payload[4];
    if (!isInRange(offset, archive.firstIndex, archive.recordCount) || !isInRange(count, 1, MAX_PAGE_RECORD_COUNT)) {
        return OUT_OF_RANGE;
    }
    if (isInRange(dropLinkRecordIndex, offset, count)) {
        device.dropLinkAtRecord(null);
        return LINK_DROPPED;
    }
    const endIndex = isInRange(emptyPageIndex, offset, count) ? offset : Math.min(offset + count, getEndIndex(archive));
    return createSuccess(encodeArchivePage(readRecords(archive, offset, endIndex)));
}

function readConfig(_payload, { config }) {
    return createSuccess(encodeConfigTlvs(config));
}

function writeConfig(payload, { config, storedValueOverrides }, { device }) {
    const fields = decodeConfigTlvs(payload);
    const rejectedField = findRejectedField(config, fields);
    if (rejectedField) {
        return rejectField(rejectedField);
    }
    const entries = Object.entries(fields).map(([field, value]) => [field, storedValueOverrides[field] ?? value]);
    device.setConfig(Object.fromEntries(entries));
    return createSuccess();
}

function readClock(_payload, state) {
    const { utcOffsetMinutes } = state;
    return createSuccess(encodeClock({ unixSeconds: getDeviceUnixSeconds(state), utcOffsetMinutes }));
}

function setClock(payload, _state, { device }) {
    const view = createView(payload);
    device.setState({
        clockOffsetS: view.getUint32(0, true) - Math.floor(Date.now() / 1000),
        utcOffsetMinutes: view.getInt16(4, true),
    });
    return createSuccess();
}

function startFirmware(payload, { model, batteryPct }, session) {
    session.transfer = null;
    const header = decodeFirmwareHeader(payload);
    if (header.model !== model || batteryPct < MIN_FIRMWARE_BATTERY_PCT) {
        return REJECTED;
    }
    session.transfer = { header, image: new Uint8Array(header.imageLength), receivedOffsets: new Set() };
    return createSuccess();
}

function writeFirmwareChunk(payload, { dropLinkFirmwareOffset }, { device, transfer }) {
    if (!transfer) {
        return REJECTED;
    }
    const offset = createView(payload).getUint32(0, true);
    if (offset >= transfer.image.length || offset % FIRMWARE_CHUNK_LENGTH !== 0) {
        return OUT_OF_RANGE;
    }
    if (isInRange(dropLinkFirmwareOffset, offset, FIRMWARE_CHUNK_LENGTH)) {
        device.dropLinkAtFirmwareOffset(null);
        return LINK_DROPPED;
    }
    transfer.image.set(payload.subarray(4, 4 + transfer.image.length - offset), offset);
    transfer.receivedOffsets.add(offset);
    return createSuccess();
}

function finishFirmware(payload, _state, session) {
    if (!session.transfer) {
        return REJECTED;
    }
    const { header, image, receivedOffsets } = session.transfer;
    const isComplete = receivedOffsets.size === Math.ceil(image.length / FIRMWARE_CHUNK_LENGTH);
    const imageCrc32 = calculateCrc32(image);
    if (!isComplete || imageCrc32 !== header.imageCrc32 || imageCrc32 !== createView(payload).getUint32(0, true)) {
        return REJECTED;
    }
    session.verifiedHeader = header;
    return { status: STATUS.OK, endsConnection: true };
}

// A handler without `payloadLength` validates its own payload.
const HANDLERS = {
    [COMMAND.HANDSHAKE]: { handleRequest: handleHandshake },
    [COMMAND.LIVE_READING]: { handleRequest: readLiveReading, payloadLength: 0 },
    [COMMAND.ARCHIVE_COUNT]: { handleRequest: readArchiveCount, payloadLength: 0 },
    [COMMAND.ARCHIVE_PAGE]: { handleRequest: readArchivePage, payloadLength: 5 },
    [COMMAND.CONFIG_READ]: { handleRequest: readConfig, payloadLength: 0 },
    [COMMAND.CONFIG_WRITE]: { handleRequest: writeConfig },
    [COMMAND.CLOCK_READ]: { handleRequest: readClock, payloadLength: 0 },
    [COMMAND.CLOCK_SET]: { handleRequest: setClock, payloadLength: 6 },
    [COMMAND.FIRMWARE_START]: { handleRequest: startFirmware, payloadLength: FIRMWARE_HEADER_LENGTH },
    [COMMAND.FIRMWARE_CHUNK]: { handleRequest: writeFirmwareChunk, payloadLength: 4 + FIRMWARE_CHUNK_LENGTH },
    [COMMAND.FIRMWARE_FINISH]: { handleRequest: finishFirmware, payloadLength: 4 },
};

function createForcedResult({ status, field }, command, payload) {
    if (command !== COMMAND.CONFIG_WRITE || status !== STATUS.OUT_OF_RANGE) {
        return { status };
    }
    return field ? rejectField(field) : { status, body: payload.subarray(0, 1) };
}

/**
 * @param {Session} session
 * @returns {CommandResult}
 */
export function executeCommand(session, command, payload) {
    const statusFault = takeFault(session.device, 'status', command);
    if (statusFault) {
        return createForcedResult(statusFault, command, payload);
    }
    const { handleRequest, payloadLength = payload.length } = HANDLERS[command] ?? {};
    const isAllowed = session.isAuthenticated || command === COMMAND.HANDSHAKE;
    if (!handleRequest || !isAllowed || payload.length !== payloadLength) {
        return REJECTED;
    }
    try {
        return handleRequest(payload, session.device.getState(), session);
    } catch (error) {
        if (error instanceof ProtocolError) {
            return REJECTED;
        }
        throw error;
    }
}
