import {
    advanceUntilSettled,
    connectTestDevice,
    launchConnectedStores,
    restartStores,
} from '../../test/support/storeHarness';
import { waitMs } from '../../utils/abort';

const CRITERIA = { minMv: -1150, maxMv: -950 };

async function launchWithLocalData() {
    const app = await launchConnectedStores();
    await advanceUntilSettled(app.download.getState().startDownload());
    await app.changeLog.getState().beginChanges(app.device.serial, [{ field: 'acMaxV', oldValue: 15, newValue: 12 }]);
    await app.templates.getState().saveTemplate('Standard', app.deviceConfig.getState().config);
    await app.preferences.getState().setPreference('potentialUnit', 'V');
    await app.criteria.getState().saveCriteria(CRITERIA);
    await app.files.shareTextFile({ fileName: 'archive.csv', mimeType: 'text/csv', chunks: ['-850'] });
    return app;
}

const countItems = ({ archives, visits, changeLog, templates, deviceHistory }) => ({
    archives: archives.getState().sessions.length,
    visits: visits.getState().visits.length,
    changes: changeLog.getState().changes.length,
    templates: templates.getState().templates.length,
    devices: deviceHistory.getState().devices.length,
});

afterEach(() => jest.clearAllTimers());

test('Clear empties every store and deletes the shared files', async () => {
    const app = await launchWithLocalData();
    expect(countItems(app)).toEqual({ archives: 1, visits: 1, changes: 1, templates: 1, devices: 1 });

    await app.localData.getState().clearAllData();

    expect(countItems(app)).toEqual({ archives: 0, visits: 0, changes: 0, templates: 0, devices: 0 });
    expect(app.files.sharedFiles).toEqual([]);
    expect([...app.asyncStorage.entries.keys()].sort()).toEqual([
        'criteria',
        'formatVersion',
        'preference/potentialUnit',
        'sessionMarker',
    ]);
});

test('Clear keeps the preferences, the criteria, the session and the device keys', async () => {
    const app = await launchWithLocalData();
    const secretKeys = [...app.secureStore.entries.keys()];

    await app.localData.getState().clearAllData();

    expect([...app.secureStore.entries.keys()]).toEqual(secretKeys);
    const restartedApp = await restartStores(app);
    await connectTestDevice(restartedApp);
    expect(restartedApp.preferences.getState().potentialUnit).toBe('V');
    expect(restartedApp.criteria.getState().criteria).toEqual(CRITERIA);
    expect(restartedApp.auth.getState().user.role).toBe('engineer');
    expect(restartedApp.connection.getState().state).toBe('connected');
});

test.each(['download', 'write', 'firmware'])('Clear is refused during a %s operation', async (name) => {
    const app = await launchWithLocalData();
    app.connection.getState().runOperation(name, () => waitMs(1000));

    await expect(app.localData.getState().clearAllData()).rejects.toMatchObject({ code: 'operation_in_progress' });

    expect(countItems(app)).toEqual({ archives: 1, visits: 1, changes: 1, templates: 1, devices: 1 });
    expect(app.connection.getState().activeOperation).toBe(name);
});

test('no operation starts until Clear has ended', async () => {
    const { connection, localData } = await launchWithLocalData();
    const runWrite = () => connection.getState().runOperation('write', async () => 'written');

    const clearing = localData.getState().clearAllData();

    await expect(runWrite()).rejects.toMatchObject({ code: 'operation_in_progress' });
    await clearing;
    await expect(runWrite()).resolves.toBe('written');
});

test('a failed Clear still lists what stays stored, and can be repeated', async () => {
    const app = await launchWithLocalData();
    app.asyncStorage.failWritesFrom(1);

    await expect(app.localData.getState().clearAllData()).rejects.toMatchObject({ code: 'clear_failed' });
    expect(countItems(app)).toEqual({ archives: 1, visits: 1, changes: 1, templates: 1, devices: 1 });

    app.asyncStorage.restoreWrites();
    await app.localData.getState().clearAllData();
    expect(countItems(app)).toEqual({ archives: 0, visits: 0, changes: 0, templates: 0, devices: 0 });
});
