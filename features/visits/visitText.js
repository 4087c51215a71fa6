import { listFindings } from './visitFindings';
import { formatQuantity, getQuantityUnit } from '../archives/session/quantities';
import { describeDrift } from '../clock/clockDrift';
import { assessReading } from '../protection/assessment';

/** `status` is a `ProtectionStatus`, or null without a reading. */
export const describeStatus = (status, t) => (status ? t(`protection.status.${status}`) : t('visits.noReading'));

export function formatTimeSpan({ startedAt, endedAt }, { formatTime }) {
    return [...new Set([formatTime(startedAt), formatTime(endedAt)])].join('–');
}

export function describeCriteria({ minMv, maxMv }, { t, formatters: { formatPotentialWithUnit } }) {
    return t('visits.criteriaRange', { min: formatPotentialWithUnit(minMv), max: formatPotentialWithUnit(maxMv) });
}

export function describeClock({ clockDriftS }, { t, formatters }) {
    return clockDriftS === null ? t('visits.clockNotRead') : describeDrift(clockDriftS, { t, ...formatters });
}

/** Returns a text such as "2 need attention". */
export function describeAttentionCount(visits, t) {
    return t('visits.attentionCount', { count: visits.filter((visit) => listFindings(visit).length > 0).length });
}

/** Returns `{ key, label, unit, texts }` for each quantity. `texts` holds the first reading's value, then the last's. */
export function describeReadings({ firstReading, lastReading, criteria }, { t, formatters }) {
    const describeQuantity = (key, unit, formatReading, label = t(`protection.quantities.${key}`)) => ({
        key,
        label,
        unit,
        texts: [firstReading, lastReading].map(formatReading),
    });
    const describeSampled = (key) =>
        describeQuantity(key, getQuantityUnit(key, formatters), (reading) =>
            formatQuantity(key, reading[key], formatters),
        );
    const formatIrDrop = (reading) => formatters.formatPotential(assessReading(reading, criteria).irDropMv);

    return [
        ...['onMv', 'offMv'].map(describeSampled),
        describeQuantity('irDropMv', formatters.potentialUnit, formatIrDrop, t('protection.irDrop')),
        ...['outV', 'outA', 'acV'].map(describeSampled),
        describeQuantity('batteryPct', '%', ({ batteryPct }) => formatters.formatDecimal(batteryPct, 0)),
        describeQuantity('tempC', '°C', ({ tempC }) => formatters.formatDecimal(tempC, 1)),
    ];
}
