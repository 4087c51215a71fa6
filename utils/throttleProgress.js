// The fastest link answers over 300 requests a second, and rendering a report shares its thread with the link.
const PROGRESS_INTERVAL_MS = 200;

/** Returns a function that passes one report every 200 ms to `onProgress`, and each report that is `isImmediate`. */
export function throttleProgress(onProgress) {
    let reportedAtMs = Date.now();

    return (progress, { isImmediate }) => {
        // The absolute value keeps the interval bounded when the phone's clock is set back.
        if (isImmediate || Math.abs(Date.now() - reportedAtMs) >= PROGRESS_INTERVAL_MS) {
            reportedAtMs = Date.now();
            onProgress(progress);
        }
    };
}
