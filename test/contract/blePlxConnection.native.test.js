import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { waitMs } from '../../utils/abort';
import { createNativeError } from '../fakes/fakeBlePlxErrors';
import { advanceTime, createBlePlxHarness, getErrorCodes, waitForResult } from './transportHarness';

let harness;

function spyOnNativeMethod(methodName) {
    return jest.spyOn(NativeModules.BlePlx, methodName);
}

async function cancelConnect() {
    const { controller, promise } = harness.startConnect();
    await jest.advanceTimersByTimeAsync(10);
    controller.abort();
    await Promise.allSettled([promise]);
}

beforeEach(() => {
    harness = createBlePlxHarness();
});

describe('connecting', () => {
    test('connects, discovers, requests MTU 517 and monitors before the first write', async () => {
        const spies = [
            'connectToDevice',
            'discoverAllServicesAndCharacteristicsForDevice',
            'requestMTUForDevice',
            'monitorCharacteristicForDevice',
            'writeCharacteristicForDevice',
        ].map(spyOnNativeMethod);

        await (await harness.openConnection()).requestInfo();

        const callOrder = spies.flatMap((spy) => spy.mock.invocationCallOrder);
        expect(callOrder).toHaveLength(spies.length);
        expect(callOrder).toEqual([...callOrder].sort((left, right) => left - right));
        expect(NativeModules.BlePlx.requestMTUForDevice.mock.lastCall[1]).toBe(517);
    });

    test.each([
        [false, undefined],
        [true, { refreshGatt: 'OnConnected' }],
    ])('with refreshGatt %p passes the native options %j', async (refreshGatt, nativeOptions) => {
        const connectSpy = spyOnNativeMethod('connectToDevice');

        await harness.openConnection({ refreshGatt });

        expect(connectSpy).toHaveBeenCalledWith(harness.device.bleId, nativeOptions);
    });

    test('keeps the default MTU when the device refuses another', async () => {
        spyOnNativeMethod('requestMTUForDevice').mockRejectedValue(createNativeError({ errorCode: 206 }));

        const { connection } = await harness.openConnection();

        expect(connection.getMtu()).toBe(23);
    });

    test('connects at the third attempt after status 133 twice', async () => {
        const error = createNativeError({ errorCode: 201, androidErrorCode: 133 });
        const connectSpy = spyOnNativeMethod('connectToDevice')
            .mockRejectedValueOnce(error)
            .mockRejectedValueOnce(error);

        await harness.openConnection();

        expect(connectSpy).toHaveBeenCalledTimes(3);
    });

    test.each([
        ['the library\'s own "cancelled"', 'connect_failed', { errorCode: 2 }],
        ['iOS code 14', 'bond_lost', { errorCode: 200, iosErrorCode: 14 }],
        ['ATT status 5', 'pairing_failed', { errorCode: 201, attErrorCode: 5 }],
        ['ATT status 15', 'pairing_failed', { errorCode: 201, attErrorCode: 15 }],
        ['Android status 137', 'pairing_failed', { errorCode: 201, androidErrorCode: 137 }],
    ])('reports %s as %s without a retry', async (description, code, nativeCodes) => {
        spyOnNativeMethod('connectToDevice').mockRejectedValueOnce(createNativeError(nativeCodes));

        await expect(harness.openConnection()).rejects.toMatchObject({ code });
    });

    test('disconnects a device without the command characteristic', async () => {
        spyOnNativeMethod('characteristicsForDevice').mockResolvedValue([]);

        await expect(harness.openConnection()).rejects.toMatchObject({ code: 'connect_failed' });
        expect(harness.countLeakedResources()).toBe(0);
    });
});

describe('cancelling', () => {
    test('cancels a native connect that never settles, also when the first cancel overtakes it', async () => {
        harness.device.powerOff();
        // The library awaits this call before it connects on Android.
        spyOnNativeMethod('isDeviceConnected').mockImplementation(() => waitMs(50).then(() => false));

        await cancelConnect();
        await advanceTime();

        expect(harness.countLeakedResources()).toBe(0);
    });

    test('disconnects when cancelled during discovery', async () => {
        harness.device.setConnectDelay(0);
        spyOnNativeMethod('discoverAllServicesAndCharacteristicsForDevice').mockReturnValue(new Promise(() => {}));

        await cancelConnect();

        expect(harness.device.getState()).toMatchObject({ totalConnectionCount: 1, connections: [] });
    });

    describe.each([300, 3000])('a native connect that ignores Cancel and succeeds after %i ms', (connectDelayMs) => {
        beforeEach(() => {
            const { cancelDeviceConnection, isDeviceConnected } = NativeModules.BlePlx;
            harness.device.setConnectDelay(connectDelayMs);
            spyOnNativeMethod('cancelDeviceConnection').mockImplementation(async (id) =>
                (await isDeviceConnected(id)) ? cancelDeviceConnection(id) : { id },
            );
        });

        test('is disconnected', async () => {
            await cancelConnect();
            await advanceTime();

            expect(harness.device.getState()).toMatchObject({ totalConnectionCount: 1, connections: [] });
        });

        test('does not harm a newer attempt to the same id', async () => {
            await cancelConnect();

            const { requestInfo, onData, onDisconnect } = await harness.openConnection();
            await requestInfo();

            expect(onData).toHaveBeenCalled();
            expect(onDisconnect).not.toHaveBeenCalled();
        });
    });

    test('keeps a newer connection when a cancelled connect resolves after it', async () => {
        spyOnNativeMethod('connectToDevice').mockImplementationOnce((id) => waitMs(3000).then(() => ({ id })));
        await cancelConnect();

        await harness.openConnection();

        expect(harness.simulator.getOpenConnectionCount()).toBe(1);
    });
});

describe('an open connection', () => {
    test('ends with pairing_failed when subscribing is refused', async () => {
        const error = createNativeError({ errorCode: 403, attErrorCode: 15 });
        spyOnNativeMethod('monitorCharacteristicForDevice').mockRejectedValue(error);

        const { onDisconnect, requestInfo } = await harness.openConnection();

        expect(getErrorCodes(onDisconnect)).toEqual(['pairing_failed']);
        await expect(requestInfo()).rejects.toMatchObject({ code: 'pairing_failed' });
        expect(harness.countLeakedResources()).toBe(0);
    });

    test('stays open after a failed write', async () => {
        spyOnNativeMethod('writeCharacteristicForDevice').mockRejectedValueOnce(createNativeError({ errorCode: 401 }));
        const { requestInfo } = await harness.openConnection();

        await expect(requestInfo()).rejects.toMatchObject({ code: 'write_failed' });
        await expect(requestInfo()).resolves.toBeUndefined();
    });

    test.each([true, false])('writes base64 with withResponse %p', async (withResponse) => {
        const writeSpy = spyOnNativeMethod('writeCharacteristicForDevice');
        const { connection } = await harness.openConnection();

        await waitForResult(connection.write(Uint8Array.of(0, 1, 2, 3, 4).subarray(1, 4), { withResponse }));

        expect(writeSpy.mock.lastCall.slice(3, 5)).toEqual(['AQID', withResponse]);
    });

    test('ignores a notification that arrives after disconnect', async () => {
        const monitorSpy = spyOnNativeMethod('monitorCharacteristicForDevice');
        const { connection, onData } = await harness.openConnection();
        const [, , , transactionId] = monitorSpy.mock.lastCall;
        const emitNotification = () => DeviceEventEmitter.emit('ReadEvent', [null, { value: 'AQID' }, transactionId]);

        emitNotification();
        connection.disconnect();
        emitNotification();

        expect(onData).toHaveBeenCalledTimes(1);
    });

    test('finishes disconnecting when the native call never settles', async () => {
        const { connection } = await harness.openConnection();
        spyOnNativeMethod('cancelDeviceConnection').mockReturnValue(new Promise(() => {}));

        await expect(waitForResult(connection.disconnect())).resolves.toBeUndefined();
    });

    test('requests high and then balanced priority, on Android only', async () => {
        const prioritySpy = spyOnNativeMethod('requestConnectionPriorityForDevice');
        const { connection } = await harness.openConnection();

        await connection.setHighPriority(true);
        await connection.setHighPriority(false);

        expect(prioritySpy.mock.calls.map(([, priority]) => priority)).toEqual(
            Platform.select({ android: [1, 0], ios: [] }),
        );
    });
});
