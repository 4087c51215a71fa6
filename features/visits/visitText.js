import { listFindings } from './visitFindings';
import { formatQuantity, getQuantityUnit } from '../archives/session/quantities';
import { describeDrift } from '../clock/clockDrift';
import { CONFIG_FIELDS } from '../configuration/configFields';
import { describeChange } from '../configuration/describeChange';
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

/** Like `describeChange`, but `newText` says so for a field that changed without being sent. */
export function describeVisitChange(change, context) {
    const description = describeChange(change, context);
    const isUnrequested = CONFIG_FIELDS.includes(change.field) && change.oldValue === change.newValue;
    return isUnrequested ? { ...description, newText: context.t('visits.noChangeRequested') } : description;
}

/** Returns `{ title, reading }` for the first reading, the assessed one if it lies between, and the last. */
export function listTitledReadings({ firstReading, assessedReading, lastReading }, t) {
    const isListed = [firstReading, lastReading].some(
        ({ receivedAtMs }) => receivedAtMs === assessedReading.receivedAtMs,
    );
    return [
        { title: t('visits.asFound'), reading: firstReading },
        !isListed && { title: t('visits.lastOff'), reading: assessedReading },
        { title: t('visits.asLeft'), reading: lastReading },
    ].filter(Boolean);
}

/** Returns `{ key, label, shortLabel, unit, texts }` for each quantity, with one text for each of `titledReadings`. */
export function describeReadings(titledReadings, criteria, { t, formatters }) {
    const describeQuantity = (key, unit, formatReading, label = t(`protection.quantities.${key}`)) => ({
        key,
        label,
        shortLabel: label,
        unit,
        texts: titledReadings.map(({ reading }) => formatReading(reading)),
    });
    const describeSampled = (key) => ({
        ...describeQuantity(key, getQuantityUnit(key, formatters), (reading) =>
            formatQuantity(key, reading[key], formatters),
        ),
        shortLabel: t(`archiveSession.columns.${key}`),
    });
    const formatIrDrop = (reading) => formatters.formatPotential(assessReading(reading, criteria).irDropMv);

    return [
        ...['onMv', 'offMv'].map(describeSampled),
        describeQuantity('irDropMv', formatters.potentialUnit, formatIrDrop, t('protection.irDrop')),
        ...['outV', 'outA', 'acV'].map(describeSampled),
        describeQuantity('batteryPct', '%', ({ batteryPct }) => formatters.formatDecimal(batteryPct, 0)),
        describeQuantity('tempC', '°C', ({ tempC }) => formatters.formatDecimal(tempC, 1)),
    ];
}
