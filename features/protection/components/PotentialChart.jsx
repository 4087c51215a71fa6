import { useMemo } from 'react';

import TimeSeriesChart from '../../../components/chart/TimeSeriesChart';
import { SERIES_TONES } from '../../../constants/theme';
import { useFormatters } from '../../preferences/useFormatters';
import { useCriteria } from '../criteriaStore';

const SERIES = Object.entries(SERIES_TONES).map(([key, tone]) => ({ key, tone }));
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
