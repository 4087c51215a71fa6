import { AppState, DeviceEventEmitter, Linking, NativeModules, PermissionsAndroid, Platform } from 'react-native';

import { advanceTime, createBlePlxHarness, getErrorCodes, waitForResult } from './transportHarness';

function emitAppStateEvent(eventName, value) {
    const [, listener] = AppState.addEventListener.mock.calls.findLast(([name]) => name === eventName);
    listener(value);
}

beforeEach(() => {
    jest.clearAllMocks();
});

test.each(['Unknown', 'Resetting'])('waits through the adapter state %s', async (adapterState) => {
    const { transport } = createBlePlxHarness();
    jest.spyOn(NativeModules.BlePlx, 'state').mockResolvedValue(adapterState);
    setTimeout(() => DeviceEventEmitter.emit('StateChangeEvent', 'PoweredOn'), 1000);

    expect(await waitForResult(transport.getState())).toBe('on');
});

test('reports an adapter that keeps resetting as off', async () => {
    const { transport, countLeakedResources } = createBlePlxHarness();
    jest.spyOn(NativeModules.BlePlx, 'state').mockResolvedValue('Resetting');

    expect(await waitForResult(transport.getState())).toBe('bluetooth_off');
    expect(countLeakedResources()).toBe(0);
});

test.each([
    ['on return to the foreground', () => emitAppStateEvent('change', 'active')],
    ['after a permission request', (transport) => transport.requestPermissions()],
])('signals a possible state change %s', async (description, runAction) => {
    const { transport } = createBlePlxHarness();
    const listener = jest.fn();
    transport.onStateChange(listener);

    await runAction(transport);

    expect(listener).toHaveBeenCalledTimes(1);
});

test.each(Platform.select({ ios: ['permission_denied', 'bluetooth_off'], android: ['permission_denied'] }))(
    "opens the app's settings for %s",
    async (state) => {
        await createBlePlxHarness().transport.openSettings(state);

        expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    },
);

if (Platform.OS === 'android') {
    test.each([
        ['bluetooth_off', 'android.settings.BLUETOOTH_SETTINGS'],
        ['location_off', 'android.settings.LOCATION_SOURCE_SETTINGS'],
    ])('opens the system settings for %s', async (state, action) => {
        await createBlePlxHarness().transport.openSettings(state);

        expect(Linking.sendIntent).toHaveBeenCalledWith(action);
    });

    test.each([
        [30, ['android.permission.ACCESS_FINE_LOCATION']],
        [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
    ])('requests the permissions of API level %i', async (apiLevel, permissions) => {
        jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

        await createBlePlxHarness().transport.requestPermissions();

        expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(permissions);
    });

    test('reports permission_denied when only scanning is permitted', async () => {
        const { transport } = createBlePlxHarness();
        jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
        PermissionsAndroid.check.mockImplementation(async (permission) => permission.endsWith('SCAN'));

        expect(await transport.getState()).toBe('permission_denied');
    });

    test('reports location_off from a failed scan until the app regains focus', async () => {
        const { transport, simulator, startScan } = createBlePlxHarness();
        simulator.setBluetoothState('location_off');

        const { onError } = startScan();
        await advanceTime();

        expect(getErrorCodes(onError)).toEqual(['location_off']);
        expect(await transport.getState()).toBe('location_off');
        emitAppStateEvent('focus');
        expect(await transport.getState()).toBe('on');
    });
}
