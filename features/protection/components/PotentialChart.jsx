import { useMemo } from 'react';

import TimeSeriesChart from '../../../components/chart/TimeSeriesChart';
import { useFormatters } from '../../preferences/useFormatters';
import { useCriteria } from '../criteriaStore';

const SERIES = [
    { key: 'onMv', tone: 'seriesOn' },
    { key: 'offMv', tone: 'seriesOff' },
];
const MIN_SPAN_MV = 100;

/** A `TimeSeriesChart` of `onMv` and `offMv`, more negative upward, with the criteria as a band. */
export default function PotentialChart(chartProps) {
    const { formatPotential } = useFormatters();
    const { minMv, maxMv } = useCriteria();
    const band = useMemo(() => ({ min: minMv, max: maxMv }), [minMv, maxMv]);

    return (
        <TimeSeriesChart
            series={SERIES}
            band={band}
            isInverted
            minValueSpan={MIN_SPAN_MV}
            formatValue={formatPotential}
            {...chartProps}
        />
    );
}
