import { getErrorCode } from '../../utils/errors';
import { COMMAND } from '../protocol/commands';
import { calculateProof, isProofValid, NONCE_LENGTH, PROOF_DIRECTION } from '../protocol/proof';
import { encodeAuthenticateRequest, encodeInfoRequest, encodeProvisionRequest } from '../protocol/requests';
import { decodeAuthenticateResponse, decodeInfoResponse, decodeProvisionResponse } from '../protocol/responses';
import { DeviceError } from './deviceError';
import { sendCommand } from './sendCommand';

/** Identifies the device, obtains its key if needed and authenticates both sides. Returns the device's info. */
export async function performHandshake({ link, expectedSerial, keyStore, getRandomBytes, replaceKey, signal }) {
    const infoResponse = await sendCommand(link, COMMAND.HANDSHAKE, encodeInfoRequest(), signal);
    const { deviceNonce, ...info } = decodeInfoResponse(infoResponse.payload);
    const { serial } = info;
    const createError = (code, message) => new DeviceError(code, message, { details: { serial } });

    async function sendStep(payload, rejectionCode) {
        try {
            return (await sendCommand(link, COMMAND.HANDSHAKE, payload, signal)).payload;
        } catch (error) {
            throw getErrorCode(error) === 'device_rejected' ? createError(rejectionCode, error.message) : error;
        }
    }

    if (expectedSerial && serial !== expectedSerial) {
        throw createError('serial_mismatch', `serial is ${serial}, expected ${expectedSerial}`);
    }

    const storedKey = replaceKey ? null : await keyStore.readKey(serial);
    const deviceKey =
        storedKey ?? decodeProvisionResponse(await sendStep(encodeProvisionRequest(), 'pairing_mode_required'));

    const phoneNonce = await getRandomBytes(NONCE_LENGTH);
    const challenge = { deviceKey, serial, deviceNonce, phoneNonce };
    const request = encodeAuthenticateRequest(phoneNonce, calculateProof(PROOF_DIRECTION.PHONE, challenge));
    const deviceProof = decodeAuthenticateResponse(await sendStep(request, 'authentication_failed'));
    if (!isProofValid(deviceProof, PROOF_DIRECTION.DEVICE, challenge)) {
        throw createError('authentication_failed', 'deviceProof does not match the device key');
    }

    if (!storedKey) {
        await keyStore.writeKey(serial, deviceKey);
    }
    return info;
}
