import { COMMAND, STATUS } from '../protocol/commands';
import { ProtocolError } from '../protocol/protocolError';
import { decodeRejectedConfigField } from '../protocol/responses';
import { DeviceError } from './deviceError';

const ERROR_CODE_BY_STATUS = {
    [STATUS.REJECTED]: 'device_rejected',
    [STATUS.BUSY]: 'device_busy',
    [STATUS.OUT_OF_RANGE]: 'out_of_range',
};

function createStatusError(command, { status, payload }) {
    const message = `command 0x${command.toString(16)} returned status ${status}`;
    const code = ERROR_CODE_BY_STATUS[status];
    if (!code) {
        return new ProtocolError('invalid_response', message);
    }
    const hasField = command === COMMAND.CONFIG_WRITE && status === STATUS.OUT_OF_RANGE;
    return new DeviceError(code, message, { details: hasField ? { field: decodeRejectedConfigField(payload) } : {} });
}

/** Works like `BleLink.sendRequest`, but rejects for a status other than OK. */
export async function sendCommand(link, command, payload, signal) {
    const response = await link.sendRequest(command, payload, signal);
    if (response.status !== STATUS.OK) {
        throw createStatusError(command, response);
    }
    return response;
}
