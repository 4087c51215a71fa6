import { REPORT_COLORS as colors, REPORT_FONT_STACK } from '../../../constants/report';

// The printer sets the page margins. A WebView without page margin boxes leaves the page numbers out.
const PAGE_STYLES = `
@page { @bottom-right { content: counter(page) ' / ' counter(pages); font: 7pt ${REPORT_FONT_STACK}; color: ${colors.textSecondary}; } }
* { margin: 0; box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 8pt/1.3 ${REPORT_FONT_STACK}; font-variant-numeric: tabular-nums; color: ${colors.textPrimary}; }
body { padding: 0 1pt; overflow-wrap: anywhere; -webkit-text-size-adjust: none; }
`;

// WebKit honours neither `break-after` nor `break-inside` on a table row. So a heading shares an unbreakable block
// with its content, and each row is laid out as a table of its own.
const PAGE_BREAK_STYLES = `
.block, .method, tr, .severalSites .site { break-inside: avoid; }
tr { display: table; table-layout: fixed; width: 100%; }
`;

const ELEMENT_STYLES = `
h1 { font-size: 19pt; letter-spacing: -0.3pt; }
h2 { margin: 10pt 0 3pt; font-size: 11pt; }
h3 { font-size: 11pt; }
h4 { margin-bottom: 2pt; font-size: 9pt; }
h2 .muted, h4 .muted { margin-left: 5pt; font-size: 8pt; font-weight: normal; }
small { display: block; font-size: 7pt; line-height: 1.15; color: ${colors.textSecondary}; }
dl { display: flex; justify-content: space-between; gap: 12pt; margin: 7pt 0; }
dt, th { font-size: 7pt; font-weight: normal; color: ${colors.textSecondary}; }
table { width: 100%; border-spacing: 0; }
th, td { padding: 1.5pt 3pt; text-align: left; }
th { vertical-align: bottom; white-space: nowrap; border-bottom: 0.75pt solid ${colors.textSecondary}; }
td { vertical-align: top; border-bottom: 0.5pt solid ${colors.border}; }
.number { text-align: right; white-space: nowrap; }
.number + .text { padding-left: 12pt; }
.muted { color: ${colors.textSecondary}; }
.success { color: ${colors.success}; }
.warning { color: ${colors.warning}; }
.danger { color: ${colors.danger}; }
.status { font-weight: bold; white-space: nowrap; }
.empty .status { font-weight: normal; color: ${colors.textSecondary}; }
.symbol { width: 1.05em; height: 1.05em; margin-right: 0.4em; vertical-align: -0.17em; fill: currentColor; }
.symbol path, .mark path { fill: none; stroke: ${colors.onBrand}; stroke-width: 1.4; stroke-linecap: round; stroke-linejoin: round; }
`;

const OVERVIEW_STYLES = `
.masthead { display: flex; align-items: center; gap: 7pt; padding-bottom: 8pt; border-bottom: 1.5pt solid ${colors.brand}; }
.masthead div { flex: 1; }
.masthead p { font-size: 10pt; color: ${colors.textSecondary}; }
.masthead b { font-size: 14pt; }
.masthead + dl dd { font-size: 8.5pt; font-weight: bold; }
.mark { width: 30pt; height: 30pt; }
.totals { display: flex; gap: 5pt; margin-top: 9pt; }
.totals div { flex: auto; padding: 5pt 7pt; border-radius: 5pt; background: ${colors.background}; font-size: 7.5pt; }
.totals b { display: block; font-size: 15pt; line-height: 1.15; }
td .shockHazard { padding: 0.5pt 3pt; border-radius: 2pt; background: ${colors.danger}; color: ${colors.onBrand}; font-weight: bold; }
h2 + table td { padding-top: 2.5pt; padding-bottom: 2.5pt; }
.method { margin-top: 9pt; font-size: 7pt; }
`;

const SITE_STYLES = `
.site { padding-top: 8pt; }
.block { padding-top: 8pt; }
.site header { display: flex; align-items: baseline; gap: 8pt; padding: 5pt 7pt; border-radius: 4pt; background: ${colors.surfaceRaised}; }
.site header .status { margin-left: auto; font-size: 9pt; }
.site dl { margin: 5pt 3pt 3pt; }
.finding { margin-top: 3pt; padding: 0 7pt; }
.finding .status { margin-right: 3pt; }
.finding.shockHazard { padding: 3pt 5.5pt; border: 1.5pt solid ${colors.danger}; border-radius: 4pt; }
.summary { display: flex; gap: 18pt; }
.summary > :first-child { flex: 2; }
.summary > :last-child { flex: 3; }
.summary p { padding: 2pt 3pt; }
.note { padding-left: 7pt; border-left: 1.5pt solid ${colors.border}; white-space: pre-wrap; }
`;

const CHART_STYLES = `
.chart { display: block; width: 100%; fill: none; }
.chart text { fill: ${colors.textSecondary}; font-size: 10px; }
.chart .grid { stroke: ${colors.border}; stroke-width: 0.7; }
.chart .band { fill: ${colors.criteriaBand}; }
.chart .limit { stroke: ${colors.success}; stroke-dasharray: 5 3; }
.chart .series { stroke: currentColor; stroke-width: 1.2; stroke-linecap: round; stroke-linejoin: round; }
.chart circle { fill: currentColor; }
.onMv { color: ${colors.seriesOn}; }
.offMv { color: ${colors.seriesOff}; }
figcaption { display: flex; justify-content: center; gap: 14pt; margin-bottom: 3pt; font-size: 7pt; color: ${colors.textSecondary}; }
figcaption i { display: inline-block; width: 14pt; margin-right: 4pt; border-top: 1.5pt solid; vertical-align: middle; }
figcaption .band { height: 7pt; border: dashed ${colors.success}; border-width: 0.75pt 0; background: ${colors.criteriaBand}; }
`;

export const REPORT_STYLES = [
    PAGE_STYLES,
    PAGE_BREAK_STYLES,
    ELEMENT_STYLES,
    OVERVIEW_STYLES,
    SITE_STYLES,
    CHART_STYLES,
].join('');
