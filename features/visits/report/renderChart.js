import { scaleLinear } from 'd3-scale';

import { html } from './markup';
import { listTimeTicks } from './timeTicks';
import { createValueScale, getValueTicks } from '../../../components/chart/chartScales';

const PLOT = { left: 50, top: 8, width: 690, height: 124 };
const VIEW_BOX = [-PLOT.left, -PLOT.top, PLOT.left + PLOT.width + 1, PLOT.top + PLOT.height + 20].join(' ');
const SERIES = [{ key: 'onMv' }, { key: 'offMv' }];
const MIN_VALUE_SPAN_MV = 200;
const TIME_LABEL_WIDTH = 76;

/** Breaks the line at each missing value, and draws a record without neighbours as a dot. */
function renderSeries(points, key, getX, getY) {
    const hasValue = (point) => typeof point?.[key] === 'number';
    const dots = [];
    let path = '';
    points.forEach((point, index) => {
        if (!hasValue(point)) {
            return;
        }
        const x = getX(point.timeMs).toFixed(1);
        const y = getY(point[key]).toFixed(1);
        if (hasValue(points[index - 1])) {
            path += `L${x} ${y}`;
        } else if (hasValue(points[index + 1])) {
            path += `M${x} ${y}`;
        } else {
            dots.push(html`<circle cx="${x}" cy="${y}" r="1.8" />`);
        }
    });
    return html`<g class="series ${key}"><path d="${path}" />${dots}</g>`;
}

/** Omits a tick whose label would cross the chart's right edge. */
function renderTimeAxis(getX, { formatDate, formatDayMonth, formatTime, utcOffsetMinutes }) {
    const [startMs, endMs] = getX.domain();
    const { ticksMs, hasDayStep } = listTimeTicks({ startMs, endMs }, utcOffsetMinutes);
    const visibleTicksMs = ticksMs.filter((timeMs) => getX(timeMs) + TIME_LABEL_WIDTH / 2 <= PLOT.width);
    return visibleTicksMs.map((timeMs) => {
        const x = getX(timeMs).toFixed(1);
        const label = hasDayStep ? formatDate(timeMs) : `${formatDayMonth(timeMs)} ${formatTime(timeMs)}`;
        return html`<path class="grid" d="M${x} 0V${PLOT.height + 3}" /><text
                x="${x}"
                y="${PLOT.height + 15}"
                text-anchor="middle"
                >${label}</text
            >`;
    });
}

function renderValueAxis(getY, band, { formatPotential }) {
    return getValueTicks(getY, band).map((valueMv) => {
        const y = getY(valueMv).toFixed(1);
        return html`<path class="grid" d="M-3 ${y}H${PLOT.width}" /><text x="-6" y="${y}" dy="3.5" text-anchor="end"
                >${formatPotential(valueMv)}</text
            >`;
    });
}

/** Renders the ON and OFF potentials of a loaded `ReportArchive`, more negative upward, over the criteria band. */
export function renderChart({ points, chartBounds }, criteria, { t, formatters }) {
    const band = { min: criteria.minMv, max: criteria.maxMv };
    const getX = scaleLinear([chartBounds.startMs, chartBounds.endMs], [0, PLOT.width]);
    const getY = createValueScale({
        points,
        series: SERIES,
        band,
        minValueSpan: MIN_VALUE_SPAN_MV,
        isInverted: true,
        height: PLOT.height,
    });
    const [bandTop, bandBottom] = [band.min, band.max].map((valueMv) => getY(valueMv).toFixed(1));

    return html`<figure>
        <svg class="chart" viewBox="${VIEW_BOX}" role="img" aria-label="${t('archiveSession.chart.potentials')}">
            <path class="band" d="M0 ${bandTop}H${PLOT.width}V${bandBottom}H0Z" />
            ${renderTimeAxis(getX, formatters)} ${renderValueAxis(getY, band, formatters)}
            <rect class="grid" width="${PLOT.width}" height="${PLOT.height}" />
            <path class="limit" d="M0 ${bandTop}H${PLOT.width}M0 ${bandBottom}H${PLOT.width}" />
            ${SERIES.map(({ key }) => renderSeries(points, key, getX, getY))}
        </svg>
        <figcaption>
            ${SERIES.map(({ key }) => html`<span><i class="${key}"></i>${t(`protection.quantities.${key}`)} (${formatters.potentialUnit})</span>`)}
            <span><i class="band"></i>${t('report.criteriaBand')}</span>
        </figcaption>
    </figure>`;
}
