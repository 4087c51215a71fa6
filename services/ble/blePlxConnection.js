import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { BleErrorCode, ConnectionPriority } from 'react-native-ble-plx';

import { COMMAND_CHARACTERISTIC_UUID, RESPONSE_CHARACTERISTIC_UUID, SERVICE_UUID } from '../protocol/gatt';
import { hasSpecificCause, isConnectionError, toTransportError } from './blePlxErrors';
import { TransportError } from './transport';

const REQUESTED_MTU = 517;

/** Android negotiates the MTU; iOS only reports the one that it has negotiated so far. */
export async function requestMtu(device) {
    try {
        return (await device.requestMTU(REQUESTED_MTU)).mtu;
    } catch (bleError) {
        if (bleError.errorCode === BleErrorCode.DeviceMTUChangeFailed) {
            return device.mtu;
        }
        throw bleError;
    }
}

/**
 * Subscribes to the responses of a connected `device` whose services are discovered.
 *
 * @returns {import('./transport').TransportConnection}
 */
export function openConnection({ device, linkProperties, onData, onDisconnect, releaseDevice, getFallbackCode }) {
    const linkErrors = [];
    let { mtu } = linkProperties;
    let isDisconnectRequested = false;
    /** @type {?Promise<TransportError>} Set when the connection ends; later writes fail with its error. */
    let closeErrorPromise = null;

    const subscriptions = [
        // This event never carries an error.
        device.onDisconnected(() => handleLinkFailure({ errorCode: BleErrorCode.DeviceDisconnected })),
        device.monitorCharacteristicForService(SERVICE_UUID, RESPONSE_CHARACTERISTIC_UUID, handleMonitorEvent),
    ];

    function handleMonitorEvent(bleError, characteristic) {
        if (bleError) {
            handleLinkFailure(bleError);
        } else if (!closeErrorPromise && characteristic.value) {
            onData(toByteArray(characteristic.value));
        }
    }

    function closeConnection(errorPromise) {
        closeErrorPromise = errorPromise;
        subscriptions.forEach((subscription) => subscription.remove());
        return releaseDevice();
    }

    async function reportLinkFailure() {
        const fallbackCode = await getFallbackCode('link_lost');
        // The other reports have arrived during that native call, and a later one can hold the cause.
        const error = toTransportError(linkErrors.find(hasSpecificCause) ?? linkErrors[0], fallbackCode);
        if (!isDisconnectRequested) {
            onDisconnect(error);
        }
        return error;
    }

    /** One link loss arrives through the monitor, the disconnection event and each pending write. */
    function handleLinkFailure(bleError) {
        linkErrors.push(bleError);
        if (!closeErrorPromise) {
            closeConnection(reportLinkFailure());
        }
    }

    async function runOperation(operation) {
        // The library addresses a device by id, so an operation after closing could reach a newer connection.
        if (closeErrorPromise) {
            throw await closeErrorPromise;
        }
        try {
            await operation();
        } catch (bleError) {
            if (isConnectionError(bleError)) {
                handleLinkFailure(bleError);
            }
            throw closeErrorPromise ? await closeErrorPromise : toTransportError(bleError, 'write_failed');
        }
    }

    function writeFragment(fragment, withResponse) {
        const writeArguments = [SERVICE_UUID, COMMAND_CHARACTERISTIC_UUID, fromByteArray(fragment)];
        return withResponse
            ? device.writeCharacteristicWithResponseForService(...writeArguments)
            : device.writeCharacteristicWithoutResponseForService(...writeArguments);
    }

    return {
        supportsWriteWithoutResponse: linkProperties.supportsWriteWithoutResponse,
        getMtu: () => mtu,
        write: (fragment, { withResponse }) => runOperation(() => writeFragment(fragment, withResponse)),

        async refreshMtu() {
            if (Platform.OS === 'ios') {
                await runOperation(async () => {
                    mtu = await requestMtu(device);
                });
            }
        },

        async setHighPriority(isHigh) {
            if (Platform.OS === 'android') {
                const priority = isHigh ? ConnectionPriority.High : ConnectionPriority.Balanced;
                await Promise.allSettled([runOperation(() => device.requestConnectionPriority(priority))]);
            }
        },

        async disconnect() {
            isDisconnectRequested = true;
            if (!closeErrorPromise) {
                await closeConnection(Promise.resolve(new TransportError('link_lost', 'connection is closed')));
            }
        },
    };
}
