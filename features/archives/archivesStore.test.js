import { isDeepStrictEqual } from 'node:util';

import { selectTargetSession } from './archiveSession';
import { calculateStoredByteCount } from './archivesStore';
import { createRecordColumns } from './recordColumns';
import {
    downloadArchive,
    downloadWithInterruption,
    getSessions,
    launchWithArchive,
    loadStoredRecords,
} from '../../test/support/archiveHarness';
import { createSamples, getDeviceRecords, listRecords } from '../../test/support/archiveRecords';
import { restartStores } from '../../test/support/storeHarness';
import { waitMs } from '../../utils/abort';

let app;

beforeEach(async () => {
    app = await launchWithArchive(1500);
});

afterEach(() => app.stopStores());

const listKeys = (text = 'archive') => [...app.asyncStorage.entries.keys()].filter((key) => key.includes(text));
const listValueLengths = () => listKeys().map((key) => app.asyncStorage.entries.get(key).length);
const sumValueLengths = () => listValueLengths().reduce((sum, length) => sum + length);

function storeSession(samples, firstIndex = 0) {
    const archive = { archiveId: 1, firstIndex, recordCount: samples.length };
    const session = selectTargetSession({ archive, deviceSerial: 'CP-000001', createUuid: app.createUuid });
    return app.archives.getState().appendSamples(session, samples);
}

describe('loadRecords', () => {
    test('returns extreme and unmeasured values unchanged', async () => {
        const sample = { unixSeconds: 0xffffffff, onMv: -32767, offMv: null, outV: 327.67, outA: -1.15, acV: null };

        expect(await loadStoredRecords(app, await storeSession([sample], 7))).toEqual([{ index: 7, ...sample }]);
    });

    test.each([
        [{ startIndex: 1498, endIndex: 1502 }, [1498, 1499, 1500, 1501]],
        [{ startIndex: 0, endIndex: 502 }, [500, 501]],
        [{ startIndex: 2998 }, [2998, 2999]],
        [{ startIndex: 4000 }, []],
    ])('limits the records to the index range %j', async (range, expectedIndexes) => {
        const samples = createSamples(2500);
        const session = await storeSession(samples, 500);

        const records = listRecords(await app.archives.getState().loadRecords(session.id, range));

        expect(records).toEqual(expectedIndexes.map((index) => ({ index, ...samples[index - 500] })));
    });

    test('rejects an unknown session', async () => {
        await expect(loadStoredRecords(app, { id: 'unknown' })).rejects.toMatchObject({ code: 'archive_not_found' });
    });
});

describe('storage faults', () => {
    test('full storage ends the download with an error and keeps the earlier records', async () => {
        await downloadArchive(app);
        const earlierRecords = getDeviceRecords(app.device);
        app.device.appendRecords(900);
        app.asyncStorage.failWritesFrom(2);

        expect(await downloadArchive(app)).toMatchObject({ newCount: 0, error: { code: 'storage_write_failed' } });
        expect(await loadStoredRecords(app)).toEqual(earlierRecords);
    });

    test.each([
        ['missing', () => undefined],
        ['truncated', (text) => text.slice(0, 56)],
        ['not base64', (text) => '#'.repeat(text.length)],
        ['changed in one character', (text) => `${text.slice(0, 40)}${text[40] === 'A' ? 'B' : 'A'}${text.slice(41)}`],
    ])('a chunk that is %s fails only its own session', async (_, corruptText) => {
        const intactSession = await storeSession(createSamples(30));
        const damagedSession = await storeSession(createSamples(30));
        const [key] = listKeys(`archiveChunk/${damagedSession.id}`);
        app.asyncStorage.entries.set(key, corruptText(app.asyncStorage.entries.get(key)));

        await expect(loadStoredRecords(app, damagedSession)).rejects.toMatchObject({ code: 'archive_unreadable' });
        expect(await loadStoredRecords(app, intactSession)).toHaveLength(30);
    });

    test('a download does not overwrite an unreadable chunk', async () => {
        await downloadArchive(app);
        const lastKey = listKeys('archiveChunk').at(-1);
        app.asyncStorage.entries.set(lastKey, 'corrupt');
        app.device.appendRecords(10);

        expect(await downloadArchive(app)).toMatchObject({ error: { code: 'archive_unreadable' } });
        expect(app.asyncStorage.entries.get(lastKey)).toBe('corrupt');
    });

    test('an unreadable session is reported at launch, and its records stay stored', async () => {
        const { id } = await storeSession(createSamples(30));
        app.asyncStorage.entries.set(`archiveSession/${id}`, '{');

        app = await restartStores(app);

        expect(app.toasts.getState().toast.title).toBe('Some saved data cannot be read');
        expect(listKeys(id)).toHaveLength(2);
    });
});

describe('deletion', () => {
    test('removes the values of one session only', async () => {
        const keptSession = await storeSession(createSamples(30));
        const { id } = await storeSession(createSamples(1500));

        await app.archives.getState().deleteSession(id);

        expect(getSessions(app)).toEqual([keptSession]);
        expect(listKeys()).toEqual(listKeys(keptSession.id));
    });

    test('that fails leaves the session listed and readable', async () => {
        const { id } = await storeSession(createSamples(30));
        app.asyncStorage.failWritesFrom(1);

        await expect(app.archives.getState().deleteSession(id)).rejects.toMatchObject({ code: 'storage_write_failed' });
        expect(await loadStoredRecords(app)).toHaveLength(30);
    });

    test('that is interrupted is completed at the next launch', async () => {
        const { id } = await storeSession(createSamples(30));
        app.asyncStorage.entries.delete(`archiveSession/${id}`);

        app = await restartStores(app);

        expect(listKeys()).toEqual([]);
    });

    test('is refused during a download', async () => {
        const { id } = await storeSession(createSamples(30));

        await downloadWithInterruption(app, 100, async () => {
            const deletion = app.archives.getState().deleteSession(id);
            await expect(deletion).rejects.toMatchObject({ code: 'operation_in_progress' });
        });

        expect(getSessions(app)).toHaveLength(2);
    });

    test('that is still running is awaited by a download', async () => {
        await downloadArchive(app);
        const { multiRemove } = app.asyncStorage;
        app.asyncStorage.multiRemove = (keys) => waitMs(1000).then(() => multiRemove(keys));
        app.archives.getState().deleteSession(getSessions(app)[0].id);

        expect(await downloadArchive(app)).toMatchObject({ newCount: 1500 });
    });

    test('of all local data includes orphaned chunks', async () => {
        await storeSession(createSamples(30));
        app.asyncStorage.entries.set('archiveChunk/orphan/0', 'AAAA');

        await app.archives.getState().clearLocalData();

        expect([getSessions(app), listKeys()]).toEqual([[], []]);
    });
});

describe('stored size', () => {
    test('20 sessions of 10,000 records are stored and reopened with no value above 256 kB', async () => {
        const samples = createSamples(10_000, (position) => ({ offMv: -800 - (position % 500) }));
        for (let sessionIndex = 0; sessionIndex < 20; sessionIndex += 1) {
            await storeSession(samples, sessionIndex * samples.length);
        }

        app = await restartStores(app);

        expect(getSessions(app)).toHaveLength(20);
        expect(Math.max(...listValueLengths())).toBeLessThan(256_000);
        for (const { id, firstIndex } of getSessions(app)) {
            const columns = await app.archives.getState().loadRecords(id);
            // Jest's own comparison needs seconds for arrays of this size.
            expect(isDeepStrictEqual(columns, createRecordColumns(samples, firstIndex))).toBe(true);
        }
    });

    test.each([10_000, 65_535])('%i distinct OFF potentials need at most 20 bytes a record', async (recordCount) => {
        await storeSession(createSamples(recordCount, (position) => ({ offMv: position - (recordCount >> 1) })));

        expect(Math.max(...listValueLengths())).toBeLessThan(256_000);
        expect(sumValueLengths() / recordCount).toBeLessThanOrEqual(20);
    });

    test('calculateStoredByteCount returns the length of the stored values', async () => {
        const session = await storeSession(createSamples(2345));

        expect(calculateStoredByteCount(session)).toBe(sumValueLengths());
    });
});
