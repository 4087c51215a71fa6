import { millisecondsInDay } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

const WARNING_PERIOD_MS = 5 * millisecondsInDay;

/**
 * Returns null outside the last 5 days of a session. `dayCount` is 0 on its last local day. `isRenewable` is false
 * when the server was reached within those days and did not extend the session: it has reached its maximum age.
 */
export function getExpiryWarning({ verifiedAt, expiresAt }, nowMs) {
    if (expiresAt === null || expiresAt - nowMs > WARNING_PERIOD_MS) {
        return null;
    }
    return {
        dayCount: Math.max(differenceInCalendarDays(expiresAt, nowMs), 0),
        isRenewable: expiresAt - verifiedAt > WARNING_PERIOD_MS,
    };
}
