// The documented timeouts. They are not imported from the app, so that a longer timeout there fails the test.

export const RESPONSE_TIMEOUT_MS = 2000;
export const REQUEST_TIMEOUT_MS = 3 * RESPONSE_TIMEOUT_MS;
export const BUSY_RESEND_DELAY_MS = 500;
export const BUSY_TIMEOUT_MS = 10_000;
export const FIRMWARE_BUSY_TIMEOUT_MS = 40_000;
export const CONNECT_TIMEOUT_MS = 15_000;
export const RECONNECT_TIMEOUT_MS = 3 * 10_000;
export const REBOOT_DISCONNECT_DELAY_MS = 5000;
export const REBOOT_TIMEOUT_MS = 45_000;
