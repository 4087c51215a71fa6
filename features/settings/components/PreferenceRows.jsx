import { useRouter } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppearanceRow from './AppearanceRow';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import SegmentedControl from '../../../components/SegmentedControl';
import { SPACING } from '../../../constants/layout';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import LanguageToggle from '../../preferences/components/LanguageToggle';
import { usePreferencesStore } from '../../preferences/preferencesStore';
import { useFormatters } from '../../preferences/useFormatters';
import { useCriteria } from '../../protection/criteriaStore';

/** In the compact layout a title would break within a word beside `toggle`, so the toggle goes under it. */
function ToggleRow({ icon, title, toggle }) {
    const isCompact = useIsCompactLayout();
    if (!isCompact) {
        return <ListRow icon={icon} title={title} trailing={toggle} />;
    }
    return (
        <View style={styles.stackedRow}>
            <ListRow icon={icon} title={title} />
            {toggle}
        </View>
    );
}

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
            <ToggleRow icon={Languages} title={t('common.language')} toggle={<LanguageToggle />} />
            <ToggleRow icon={Ruler} title={t('settings.unit.title')} toggle={<PotentialUnitToggle />} />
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

const styles = StyleSheet.create({
    stackedRow: { paddingBottom: SPACING.gap },
});
