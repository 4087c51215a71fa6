import { getCrashlytics, recordError, setAttribute } from '@react-native-firebase/crashlytics';

import { isCancellation } from '../../utils/abort';
import { forwardRenderErrors } from './forwardRenderErrors';
import { redactError } from './redactError';

/**
 * No method throws or rejects.
 *
 * @typedef {object} CrashReporter
 * @property {(serial: ?string) => void} setDeviceSerial Sets the `deviceSerial` key of later reports.
 * @property {(error: unknown) => void} recordError Records a non-fatal error; ignores a cancellation.
 */

/** Starts `operation` synchronously and discards its failure, which has nowhere to be reported. */
function runIgnoringFailure(operation) {
    Promise.allSettled([new Promise((resolve) => resolve(operation()))]);
}

function recordNonFatalError(error) {
    if (!isCancellation(error)) {
        runIgnoringFailure(() => {
            const redactedError = redactError(error);
            // The name becomes the top frame, so that Crashlytics groups reports by code.
            recordError(getCrashlytics(), redactedError, redactedError.message);
        });
    }
}

function writeDeviceSerial(serial) {
    runIgnoringFailure(() => setAttribute(getCrashlytics(), 'deviceSerial', serial));
}

function installErrorHandlers() {
    // Collection is off in a development build, where LogBox needs the original errors.
    if (!getCrashlytics().isCrashlyticsCollectionEnabled) {
        return;
    }
    // The first `getCrashlytics()` installed this handler. It uploads the message and treats every error as fatal.
    const handleFatalError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
        isFatal ? handleFatalError(redactError(error), true) : recordNonFatalError(error),
    );
    forwardRenderErrors();
    // Hermes has its own Promise, so the library's tracker, which hooks a polyfill, sees no rejection.
    globalThis.HermesInternal.enablePromiseRejectionTracker({
        allRejections: true,
        onUnhandled: (rejectionId, error) => recordNonFatalError(error),
    });
}

/**
 * Starts reporting unhandled errors and rejections to Crashlytics. Call it once, before the root component is
 * registered. A report holds an error code, stack frames and the device serial, and never an error message.
 *
 * @returns {CrashReporter}
 */
export function createCrashReporter() {
    let clearSerialTimerId;
    runIgnoringFailure(installErrorHandlers);

    return {
        setDeviceSerial(serial) {
            clearTimeout(clearSerialTimerId);
            if (serial === null) {
                // The library records asynchronously; the error that ended a connection must still get its serial.
                clearSerialTimerId = setTimeout(() => writeDeviceSerial(''), 0);
            } else {
                writeDeviceSerial(serial);
            }
        },
        recordError: recordNonFatalError,
    };
}
