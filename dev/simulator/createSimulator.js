import { createStore } from 'zustand/vanilla';

import { canConnect } from '../../services/ble/transport';
import { getLinkParameters } from './linkProfiles';
import { SEEDED_DEVICES } from './seededDevices';
import { createSimulatedDevice } from './simulatedDevice';
import { createSimulatedTransport } from './simulatedTransport';

const INITIAL_PHONE_STATE = {
    /** @type {import('../../services/ble/transport').BluetoothState} */
    bluetoothState: 'on',
    /** The argument of the last `transport.openSettings` call. */
    openedSettings: null,
    scheduledFaults: [],
    stateListenerCount: 0,
    scanCount: 0,
    pendingConnectCount: 0,
};

/** @typedef {typeof INITIAL_PHONE_STATE} PhoneState */

/**
 * Creates a simulated Bluetooth stack and the devices in its range.
 *
 * @param {object} [options]
 * @param {'android' | 'ios' | 'legacy'} [options.linkProfile]
 * @param {import('./deviceState').DeviceDefinition[]} [options.devices]
 * @param {boolean} [options.isBaseline] Keeps the default MTU and priority, and allows only writes with response.
 * @param {number} [options.windowSize] The window that devices report: 12 by default, and 1 for the baseline.
 */
export function createSimulator({
    linkProfile = 'android',
    devices: definitions = SEEDED_DEVICES,
    isBaseline = false,
    windowSize = isBaseline ? 1 : 12,
} = {}) {
    const phone = createStore(() => INITIAL_PHONE_STATE);
    const devices = definitions.map((definition) => createSimulatedDevice({ windowSize, ...definition }));
    const getConnections = () => devices.flatMap((device) => device.getState().connections);

    return {
        transport: createSimulatedTransport({ phone, devices, parameters: getLinkParameters(linkProfile, isBaseline) }),
        devices,
        getDevice: (serial) => devices.find((device) => device.serial === serial),

        /** Returns the immutable `PhoneState`. */
        getState: phone.getState,

        /** Sets the `BluetoothState`. Any but `on` ends scans; any but `on` and `location_off` ends connections too. */
        setBluetoothState(bluetoothState) {
            phone.setState({ bluetoothState });
            if (!canConnect(bluetoothState)) {
                getConnections().forEach((connection) => connection.dropLink(bluetoothState));
            }
        },

        /** Makes the next scan fail through its listener with `scan_failed`. */
        failNextScan: () => phone.setState({ scheduledFaults: [{ type: 'scan', code: 'scan_failed', count: 1 }] }),

        getOpenConnectionCount: () => getConnections().length,

        /** Returns how many state listeners, scans and connection attempts the app holds on the transport. */
        getListenerCount() {
            const { stateListenerCount, scanCount, pendingConnectCount } = phone.getState();
            return stateListenerCount + scanCount + pendingConnectCount;
        },

        /** Calls `listener` when the phone's or a device's state changes. Returns the unsubscribe function. */
        subscribe(listener) {
            const unsubscribers = [phone, ...devices].map((store) => store.subscribe(() => listener()));
            return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
        },
    };
}
