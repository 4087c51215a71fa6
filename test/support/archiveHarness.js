import { listRecords } from './archiveRecords';
import { advanceUntil, advanceUntilSettled, launchConnectedStores } from './storeHarness';

export const getSessions = (app) => app.archives.getState().sessions;

/** Launches the stores, connected to a device that holds the given samples or that many generated ones. */
export async function launchWithArchive(samplesOrCount, options) {
    const app = await launchConnectedStores(options);
    app.device.replaceArchive(samplesOrCount);
    return app;
}

/** Runs a download to its end and returns its result. */
export async function downloadArchive(app) {
    await advanceUntilSettled(app.download.getState().startDownload());
    return app.download.getState().result;
}

/** Like `downloadArchive`, and calls `interrupt` once at least `readCount` records have been read. */
export async function downloadWithInterruption(app, readCount, interrupt) {
    const download = app.download.getState().startDownload();
    await advanceUntil(() => app.download.getState().progress.readCount >= readCount);
    await interrupt();
    await advanceUntilSettled(download);
    return app.download.getState().result;
}

/** Returns the stored records of `session`, by default the newest. */
export async function loadStoredRecords(app, session = getSessions(app)[0]) {
    return listRecords(await app.archives.getState().loadRecords(session.id));
}
