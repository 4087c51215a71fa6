import { ALARM_FLAG } from '../../services/protocol/sample';
import { getRandomAt } from './random';

const DAY_S = 86_400;
const WEATHER_PERIOD_S = 23 * DAY_S;
// The potential of unprotected steel in soil.
const NATIVE_POTENTIAL_MV = -620;

const roundToHundredths = (value) => Math.round(value * 100) / 100;

/** Returns a value in [-1, 1] that peaks at 12:00 UTC. */
function getDailyCycle(unixSeconds) {
    return -Math.cos((2 * Math.PI * unixSeconds) / DAY_S);
}

export function getDeviceUnixSeconds({ clockOffsetS }) {
    return Math.floor(Date.now() / 1000 + clockOffsetS);
}

/**
 * Returns a site's sample at `unixSeconds`: its mean values with a daily cycle, a slow drift and noise.
 *
 * @param {number} [outputRatio] The rectifier's output relative to normal; 0 is off.
 */
export function generateSample({ seed, meanValues }, unixSeconds, outputRatio = 1) {
    const dailyCycle = getDailyCycle(unixSeconds);
    const drift = Math.sin((2 * Math.PI * unixSeconds) / WEATHER_PERIOD_S + seed);
    const potentialNoise = getRandomAt(seed, unixSeconds) - 0.5;
    const outputNoise = getRandomAt(seed + 1, unixSeconds) - 0.5;
    const currentRatio = outputRatio * (1 + 0.03 * dailyCycle + 0.02 * drift + 0.012 * outputNoise);
    const polarizationMv = (meanValues.offMv - NATIVE_POTENTIAL_MV) * outputRatio;
    const offMv = NATIVE_POTENTIAL_MV + polarizationMv - 14 * dailyCycle - 9 * drift + 5 * potentialNoise;
    return {
        unixSeconds,
        onMv: Math.round(offMv + (meanValues.onMv - meanValues.offMv) * currentRatio),
        offMv: Math.round(offMv),
        outV: roundToHundredths(meanValues.outV * outputRatio * (1 - 0.01 * dailyCycle + 0.004 * outputNoise)),
        outA: roundToHundredths(meanValues.outA * currentRatio),
        acV: roundToHundredths(meanValues.acV * (1 + 0.08 * dailyCycle + 0.02 * (potentialNoise + outputNoise))),
    };
}

function calculateAlarmFlags({ onMv, offMv, acV }, config) {
    const isOutside = (value, minimum, maximum) => value !== null && (value < minimum || value > maximum);
    return (
        (isOutside(onMv, config.onMinMv, config.onMaxMv) ? ALARM_FLAG.ON : 0) |
        (isOutside(offMv, config.offMinMv, config.offMaxMv) ? ALARM_FLAG.OFF : 0) |
        (isOutside(acV, -Infinity, config.acMaxV) ? ALARM_FLAG.AC : 0)
    );
}

/** @param {import('./deviceState').DeviceState} state */
export function generateLiveReading(state) {
    const { interruptOnS, interruptOffS } = state.config;
    const isOutputOff = interruptOnS === 0 && interruptOffS > 0;
    const unixSeconds = getDeviceUnixSeconds(state);
    const fluctuation = 0.008 * Math.sin(unixSeconds / 19) + 0.004 * Math.sin(unixSeconds / 7);
    const sample = generateSample(state, unixSeconds, isOutputOff ? 0 : 1 + fluctuation);
    const reading = {
        ...sample,
        offMv: interruptOffS === 0 ? null : sample.offMv,
        batteryPct: state.batteryPct,
        tempC: state.meanValues.tempC + 4 * getDailyCycle(unixSeconds),
        ...state.liveOverrides,
    };
    return { alarmFlags: calculateAlarmFlags(reading, state.config), ...reading };
}
