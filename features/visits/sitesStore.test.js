import { downloadArchive, getSessions, launchWithArchive } from '../../test/support/archiveHarness';
import {
    advanceUntilSettled,
    connectTestDevice,
    launchConnectedStores,
    restartStores,
} from '../../test/support/storeHarness';

const forgetSite = (app) => app.sites.getState().forgetSite(app.device.serial);

test('removes the history entry and keeps the archives and visits', async () => {
    const app = await launchWithArchive(50);
    await downloadArchive(app);

    await forgetSite(app);

    const restartedApp = await restartStores(app);
    expect(restartedApp.deviceHistory.getState().devices).toEqual([]);
    expect(getSessions(restartedApp)).toHaveLength(1);
    expect(restartedApp.visits.getState().visits).toHaveLength(1);
});

test('disconnects the device and leaves none to reconnect to', async () => {
    const app = await launchConnectedStores();

    await forgetSite(app);

    expect(app.connection.getState()).toMatchObject({ state: 'idle', device: null });
});

test('keeps the connection to another device', async () => {
    const app = await launchConnectedStores();
    await connectTestDevice(app, app.simulator.devices[1]);

    await forgetSite(app);

    expect(app.connection.getState().state).toBe('connected');
});

test('makes the next connection need pairing mode', async () => {
    const app = await launchConnectedStores();
    app.device.setPairingMode(false);

    await forgetSite(app);
    await connectTestDevice(app);

    expect(app.connection.getState().error.code).toBe('pairing_mode_required');
});

test('is refused during a download from the device', async () => {
    const app = await launchWithArchive(50);
    const download = app.download.getState().startDownload();

    await expect(forgetSite(app)).rejects.toMatchObject({ code: 'operation_in_progress' });

    await advanceUntilSettled(download);
    expect(app.download.getState().result.outcome).toBe('complete');
});
