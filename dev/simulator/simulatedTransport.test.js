import { COMMAND, RESPONSE_FLAG, STATUS } from '../../services/protocol/commands';
import { encodeFrame } from '../../services/protocol/frame';
import { decodeAdvertisedSerial } from '../../services/protocol/gatt';
import { observePromise } from '../../test/fakes/scriptedLink';
import { createDeviceFixture, runUntilSettled } from '../../test/fakes/simulatedClient';

let simulator;
let device;
let connectClient;

beforeEach(() => {
    jest.useFakeTimers();
    ({ simulator, device, connectClient } = createDeviceFixture());
});

describe('scan', () => {
    function startScan() {
        const listeners = { onAdvertisement: jest.fn(), onError: jest.fn() };
        return { ...listeners, stopScan: simulator.transport.startScan(listeners) };
    }

    test('reports the powered devices', () => {
        device.powerOff();
        const { onAdvertisement } = startScan();

        jest.advanceTimersByTime(250);

        const serials = onAdvertisement.mock.calls.map(([{ manufacturerData }]) =>
            decodeAdvertisedSerial(manufacturerData),
        );
        expect(serials).toEqual(['CP-230377', 'CP-240093', 'CP-231208']);
    });

    test('leaves no timer or listener when it is stopped twice', () => {
        const { stopScan } = startScan();

        stopScan();
        stopScan();

        expect([jest.getTimerCount(), simulator.getListenerCount()]).toEqual([0, 0]);
    });

    test.each([
        ['scan_failed', () => simulator.failNextScan()],
        ['bluetooth_off', () => simulator.setBluetoothState('bluetooth_off')],
    ])('fails once through the listener with %s', (code, injectFault) => {
        injectFault();
        const { onError } = startScan();

        jest.runAllTimers();

        expect(onError.mock.calls).toEqual([[expect.objectContaining({ code })]]);
    });
});

describe('connect', () => {
    test('stays pending until the device is powered on', async () => {
        device.powerOff();
        const outcome = observePromise(connectClient());

        await jest.advanceTimersByTimeAsync(60_000);
        expect(outcome).toEqual({});
        device.powerOn();
        await jest.runAllTimersAsync();
        expect(outcome.value.info.serial).toBe(device.serial);
    });

    test('fails when Bluetooth is turned off during the attempt', async () => {
        device.setConnectDelay(Infinity);
        const attempt = connectClient();

        simulator.setBluetoothState('bluetooth_off');

        await expect(attempt).rejects.toMatchObject({ code: 'bluetooth_off' });
    });

    test('fails the chosen number of times', async () => {
        device.failNextConnect({ count: 2 });

        const results = await runUntilSettled(Promise.allSettled([connectClient(), connectClient(), connectClient()]));

        expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'fulfilled']);
    });

    test('an idle connection runs no timer', async () => {
        await runUntilSettled(connectClient());

        expect([simulator.getOpenConnectionCount(), jest.getTimerCount()]).toEqual([1, 0]);
    });
});

describe('before the handshake', () => {
    const REQUEST = encodeFrame(COMMAND.LIVE_READING, []);
    const encodeResponse = (status) => encodeFrame(COMMAND.LIVE_READING | RESPONSE_FLAG, [status]);

    async function exchangeBytes(bytes, withResponse) {
        const notifications = [];
        const onData = (notification) => notifications.push(notification);
        const connection = await runUntilSettled(simulator.transport.connect(device.bleId, { onData }));
        await runUntilSettled(connection.write(bytes, { withResponse }));
        await jest.runAllTimersAsync();
        return notifications;
    }

    test('a write without response is discarded', async () => {
        await expect(exchangeBytes(REQUEST, false)).resolves.toEqual([]);
    });

    test('a command is rejected and logged as unauthenticated', async () => {
        await expect(exchangeBytes(REQUEST, true)).resolves.toEqual([encodeResponse(STATUS.REJECTED)]);
        expect(device.getCommandLog()).toMatchObject([{ command: COMMAND.LIVE_READING, isAuthenticated: false }]);
    });

    test('a corrupt request gets status 0x01', async () => {
        await expect(exchangeBytes(REQUEST.slice().fill(0, -2), true)).resolves.toEqual([
            encodeResponse(STATUS.BAD_CRC),
        ]);
    });
});

test('subscribe reports phone and device changes until it is cancelled', () => {
    const listener = jest.fn();
    const unsubscribe = simulator.subscribe(listener);

    simulator.setBluetoothState('bluetooth_off');
    device.setBattery(10);
    unsubscribe();
    device.setBattery(20);

    expect(listener).toHaveBeenCalledTimes(2);
});
