import { runWithConnectTimeout } from './connectTimeout';
import { waitMs } from '../../utils/abort';
import { getErrorCode } from '../../utils/errors';

// Each policy calls `connect(signal)` one or more times and resolves with its first result.

export const MAX_ATTEMPT_COUNT = 3;

const CONNECT_TIMEOUT_MS = 15_000;
const RECONNECT_TIMEOUT_MS = 10_000;
const REBOOT_TIMEOUT_MS = 45_000;
const MIN_ATTEMPT_INTERVAL_MS = 3000;

// Any other error needs an action from the user, so another attempt would fail in the same way.
const RETRYABLE_CODES = [
    'connect_timeout',
    'connect_failed',
    'link_lost',
    'link_failed',
    'write_failed',
    'device_busy',
    'invalid_response',
];

async function retryConnect(connect, { maxAttemptCount, signal, onAttempt }) {
    for (let attempt = 1; ; attempt += 1) {
        const nextAttemptAtMs = performance.now() + MIN_ATTEMPT_INTERVAL_MS;
        onAttempt?.(attempt);
        try {
            return await connect(signal);
        } catch (error) {
            if (attempt === maxAttemptCount || !RETRYABLE_CODES.includes(getErrorCode(error))) {
                throw error;
            }
        }
        await waitMs(Math.max(nextAttemptAtMs - performance.now(), 0), signal);
    }
}

function addAttemptTimeout(connect, lifecycle) {
    return (signal) => runWithConnectTimeout(connect, { timeoutMs: RECONNECT_TIMEOUT_MS, lifecycle, signal });
}

/** One 15 s timeout for all attempts. Android often fails a first attempt at once with status 133. */
export function runFirstConnect(connect, { lifecycle, signal }) {
    return runWithConnectTimeout(
        (timeoutSignal) => retryConnect(connect, { maxAttemptCount: MAX_ATTEMPT_COUNT, signal: timeoutSignal }),
        { timeoutMs: CONNECT_TIMEOUT_MS, lifecycle, signal },
    );
}

/** Three attempts of 10 s each. */
export function runReconnect(connect, { lifecycle, signal, onAttempt }) {
    const options = { maxAttemptCount: MAX_ATTEMPT_COUNT, signal, onAttempt };
    return retryConnect(addAttemptTimeout(connect, lifecycle), options);
}

/** As many attempts as fit in 45 s. The app makes none in the background, so that timeout is suspended too. */
export function runRebootReconnect(connect, { lifecycle, signal }) {
    const timedConnect = addAttemptTimeout(connect, lifecycle);
    return runWithConnectTimeout(
        (timeoutSignal) => retryConnect(timedConnect, { maxAttemptCount: Infinity, signal: timeoutSignal }),
        { timeoutMs: REBOOT_TIMEOUT_MS, lifecycle, signal },
    );
}
