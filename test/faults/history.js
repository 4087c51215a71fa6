import { getErrorCode } from '../../utils/errors';

/** Returns the `ErrorInfo` values that a store's state holds, directly or as the `error` of a result or job. */
const listErrorInfos = (state) => Object.values(state).flatMap((value) => value?.error ?? (value?.code ? value : []));

/** Records what the invariants need to know about a scenario's past, across app restarts. */
export function createHistory(device) {
    const history = {
        /** The last state of each archive that the device has held, by `archiveId`. */
        archives: new Map(),
        /** Every index that has been the device's oldest. */
        firstIndexes: new Set(),
        /** `{ change, deviceState }` by change id, from the moment at which the change became `ok`. */
        okChanges: new Map(),
        /** `{ file, deviceState }` by job id, from the moment at which the job became `done`. */
        doneJobs: new Map(),
        unexpectedErrors: new Set(),
        unhandledRejections: [],
        /** The current app's open store subscriptions, other than those of its launch. */
        subscriptions: new Set(),
        observeApp,
    };

    function recordArchive({ archive }) {
        history.archives.set(archive.archiveId, archive);
        history.firstIndexes.add(archive.firstIndex);
    }

    function recordChanges(changes) {
        for (const change of changes.filter(({ id, result }) => result === 'ok' && !history.okChanges.has(id))) {
            history.okChanges.set(change.id, { change, deviceState: device.getState() });
        }
    }

    function recordJob({ job, file }) {
        if (job?.state === 'done' && !history.doneJobs.has(job.id)) {
            history.doneJobs.set(job.id, { file, deviceState: device.getState() });
        }
    }

    function recordError(error) {
        if (getErrorCode(error) === 'unexpected') {
            history.unexpectedErrors.add(error?.stack ?? String(error));
        }
    }

    function observeStore(storeName, store) {
        const { subscribe } = store;
        subscribe((state) => {
            if (listErrorInfos(state).some(({ code }) => code === 'unexpected')) {
                history.unexpectedErrors.add(`state of store ${storeName}`);
            }
        });
        store.subscribe = (...args) => {
            const subscription = { storeName, unsubscribe: subscribe(...args) };
            history.subscriptions.add(subscription);
            return () => {
                history.subscriptions.delete(subscription);
                subscription.unsubscribe();
            };
        };
    }

    function observeApp(app) {
        history.subscriptions.clear();
        app.changeLog.subscribe((state) => state.changes, recordChanges, { fireImmediately: true });
        app.firmware.subscribe(recordJob);
        app.crashReporter.recordError = recordError;
        app.toasts.setState({ showError: recordError });
        Object.entries(app)
            .filter(([name, value]) => !(name in app.environment) && value.getState)
            .forEach(([name, store]) => observeStore(name, store));
    }

    recordArchive(device.getState());
    device.subscribe(recordArchive);
    return history;
}
