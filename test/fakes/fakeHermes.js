let trackerOptions = null;

/** Adds Hermes's promise rejection tracker to the global scope. */
export function installFakeHermes() {
    trackerOptions = null;
    globalThis.HermesInternal = {
        enablePromiseRejectionTracker(options) {
            trackerOptions = options;
        },
    };
}

export function emitUnhandledRejection(error) {
    trackerOptions.onUnhandled(1, error);
}
