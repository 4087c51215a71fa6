// A smaller difference between the two clocks is jitter or a routine network time correction.
const MIN_JUMP_MS = 2000;

/** Reads the phone's clock and detects changes to it by comparison with the monotonic `performance.now()`. */
export function createPhoneClock() {
    let previous = { nowMs: Date.now(), monotonicMs: performance.now() };
    let wasSuspended = false;

    return {
        /** The monotonic clock stops while the phone sleeps, so the next forward difference counts as elapsed time. */
        recordSuspension() {
            wasSuspended = true;
        },

        /** Returns the Unix time, and by how much the clock was set since the previous call; negative is backward. */
        readTime() {
            const current = { nowMs: Date.now(), monotonicMs: performance.now() };
            const elapsedMs = current.nowMs - previous.nowMs;
            const differenceMs = Math.round(elapsedMs - (current.monotonicMs - previous.monotonicMs));
            const isBackwardJump = elapsedMs < 0 || differenceMs <= -MIN_JUMP_MS;
            const isForwardJump = differenceMs >= MIN_JUMP_MS && !wasSuspended;
            previous = current;
            wasSuspended = false;
            return { nowMs: current.nowMs, jumpMs: isBackwardJump || isForwardJump ? differenceMs : 0 };
        },
    };
}
