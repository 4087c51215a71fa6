// The device's side of the protocol. Each encoder returns the bytes that follow the status and the correlation field.

import { concatBytes, createView, encodeAscii } from '../../services/protocol/bytes';
import { calculateCrc32, FIRMWARE_HEADER_VERSION, FIRMWARE_SIGNATURE } from '../../services/protocol/firmwareFile';
import { SERIAL_LENGTH } from '../../services/protocol/proof';
import { NOT_MEASURED, SAMPLE_LENGTH } from '../../services/protocol/sample';

const MODEL_LENGTH = 12;
const MAX_INT16 = 0x7fff;

const encodeInt16 = (value) => Uint8Array.of(value, value >> 8);
const encodeUint32 = (value) => Uint8Array.of(value, value >> 8, value >> 16, value >> 24);
const encodeVersion = (version) => version.split('.').map(Number);

/** Returns the wire value of a measurement, which saturates like a sensor's. */
function scaleMeasurement(value, scale) {
    return value === null ? NOT_MEASURED : Math.max(-MAX_INT16, Math.min(Math.round(value * scale), MAX_INT16));
}

function writeSample(view, offset, sample) {
    view.setUint32(offset, sample.unixSeconds, true);
    view.setInt16(offset + 4, scaleMeasurement(sample.onMv, 1), true);
    view.setInt16(offset + 6, scaleMeasurement(sample.offMv, 1), true);
    view.setInt16(offset + 8, scaleMeasurement(sample.outV, 100), true);
    view.setInt16(offset + 10, scaleMeasurement(sample.outA, 100), true);
    view.setInt16(offset + 12, scaleMeasurement(sample.acV, 100), true);
}

export function encodeManufacturerData(serial) {
    return concatBytes([[0xff, 0xff], encodeAscii(serial)]);
}

export function encodeInfo({ protocolVersion, serial, model, firmwareVersion, imageCrc32, windowSize }, deviceNonce) {
    return concatBytes([
        [protocolVersion],
        encodeAscii(serial, SERIAL_LENGTH),
        encodeAscii(model, MODEL_LENGTH),
        encodeVersion(firmwareVersion),
        encodeUint32(imageCrc32),
        [windowSize],
        deviceNonce,
    ]);
}

export function encodeLiveReading(reading) {
    const sampleBytes = new Uint8Array(SAMPLE_LENGTH);
    writeSample(createView(sampleBytes), 0, reading);
    const temperatureBytes = encodeInt16(scaleMeasurement(reading.tempC, 10));
    return concatBytes([sampleBytes, [reading.batteryPct], temperatureBytes, [reading.alarmFlags]]);
}

export function encodeArchiveCount({ recordCount, firstIndex, archiveId }) {
    return concatBytes([recordCount, firstIndex, archiveId].map(encodeUint32));
}

export function encodeArchivePage(samples) {
    const bytes = new Uint8Array(1 + samples.length * SAMPLE_LENGTH);
    const view = createView(bytes);
    bytes[0] = samples.length;
    samples.forEach((sample, index) => writeSample(view, 1 + index * SAMPLE_LENGTH, sample));
    return bytes;
}

export function encodeClock({ unixSeconds, utcOffsetMinutes }) {
    return concatBytes([encodeUint32(unixSeconds), encodeInt16(utcOffsetMinutes)]);
}

/** Returns a valid firmware file that holds `image`. */
export function encodeFirmwareFile({ model, version, image }) {
    const headerFields = concatBytes([
        encodeAscii(FIRMWARE_SIGNATURE),
        [FIRMWARE_HEADER_VERSION],
        encodeAscii(model, MODEL_LENGTH),
        encodeVersion(version),
        encodeUint32(image.length),
        encodeUint32(calculateCrc32(image)),
    ]);
    return concatBytes([headerFields, encodeUint32(calculateCrc32(headerFields)), image]);
}
