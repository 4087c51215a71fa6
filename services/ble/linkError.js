import { AppError } from '../../utils/errors';

/** The device did not answer a request, or a write timed out. Its code is `link_failed`, and the link is closed. */
export class LinkError extends AppError {
    name = 'LinkError';

    constructor(message) {
        super('link_failed', message);
    }
}
