import { getErrorCode } from '../../utils/errors';

// `    at name (address at index.android.bundle:1:2345)` or `    at name (native)`
const STACK_FRAME_PATTERN = /^ {4}at .*(?::\d+:\d+\)?|\(native\))$/;

function getStackFrames(error) {
    if (typeof error?.stack !== 'string') {
        return [];
    }
    // The stack starts with the message, whose own lines can look like frames.
    const messageLineCount = String(error.message).split('\n').length;
    return error.stack
        .split('\n')
        .slice(messageLineCount)
        .filter((line) => STACK_FRAME_PATTERN.test(line));
}

/**
 * Returns a new error that holds only the code and the stack frames of any thrown value. A message can hold a reading,
 * and the properties of an axios error hold the session token.
 */
export function redactError(error) {
    const code = getErrorCode(error);
    const redactedError = new Error(code);
    redactedError.stack = [`Error: ${code}`, ...getStackFrames(error)].join('\n');
    return redactedError;
}
