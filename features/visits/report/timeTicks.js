const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const MAX_STEP_COUNT = 7;
const INTRADAY_STEPS_MS = [1, 2, 5, 10, 15, 30, 60, 120, 180, 360, 720].map((minutes) => minutes * MINUTE_MS);

/** Returns evenly spaced times that are round in the zone `utcOffsetMinutes`, and whether they are whole days apart. */
export function listTimeTicks({ startMs, endMs }, utcOffsetMinutes) {
    const minStepMs = (endMs - startMs) / MAX_STEP_COUNT;
    const stepMs =
        INTRADAY_STEPS_MS.find((candidate) => candidate >= minStepMs) ?? Math.ceil(minStepMs / DAY_MS) * DAY_MS;
    const alignmentMs = Math.min(stepMs, DAY_MS);
    const offsetMs = utcOffsetMinutes * MINUTE_MS;
    const firstTickMs = Math.ceil((startMs + offsetMs) / alignmentMs) * alignmentMs - offsetMs;
    const tickCount = Math.floor((endMs - firstTickMs) / stepMs) + 1;
    return {
        ticksMs: Array.from({ length: tickCount }, (_, index) => firstTickMs + index * stepMs),
        hasDayStep: stepMs >= DAY_MS,
    };
}
