import { createFormatters } from '../../../utils/formatters';
import { getWallClock } from '../../clock/wallClock';

/** Returns the app's formatters with dates and times in the zone `utcOffsetMinutes`, whatever the phone's zone is. */
export function createReportFormatters({ utcOffsetMinutes, ...options }) {
    const formatters = createFormatters(options);
    const formatDate = (timeMs) => formatters.formatDate(getWallClock(timeMs, utcOffsetMinutes).day);
    const formatTime = (timeMs) => getWallClock(timeMs, utcOffsetMinutes).timeText.slice(0, 'HH:mm'.length);

    return {
        ...formatters,
        utcOffsetMinutes,
        formatDate,
        formatTime,
        formatDayMonth: (timeMs) => formatters.formatDayMonth(getWallClock(timeMs, utcOffsetMinutes).day),
        formatDateTime: (timeMs) => `${formatDate(timeMs)} ${formatTime(timeMs)}`,
    };
}
