import { runFirstConnect, runRebootReconnect, runReconnect } from './connectPolicies';
import { createOperationSlice, selectIsChangingDevice } from './operationSlice';
import { createStoreHook } from '../../hooks/useStores';
import { canConnect, TransportError } from '../../services/ble/transport';
import { connectDevice } from '../../services/device/connectDevice';
import { createCancellationError, rejectOnAbort } from '../../utils/abort';
import { AppError, getErrorInfo } from '../../utils/errors';
import { createSelectorStore, waitForState } from '../../utils/store';

// A phone can take 20 s to notice that a rebooting device has gone, so the app closes the link itself.
const REBOOT_DISCONNECT_DELAY_MS = 5000;

const DISCONNECTED = { client: null, attempt: 0, error: null };

export const useConnectionStore = createStoreHook('connection');

export function selectIsConnecting({ state }) {
    return state === 'connecting' || state === 'handshaking' || state === 'reconnecting';
}

const selectIsLinkInUse = (state) => state.client !== null || selectIsConnecting(state);

export function createConnectionStore(dependencies) {
    const { transport, keyStore, getRandomBytes, crashReporter, showError } = dependencies;
    const { lifecycle, bluetooth, deviceHistory } = dependencies;
    let connectController = null;
    let isRebootExpected = false;

    const store = createSelectorStore((set, get) => ({
        /** @type {'idle' | 'scanning' | 'connecting' | 'handshaking' | 'connected' | 'reconnecting' | 'failed'} */
        state: 'idle',
        /** The current device, or the previous one, which Reconnect uses. */
        device: null,
        /** @type {import('../../services/device/DeviceClient').DeviceClient | null} Set only while connected. */
        client: null,
        attempt: 0,
        error: null,
        ...createOperationSlice(set, get, dependencies),

        /** Resolves with true once connected. `replaceKey` provisions a new device key ("Pair again"). */
        async connectToDevice(device, { replaceKey = false } = {}) {
            if (selectIsLinkInUse(get()) && get().device.bleId === device.bleId) {
                const finalState = await waitForState(store, (state) => !selectIsConnecting(state));
                return finalState.client !== null && finalState.device.bleId === device.bleId;
            }
            if (get().activeOperation) {
                showError(new AppError('operation_in_progress', `operation ${get().activeOperation} is active`));
                return false;
            }
            return openLink({ state: 'connecting', device, runPolicy: runFirstConnect, replaceKey });
        },

        reconnectDevice() {
            const { device, error } = get();
            // This error occurs only without a stored key, or after the user confirmed "Pair again".
            const replaceKey = error?.code === 'pairing_mode_required';
            return openLink({ state: 'reconnecting', device, runPolicy: runReconnect, replaceKey });
        },

        /** Serves both Disconnect and Cancel. */
        disconnectDevice() {
            if (!selectIsChangingDevice(get())) {
                get().cancelOperation();
                closeLink({ state: 'idle' });
            }
        },

        /** Disconnects whatever is in progress and forgets the previous device. */
        resetConnection() {
            get().cancelOperation();
            closeLink({ state: 'idle', device: null });
        },

        /** A scan changes the state only while no connection exists or is being made. */
        setScanning(isScanning) {
            const { state } = get();
            if (isScanning && (state === 'idle' || state === 'failed')) {
                set({ ...DISCONNECTED, state: 'scanning' });
            } else if (!isScanning && state === 'scanning') {
                set({ state: 'idle' });
            }
        },

        /** Replaces the advertised name, which can be shortened or absent, with the configured site name. */
        setDeviceName(name) {
            set({ device: { ...get().device, name } });
            deviceHistory.getState().saveDevice(get().device);
        },

        /** Resolves with the client once connected. Rejects when the attempts fail or the user cancels them. */
        async waitForClient(signal) {
            const { client, error } = await waitForState(store, (state) => !selectIsConnecting(state), signal);
            if (client) {
                return client;
            }
            throw error ? new AppError(error.code, 'connection attempts failed') : createCancellationError();
        },

        /** Sends a command that reboots the device, and resolves with the client of the next connection. */
        async rebootDevice(sendRebootCommand) {
            const { client } = get();
            const isLinkClosed = (state) => state.client !== client;
            let timerId;
            isRebootExpected = true;
            try {
                await sendRebootCommand();
                timerId = setTimeout(reconnectAfterReboot, REBOOT_DISCONNECT_DELAY_MS);
                await waitForState(store, isLinkClosed);
            } catch (error) {
                // The device may reboot before it acknowledges.
                if (!isLinkClosed(get())) {
                    throw error;
                }
            } finally {
                clearTimeout(timerId);
                isRebootExpected = false;
            }
            return get().waitForClient();
        },
    }));

    function closeLink(nextState) {
        const { client } = store.getState();
        connectController?.abort();
        store.setState({ ...DISCONNECTED, ...nextState });
        client?.disconnect();
    }

    function failLink(error) {
        crashReporter.recordError(error);
        closeLink({ state: 'failed', error: getErrorInfo(error) });
    }

    function reconnectAfterReboot() {
        const { device } = store.getState();
        openLink({ state: 'reconnecting', device, runPolicy: runRebootReconnect, refreshGatt: true });
    }

    function handleLinkClose(error) {
        if (isRebootExpected) {
            reconnectAfterReboot();
        } else if (error.code === 'link_lost') {
            crashReporter.recordError(error);
            store.getState().reconnectDevice();
        } else {
            failLink(error);
        }
    }

    function handleBluetoothChange(bluetoothState, previousBluetoothState) {
        if (!canConnect(bluetoothState) && selectIsLinkInUse(store.getState())) {
            failLink(createUnavailableError(bluetoothState));
        } else if (canConnect(bluetoothState) && store.getState().error?.code === previousBluetoothState) {
            closeLink({ state: 'idle' });
        }
    }

    /** Replaces the current link or attempt with a new one, and resolves with true if it connects. */
    async function openLink({ state, device, runPolicy, ...connectOptions }) {
        closeLink({ state, device });
        connectController = new AbortController();
        const { signal } = connectController;
        const connectOnce = (attemptSignal) =>
            connectDevice({
                ...connectOptions,
                transport,
                keyStore,
                getRandomBytes,
                bleId: device.bleId,
                expectedSerial: device.serial,
                signal: attemptSignal,
                onHandshakeStart: () => state === 'connecting' && store.setState({ state: 'handshaking' }),
                onClose: (error) => !signal.aborted && handleLinkClose(error),
            });
        try {
            const bluetoothState = await rejectOnAbort(bluetooth.getState().requestAccess(), signal);
            if (!canConnect(bluetoothState)) {
                throw createUnavailableError(bluetoothState);
            }
            const onAttempt = (attempt) => store.setState({ attempt });
            const client = await runPolicy(connectOnce, { lifecycle, signal, onAttempt });
            if (signal.aborted) {
                client.disconnect();
                return false;
            }
            acceptClient(client, device);
            return true;
        } catch (error) {
            if (!signal.aborted) {
                failLink(error);
            }
            return false;
        }
    }

    function acceptClient(client, { bleId, name: advertisedName, lastRssi }) {
        const { serial, model, firmwareVersion } = client.info;
        const name = deviceHistory.getState().devices.find((other) => other.serial === serial)?.name ?? advertisedName;
        const device = { serial, bleId, name, model, firmwareVersion, lastSeenAt: Date.now(), lastRssi };
        deviceHistory.getState().saveDevice(device);
        store.setState({ state: 'connected', device, client, attempt: 0 });
    }

    store.subscribe(
        (state) => state.device?.serial ?? null,
        (serial) => crashReporter.setDeviceSerial(serial),
    );
    bluetooth.subscribe(({ state }) => state, handleBluetoothChange);
    return store;
}

function createUnavailableError(bluetoothState) {
    return new TransportError(bluetoothState, `Bluetooth state is ${bluetoothState}`);
}
