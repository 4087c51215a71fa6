import { createStoreHook } from '../../hooks/useStores';
import { createCollection } from '../../services/storage/collection';
import { createSelectorStore } from '../../utils/store';

/**
 * @typedef {object} ConfigChange
 * @property {string} id
 * @property {string} batchId Shared by the changes that were sent together.
 * @property {string} deviceSerial
 * @property {string} userId
 * @property {string} userName
 * @property {string} field A configuration field, `clock` (values are drifts in seconds) or `firmware` (versions).
 * @property {?string} oldValue
 * @property {string} newValue Equals `oldValue` for a configuration field that was not sent.
 * @property {number} at Unix milliseconds
 * @property {'ok' | 'mismatch' | 'failed'} result
 * @property {boolean} isVerified False while the outcome is unknown: the device may hold either value.
 * @property {?string} storedValue The value that was read back.
 * @property {?string} errorCode
 */

export const useChangeLogStore = createStoreHook('changeLog');

const serializeValue = (value) => value?.toString() ?? null;

export function createChangeLogStore({ storage, createUuid, showError, auth }) {
    // A batch has one key, so it is stored completely or not at all.
    const collection = createCollection(storage, 'change');

    function createChange({ batchId, deviceSerial, userId, userName, at }, { field, oldValue, newValue }) {
        return {
            id: createUuid(),
            batchId,
            deviceSerial,
            userId,
            userName,
            field,
            oldValue: serializeValue(oldValue),
            newValue: serializeValue(newValue),
            at,
            result: 'failed',
            isVerified: false,
            storedValue: null,
            errorCode: null,
        };
    }

    return createSelectorStore((set, get) => ({
        /** @type {ConfigChange[]} Newest first. */
        changes: [],

        async loadStoredData() {
            const batches = await collection.readItems(showError);
            set({ changes: batches.sort(([first], [second]) => second.at - first.at).flat() });
        },

        /**
         * Stores changes as failed and unverified, which stays true if the app is killed, and returns them. Call it
         * before sending, and send nothing if it rejects.
         */
        async beginChanges(deviceSerial, fieldChanges) {
            const { user } = auth.getState();
            const batchId = createUuid();
            const batchFields = { batchId, deviceSerial, userId: user.id, userName: user.displayName, at: Date.now() };
            const batch = fieldChanges.map((fieldChange) => createChange(batchFields, fieldChange));
            await collection.writeItem(batchId, batch);
            set({ changes: [...batch, ...get().changes] });
            return batch;
        },

        /** Records a verified outcome and returns the change. A storage failure is shown, and does not reject. */
        async finishChange(id, { result, storedValue, errorCode = null }) {
            const finishedChange = {
                ...get().changes.find((change) => change.id === id),
                result,
                isVerified: true,
                storedValue: serializeValue(storedValue),
                errorCode,
            };
            set({ changes: get().changes.map((change) => (change.id === id ? finishedChange : change)) });
            const batch = get().changes.filter((change) => change.batchId === finishedChange.batchId);
            await collection.writeItem(finishedChange.batchId, batch).catch(showError);
            return finishedChange;
        },

        /** Adds a field that was not sent, but changed during the write, to a batch. Settles like `finishChange`. */
        addUnrequestedChange(batchId, { field, oldValue, storedValue }) {
            const { changes } = get();
            const endIndex = changes.findLastIndex((change) => change.batchId === batchId) + 1;
            const change = createChange(changes[endIndex - 1], { field, oldValue, newValue: oldValue });
            set({ changes: [...changes.slice(0, endIndex), change, ...changes.slice(endIndex)] });
            return get().finishChange(change.id, { result: 'mismatch', storedValue });
        },

        async clearLocalData() {
            await collection.deleteAllItems();
            set({ changes: [] });
        },
    }));
}
