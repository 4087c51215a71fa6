import { connectDevice } from '../../services/device/connectDevice';
import { createDeviceKeyStore } from '../../services/device/deviceKeyStore';
import { decodeAdvertisedSerial } from '../../services/protocol/gatt';
import { createFakeSecureStore } from '../fakes/fakeSecureStore';
import { createFakeSystemServices } from '../fakes/fakeSystemServices';
import {
    advanceTime,
    createBlePlxHarness,
    createSimulatorHarness,
    getErrorCodes,
    INFO_REQUEST,
    waitForResult,
} from './transportHarness';

describe.each([
    ['simulator', createSimulatorHarness],
    ['react-native-ble-plx', createBlePlxHarness],
])('%s transport', (transportName, createHarness) => {
    describe.each(['bluetooth_off', 'permission_denied', 'bluetooth_unsupported'])('in state %s', (state) => {
        test('signals and returns the state', async () => {
            const { transport, simulator } = createHarness();
            const listener = jest.fn();
            transport.onStateChange(listener);

            simulator.setBluetoothState(state);

            expect(await waitForResult(transport.getState())).toBe(state);
            expect(listener).toHaveBeenCalled();
        });

        test('refuses to connect', async () => {
            const { simulator, openConnection } = createHarness();
            simulator.setBluetoothState(state);

            await expect(openConnection()).rejects.toMatchObject({ name: 'TransportError', code: state });
        });

        test('ends a scan', async () => {
            const { simulator, startScan, countLeakedResources } = createHarness();
            const { onError } = startScan();

            simulator.setBluetoothState(state);
            await advanceTime();

            expect(getErrorCodes(onError)).toEqual([state]);
            expect(countLeakedResources()).toBe(0);
        });
    });

    test('removes a state listener', () => {
        const { transport, countLeakedResources } = createHarness();

        transport.onStateChange(jest.fn())();

        expect(countLeakedResources()).toBe(0);
    });

    test('reports the id, name, serial and signal strength of a device', async () => {
        const { device, startScan } = createHarness();

        const { onAdvertisement } = startScan();
        await advanceTime();

        const [[advertisement]] = onAdvertisement.mock.calls;
        expect(advertisement).toMatchObject({
            bleId: device.bleId,
            localName: 'Gebze KM 42',
            rssi: expect.any(Number),
        });
        expect(decodeAdvertisedSerial(advertisement.manufacturerData)).toBe(device.serial);
    });

    test('reports nothing after a scan is stopped', async () => {
        const { startScan, countLeakedResources } = createHarness();
        const { onAdvertisement, stopScan } = startScan();

        stopScan();
        await advanceTime();

        expect(onAdvertisement).not.toHaveBeenCalled();
        expect(countLeakedResources()).toBe(0);
    });

    test.each(['android', 'ios', 'legacy'])('carries a handshake and a command on the %s link', async (linkProfile) => {
        const { transport, device } = createHarness({ linkProfile });

        const connecting = connectDevice({
            transport,
            bleId: device.bleId,
            keyStore: createDeviceKeyStore(createFakeSecureStore()),
            getRandomBytes: createFakeSystemServices().getRandomBytes,
            signal: new AbortController().signal,
        });
        const client = await waitForResult(connecting);

        expect(await waitForResult(client.readConfig())).toMatchObject({ siteName: 'Gebze KM 42' });
    });

    test('has the negotiated MTU after the first exchange and a refresh', async () => {
        const { connection, requestInfo } = await createHarness().openConnection();

        await requestInfo();
        await connection.refreshMtu();

        expect(connection.getMtu()).toBe(247);
    });

    test.each([true, false])('reports support for writes without response: %p', async (isSupported) => {
        const { connection } = await createHarness({ isBaseline: !isSupported }).openConnection();

        expect(connection.supportsWriteWithoutResponse).toBe(isSupported);
    });

    test.each([0, 100, 299])('rejects at once and leaves nothing open when aborted after %i ms', async (delayMs) => {
        const { startConnect, countLeakedResources } = createHarness();
        const { promise, controller, onDisconnect } = startConnect();
        await jest.advanceTimersByTimeAsync(delayMs);

        controller.abort();

        await expect(promise).rejects.toMatchObject({ code: 'cancelled' });
        await advanceTime();
        expect(onDisconnect).not.toHaveBeenCalled();
        expect(countLeakedResources()).toBe(0);
    });

    test('ignores an abort after connecting', async () => {
        const { controller, requestInfo, onData } = await createHarness().openConnection();

        controller.abort();
        await requestInfo();

        expect(onData).toHaveBeenCalled();
    });

    test('rejects a failed attempt without calling onDisconnect', async () => {
        const { device, startConnect, countLeakedResources } = createHarness();
        device.failNextConnect({ count: Infinity });

        const { promise, onDisconnect } = startConnect();

        await expect(waitForResult(promise)).rejects.toMatchObject({ code: 'connect_failed' });
        expect(onDisconnect).not.toHaveBeenCalled();
        expect(countLeakedResources()).toBe(0);
    });

    test('fails the first write when pairing is refused', async () => {
        const { device, openConnection } = createHarness();
        device.failNextPairing();
        const { requestInfo } = await openConnection();

        await expect(requestInfo()).rejects.toMatchObject({ code: 'pairing_failed' });
    });

    test.each([
        ['link_lost', ({ device }) => device.dropLink()],
        ['pairing_failed', ({ device }) => device.getState().connections[0].dropLink('pairing_failed')],
        ['bluetooth_off', ({ simulator }) => simulator.setBluetoothState('bluetooth_off')],
    ])('reports %s once and fails the pending write with it', async (code, endLink) => {
        const harness = createHarness();
        const { connection, onDisconnect } = await harness.openConnection();
        const writing = connection.write(INFO_REQUEST, { withResponse: true });

        endLink(harness);

        await expect(waitForResult(writing)).rejects.toMatchObject({ code });
        expect(getErrorCodes(onDisconnect)).toEqual([code]);
        expect(harness.countLeakedResources()).toBe(0);
    });

    test('disconnects idempotently without calling onDisconnect', async () => {
        const { openConnection, countLeakedResources } = createHarness();
        const { connection, onDisconnect } = await openConnection();

        await waitForResult(Promise.all([connection.disconnect(), connection.disconnect()]));

        expect(onDisconnect).not.toHaveBeenCalled();
        expect(countLeakedResources()).toBe(0);
    });

    test('keeps calls on a lost connection away from the next one', async () => {
        const { device, simulator, openConnection } = createHarness();
        const lost = await openConnection();
        device.dropLink();
        await openConnection();

        await expect(lost.requestInfo()).rejects.toMatchObject({ code: 'link_lost' });
        await lost.connection.setHighPriority(true);
        await waitForResult(lost.connection.disconnect());

        expect(device.getState().isHighPriority).toBe(false);
        expect(simulator.getOpenConnectionCount()).toBe(1);
    });
});
