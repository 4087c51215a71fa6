import { launchTestStores, restartStores, TEST_START_MS } from '../../test/support/storeHarness';

const INTERVAL_CHANGE = { field: 'measureIntervalS', oldValue: 30, newValue: 60 };
const LIMIT_CHANGE = { field: 'acMaxV', oldValue: 15, newValue: 0 };

const beginChanges = (app, changes) => app.changeLog.getState().beginChanges('CP-240117', changes);
const readStoredChanges = async (app) => (await restartStores(app)).changeLog.getState().changes;

test('stores a new change as failed and unverified, with its author and time', async () => {
    const app = await launchTestStores();

    await beginChanges(app, [INTERVAL_CHANGE]);

    expect(await readStoredChanges(app)).toMatchObject([
        {
            deviceSerial: 'CP-240117',
            userId: 'engineer-id',
            userName: 'Field Engineer',
            oldValue: '30',
            newValue: '60',
            at: TEST_START_MS,
            result: 'failed',
            isVerified: false,
        },
    ]);
});

test('stores the outcome of one change of a batch', async () => {
    const app = await launchTestStores();
    const [, { id }] = await beginChanges(app, [INTERVAL_CHANGE, LIMIT_CHANGE]);

    await app.changeLog.getState().finishChange(id, { result: 'ok', storedValue: 0 });

    expect(await readStoredChanges(app)).toMatchObject([
        { isVerified: false },
        { result: 'ok', isVerified: true, storedValue: '0' },
    ]);
});

test('loads the newest change first', async () => {
    const app = await launchTestStores();
    await beginChanges(app, [INTERVAL_CHANGE]);
    await jest.advanceTimersByTimeAsync(1000);
    await beginChanges(app, [LIMIT_CHANGE]);

    expect((await readStoredChanges(app)).map(({ field }) => field)).toEqual(['acMaxV', 'measureIntervalS']);
});

test('clearing removes the stored changes', async () => {
    const app = await launchTestStores();
    await beginChanges(app, [INTERVAL_CHANGE]);

    await app.changeLog.getState().clearLocalData();

    expect(await readStoredChanges(app)).toEqual([]);
});
