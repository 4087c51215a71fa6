import { classifyDrift, describeDrift } from '../clock/clockDrift';
import { describeChange, getChangeStatus } from '../configuration/describeChange';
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
    'notAssessed',
    'excursions',
    'clockDrift',
];

/** Returns the `ProtectionStatus` in which the site was left, or null without a reading. */
export function getVisitStatus({ lastReading, criteria }) {
    return lastReading && getProtectionStatus(lastReading.offMv, criteria);
}

export const hasShockHazard = ({ peakAcV }) => peakAcV !== null && peakAcV >= SHOCK_HAZARD_AC_V;

function listReadingFindings({ lastReading, criteria }) {
    if (!lastReading) {
        return [{ type: 'notAssessed', hasReading: false }];
    }
    const { status, marginMv, hints } = assessReading(lastReading, criteria);
    const hintFindings = hints.map((hint) => ({ type: 'hint', hint }));
    if (status === 'notMeasured') {
        return [...hintFindings, { type: 'notAssessed', hasReading: true }];
    }
    return status === 'protected'
        ? hintFindings
        : [{ type: status, offMv: lastReading.offMv, marginMv }, ...hintFindings];
}

/** A field's last attempt decides, so a failure that was corrected is no finding. */
function listChangeFindings({ changes }) {
    const attempts = changes.filter((change) => getChangeStatus(change) !== 'cancelled');
    const lastAttempts = new Map(attempts.map((change) => [change.field, change]));
    return [...lastAttempts.values()]
        .filter(({ result }) => result !== 'ok')
        .map((change) => ({ type: 'change', change }));
}

function listArchiveFindings(summaries) {
    const acV = Math.max(...summaries.map(({ statistics }) => statistics.acV.max ?? 0));
    const excursionCount = summaries.reduce((sum, { excursions }) => sum + excursions.length, 0);
    return [
        acV >= SHOCK_HAZARD_AC_V && { type: 'archiveHazard', acV },
        excursionCount > 0 && { type: 'excursions', excursionCount },
    ].filter(Boolean);
}

function hasUncorrectedDrift({ clockDriftS, changes }) {
    const wasClockSet = changes.some(({ field, result }) => field === 'clock' && result === 'ok');
    return clockDriftS !== null && classifyDrift(clockDriftS) === 'excessive' && !wasClockSet;
}

/**
 * @param {import('./visit').Visit} visit
 * @param {object[]} [archiveSummaries] `summarizeRecords` of the downloaded records, which only a report loads.
 * @returns {Finding[]} Most severe first.
 */
export function listFindings(visit, archiveSummaries = []) {
    return [
        hasShockHazard(visit) && { type: 'shockHazard', acV: visit.peakAcV },
        ...listReadingFindings(visit),
        ...listChangeFindings(visit),
        ...listArchiveFindings(archiveSummaries),
        hasUncorrectedDrift(visit) && { type: 'clockDrift', driftS: visit.clockDriftS },
    ]
        .filter(Boolean)
        .sort((first, second) => FINDING_TYPES.indexOf(first.type) - FINDING_TYPES.indexOf(second.type));
}

function describeProtection({ type, offMv, marginMv }, { t, formatters: { formatPotentialWithUnit } }) {
    const marginText = t(`protection.margin.${type}`, { margin: formatPotentialWithUnit(marginMv) });
    return {
        tone: type === 'underProtected' ? 'danger' : 'warning',
        title: t(`protection.status.${type}`),
        message: `${t('protection.quantities.offMv')} ${formatPotentialWithUnit(offMv)}. ${marginText}.`,
    };
}

const FINDING_DESCRIBERS = {
    shockHazard: ({ acV }, { t, formatters }) => ({
        tone: 'danger',
        title: t('protection.shockHazard.title'),
        message: t('protection.shockHazard.message', { voltage: formatters.formatDecimal(acV, 2) }),
    }),
    underProtected: describeProtection,
    overProtected: describeProtection,
    change({ change }, context) {
        const { label, newText, resultText, detailText } = describeChange(change, context);
        const requestText = context.t('visits.findings.requestedValue', { value: newText });
        return {
            title: `${label}: ${resultText}`,
            message: detailText ? `${requestText} ${detailText}.` : requestText,
        };
    },
    hint: ({ hint }, { t }) => ({
        title: t(`protection.hints.${hint}.title`),
        message: t(`protection.hints.${hint}.message`),
    }),
    notAssessed: ({ hasReading }, { t }) => ({
        title: t('visits.findings.notAssessed'),
        message: hasReading ? t('protection.notMeasuredMessage') : t('visits.findings.noReading'),
    }),
    archiveHazard: ({ acV }, { t, formatters }) => ({
        tone: 'danger',
        title: t('visits.findings.archiveHazard'),
        message: t('visits.findings.archivePeak', { voltage: formatters.formatDecimal(acV, 2) }),
    }),
    excursions: ({ excursionCount }, { t, formatters }) => ({
        title: t('visits.findings.excursions'),
        message: t('visits.findings.excursionCount', {
            count: excursionCount,
            countText: formatters.formatCount(excursionCount),
        }),
    }),
    clockDrift: ({ driftS }, { t, formatters }) => ({
        title: t('visits.findings.clockDrift'),
        message: `${describeDrift(driftS, { t, ...formatters })}.`,
    }),
};

/** @returns {{ tone: 'danger' | 'warning', title: string, message: string }} */
export function describeFinding(finding, context) {
    return { tone: 'warning', ...FINDING_DESCRIBERS[finding.type](finding, context) };
}
