import BluetoothUnavailable from './BluetoothUnavailable';
import GettingStarted from './GettingStarted';
import NoDevicesFound from './NoDevicesFound';
import ScanCard from './ScanCard';
import ErrorNotice from '../../../components/ErrorNotice';
import { canConnect } from '../../../services/ble/transport';
import { useBluetoothStore } from '../../connection/bluetoothStore';
import ConnectionFailure from '../../connection/components/ConnectionFailure';
import { useDeviceHistoryStore } from '../../connection/deviceHistoryStore';
import { useScanStore } from '../../connection/scanStore';

/** The Bluetooth state, the Scan button and the outcome of the last scan or connection. */
export default function ScanSection() {
    const bluetoothState = useBluetoothStore(({ state }) => state);
    const { status, devices, error } = useScanStore();
    const hasHistory = useDeviceHistoryStore((history) => history.devices.length > 0);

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
            <ScanCard />
            {error && <ErrorNotice error={error} />}
            {devices.length === 0 && status === 'completed' && <NoDevicesFound />}
            {devices.length === 0 && status !== 'completed' && !hasHistory && <GettingStarted />}
        </>
    );
}
