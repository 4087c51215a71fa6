/** Returns the phone's zone offset at `timeMs`, in minutes east of UTC. */
export function getPhoneUtcOffsetMinutes(timeMs) {
    // Subtraction gives 0 in UTC, where negation would give -0.
    return 0 - new Date(timeMs).getTimezoneOffset();
}

/**
 * Returns what a clock in the zone `utcOffsetMinutes` shows at `timeMs`. `day` is that calendar day in the phone's
 * zone, as the date formatters expect.
 */
export function getWallClock(timeMs, utcOffsetMinutes) {
    const shiftedDate = new Date(timeMs + utcOffsetMinutes * 60_000);
    return {
        timeText: shiftedDate.toISOString().slice(11, 19),
        day: new Date(shiftedDate.getUTCFullYear(), shiftedDate.getUTCMonth(), shiftedDate.getUTCDate()),
    };
}
