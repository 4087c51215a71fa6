import { BleLink } from '../../services/ble/BleLink';
import { concatBytes } from '../../services/protocol/bytes';
import { COMMAND, readCorrelation, RESPONSE_FLAG, STATUS } from '../../services/protocol/commands';
import { createFrameDecoder, encodeFrame } from '../../services/protocol/frame';
import { EMPTY_PAYLOAD, encodeArchivePageRequest } from '../../services/protocol/requests';

/** Returns an object that gets `value` or `error` when `promise` settles. */
export function observePromise(promise) {
    const outcome = {};
    promise.then(
        (value) => Object.assign(outcome, { value }),
        (error) => Object.assign(outcome, { error }),
    );
    return outcome;
}

/** Opens a `BleLink` over a transport that records the requests and sends only the responses that a test gives it. */
export async function openScriptedLink({ windowSize = 12, ...connectionOverrides } = {}) {
    const requests = [];
    const decoder = createFrameDecoder({ onFrame: (command, payload) => requests.push({ command, payload }) });
    const connection = {
        supportsWriteWithoutResponse: true,
        getMtu: () => 247,
        write: jest.fn(async (fragment) => decoder.pushBytes(fragment)),
        disconnect: jest.fn().mockResolvedValue(),
        ...connectionOverrides,
    };
    const transport = { connect: jest.fn().mockResolvedValue(connection) };
    const onClose = jest.fn();
    const link = new BleLink(onClose);
    await link.connect(transport, 'ble-id', {});
    link.setWindowSize(windowSize);
    const { onData, onDisconnect } = transport.connect.mock.calls[0][1];

    async function receiveBytes(bytes) {
        await jest.advanceTimersByTimeAsync(0);
        onData(bytes);
        await jest.advanceTimersByTimeAsync(0);
    }

    const receiveResponse = (command, payload) => receiveBytes(encodeFrame(command | RESPONSE_FLAG, payload));
    const sendRequest = (command, { payload = EMPTY_PAYLOAD, signal } = {}) =>
        observePromise(link.sendRequest(command, payload, signal));

    return {
        link,
        connection,
        requests,
        onClose,
        reportDisconnect: onDisconnect,
        sendRequest,
        receiveBytes,
        receiveResponse,
        requestPages: (offsets, signal) =>
            offsets.map((offset) =>
                sendRequest(COMMAND.ARCHIVE_PAGE, { payload: encodeArchivePageRequest(offset, 20), signal }),
            ),
        receivePage: (offset, status = STATUS.OK) =>
            receiveResponse(
                COMMAND.ARCHIVE_PAGE,
                concatBytes([[status], encodeArchivePageRequest(offset, 1).subarray(0, 4)]),
            ),
        receiveCorruptFrame: () => receiveBytes(encodeFrame(RESPONSE_FLAG, [STATUS.OK]).fill(0, -2)),
        getSentCommands: () => requests.map(({ command }) => command),
        getSentOffsets: () => requests.map(({ command, payload }) => readCorrelation(command, payload, 0)),
    };
}
