import { estimateIntervalS } from './discontinuities';
import { getTimeline } from './timeline';

/**
 * @typedef {import('./filterRecords').TimeRange} TimeRange
 * @typedef {TimeRange & { minSpanMs: number }} ChartBounds The widest viewport, and the span of the narrowest.
 */

const MIN_VISIBLE_INTERVAL_COUNT = 12;
const MIN_ARCHIVE_INTERVAL_S = 60;

export const getSpanMs = ({ startMs, endMs }) => endMs - startMs;

/**
 * @param {import('../recordColumns').RecordColumns} columns At least one record.
 * @returns {ChartBounds}
 */
export function getChartBounds(columns) {
    const { unixSeconds, length } = getTimeline(columns);
    const intervalS = Math.max(estimateIntervalS(unixSeconds, Math.floor(length / 2)), MIN_ARCHIVE_INTERVAL_S);
    const paddingS = unixSeconds[0] === unixSeconds[length - 1] ? intervalS : 0;
    const startMs = (unixSeconds[0] - paddingS) * 1000;
    const endMs = (unixSeconds[length - 1] + paddingS) * 1000;
    return { startMs, endMs, minSpanMs: Math.min(MIN_VISIBLE_INTERVAL_COUNT * intervalS * 1000, endMs - startMs) };
}

/**
 * Returns `viewport` zoomed and moved, within `bounds`.
 *
 * @param {TimeRange} viewport
 * @param {ChartBounds} bounds
 * @param {object} [change]
 * @param {number} [change.scale] Above 1 zooms in.
 * @param {number} [change.focalFraction] The position in the viewport that the zoom keeps fixed, from 0 to 1.
 * @param {number} [change.shiftFraction] The move toward later times, in viewport widths.
 * @returns {TimeRange}
 */
export function transformViewport(viewport, bounds, { scale = 1, focalFraction = 0.5, shiftFraction = 0 } = {}) {
    const spanMs = Math.round(Math.min(Math.max(getSpanMs(viewport) / scale, bounds.minSpanMs), getSpanMs(bounds)));
    const focalMs = viewport.startMs + focalFraction * getSpanMs(viewport);
    const requestedStartMs = Math.round(focalMs + (shiftFraction - focalFraction) * spanMs);
    const startMs = Math.min(Math.max(requestedStartMs, bounds.startMs), bounds.endMs - spanMs);
    return { startMs, endMs: startMs + spanMs };
}

/** @returns {TimeRange} A range that has the excursion in its middle third. */
export function getExcursionRange({ startMs, durationS }) {
    return { startMs: startMs - durationS * 1000, endMs: startMs + 2 * durationS * 1000 };
}
