import { html } from './markup';
import { renderArchive } from './renderArchive';
import { renderBlock, renderFacts, renderFindingTitle, renderStatus, renderTable } from './renderElements';
import { QUANTITY_KEYS } from '../../archives/session/quantities';
import { getSiteTitle } from '../../connection/deviceHistoryStore';
import { getProtectionStatus } from '../../protection/assessment';
import { describeFinding } from '../describeFinding';
import { countDownloadedRecords } from '../visit';
import { getVisitStatus } from '../visitFindings';
import {
    describeClock,
    describeCriteria,
    describeReadings,
    describeVisitChange,
    formatTimeSpan,
    listTitledReadings,
} from '../visitText';

function renderFinding(finding, context) {
    const description = describeFinding(finding, context);
    return html`<p class="finding ${finding.type}">${renderFindingTitle(description)} ${description.message}</p>`;
}

function renderReadings(visit, context) {
    const { t, formatters } = context;
    const readings = listTitledReadings(visit, t);
    const quantities = describeReadings(readings, visit.criteria, context);
    return renderTable(
        [
            { title: t('report.reading'), widthPercent: 16 },
            ...quantities.map((quantity) => ({
                title: html`${quantity.shortLabel}<br />${quantity.unit}`,
                widthPercent: QUANTITY_KEYS.includes(quantity.key) ? 7 : undefined,
                isNumeric: true,
            })),
            { title: t('report.assessment'), widthPercent: 20 },
        ],
        readings.map(({ title, reading: { receivedAtMs, offMv } }, index) => [
            html`<b>${title}</b> ${formatters.formatTime(receivedAtMs)}`,
            ...quantities.map(({ texts }) => texts[index]),
            renderStatus(getProtectionStatus(offMv, visit.criteria), t),
        ]),
    );
}

function renderChanges(changes, context) {
    const { t, formatters } = context;
    const rows = changes.map((change) => {
        const { label, oldText, newText, status, resultText, detailText } = describeVisitChange(change, context);
        const isProblem = status !== 'ok' && status !== 'cancelled';
        const result = isProblem ? renderFindingTitle({ tone: 'warning', title: resultText }) : resultText;
        return [formatters.formatTime(change.at), label, oldText, newText, html`${result} ${detailText}`];
    });
    const columns = [
        { title: t('report.time'), widthPercent: 8 },
        { title: t('report.setting'), widthPercent: 20 },
        { title: t('report.oldValue') },
        { title: t('report.newValue') },
        { title: t('report.result'), widthPercent: 38 },
    ];
    return renderBlock(t('report.changes'), renderTable(columns, rows));
}

/** @param {import('./reportSites').ReportSite} site */
export function renderSite({ visit, archives, findings }, titlePrefix, context) {
    const { t, formatters } = context;
    const deviceTexts = [
        visit.deviceSerial,
        visit.model,
        `${t('configuration.fields.firmware')} ${visit.firmwareVersion}`,
    ];
    const facts = [
        [t('report.onSite'), formatTimeSpan(visit, formatters)],
        [t('visits.criteria'), describeCriteria(visit.criteria, context)],
        [t('visits.clockAsFound'), describeClock(visit, context)],
        [t('visits.downloadedRecords'), formatters.formatCount(countDownloadedRecords(visit))],
    ];

    return html`<section class="site">
        <div class="block">
            <header>
                <h3>${titlePrefix}${getSiteTitle(visit)}</h3>
                <span class="muted">${deviceTexts.join(' · ')}</span>
                ${renderStatus(getVisitStatus(visit), t)}
            </header>
            ${findings.map((finding) => renderFinding(finding, context))} ${renderFacts(facts)}
            ${visit.lastReading && renderReadings(visit, context)}
        </div>
        ${archives.map((archive) => renderArchive(archive, visit.criteria, context))}
        ${visit.changes.length > 0 && renderChanges(visit.changes, context)}
        ${visit.note.trim() !== '' && renderBlock(t('visits.note.label'), html`<p class="note">${visit.note.trim()}</p>`)}
    </section>`;
}
