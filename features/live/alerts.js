import { ALARM_FLAG } from '../../services/protocol/sample';
import { hasShockHazard } from '../protection/assessment';

const ALARM_FLAGS_BY_QUANTITY = { onMv: ALARM_FLAG.ON, offMv: ALARM_FLAG.OFF, acV: ALARM_FLAG.AC };

// A value near a limit crosses it every few seconds, so an alert is new only after this many readings without it.
const MIN_CLEAR_READING_COUNT = 10;

export function hasAlarm(reading, quantity) {
    return (reading.alarmFlags & ALARM_FLAGS_BY_QUANTITY[quantity]) !== 0;
}

/**
 * Returns a function that takes each reading and returns the alerts that are new: `shockHazard` first, then the
 * quantities in alarm.
 */
export function createAlertDetector() {
    const latestIndexesByAlert = new Map();
    let readingIndex = 0;

    return function detectNewAlerts(reading) {
        readingIndex += 1;
        const alarms = Object.keys(ALARM_FLAGS_BY_QUANTITY).filter((quantity) => hasAlarm(reading, quantity));
        const alerts = hasShockHazard(reading) ? ['shockHazard', ...alarms] : alarms;
        const newAlerts = alerts.filter(
            (alert) => readingIndex - (latestIndexesByAlert.get(alert) ?? -Infinity) > MIN_CLEAR_READING_COUNT,
        );
        alerts.forEach((alert) => latestIndexesByAlert.set(alert, readingIndex));
        return newAlerts;
    };
}
