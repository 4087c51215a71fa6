import { advanceUntil, advanceUntilSettled, launchConnectedStores } from '../../test/support/storeHarness';

let app;
let attempts;

const getConnection = () => app.connection.getState();

async function advanceUntilCycleEnds() {
    await advanceUntil(() => getConnection().state === 'reconnecting');
    await advanceUntil(() => getConnection().state !== 'reconnecting');
}

beforeEach(async () => {
    app = await launchConnectedStores();
    attempts = [];
    app.connection.subscribe(
        (state) => state.attempt,
        (attempt) => attempt > 0 && attempts.push({ attempt, startedAtMs: Date.now() }),
    );
});

test('reconnects by itself after link loss', async () => {
    app.device.dropLink();

    await advanceUntilCycleEnds();

    expect(getConnection().state).toBe('connected');
});

test('runs one cycle when link loss is reported twice', async () => {
    const [deviceConnection] = app.device.getState().connections;
    deviceConnection.dropLink('link_lost');
    deviceConnection.dropLink('link_lost');

    await advanceUntilCycleEnds();

    expect(attempts).toHaveLength(1);
});

test('fails after three attempts of 10 s when the device is off', async () => {
    app.device.powerOff();

    await advanceUntilCycleEnds();

    expect(attempts.map(({ attempt }) => attempt)).toEqual([1, 2, 3]);
    expect(Math.round((Date.now() - attempts[0].startedAtMs) / 1000)).toBe(30);
    expect(getConnection().state).toBe('failed');
});

describe('when the first two attempts fail at once', () => {
    beforeEach(async () => {
        app.device.failNextConnect({ count: 2 });
        app.device.dropLink();
        await advanceUntilCycleEnds();
    });

    test('the third attempt connects', () => {
        expect(getConnection().state).toBe('connected');
    });

    test('the attempts start 3 s apart', () => {
        expect(attempts.map(({ startedAtMs }) => startedAtMs - attempts[0].startedAtMs)).toEqual([0, 3000, 6000]);
    });
});

test("fails within 35 s when the phone's clock is set back during an attempt", async () => {
    app.device.powerOff();
    await jest.advanceTimersByTimeAsync(1000);

    jest.setSystemTime(Date.now() - 3_600_000);
    await jest.advanceTimersByTimeAsync(34_000);

    expect(getConnection().state).toBe('failed');
});

test('does not count 30 s in the background toward the 45 s after a reboot', async () => {
    const clientPromise = getConnection().rebootDevice(app.device.powerOff);
    app.appState.setActive(false);
    await jest.advanceTimersByTimeAsync(30_000);
    app.appState.setActive(true);
    await jest.advanceTimersByTimeAsync(40_000);

    app.device.powerOn();

    expect((await advanceUntilSettled(clientPromise)).info.serial).toBe('CP-240117');
});

test('refuses another serial at the same BLE id', async () => {
    app.device.setSerial('CP-999999');
    app.device.dropLink();

    await advanceUntilCycleEnds();

    expect(getConnection()).toMatchObject({
        client: null,
        device: { serial: 'CP-240117' },
        error: { code: 'serial_mismatch' },
    });
});

test('Cancel between two attempts returns to idle', async () => {
    app.device.failNextConnect();
    app.device.dropLink();
    await jest.advanceTimersByTimeAsync(1500);

    getConnection().disconnectDevice();
    await jest.advanceTimersByTimeAsync(35_000);

    expect(getConnection().state).toBe('idle');
});

test('exhausted request retries fail the link without a reconnect cycle', async () => {
    app.device.dropNextResponse({ count: Infinity });

    await advanceUntilSettled(app.deviceConfig.getState().refreshConfig());

    expect(getConnection()).toMatchObject({ state: 'failed', error: { code: 'link_failed' } });
    expect(attempts).toEqual([]);
});

test('a device that stops answering 12 pending page requests fails the link after 50 s', async () => {
    app.live.getState().setPaused(true);
    await jest.advanceTimersByTimeAsync(1000);
    app.device.dropNextResponse({ count: Infinity });
    const { client } = getConnection();
    const startedAtMs = Date.now();

    const pagePromises = Array.from({ length: 12 }, (_, pageIndex) => client.readArchivePage(pageIndex * 20, 20));

    await expect(advanceUntilSettled(Promise.all(pagePromises))).rejects.toMatchObject({ code: 'link_failed' });
    expect(Math.round((Date.now() - startedAtMs) / 1000)).toBe(50);
});
