import { isSessionComplete } from './archiveSession';
import { COMMAND, STATUS } from '../../services/protocol/commands';
import {
    downloadArchive,
    downloadWithInterruption,
    getSessions,
    launchWithArchive,
    loadStoredRecords,
} from '../../test/support/archiveHarness';
import { createSamples, getDeviceRecords } from '../../test/support/archiveRecords';
import { connectTestDevice, launchTestStores } from '../../test/support/storeHarness';

let app;

afterEach(() => app.stopStores());

describe('a first download', () => {
    test.each([1, 20, 21, 1000, 1001])('stores exactly the %i records of the device', async (recordCount) => {
        app = await launchWithArchive(recordCount);

        const result = await downloadArchive(app);

        expect(result).toMatchObject({ outcome: 'complete', newCount: recordCount, sessionId: getSessions(app)[0].id });
        expect(await loadStoredRecords(app)).toEqual(getDeviceRecords(app.device));
    });

    test('stores no session for an empty archive', async () => {
        app = await launchWithArchive(0);

        expect(await downloadArchive(app)).toMatchObject({ outcome: 'complete', newCount: 0, isArchiveEmpty: true });
        expect(getSessions(app)).toEqual([]);
    });

    test('counts no record as missed when the ring buffer has already wrapped', async () => {
        app = await launchWithArchive(100);
        app.device.overwriteOldestRecords(30);

        expect(await downloadArchive(app)).toMatchObject({ newCount: 70, missedCount: 0 });
    });

    test('keeps all records, and spans minimum to maximum, when timestamps jump backward', async () => {
        const times = [5000, 9000, 1000, 5000];
        app = await launchWithArchive(createSamples(4, (position) => ({ unixSeconds: times[position] })));

        await downloadArchive(app);

        expect(getSessions(app)).toMatchObject([{ recordCount: 4, fromTs: 1_000_000, toTs: 9_000_000 }]);
    });
});

describe('a later download', () => {
    beforeEach(async () => {
        app = await launchWithArchive(250);
        await downloadArchive(app);
        app.device.clearCommandLog();
    });

    test('requests no page when nothing is new', async () => {
        expect(await downloadArchive(app)).toMatchObject({ outcome: 'complete', newCount: 0, isArchiveEmpty: false });
        expect(app.device.getCommandCount(COMMAND.ARCHIVE_PAGE)).toBe(0);
    });

    test('transfers only the new records, into the same session', async () => {
        app.device.appendRecords(30);

        expect(await downloadArchive(app)).toMatchObject({ newCount: 30 });
        expect(app.device.getCommandLog(COMMAND.ARCHIVE_PAGE).map(({ offset }) => offset)).toEqual([250, 270]);
        expect(await loadStoredRecords(app)).toEqual(getDeviceRecords(app.device));
    });

    test('starts a session and counts the missed records when the next index was overwritten', async () => {
        app.device.appendRecords(100);
        app.device.overwriteOldestRecords(290);

        expect(await downloadArchive(app)).toMatchObject({ newCount: 60, missedCount: 40 });
        expect(getSessions(app)).toMatchObject([
            { firstIndex: 290, recordCount: 60 },
            { firstIndex: 0, recordCount: 250 },
        ]);
    });

    test('starts a session and leaves the old one intact when the archive was erased', async () => {
        const oldRecords = getDeviceRecords(app.device);
        app.device.eraseArchive();
        app.device.appendRecords(5);

        expect(await downloadArchive(app)).toMatchObject({ newCount: 5, missedCount: 0, wasArchiveErased: true });
        expect(await loadStoredRecords(app)).toEqual(getDeviceRecords(app.device));
        expect(await loadStoredRecords(app, getSessions(app)[1])).toEqual(oldRecords);
    });

    test('extends the latest session although the phone clock was set back', async () => {
        jest.setSystemTime(Date.now() - 86_400_000);
        app.device.replaceArchive(10);
        await downloadArchive(app);
        app.device.appendRecords(5);

        expect(await downloadArchive(app)).toMatchObject({ newCount: 5 });
        expect(getSessions(app)).toHaveLength(2);
    });

    test('transfers everything again after the session was deleted', async () => {
        await app.archives.getState().deleteSession(getSessions(app)[0].id);
        expect(app.download.getState().result).toBeNull();

        expect(await downloadArchive(app)).toMatchObject({ newCount: 250, missedCount: 0 });
    });

    test('of another device starts without the previous result and gets its own session', async () => {
        await connectTestDevice(app, app.simulator.getDevice('CP-240093'));
        expect(app.download.getState().result).toBeNull();

        await downloadArchive(app);

        expect(getSessions(app)).toMatchObject([
            { deviceSerial: 'CP-240093', siteName: 'Dilovasi TR-2', recordCount: 1344 },
            { deviceSerial: 'CP-240117', siteName: 'Gebze KM 42', recordCount: 250 },
        ]);
    });
});

describe('a faulty device', () => {
    beforeEach(async () => {
        app = await launchWithArchive(250);
    });

    test('that sends an empty page before the end causes an error, and the earlier records stay', async () => {
        app.device.setEmptyPageIndex(100);

        expect(await downloadArchive(app)).toMatchObject({ newCount: 100, error: { code: 'archive_inconsistent' } });
        expect(isSessionComplete(getSessions(app)[0])).toBe(false);
    });

    test('that reports over 1,000,000 records is asked for no page', async () => {
        app.device.setReportedRecordCount(1_000_001);

        expect(await downloadArchive(app)).toMatchObject({ error: { code: 'archive_too_large' } });
        expect(app.device.getCommandCount(COMMAND.ARCHIVE_PAGE)).toBe(0);
    });

    test('that refuses the indexes it reports causes an error instead of a loop', async () => {
        app.device.forceStatus(STATUS.OUT_OF_RANGE, { command: COMMAND.ARCHIVE_PAGE, count: Infinity });

        expect(await downloadArchive(app)).toMatchObject({ newCount: 0, error: { code: 'archive_inconsistent' } });
    });
});

describe('a running download', () => {
    beforeEach(async () => {
        app = await launchWithArchive(5000);
    });

    test('holds the keep-awake lock and high priority only until it ends', async () => {
        const getLocks = () => [app.keepAwake.activeTags.size > 0, app.device.getState().isHighPriority];

        await downloadWithInterruption(app, 100, () => expect(getLocks()).toEqual([true, true]));

        expect(getLocks()).toEqual([false, false]);
    });

    test('reports the total and the time left', async () => {
        await downloadWithInterruption(app, 1800, () =>
            expect(app.download.getState().progress).toMatchObject({ totalCount: 5000, remainingS: 1 }),
        );
    });

    test('publishes far fewer updates than it reads pages', async () => {
        const listener = jest.fn();
        app.download.subscribe(listener);

        await downloadArchive(app);

        expect(listener.mock.calls.length).toBeLessThan(15);
    });

    test('ignores a second start', async () => {
        const result = await downloadWithInterruption(app, 100, app.download.getState().startDownload);

        expect(result).toMatchObject({ outcome: 'complete', newCount: 5000 });
    });

    test('leaves no result after sign-out', async () => {
        expect(await downloadWithInterruption(app, 100, app.connection.getState().resetConnection)).toBeNull();
    });
});

test('a download sends nothing while another operation is active', async () => {
    app = await launchWithArchive(20);
    app.connection.getState().runOperation('write', () => new Promise(() => undefined));

    expect(await downloadArchive(app)).toMatchObject({ error: { code: 'operation_in_progress' } });
    expect(app.device.getCommandCount(COMMAND.ARCHIVE_COUNT)).toBe(0);
});

test('a download without a connection resolves with an error', async () => {
    app = await launchTestStores();

    expect(await downloadArchive(app)).toMatchObject({ outcome: 'failed', error: { code: 'not_connected' } });
});
