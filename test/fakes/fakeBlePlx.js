// Import this module before react-native-ble-plx, which reads `NativeModules.BlePlx` once, when it loads.
import { fromByteArray } from 'base64-js';
import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';

import { toNativeError } from './fakeBlePlxErrors';
import { createLinkMethods } from './fakeBlePlxLinks';

const IS_ANDROID = Platform.OS === 'android';
const EVENT_NAMES = ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'DisconnectionEvent'];
const ANDROID_MAX_SCAN_COUNT = 5;
const ANDROID_SCAN_WINDOW_MS = 30_000;

const ADAPTER_STATES = {
    on: 'PoweredOn',
    bluetooth_off: 'PoweredOff',
    bluetooth_unsupported: 'Unsupported',
    location_off: 'PoweredOn',
    permission_denied: IS_ANDROID ? 'PoweredOn' : 'Unauthorized',
};

NativeModules.BlePlx = {
    ...Object.fromEntries(EVENT_NAMES.map((name) => [name, name])),
    createClient: jest.fn(),
    addListener() {},
    removeListeners() {},
};

function emitScanError(code) {
    DeviceEventEmitter.emit('ScanEvent', [toNativeError(code).message, null]);
}

function emitAdvertisement({ bleId, localName, manufacturerData, rssi }) {
    const device = {
        id: bleId,
        localName,
        manufacturerData: manufacturerData && fromByteArray(manufacturerData),
        rssi,
    };
    DeviceEventEmitter.emit('ScanEvent', [null, device]);
}

function createScanMethods(simulatorTransport) {
    const startTimesMs = [];
    let stopScan = null;

    return {
        async startDeviceScan() {
            const recentCount = startTimesMs.filter((timeMs) => Date.now() - timeMs < ANDROID_SCAN_WINDOW_MS).length;
            if (IS_ANDROID && recentCount >= ANDROID_MAX_SCAN_COUNT) {
                setTimeout(() => emitScanError('scan_failed'), 0);
                return;
            }
            startTimesMs.push(Date.now());
            stopScan = simulatorTransport.startScan({
                onAdvertisement: emitAdvertisement,
                onError: (error) => emitScanError(error.code),
            });
        },
        async stopDeviceScan() {
            stopScan?.();
            stopScan = null;
        },
    };
}

/**
 * Backs `NativeModules.BlePlx` and Android's permissions with `simulatorTransport`, adding the behaviour of the current
 * platform's native module. Call it once in each test.
 */
export function installFakeBlePlx(simulatorTransport) {
    const readAdapterState = async () => ADAPTER_STATES[await simulatorTransport.getState()];
    const hasPermission = async () => (await simulatorTransport.getState()) !== 'permission_denied';

    EVENT_NAMES.forEach((name) => DeviceEventEmitter.removeAllListeners(name));
    Object.assign(NativeModules.BlePlx, createScanMethods(simulatorTransport), createLinkMethods(simulatorTransport), {
        state: readAdapterState,
    });
    simulatorTransport.onStateChange(async () => DeviceEventEmitter.emit('StateChangeEvent', await readAdapterState()));
    jest.spyOn(PermissionsAndroid, 'check').mockImplementation(hasPermission);
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(() => simulatorTransport.requestPermissions());
}

export function countBlePlxListeners() {
    return EVENT_NAMES.reduce((count, name) => count + DeviceEventEmitter.listenerCount(name), 0);
}
