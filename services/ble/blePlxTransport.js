import { BleManager } from 'react-native-ble-plx';

import { createConnector } from './blePlxConnector';
import { createScanner } from './blePlxScanner';
import { createStateMonitor, openSettings } from './blePlxState';

/**
 * Returns the transport over react-native-ble-plx. iOS shows its permission prompt at the transport's first use, even
 * if that is `getState`, because the library cannot read the state without starting Core Bluetooth.
 *
 * @returns {import('./transport').Transport}
 */
export function createBlePlxTransport() {
    let manager;

    function getManager() {
        manager ??= new BleManager();
        return manager;
    }

    const { getRadioState, getState, onStateChange, requestPermissions, markLocationOff } =
        createStateMonitor(getManager);
    const { startScan } = createScanner({ getManager, onLocationOff: markLocationOff });
    const { connect } = createConnector({ getManager, getRadioState });
    return { getState, onStateChange, requestPermissions, openSettings, startScan, connect };
}
