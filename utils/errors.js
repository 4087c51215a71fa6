/** An error with a stable `code`. The UI translates the code and never shows the technical message. */
export class AppError extends Error {
    /**
     * @param {string} code snake_case identifier
     * @param {string} message
     * @param {{ cause?: unknown, details?: object }} [options] `details` holds values for the translated text.
     */
    constructor(code, message, { cause, details = {} } = {}) {
        super(message, { cause });
        this.code = code;
        this.details = details;
    }
}

/** Returns the code of an `AppError`, and `unexpected` for any other thrown value. */
export function getErrorCode(error) {
    return error instanceof AppError ? error.code : 'unexpected';
}
