import { BleAndroidErrorCode, BleATTErrorCode, BleErrorCode } from 'react-native-ble-plx';

import { TransportError } from './transport';

// Core Bluetooth's `peerRemovedPairingInformation`, which the library's enum lacks.
const IOS_BOND_LOST_CODE = 14;
const PAIRING_ATT_CODES = [BleATTErrorCode.InsufficientAuthentication, BleATTErrorCode.InsufficientEncryption];
const DISCONNECTED_CODES = [BleErrorCode.DeviceDisconnected, BleErrorCode.DeviceNotConnected];

const STATE_BY_ERROR_CODE = {
    [BleErrorCode.BluetoothUnsupported]: 'bluetooth_unsupported',
    [BleErrorCode.BluetoothUnauthorized]: 'permission_denied',
    [BleErrorCode.BluetoothPoweredOff]: 'bluetooth_off',
    [BleErrorCode.LocationServicesDisabled]: 'location_off',
};

function findSpecificCode({ errorCode, attErrorCode, iosErrorCode, androidErrorCode }) {
    if (iosErrorCode === IOS_BOND_LOST_CODE) {
        return 'bond_lost';
    }
    if (PAIRING_ATT_CODES.includes(attErrorCode) || androidErrorCode === BleAndroidErrorCode.AuthFail) {
        return 'pairing_failed';
    }
    return STATE_BY_ERROR_CODE[errorCode];
}

/**
 * Converts a library error. One without a specific cause gets `fallbackCode`; that includes `OperationCancelled`,
 * which the library also reports for failures.
 */
export function toTransportError(bleError, fallbackCode) {
    const { errorCode, attErrorCode, iosErrorCode, androidErrorCode } = bleError;
    const nativeCodes = { errorCode, attErrorCode, iosErrorCode, androidErrorCode };
    const message = `BLE operation failed with ${JSON.stringify(nativeCodes)}`;
    return new TransportError(findSpecificCode(nativeCodes) ?? fallbackCode, message, { cause: bleError });
}

export function hasSpecificCause(bleError) {
    return findSpecificCode(bleError) !== undefined;
}

/** Returns whether the connection is unusable after an operation failed with `bleError`. */
export function isConnectionError(bleError) {
    return DISCONNECTED_CODES.includes(bleError.errorCode) || hasSpecificCause(bleError);
}

/** Android's generic status 133 often does not recur, and "already connected" ends with the previous attempt. */
export function isTransientConnectError({ errorCode, androidErrorCode }) {
    return androidErrorCode === BleAndroidErrorCode.Error || errorCode === BleErrorCode.DeviceAlreadyConnected;
}
