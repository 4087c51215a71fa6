import Footprints from 'lucide-react-native/icons/footprints';
import Power from 'lucide-react-native/icons/power';
import SearchX from 'lucide-react-native/icons/search-x';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import EmptyState from '../../../components/EmptyState';
import IconCircle from '../../../components/IconCircle';
import ThemedText from '../../../components/ThemedText';
import { SPACING } from '../../../constants/layout';

const TIPS = [
    { icon: Footprints, textKey: 'home.noDevices.distanceTip' },
    { icon: Power, textKey: 'home.noDevices.powerTip' },
    { icon: Smartphone, textKey: 'home.noDevices.otherPhoneTip' },
];

export default function NoDevicesFound() {
    const { t } = useTranslation();
    const tips = TIPS.map(({ icon, textKey }) => (
        <View key={textKey} style={styles.tip}>
            <IconCircle icon={icon} size={36} />
            <ThemedText tone="textSecondary" style={styles.tipText}>
                {t(textKey)}
            </ThemedText>
        </View>
    ));

    return <EmptyState icon={SearchX} title={t('home.noDevices.title')} details={tips} />;
}

const styles = StyleSheet.create({
    tip: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
    tipText: { flex: 1 },
});
