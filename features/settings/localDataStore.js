import { createStoreHook } from '../../hooks/useStores';
import { AppError } from '../../utils/errors';
import { createSelectorStore } from '../../utils/store';

export const useLocalDataStore = createStoreHook('localData');

/** A selector for the connection store. */
export function selectIsClearing({ activeOperation }) {
    return activeOperation === 'clear';
}

export function createLocalDataStore({
    files,
    connection,
    deviceHistory,
    changeLog,
    templates,
    archives,
    firmware,
    visits,
}) {
    const clearableStores = [deviceHistory, changeLog, templates, archives, firmware, visits];

    async function deleteAllData() {
        const deletions = clearableStores.map((store) => store.getState().clearLocalData());
        const results = await Promise.allSettled([...deletions, files.deleteSharedFiles()]);
        const failure = results.find(({ status }) => status === 'rejected');
        if (failure) {
            throw new AppError('clear_failed', 'a store or the file cache was not cleared', { cause: failure.reason });
        }
    }

    return createSelectorStore(() => ({
        /** Deletes all that it can, then rejects with `clear_failed` if anything remains. */
        clearAllData: () => connection.getState().runExclusively('clear', deleteAllData),
    }));
}
