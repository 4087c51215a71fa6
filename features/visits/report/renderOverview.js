import { html } from './markup';
import { renderFacts, renderStatus, renderTable } from './renderElements';
import { LOGO_SHIELD_PATH, LOGO_WAVE_PATH } from '../../../constants/logo';
import { GRADIENTS } from '../../../constants/theme';
import { formatUtcOffset } from '../../../utils/dateFormat';
import { formatQuantity, getQuantityUnit } from '../../archives/session/quantities';
import { getSiteTitle } from '../../connection/deviceHistoryStore';
import { describeFinding } from '../describeFinding';
import { getVisitStatus } from '../visitFindings';
import { describeCriteria, formatTimeSpan } from '../visitText';

const TABLE_QUANTITY_KEYS = ['onMv', 'offMv', 'acV'];

function renderBrandMark() {
    const { colors } = GRADIENTS.brand;
    return html`<svg class="mark" viewBox="-3 -3 30 30" aria-hidden="true">
        <linearGradient id="brand" x2="1" y2="1">
            ${colors.map((color, index) => html`<stop offset="${index / (colors.length - 1)}" stop-color="${color}" />`)}
        </linearGradient>
        <rect x="-3" y="-3" width="30" height="30" rx="8" fill="url(#brand)" />
        <path d="${LOGO_SHIELD_PATH} ${LOGO_WAVE_PATH}" />
    </svg>`;
}

/** Renders the title, and who made the visits, when, and against which criteria. */
export function renderHeader({ title, sites, createdAt }, context) {
    const { t, formatters } = context;
    const visits = sites.map(({ visit }) => visit);
    const startedAt = Math.min(...visits.map((visit) => visit.startedAt));
    const endedAt = Math.max(...visits.map((visit) => visit.endedAt));
    const zoneText = formatUtcOffset(formatters.utcOffsetMinutes);
    const criteriaTexts = new Set(visits.map(({ criteria }) => describeCriteria(criteria, context)));
    const facts = [
        [t('visits.visitedBy'), visits[0].userName],
        [t('report.time'), `${formatTimeSpan({ startedAt, endedAt }, formatters)} (${zoneText})`],
        [t('visits.criteria'), [...criteriaTexts].map((text) => html`<div>${text}</div>`)],
        [t('report.createdAt'), formatters.formatDateTime(createdAt)],
    ];

    return html`<header class="masthead">
            <div>
                <h1>${title}</h1>
                <p>${t('report.subject')} · ${formatters.formatDate(startedAt)}</p>
            </div>
            ${renderBrandMark()}<b>Katovolt</b>
        </header>
        ${renderFacts(facts)}`;
}

export function renderTotals(sites, { t }) {
    const countSites = (type) =>
        sites.filter(({ findings }) => findings.some((finding) => finding.type === type)).length;
    const totals = [
        [t('report.sitesVisited'), sites.length],
        [
            t('protection.status.protected'),
            sites.filter(({ visit }) => getVisitStatus(visit) === 'protected').length,
            'success',
        ],
        [t('protection.status.underProtected'), countSites('underProtected'), 'danger'],
        [t('protection.status.overProtected'), countSites('overProtected'), 'warning'],
        [t('visits.findings.notAssessed'), countSites('notAssessed')],
        [t('protection.shockHazard.title'), countSites('shockHazard'), 'danger'],
    ];
    return html`<div class="totals">
        ${totals.map(([label, count, tone]) => html`<div><b class="${count > 0 ? tone : 'muted'}">${count}</b> ${label}</div>`)}
    </div>`;
}

/** The assessment has its own column, so a finding that repeats it shows its margin instead. */
function renderFindingLine(finding, context) {
    const { t, formatters } = context;
    if (finding.marginMv !== undefined) {
        const margin = formatters.formatPotentialWithUnit(finding.marginMv);
        return html`<div>${t(`protection.margin.${finding.type}`, { margin })}</div>`;
    }
    return html`<div><span class="${finding.type}">${describeFinding(finding, context).title}</span></div>`;
}

/** The shock hazard finding follows the AC peak, so a lower last value would contradict it. */
const getTableValue = (visit, key) => (key === 'acV' ? visit.peakAcV : (visit.assessedReading?.[key] ?? null));

export function renderSiteTable(sites, context) {
    const { t, formatters } = context;
    const columns = [
        { title: t('report.siteNumber'), widthPercent: 4.5 },
        { title: t('archiveSession.columns.site'), widthPercent: 21 },
        { title: t('report.time'), widthPercent: 6.5 },
        ...TABLE_QUANTITY_KEYS.map((key) => ({
            title: `${t(`archiveSession.columns.${key}`)} (${getQuantityUnit(key, formatters)})`,
            widthPercent: 8,
            isNumeric: true,
        })),
        { title: t('report.assessment'), widthPercent: 20 },
        { title: t('report.findings') },
    ];
    const rows = sites.map(({ visit, findings }, index) => [
        index + 1,
        html`<b>${getSiteTitle(visit)}</b>${Boolean(visit.siteName) && html`<small>${visit.deviceSerial}</small>`}`,
        formatters.formatTime(visit.assessedReading?.receivedAtMs ?? visit.endedAt),
        ...TABLE_QUANTITY_KEYS.map((key) => formatQuantity(key, getTableValue(visit, key), formatters)),
        renderStatus(getVisitStatus(visit), t),
        findings.length > 0
            ? findings.map((finding) => renderFindingLine(finding, context))
            : html`<span class="muted">${t('report.noFindings')}</span>`,
    ]);
    return html`<h2>${t('report.overview')} <span class="muted">${t('report.overviewHint')}</span></h2>
        ${renderTable(columns, rows)}`;
}
