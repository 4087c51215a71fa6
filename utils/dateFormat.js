import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';

const DATE_LOCALES = { en: enGB, tr };
const DATE_PATTERNS = { en: 'd MMM yyyy', tr: 'dd.MM.yyyy' };
const RELATIVE_DAY_KEYS = ['common.today', 'common.yesterday'];
const DURATION_UNITS = [
    { key: 'common.duration.days', lengthS: 86_400 },
    { key: 'common.duration.hours', lengthS: 3600 },
    { key: 'common.duration.minutes', lengthS: 60 },
    { key: 'common.duration.seconds', lengthS: 1 },
];

/** Formats minutes east of UTC, such as `UTC+03:00` for 180. */
export function formatUtcOffset(offsetMinutes) {
    const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
    const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
    return `UTC${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** Returns formatters for the phone's time zone. Each `date` is a `Date`, Unix milliseconds or an ISO string. */
export function createDateFormatters({ language, t }) {
    const formatPattern = (date, pattern) => format(date, pattern, { locale: DATE_LOCALES[language] });
    const formatDate = (date) => formatPattern(date, DATE_PATTERNS[language]);
    const formatDayMonth = (date) => formatPattern(date, 'd MMM');
    const formatTime = (date) => formatPattern(date, 'HH:mm');

    /** Returns "Today", "Yesterday" or the date, with its year only when that is not the year of `nowMs`. */
    function formatRelativeDay(date, nowMs) {
        const relativeDayKey = RELATIVE_DAY_KEYS[differenceInCalendarDays(nowMs, date)];
        if (relativeDayKey) {
            return t(relativeDayKey);
        }
        return isSameYear(date, nowMs) ? formatDayMonth(date) : formatDate(date);
    }

    /** Formats the largest unit of `durationS` and the next one when it is not zero, such as "3 h 20 min". */
    function formatDuration(durationS) {
        const wholeSeconds = Math.round(durationS);
        const unitIndex = DURATION_UNITS.findIndex(({ lengthS }) => lengthS <= Math.max(wholeSeconds, 1));
        const [majorUnit, minorUnit] = DURATION_UNITS.slice(unitIndex);
        const majorText = t(majorUnit.key, { value: Math.floor(wholeSeconds / majorUnit.lengthS) });
        const minorValue = minorUnit ? Math.floor((wholeSeconds % majorUnit.lengthS) / minorUnit.lengthS) : 0;
        return minorValue > 0 ? `${majorText} ${t(minorUnit.key, { value: minorValue })}` : majorText;
    }

    return {
        formatDate,
        formatDayMonth,
        formatTime,
        formatTimeWithSeconds: (date) => formatPattern(date, 'HH:mm:ss'),
        formatDateTime: (date) => `${formatDate(date)} ${formatTime(date)}`,
        formatRelativeDay,
        formatDuration,
    };
}
