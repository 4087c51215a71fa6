import { getEndIndex, isSessionComplete } from './archiveSession';
import { COMMAND } from '../../services/protocol/commands';
import {
    downloadArchive,
    downloadWithInterruption,
    getSessions,
    launchWithArchive,
    loadStoredRecords,
} from '../../test/support/archiveHarness';
import { getDeviceRecords } from '../../test/support/archiveRecords';
import { advanceUntil, connectTestDevice, restartStores } from '../../test/support/storeHarness';

const RECORD_COUNT = 2500;

let app;

beforeEach(async () => {
    app = await launchWithArchive(RECORD_COUNT);
});

afterEach(() => app.stopStores());

/** Drops each connection, from the current one on, at the next of `recordIndexes`. */
function dropLinksAtRecords(recordIndexes) {
    const remainingIndexes = [...recordIndexes];
    app.connection.subscribe(
        (state) => state.client,
        (client) => client && app.device.dropLinkAtRecord(remainingIndexes.shift() ?? null),
        { fireImmediately: true },
    );
}

describe('link loss', () => {
    test('resumes by itself without requesting a stored record again', async () => {
        app.device.dropLinkAtRecord(1200);
        let storedCount;

        const result = await downloadWithInterruption(app, 0, async () => {
            await advanceUntil(() => app.download.getState().progress.phase === 'reconnecting');
            storedCount = getSessions(app)[0].recordCount;
            app.device.clearCommandLog();
        });

        expect(result).toMatchObject({ outcome: 'complete', newCount: RECORD_COUNT });
        expect(app.device.getCommandLog(COMMAND.ARCHIVE_PAGE)[0].offset).toBe(storedCount);
        expect(await loadStoredRecords(app)).toEqual(getDeviceRecords(app.device));
    });

    test('resumes any number of times while each resume stores something', async () => {
        dropLinksAtRecords([400, 800, 1200, 1600, 2000, 2400]);

        expect(await downloadArchive(app)).toMatchObject({ outcome: 'complete', newCount: RECORD_COUNT });
    });

    test('survives two resumes in a row that store nothing', async () => {
        dropLinksAtRecords([0, 0, 0]);

        expect(await downloadArchive(app)).toMatchObject({ outcome: 'complete' });
    });

    test('stops after three resumes in a row that store nothing', async () => {
        dropLinksAtRecords([0, 0, 0, 0]);

        expect(await downloadArchive(app)).toMatchObject({ outcome: 'failed', error: { code: 'download_stalled' } });
    });

    test('leaves an incomplete session when the reconnect fails', async () => {
        const result = await downloadWithInterruption(app, 500, app.device.powerOff);

        expect(result).toMatchObject({ outcome: 'failed', error: { code: 'connect_timeout' } });
        expect(getSessions(app)).toMatchObject([{ recordCount: result.newCount, expectedRecordCount: RECORD_COUNT }]);
    });

    test('can be cancelled during the reconnect, which continues', async () => {
        const result = await downloadWithInterruption(app, 500, async () => {
            app.device.powerOff();
            await jest.advanceTimersByTimeAsync(1000);
            app.download.getState().cancelDownload();
        });

        expect(result.outcome).toBe('cancelled');
        expect(app.connection.getState().state).toBe('reconnecting');
    });
});

test('the download after Cancel completes the same session', async () => {
    const { outcome, newCount } = await downloadWithInterruption(app, 500, app.download.getState().cancelDownload);
    expect([outcome, isSessionComplete(getSessions(app)[0])]).toEqual(['cancelled', false]);

    expect(await downloadArchive(app)).toMatchObject({ newCount: RECORD_COUNT - newCount });
    expect(getSessions(app).map(isSessionComplete)).toEqual([true]);
    expect(await loadStoredRecords(app)).toEqual(getDeviceRecords(app.device));
});

test.each([1, 2, 3, 4, 5, 6])(
    'an app that is killed at write %i resumes with no gap or duplicate',
    async (writeNumber) => {
        app.asyncStorage.failWritesFrom(writeNumber);
        expect(await downloadArchive(app)).toMatchObject({ outcome: 'failed' });
        app.asyncStorage.restoreWrites();
        app = await restartStores(app);
        await connectTestDevice(app);

        await downloadArchive(app);

        expect(getSessions(app)).toHaveLength(1);
        expect(await loadStoredRecords(app)).toEqual(getDeviceRecords(app.device));
    },
);

describe.each([
    ['during the transfer', () => undefined],
    ['between two resumes', () => app.device.dropLink()],
])('an archive that changes %s', (_, interruptLink) => {
    test('continues in a new session, and counts the missed records, when its next index is overwritten', async () => {
        const result = await downloadWithInterruption(app, 500, () => {
            interruptLink();
            app.device.overwriteOldestRecords(2000);
        });

        expect(result).toMatchObject({ outcome: 'complete', missedCount: 2000 - getEndIndex(getSessions(app)[1]) });
        expect(await loadStoredRecords(app)).toEqual(getDeviceRecords(app.device));
    });

    test('is never mixed with its erased predecessor', async () => {
        const oldRecords = getDeviceRecords(app.device);

        const result = await downloadWithInterruption(app, 500, () => {
            interruptLink();
            app.device.eraseArchive();
            app.device.appendRecords(40);
        });

        const [newSession, oldSession] = getSessions(app);
        expect(result).toMatchObject({ outcome: 'complete', wasArchiveErased: true, sessionId: newSession.id });
        expect(await loadStoredRecords(app, newSession)).toEqual(getDeviceRecords(app.device));
        expect(await loadStoredRecords(app, oldSession)).toEqual(oldRecords.slice(0, oldSession.recordCount));
    });
});

test('missed records are counted once when the link drops before the first page', async () => {
    await downloadArchive(app);
    app.device.appendRecords(100);
    app.device.overwriteOldestRecords(RECORD_COUNT + 40);
    app.device.dropLinkAtRecord(RECORD_COUNT + 40);

    expect(await downloadArchive(app)).toMatchObject({ newCount: 60, missedCount: 40 });
});
