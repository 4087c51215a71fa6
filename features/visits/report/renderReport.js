import { html, Markup } from './markup';
import { renderHeader, renderSiteTable, renderTotals } from './renderOverview';
import { renderSite } from './renderSite';
import { REPORT_STYLES } from './reportStyles';
import { yieldToEventLoop } from '../../../utils/abort';

/**
 * Returns the self-contained HTML document of a report.
 *
 * @param {{ scope: 'day' | 'visit', sites: import('./reportSites').ReportSite[], createdAt: number }} report
 * @param {{ t: Function, formatters: object }} context
 */
export async function renderReport({ scope, sites, createdAt }, context) {
    const { t, formatters } = context;
    const title = scope === 'day' ? t('report.dayTitle') : t('report.visitTitle');
    const hasSeveralSites = sites.length > 1;
    const sections = [];
    for (const site of sites) {
        await yieldToEventLoop();
        const titlePrefix = hasSeveralSites ? `${sections.length + 1}. ` : '';
        sections.push(renderSite(site, titlePrefix, context));
    }
    const method = html`<p class="method muted">${t('report.method')}</p>`;
    const content = hasSeveralSites
        ? [renderTotals(sites, context), renderSiteTable(sites, context), method, sections]
        : [sections, method];

    return html`<!DOCTYPE html>
        <html lang="${formatters.language}">
            <head>
                <meta charset="utf-8" />
                <meta name="viewport" content="width=device-width, initial-scale=1" />
                <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
                <title>${title}</title>
                <style>
                    ${new Markup(REPORT_STYLES)}
                </style>
            </head>
            <body class="${hasSeveralSites && 'severalSites'}">
                ${renderHeader({ title, sites, createdAt }, context)} ${content}
            </body>
        </html>`.text;
}
