import { useRouter } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import AppearanceRow from './AppearanceRow';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import SegmentedControl from '../../../components/SegmentedControl';
import LanguageToggle from '../../preferences/components/LanguageToggle';
import { usePreferencesStore } from '../../preferences/preferencesStore';
import { useFormatters } from '../../preferences/useFormatters';
import { useCriteria } from '../../protection/criteriaStore';

function PotentialUnitToggle() {
    const { t } = useTranslation();
    const { potentialUnit, setPreference } = usePreferencesStore();

    return (
        <SegmentedControl
            label={t('settings.unit.title')}
            options={[
                { value: 'mV', label: 'mV', accessibilityLabel: t('settings.unit.millivolts') },
                { value: 'V', label: 'V', accessibilityLabel: t('settings.unit.volts') },
            ]}
            value={potentialUnit}
            onChange={(value) => setPreference('potentialUnit', value)}
        />
    );
}

export default function PreferenceRows() {
    const { t } = useTranslation();
    const router = useRouter();
    const { formatPotential, formatPotentialWithUnit } = useFormatters();
    const criteria = useCriteria();

    return (
        <ListGroup>
            <ListRow icon={Languages} title={t('common.language')} trailing={<LanguageToggle />} />
            <ListRow icon={Ruler} title={t('settings.unit.title')} trailing={<PotentialUnitToggle />} />
            <AppearanceRow />
            <ListRow
                icon={ShieldCheck}
                title={t('settings.criteria.title')}
                subtitle={t('settings.criteria.range', {
                    from: formatPotential(criteria.maxMv),
                    to: formatPotentialWithUnit(criteria.minMv),
                })}
                onPress={() => router.navigate('/settings/criteria')}
            />
        </ListGroup>
    );
}
