import { AppError, getErrorCode } from './errors';

/** The code `cancelled` is reserved for an aborted `AbortSignal`; it never describes a failure. */
export function createCancellationError() {
    return new AppError('cancelled', 'operation was aborted through its AbortSignal');
}

export function isCancellation(error) {
    return getErrorCode(error) === 'cancelled';
}

export function assertNotAborted(signal) {
    if (signal?.aborted) {
        throw createCancellationError();
    }
}

/** Settles like `promise`, or rejects with `cancelled` as soon as the optional `signal` aborts. */
export function rejectOnAbort(promise, signal) {
    return new Promise((resolve, reject) => {
        const handleAbort = () => reject(createCancellationError());
        if (signal?.aborted) {
            handleAbort();
        }
        signal?.addEventListener('abort', handleAbort, { once: true });
        promise.then(resolve, reject).then(() => signal?.removeEventListener('abort', handleAbort));
    });
}

/** Resolves after `durationMs`, or rejects with `cancelled` when the optional `signal` aborts. */
export function waitMs(durationMs, signal) {
    let timerId;
    const elapsed = new Promise((resolve) => {
        timerId = setTimeout(resolve, durationMs);
    });
    return rejectOnAbort(elapsed, signal).finally(() => clearTimeout(timerId));
}

/** Lets the UI render and handle touches between two slices of long work. Rejects like `waitMs`. */
export function yieldToEventLoop(signal) {
    return waitMs(0, signal);
}

/** Settles like `promise`, or rejects with the result of `createTimeoutError` after `timeoutMs`. */
export function rejectOnTimeout(promise, timeoutMs, createTimeoutError) {
    return new Promise((resolve, reject) => {
        const timerId = setTimeout(() => reject(createTimeoutError()), timeoutMs);
        promise.finally(() => clearTimeout(timerId)).then(resolve, reject);
    });
}
