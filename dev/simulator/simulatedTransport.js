import { canConnect, TransportError } from '../../services/ble/transport';
import { assertNotAborted, createCancellationError } from '../../utils/abort';
import { encodeManufacturerData } from './deviceCodecs';
import { takeFault } from './faults';
import { getRandomAt } from './random';
import { openConnection } from './simulatedConnection';

const ADVERTISING_INTERVAL_MS = 250;
const MAX_RSSI_NOISE_DB = 2;

function isReachable(device) {
    const { isPoweredOn, isRebooting } = device.getState();
    return isPoweredOn && !isRebooting;
}

function createAdvertisement(device, sequenceNumber) {
    const { bleId, serial, config, rssi, seed } = device.getState();
    return {
        bleId,
        localName: config.siteName || null,
        manufacturerData: encodeManufacturerData(serial),
        rssi: rssi + Math.round((2 * getRandomAt(seed, sequenceNumber) - 1) * MAX_RSSI_NOISE_DB),
    };
}

/**
 * Implements the transport contract over simulated devices.
 *
 * @param {object} options
 * @param {import('zustand/vanilla').StoreApi<import('./createSimulator').PhoneState>} options.phone
 * @param {import('./simulatedDevice').SimulatedDevice[]} options.devices
 * @param {object} options.parameters The result of `getLinkParameters`.
 * @returns {import('../../services/ble/transport').Transport}
 */
export function createSimulatedTransport({ phone, devices, parameters }) {
    /** Calls `listener` when the Bluetooth state changes, and counts it in the phone state's `counterName`. */
    function addStateListener(counterName, listener) {
        const addToCounter = (amount) => phone.setState((state) => ({ [counterName]: state[counterName] + amount }));
        let isSubscribed = true;
        addToCounter(1);
        const unsubscribe = phone.subscribe((state, previousState) => {
            if (state.bluetoothState !== previousState.bluetoothState) {
                listener();
            }
        });
        return () => {
            if (isSubscribed) {
                isSubscribed = false;
                unsubscribe();
                addToCounter(-1);
            }
        };
    }

    function assertCanConnect() {
        const { bluetoothState } = phone.getState();
        if (!canConnect(bluetoothState)) {
            throw new TransportError(bluetoothState, `Bluetooth state is ${bluetoothState}`);
        }
    }

    function startScan({ onAdvertisement, onError }) {
        const fault = takeFault(phone, 'scan');
        const removeListener = addStateListener('scanCount', updateScan);
        let timerId = setTimeout(updateScan, ADVERTISING_INTERVAL_MS);
        let sequenceNumber = 0;
        let isScanning = true;

        function stopScan() {
            isScanning = false;
            clearTimeout(timerId);
            removeListener();
        }

        function updateScan() {
            const { bluetoothState } = phone.getState();
            const errorCode = bluetoothState === 'on' ? fault?.code : bluetoothState;
            if (errorCode) {
                stopScan();
                onError(new TransportError(errorCode, `simulated scan ended with ${errorCode}`));
                return;
            }
            clearTimeout(timerId);
            timerId = setTimeout(updateScan, ADVERTISING_INTERVAL_MS);
            sequenceNumber += 1;
            for (const device of devices) {
                if (isScanning && isReachable(device)) {
                    onAdvertisement(createAdvertisement(device, sequenceNumber));
                }
            }
        }

        return stopScan;
    }

    /**
     * Resolves once `device` has been reachable for its connect delay, or when the Bluetooth state changes. Like a
     * phone, it waits without limit for a device that is absent.
     */
    function waitForDevice(device, signal) {
        return new Promise((resolve, reject) => {
            let timerId = null;
            const handleAbort = () => endWait(() => reject(createCancellationError()));
            const removeListener = addStateListener('pendingConnectCount', () => endWait(resolve));
            const unsubscribe = device?.subscribe(updateTimer);

            function endWait(settlePromise) {
                clearTimeout(timerId);
                unsubscribe?.();
                removeListener();
                signal?.removeEventListener('abort', handleAbort);
                settlePromise();
            }

            function updateTimer() {
                const delayMs = device && isReachable(device) ? device.getState().connectDelayMs : Infinity;
                if (delayMs === Infinity) {
                    clearTimeout(timerId);
                    timerId = null;
                } else {
                    timerId ??= setTimeout(() => endWait(resolve), delayMs);
                }
            }

            signal?.addEventListener('abort', handleAbort);
            updateTimer();
        });
    }

    return {
        startScan,
        getState: async () => phone.getState().bluetoothState,
        onStateChange: (listener) => addStateListener('stateListenerCount', listener),
        // There is no system prompt or settings screen: only `setBluetoothState` changes the state.
        requestPermissions: () => Promise.resolve(),
        openSettings: async (state) => phone.setState({ openedSettings: state }),

        async connect(bleId, { signal, onData, onDisconnect }) {
            assertNotAborted(signal);
            assertCanConnect();
            const device = devices.find((other) => other.bleId === bleId);
            await waitForDevice(device, signal);
            assertNotAborted(signal);
            assertCanConnect();
            const errorCode = device && isReachable(device) ? takeFault(device, 'connect')?.code : 'connect_failed';
            if (errorCode) {
                throw new TransportError(errorCode, `simulated connection attempt ended with ${errorCode}`);
            }
            return openConnection({ device, parameters, onData, onDisconnect });
        },
    };
}
