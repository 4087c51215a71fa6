/** @type {import('../../services/platform/crashReporter').CrashReporter} */
export const noOpCrashReporter = {
    setDeviceSerial() {},
    recordError() {},
};
