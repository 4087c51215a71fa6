// Each decoder takes a whole response payload, whose byte 0 is the status.

import { createView, decodeAscii, isPrintableAscii } from './bytes';
import { PROTOCOL_VERSION } from './commands';
import { CONFIG_TLVS, decodeConfigTlvs, findConfigTlv } from './configTlv';
import { ProtocolError } from './protocolError';
import { decodeMeasurement, decodeSample, SAMPLE_LENGTH } from './sample';

const PAGE_HEADER_LENGTH = 6;

function assertLength(payload, expectedLength) {
    if (payload.length !== expectedLength) {
        throw new ProtocolError('invalid_response', `payload length is ${payload.length}, expected ${expectedLength}`);
    }
}

export function decodeInfoResponse(payload) {
    // Another protocol version may have another length, so the version is checked first.
    const protocolVersion = payload[2];
    if (payload.length > 2 && protocolVersion !== PROTOCOL_VERSION) {
        throw new ProtocolError('unsupported_protocol', `protocolVersion ${protocolVersion} is not supported`);
    }
    assertLength(payload, 51);
    const serial = decodeAscii(payload.subarray(3, 15));
    if (serial === '' || !isPrintableAscii(serial)) {
        throw new ProtocolError('invalid_response', 'serial is empty or not printable ASCII');
    }
    return {
        serial,
        model: decodeAscii(payload.subarray(15, 27)),
        firmwareVersion: payload.subarray(27, 30).join('.'),
        imageCrc32: createView(payload).getUint32(30, true),
        windowSize: payload[34],
        deviceNonce: payload.slice(35),
    };
}

/** Returns the device key. */
export function decodeProvisionResponse(payload) {
    assertLength(payload, 34);
    return payload.slice(2);
}

/** Returns the device's proof. */
export function decodeAuthenticateResponse(payload) {
    assertLength(payload, 34);
    return payload.slice(2);
}

export function decodeLiveReadingResponse(payload) {
    assertLength(payload, 19);
    const view = createView(payload);
    return {
        ...decodeSample(view, 1),
        batteryPct: payload[15],
        tempC: decodeMeasurement(view, 16, 10),
        alarmFlags: payload[18],
    };
}

export function decodeArchiveCountResponse(payload) {
    assertLength(payload, 13);
    const view = createView(payload);
    return {
        recordCount: view.getUint32(1, true),
        firstIndex: view.getUint32(5, true),
        archiveId: view.getUint32(9, true),
    };
}

/** @returns {import('./sample').Sample[]} */
export function decodeArchivePageResponse(payload) {
    const sampleCount = payload[5] ?? 0;
    assertLength(payload, PAGE_HEADER_LENGTH + sampleCount * SAMPLE_LENGTH);
    const view = createView(payload);
    const samples = [];
    for (let index = 0; index < sampleCount; index += 1) {
        samples.push(decodeSample(view, PAGE_HEADER_LENGTH + index * SAMPLE_LENGTH));
    }
    return samples;
}

/** @returns {import('./configTlv').DeviceConfig} */
export function decodeConfigReadResponse(payload) {
    const config = decodeConfigTlvs(payload.subarray(1));
    const missingTlv = CONFIG_TLVS.find(({ field }) => !(field in config));
    if (missingTlv) {
        throw new ProtocolError('invalid_response', `configuration has no ${missingTlv.field}`);
    }
    return config;
}

/** Returns the field that a config write response with status 0x04 names, or null for an unknown tag. */
export function decodeRejectedConfigField(payload) {
    return findConfigTlv(payload[1])?.field ?? null;
}

export function decodeClockReadResponse(payload) {
    assertLength(payload, 7);
    const view = createView(payload);
    return { unixSeconds: view.getUint32(1, true), utcOffsetMinutes: view.getInt16(5, true) };
}
