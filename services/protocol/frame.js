import calculateCrc16 from 'crc/calculators/crc16ccitt';

import { createDeadlineTimer } from '../../utils/deadlineTimer';
import { ProtocolError } from './protocolError';

const START_BYTE = 0xa5;
const HEADER_LENGTH = 4;
const CRC_LENGTH = 2;
const MAX_PAYLOAD_LENGTH = 512;
const INCOMPLETE_FRAME_TIMEOUT_MS = 200;

export const FRAME_OVERHEAD_LENGTH = HEADER_LENGTH + CRC_LENGTH;
const MAX_FRAME_LENGTH = FRAME_OVERHEAD_LENGTH + MAX_PAYLOAD_LENGTH;

/** Returns `[0xA5][command u8][length u16][payload][CRC-16 u16]`. */
export function encodeFrame(command, payload) {
    if (payload.length > MAX_PAYLOAD_LENGTH) {
        throw new ProtocolError('invalid_length', `payload length ${payload.length} exceeds ${MAX_PAYLOAD_LENGTH}`);
    }
    const crcOffset = HEADER_LENGTH + payload.length;
    const frame = new Uint8Array(crcOffset + CRC_LENGTH);
    frame[0] = START_BYTE;
    frame[1] = command;
    frame[2] = payload.length & 0xff;
    frame[3] = payload.length >> 8;
    frame.set(payload, HEADER_LENGTH);
    const crc = calculateCrc16(frame.subarray(1, crcOffset));
    frame[crcOffset] = crc & 0xff;
    frame[crcOffset + 1] = crc >> 8;
    return frame;
}

/**
 * Extracts frames from a byte stream. After an invalid length, a bad CRC, or 200 ms without the rest of a frame, it
 * resumes its search one byte after the failed start byte.
 *
 * @param {object} listeners
 * @param {(command: number, payload: Uint8Array) => void} listeners.onFrame `payload` is a copy.
 * @param {(command: number) => void} listeners.onBadCrc Called once for a corrupt frame, however many start bytes its
 *     payload holds.
 */
export function createFrameDecoder({ onFrame, onBadCrc }) {
    const buffer = new Uint8Array(2 * MAX_FRAME_LENGTH);
    const idleTimer = createDeadlineTimer(INCOMPLETE_FRAME_TIMEOUT_MS, () => decodeBuffer(true));
    let readOffset = 0;
    let writeOffset = 0;
    // The end of the last reported corrupt frame; null once a valid frame has followed it.
    let corruptFrameEnd = null;

    function readUint16(offset) {
        return buffer[offset] | (buffer[offset + 1] << 8);
    }

    function decodeFrame(frameStart, frameEnd) {
        const command = buffer[frameStart + 1];
        const crcOffset = frameEnd - CRC_LENGTH;
        if (calculateCrc16(buffer.subarray(frameStart + 1, crcOffset)) === readUint16(crcOffset)) {
            readOffset = frameEnd;
            corruptFrameEnd = null;
            onFrame(command, buffer.slice(frameStart + HEADER_LENGTH, crcOffset));
            return;
        }
        readOffset += 1;
        if (corruptFrameEnd === null || corruptFrameEnd === frameStart) {
            corruptFrameEnd = frameEnd;
            onBadCrc(command);
        }
    }

    function decodeBuffer(isStreamIdle) {
        while (readOffset < writeOffset) {
            const payloadLength = writeOffset - readOffset < HEADER_LENGTH ? 0 : readUint16(readOffset + 2);
            const isCandidate = buffer[readOffset] === START_BYTE && payloadLength <= MAX_PAYLOAD_LENGTH;
            const frameEnd = readOffset + FRAME_OVERHEAD_LENGTH + payloadLength;
            if (isCandidate && frameEnd <= writeOffset) {
                decodeFrame(readOffset, frameEnd);
            } else if (isCandidate && !isStreamIdle) {
                return;
            } else {
                readOffset += 1;
            }
        }
    }

    function compactBuffer() {
        buffer.copyWithin(0, readOffset, writeOffset);
        if (corruptFrameEnd !== null) {
            corruptFrameEnd -= readOffset;
        }
        writeOffset -= readOffset;
        readOffset = 0;
    }

    return {
        pushBytes(bytes) {
            for (let offset = 0; offset < bytes.length; offset += MAX_FRAME_LENGTH) {
                const part =
                    bytes.length > MAX_FRAME_LENGTH ? bytes.subarray(offset, offset + MAX_FRAME_LENGTH) : bytes;
                if (writeOffset + part.length > buffer.length) {
                    compactBuffer();
                }
                buffer.set(part, writeOffset);
                writeOffset += part.length;
                decodeBuffer(false);
            }
            if (readOffset < writeOffset) {
                idleTimer.restart();
            } else {
                idleTimer.stop();
            }
        },

        /** Drops the undecoded bytes and stops the timer. */
        clearBuffer() {
            readOffset = writeOffset;
            idleTimer.stop();
        },
    };
}
