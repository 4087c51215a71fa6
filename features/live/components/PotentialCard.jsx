import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import AlarmValueCard from './AlarmValueCard';
import SeriesDot from './SeriesDot';
import Badge from '../../../components/Badge';
import { TEXT_VARIANTS } from '../../../constants/typography';
import { useDeviceConfigStore } from '../../configuration/deviceConfigStore';
import { useFormatters } from '../../preferences/useFormatters';
import { useLiveLayout } from '../useLiveLayout';

const LIMIT_FIELDS = { onMv: ['onMinMv', 'onMaxMv'], offMv: ['offMinMv', 'offMaxMv'] };

/** @param {{ quantity: 'onMv' | 'offMv' }} props */
export default function PotentialCard(props) {
    const { quantity, reading, ageText } = props;
    const { t } = useTranslation();
    const { formatPotential, potentialUnit } = useFormatters();
    const { potentialFontSize, canFitFullLimits, isNarrow } = useLiveLayout();
    const config = useDeviceConfigStore((state) => state.config);
    // Potentials are normally negative, so an unsigned one is easily misread as negative.
    const positiveSign = reading[quantity] > 0 ? '+' : '';

    function formatLimits() {
        const [min, max] = LIMIT_FIELDS[quantity].map((field) => formatPotential(config[field]));
        return canFitFullLimits ? t('live.limits', { min, max }) : t('live.shortLimits', { min, max });
    }

    return (
        <AlarmValueCard
            {...props}
            marker={<SeriesDot quantity={quantity} />}
            value={positiveSign + formatPotential(reading[quantity])}
            unit={potentialUnit}
            valueStyle={[TEXT_VARIANTS.reading, { fontSize: potentialFontSize }]}
            limitsText={config && formatLimits()}
            alarmLabel={isNarrow ? t('live.alarm') : t('live.outOfLimits')}
            staleBadge={ageText && <Badge icon={Clock} tone="textSecondary" label={t('live.age', { age: ageText })} />}
        />
    );
}
