const MAX_SYNCHRONIZED_DRIFT_S = 2;
const MAX_TOLERATED_DRIFT_S = 60;
const YEAR_S = 365.25 * 86_400;

const truncateToSeconds = (timeMs) => Math.floor(timeMs / 1000);

/**
 * Returns the device time minus the phone time at the midpoint of the round trip. The device truncates to whole
 * seconds, so the phone time is truncated too, and any second that the phone showed during the round trip counts as
 * no drift.
 */
export function calculateClockDriftS({ unixSeconds, requestedAtMs, respondedAtMs }) {
    if (unixSeconds >= truncateToSeconds(requestedAtMs) && unixSeconds <= truncateToSeconds(respondedAtMs)) {
        return 0;
    }
    return unixSeconds - truncateToSeconds((requestedAtMs + respondedAtMs) / 2);
}

/** @returns {'synchronized' | 'tolerated' | 'excessive'} */
export function classifyDrift(driftS) {
    if (Math.abs(driftS) <= MAX_SYNCHRONIZED_DRIFT_S) {
        return 'synchronized';
    }
    return Math.abs(driftS) <= MAX_TOLERATED_DRIFT_S ? 'tolerated' : 'excessive';
}

export function countDriftYears(driftS) {
    return Math.floor(Math.abs(driftS) / YEAR_S);
}

/** Returns a sentence such as "Device is 5 min behind". */
export function describeDrift(driftS, { t, formatDuration }) {
    if (classifyDrift(driftS) === 'synchronized') {
        return t('clock.synchronized');
    }
    const yearCount = countDriftYears(driftS);
    const duration = yearCount > 0 ? t('clock.years', { count: yearCount }) : formatDuration(Math.abs(driftS));
    return driftS < 0 ? t('clock.behind', { duration }) : t('clock.ahead', { duration });
}
