import { html } from './markup';
import { renderChart } from './renderChart';
import { renderBlock, renderStatus, renderTable } from './renderElements';
import { MISSING_VALUE } from '../../../utils/numberFormat';
import { formatQuantity, getQuantityUnit, QUANTITY_KEYS } from '../../archives/session/quantities';
import { getCountValues } from '../../archives/sessionText';

const MAX_EXCURSION_ROW_COUNT = 5;
const STATISTIC_NAMES = ['min', 'average', 'max'];

function renderShares({ recordCounts, percents }, { t, formatters: { formatCount, formatPercent } }) {
    return renderTable(
        [
            { title: t('report.assessment'), widthPercent: 54 },
            { title: t('report.records'), isNumeric: true },
            { title: t('report.share'), isNumeric: true },
        ],
        Object.entries(recordCounts).map(([status, recordCount]) => [
            html`<span class="${recordCount === 0 && 'empty'}">${renderStatus(status, t)}</span>`,
            formatCount(recordCount),
            percents[status] === null ? MISSING_VALUE : formatPercent(percents[status], 1),
        ]),
    );
}

function renderStatistics({ statistics }, { t, formatters }) {
    return renderTable(
        [
            { title: t('report.quantity'), widthPercent: 43 },
            ...STATISTIC_NAMES.map((name) => ({ title: t(`archiveSession.statistics.${name}`), isNumeric: true })),
        ],
        QUANTITY_KEYS.map((key) => [
            `${t(`protection.quantities.${key}`)} (${getQuantityUnit(key, formatters)})`,
            ...STATISTIC_NAMES.map((name) => formatQuantity(key, statistics[key][name], formatters)),
        ]),
    );
}

function renderExcursions({ excursions }, { t, formatters }) {
    const longestExcursions = [...excursions]
        .sort((first, second) => second.durationS - first.durationS)
        .slice(0, MAX_EXCURSION_ROW_COUNT)
        .sort((first, second) => first.row - second.row);
    const counts = { shownCount: longestExcursions.length, totalText: formatters.formatCount(excursions.length) };
    const table = renderTable(
        [
            { title: t('report.assessment') },
            { title: t('report.start') },
            { title: t('report.duration'), isNumeric: true },
            { title: `${t('report.worstOff')} (${formatters.potentialUnit})`, isNumeric: true },
        ],
        longestExcursions.map(({ status, startMs, durationS, worstMv }) => [
            renderStatus(status, t),
            formatters.formatDateTime(startMs),
            formatters.formatDuration(durationS),
            formatters.formatPotential(worstMv),
        ]),
    );
    const isComplete = longestExcursions.length === excursions.length;
    return renderBlock(isComplete ? t('report.excursions') : t('report.longestExcursions', counts), table);
}

/** @param {import('./reportSites').ReportArchive} archive */
export function renderArchive(archive, criteria, context) {
    const { t, formatters } = context;
    const { state, recordCount, summary, timeRange } = archive;
    const title = `${t('archiveSession.title')} · ${t('archives.recordCount', getCountValues(recordCount, formatters))}`;
    if (state !== 'loaded') {
        const reason = state === 'deleted' ? t('report.archiveDeleted') : t('report.archiveUnreadable');
        return renderBlock(title, html`<p>${reason}</p>`);
    }
    const rangeText = `${formatters.formatDateTime(timeRange.startMs)} – ${formatters.formatDateTime(timeRange.endMs)}`;
    const continuityText = t('report.continuity', {
        gapCount: formatters.formatCount(summary.gaps.length),
        jumpCount: formatters.formatCount(summary.clockJumps.length),
    });
    const content = html`${renderChart(archive, criteria, context)}
        <div class="summary">
            <div>
                ${renderShares(summary, context)}
                <p class="muted">${continuityText}</p>
            </div>
            <div>${renderStatistics(summary, context)}</div>
        </div>`;

    return [
        renderBlock(html`${title} <span class="muted">${rangeText}</span>`, content),
        summary.excursions.length > 0 && renderExcursions(summary, context),
    ];
}
