import { millisecondsInDay } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

const WARNING_PERIOD_MS = 5 * millisecondsInDay;

/** Returns the local calendar days until `expiresAt` (0 on that day), or null outside a session's last 5 days. */
export function getWarningDayCount(expiresAt, nowMs) {
    if (expiresAt === null || expiresAt - nowMs > WARNING_PERIOD_MS) {
        return null;
    }
    return Math.max(differenceInCalendarDays(expiresAt, nowMs), 0);
}
