import { assertNotAborted } from '../../utils/abort';
import { AppError } from '../../utils/errors';

const MAX_SUSPENSION_MS = 35_000;

/** Starts a timer that is suspended while the app is inactive, and returns the function that stops it. */
function startSuspendableTimer({ timeoutMs, lifecycle, onTimeout }) {
    let deadlineMs = performance.now() + timeoutMs;
    const latestDeadlineMs = deadlineMs + MAX_SUSPENSION_MS;
    let suspendedAtMs = null;
    let timerId;

    function restartTimer(isActive) {
        const nowMs = performance.now();
        if (suspendedAtMs !== null) {
            deadlineMs = Math.min(deadlineMs + nowMs - suspendedAtMs, latestDeadlineMs);
        }
        suspendedAtMs = isActive ? null : nowMs;
        clearTimeout(timerId);
        timerId = setTimeout(onTimeout, (isActive ? deadlineMs : latestDeadlineMs) - nowMs);
    }

    const unsubscribe = lifecycle.subscribe((state) => state.isActive, restartTimer, { fireImmediately: true });
    return () => {
        unsubscribe();
        clearTimeout(timerId);
    };
}

/**
 * Runs `connect(signal)`, and aborts it with `connect_timeout` after `timeoutMs`. The system pairing dialog makes the
 * app inactive, so up to 35 s of inactivity are not counted.
 */
export async function runWithConnectTimeout(connect, { timeoutMs, lifecycle, signal }) {
    assertNotAborted(signal);
    const controller = new AbortController();
    const abortAttempt = () => controller.abort();
    signal.addEventListener('abort', abortAttempt);
    const stopTimer = startSuspendableTimer({ timeoutMs, lifecycle, onTimeout: abortAttempt });
    try {
        return await connect(controller.signal);
    } catch (error) {
        if (controller.signal.aborted && !signal.aborted) {
            throw new AppError('connect_timeout', `no connection within ${timeoutMs} ms`);
        }
        throw error;
    } finally {
        stopTimer();
        signal.removeEventListener('abort', abortAttempt);
    }
}
