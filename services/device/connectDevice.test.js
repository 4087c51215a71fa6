import { observePromise } from '../../test/fakes/scriptedLink';
import { createConnectedFixture, createDeviceFixture, runUntilSettled } from '../../test/fakes/simulatedClient';

beforeEach(() => jest.useFakeTimers());

describe('first connection', () => {
    test("returns a client with the device's info", async () => {
        const { client } = await createConnectedFixture();

        expect(client.info).toEqual({
            serial: 'CP-240117',
            model: 'CP-100',
            firmwareVersion: '2.3.1',
            imageCrc32: 3421780262,
            windowSize: 12,
        });
    });

    test('calls onHandshakeStart once the transport has connected', async () => {
        const { device, connectClient } = createDeviceFixture();
        const onHandshakeStart = jest.fn();
        device.setConnectDelay(1000);
        connectClient({ onHandshakeStart });

        await jest.advanceTimersByTimeAsync(999);
        expect(onHandshakeStart).not.toHaveBeenCalled();
        await jest.advanceTimersByTimeAsync(1);
        expect(onHandshakeStart).toHaveBeenCalledTimes(1);
    });

    test('completes after a pairing dialog of 20 s', async () => {
        const { device, connectClient } = createDeviceFixture();
        device.setPairingDelay(20_000);

        await expect(runUntilSettled(connectClient())).resolves.toHaveProperty('info.serial', device.serial);
    });

    test('reads the MTU again after the handshake', async () => {
        const { simulator, device, connectClient } = createDeviceFixture();
        const refreshMtu = jest.fn(async () => device.getCommandLog().length);
        const transport = {
            connect: async (...parameters) => ({ ...(await simulator.transport.connect(...parameters)), refreshMtu }),
        };

        await runUntilSettled(connectClient({ transport }));

        await expect(refreshMtu.mock.results[0].value).resolves.toBe(3);
    });

    test.each([
        ['unsupported_protocol', (device) => device.setProtocolVersion(2)],
        ['serial_mismatch', (device) => device.setSerial('CP-999999')],
        ['pairing_mode_required', (device) => device.setPairingMode(false)],
        ['authentication_failed', (device) => device.setWrongProof(true)],
        ['pairing_failed', (device) => device.failNextPairing()],
        ['bond_lost', (device) => device.failNextPairing({ code: 'bond_lost' })],
        ['connect_failed', (device) => device.failNextConnect()],
        ['link_failed', (device) => device.dropNextResponse({ count: 3 })],
        ['link_lost', (device) => setTimeout(device.dropLink, 450)],
    ])('%s leaves no connection, timer or key, and does not call onClose', async (code, injectFault) => {
        const { simulator, device, keyStore, onClose, connectClient } = createDeviceFixture();
        injectFault(device);

        await expect(runUntilSettled(connectClient({ expectedSerial: device.serial }))).rejects.toMatchObject({ code });

        expect(simulator.getOpenConnectionCount()).toBe(0);
        expect(jest.getTimerCount()).toBe(0);
        await expect(keyStore.readKey(device.getState().serial)).resolves.toBeNull();
        expect(onClose).not.toHaveBeenCalled();
    });

    test.each([0, 300, 350, 450, 550])('an abort after %i ms rejects at once and leaves nothing', async (delayMs) => {
        const { simulator, connectClient } = createDeviceFixture();
        const controller = new AbortController();
        const outcome = observePromise(connectClient({ signal: controller.signal }));
        await jest.advanceTimersByTimeAsync(delayMs);

        controller.abort();
        await jest.advanceTimersByTimeAsync(0);

        expect(outcome.error.code).toBe('cancelled');
        expect(simulator.getOpenConnectionCount() + simulator.getListenerCount() + jest.getTimerCount()).toBe(0);
    });

    test('rejects when the link drops while the key is being stored', async () => {
        const { device, keyStore, connectClient } = createDeviceFixture();
        jest.spyOn(keyStore, 'writeKey').mockImplementation(async () => device.dropLink());

        await expect(runUntilSettled(connectClient())).rejects.toMatchObject({ code: 'link_lost' });
    });
});

describe('with a stored key', () => {
    async function createPairedFixture() {
        const fixture = await createConnectedFixture();
        await fixture.client.disconnect();
        return { ...fixture, originalKey: fixture.device.getState().deviceKey };
    }

    test('connects without pairing mode', async () => {
        const { device, connectClient } = await createPairedFixture();
        device.setPairingMode(false);

        await expect(runUntilSettled(connectClient())).resolves.toHaveProperty('info.serial', device.serial);
    });

    test('never replaces a key that the device refuses', async () => {
        const { device, keyStore, originalKey, connectClient } = await createPairedFixture();
        device.changeKey();

        await expect(runUntilSettled(connectClient())).rejects.toMatchObject({ code: 'authentication_failed' });

        await expect(keyStore.readKey(device.serial)).resolves.toEqual(originalKey);
    });

    test("replaceKey stores the device's new key", async () => {
        const { device, keyStore, connectClient } = await createPairedFixture();
        device.changeKey();

        await runUntilSettled(connectClient({ replaceKey: true }));

        await expect(keyStore.readKey(device.serial)).resolves.toEqual(device.getState().deviceKey);
    });

    test('replaceKey keeps the stored key when the new one fails verification', async () => {
        const { device, keyStore, originalKey, connectClient } = await createPairedFixture();
        device.changeKey();
        device.setWrongProof(true);

        await Promise.allSettled([runUntilSettled(connectClient({ replaceKey: true }))]);

        await expect(keyStore.readKey(device.serial)).resolves.toEqual(originalKey);
    });
});

describe('onClose', () => {
    test.each([
        ['power off', 'link_lost', ({ device }) => device.powerOff()],
        ['Bluetooth off', 'bluetooth_off', ({ simulator }) => simulator.setBluetoothState('bluetooth_off')],
        ['exhausted retries', 'link_failed', ({ device }) => device.dropNextResponse({ count: 3 })],
        ['a write timeout', 'link_failed', ({ device }) => device.setWritesStalled(true)],
    ])('reports %s once as %s', async (_description, code, injectFault) => {
        const fixture = await createConnectedFixture();

        injectFault(fixture);
        await expect(runUntilSettled(fixture.client.readLiveReading())).rejects.toMatchObject({ code });

        expect(fixture.onClose.mock.calls).toEqual([[expect.objectContaining({ code })]]);
        expect(fixture.simulator.getOpenConnectionCount()).toBe(0);
    });

    test('is not called for disconnect', async () => {
        const { client, onClose } = await createConnectedFixture();

        await client.disconnect();
        await jest.runAllTimersAsync();

        expect(onClose).not.toHaveBeenCalled();
    });
});
