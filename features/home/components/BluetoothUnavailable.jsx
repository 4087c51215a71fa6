import { useRouter } from 'expo-router';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import ThemedText from '../../../components/ThemedText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { translateError } from '../../../utils/translateError';
import { useBluetoothStore } from '../../connection/bluetoothStore';
import { useScanStore } from '../../connection/scanStore';

const ICONS_BY_STATE = { bluetooth_off: BluetoothOff, permission_denied: LockKeyhole, location_off: MapPinOff };

export default function BluetoothUnavailable({ bluetoothState }) {
    const { t } = useTranslation();
    const router = useRouter();
    const openSettings = useBluetoothStore((state) => state.openSettings);
    const startScan = useScanStore((state) => state.startScan);
    const { title, message } = translateError({ code: bluetoothState }, t);
    useAnnouncement(title);

    if (bluetoothState === 'bluetooth_unsupported') {
        return (
            <EmptyState icon={BluetoothOff} title={title} message={message}>
                <Button label={t('home.openArchives')} onPress={() => router.navigate('/archives')} />
            </EmptyState>
        );
    }
    // iOS lets an app open only its own settings page.
    const details = Platform.OS === 'ios' && bluetoothState === 'bluetooth_off' && (
        <ThemedText variant="caption" align="center">
            {t('home.iosBluetoothSteps')}
        </ThemedText>
    );
    return (
        <EmptyState icon={ICONS_BY_STATE[bluetoothState]} title={title} message={message} details={details}>
            <Button variant="secondary" label={t('home.scan')} onPress={startScan} />
            <Button label={t('connection.openSettings')} onPress={() => openSettings(bluetoothState)} />
        </EmptyState>
    );
}
