import { AppError } from '../../utils/errors';

/**
 * The device answered, and refused a request or failed a check of the handshake. Codes: `device_rejected`,
 * `device_busy`, `out_of_range`, `serial_mismatch`, `pairing_mode_required` and `authentication_failed`.
 */
export class DeviceError extends AppError {
    name = 'DeviceError';
}
