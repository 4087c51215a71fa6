import { AppError } from '../../utils/errors';

/** Bytes that do not follow the protocol, or a value that the protocol cannot represent. */
export class ProtocolError extends AppError {
    name = 'ProtocolError';
}
