import { launchTestStores } from '../../test/support/storeHarness';

const DEVICES = [
    { serial: 'WEAK', rssi: -85 },
    { serial: 'STRONG', rssi: -50 },
    { serial: 'MEDIUM', rssi: -70 },
];

let app;

const getScan = () => app.scan.getState();
const getSerials = () => getScan().devices.map(({ serial }) => serial);

async function scanForMs(durationMs) {
    await getScan().startScan();
    await jest.advanceTimersByTimeAsync(durationMs);
}

beforeEach(async () => {
    app = await launchTestStores({ devices: DEVICES });
});

test('lists devices by signal strength', async () => {
    await scanForMs(1000);

    expect(getSerials()).toEqual(['STRONG', 'MEDIUM', 'WEAK']);
});

test('moves a device up when it becomes clearly stronger', async () => {
    await scanForMs(1000);

    app.simulator.getDevice('WEAK').setRssi(-35);
    await jest.advanceTimersByTimeAsync(4000);

    expect(getSerials()).toEqual(['WEAK', 'STRONG', 'MEDIUM']);
});

test('does not swap devices of equal strength because of RSSI noise', async () => {
    const orders = new Set();
    app.simulator.devices.forEach((device) => device.setRssi(-60));
    await scanForMs(500);
    app.scan.subscribe(() => orders.add(getSerials().join()));

    await jest.advanceTimersByTimeAsync(9000);

    expect(orders.size).toBe(1);
});

test('completes after 10 s and stops the native scan', async () => {
    await scanForMs(10_000);

    expect(getScan().status).toBe('completed');
    expect(app.simulator.getState().scanCount).toBe(0);
    expect(app.connection.getState().state).toBe('idle');
});

test('stops the native scan when the app goes to the background', async () => {
    await scanForMs(1000);

    app.appState.setActive(false);

    expect(app.simulator.getState().scanCount).toBe(0);
});

test('starts one native scan for two quick taps', async () => {
    await Promise.all([getScan().startScan(), getScan().startScan()]);

    expect(app.simulator.getState().scanCount).toBe(1);
});

test('ends with the error that arrives through the listener', async () => {
    app.simulator.failNextScan();

    await scanForMs(1000);

    expect(getScan()).toMatchObject({ status: 'idle', error: { code: 'scan_failed' } });
});

test('ends without a stale list or error when Bluetooth is turned off', async () => {
    await scanForMs(1000);

    app.simulator.setBluetoothState('bluetooth_off');
    await jest.advanceTimersByTimeAsync(100);

    expect(getScan()).toMatchObject({ status: 'idle', devices: [], error: null });
});

test('finds a permission that was revoked in the background on return', async () => {
    app.appState.setActive(false);
    jest.spyOn(app.transport, 'getState').mockResolvedValue('permission_denied');

    app.appState.setActive(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(app.bluetooth.getState().state).toBe('permission_denied');
});
