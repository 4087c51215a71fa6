import { createStoreHook } from '../../hooks/useStores';
import { AppError } from '../../utils/errors';
import { createSelectorStore } from '../../utils/store';

export const useLocalDataStore = createStoreHook('localData');

/** A selector for the connection store. */
export function selectIsClearing({ activeOperation }) {
    return activeOperation === 'clear';
}

/** Register it last: it clears the stores that it receives. */
export function createLocalDataStore(dependencies) {
    const { connection, files } = dependencies;
    const clearableStores = Object.values(dependencies).filter(
        (dependency) => dependency?.getInitialState?.().clearLocalData,
    );

    return createSelectorStore(() => ({
        /** Deletes all that it can, then rejects with `clear_failed` if anything remains. */
        async clearAllData() {
            connection.getState().assertNoActiveOperation();
            // A store refuses to clear during an operation, so the deletions start first, in the same tick.
            const deletions = clearableStores.map(async (store) => store.getState().clearLocalData());
            // As the active operation, this keeps a download, a write or an update from storing data meanwhile.
            connection.setState({ activeOperation: 'clear' });
            const results = await Promise.allSettled([...deletions, files.deleteSharedFiles()]);
            connection.setState({ activeOperation: null });

            const failure = results.find(({ status }) => status === 'rejected');
            if (failure) {
                throw new AppError('clear_failed', 'a store or the file cache was not cleared', {
                    cause: failure.reason,
                });
            }
        },
    }));
}
