/**
 * Calls `onExpire` once `durationMs` has passed since the last `restart`. A restart only records the time, so a
 * transfer that restarts the timer for each packet creates one native timer every `durationMs`.
 */
export function createDeadlineTimer(durationMs, onExpire) {
    let timerId = null;
    let restartedAtMs = 0;

    function handleTimer() {
        const elapsedMs = Date.now() - restartedAtMs;
        // `elapsedMs` is negative after the phone's clock was set back, which must not postpone the deadline.
        if (elapsedMs >= 0 && elapsedMs < durationMs) {
            timerId = setTimeout(handleTimer, durationMs - elapsedMs);
            return;
        }
        timerId = null;
        onExpire();
    }

    return {
        restart() {
            restartedAtMs = Date.now();
            timerId ??= setTimeout(handleTimer, durationMs);
        },
        stop() {
            if (timerId !== null) {
                clearTimeout(timerId);
                timerId = null;
            }
        },
    };
}
