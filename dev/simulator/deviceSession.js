import { concatBytes } from '../../services/protocol/bytes';
import { getCorrelationLength, RESPONSE_FLAG, STATUS } from '../../services/protocol/commands';
import { createFrameDecoder, encodeFrame } from '../../services/protocol/frame';
import { NONCE_LENGTH } from '../../services/protocol/proof';
import { executeCommand } from './commandHandlers';
import { applyFaultRates, flipBit, takeFault } from './faults';
import { generateBytes } from './random';

/** Runs callbacks in the order in which they were added, each no earlier than its own delay. */
function createDelayQueue() {
    const entries = [];

    function runDueEntries() {
        while (entries.length > 0 && entries[0].timerId === null) {
            entries.shift().callback();
        }
    }

    return {
        addCallback(delayMs, callback) {
            const entry = { callback, timerId: null };
            if (delayMs > 0) {
                entry.timerId = setTimeout(() => {
                    entry.timerId = null;
                    runDueEntries();
                }, delayMs);
            }
            entries.push(entry);
            runDueEntries();
        },
        clear: () => entries.splice(0).forEach(({ timerId }) => clearTimeout(timerId)),
    };
}

/**
 * The device's end of one connection: it takes request bytes and produces response frames, with the device's faults.
 *
 * @param {object} options
 * @param {import('./simulatedDevice').SimulatedDevice} options.device
 * @param {(frame: Uint8Array) => void} options.sendFrame
 * @param {() => void} options.endConnection Drops the link once the frames sent so far have been delivered.
 */
export function createDeviceSession({ device, sendFrame, endConnection }) {
    const { seed, totalConnectionCount } = device.getState();
    const deviceNonce = generateBytes(seed + totalConnectionCount + 1, NONCE_LENGTH);
    /** @type {import('./commandHandlers').Session} */
    const session = { device, deviceNonce, isAuthenticated: false, transfer: null, verifiedHeader: null };
    const responseQueue = createDelayQueue();
    let isEnding = false;

    function sendResponse(command, payload) {
        let frame = encodeFrame(command | RESPONSE_FLAG, payload);
        if (takeFault(device, 'drop', command)) {
            return;
        }
        if (takeFault(device, 'corrupt', command)) {
            frame = flipBit(frame, frame.length * 8 - 1);
        }
        const state = device.getState();
        const frames = takeFault(device, 'duplicate', command) ? [frame, frame] : applyFaultRates(state, frame);
        const delayMs = state.responseDelayMs + (takeFault(device, 'delay', command)?.delayMs ?? 0);
        responseQueue.addCallback(delayMs, () => frames.forEach((bytes) => sendFrame(bytes)));
    }

    function handleRequest(command, payload) {
        if (isEnding) {
            return;
        }
        device.logCommand(command, payload, session.isAuthenticated);
        const { status, body = [], endsConnection } = executeCommand(session, command, payload);
        if (status !== undefined) {
            const correlationLength = status === STATUS.BAD_CRC ? 0 : getCorrelationLength(command);
            sendResponse(command, concatBytes([[status], payload.subarray(0, correlationLength), body]));
        }
        if (endsConnection) {
            isEnding = true;
            responseQueue.addCallback(0, endConnection);
        }
    }

    const onBadCrc = (command) => sendResponse(command, [STATUS.BAD_CRC]);
    const requestDecoder = createFrameDecoder({ onFrame: handleRequest, onBadCrc });
    // Fault rates apply to whole frames, so a first decoder finds the boundaries in the phone's byte stream.
    const boundaryDecoder = createFrameDecoder({
        onFrame: (command, payload) =>
            applyFaultRates(device.getState(), encodeFrame(command, payload)).forEach(requestDecoder.pushBytes),
        onBadCrc,
    });

    return {
        receiveBytes(bytes) {
            (device.getState().getFaultRandom ? boundaryDecoder : requestDecoder).pushBytes(bytes);
        },
        close() {
            boundaryDecoder.clearBuffer();
            requestDecoder.clearBuffer();
            responseQueue.clear();
            if (session.verifiedHeader) {
                device.installFirmware(session.verifiedHeader);
            }
        },
    };
}
