import { selectIsConnecting } from './connectionStore';
import { sortBySignal, sortBySignalWithHysteresis } from './deviceOrder';
import { createStoreHook } from '../../hooks/useStores';
import { decodeAdvertisedSerial } from '../../services/protocol/gatt';
import { getErrorInfo } from '../../utils/errors';
import { createSelectorStore } from '../../utils/store';

const SCAN_DURATION_MS = 10_000;
const PUBLISH_INTERVAL_MS = 500;

// Weight of the newest advertisement in the moving average of a device's RSSI.
const RSSI_SMOOTHING_FACTOR = 0.25;

export const useScanStore = createStoreHook('scan');

/** Only the scan response carries the name and the serial, so an advertisement without them keeps the earlier values. */
function mergeAdvertisement(previous, { bleId, localName, manufacturerData, rssi }) {
    const previousRssi = previous?.averageRssi ?? rssi;
    const averageRssi = previousRssi + (rssi - previousRssi) * RSSI_SMOOTHING_FACTOR;
    return {
        bleId,
        name: localName ?? previous?.name ?? null,
        serial: decodeAdvertisedSerial(manufacturerData) ?? previous?.serial ?? null,
        averageRssi,
        lastRssi: Math.round(averageRssi),
    };
}

export function createScanStore({ transport, crashReporter, lifecycle, bluetooth, connection }) {
    const devicesByBleId = new Map();
    let releaseScan = null;

    const store = createSelectorStore((set, get) => {
        function publishDevices() {
            const listedDevices = get().devices.map(({ bleId }) => devicesByBleId.get(bleId));
            const newDevices = [...devicesByBleId.values()].filter((device) => !listedDevices.includes(device));
            set({ devices: sortBySignalWithHysteresis([...listedDevices, ...sortBySignal(newDevices)]) });
        }

        function handleAdvertisement(advertisement) {
            const { bleId } = advertisement;
            devicesByBleId.set(bleId, mergeAdvertisement(devicesByBleId.get(bleId), advertisement));
        }

        function finishScan(nextState) {
            if (get().status === 'scanning') {
                releaseScan();
                set({ ...nextState, devices: sortBySignal(devicesByBleId.values()) });
            }
        }

        function handleScanError(error) {
            crashReporter.recordError(error);
            finishScan({ status: 'idle', error: getErrorInfo(error) });
            bluetooth.getState().refreshState();
        }

        return {
            /** @type {'idle' | 'scanning' | 'completed'} `completed` means that the scan ran its full duration. */
            status: 'idle',
            /** Discovered devices, strongest signal first. */
            devices: [],
            error: null,

            async startScan() {
                const bluetoothState = await bluetooth.getState().requestAccess();
                if (
                    bluetoothState !== 'on' ||
                    get().status === 'scanning' ||
                    selectIsConnecting(connection.getState())
                ) {
                    return;
                }
                devicesByBleId.clear();
                set({ status: 'scanning', devices: [], error: null });
                const publishTimerId = setInterval(publishDevices, PUBLISH_INTERVAL_MS);
                const durationTimerId = setTimeout(() => finishScan({ status: 'completed' }), SCAN_DURATION_MS);
                const stopTransportScan = transport.startScan({
                    onAdvertisement: handleAdvertisement,
                    onError: handleScanError,
                });
                releaseScan = () => {
                    clearInterval(publishTimerId);
                    clearTimeout(durationTimerId);
                    stopTransportScan();
                };
            },

            stopScan: () => finishScan({ status: 'idle' }),

            resetScan() {
                get().stopScan();
                set({ status: 'idle', devices: [], error: null });
            },
        };
    });

    store.subscribe(
        ({ status }) => status === 'scanning',
        (isScanning) => connection.getState().setScanning(isScanning),
    );
    // Scanning while connecting slows the connection and makes Android's status 133 more frequent.
    connection.subscribe(selectIsConnecting, (isConnecting) => isConnecting && store.getState().stopScan());
    // Timers do not run in the background, so nothing else would end the native scan there.
    lifecycle.subscribe(
        ({ isActive }) => isActive,
        (isActive) => !isActive && store.getState().stopScan(),
    );
    bluetooth.subscribe(
        ({ state }) => state,
        (state) => state !== 'on' && store.getState().resetScan(),
    );
    return store;
}
