import { isOutsideCriteria } from '../archives/session/summary';
import { classifyDrift } from '../clock/clockDrift';
import { getChangeStatus } from '../configuration/describeChange';
import { hasAlarm } from '../live/alerts';
import { assessReading, getProtectionStatus, SHOCK_HAZARD_AC_V } from '../protection/assessment';

/** @typedef {{ type: string }} Finding Something that needs attention. Its other properties depend on `type`. */

/** Most severe first. */
export const FINDING_TYPES = [
    'shockHazard',
    'underProtected',
    'overProtected',
    'change',
    'archiveHazard',
    'hint',
    'alarm',
    'notAssessed',
    'offLost',
    'excursions',
    'partialDownload',
    'clockDrift',
];

/** Returns the `ProtectionStatus` of the visit's last OFF potential, or null without a reading. */
export function getVisitStatus({ assessedReading, criteria }) {
    return assessedReading && getProtectionStatus(assessedReading.offMv, criteria);
}

export const hasShockHazard = ({ peakAcV }) => peakAcV !== null && peakAcV >= SHOCK_HAZARD_AC_V;

function listAssessmentFindings({ firstReading, lastReading, assessedReading, criteria }) {
    const { offMv, receivedAtMs } = assessedReading;
    const { status, marginMv } = assessReading(assessedReading, criteria);
    return [
        status === 'notMeasured' && { type: 'notAssessed', hasReading: true },
        isOutsideCriteria(status) && { type: status, offMv, marginMv },
        firstReading.offMv !== null && lastReading.offMv === null && { type: 'offLost', assessedAtMs: receivedAtMs },
    ].filter(Boolean);
}

/** Omits an alarm that the assessment or the shock hazard already reports. */
function listAlarmFindings(visit) {
    const { lastReading } = visit;
    return ['onMv', !isOutsideCriteria(getVisitStatus(visit)) && 'offMv', !hasShockHazard(visit) && 'acV']
        .filter((quantity) => quantity && hasAlarm(lastReading, quantity))
        .map((quantity) => ({ type: 'alarm', quantity, value: lastReading[quantity] }));
}

function listReadingFindings(visit) {
    if (!visit.lastReading) {
        return [{ type: 'notAssessed', hasReading: false }];
    }
    return [
        ...listAssessmentFindings(visit),
        ...assessReading(visit.lastReading, visit.criteria).hints.map((hint) => ({ type: 'hint', hint })),
        ...listAlarmFindings(visit),
    ];
}

/** A field's last attempt decides, so a failure that was corrected is no finding. */
function listChangeFindings({ changes }) {
    const attempts = changes.filter((change) => getChangeStatus(change) !== 'cancelled');
    const lastAttempts = new Map(attempts.map((change) => [change.field, change]));
    return [...lastAttempts.values()]
        .filter(({ result }) => result !== 'ok')
        .map((change) => ({ type: 'change', change }));
}

function listArchiveFindings({ archiveExtremes, remainingRecordCount, criteria }) {
    const { minOffMv, maxOffMv, peakAcV } = archiveExtremes;
    const hasExcursion = [minOffMv, maxOffMv].some((offMv) => isOutsideCriteria(getProtectionStatus(offMv, criteria)));
    return [
        hasShockHazard(archiveExtremes) && { type: 'archiveHazard', acV: peakAcV },
        hasExcursion && { type: 'excursions', minOffMv, maxOffMv },
        remainingRecordCount > 0 && { type: 'partialDownload', remainingRecordCount },
    ].filter(Boolean);
}

/** After an unverified clock change the drift is unknown, and the change is a finding of its own. */
function hasUncorrectedDrift({ lastClockDriftS, changes }) {
    const isUnknown = changes.findLast(({ field }) => field === 'clock')?.isVerified === false;
    return lastClockDriftS !== null && !isUnknown && classifyDrift(lastClockDriftS) === 'excessive';
}

/**
 * @param {import('./visit').Visit} visit
 * @returns {Finding[]} Most severe first.
 */
export function listFindings(visit) {
    return [
        hasShockHazard(visit) && { type: 'shockHazard', acV: visit.peakAcV },
        ...listReadingFindings(visit),
        ...listChangeFindings(visit),
        ...listArchiveFindings(visit),
        hasUncorrectedDrift(visit) && { type: 'clockDrift', driftS: visit.lastClockDriftS },
    ]
        .filter(Boolean)
        .sort((first, second) => FINDING_TYPES.indexOf(first.type) - FINDING_TYPES.indexOf(second.type));
}
