import { COMMAND, STATUS } from '../../services/protocol/commands';
import { advanceUntil, advanceUntilSettled, launchTestStores, restartStores } from '../../test/support/storeHarness';
import { startConnection } from '../../test/support/testEnvironment';

let app;

const getConnection = () => app.connection.getState();
const connectUntilSettled = (device = app.device) => advanceUntilSettled(startConnection(app, device));

beforeEach(async () => {
    app = await launchTestStores();
});

test('goes through scanning, connecting and handshaking to connected', async () => {
    const states = [];
    app.connection.subscribe(
        ({ state }) => state,
        (state) => states.push(state),
    );

    await app.scan.getState().startScan();
    await connectUntilSettled();

    expect(states).toEqual(['scanning', 'connecting', 'handshaking', 'connected']);
});

test('lists a connected device in the history after a restart, under its site name', async () => {
    await connectUntilSettled();
    await jest.advanceTimersByTimeAsync(1000);

    app = await restartStores(app);

    expect(app.deviceHistory.getState().devices).toMatchObject([
        { serial: 'CP-240117', name: 'Gebze KM 42', model: 'CP-100', firmwareVersion: '2.3.1', lastRssi: -60 },
    ]);
});

test('keeps the stored site name when the advertisement has none', async () => {
    await connectUntilSettled();
    await jest.advanceTimersByTimeAsync(1000);
    getConnection().disconnectDevice();
    app.device.forceStatus(STATUS.REJECTED, { command: COMMAND.CONFIG_READ, count: Infinity });

    await connectUntilSettled();

    expect(app.deviceHistory.getState().devices).toMatchObject([{ name: 'Gebze KM 42' }]);
});

test('fails at 15 s and cancels the native attempt when it never settles', async () => {
    app.device.setConnectDelay(Infinity);
    startConnection(app, app.device);

    await jest.advanceTimersByTimeAsync(14_999);
    expect(getConnection().state).toBe('connecting');
    await jest.advanceTimersByTimeAsync(1);

    expect(getConnection()).toMatchObject({ state: 'failed', error: { code: 'connect_timeout' } });
    expect(app.simulator.getState().pendingConnectCount).toBe(0);
});

test.each(['connecting', 'handshaking'])('stays idle and disconnected after Cancel while %s', async (state) => {
    startConnection(app, app.device);
    await advanceUntil(() => getConnection().state === state);

    getConnection().disconnectDevice();
    await jest.advanceTimersByTimeAsync(20_000);

    expect(getConnection()).toMatchObject({ state: 'idle', error: null });
    expect(app.simulator.getOpenConnectionCount()).toBe(0);
});

test('keeps one connection, to the second device, when two are tapped quickly', async () => {
    startConnection(app, app.device);
    await advanceUntil(() => getConnection().state === 'handshaking');

    await connectUntilSettled(app.simulator.getDevice('CP-230377'));

    expect(getConnection().client.info.serial).toBe('CP-230377');
    expect(app.simulator.getOpenConnectionCount()).toBe(1);
});

test('continues the attempt when the same device is tapped again', async () => {
    startConnection(app, app.device);
    await advanceUntil(() => getConnection().state === 'handshaking');

    expect(await connectUntilSettled()).toBe(true);
    expect(app.device.getState().totalConnectionCount).toBe(1);
});

test('ends in failed, not idle, when the transport keeps rejecting the attempt', async () => {
    app.device.failNextConnect({ count: Infinity });

    await connectUntilSettled();

    expect(getConnection()).toMatchObject({ state: 'failed', error: { code: 'connect_failed' } });
});

describe('while the pairing dialog has the app inactive', () => {
    async function openPairingDialog(durationMs) {
        app.device.setPairingDelay(durationMs);
        startConnection(app, app.device);
        await advanceUntil(() => getConnection().state === 'handshaking');
        app.appState.setActive(false);
    }

    test('the handshake completes after 20 s', async () => {
        await openPairingDialog(20_000);

        await jest.advanceTimersByTimeAsync(19_900);
        app.appState.setActive(true);
        await jest.advanceTimersByTimeAsync(2000);

        expect(getConnection().state).toBe('connected');
    });

    test('the timeout is suspended for at most 35 s', async () => {
        await openPairingDialog(600_000);

        await jest.advanceTimersByTimeAsync(50_000);

        expect(getConnection().error).toMatchObject({ code: 'connect_timeout' });
    });
});

describe.each(['pairing_failed', 'bond_lost'])('after %s', (code) => {
    beforeEach(async () => {
        app.device.failNextPairing({ code });
        await connectUntilSettled();
    });

    test('fails with that code and does not retry', () => {
        expect(getConnection()).toMatchObject({ state: 'failed', error: { code } });
        expect(app.device.getState().totalConnectionCount).toBe(1);
    });

    test('a later connection works', async () => {
        expect(await connectUntilSettled()).toBe(true);
    });
});

test('asks for pairing mode when the phone has no key', async () => {
    app.device.setPairingMode(false);

    await connectUntilSettled();

    expect(getConnection().error).toMatchObject({ code: 'pairing_mode_required' });
});

describe('after the device key changed', () => {
    const pairAgain = () =>
        advanceUntilSettled(getConnection().connectToDevice(getConnection().device, { replaceKey: true }));

    beforeEach(async () => {
        await connectUntilSettled();
        getConnection().disconnectDevice();
        app.device.changeKey();
    });

    test('Reconnect does not replace the stored key', async () => {
        await advanceUntilSettled(getConnection().reconnectDevice());

        expect(getConnection().error).toMatchObject({ code: 'authentication_failed' });
    });

    test('Pair again connects', async () => {
        expect(await pairAgain()).toBe(true);
    });

    test('Reconnect completes a confirmed Pair again once the device is in pairing mode', async () => {
        app.device.setPairingMode(false);
        await pairAgain();
        app.device.setPairingMode(true);

        expect(await advanceUntilSettled(getConnection().reconnectDevice())).toBe(true);
    });
});

describe.each(['connecting', 'connected'])('when Bluetooth is turned off while %s', (state) => {
    beforeEach(async () => {
        startConnection(app, app.device);
        await advanceUntil(() => getConnection().state === state);
        app.simulator.setBluetoothState('bluetooth_off');
        await jest.advanceTimersByTimeAsync(100);
    });

    test('fails at once with bluetooth_off', () => {
        expect(getConnection()).toMatchObject({ state: 'failed', error: { code: 'bluetooth_off' } });
    });

    test('drops the error when Bluetooth is on again', async () => {
        app.simulator.setBluetoothState('on');
        await jest.advanceTimersByTimeAsync(100);

        expect(getConnection()).toMatchObject({ state: 'idle', error: null, device: { serial: 'CP-240117' } });
    });
});

describe('while location services are off', () => {
    test('a connection stays open', async () => {
        await connectUntilSettled();

        app.simulator.setBluetoothState('location_off');
        await jest.advanceTimersByTimeAsync(100);

        expect(getConnection().state).toBe('connected');
    });

    test('a known device connects', async () => {
        app.simulator.setBluetoothState('location_off');

        expect(await connectUntilSettled()).toBe(true);
    });
});

describe('crash reports', () => {
    test('a failed connection is recorded under the device serial', async () => {
        const setDeviceSerial = jest.spyOn(app.crashReporter, 'setDeviceSerial');
        const recordError = jest.spyOn(app.crashReporter, 'recordError');
        app.device.powerOff();

        await connectUntilSettled();

        expect(setDeviceSerial).toHaveBeenLastCalledWith('CP-240117');
        expect(recordError.mock.calls).toEqual([[expect.objectContaining({ code: 'connect_timeout' })]]);
    });

    test('Cancel is not recorded', async () => {
        const recordError = jest.spyOn(app.crashReporter, 'recordError');
        startConnection(app, app.device);
        await jest.advanceTimersByTimeAsync(100);

        getConnection().disconnectDevice();
        await jest.advanceTimersByTimeAsync(20_000);

        expect(recordError).not.toHaveBeenCalled();
    });
});
