import { AppError } from '../../utils/errors';

/** Resolves with the result of `operation`, and turns anything that it throws into an `AppError` with `code`. */
export async function runNativeOperation(code, message, operation) {
    try {
        return await operation();
    } catch (cause) {
        throw new AppError(code, message, { cause });
    }
}
