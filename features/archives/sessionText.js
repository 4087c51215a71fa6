import { isSameDay } from 'date-fns/isSameDay';
import { subMonths } from 'date-fns/subMonths';

/** Says which records a download transfers. `sinceTs` is the newest stored record's time, or null without one. */
export function describeDownloadScope(sinceTs, { nowMs, t, formatters }) {
    if (sinceTs === null) {
        return t('archives.download.allRecords');
    }
    const date = isRecent(sinceTs, nowMs) ? formatters.formatDayMonth(sinceTs) : formatters.formatDate(sinceTs);
    return t('archives.download.recordsSince', { date });
}

/** Formats a session's date range, with years unless it lies in the six months up to its download. */
export function formatDateRange({ fromTs, toTs, downloadedAt }, { formatDate, formatDayMonth }) {
    const formatLimit = isRecent(fromTs, downloadedAt) && isRecent(toTs, downloadedAt) ? formatDayMonth : formatDate;
    const limits = isSameDay(fromTs, toTs) ? [fromTs] : [fromTs, toTs];
    return limits.map((timeMs) => formatLimit(timeMs)).join(' – ');
}

function isRecent(timeMs, referenceMs) {
    return timeMs > subMonths(referenceMs, 6) && (timeMs <= referenceMs || isSameDay(timeMs, referenceMs));
}

/** Returns the values for a plural text whose `countText` is a formatted number. */
export function getCountValues(count, { formatCount }) {
    return { count, countText: formatCount(count) };
}

/** Formats a percentage of records with one decimal, unless it is whole. */
export function formatShare(percent, { formatPercent }) {
    return formatPercent(percent, Number.isInteger(percent) ? 0 : 1);
}
