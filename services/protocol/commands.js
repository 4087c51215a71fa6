export const PROTOCOL_VERSION = 1;

export const COMMAND = {
    HANDSHAKE: 0x01,
    LIVE_READING: 0x10,
    ARCHIVE_COUNT: 0x20,
    ARCHIVE_PAGE: 0x21,
    CONFIG_READ: 0x30,
    CONFIG_WRITE: 0x31,
    CLOCK_READ: 0x40,
    CLOCK_SET: 0x41,
    FIRMWARE_START: 0x50,
    FIRMWARE_CHUNK: 0x51,
    FIRMWARE_FINISH: 0x52,
};

/** A response's command byte is the request's with this bit set. */
export const RESPONSE_FLAG = 0x80;

export const STATUS = { OK: 0x00, BAD_CRC: 0x01, REJECTED: 0x02, BUSY: 0x03, OUT_OF_RANGE: 0x04 };

export const HANDSHAKE_STEP = { INFO: 0, PROVISION: 1, AUTHENTICATE: 2 };

export const MAX_PAGE_RECORD_COUNT = 20;
export const FIRMWARE_CHUNK_LENGTH = 180;
export const MAX_WINDOW_SIZE = 16;

/** Returns whether several requests of `command` may be pending at once. */
export function isWindowedCommand(command) {
    return command === COMMAND.ARCHIVE_PAGE || command === COMMAND.FIRMWARE_CHUNK;
}

export function isFirmwareCommand(command) {
    return command >= COMMAND.FIRMWARE_START && command <= COMMAND.FIRMWARE_FINISH;
}

/** Returns the byte length of the field that starts a request and that its response repeats after the status. */
export function getCorrelationLength(command) {
    if (isWindowedCommand(command)) {
        return 4;
    }
    return command === COMMAND.HANDSHAKE ? 1 : 0;
}

/** Returns the correlation field at `offset`: 0 when `command` has none, and NaN when `payload` is too short. */
export function readCorrelation(command, payload, offset) {
    let correlation = 0;
    for (let index = offset + getCorrelationLength(command) - 1; index >= offset; index -= 1) {
        correlation = correlation * 256 + payload[index];
    }
    return correlation;
}
