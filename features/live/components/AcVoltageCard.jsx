import { useTranslation } from 'react-i18next';

import AlarmValueCard from './AlarmValueCard';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useDeviceConfigStore } from '../../configuration/deviceConfigStore';
import { useFormatters } from '../../preferences/useFormatters';

const COMPACT_VALUE_STYLE = { fontSize: 17 };

export default function AcVoltageCard(props) {
    const { t } = useTranslation();
    const isCompact = useIsCompactLayout();
    const { formatDecimal } = useFormatters();
    const config = useDeviceConfigStore((state) => state.config);

    return (
        <AlarmValueCard
            {...props}
            quantity="acV"
            value={formatDecimal(props.reading.acV, 2)}
            unit="V"
            valueStyle={isCompact && COMPACT_VALUE_STYLE}
            limitsText={config && t('live.acLimit', { max: formatDecimal(config.acMaxV, 2) })}
            alarmLabel={t('live.alarm')}
        />
    );
}
