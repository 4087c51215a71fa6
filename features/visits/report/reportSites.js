import { yieldToEventLoop } from '../../../utils/abort';
import { getErrorCode } from '../../../utils/errors';
import { downsampleRecords } from '../../archives/session/downsampleRecords';
import { summarizeRecords } from '../../archives/session/summary';
import { getTimeRange } from '../../archives/session/timeline';
import { getChartBounds } from '../../archives/session/viewport';
import { FINDING_TYPES, listFindings } from '../visitFindings';

/**
 * @typedef {object} ReportArchive Has only `recordCount` and `state` unless it is `loaded`.
 * @property {'loaded' | 'deleted' | 'unreadable'} state
 * @property {number} recordCount
 * @property {ReturnType<typeof summarizeRecords>} summary
 * @property {import('../../archives/session/filterRecords').TimeRange} timeRange
 * @property {import('../../archives/session/viewport').ChartBounds} chartBounds
 * @property {ReturnType<typeof downsampleRecords>} points
 *
 * @typedef {object} ReportSite
 * @property {import('../visit').Visit} visit
 * @property {ReportArchive[]} archives
 * @property {import('../visitFindings').Finding[]} findings
 */

const CHART_BUCKET_COUNT = 160;

/** Yields to the UI before decoding the records and again before summarizing them. */
async function loadArchive(range, criteria, loadRecords) {
    const recordCount = range.endIndex - range.startIndex;
    let columns;
    await yieldToEventLoop();
    try {
        columns = await loadRecords(range.sessionId, range);
    } catch (error) {
        return { recordCount, state: getErrorCode(error) === 'archive_not_found' ? 'deleted' : 'unreadable' };
    }
    await yieldToEventLoop();
    const chartBounds = getChartBounds(columns);
    return {
        recordCount,
        state: 'loaded',
        summary: summarizeRecords(columns, criteria),
        timeRange: getTimeRange(columns),
        chartBounds,
        points: downsampleRecords(columns, ['onMv', 'offMv'], chartBounds, CHART_BUCKET_COUNT),
    };
}

function getSeverityRank({ findings }) {
    return findings.length > 0 ? FINDING_TYPES.indexOf(findings[0].type) : FINDING_TYPES.length;
}

/**
 * Summarizes each visit's records, holding one archive in memory at a time.
 *
 * @returns {Promise<ReportSite[]>} Ordered by the most severe finding, then by time.
 */
export async function loadReportSites(visits, loadRecords) {
    const sites = [];
    for (const visit of visits) {
        const archives = [];
        for (const range of visit.archiveRanges) {
            archives.push(await loadArchive(range, visit.criteria, loadRecords));
        }
        sites.push({ visit, archives, findings: listFindings(visit) });
    }
    return sites.sort(
        (first, second) =>
            getSeverityRank(first) - getSeverityRank(second) || first.visit.startedAt - second.visit.startedAt,
    );
}
