import { concatBytes, createView } from './bytes';
import { FIRMWARE_CHUNK_LENGTH, HANDSHAKE_STEP, MAX_PAGE_RECORD_COUNT } from './commands';
import { ProtocolError } from './protocolError';

export const MAX_UINT32 = 0xffffffff;

/** The request payload of a command that has no parameters. */
export const EMPTY_PAYLOAD = new Uint8Array(0);

// A DataView would silently wrap or truncate a value that fails this check.
function assertInteger(name, value, minimum, maximum) {
    if (!Number.isInteger(value) || value < minimum || value > maximum) {
        throw new ProtocolError('out_of_range', `${name} ${value} is not an integer in [${minimum}, ${maximum}]`);
    }
}

/** Returns `length` bytes that start with the u32 `firstField`. */
function createPayload(length, firstField) {
    const payload = new Uint8Array(length);
    createView(payload).setUint32(0, firstField, true);
    return payload;
}

export function encodeInfoRequest() {
    return Uint8Array.of(HANDSHAKE_STEP.INFO);
}

export function encodeProvisionRequest() {
    return Uint8Array.of(HANDSHAKE_STEP.PROVISION);
}

export function encodeAuthenticateRequest(phoneNonce, phoneProof) {
    return concatBytes([[HANDSHAKE_STEP.AUTHENTICATE], phoneNonce, phoneProof]);
}

export function encodeArchivePageRequest(offset, count) {
    assertInteger('offset', offset, 0, MAX_UINT32);
    assertInteger('count', count, 1, MAX_PAGE_RECORD_COUNT);
    const payload = createPayload(5, offset);
    payload[4] = count;
    return payload;
}

export function encodeClockSetRequest({ unixSeconds, utcOffsetMinutes }) {
    assertInteger('unixSeconds', unixSeconds, 0, MAX_UINT32);
    assertInteger('utcOffsetMinutes', utcOffsetMinutes, -0x8000, 0x7fff);
    const payload = createPayload(6, unixSeconds);
    createView(payload).setInt16(4, utcOffsetMinutes, true);
    return payload;
}

/** Encodes the chunk of `image` that starts at `offset`. The last chunk is padded with 0xFF. */
export function encodeFirmwareChunkRequest(image, offset) {
    assertInteger('offset', offset, 0, image.length - 1);
    const chunk = image.subarray(offset, offset + FIRMWARE_CHUNK_LENGTH);
    const payload = createPayload(4 + FIRMWARE_CHUNK_LENGTH, offset);
    payload.set(chunk, 4);
    return payload.fill(0xff, 4 + chunk.length);
}

export function encodeFirmwareFinishRequest(imageCrc32) {
    assertInteger('imageCrc32', imageCrc32, 0, MAX_UINT32);
    return createPayload(4, imageCrc32);
}
