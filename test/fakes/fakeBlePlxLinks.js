import { fromByteArray, toByteArray } from 'base64-js';
import { DeviceEventEmitter, Platform } from 'react-native';

import { COMMAND_CHARACTERISTIC_UUID, RESPONSE_CHARACTERISTIC_UUID, SERVICE_UUID } from '../../services/protocol/gatt';
import { createNativeError, toNativeError } from './fakeBlePlxErrors';

const IS_ANDROID = Platform.OS === 'android';
const DEFAULT_MTU = 23;
const ALREADY_CONNECTED = { errorCode: 203 };
const NOT_CONNECTED = { errorCode: 205 };
const SERVICE_NOT_FOUND = { errorCode: 302 };
const CHARACTERISTIC_NOT_FOUND = { errorCode: 404 };

function emitMonitorEvent({ monitor }, errorMessage, characteristic) {
    if (monitor) {
        DeviceEventEmitter.emit('ReadEvent', [errorMessage, characteristic, monitor.transactionId]);
    }
}

/** Returns the connection methods of the fake native module. */
export function createLinkMethods(simulatorTransport) {
    const links = new Map();

    function getLink(id) {
        if (!links.get(id)?.connection) {
            throw createNativeError(NOT_CONNECTED);
        }
        return links.get(id);
    }

    function getDiscoveredLink(id, serviceUuid) {
        if (!getLink(id).isDiscovered || serviceUuid !== SERVICE_UUID) {
            throw createNativeError(SERVICE_NOT_FOUND);
        }
        return getLink(id);
    }

    function describeDevice(id) {
        return { id, mtu: getLink(id).mtu };
    }

    function closeLink(link, errorCode) {
        if (links.get(link.id) !== link) {
            return;
        }
        links.delete(link.id);
        link.controller.abort();
        link.connection?.disconnect();
        // Android also emits this event for an attempt that never connected.
        if (link.connection || IS_ANDROID) {
            DeviceEventEmitter.emit('DisconnectionEvent', [null, { id: link.id }]);
        }
        // iOS ends a monitor twice: with an event, then with a rejection.
        if (!IS_ANDROID) {
            emitMonitorEvent(link, toNativeError(errorCode).message, null);
        }
        link.monitor?.reject(toNativeError(IS_ANDROID ? errorCode : 'cancelled'));
    }

    return {
        isDeviceConnected: async (id) => Boolean(links.get(id)?.connection),

        async connectToDevice(id, options) {
            if (links.has(id)) {
                closeLink(links.get(id), 'cancelled');
                if (IS_ANDROID) {
                    throw createNativeError(ALREADY_CONNECTED);
                }
            }
            const link = { id, controller: new AbortController(), mtu: DEFAULT_MTU };
            links.set(id, link);
            try {
                link.connection = await simulatorTransport.connect(id, {
                    signal: link.controller.signal,
                    refreshGatt: options?.refreshGatt === 'OnConnected',
                    onData: (bytes) => emitMonitorEvent(link, null, { value: fromByteArray(bytes) }),
                    onDisconnect: (error) => closeLink(link, error.code),
                });
            } catch (error) {
                closeLink(link, error.code);
                throw toNativeError(IS_ANDROID && options ? 'cancelled' : error.code);
            }
            return describeDevice(id);
        },

        async cancelDeviceConnection(id) {
            const link = links.get(id);
            if (link) {
                closeLink(link, 'cancelled');
            }
            if (!IS_ANDROID && !link?.connection) {
                throw toNativeError('cancelled');
            }
            if (!link) {
                throw createNativeError(NOT_CONNECTED);
            }
            return { id };
        },

        async discoverAllServicesAndCharacteristicsForDevice(id) {
            getLink(id).isDiscovered = true;
            return describeDevice(id);
        },

        servicesForDevice: async () => [{ uuid: SERVICE_UUID }],

        async characteristicsForDevice(id, serviceUuid) {
            const { connection } = getDiscoveredLink(id, serviceUuid);
            return [
                {
                    uuid: COMMAND_CHARACTERISTIC_UUID,
                    isWritableWithoutResponse: connection.supportsWriteWithoutResponse,
                },
                { uuid: RESPONSE_CHARACTERISTIC_UUID, isWritableWithoutResponse: false },
            ];
        },

        async requestMTUForDevice(id, requestedMtu) {
            const link = getLink(id);
            if (IS_ANDROID) {
                link.mtu = Math.min(requestedMtu, link.connection.getMtu());
            }
            return describeDevice(id);
        },

        async requestConnectionPriorityForDevice(id, priority) {
            await getLink(id).connection.setHighPriority(priority === 1);
            return describeDevice(id);
        },

        async monitorCharacteristicForDevice(id, serviceUuid, uuid, transactionId) {
            const link = getDiscoveredLink(id, serviceUuid);
            if (uuid !== RESPONSE_CHARACTERISTIC_UUID) {
                throw createNativeError(CHARACTERISTIC_NOT_FOUND);
            }
            await new Promise((resolve, reject) => {
                link.monitor = { transactionId, reject };
            });
        },

        async cancelTransaction(transactionId) {
            const link = [...links.values()].find(({ monitor }) => monitor?.transactionId === transactionId);
            link?.monitor.reject(toNativeError('cancelled'));
        },

        async writeCharacteristicForDevice(id, serviceUuid, uuid, value, withResponse) {
            const link = getDiscoveredLink(id, serviceUuid);
            if (uuid !== COMMAND_CHARACTERISTIC_UUID) {
                throw createNativeError(CHARACTERISTIC_NOT_FOUND);
            }
            try {
                // The library never fragments: bytes beyond the MTU are lost.
                await link.connection.write(toByteArray(value).slice(0, link.mtu - 3), { withResponse });
            } catch (error) {
                throw toNativeError(error.code);
            }
            // iOS reports the negotiated MTU only after the first exchange.
            if (!IS_ANDROID) {
                await link.connection.refreshMtu();
                link.mtu = link.connection.getMtu();
            }
            return { uuid };
        },
    };
}
