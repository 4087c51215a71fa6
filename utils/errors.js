/** An error with a stable `code`. Users see the text for that code; `message` is for developers only. */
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

/**
 * Returns the part of an error that stores keep and the UI translates.
 *
 * @typedef {{ code: string, details?: object }} ErrorInfo
 * @returns {ErrorInfo}
 */
export function getErrorInfo(error) {
    return { code: getErrorCode(error), details: error instanceof AppError ? error.details : {} };
}
