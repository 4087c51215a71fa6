import { createArchiveDownload } from './archiveDownload';
import { createStoreHook } from '../../hooks/useStores';
import { isCancellation } from '../../utils/abort';
import { getErrorInfo } from '../../utils/errors';
import { createSelectorStore } from '../../utils/store';
import { throttleProgress } from '../../utils/throttleProgress';
import { selectIsChangingDevice } from '../connection/operationSlice';

/**
 * @typedef {import('./archiveDownload').DownloadSummary & {
 *     outcome: 'complete' | 'cancelled' | 'failed',
 *     error: ?import('../../utils/errors').ErrorInfo,
 * }} DownloadResult
 */

const INITIAL_PROGRESS = {
    phase: 'counting',
    readCount: 0,
    totalCount: null,
    remainingS: null,
    sinceTs: null,
    sessionId: null,
};

export const useDownloadStore = createStoreHook('download');

export function createDownloadStore({ connection, archives, createUuid }) {
    const getDeviceSerial = () => connection.getState().device?.serial;
    const publishProgress = throttleProgress((progress) => store.setState({ progress }));

    const store = createSelectorStore((set, get) => ({
        /** @type {?import('./archiveDownload').DownloadProgress} Set only while a download runs. */
        progress: null,
        /** @type {?DownloadResult} */
        result: null,

        /** Resolves when the download has ended in any way, which `result` then describes. Never rejects. */
        async startDownload() {
            if (get().progress) {
                return;
            }
            const deviceSerial = getDeviceSerial();
            const download = createArchiveDownload({ connection, archives, createUuid, onProgress: updateProgress });
            set({ progress: INITIAL_PROGRESS, result: null });
            const result = { ...(await runToOutcome(download.runDownload)), ...download.getSummary() };
            set({ progress: null, result: getDeviceSerial() === deviceSerial ? result : null });
        },

        cancelDownload() {
            if (connection.getState().activeOperation === 'download') {
                connection.getState().cancelOperation();
            }
        },
    }));

    async function runToOutcome(runDownload) {
        try {
            await connection.getState().runOperation('download', runDownload);
            return { outcome: 'complete', error: null };
        } catch (error) {
            return isCancellation(error)
                ? { outcome: 'cancelled', error: null }
                : { outcome: 'failed', error: getErrorInfo(error) };
        }
    }

    function updateProgress(changes) {
        const { progress } = store.getState();
        const isPageUpdate = progress.phase === 'transferring' && changes.phase === 'transferring';
        publishProgress({ ...progress, ...changes }, { isImmediate: !isPageUpdate });
    }

    // A result is outdated by another device, connection or operation, and by a deletion.
    const clearResult = () => store.setState({ result: null });
    connection.subscribe((state) => state.device?.serial, clearResult);
    connection.subscribe(
        (state) => state.client,
        (client) => client && clearResult(),
    );
    connection.subscribe(selectIsChangingDevice, clearResult);
    archives.subscribe(
        (state) => state.sessions.length,
        (sessionCount, previousCount) => sessionCount < previousCount && clearResult(),
    );
    return store;
}
