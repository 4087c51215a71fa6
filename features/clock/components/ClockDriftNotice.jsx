import { useNavigation } from 'expo-router';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice';
import { useConnectionStore } from '../../connection/connectionStore';
import { useFormatters } from '../../preferences/useFormatters';
import { classifyDrift, describeDrift } from '../clockDrift';
import { useClockStore } from '../clockStore';

/** Warns about the connected device's excessive drift, and opens the Clock screen. */
export default function ClockDriftNotice() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDuration } = useFormatters();
    const isConnected = useConnectionStore((state) => state.client !== null);
    const measurement = useClockStore((state) => state.measurement);

    // `router.navigate` would push a second Device screen onto a change log that was left open; `pop` closes it.
    function openClock() {
        navigation.navigate('device', { screen: 'index', params: { section: 'clock' }, pop: true });
    }

    if (!isConnected || !measurement || classifyDrift(measurement.driftS) !== 'excessive') {
        return null;
    }
    return (
        <Notice
            icon={ClockAlert}
            tone="warning"
            title={t('clock.driftWarning')}
            message={describeDrift(measurement.driftS, { t, formatDuration })}
            onPress={openClock}
        />
    );
}
