import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { SERVICE_UUID } from '../../services/protocol/gatt';
import { advanceTime, createBlePlxHarness, getErrorCodes } from './transportHarness';

function scanNativeDevice(device) {
    const { onAdvertisement } = createBlePlxHarness().startScan();
    DeviceEventEmitter.emit('ScanEvent', [null, { id: 'id', rssi: -60, manufacturerData: null, ...device }]);
    return onAdvertisement.mock.calls.flat();
}

test('scans for the service with low latency and duplicates', () => {
    const { startScan } = createBlePlxHarness();
    const scanSpy = jest.spyOn(NativeModules.BlePlx, 'startDeviceScan');

    startScan();

    expect(scanSpy).toHaveBeenCalledWith([SERVICE_UUID], { scanMode: 2, allowDuplicates: true });
});

test.each([
    [{ localName: 'Advertised', name: 'Cached' }, 'Advertised'],
    [{ localName: null, name: 'Cached' }, 'Cached'],
    [{ localName: null, name: null }, null],
])('names the device %j as %p', (names, localName) => {
    expect(scanNativeDevice(names)).toEqual([{ bleId: 'id', localName, manufacturerData: null, rssi: -60 }]);
});

test('skips an advertisement without a signal strength', () => {
    expect(scanNativeDevice({ rssi: 127 })).toEqual([]);
});

test('leaks no listener when a scan starts during another', async () => {
    const { startScan, countLeakedResources } = createBlePlxHarness();

    startScan();
    startScan().stopScan();
    await advanceTime();

    expect(countLeakedResources()).toBe(0);
});

test('keeps scanning when a replaced scan is stopped', async () => {
    const { startScan } = createBlePlxHarness();
    const replacedScan = startScan();
    const { onAdvertisement } = startScan();

    replacedScan.stopScan();
    await advanceTime();

    expect(onAdvertisement).toHaveBeenCalled();
});

test('reports a rejected start as scan_failed', async () => {
    const { startScan } = createBlePlxHarness();
    jest.spyOn(NativeModules.BlePlx, 'startDeviceScan').mockRejectedValue(new Error('not JSON'));

    const { onError } = startScan();
    await advanceTime();

    expect(getErrorCodes(onError)).toEqual(['scan_failed']);
});

if (Platform.OS === 'android') {
    test('reports the sixth scan in 30 s, which fails through the listener', async () => {
        const { startScan } = createBlePlxHarness();

        const scans = Array.from({ length: 6 }, startScan);
        await advanceTime();

        expect(scans.map(({ onError }) => getErrorCodes(onError))).toEqual([[], [], [], [], [], ['scan_failed']]);
    });
}
