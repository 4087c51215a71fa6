import { COMMAND, STATUS } from '../../services/protocol/commands';
import { advanceUntil, connectTestDevice, launchConnectedStores } from '../../test/support/storeHarness';
import { startConnection } from '../../test/support/testEnvironment';
import { waitMs } from '../../utils/abort';

const HOUR_MS = 3_600_000;

let app;

beforeEach(async () => {
    app = await launchConnectedStores();
    // Tests start halfway between two polls.
    await advanceTimeMs(500);
});

afterEach(() => app.stopStores());

const advanceTimeMs = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
const getLiveState = () => app.live.getState();
const getGapCount = () => getLiveState().points.filter((point) => point.isGap).length;

async function countPolls(durationMs) {
    app.device.clearCommandLog();
    await advanceTimeMs(durationMs);
    return app.device.getCommandCount(COMMAND.LIVE_READING);
}

describe('after a shock hazard was reported', () => {
    let firstAlertEvent;

    beforeEach(async () => {
        app.device.setLiveOverrides({ acV: 15 });
        await advanceTimeMs(1000);
        firstAlertEvent = getLiveState().alertEvent;
    });

    test('a link loss does not report it again', async () => {
        app.device.dropLink();

        await advanceTimeMs(5000);

        expect(getLiveState()).toMatchObject({ isStale: false, alertEvent: { alerts: ['shockHazard'] } });
        expect(getLiveState().alertEvent).toBe(firstAlertEvent);
    });

    test('a connection after Disconnect reports it again', async () => {
        app.connection.getState().disconnectDevice();

        await connectTestDevice(app);

        expect(getLiveState().alertEvent).toEqual({ alerts: ['shockHazard'], acV: 15 });
        expect(getLiveState().alertEvent).not.toBe(firstAlertEvent);
    });
});

describe('polling', () => {
    test('publishes the seven values with the serial, the device time and the phone time', async () => {
        const values = { onMv: -1342, offMv: -1018, outV: 12.45, outA: 3.82, acV: 2.1, batteryPct: 86, tempC: 11.4 };
        app.device.setLiveOverrides(values);
        app.device.setClockOffset(-300);

        await advanceTimeMs(1000);

        const { ts, receivedAtMs, ...reading } = getLiveState().reading;
        expect(reading).toEqual({ ...values, deviceSerial: 'CP-240117', alarmFlags: 0 });
        expect(Date.now() - receivedAtMs).toBeLessThan(1000);
        expect(Math.round((receivedAtMs - ts) / 60_000)).toBe(5);
    });

    test('polls once a second', async () => {
        expect(await countPolls(10_000)).toBe(10);
    });

    test('queues no polls while responses take longer than 1 s', async () => {
        app.device.setResponseDelay(1500);
        expect(await countPolls(20_000)).toBe(10);

        app.device.setResponseDelay(0);

        expect(await countPolls(5000)).toBe(5);
    });

    test('keeps the last 5 minutes of points', async () => {
        await advanceTimeMs(400_000);

        const { points, nowMs } = getLiveState();
        expect(nowMs - points[0].timeMs).toBeLessThanOrEqual(300_000);
        expect(points.length).toBeGreaterThanOrEqual(300);
    });

    test.each([
        ['Pause', (isStopped) => getLiveState().setPaused(isStopped)],
        ['the background', (isStopped) => app.appState.setActive(!isStopped)],
    ])('stops for %s and resumes after a gap', async (_, setStopped) => {
        setStopped(true);
        expect(getLiveState().isStale).toBe(true);
        expect(await countPolls(5000)).toBe(0);

        setStopped(false);
        await advanceTimeMs(500);

        expect(getLiveState().isStale).toBe(false);
        expect(getGapCount()).toBe(1);
    });

    test('stops during an operation', async () => {
        app.connection.getState().runOperation('download', () => waitMs(5100));

        expect(await countPolls(5000)).toBe(0);
        expect(await countPolls(3000)).toBe(3);
    });

    test('leaves no timer after the stores stop', async () => {
        app.stopStores();
        await advanceTimeMs(500);

        expect(jest.getTimerCount()).toBe(0);
    });

    test('ends a pause at Disconnect', () => {
        getLiveState().setPaused(true);

        app.connection.getState().disconnectDevice();

        expect(getLiveState().isPaused).toBe(false);
    });
});

describe('failures', () => {
    test('marks a reading stale after 3 s without a successor', async () => {
        const { receivedAtMs } = getLiveState().reading;
        app.device.forceStatus(STATUS.BUSY, { count: Infinity });

        await advanceTimeMs(receivedAtMs + 2999 - Date.now());
        expect(getLiveState().isStale).toBe(false);
        await advanceTimeMs(1);

        expect(getLiveState().isStale).toBe(true);
        expect(getGapCount()).toBe(1);
    });

    test('keeps the reading through a link loss and resumes after a gap', async () => {
        const { reading } = getLiveState();

        app.device.dropLink();
        await advanceUntil(() => getLiveState().isStale);
        expect(getLiveState().reading).toBe(reading);
        await advanceUntil(() => !getLiveState().isStale);

        expect(getGapCount()).toBe(1);
    });

    test('reports a repeated refusal once, and recovers when the device answers', async () => {
        const recordError = jest.spyOn(app.crashReporter, 'recordError');
        app.device.forceStatus(STATUS.REJECTED, { command: COMMAND.LIVE_READING, count: 10 });

        await advanceTimeMs(10_000);
        expect(getLiveState()).toMatchObject({ isStale: true, error: { code: 'device_rejected' } });
        await advanceTimeMs(1000);

        expect(getLiveState()).toMatchObject({ isStale: false, error: null });
        expect(recordError).toHaveBeenCalledTimes(1);
    });

    test('drops the reading, the chart and the pause as soon as another device is chosen', () => {
        getLiveState().setPaused(true);

        startConnection(app, app.simulator.devices[1]);

        expect(getLiveState()).toMatchObject({ reading: null, points: [], isPaused: false });
    });

    test('ignores a pending poll of the previous device', async () => {
        const otherDevice = app.simulator.devices[1];
        otherDevice.setLiveOverrides({ onMv: -700 });
        app.device.setResponseDelay(1500);
        await advanceTimeMs(1000);

        await connectTestDevice(app, otherDevice);

        expect(getLiveState().reading.deviceSerial).toBe(otherDevice.serial);
        expect(new Set(getLiveState().points.map(({ onMv }) => onMv))).toEqual(new Set([-700]));
    });
});

describe('phone clock', () => {
    const getPointAgesMs = ({ points, nowMs }) => points.map(({ timeMs }) => nowMs - timeMs);

    test.each([HOUR_MS, -HOUR_MS])('keeps the age and the chart when the clock is set by %d ms', async (jumpMs) => {
        getLiveState().setPaused(true);
        getLiveState().refreshTime();
        const previousState = getLiveState();

        jest.setSystemTime(Date.now() + jumpMs);
        await advanceTimeMs(5000);
        getLiveState().refreshTime();

        expect(getLiveState()).toMatchObject({ nowMs: Date.now(), ageMs: previousState.ageMs + 5000 });
        expect(getPointAgesMs(getLiveState())).toEqual(getPointAgesMs(previousState).map((ageMs) => ageMs + 5000));
    });

    test('counts the time that the phone slept in the background as age', () => {
        app.appState.setActive(false);
        // Like sleep, this advances `Date.now()` but not `performance.now()`.
        jest.setSystemTime(Date.now() + HOUR_MS);

        app.appState.setActive(true);
        getLiveState().refreshTime();

        expect(getLiveState().ageMs).toBeGreaterThanOrEqual(HOUR_MS);
        expect(getLiveState().points).toEqual([]);
    });
});
