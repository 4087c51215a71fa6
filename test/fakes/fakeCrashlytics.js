// For `jest.mock('@react-native-firebase/crashlytics', …)`.

/** `reports` lists `{ message, stack, isFatal, attributes }` for everything that the library would upload. */
export const fakeCrashlytics = {};

export function resetFakeCrashlytics() {
    Object.assign(fakeCrashlytics, {
        isCrashlyticsCollectionEnabled: true,
        isStarted: false,
        attributes: {},
        reports: [],
    });
}

resetFakeCrashlytics();

async function addReport({ message, stack }, isFatal) {
    // The library parses the stack asynchronously before it calls the native SDK.
    await Promise.resolve();
    fakeCrashlytics.reports.push({ message, stack, isFatal, attributes: { ...fakeCrashlytics.attributes } });
}

/** As in the library, the first call installs a global error handler that reports every error as fatal. */
export function getCrashlytics() {
    if (!fakeCrashlytics.isStarted) {
        fakeCrashlytics.isStarted = true;
        const previousHandler = ErrorUtils.getGlobalHandler();
        ErrorUtils.setGlobalHandler((error, isFatal) =>
            fakeCrashlytics.isCrashlyticsCollectionEnabled ? addReport(error, true) : previousHandler(error, isFatal),
        );
    }
    return fakeCrashlytics;
}

export const recordError = jest.fn((crashlytics, error) => {
    addReport(error, false);
});

export const setAttribute = jest.fn(async (crashlytics, name, value) => {
    crashlytics.attributes[name] = value;
});
