import { COMMAND, STATUS } from '../../services/protocol/commands';
import {
    advanceUntil,
    advanceUntilSettled,
    launchConnectedStores,
    restartStores,
} from '../../test/support/storeHarness';
import { startConnection } from '../../test/support/testEnvironment';

function launchWithDrift({ role, ...deviceFields } = {}) {
    const devices = [{ serial: 'CP-000001', clockOffsetS: -300, ...deviceFields }, { serial: 'CP-000002' }];
    return launchConnectedStores({ role, devices });
}

const setClock = ({ clock }) => advanceUntilSettled(clock.getState().setToPhoneTime());
const getChanges = ({ changeLog }) => changeLog.getState().changes;

async function advanceUntilClockIsSent({ clock, device }) {
    clock.getState().setToPhoneTime();
    await advanceUntil(() => device.getCommandCount(COMMAND.CLOCK_SET) > 0);
}

test('reads the drift on connection', async () => {
    const { clock } = await launchWithDrift();

    expect(clock.getState().measurement).toEqual({ driftS: -300, utcOffsetMinutes: 180 });
});

test('reads the drift again after a reconnection', async () => {
    const { clock, device } = await launchWithDrift();

    device.setClockOffset(0);
    device.dropLink();
    await jest.advanceTimersByTimeAsync(5000);

    expect(clock.getState().measurement.driftS).toBe(0);
});

test('reads the drift again when the app returns to the foreground', async () => {
    const { clock, device, appState } = await launchWithDrift();

    appState.setActive(false);
    device.setClockOffset(0);
    appState.setActive(true);
    await jest.advanceTimersByTimeAsync(1000);

    expect(clock.getState().measurement.driftS).toBe(0);
});

test('a refused read becomes readError', async () => {
    const { clock, device } = await launchWithDrift();

    device.forceStatus(STATUS.REJECTED, { command: COMMAND.CLOCK_READ });
    await advanceUntilSettled(clock.getState().refreshClock());

    expect(clock.getState().readError.code).toBe('device_rejected');
});

test('no drift remains when another device is chosen', async () => {
    const app = await launchWithDrift();

    startConnection(app, app.simulator.devices[1]);

    expect(app.clock.getState().measurement).toBeNull();
});

test('sets UTC and the zone offset, and logs the previous drift', async () => {
    const app = await launchWithDrift({ utcOffsetMinutes: 0 });

    expect(await setClock(app)).toBe(true);

    expect(app.device.getState()).toMatchObject({ clockOffsetS: 0, utcOffsetMinutes: 180 });
    expect(app.clock.getState().measurement).toEqual({ driftS: 0, utcOffsetMinutes: 180 });
    expect(getChanges(app)).toMatchObject([{ field: 'clock', oldValue: '-300', storedValue: '0', result: 'ok' }]);
});

test('sets a clock that restarted from 1970', async () => {
    const app = await launchWithDrift();
    app.device.setClockOffset(-Math.floor(Date.now() / 1000));

    await setClock(app);

    expect(app.device.getState().clockOffsetS).toBe(0);
});

test('the drift is at most 2 s after the set command is resent twice', async () => {
    const app = await launchWithDrift();
    app.device.dropNextResponse({ command: COMMAND.CLOCK_SET, count: 2 });

    expect(await setClock(app)).toBe(true);

    expect(app.device.getCommandCount(COMMAND.CLOCK_SET)).toBe(3);
    expect(Math.abs(app.device.getState().clockOffsetS)).toBeLessThanOrEqual(2);
});

test.each([{ clockOffsetS: 40 }, { utcOffsetMinutes: 0 }])(
    'a read-back with %j is a mismatch',
    async (deviceFields) => {
        const app = await launchWithDrift();

        await advanceUntilClockIsSent(app);
        app.device.setState(deviceFields);
        await jest.advanceTimersByTimeAsync(2000);

        expect(app.clock.getState().writeError.code).toBe('clock_mismatch');
        expect(getChanges(app)).toMatchObject([{ result: 'mismatch' }]);
    },
);

test('a refused set command is logged as failed', async () => {
    const app = await launchWithDrift();
    app.device.forceStatus(STATUS.REJECTED, { command: COMMAND.CLOCK_SET });

    expect(await setClock(app)).toBe(false);

    expect(getChanges(app)).toMatchObject([{ result: 'failed', isVerified: true, errorCode: 'device_rejected' }]);
});

test('link loss before the read-back leaves the change unverified, and it is not replayed', async () => {
    const app = await launchWithDrift();

    await advanceUntilClockIsSent(app);
    app.device.dropLink();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(app.clock.getState().writeError.code).toBe('clock_unverified');
    expect(getChanges(app)).toMatchObject([{ result: 'failed', isVerified: false }]);
    expect(app.device.getCommandCount(COMMAND.CLOCK_SET)).toBe(1);
});

test('the previous drift does not remain after a refused read-back', async () => {
    const app = await launchWithDrift();

    await advanceUntilClockIsSent(app);
    app.device.forceStatus(STATUS.REJECTED, { command: COMMAND.CLOCK_READ });
    await jest.advanceTimersByTimeAsync(2000);

    expect(app.clock.getState()).toMatchObject({
        writeError: { code: 'clock_unverified' },
        measurement: { driftS: 0 },
    });
});

test('a restart before the read-back leaves the change unverified', async () => {
    const app = await launchWithDrift();

    await advanceUntilClockIsSent(app);

    expect(getChanges(await restartStores(app))).toMatchObject([{ result: 'failed', isVerified: false }]);
});

test('a technician is refused, and nothing is sent', async () => {
    const app = await launchWithDrift({ role: 'technician' });

    await setClock(app);

    expect(app.clock.getState().writeError.code).toBe('not_permitted');
    expect(app.device.getCommandCount(COMMAND.CLOCK_SET)).toBe(0);
});

test('nothing is sent when the change cannot be logged', async () => {
    const app = await launchWithDrift();
    app.asyncStorage.failWritesFrom(1);

    await setClock(app);

    expect(app.clock.getState().writeError.code).toBe('storage_write_failed');
    expect(app.device.getCommandCount(COMMAND.CLOCK_SET)).toBe(0);
});
