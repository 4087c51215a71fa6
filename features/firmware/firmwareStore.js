import { createFirmwareJob, isJobCancellable, isJobRunning, isJobUnconfirmed } from './firmwareJob';
import { getFirmwareRelation } from './firmwareVersion';
import { createJobRunner } from './jobRunner';
import { loadFirmwareFile } from './loadFirmwareFile';
import { createStoreHook } from '../../hooks/useStores';
import { AppError, getErrorInfo } from '../../utils/errors';
import { createSelectorStore } from '../../utils/store';

const INITIAL_STATE = {
    /** True from the opening of the picker until the file is validated. */
    isLoadingFile: false,
    /** @type {import('./loadFirmwareFile').FirmwareFile | null} Validated for the current device. */
    file: null,
    fileError: null,
    /** @type {import('./firmwareJob').FirmwareJob | null} The running job, or the last one until it is dismissed. */
    job: null,
};

export const useFirmwareStore = createStoreHook('firmware');

/** Holds the current device's firmware file and update job. Both outlive a link loss, but not a change of device. */
export function createFirmwareStore({ auth, connection, changeLog, files, createUuid, showError }) {
    let loadController = null;

    const store = createSelectorStore((set, get) => ({
        ...INITIAL_STATE,

        /** Opens the picker. A refused file becomes `fileError` and discards the previous file. */
        async pickFile() {
            if (get().isLoadingFile || isJobRunning(get().job)) {
                return;
            }
            loadController = new AbortController();
            const { signal } = loadController;
            set({ isLoadingFile: true });
            const outcome = await pickAndLoadFile(signal).then(
                (file) => file && { file, fileError: null, job: null },
                (error) => ({ file: null, fileError: getErrorInfo(error), job: null }),
            );
            if (!signal.aborted) {
                set({ isLoadingFile: false, ...outcome });
            }
        },

        /**
         * Installs `file`, and resolves when the job has ended. A file that is not newer than the installed firmware
         * needs `isVersionConfirmed`. A refusal that precedes the job is shown as a toast.
         */
        async startUpdate({ isVersionConfirmed = false } = {}) {
            const file = get().isLoadingFile ? null : get().file;
            const jobId = createUuid();
            try {
                auth.getState().assertPermission('updateFirmware');
                assertInstallable(file, requireDeviceInfo(), isVersionConfirmed);
                await connection.getState().runOperation('firmware', (operation) => runJob(jobId, file, operation));
            } catch (error) {
                if (get().job?.id !== jobId) {
                    showError(error);
                }
            }
        },

        cancelUpdate() {
            if (isJobCancellable(get().job)) {
                connection.getState().cancelOperation();
            }
        },

        dismissJob() {
            if (!isJobRunning(get().job)) {
                set({ job: null, file: null });
            }
        },

        /** Clearing deletes the change log entry that an ended job refers to. */
        clearLocalData: () => get().dismissJob(),
    }));

    function requireDeviceInfo() {
        const { client } = connection.getState();
        if (!client) {
            throw new AppError('not_connected', 'firmware actions need a connection');
        }
        return client.info;
    }

    /** Resolves with null if the user cancels the picker. */
    async function pickAndLoadFile(signal) {
        auth.getState().assertPermission('updateFirmware');
        // Android's picker puts the app in the background, where the link may drop, so the model is taken first.
        const { model } = requireDeviceInfo();
        const pickedFile = await files.pickFile();
        return pickedFile && loadFirmwareFile(pickedFile, model, signal);
    }

    /** Ignores a job whose device is no longer the current one. */
    function publishJob(job) {
        if (store.getState().job?.id === job.id) {
            store.setState({ job });
        }
    }

    function runJob(jobId, file, { client, signal }) {
        const job = createFirmwareJob(jobId, file, client.info);
        store.setState({ job });
        return createJobRunner({ job, file, connection, changeLog, onChange: publishJob }).installImage(client, signal);
    }

    /**
     * A later connection still decides the result when the device returns after the reboot timeout, or when it refused
     * a resend of the finish command after executing the first attempt.
     */
    function reverifyFailedJob(client) {
        const { job, file } = store.getState();
        if (!client || !job) {
            return;
        }
        const hasImageChanged = client.info.imageCrc32 !== job.fromImageCrc32;
        if (isJobUnconfirmed(job) || (job.failedStage === 'verifying' && hasImageChanged)) {
            createJobRunner({ job, file, connection, changeLog, onChange: publishJob }).verifyImage(client);
        }
    }

    connection.subscribe(
        (state) => state.device?.serial,
        () => {
            loadController?.abort();
            store.setState(INITIAL_STATE);
        },
    );
    connection.subscribe((state) => state.client, reverifyFailedJob);
    return store;
}

function assertInstallable(file, deviceInfo, isVersionConfirmed) {
    if (!file) {
        throw new AppError('firmware_not_selected', 'no file is validated for the current device');
    }
    if (getFirmwareRelation(file, deviceInfo) !== 'newer' && !isVersionConfirmed) {
        throw new AppError('firmware_not_newer', `version ${file.version} needs isVersionConfirmed`);
    }
}
