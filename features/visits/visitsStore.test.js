import testLogins from '../../dev/testLogins.json';
import {
    downloadArchive,
    downloadWithInterruption,
    getSessions,
    launchWithArchive,
} from '../../test/support/archiveHarness';
import {
    advanceUntilSettled,
    connectTestDevice,
    launchConnectedStores,
    launchTestStores,
    restartStores,
} from '../../test/support/storeHarness';
import { launchStores } from '../../test/support/testEnvironment';
import { DEFAULT_CRITERIA } from '../protection/assessment';

const getVisits = (app) => app.visits.getState().visits;

/** Returns what a launch would find if the app were killed now. */
async function readStoredVisits(app) {
    await jest.advanceTimersByTimeAsync(0);
    const secondApp = await launchStores(app.environment);
    secondApp.stopStores();
    return getVisits(secondApp);
}

async function receiveReadings(app, overrides, durationMs = 2000) {
    app.device.setLiveOverrides(overrides);
    await jest.advanceTimersByTimeAsync(durationMs);
}

describe('readings', () => {
    test('keeps the first and the last reading across two connections on one day', async () => {
        const app = await launchTestStores();
        app.device.setLiveOverrides({ offMv: -800 });
        await connectTestDevice(app);
        app.connection.getState().disconnectDevice();
        app.device.setLiveOverrides({ offMv: -950 });
        await connectTestDevice(app);

        expect(getVisits(app)).toMatchObject([
            { siteName: 'Gebze KM 42', firstReading: { offMv: -800 }, lastReading: { offMv: -950 } },
        ]);
    });

    test('publishes one reading in 30 s', async () => {
        const app = await launchConnectedStores();
        const listener = jest.fn();
        app.visits.subscribe((state) => state.visits, listener);

        await receiveReadings(app, {}, 65_000);

        expect(listener).toHaveBeenCalledTimes(2);
    });

    test.each([
        ['a disconnection', (app) => app.connection.getState().disconnectDevice()],
        ['link loss', (app) => app.device.powerOff()],
        ['backgrounding', (app) => app.appState.setActive(false)],
        ['sign-out', (app) => app.auth.getState().signOut()],
        ['a flush', (app) => app.visits.getState().flushVisits()],
    ])('stores the last reading at once on %s', async (_, interrupt) => {
        const app = await launchConnectedStores();
        await receiveReadings(app, { offMv: -777 });

        await interrupt(app);

        expect(await readStoredVisits(app)).toMatchObject([{ lastReading: { offMv: -777 } }]);
    });

    test('gives the last reading to its own device when another is connected', async () => {
        const app = await launchConnectedStores();
        await receiveReadings(app, { offMv: -1111 });

        await connectTestDevice(app, app.simulator.devices[1]);

        expect(getVisits(app)).toMatchObject([
            { deviceSerial: 'CP-230377', clockDriftS: -300 },
            { deviceSerial: 'CP-240117', clockDriftS: 0, lastReading: { offMv: -1111 } },
        ]);
    });

    test('keeps an AC peak between two published readings', async () => {
        const app = await launchConnectedStores();
        await receiveReadings(app, { acV: 22.5 });
        await receiveReadings(app, { acV: null });
        await receiveReadings(app, { acV: 2 }, 60_000);

        expect(getVisits(app)[0].peakAcV).toBe(22.5);
    });

    test('keeps the last OFF potential and its criteria when later readings have none', async () => {
        const app = await launchConnectedStores();
        await receiveReadings(app, { offMv: -777 });
        await app.criteria.getState().saveCriteria({ minMv: -1100, maxMv: -750 });
        await receiveReadings(app, { offMv: null }, 65_000);

        expect(getVisits(app)).toMatchObject([
            { assessedReading: { offMv: -777 }, lastReading: { offMv: null }, criteria: DEFAULT_CRITERIA },
        ]);
    });

    test('keeps its criteria when they change after its last reading', async () => {
        const app = await launchConnectedStores();
        await receiveReadings(app, {});

        await app.criteria.getState().saveCriteria({ minMv: -1100, maxMv: -950 });
        app.connection.getState().disconnectDevice();

        expect(getVisits(app)[0].criteria).toEqual(DEFAULT_CRITERIA);
    });
});

describe('visit boundaries', () => {
    test('starts a second visit at local midnight', async () => {
        const app = await launchTestStores();
        jest.setSystemTime(Date.parse('2027-01-08T23:59:50+03:00'));
        await connectTestDevice(app);
        await receiveReadings(app, { offMv: -900 }, Date.parse('2027-01-09T00:00:00+03:00') - Date.now() - 1);
        await receiveReadings(app, { offMv: -1000 });

        expect(getVisits(app)).toMatchObject([
            { day: '2027-01-09', siteName: 'Gebze KM 42', clockDriftS: 0, firstReading: { offMv: -1000 } },
            { day: '2027-01-08', lastReading: { offMv: -900 } },
        ]);
    });

    test('records a visit for each user of the phone', async () => {
        const app = await launchConnectedStores();
        await app.auth.getState().signOut();
        await advanceUntilSettled(app.auth.getState().signIn(testLogins.find(({ role }) => role === 'technician')));
        await connectTestDevice(app);

        expect(getVisits(app).map(({ userName }) => userName)).toEqual(['Field Technician', 'Field Engineer']);
    });
});

describe('work done', () => {
    test('keeps the drift as found, and the verified change, after the clock is set', async () => {
        const app = await launchTestStores();
        app.device.setClockOffset(-300);
        await connectTestDevice(app);

        await advanceUntilSettled(app.clock.getState().setToPhoneTime());

        expect(getVisits(app)).toMatchObject([
            { clockDriftS: -300, lastClockDriftS: 0, changes: [{ field: 'clock', result: 'ok' }] },
        ]);
    });

    test('joins a cancelled download and its resumption into one range', async () => {
        const app = await launchWithArchive(3000);
        await downloadWithInterruption(app, 1200, app.download.getState().cancelDownload);
        await downloadArchive(app);

        const [{ id, firstIndex }] = getSessions(app);
        expect(getVisits(app)[0].archiveRanges).toEqual([
            { sessionId: id, startIndex: firstIndex, endIndex: firstIndex + 3000 },
        ]);
    });

    test('keeps its range when the session grows on a later day', async () => {
        const app = await launchWithArchive(100);
        await downloadArchive(app);
        const [firstRange] = getVisits(app)[0].archiveRanges;
        const restartedApp = await restartStores(app);
        jest.setSystemTime(Date.now() + 86_400_000);
        await connectTestDevice(restartedApp);
        app.device.appendRecords(96);

        await downloadArchive(restartedApp);

        expect(getVisits(restartedApp).map(({ archiveRanges }) => archiveRanges)).toEqual([
            [{ ...firstRange, startIndex: firstRange.endIndex, endIndex: firstRange.endIndex + 96 }],
            [firstRange],
        ]);
    });

    test('counts the records that a download stores after a sign-out', async () => {
        const app = await launchWithArchive(3000);

        await downloadWithInterruption(app, 300, app.auth.getState().signOut);

        const [{ startIndex, endIndex }] = getVisits(app)[0].archiveRanges;
        expect(endIndex - startIndex).toBe(getSessions(app)[0].recordCount);
    });
});

describe('storage', () => {
    test('stores a note as it is typed', async () => {
        const app = await launchConnectedStores();

        ['K', 'Ka', 'Kapak kırık'].forEach((note) => app.visits.getState().setNote(getVisits(app)[0].id, note));

        expect(await readStoredVisits(app)).toMatchObject([{ note: 'Kapak kırık' }]);
    });

    test('reports a failed write, and stores the note once writes succeed', async () => {
        const app = await launchConnectedStores();
        app.connection.getState().disconnectDevice();
        app.asyncStorage.failWritesFrom(1);
        app.visits.getState().setNote(getVisits(app)[0].id, 'Fuse replaced');
        await jest.advanceTimersByTimeAsync(0);
        expect(app.visits.getState().saveError.code).toBe('storage_write_failed');

        app.asyncStorage.restoreWrites();
        await app.visits.getState().flushVisits();

        expect(app.visits.getState().saveError).toBeNull();
        expect(await readStoredVisits(app)).toMatchObject([{ note: 'Fuse replaced' }]);
    });

    test('does not overwrite an unreadable batch of the same day', async () => {
        const app = await launchConnectedStores();
        const key = `visitBatch/${getVisits(app)[0].batchId}`;
        app.stopStores();
        await jest.advanceTimersByTimeAsync(1000);
        app.asyncStorage.entries.set(key, '[{');

        await connectTestDevice(await launchStores(app.environment));

        expect(app.asyncStorage.entries.get(key)).toBe('[{');
    });

    test('starts a visit without the cleared data when Clear runs during a connection', async () => {
        const app = await launchConnectedStores();
        app.visits.getState().setNote(getVisits(app)[0].id, 'Cleared');
        await receiveReadings(app, { acV: 30 });

        await app.visits.getState().clearLocalData();
        expect(await readStoredVisits(app)).toEqual([]);
        await receiveReadings(app, { acV: 1 });

        expect(await readStoredVisits(app)).toMatchObject([{ note: '', peakAcV: 1, firstReading: { acV: 1 } }]);
    });
});
