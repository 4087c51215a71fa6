import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';

import SignalStrength from './SignalStrength';
import IconCircle from '../../../components/IconCircle';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import SectionHeader from '../../../components/SectionHeader';
import ThemedText from '../../../components/ThemedText';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { selectIsConnecting, useConnectionStore } from '../../connection/connectionStore';
import { getDeviceTitle } from '../../connection/deviceHistoryStore';
import { useScanStore } from '../../connection/scanStore';
import { useOpenDevice } from '../../connection/useOpenDevice';
import { useStableDeviceOrder } from '../useStableDeviceOrder';

function NearbyDeviceRow({ device }) {
    const { t } = useTranslation();
    const isCompact = useIsCompactLayout();
    const openDevice = useOpenDevice();
    const connection = useConnectionStore();
    const isCurrent = connection.device?.bleId === device.bleId;
    const isConnecting = isCurrent && selectIsConnecting(connection);
    const isConnected = isCurrent && connection.state === 'connected';
    const stateText = (isConnecting || isConnected) && t(`connection.states.${connection.state}`);
    // A wrapped subtitle would move the rows below. The banner shows the current device's serial too.
    const canFitSerial = !isConnecting && !(isConnected && isCompact);

    return (
        <ListRow
            leading={<IconCircle icon={Radio} tone={isConnected ? 'success' : undefined} isBusy={isConnecting} />}
            title={getDeviceTitle(device)}
            subtitle={[canFitSerial && device.serial, stateText].filter(Boolean).join(' · ')}
            trailing={<SignalStrength rssi={device.lastRssi} />}
            onPress={() => openDevice(device)}
        />
    );
}

export default function NearbyDevices() {
    const { t } = useTranslation();
    const isHandshaking = useConnectionStore(({ state }) => state === 'handshaking');
    const { orderedDevices, touchHandlers } = useStableDeviceOrder(useScanStore((state) => state.devices));

    if (orderedDevices.length === 0) {
        return null;
    }
    return (
        <>
            <SectionHeader title={t('home.nearby')} />
            <ListGroup testID="nearby-devices" {...touchHandlers}>
                {orderedDevices.map((device) => (
                    <NearbyDeviceRow key={device.bleId} device={device} />
                ))}
            </ListGroup>
            {isHandshaking && (
                <ThemedText variant="caption" tone="textSecondary" align="center">
                    {t('home.pairingHint')}
                </ThemedText>
            )}
        </>
    );
}
