import { describeVisitChange } from './visitText';
import { formatQuantity, getQuantityUnit } from '../archives/session/quantities';
import { getCountValues } from '../archives/sessionText';
import { describeDrift } from '../clock/clockDrift';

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
        const { label, newText, resultText, detailText } = describeVisitChange(change, context);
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
    alarm: ({ quantity, value }, { t, formatters }) => ({
        title: t('visits.findings.alarm', { quantity: t(`archiveSession.columns.${quantity}`) }),
        message: t('visits.findings.alarmValue', {
            value: `${formatQuantity(quantity, value, formatters)}\u00A0${getQuantityUnit(quantity, formatters)}`,
        }),
    }),
    offLost: ({ assessedAtMs }, { t, formatters }) => ({
        title: t('visits.findings.offLost'),
        message: t('visits.findings.assessedAt', { time: formatters.formatTime(assessedAtMs) }),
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
    excursions: ({ minOffMv, maxOffMv }, { t, formatters: { formatPotentialWithUnit } }) => ({
        title: t('visits.findings.excursions'),
        message: t('visits.findings.archiveOffRange', {
            min: formatPotentialWithUnit(minOffMv),
            max: formatPotentialWithUnit(maxOffMv),
        }),
    }),
    partialDownload: ({ remainingRecordCount }, { t, formatters }) => ({
        title: t('visits.findings.partialDownload'),
        message: t('visits.findings.remainingRecordCount', getCountValues(remainingRecordCount, formatters)),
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
