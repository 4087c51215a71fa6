const MIN_SAMPLE_DURATION_MS = 500;

/** Extrapolates a transfer's rate so far. Returns null until there is enough of it for an estimate. */
export function estimateRemainingS({ completedCount, remainingCount, elapsedMs }) {
    if (completedCount === 0 || elapsedMs < MIN_SAMPLE_DURATION_MS) {
        return null;
    }
    return Math.ceil((remainingCount * elapsedMs) / completedCount / 1000);
}
