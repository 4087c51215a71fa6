import { useTranslation } from 'react-i18next';

import BluetoothUnavailable from './BluetoothUnavailable';
import GettingStarted from './GettingStarted';
import NoDevicesFound from './NoDevicesFound';
import ScanPulse from './ScanPulse';
import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import { canConnect } from '../../../services/ble/transport';
import { useBluetoothStore } from '../../connection/bluetoothStore';
import ConnectionFailure from '../../connection/components/ConnectionFailure';
import { selectIsConnecting, useConnectionStore } from '../../connection/connectionStore';
import { useDeviceHistoryStore } from '../../connection/deviceHistoryStore';
import { useScanStore } from '../../connection/scanStore';

/** The Bluetooth state, the Scan button and the outcome of the last scan or connection. */
export default function ScanSection() {
    const { t } = useTranslation();
    const bluetoothState = useBluetoothStore(({ state }) => state);
    const isConnecting = useConnectionStore(selectIsConnecting);
    const { status, devices, error, startScan, stopScan } = useScanStore();
    const hasHistory = useDeviceHistoryStore((history) => history.devices.length > 0);
    const isScanning = status === 'scanning';
    const emptySubtitle = isScanning ? t('home.scanning') : t('home.scanPrompt');

    if (bluetoothState !== null && bluetoothState !== 'on') {
        return (
            <>
                {canConnect(bluetoothState) && <ConnectionFailure />}
                <BluetoothUnavailable bluetoothState={bluetoothState} />
            </>
        );
    }
    return (
        <>
            <ConnectionFailure />
            <ListGroup>
                <ListRow
                    leading={<ScanPulse isActive={isScanning} />}
                    title={bluetoothState === 'on' ? t('home.bluetoothOn') : t('home.bluetoothChecking')}
                    subtitle={devices.length > 0 ? t('home.foundCount', { count: devices.length }) : emptySubtitle}
                    trailing={
                        isScanning ? (
                            <Button size="medium" variant="secondary" label={t('home.stopScan')} onPress={stopScan} />
                        ) : (
                            <Button size="medium" label={t('home.scan')} disabled={isConnecting} onPress={startScan} />
                        )
                    }
                />
            </ListGroup>
            {error && <ErrorNotice error={error} />}
            {devices.length === 0 && status === 'completed' && <NoDevicesFound />}
            {devices.length === 0 && status !== 'completed' && !hasHistory && <GettingStarted />}
        </>
    );
}
